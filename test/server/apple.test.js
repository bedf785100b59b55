import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { isAppleConfigured } from '../../server/apple/settings.js';
import { readSettings } from '../../server/settings.js';
import { newRsaKeys, startAppleServer } from '../support/appleServer.js';
import { createRequest } from '../support/client.js';
import { startTestServer } from '../support/server.js';

const BOXES = { adult: true, storageConsent: true };
const REFUSED = [401, 'invalid_apple_token'];

let minutesAhead = 0;
const apple = await startAppleServer();
const server = await startTestServer({
  settings: apple.settings,
  now: () => new Date(Date.now() + minutesAhead * 60_000),
});
after(() => Promise.all([server.stop(), apple.close()]));
beforeEach(() => {
  minutesAhead = 0;
  apple.isDown = false;
});

async function credential(claims, signing) {
  const { nonce } = (await server.request('POST', '/auth/apple/nonce')).body;
  return { nonce, ...(await apple.authorize({ sub: randomUUID(), nonce, ...claims }, signing)) };
}
const signIn = (body, boxes = BOXES) => server.request('POST', '/auth/apple', { ...body, ...boxes });
const outcome = ({ status, body }) => [status, body.error];

async function deleteAccount(token) {
  for (let call = 0; call < 100; call += 1) {
    const { body } = await createRequest(server.url, token)('DELETE', '/account');
    if (body.state === 'done') return;
  }
  assert.fail('The deletion did not finish');
}

test('the first sign-in makes an account, and later ones find it without the boxes', async () => {
  const sub = randomUUID();
  const first = (await signIn(await credential({ sub }))).body;
  const second = (await signIn(await credential({ sub }), {})).body;
  assert.notEqual(second.token, first.token);
  const entitlement = await createRequest(server.url, second.token)('GET', '/entitlement');
  assert.deepEqual([entitlement.status, entitlement.body.userId], [200, first.userId]);
});

test('a new account needs both boxes, and the refusal spends nothing', async () => {
  const body = await credential();
  assert.deepEqual((await signIn(body, { adult: true })).body.fields, { storageConsent: 'required' });
  assert.equal((await signIn(body)).status, 200);
});

test('two first sign-ins at once make one account', async () => {
  const sub = randomUUID();
  const bodies = [await credential({ sub }), await credential({ sub })];
  const [a, b] = await Promise.all(bodies.map((body) => signIn(body)));
  assert.deepEqual([a.status, b.status, a.body.userId], [200, 200, b.body.userId]);
});

test("an address in the token does not open that address's account", async () => {
  const { email, userId } = await server.signUp();
  const { status, body } = await signIn(await credential({ email, email_verified: 'true' }));
  assert.equal(status, 200);
  assert.notEqual(body.userId, userId);
});

for (const [fault, claims, signing] of [
  ['made for another app', { aud: 'host.exp.Exponent' }],
  ['from another issuer', { iss: 'someone-else' }],
  ['that has expired', { exp: 1 }],
  ['with no subject', { sub: undefined }],
  ['with no nonce', { nonce: undefined }],
  ['with another nonce', { nonce: 'another' }],
  ['signed with another key', {}, { key: newRsaKeys().privateKey }],
  ['signed with another algorithm', {}, { key: randomBytes(32), alg: 'HS256' }],
]) {
  test(`a token ${fault} is refused`, async () => {
    assert.deepEqual(outcome(await signIn(await credential(claims, signing))), REFUSED);
  });
}

test('text that is no token is refused, and a missing field is named', async () => {
  const body = await credential();
  assert.deepEqual(outcome(await signIn({ ...body, identityToken: 'bonjour' })), REFUSED);
  assert.deepEqual((await signIn({ ...body, nonce: undefined })).body.fields, { nonce: 'required' });
});

test('a nonce must be ours, unused and under ten minutes old', async () => {
  const withNonce = async (nonce) =>
    signIn({ nonce, ...(await apple.authorize({ sub: randomUUID(), nonce })) });
  const [used, late] = [await credential(), await credential()];
  assert.equal((await withNonce(used.nonce)).status, 200);
  assert.deepEqual(outcome(await withNonce(used.nonce)), REFUSED);
  assert.deepEqual(outcome(await withNonce('made-up')), REFUSED);
  minutesAhead = 11;
  assert.deepEqual(outcome(await signIn(late)), REFUSED);
});

test("a code that is unknown, or someone else's, is refused", async () => {
  for (const authorizationCode of ['unknown', (await credential()).authorizationCode]) {
    assert.deepEqual(outcome(await signIn({ ...(await credential()), authorizationCode })), REFUSED);
  }
});

test('an outage at Apple is a 503, and makes no account', async () => {
  const sub = randomUUID();
  apple.isDown = true;
  assert.deepEqual(outcome(await signIn(await credential({ sub }))), [503, 'apple_unavailable']);
  assert.equal((await server.db.query('SELECT FROM apple_identities WHERE subject = $1', [sub])).rowCount, 0);
});

test('the refresh token is stored encrypted, and revoked when the account is deleted', async () => {
  const sub = randomUUID();
  const { token, userId } = (await signIn(await credential({ sub }))).body;
  const refreshToken = apple.refreshTokens.get(sub);
  const { rows } = await server.db.query('SELECT * FROM apple_identities');
  assert.ok(!JSON.stringify([rows, server.logs]).includes(refreshToken));

  await deleteAccount(token);
  assert.ok(apple.revoked.includes(refreshToken));
  const again = await signIn(await credential({ sub }));
  assert.equal(again.status, 200);
  assert.notEqual(again.body.userId, userId);
});

test('an outage at Apple does not hold up a deletion', async () => {
  const { token, userId } = (await signIn(await credential())).body;
  apple.isDown = true;
  await deleteAccount(token);
  assert.equal(
    (await server.db.query('SELECT FROM apple_identities WHERE user_id = $1', [userId])).rowCount,
    0,
  );
});

test('with no credentials both routes answer 503', async (t) => {
  const plain = await startTestServer({ settings: { APPLE_URL: apple.settings.APPLE_URL } });
  t.after(plain.stop);
  for (const path of ['/auth/apple/nonce', '/auth/apple']) {
    assert.deepEqual(outcome(await plain.request('POST', path, await credential())), [
      503,
      'apple_unavailable',
    ]);
  }
});

test('incomplete or malformed settings are named', () => {
  const read = (changes) => isAppleConfigured(readSettings({ ...apple.settings, ...changes }));
  assert.throws(() => read({ APPLE_KEY_ID: '' }), /also needs APPLE_KEY_ID/);
  assert.throws(() => read({ APPLE_PRIVATE_KEY: 'AuthKey.p8' }), /APPLE_PRIVATE_KEY: must be the text/);
  assert.throws(() => read({ APPLE_TOKEN_SECRET: 'secret' }), /APPLE_TOKEN_SECRET/);
  assert.throws(() => read({ APPLE_BUNDLE_ID: 'host.exp.Exponent' }), /Expo Go/);
});
