import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { RECORD_SCHEMAS } from '#rules/records.js';
import { RECORDS_PER_PAGE } from '../../server/sync/limits.js';
import { readRecords } from '../../server/sync/records.js';
import {
  changeOf,
  LATER,
  manyUrges,
  oneOfEachKind,
  pullAll,
  SAMPLE_RECORDS,
  STAMP,
  syncingDevice,
  tombstoneOf,
} from '../support/changes.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

async function twoDevices() {
  const user = await server.signUp();
  return { ...user, phone: syncingDevice(user.request), tablet: syncingDevice(user.request) };
}

test('the samples cover every field of every kind', () => {
  for (const [kind, schema] of Object.entries(RECORD_SCHEMAS)) {
    const { shape } = schema.innerType?.() ?? schema;
    assert.deepEqual(Object.keys(SAMPLE_RECORDS[kind]).sort(), Object.keys(shape).sort());
  }
});

test('each kind reaches another device exactly as sent, and so do its deletion and its undo', async () => {
  const { phone, tablet, userId } = await twoDevices();
  const changes = oneOfEachKind();
  const tombstones = changes.map((change) => tombstoneOf(change));
  const undone = changes.map((change) => ({ ...change, updatedAt: '2026-06-11T00:00:00+02:00' }));

  for (const sent of [changes, tombstones, undone]) {
    assert.deepEqual((await phone(sent)).rejected, []);
    assert.deepEqual((await tablet()).changes, sent);
    assert.deepEqual((await tablet()).changes, []);
    for (const { kind, data } of sent) {
      assert.deepEqual(await readRecords(server.db, userId, kind), data ? [data] : []);
    }
  }
});

test('each kind can also be written and deleted on its own', async () => {
  const { phone, tablet } = await twoDevices();
  for (const change of oneOfEachKind().flatMap((edit) => [edit, tombstoneOf(edit)])) {
    await phone([change]);
    assert.deepEqual((await tablet()).changes, [change]);
  }
});

test('amounts are stored as cents', async () => {
  const { phone, userId } = await twoDevices();
  await phone([changeOf('dayLog', { amountBet: 1.15 })]);
  const { rows } = await server.db.query('SELECT amount_bet_cents FROM day_logs WHERE user_id = $1', [
    userId,
  ]);
  assert.deepEqual(rows, [{ amount_bet_cents: 115 }]);
});

test('an older or equal stamp is answered with the server’s copy, whatever the cursor', async () => {
  const { phone, tablet } = await twoDevices();
  const lapse = changeOf('dayLog');
  await phone([lapse]);
  await tablet();
  for (const stamp of ['1970-01-01T00:00:00.000Z', STAMP, '2026-06-10T20:00:00+02:00']) {
    const caughtUp = changeOf('dayLog', { held: true, amountBet: null }, stamp);
    assert.deepEqual((await tablet([caughtUp])).changes, [lapse]);
    assert.deepEqual((await tablet([tombstoneOf(lapse, stamp)])).changes, [lapse]);
  }
});

test('a tombstone that arrives first stops the older edit', async () => {
  const { phone, tablet } = await twoDevices();
  const urge = changeOf('urge');
  await phone([tombstoneOf(urge)]);
  assert.deepEqual((await tablet([urge])).changes, [tombstoneOf(urge)]);
});

test('stamps from 1970 to the far future come back unaltered', async () => {
  const { phone, tablet } = await twoDevices();
  for (const stamp of [
    '1970-01-01T00:00:00.000Z',
    '9999-12-31T23:59:59.999Z',
    '+010000-01-01T00:00:00.000Z',
  ]) {
    const change = changeOf('dayLog', {}, stamp);
    await phone([change]);
    assert.deepEqual((await tablet()).changes, [change]);
  }
});

test('of two changes to one record in one call, the newer stands', async () => {
  const { phone } = await twoDevices();
  const newer = changeOf('dayLog', { mood: 5 }, LATER);
  assert.deepEqual((await phone([changeOf('dayLog'), newer, changeOf('dayLog')])).changes, [newer]);
});

test('a long history comes in pages, and an edit between two pages is not missed', async () => {
  const { phone, tablet } = await twoDevices();
  const history = manyUrges(RECORDS_PER_PAGE + 1);
  for (let start = 0; start < history.length; start += 500) await phone(history.slice(start, start + 500));

  const first = await tablet();
  await phone([tombstoneOf(history[0])]);
  const second = await tablet();
  assert.deepEqual([first.more, second.more], [true, false]);
  assert.deepEqual([...first.changes, ...second.changes], [...history, tombstoneOf(history[0])]);
});

test('a page is compressed', async () => {
  const { phone, request } = await twoDevices();
  await phone(manyUrges(50));
  const { headers } = await request(
    'POST',
    '/sync',
    { cursor: null, changes: [] },
    { 'Accept-Encoding': 'gzip' },
  );
  assert.equal(headers.get('Content-Encoding'), 'gzip');
});

test('accounts share nothing, even with the same ids or another’s cursor', async () => {
  const [lea, sam] = [await twoDevices(), await twoDevices()];
  const changes = oneOfEachKind();
  const { cursor } = await lea.phone(changes);

  assert.deepEqual((await sam.request('POST', '/sync', { cursor, changes: [] })).body.changes, []);
  await sam.phone(changes.map((change) => ({ ...change, data: { ...change.data, userId: lea.userId } })));
  await sam.phone(changes.map((change) => tombstoneOf(change)));
  assert.deepEqual(await pullAll(lea.request), changes);
});
