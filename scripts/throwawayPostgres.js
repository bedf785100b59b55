import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** Debian keeps PostgreSQL's programs off the PATH. */
export function postgresProgram(name) {
  if (!existsSync(DEBIAN_VERSIONS)) return name;
  const newest = Math.max(...readdirSync(DEBIAN_VERSIONS).map(Number));
  return path.join(DEBIAN_VERSIONS, String(newest), 'bin', name);
}

// PostgreSQL refuses to run as root.
async function unprivilegedUser() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  const id = async (flag) => Number((await run('id', [flag, 'postgres'])).stdout);
  return { uid: await id('-u'), gid: await id('-g') };
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** A real PostgreSQL in a temporary folder, on loopback, with its default settings. */
export async function startThrowawayPostgres() {
  const user = await unprivilegedUser();
  const folder = await mkdtemp(path.join(tmpdir(), 'tiensbon-postgres-'));
  await chown(folder, user.uid, user.gid);
  const password = randomUUID();
  await writeFile(path.join(folder, 'password'), password);
  const port = await freePort();

  const call = (name, ...args) =>
    run(postgresProgram(name), ['-D', 'data', ...args], { ...user, cwd: folder });
  const start = () => call('pg_ctl', 'start', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ${folder}`);
  const crash = () => call('pg_ctl', 'stop', '-m', 'immediate');

  await call(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'scram-sha-256',
    '--pwfile=password',
    '-E',
    'UTF8',
    '--no-locale',
    '-N',
  );
  await start();
  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    start,
    crash,
    remove: () => crash().finally(() => rm(folder, { recursive: true })),
  };
}
