import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { RECORDS_PER_ACCOUNT, SYNCS_PER_WINDOW } from '../../server/sync/limits.js';
import { changeOf, manyUrges, pullAll, STAMP, syncingDevice } from '../support/changes.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ now: () => new Date(STAMP) });
after(server.stop);

test('a bad record is rejected with its field, and holds up no other', async () => {
  const { request } = await server.signUp();
  const cases = [
    [changeOf('dayLog', { mood: 6 }), { mood: 'too_large' }],
    [changeOf('dayLog', { amountBet: -5 }), { amountBet: 'negative' }],
    [changeOf('dayLog', { note: 'a'.repeat(501) }), { note: 'too_long' }],
    [changeOf('dayLog', { note: '💪'.slice(1) }), { note: 'invalid_text' }],
    [changeOf('dayLog', {}, '2026-02-30T00:00:00.000Z'), { updatedAt: 'invalid_time' }],
    [changeOf('dayLog', {}, '1969-12-31T23:59:59.999Z'), { updatedAt: 'invalid_time' }],
    [changeOf('profile', { quitStart: '2026-06-12' }), { quitStart: 'in_future' }],
    [changeOf('weekPlan', { items: [{ day: 0, text: ' ', done: true }] }), { 'items.0.text': 'empty' }],
    [{ ...changeOf('dayLog'), id: '2026-06-09' }, { id: 'id_mismatch' }],
    [{ ...changeOf('urge'), data: undefined }, { data: 'required' }],
    [{ kind: 'dayLog', id: '2026-02-30', updatedAt: STAMP, deleted: true }, { id: 'invalid_date' }],
    [{ ...changeOf('urge'), kind: 'constructor' }, { kind: 'invalid_value' }],
  ];
  const good = changeOf('dayLog');

  const { rejected } = await syncingDevice(request)([...cases.map(([change]) => change), good]);
  assert.deepEqual(
    rejected,
    cases.map(([{ kind, id }, fields]) => ({ kind, id, error: 'invalid_input', fields })),
  );
  assert.deepEqual(await pullAll(request), [good]);
});

test('a quit date that is already today further east is taken', async () => {
  const { request } = await server.signUp();
  const { rejected } = await syncingDevice(request)([changeOf('profile', { quitStart: '2026-06-11' })]);
  assert.deepEqual(rejected, []);
});

test('a malformed call is a 400 that names the field and stores nothing', async () => {
  const { request } = await server.signUp();
  const cases = [
    [{ cursor: null }, { changes: 'required' }],
    [{ cursor: 'page two', changes: manyUrges(1) }, { cursor: 'invalid_cursor' }],
    [{ cursor: null, changes: manyUrges(501) }, { changes: 'too_many' }],
    [{ cursor: null, changes: [changeOf('urge'), null] }, { 'changes.1': 'invalid_type' }],
  ];
  for (const [sent, fields] of cases) {
    const { status, body } = await request('POST', '/sync', sent);
    assert.deepEqual([status, body], [400, { error: 'invalid_input', fields }]);
  }
  assert.deepEqual(await pullAll(request), []);
});

test('500 of the longest plans, all emoji, fit in one call', async () => {
  const { request } = await server.signUp();
  const plan = '💪'.repeat(2000);
  const plans = Array.from({ length: 500 }, (_, index) =>
    changeOf('matchPlan', { fixtureId: `f${index}`, plan }),
  );
  assert.deepEqual((await syncingDevice(request)(plans)).rejected, []);
});

test('too many syncs get a 429 and store nothing, until the window ends', async () => {
  const { request, userId } = await server.signUp();
  const sync = syncingDevice(request);
  await sync();
  await server.db.query('UPDATE users SET sync_calls = $2 WHERE id = $1', [userId, SYNCS_PER_WINDOW - 1]);
  await sync();

  const { status, body, headers } = await request('POST', '/sync', { cursor: null, changes: manyUrges(1) });
  assert.deepEqual([status, body.error], [429, 'rate_limited']);
  assert.ok(Number(headers.get('Retry-After')) > 1);

  await server.db.query("UPDATE users SET sync_window_ends_at = 'epoch' WHERE id = $1", [userId]);
  assert.deepEqual(await pullAll(request), []);
});

test('a full account takes edits, and rejects new records', async () => {
  const { request, userId } = await server.signUp();
  const sync = syncingDevice(request);
  await sync([changeOf('dayLog')]);
  await server.db.query(
    `WITH filled AS (
       INSERT INTO record_versions SELECT $1, 'urge', n, $3, 0, n FROM generate_series(2, $2::integer) n
     )
     UPDATE users SET sync_revision = $2 WHERE id = $1`,
    [userId, RECORDS_PER_ACCOUNT, STAMP],
  );

  const urge = changeOf('urge');
  const { rejected } = await sync([urge, changeOf('dayLog', { mood: 5 }, '2026-06-11T00:00:00.000Z')]);
  assert.deepEqual(rejected, [{ kind: 'urge', id: urge.id, error: 'account_full' }]);
  const { rows } = await server.db.query('SELECT mood FROM day_logs WHERE user_id = $1', [userId]);
  assert.deepEqual(rows, [{ mood: 5 }]);
});
