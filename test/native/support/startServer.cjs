const { spawn } = require('node:child_process');
const { mkdtempSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { createInterface } = require('node:readline');

/** The real development server, with its test logins, in a process of its own. */
module.exports = async () => {
  const folder = mkdtempSync(`${tmpdir()}/tiensbon-native-`);
  const child = spawn(process.execPath, ['dev/start.js', '--api-only'], {
    env: { PORT: '0', DATA_DIR: folder, TZ: process.env.TZ },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  globalThis.devServer = { child, folder };
  for await (const line of createInterface(child.stdout)) {
    process.env.EXPO_PUBLIC_API_URL = /listening on (\S+)/.exec(line)?.[1] ?? '';
    if (process.env.EXPO_PUBLIC_API_URL) return;
  }
  throw new Error('The server did not start');
};
