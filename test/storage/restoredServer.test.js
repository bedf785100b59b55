import assert from 'node:assert/strict';
import { test } from 'node:test';
import { backUp } from '../support/backup.js';
import { memoryStorage, openDevice } from '../support/device.js';
import { heldOn, june, lapseOn } from '../support/records.js';
import { prepareRelease } from '../support/release.js';

test('after the database is restored from an older backup, a device sends again what it lacks', async (t) => {
  const { settings, start } = await prepareRelease(t);
  let server = await start();
  const user = await server.signUp();
  const phoneStorage = memoryStorage();

  async function visit(storage, dayLogs = {}) {
    const device = await openDevice({ url: server.url, user, storage });
    await device.records.write(Object.entries(dayLogs).map(([id, data]) => ({ kind: 'dayLog', id, data })));
    const failure = await device.sync.run();
    await device.close();
    assert.equal(failure, null);
    return device.contents('dayLog');
  }

  await visit(phoneStorage, { [june(1)]: heldOn(june(1)), [june(2)]: heldOn(june(2)) });
  await server.stop();
  const restore = backUp(settings);
  server = await start();
  const latest = await visit(phoneStorage, {
    [june(1)]: null,
    [june(2)]: lapseOn(june(2)),
    [june(3)]: heldOn(june(3)),
  });
  await server.stop();
  restore();
  server = await start();

  assert.notDeepEqual(await visit(memoryStorage()), latest);
  assert.deepEqual(await visit(phoneStorage), latest);
  assert.deepEqual(await visit(memoryStorage()), latest);
});
