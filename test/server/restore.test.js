import assert from 'node:assert/strict';
import { test } from 'node:test';
import { backUp } from '../support/backup.js';
import { manyUrges, pullAll, syncingDevice } from '../support/changes.js';
import { createRequest } from '../support/client.js';
import { prepareRelease } from '../support/release.js';

test('after a restore, a device that knew more is told to reset, even if another has written since', async (t) => {
  const { settings, start } = await prepareRelease(t);
  let server = await start();
  async function whileStopped(work) {
    await server.stop();
    const result = work();
    server = await start();
    return result;
  }
  const { token } = await server.signUp();
  const request = (...call) => createRequest(server.url, token)(...call);
  const [phone, tablet] = [syncingDevice(request), syncingDevice(request)];
  const [backedUp, lost, ...later] = manyUrges(5);

  await phone([backedUp]);
  await tablet();
  const restore = await whileStopped(() => backUp(settings));
  const { cursor } = await phone([lost]);
  await whileStopped(restore);
  for (const urge of later) assert.equal((await tablet([urge])).reset, undefined);

  // An answer that never reached the phone must not use up its warning.
  await request('POST', '/sync', { cursor, changes: [] });
  const [unsent] = manyUrges(1);
  const { reset, changes } = await phone([unsent]);
  assert.deepEqual([reset, changes], [true, [backedUp, ...later, unsent]]);

  assert.equal((await phone([backedUp, lost, unsent])).reset, undefined);
  assert.deepEqual((await tablet()).changes, [unsent, lost]);
  assert.deepEqual(await pullAll(request), [backedUp, ...later, unsent, lost]);
});
