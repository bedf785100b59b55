import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

export const DEV_ENTRY = { TIENSBON_ENTRY: 'dev' };
export const DEV_WEB = resolve('dist/dev-web');

export async function runExpo(args, variables) {
  const expo = spawn(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args], {
    // Standard output stays free for the caller: `npm pack` prints its file's name there.
    stdio: ['inherit', process.stderr, 'inherit'],
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...process.env,
      TIENSBON_ENTRY: 'release',
      ...variables,
    },
  });
  const [code] = await once(expo, 'exit');
  if (code !== 0) throw new Error(`expo ${args[0]} failed`);
}

export const exportWeb = (folder, variables) =>
  runExpo(['export', '--platform', 'web', '--output-dir', folder], { EXPO_PUBLIC_API_URL: '', ...variables });

export const exportDevWeb = () => exportWeb(DEV_WEB, DEV_ENTRY);
