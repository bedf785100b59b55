import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createLocalStore } from '../../dev/store.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ now: () => new Date('2026-06-01T12:00:00Z') });
after(server.stop);

function newPhone() {
  const path = `/dev/store/accounts/${randomUUID()}`;
  return {
    look: async () => (await server.request('GET', path)).body,
    send: async (event, productId) => (await server.request('POST', path, { event, productId })).body,
  };
}

test('store events move an account through every state, and the coach follows', async () => {
  const user = await server.signUp();
  for (const [event, ...expected] of [
    ['purchase', 'trial', '2026-06-08', 'consent_required'],
    ['purchase', 'trial', '2026-06-08', 'consent_required'],
    ['renew', 'active', '2026-07-08', 'consent_required'],
    ['grace', 'grace', '2026-06-17', 'consent_required'],
    ['expire', 'expired', '2026-06-01', 'pro_required'],
    ['purchase', 'active', '2026-07-01', 'consent_required'],
  ]) {
    const { state, expiresAt } = (await user.request('POST', '/dev/store', { event })).body;
    const coach = await user.request('POST', '/coach/messages', { topic: 'urge', text: 'Bonsoir' });
    assert.deepEqual([state, expiresAt.slice(0, 10), coach.body.error], expected);
  }
});

test('a store account is offered the trial once', async () => {
  const phone = newPhone();
  const terms = ({ offers }) => offers.map(({ period, trialDays }) => `${period} ${trialDays}`);
  const fresh = await phone.look();
  assert.deepEqual(
    [fresh.receipt, fresh.state, fresh.revision, terms(fresh)],
    [null, 'none', 0, ['month 7', 'year 7']],
  );
  const bought = await phone.send('purchase');
  assert.deepEqual([bought.state, bought.revision, terms(bought)], ['trial', 1, ['month 0', 'year 0']]);
  assert.deepEqual(await phone.look(), bought);
});

test('an unknown event or product is named, and changes nothing', async () => {
  const phone = newPhone();
  assert.deepEqual(Object.keys((await phone.send('refund', 'lifetime')).fields), ['event', 'productId']);
  assert.equal((await phone.look()).state, 'none');
});

test("an account's event reaches the phone behind its receipt, whose ledger outlives the account", async () => {
  const [phone, user] = [newPhone(), await server.signUp()];
  const { productId } = (await phone.look()).offers[1];
  const { receipt } = await phone.send('purchase', productId);
  assert.equal((await user.request('POST', '/entitlement', { receipt })).body.productId, productId);
  assert.match((await user.request('POST', '/dev/store', { event: 'renew' })).body.expiresAt, /^2027-06-08/);

  assert.equal((await user.request('DELETE', '/account')).status, 200);
  assert.equal((await phone.look()).state, 'active');
  const reopened = await createLocalStore(server.db);
  assert.equal((await reopened.verify(receipt)).revision, 2);
  const next = await server.signUp();
  assert.equal((await next.request('POST', '/entitlement', { receipt })).body.pro, true);
});

test('events sent at once each count, and the ledger holds no user id', async () => {
  const user = await server.signUp();
  await Promise.all([1, 2, 3].map(() => user.request('POST', '/dev/store', { event: 'renew' })));
  assert.match((await user.request('GET', '/entitlement')).body.expiresAt, /^2026-09-01/);
  const { rows } = await server.db.query('SELECT * FROM dev_store.accounts');
  assert.ok(!JSON.stringify(rows).includes(user.userId));
});
