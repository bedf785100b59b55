import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { after, mock, test } from 'node:test';
import { mirrorReceipt } from '../../server/subscription/mirror.js';
import { answers } from '../support/scriptedStore.js';
import { startTestServer } from '../support/server.js';

let clock = new Date('2026-03-02T12:00:00Z');
const STORE_ADAPTER = join(import.meta.dirname, '../support/scriptedStore.js');
const server = await startTestServer({ settings: { STORE_ADAPTER }, now: () => clock });
after(server.stop);

const inHours = (hours) => new Date(clock.getTime() + hours * 3_600_000);
const outage = () => Promise.reject(new Error('The store is down'));
const stateOf = async (user) => (await user.request('GET', '/entitlement')).body.state;
const post = (user, receipt) => user.request('POST', '/entitlement', { receipt });

/** A user whose subscription ends in ten hours. `storeSays` changes what the store answers for it. */
async function subscriber(facts) {
  const user = await server.signUp();
  const receipt = randomUUID();
  const answer = {
    subscriptionId: randomUUID(),
    revision: 1,
    state: 'active',
    productId: 'monthly',
    expiresAt: inHours(10),
    ...facts,
  };
  const storeSays = (changes) => answers.set(receipt, () => ({ ...answer, ...changes }));
  storeSays();
  await post(user, receipt);
  return { user, receipt, storeSays };
}

test('a Store loaded through STORE_ADAPTER decides the entitlement', async () => {
  const { user } = await subscriber({ state: 'trial' });
  assert.deepEqual((await user.request('GET', '/entitlement')).body, {
    userId: user.userId,
    pro: true,
    state: 'trial',
    productId: 'monthly',
    expiresAt: inHours(10).toISOString(),
    inTrial: true,
  });
});

test("a client's word, or a receipt that the store doesn't know, grants nothing", async () => {
  const user = await server.signUp();
  for (const receipt of [undefined, '', 12, 'a\0b', 'unknown']) {
    const { status, body } = await user.request('POST', '/entitlement', {
      receipt,
      pro: true,
      state: 'active',
    });
    assert.deepEqual([status, Object.keys(body.fields)], [400, ['receipt']]);
  }
  assert.equal(await stateOf(user), 'none');
  assert.equal((await server.request('GET', '/entitlement')).status, 401);
  assert.equal((await post(server, 'unknown')).status, 401);
});

test('a store that is down, silent, garbled or not set gives a 503 and changes nothing', async () => {
  const { user, receipt } = await subscriber();
  for (const answer of [outage, () => new Promise(() => {}), () => ({ state: 'expired' })]) {
    answers.set(receipt, answer);
    const { status, body } = await post(user, receipt);
    assert.deepEqual([status, body.error, await stateOf(user)], [503, 'store_unavailable', 'active']);
  }
  await assert.rejects(mirrorReceipt({ ...server.services, store: undefined }, user.userId, receipt), {
    status: 503,
  });
});

test('a receipt serves one account, and restoring moves it', async () => {
  const { user, receipt } = await subscriber();
  const other = await server.signUp();
  await post(other, receipt);
  assert.deepEqual([await stateOf(user), await stateOf(other)], ['none', 'active']);

  const replies = await Promise.all([user, other, user, other].map((each) => post(each, receipt)));
  assert.ok(replies.every(({ status }) => status === 200));
  assert.deepEqual([await stateOf(user), await stateOf(other)].sort(), ['active', 'none']);
});

test("events apply in the store's order, however they arrive", async () => {
  const { user, receipt, storeSays } = await subscriber();
  const seen = [];
  for (const [revision, state] of [
    [3, 'expired'],
    [2, 'grace'],
    [3, 'expired'],
    [4, 'active'],
    [3, 'expired'],
  ]) {
    storeSays({ revision, state });
    seen.push((await post(user, receipt)).body.state);
  }
  assert.deepEqual(seen, ['expired', 'expired', 'expired', 'active', 'active']);
});

test('restoring an ended subscription leaves a running one in place', async () => {
  const ended = await subscriber({ state: 'expired', expiresAt: inHours(500) });
  const { user } = await subscriber();
  assert.equal((await post(user, ended.receipt)).body.state, 'active');
});

test('past its end, the store is asked again before Pro ends', async () => {
  const [renewed, cancelled, forgotten] = [await subscriber(), await subscriber(), await subscriber()];
  renewed.storeSays({ revision: 2, expiresAt: inHours(700) });
  answers.delete(forgotten.receipt);
  const states = () => Promise.all([renewed, cancelled, forgotten].map(({ user }) => stateOf(user)));
  clock = inHours(9);
  assert.deepEqual(await states(), ['active', 'active', 'active']);
  clock = inHours(1);
  assert.deepEqual(await states(), ['active', 'expired', 'expired']);
});

test('an unreachable store allows 72 hours, and Pro comes back with it', async () => {
  const { user, receipt, storeSays } = await subscriber();
  const asked = mock.fn(outage);
  answers.set(receipt, asked);
  clock = inHours(10 + 71);
  assert.deepEqual(
    [await stateOf(user), await stateOf(user), asked.mock.callCount()],
    ['active', 'active', 1],
  );
  clock = inHours(1);
  assert.equal(await stateOf(user), 'expired');
  storeSays({ revision: 2, expiresAt: inHours(600) });
  clock = inHours(0.1);
  assert.equal(await stateOf(user), 'active');
});

test('a refund that the app never posts ends Pro within a day', async () => {
  const { user, storeSays } = await subscriber({ expiresAt: inHours(8000) });
  storeSays({ revision: 2, state: 'expired' });
  clock = inHours(24);
  assert.equal(await stateOf(user), 'expired');
});
