import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { runExpo } from './expo.js';

const FOLDER = 'dist/native';
const HERMES_MAGIC = 'c61fbc03c103191f';

assert.match(
  process.env.EXPO_PUBLIC_API_URL ?? '',
  /^https:\/\//,
  'Set EXPO_PUBLIC_API_URL to the https address of the server.',
);
await runExpo([
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--source-maps',
  '--output-dir',
  FOLDER,
]);

const { fileMetadata } = JSON.parse(await readFile(`${FOLDER}/metadata.json`));
for (const platform of ['ios', 'android']) {
  const path = `${FOLDER}/${fileMetadata[platform].bundle}`;
  const bundle = await readFile(path);
  const { sources } = JSON.parse(await readFile(`${path}.map`));
  assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC, `${path} is not Hermes bytecode`);
  assert.ok(sources.includes('/device/reminders.js'), `${path} lacks the release entry's adapters`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test)\//.test(source)),
    [],
    `${path} holds development code`,
  );
  console.log(
    `${platform}: ${sources.length} modules, ${bundle.length} bytes of Hermes bytecode, nothing from dev/`,
  );
}
