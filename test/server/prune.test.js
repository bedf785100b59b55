import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pruneExpiredRows } from '../../server/db/prune.js';
import { changeOf, syncingDevice } from '../support/changes.js';
import { createRequest } from '../support/client.js';
import { startTestServer } from '../support/server.js';

test('pruning drops what has expired and keeps what is in use', async (t) => {
  let time = Date.now();
  const server = await startTestServer({ now: () => new Date(time) });
  t.after(server.stop);
  const user = await server.signUp();
  const { db } = server;
  const { request } = user;
  const forgotten = createRequest(server.url, (await request('POST', '/auth/signin', user)).body.token);
  const sync = syncingDevice(request);
  const { cursor: oldCursor } = await sync([changeOf('urge')]);
  await sync([changeOf('urge')]);
  await db.query("UPDATE sessions SET used_on = '2020-01-01'");
  await db.query("UPDATE sync_checkpoints SET made_on = '2020-01-01'");
  await sync();
  await request('POST', '/auth/code', user);
  time += 25 * 3_600_000;
  await request('POST', '/auth/code', user);

  await pruneExpiredRows(server.services);
  assert.equal((await db.query('SELECT FROM email_codes')).rowCount, 1);
  assert.equal((await db.query('SELECT FROM rate_limits')).rowCount, 0);
  assert.equal((await forgotten('GET', '/entitlement')).status, 401);
  assert.equal((await sync()).reset, undefined);
  assert.equal((await request('POST', '/sync', { cursor: oldCursor, changes: [] })).body.reset, true);
});
