import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const CLI = fileURLToPath(new URL('../../server/cli.js', import.meta.url));
const DEV_SERVER = fileURLToPath(new URL('../../dev/server.js', import.meta.url));

// Nothing is inherited, so a developer's own DATABASE_URL is never touched.
const environment = (settings) => ({ PORT: '0', ...settings });

/** Starts a Node program and waits until it prints the address that it is listening on. */
export async function spawnListener(args, settings) {
  const child = spawn(process.execPath, args, { env: environment(settings) });
  const exited = once(child, 'close');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    const read = (chunk) => {
      output += chunk;
      const announced = /listening on (\S+)\n/.exec(output);
      if (announced) resolve(announced[1]);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    exited.then(() => reject(new Error(`The server did not start:\n${output}`)));
  });

  /** Resolves to the exit code. */
  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return (await exited)[0];
  }
  return { url, stop, output: () => output };
}

export const spawnServer = (settings) => spawnListener([CLI, 'serve'], settings);
export const spawnDevServer = (settings) => spawnListener([DEV_SERVER], settings);

export const runCli = (args, settings) =>
  new Promise((resolve) => {
    execFile(process.execPath, [CLI, ...args], { env: environment(settings) }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });
