import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { cp, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { openDatabase } from '../../server/db/database.js';
import { MIGRATIONS_FOLDER } from '../../server/db/migrate.js';
import { sha256 } from '../../server/hash.js';
import { createLog } from '../../server/log.js';

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;
const CACHE = fileURLToPath(new URL('../../node_modules/.cache/tiensbon', import.meta.url));

/** Options for a test that only a real PostgreSQL can run. */
export const needsPostgres = { skip: !TEST_DATABASE_URL && 'needs TEST_DATABASE_URL' };

export async function queryOnce(connectionString, statement, values) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  return client.query(statement, values).finally(() => client.end());
}

// Making a PGlite folder takes seconds and copying one doesn't, so tests share a migrated one.
async function migratedTemplate() {
  const migrations = readdirSync(MIGRATIONS_FOLDER).map(
    (name) => name + readFileSync(path.join(MIGRATIONS_FOLDER, name)),
  );
  const template = path.join(CACHE, sha256(migrations.join()).slice(0, 16));
  if (!existsSync(template)) {
    const draft = `${template}-${randomUUID()}`;
    const db = await openDatabase({ DATA_DIR: draft }, createLog('error'));
    await db.close();
    // Another test process may have got there first.
    await rename(draft, template).catch(() => rm(draft, { recursive: true }));
  }
  return template;
}

export async function createEmbeddedDatabase() {
  const folder = await mkdtemp(path.join(tmpdir(), 'tiensbon-test-'));
  await cp(await migratedTemplate(), folder, { recursive: true });
  return { settings: { DATA_DIR: folder }, drop: () => rm(folder, { recursive: true, force: true }) };
}

export async function createPostgresDatabase(serverUrl) {
  const name = `tiensbon_test_${randomUUID().replaceAll('-', '')}`;
  await queryOnce(serverUrl, `CREATE DATABASE ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name });
  return {
    settings: { DATABASE_URL: url.href },
    drop: () => queryOnce(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

/** A database of its own for one test: `{settings, drop}`. */
export const createTestDatabase = () =>
  TEST_DATABASE_URL ? createPostgresDatabase(TEST_DATABASE_URL) : createEmbeddedDatabase();
