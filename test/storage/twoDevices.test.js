import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { pullAll } from '../support/changes.js';
import { memoryStorage, openDevice } from '../support/device.js';
import { startNetwork } from '../support/network.js';
import { heldOn, june, urgeAt } from '../support/records.js';
import { server } from './support.js';

const KINDS = ['dayLog', 'urge'];
const YEAR_MS = 365 * 86_400_000;

const anyStep = fc.record({
  action: fc.constantFrom(
    'edit',
    'edit',
    'edit',
    'delete',
    'undo',
    'catchUp',
    'sync',
    'sync',
    'editDuringSync',
    'restart',
    'crashDuringSync',
  ),
  side: fc.nat(1),
  kind: fc.constantFrom(...KINDS),
  slot: fc.integer({ min: 1, max: 2 }),
  urgeDay: fc.integer({ min: 1, max: 28 }),
  mode: fc.constantFrom('up', 'up', 'down', 'losesAnswers', 'repeatsRequests'),
  // Few values, so that two devices often stamp the very same instant.
  clock: fc.constantFrom(0, 1, 1000, -3 * YEAR_MS, 2 * YEAR_MS).map((skew) => Date.UTC(2026, 5, 28) + skew),
});

/** Names the version of a record that a device holds, a deletion included. */
function versionOn(device, { kind, id }) {
  const entry = Object.values(device.records.state.getState().chunks[kind] ?? {})
    .flat()
    .find((candidate) => candidate.id === id);
  return entry && `${kind}/${id} ${entry.stamp} ${entry.data?.note ?? 'deleted'}`;
}

async function play(steps, networks) {
  const user = await server.signUp();
  const storages = networks.map(() => memoryStorage());
  const [written, replaced, undos] = [new Map(), new Set(), []];
  let clock = 0;
  const open = (side) =>
    openDevice({ url: networks[side].url, user, storage: storages[side], now: () => clock });
  const devices = await Promise.all([0, 1].map(open));

  async function track(side, record, change) {
    const before = versionOn(devices[side], record);
    await change();
    const version = versionOn(devices[side], record);
    if (version === before) return;
    written.set(version, record);
    replaced.add(before);
  }

  async function take({ action, side, kind, slot, urgeDay, mode }, index) {
    const record = { kind, id: kind === 'urge' ? `00000000-0000-4000-8000-00000000000${slot}` : june(slot) };
    const fields = { note: `step ${index}` };
    const data =
      kind === 'urge' ? urgeAt(`${june(urgeDay)}T20:00:00+02:00`, fields) : heldOn(record.id, fields);
    const write = (content, options) =>
      track(side, record, async () => {
        const undo = await devices[side].records.write([{ ...record, data: content }], options);
        undos[side] = () => track(side, record, undo);
      });
    const sync = (beforeAnswer) =>
      Object.assign(networks[side], { mode, beforeAnswer }) && devices[side].sync.run();
    async function restart() {
      await devices[side].close();
      [devices[side], undos[side]] = [await open(side), null];
    }
    await {
      edit: () => write(data),
      delete: () => devices[side].records.read(kind, record.id) && write(null),
      undo: () => undos[side]?.(),
      catchUp: () => write(data, { blind: true }),
      sync: () => sync(),
      editDuringSync: () => sync(() => write(data).then(() => (networks[side].beforeAnswer = null))),
      crashDuringSync: () => sync(devices[side].close).then(restart),
      restart,
    }[action]();
  }

  try {
    for (const [index, step] of steps.entries()) {
      ({ clock } = step);
      await take(step, index);
    }
    networks.forEach((network) => Object.assign(network, { mode: 'up', beforeAnswer: null }));
    for (const side of [0, 1, 0]) assert.equal(await devices[side].sync.run(), null);

    const onServer = (await pullAll(user.request)).filter(({ data }) => data);
    for (const kind of KINDS) {
      const expected = Object.fromEntries(
        onServer.filter((change) => change.kind === kind).map(({ id, data }) => [id, data]),
      );
      for (const device of devices) assert.deepEqual(device.contents(kind), expected);
    }
    for (const record of written.values()) {
      const last = versionOn(devices[0], record);
      assert.ok(written.has(last), `${record.id} went missing`);
      assert.ok(!replaced.has(last), `${last} beat an edit that replaced it`);
    }
  } finally {
    await Promise.all(devices.map((device) => device.close()));
  }
}

test('two devices end equal, lose no record, and never fall back to a replaced version', async (t) => {
  const networks = await Promise.all([0, 1].map(() => startNetwork(server.url)));
  t.after(() => networks.forEach((network) => network.close()));
  const property = fc.asyncProperty(fc.array(anyStep, { minLength: 20, maxLength: 50 }), (steps) =>
    play(steps, networks),
  );
  await fc.assert(property, { seed: 2026, numRuns: 40, endOnFailure: true });
});
