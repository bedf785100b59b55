import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { startAppleServer } from '../support/appleServer.js';
import { createRequest } from '../support/client.js';
import { createFullAccount } from '../support/fullAccount.js';
import { SAMPLE_CALLS } from '../support/sampleCalls.js';
import { startTestServer } from '../support/server.js';

const RUNS_PER_FIELD = 10;

const apple = await startAppleServer();
const server = await startTestServer({ settings: apple.settings });
after(() => Promise.all([server.stop(), apple.close()]));

const oddValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    undefined,
    null,
    '',
    ' ',
    '\0',
    '\uD83D',
    "'; --",
    '%',
    '__proto__',
    'match',
    'x'.repeat(6000),
  ),
  fc.constantFrom(-1, 0.001, 2 ** 31, 2 ** 63, 1e308, { toString: null, length: 1e9 }, Array(600).fill(0)),
  fc.constantFrom('2026-02-30', '0000-01-01', '1970-01-01', '2199-12-31', '2026-06-10T23:59:59+99:99'),
);

/** The path to each value within a call, at any depth. */
const pathsIn = (value) =>
  Object.entries(value instanceof Object ? value : {}).flatMap(([key, inner]) => [
    [key],
    ...pathsIn(inner).map((path) => [key, ...path]),
  ]);

const replaceAt = (value, [key, ...rest], odd) =>
  Object.assign(structuredClone(value), { [key]: rest.length > 0 ? replaceAt(value[key], rest, odd) : odd });

const asText = (value) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''));
const inUrl = (value) => encodeURIComponent(asText(value).toWellFormed());
const inHeader = (value) => asText(value).replace(/[^ -~]/g, '');

function send(request, route, { id, query, body, zone, language }) {
  const [method, path] = route.split(' ');
  const search = Object.entries(query instanceof Object ? query : {})
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((each) => `${inUrl(name)}=${inUrl(each)}`));
  return request(method, `${path.replace(':id', inUrl(id))}?${search.join('&')}`, body, {
    'X-Time-Zone': inHeader(zone),
    'Accept-Language': inHeader(language),
  });
}

// A change that is not newer is never written, so it would never try the table's constraints.
let clock = 0;
function withFreshStamps(call) {
  for (const change of call.body?.changes ?? []) change.updatedAt = new Date(++clock).toISOString();
  return call;
}

test('every documented route has a sample call', () => {
  const page = readFileSync(new URL('../../docs/api.md', import.meta.url), 'utf8');
  const documented = new Set(page.match(/(?<=^\| `)[A-Z]+ \/(?!dev\/)[\w/:]+/gm));
  assert.deepEqual(documented, new Set(Object.keys(SAMPLE_CALLS)));
});

test('a route that needs a session refuses a missing or unknown token before anything else', async () => {
  for (const [route, call] of Object.entries(SAMPLE_CALLS).filter(([, { open }]) => !open)) {
    for (const request of [server.request, createRequest(server.url, 'unknown')]) {
      for (const sent of [call, {}]) {
        const { status, body } = await send(request, route, sent);
        assert.deepEqual([route, status, body], [route, 401, { error: 'unauthorized' }]);
      }
    }
  }
});

for (const [route, { open: _, ...sample }] of Object.entries(SAMPLE_CALLS)) {
  test(`${route} never answers odd input with a 5xx`, async () => {
    const { request } = await createFullAccount(server);
    const call = { ...sample, zone: 'Europe/Paris', language: 'fr' };
    const paths = pathsIn(call);

    async function isHandled(path, odd) {
      const { status, body } = await send(request, route, replaceAt(withFreshStamps(call), path, odd));
      assert.ok(status < 500, `${status} ${server.logs.at(-1)}`);
      if (status >= 400) assert.match(body.error, /^[a-z_]+$/);
      if (status === 400) assert.notDeepEqual(body.fields ?? {}, {});
    }
    await fc.assert(fc.asyncProperty(fc.constantFrom(...paths), oddValue, isHandled), {
      seed: 2026,
      numRuns: paths.length * RUNS_PER_FIELD,
      endOnFailure: true,
    });
  });
}
