import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { withUserLock } from '../../server/db/userLock.js';
import { changeOf, manyUrges, pullAll, syncingDevice, tombstoneOf } from '../support/changes.js';
import { needsPostgres } from '../support/database.js';
import { untilBlocked } from '../support/eventually.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

test('a deletion that waited behind the record’s creation still deletes it', needsPostgres, async () => {
  const { request, userId } = await server.signUp();
  const log = changeOf('dayLog');
  const calls = [];
  await withUserLock(server.db, userId, async () => {
    for (const change of [log, tombstoneOf(log)]) {
      calls.push(syncingDevice(request)([change]));
      await untilBlocked(server.db, calls.length);
    }
  });
  await Promise.all(calls);
  assert.deepEqual(await pullAll(request), [tombstoneOf(log)]);
});

test('a device that reads while others write misses nothing', async () => {
  const { request } = await server.signUp();
  const tablet = syncingDevice(request);
  const urges = manyUrges(120);
  const waiting = [...urges];
  const seen = new Set();
  const read = async () => (await tablet()).changes.forEach(({ id }) => seen.add(id));

  const writers = Array.from({ length: 6 }, async () => {
    const sync = syncingDevice(request);
    while (waiting.length > 0) await sync([waiting.pop()]);
  });
  while (waiting.length > 0) await read();
  await Promise.all(writers);
  await read();
  assert.equal(seen.size, urges.length);
});

test('whatever the order of syncs, every device ends with the first write of the greatest stamp', async () => {
  const edit = fc.record({
    device: fc.nat(2),
    day: fc.integer({ min: 1, max: 3 }),
    ms: fc.nat(6),
    deleted: fc.boolean(),
  });
  const converges = async (edits) => {
    const { request } = await server.signUp();
    const devices = [0, 1, 2].map(() => ({ sync: syncingDevice(request), held: new Map() }));
    const syncAndKeep = async ({ sync, held }, sent) => {
      const { changes } = await sync(sent);
      for (const change of [...sent, ...changes]) held.set(change.id, change);
    };

    const expected = new Map();
    for (const [turn, { device, day, ms, deleted }] of edits.entries()) {
      const log = changeOf(
        'dayLog',
        { date: `2026-06-0${day}`, note: `${turn}` },
        new Date(ms).toISOString(),
      );
      const change = deleted ? tombstoneOf(log, log.updatedAt) : log;
      if (change.updatedAt > (expected.get(change.id)?.updatedAt ?? '')) expected.set(change.id, change);
      await syncAndKeep(devices[device], [change]);
    }
    for (const device of devices) {
      await syncAndKeep(device, []);
      assert.deepEqual(device.held, expected);
    }
  };
  await fc.assert(fc.asyncProperty(fc.array(edit, { minLength: 8 }), converges), { seed: 7, numRuns: 12 });
});
