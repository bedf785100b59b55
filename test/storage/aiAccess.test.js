import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createUser } from '../support/user.js';
import { connectDevice, server } from './support.js';

const say = (device) => device.ai.ask('/coach/messages', { topic: 'urge', text: 'Le match commence.' });
const chatOnServer = async ({ login }) => (await login.request('GET', '/coach/messages')).body.messages;
const refreshStatus = (device) => device.queryClient.fetchQuery(device.ai.statusQuery);

async function consentingDevice(t) {
  const device = await connectDevice(t, await createUser(server, { pro: true, consent: true }));
  await refreshStatus(device);
  await say(device);
  await device.chat.pull();
  return device;
}

test('a withdrawal made offline acts at once, outlasts a relaunch, and goes before anything else', async (t) => {
  const phone = await consentingDevice(t);
  phone.network.mode = 'down';
  await phone.ai.withdraw();
  await assert.rejects(say(phone), { code: 'consent_required' });
  await phone.close();

  const reopened = await connectDevice(t, phone.login, { storage: phone.storage });
  assert.equal((await refreshStatus(reopened)).aiConsent, false);
  assert.deepEqual(reopened.network.calls, ['PUT /consent', 'GET /coach/status']);
  assert.deepEqual(await chatOnServer(reopened), []);
  await reopened.chat.pull();
  assert.equal((await reopened.chat.load()).length, 2);
  assert.equal(reopened.values.get('chatOnlyHere'), true);
});

test('a withdrawal drops the reply under way', async (t) => {
  const phone = await consentingDevice(t);
  server.ai.script({ until: server.ai.nextRequest().then(phone.ai.withdraw).then(phone.sync.run) });
  await assert.rejects(say(phone), { code: 'cancelled' });
  await phone.sync.run();
  assert.deepEqual(await chatOnServer(phone), []);
});

test('a status asked before a withdrawal turns nothing back on', async (t) => {
  const phone = await consentingDevice(t);
  phone.network.beforeAnswer = () => {
    phone.network.beforeAnswer = null;
    return phone.ai.withdraw();
  };
  await assert.rejects(refreshStatus(phone));
  await phone.sync.run();
  assert.equal(phone.values.get('aiConsent'), false);
});

test('a chat erased offline does not come back from the server', async (t) => {
  const phone = await consentingDevice(t);
  phone.network.mode = 'down';
  await phone.chat.erase();
  phone.network.mode = 'up';
  await phone.chat.pull();
  assert.deepEqual([await phone.chat.load(), await chatOnServer(phone)], [[], []]);
  assert.ok(![...phone.storage.items.values()].join().includes('Le match'));
});

test('a withdrawn grant that comes back with a backup is withdrawn again', async (t) => {
  const phone = await consentingDevice(t);
  const { userId } = phone.login;
  const { rows: backup } = await server.db.query('SELECT * FROM ai_consents WHERE user_id = $1', [userId]);
  await phone.ai.withdraw();
  await phone.sync.run();
  await server.db.query('DELETE FROM ai_consents WHERE user_id = $1', [userId]);
  await server.db.query(
    'INSERT INTO ai_consents SELECT * FROM json_populate_record(NULL::ai_consents, $1)',
    backup,
  );
  const isGranted = async () => (await phone.login.request('GET', '/coach/status')).body.aiConsent;

  assert.equal(await isGranted(), true);
  await refreshStatus(phone);
  assert.deepEqual([phone.values.get('aiConsent'), await isGranted()], [false, false]);
});

test('erasing the chat drops the message under way too', async (t) => {
  const phone = await consentingDevice(t);
  server.ai.script({ until: server.ai.nextRequest().then(phone.chat.erase).then(phone.sync.run) });
  await assert.rejects(say(phone));
  assert.deepEqual(await chatOnServer(phone), []);
});
