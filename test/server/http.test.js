import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { startTestServer } from '../support/server.js';

const BUNDLE = `index-${'a'.repeat(32)}.js`;
// npm may install the package under a dot-folder.
const webRoot = mkdtempSync(path.join(tmpdir(), '.tiensbon-web-'));
writeFileSync(path.join(webRoot, 'index.html'), '<!doctype html>');
writeFileSync(path.join(webRoot, BUNDLE), 'start();'.repeat(1000));

const server = await startTestServer({ webRoot });
const user = await server.signUp();
after(() => server.stop().then(() => rmSync(webRoot, { recursive: true })));

async function postRaw(route, body, headers) {
  const response = await fetch(server.url + route, {
    method: 'POST',
    headers: { Authorization: `Bearer ${user.token}`, 'Content-Type': 'application/json', ...headers },
    body,
  });
  return [response.status, await response.json()];
}

test('a body that is cut short, too large or not JSON is refused with its cause', async () => {
  const huge = JSON.stringify({ padding: 'x'.repeat(6_000_000) });
  for (const route of ['/sync', '/auth/signout']) {
    assert.deepEqual(await postRaw(route, '{"others":'), [
      400,
      { error: 'invalid_input', fields: { body: 'invalid_json' } },
    ]);
    assert.deepEqual(await postRaw(route, huge), [413, { error: 'body_too_large' }]);
    assert.equal((await postRaw(route, gzipSync(huge), { 'Content-Encoding': 'gzip' }))[0], 413);
    assert.equal((await postRaw(route, 'others=true', { 'Content-Type': 'text/plain' }))[0], 415);
  }
  assert.equal((await postRaw('/sync', huge, { Authorization: 'Bearer unknown' }))[0], 401);
});

test('an unknown or unreadable address is refused in JSON', async () => {
  assert.deepEqual((await server.request('GET', '/nothing.js')).body, { error: 'not_found' });
  assert.deepEqual((await server.request('GET', '/articles/%E9')).body, { error: 'bad_request' });
});

test('the web build is compressed, and only files named by their content are cached for good', async () => {
  const { headers } = await server.request('GET', `/${BUNDLE}`, undefined, { 'Accept-Encoding': 'gzip' });
  assert.equal(headers.get('Content-Encoding'), 'gzip');
  assert.match(headers.get('Cache-Control'), /immutable/);
  assert.equal((await server.request('GET', '/')).headers.get('Cache-Control'), 'no-cache');
  assert.equal((await user.request('GET', '/entitlement')).headers.get('Cache-Control'), 'no-store');
});

test('pages may run only our own scripts, and can’t be framed', async () => {
  const { headers } = await server.request('GET', '/');
  const policy = headers.get('Content-Security-Policy').split(';');
  for (const rule of [
    "default-src 'none'",
    "script-src 'self'",
    "connect-src 'self'",
    "frame-ancestors 'none'",
  ]) {
    assert.ok(policy.includes(rule), rule);
  }
  assert.ok(!policy.includes('upgrade-insecure-requests'));
  assert.equal(headers.get('X-Content-Type-Options'), 'nosniff');
  assert.equal(headers.get('X-Powered-By'), null);
});

test('the legal pages follow ?lang=, then Accept-Language, then French', async () => {
  const languageAt = async (address, accepted) =>
    /<html lang="(\w+)"/.exec(
      (await server.request('GET', address, undefined, { 'Accept-Language': accepted })).body,
    )[1];
  for (const page of ['/legal/privacy', '/legal/terms']) {
    assert.equal(await languageAt(`${page}?lang=en`, 'fr'), 'en');
    assert.equal(await languageAt(`${page}?lang=de`, 'en-GB'), 'en');
    assert.equal(await languageAt(page, 'de'), 'fr');
  }
});

const signInFrom = async ({ request }, forwardedFor) =>
  (await request('POST', '/auth/signin', {}, { 'X-Forwarded-For': forwardedFor })).status;
const useUpLimits = ({ db }) => db.query("UPDATE rate_limits SET points = 1000000 WHERE key LIKE 'auth:%'");

test('without TRUST_PROXY, a forwarded address is ignored', async () => {
  await useUpLimits(server);
  assert.equal(await signInFrom(server, '192.0.2.1'), 429);
});

test('behind a trusted proxy, each client’s network has a limit of its own', async (t) => {
  const proxied = await startTestServer({ settings: { TRUST_PROXY: '1' } });
  t.after(proxied.stop);
  for (const address of ['192.0.2.1', '2001:db8:0:1::1']) await signInFrom(proxied, address);
  await useUpLimits(proxied);

  for (const same of ['192.0.2.9, 192.0.2.1', '::ffff:192.0.2.1', '2001:db8:0:1::2']) {
    assert.equal(await signInFrom(proxied, same), 429);
  }
  for (const other of ['192.0.2.2', '2001:db8:0:2::1', 'unknown'])
    assert.equal(await signInFrom(proxied, other), 400);
});
