import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sampleHistory } from '../../dev/sampleHistory.js';
import { eraseUserKeys } from '../../src/storage/userDisk.js';
import { eventually } from '../support/eventually.js';
import { heldOn, june, lapseOn, profileWith, urgeAt } from '../support/records.js';
import { connectDevice, server } from './support.js';

const dayLog = (data) => [{ kind: 'dayLog', data }];
const waitingOn = (device) => device.records.state.getState().waiting;

async function twoDevices(t) {
  const user = await server.signUp();
  return [await connectDevice(t, user), await connectDevice(t, user)];
}
const relaunch = (t, { login, storage, close }) => close().then(() => connectDevice(t, login, { storage }));

for (const order of [
  [0, 1, 0],
  [1, 0, 1],
]) {
  test(`a lapse stands against another phone's later catch-up (synced ${order})`, async (t) => {
    const devices = await twoDevices(t);
    await devices[0].records.write(dayLog(lapseOn(june(8))));
    const undoCatchUp = await devices[1].records.write(dayLog(heldOn(june(8))), { blind: true });
    for (const side of order) await devices[side].sync.run();
    await undoCatchUp();
    for (const side of order) await devices[side].sync.run();
    for (const device of devices) assert.deepEqual(device.records.read('dayLog', june(8)), lapseOn(june(8)));
  });
}

test('notes reach another phone unchanged', async (t) => {
  const [phone, tablet] = await twoDevices(t);
  const logs = ['a'.repeat(499) + '💪', 'é'.repeat(499) + '❤️', 'dit "non"\n<b>l’appli</b> \\'].map(
    (note, index) => heldOn(june(index + 1), { note }),
  );
  await phone.records.write(logs.flatMap(dayLog));
  await phone.sync.run();
  await tablet.sync.run();
  assert.deepEqual(Object.values((await relaunch(t, tablet)).contents('dayLog')), logs);
});

test('a chunk cut short is set aside, the others stand, and synced entries come back', async (t) => {
  const [phone] = await twoDevices(t);
  await phone.records.write(['2026-05-31', june(1)].map((day) => heldOn(day)).flatMap(dayLog));
  await phone.sync.run();
  const key = `${phone.login.userId}/records/dayLog/2026-06-01`;
  const cutShort = phone.storage.items.get(key).slice(0, -9);
  phone.storage.items.set(key, cutShort);

  const reopened = await relaunch(t, phone);
  assert.equal(reopened.records.state.getState().wasDamaged, true);
  assert.deepEqual(Object.keys(reopened.contents('dayLog')), ['2026-05-31']);
  await reopened.sync.run();
  assert.deepEqual(reopened.records.read('dayLog', june(1)), heldOn(june(1)));
  assert.ok([...phone.storage.items].some(([name, text]) => name.includes('/damaged/') && text === cutShort));
});

test('a cursor cut short does not jam sync', async (t) => {
  const [phone] = await twoDevices(t);
  await phone.records.write(dayLog(heldOn(june(1))));
  phone.storage.items.set(`${phone.login.userId}/cursor`, '12.3f');
  const reopened = await relaunch(t, phone);
  assert.deepEqual([await reopened.sync.run(), waitingOn(reopened)], [null, []]);
});

test('a full disk fails the save by name, changes nothing, and holds up no later save', async (t) => {
  const [phone] = await twoDevices(t);
  await phone.records.write(dayLog(heldOn(june(1))));
  phone.storage.isFull = true;
  await assert.rejects(phone.records.write(dayLog(lapseOn(june(1)))), { code: 'storage_failed' });
  assert.equal(phone.records.read('dayLog', june(1)).held, true);
  phone.storage.isFull = false;
  await phone.records.write(dayLog(lapseOn(june(1))));
  assert.equal((await relaunch(t, phone)).records.read('dayLog', june(1)).held, false);
});

test('a rejected record stays, marked, and holds up no other', async (t) => {
  const [phone, tablet] = await twoDevices(t);
  await phone.records.write([
    { kind: 'profile', data: profileWith({ quitStart: '2199-01-01' }) },
    ...dayLog(heldOn(june(1))),
  ]);
  assert.equal(await phone.sync.run(), null);
  await tablet.sync.run();
  assert.deepEqual(
    waitingOn(await relaunch(t, phone)).map(({ kind }) => kind),
    ['profile'],
  );
  assert.deepEqual(Object.keys(tablet.contents('dayLog')), [june(1)]);
});

test('a save made offline is sent by itself once the network is back', async (t) => {
  const [phone] = await twoDevices(t);
  phone.network.mode = 'down';
  await phone.save(dayLog(heldOn(june(1))));
  await eventually(() => phone.sync.state.getState().failure?.code === 'offline');
  assert.equal(phone.sync.state.getState().hasPulled, false);
  phone.network.mode = 'up';
  await eventually(() => waitingOn(phone).length === 0);
});

test('an answer that arrives after sign-out writes nothing', async (t) => {
  const [phone] = await twoDevices(t);
  await phone.records.write(dayLog(heldOn(june(1))));
  phone.network.beforeAnswer = () =>
    phone.close().then(() => eraseUserKeys(phone.storage, phone.login.userId));
  assert.equal((await phone.sync.run()).code, 'cancelled');
  assert.deepEqual([...phone.storage.items.keys()], []);
});

test('an entry added to an old week just after launch leaves the rest of that week', async (t) => {
  const [phone] = await twoDevices(t);
  await phone.records.write(sampleHistory({ days: 400, urges: 1000, today: june(28) }));
  const reopened = await relaunch(t, phone);
  assert.ok(reopened.entries('urge').length < 1000);
  assert.deepEqual(
    reopened.entries('urge', '2026-04-29', june(28)).length,
    phone.entries('urge', '2026-04-29', june(28)).length,
  );

  await reopened.records.write([{ kind: 'urge', data: urgeAt('2025-09-06T20:00:00+02:00') }]);
  const again = await relaunch(t, reopened);
  await again.records.loadAll();
  assert.equal(again.entries('urge').length, 1001);
  assert.equal(waitingOn(again).length, waitingOn(phone).length + 1);
});

for (const [from, to] of [
  [june(1), june(20)],
  [june(20), june(1)],
]) {
  test(`a crash while an urge moves from ${from} to ${to} leaves one urge, the moved one`, async (t) => {
    const [phone] = await twoDevices(t);
    const id = randomUUID();
    const urgeOn = (day) => [{ kind: 'urge', id, data: urgeAt(`${day}T20:00:00+02:00`) }];
    await phone.records.write(urgeOn(from));
    const beforeMove = [...phone.storage.items];
    await phone.records.write(urgeOn(to));
    for (const [key, text] of beforeMove) phone.storage.items.set(key, text);

    const reopened = await relaunch(t, phone);
    assert.deepEqual(reopened.entries('urge'), phone.entries('urge'));
    assert.deepEqual(waitingOn(reopened), phone.entries('urge'));
  });
}

test('ten years travel in pages; a launch then writes nothing, and a save under 32 KB', async (t) => {
  const [phone, tablet] = await twoDevices(t);
  await phone.records.write(sampleHistory({ days: 3650, urges: 16_000, today: june(28) }));
  assert.deepEqual([await phone.sync.run(), await tablet.sync.run()], [null, null]);
  assert.equal(tablet.entries('urge').length, 16_000);
  assert.deepEqual(tablet.contents('dayLog'), phone.contents('dayLog'));

  tablet.storage.written = 0;
  const reopened = await relaunch(t, tablet);
  await reopened.sync.run();
  assert.deepEqual([tablet.storage.written, reopened.entries('urge').length], [0, 16_000]);
  await reopened.records.write([
    { kind: 'urge', data: urgeAt(`${june(28)}T20:00:00+02:00`) },
    ...dayLog(lapseOn(june(28))),
  ]);
  await reopened.sync.run();
  assert.ok(tablet.storage.written < 32_000, `${tablet.storage.written} bytes`);
});
