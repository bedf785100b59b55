import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { startThrowawayPostgres } from '../../scripts/throwawayPostgres.js';
import { changeOf, pullAll, syncingDevice } from '../support/changes.js';
import { createRequest } from '../support/client.js';
import { needsPostgres } from '../support/database.js';
import { eventually } from '../support/eventually.js';
import { prepareRelease } from '../support/release.js';
import { startTestServer } from '../support/server.js';

/** Four devices that each sync one new urge after another, until their first failure. */
function startWriters(request) {
  const acknowledged = [];
  async function write() {
    const sync = syncingDevice(request);
    for (;;) {
      const urge = changeOf('urge');
      await sync([urge]);
      acknowledged.push(urge.id);
    }
  }
  return { acknowledged, failures: Promise.all([1, 2, 3, 4].map(() => write().catch((error) => error))) };
}

async function assertAllKept(request, ids) {
  const kept = new Set((await pullAll(request)).map(({ id }) => id));
  assert.deepEqual(
    ids.filter((id) => !kept.has(id)),
    [],
  );
}

test('a server killed during a run of syncs has lost no acknowledged entry', async (t) => {
  const { start } = await prepareRelease(t);
  const doomed = await start();
  const { request, token } = await doomed.signUp();
  const { acknowledged, failures } = startWriters(request);
  await eventually(() => acknowledged.length > 100);
  await doomed.stop('SIGKILL');
  await failures;

  await assertAllKept(createRequest((await start()).url, token), acknowledged);
});

test('when PostgreSQL crashes under load, calls get a 503 until it is back', needsPostgres, async (t) => {
  const postgres = await startThrowawayPostgres();
  const { start } = await prepareRelease(t, () => ({
    settings: { DATABASE_URL: postgres.url },
    drop: postgres.remove,
  }));
  const user = await (await start()).signUp();
  const { request } = user;
  const { acknowledged, failures } = startWriters(request);
  await eventually(() => acknowledged.length > 100);

  await postgres.crash();
  assert.deepEqual(
    (await failures).map(({ status }) => status),
    [503, 503, 503, 503],
  );
  assert.deepEqual((await request('POST', '/auth/signin', user)).body, { error: 'database_unavailable' });
  assert.equal((await request('GET', '/health')).status, 503);

  await postgres.start();
  assert.equal((await request('GET', '/health')).status, 200);
  await assertAllKept(request, acknowledged);
});

test('shutdown takes no new request, and finishes the one under way', async (t) => {
  const server = await (await prepareRelease(t)).start();
  const { token, request } = await server.signUp();
  const slow = http.request(`${server.url}/sync`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(slow, 'continue');

  const exitCode = server.stop('SIGTERM');
  await eventually(() =>
    request('GET', '/health').then(
      () => false,
      () => true,
    ),
  );
  slow.end(JSON.stringify({ cursor: null, changes: [changeOf('urge')] }));
  const [response] = await once(slow, 'response');
  assert.deepEqual([response.statusCode, (await json(response)).rejected], [200, []]);
  assert.equal(await exitCode, 0);
});

test('a failed write stores none of its call, logs none of the user’s text, and the next one works', async (t) => {
  const server = await startTestServer();
  t.after(server.stop);
  const { request } = await server.signUp();
  const sync = syncingDevice(request);
  const changes = [changeOf('urge'), changeOf('dayLog', { note: 'confidence' })];

  await server.db.query('ALTER TABLE day_logs ADD CONSTRAINT broken CHECK (note::integer > 0)');
  await assert.rejects(sync(changes), /internal_error/);
  assert.deepEqual(await pullAll(request), []);
  assert.match(server.logs.join(), /internal_error/);
  assert.doesNotMatch(server.logs.join(), /confidence/);

  await server.db.query('ALTER TABLE day_logs DROP CONSTRAINT broken');
  await sync(changes);
  assert.deepEqual(await pullAll(request), changes);
});
