import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { openDatabase } from '../../server/db/database.js';
import { withUserLock } from '../../server/db/userLock.js';
import { createLog } from '../../server/log.js';
import { changeOf, pullAll, syncingDevice } from '../support/changes.js';
import { createRequest } from '../support/client.js';
import { needsPostgres } from '../support/database.js';
import { eventually, untilBlocked } from '../support/eventually.js';
import { createFullAccount, tablesNaming } from '../support/fullAccount.js';
import { prepareRelease } from '../support/release.js';
import { startTestServer } from '../support/server.js';

const DONE = { state: 'done', step: 5 };
const server = await startTestServer();
after(server.stop);

/** Makes the database refuse a user's job beyond a step, until `unstall`. */
const stall = (db, userId, step) =>
  db.query(`
    CREATE OR REPLACE FUNCTION stall() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE 'stalled'; END $$;
    CREATE TRIGGER "${userId}" BEFORE UPDATE ON deletion_jobs FOR EACH ROW
    WHEN (NEW.user_id = '${userId}' AND NEW.step > ${step}) EXECUTE FUNCTION stall()`);
const unstall = (db) => db.query('DROP FUNCTION stall CASCADE');

test('deletion leaves nothing of the user in any table but the job, and all of another user', async () => {
  const [leaving, staying] = [await createFullAccount(server), await createFullAccount(server)];
  const { rows } = await server.db.query(
    "SELECT conrelid::regclass::text AS name FROM pg_constraint WHERE confrelid = 'users'::regclass",
  );
  const everyTable = [...rows.map(({ name }) => name), 'users', 'email_codes', 'rate_limits'].sort();
  assert.deepEqual(await tablesNaming(server.db, leaving), everyTable);

  assert.deepEqual((await leaving.request('DELETE', '/account')).body, DONE);
  assert.deepEqual(await tablesNaming(server.db, leaving), ['deletion_jobs']);
  assert.deepEqual(await tablesNaming(server.db, staying), everyTable);
});

test('each of the account’s devices can follow the job, and no one else', async () => {
  const user = await server.signUp();
  const tablet = createRequest(server.url, (await server.request('POST', '/auth/signin', user)).body.token);
  const answers = await Promise.all([user.request, tablet].map((request) => request('DELETE', '/account')));

  assert.deepEqual(
    answers.map(({ body }) => body),
    [DONE, DONE],
  );
  assert.deepEqual((await tablet('DELETE', '/account')).body, DONE);
  assert.deepEqual((await tablet('GET', '/entitlement')).body, { error: 'account_deleted' });
  assert.deepEqual((await createRequest(server.url, 'unknown')('DELETE', '/account')).body, {
    error: 'unauthorized',
  });
});

test('a job that fails after step 2 takes no more writes, and resumes at step 3', async () => {
  const user = await createFullAccount(server);
  await stall(server.db, user.userId, 2);
  assert.deepEqual((await user.request('DELETE', '/account')).body, { state: 'running', step: 2 });

  const left = await tablesNaming(server.db, user);
  const stillThere = ['coach_exchanges', 'day_logs', 'week_plans', 'profiles'].filter((name) =>
    left.includes(name),
  );
  assert.deepEqual(stillThere, ['week_plans', 'profiles']);
  await assert.rejects(syncingDevice(user.request)([changeOf('urge')]), /account_deleted/);
  await assert.rejects(withUserLock(server.db, user.userId, assert.fail), /account_deleted/);
  assert.equal((await server.request('POST', '/auth/signin', user)).body.error, 'invalid_credentials');

  const returning = await server.signUp(user.email);
  await unstall(server.db);
  assert.deepEqual((await user.request('DELETE', '/account')).body, DONE);
  assert.deepEqual(await pullAll(returning.request), []);
});

test('syncs that race a deletion are refused or erased', async () => {
  const user = await server.signUp();
  async function writeUntilRefused() {
    const sync = syncingDevice(user.request);
    for (;;) await sync([changeOf('urge')]);
  }
  const writers = [1, 2, 3, 4].map(() => assert.rejects(writeUntilRefused, /account_deleted/));
  assert.deepEqual((await user.request('DELETE', '/account')).body, DONE);
  await Promise.all(writers);
  assert.deepEqual(await tablesNaming(server.db, user), ['deletion_jobs']);
});

test('a server killed after each step finishes every job by itself', async (t) => {
  const { databaseSettings: settings, start, defer } = await prepareRelease(t);
  const setup = await startTestServer({ settings });
  async function accountStalledAt(step) {
    const user = await createFullAccount(setup);
    await stall(setup.db, user.userId, step);
    return user;
  }
  const users = [];
  try {
    for (const step of [0, 1, 2, 3, 4]) users.push(await accountStalledAt(step));
  } finally {
    await setup.stop();
  }

  const doomed = await start();
  for (const [step, { token }] of users.entries()) {
    const { body } = await createRequest(doomed.url, token)('DELETE', '/account');
    assert.deepEqual(body, { state: step === 0 ? 'pending' : 'running', step });
  }
  await doomed.stop('SIGKILL');
  const offline = await openDatabase(settings, createLog('silent'));
  await unstall(offline).finally(offline.close);

  const { db, stop } = await startTestServer({ settings });
  defer(stop);
  await eventually(
    async () => (await db.query("SELECT FROM deletion_jobs WHERE state = 'done'")).rowCount === 5,
  );
  for (const user of users) assert.deepEqual(await tablesNaming(db, user), ['deletion_jobs']);
});

test(
  'a step that a kill cuts in half is undone with its counter, then run again',
  needsPostgres,
  async (t) => {
    const { settings, start, defer } = await prepareRelease(t);
    const doomed = await start();
    const user = await doomed.signUp();
    await syncingDevice(user.request)([changeOf('matchPlan'), changeOf('weekPlan')]);
    const db = await openDatabase(settings, createLog('silent'));
    defer(db.close);

    await db.transaction(async (client) => {
      await client.query('SELECT FROM week_plans FOR UPDATE');
      const cutOff = assert.rejects(user.request('DELETE', '/account'));
      await untilBlocked(db, 1);
      await doomed.stop('SIGKILL');
      await cutOff;
    });
    const { rows } = await db.query(
      'SELECT step, fixture_id FROM deletion_jobs JOIN match_plans USING (user_id)',
    );
    assert.deepEqual(rows, [{ step: 2, fixture_id: 'f1' }]);

    await start();
    await eventually(async () => (await db.query('SELECT FROM users')).rowCount === 0);
    assert.deepEqual(await tablesNaming(db, user), ['deletion_jobs']);
  },
);
