import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createRequest } from '../support/client.js';
import { startTestServer } from '../support/server.js';

const MINUTE = 60_000;
let time = Date.now();
const server = await startTestServer({ now: () => new Date(time) });
after(server.stop);

const newAddress = () => `${randomUUID()}@example.org`;
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const signIn = (email, password) => server.request('POST', '/auth/signin', { email, password });
const sessionStatus = async (token) =>
  (await createRequest(server.url, token)('POST', '/sync', { cursor: null, changes: [] })).status;

async function askCode(email, headers) {
  assert.equal((await server.request('POST', '/auth/code', { email }, headers)).status, 202);
  return server.mailbox.lastCode(email.trim().toLowerCase());
}

const setPassword = (email, code, fields) =>
  server.request('POST', '/auth/password', {
    email,
    code,
    password: 'nouveau départ',
    adult: true,
    storageConsent: true,
    ...fields,
  });

test('an address, a code and a password work however they were typed', async () => {
  const code = await askCode('Lea@Example.org ');
  const created = await setPassword(' lea@example.ORG', `${code.slice(0, 3)} ${code.slice(3)}`);
  const signedIn = await signIn('lea@example.org', 'nouveau départ'.normalize('NFD'));
  assert.equal(signedIn.status, 200);
  assert.equal(signedIn.body.userId, created.body.userId);
});

test('the mail is in the caller’s language, and says nothing of betting', async () => {
  const email = newAddress();
  for (const language of ['de-DE', 'en-GB,fr;q=0.5']) await askCode(email, { 'Accept-Language': language });
  const { body: mails } = await server.request('GET', `/dev/mailbox?to=${email}`);
  assert.deepEqual(
    mails.map(({ subject }) => subject),
    ['Your Tiens Bon code', 'Ton code Tiens Bon'],
  );
  assert.doesNotMatch(JSON.stringify(mails), /pari|jeu|bet|gambl/i);
});

test('a new account needs both boxes, and their refusal leaves the code unspent', async () => {
  const email = newAddress();
  const code = await askCode(email);
  const { status, body } = await setPassword(email, code, { adult: false, storageConsent: undefined });
  assert.deepEqual([status, body.fields], [400, { adult: 'required', storageConsent: 'required' }]);
  assert.equal((await signIn(email, 'nouveau départ')).status, 401);

  assert.deepEqual((await setPassword(email, code, { password: 'court' })).body.fields, {
    password: 'password_too_short',
  });
  assert.equal((await setPassword(email, code)).status, 200);
});

test('no answer tells whether an address has an account', async () => {
  async function answersFor(email) {
    const wrong = otherThan(await askCode(email));
    const answers = [await setPassword(email, wrong, { adult: false }), await signIn(email, 'pas le bon')];
    return answers.map(({ status, body }) => [status, body]);
  }
  const expected = [
    [400, { error: 'invalid_code', fields: { code: 'invalid_code' } }],
    [401, { error: 'invalid_credentials' }],
  ];
  assert.deepEqual(await answersFor(newAddress()), expected);
  assert.deepEqual(await answersFor((await server.signUp()).email), expected);
});

test('a code serves its own address for ten minutes, and outlives a newer one', async () => {
  const [early, late] = [newAddress(), newAddress()];
  const [earlyCode, lateCode] = [await askCode(early), await askCode(late)];
  await askCode(early);
  assert.equal((await setPassword(newAddress(), earlyCode)).body.error, 'invalid_code');
  time += 10 * MINUTE - 1;
  assert.equal((await setPassword(early, earlyCode)).status, 200);
  time += 1;
  assert.equal((await setPassword(late, lateCode)).body.error, 'invalid_code');
});

test('a code sent several times at once is spent once', async () => {
  const email = newAddress();
  const code = await askCode(email);
  const answers = await Promise.all([1, 2, 3].map(() => setPassword(email, code)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 400, 400]);
});

test('a reset needs no boxes, and ends the old password and its sessions', async () => {
  const { email, password, token, userId } = await server.signUp();
  const { body } = await setPassword(email, await askCode(email), {
    adult: undefined,
    storageConsent: undefined,
  });
  assert.equal(body.userId, userId);
  assert.deepEqual([await sessionStatus(token), await sessionStatus(body.token)], [401, 200]);
  assert.equal((await signIn(email, password)).status, 401);
});

test('ten wrong codes close codes for the day, parallel ones too, but not the password', async () => {
  const { email, password } = await server.signUp();
  const code = await askCode(email);
  const guesses = await Promise.all(Array.from({ length: 25 }, () => setPassword(email, otherThan(code))));
  assert.equal(guesses.filter(({ status }) => status === 400).length, 10);
  assert.equal((await setPassword(email, code)).body.error, 'rate_limited');
  assert.equal((await signIn(email, password)).status, 200);
});

test('only wrong passwords are limited, and a reset lifts the limit', async () => {
  const { email, password } = await server.signUp();
  for (let turn = 0; turn < 10; turn++) {
    assert.equal((await signIn(email, password)).status, 200);
    assert.equal((await signIn(email, 'pas le bon')).status, 401);
  }
  assert.equal((await signIn(email, password)).status, 429);
  await setPassword(email, await askCode(email));
  assert.equal((await signIn(email, 'nouveau départ')).status, 200);
});

test('an address gets ten mails an hour at most', async () => {
  const email = newAddress();
  const answers = await Promise.all(
    Array.from({ length: 11 }, () => server.request('POST', '/auth/code', { email })),
  );
  assert.equal(answers.filter(({ status }) => status === 429).length, 1);
  assert.equal(server.mailbox.mailsTo(email).length, 10);
});

test('sign-out ends this session, or all the others', async () => {
  const { email, password, token, request } = await server.signUp();
  const tablet = (await signIn(email, password)).body.token;
  const stranger = await server.signUp();

  assert.equal((await request('POST', '/auth/signout', { others: true })).status, 204);
  assert.deepEqual(await Promise.all([token, tablet, stranger.token].map(sessionStatus)), [200, 401, 200]);
  assert.equal((await request('POST', '/auth/signout')).status, 204);
  assert.equal(await sessionStatus(token), 401);
});

test('passwords, codes and tokens are stored hashed', async () => {
  const { email, token } = await server.signUp();
  const code = await askCode(email);
  const { rows } = await server.db.query(
    'SELECT * FROM users JOIN sessions ON user_id = id JOIN email_codes USING (email) WHERE email = $1',
    [email],
  );
  assert.match(rows[0].password_hash, /^\$argon2id\$/);
  assert.deepEqual(
    Object.values(rows[0]).filter((value) => value === token || value === code),
    [],
  );
});
