import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeOf, pullAll, syncingDevice } from '../support/changes.js';
import { createRequest } from '../support/client.js';
import { createEmbeddedDatabase, needsPostgres } from '../support/database.js';
import { runCli } from '../support/process.js';
import { prepareRelease } from '../support/release.js';

async function assertRefused(args, settings, message) {
  const { code, stderr } = await runCli(args, settings);
  assert.match(stderr, message);
  assert.doesNotMatch(stderr, /^\s+at /m);
  assert.equal(code, 1);
}

test('the release server has no dev route, no sample data, no stand-in and no Pro without a Store', async (t) => {
  const { request } = await (await (await prepareRelease(t)).start()).signUp();
  assert.equal((await request('POST', '/dev/store', { event: 'purchase' })).status, 404);
  assert.equal((await request('GET', '/dev/mailbox?to=lea@example.org')).status, 404);
  assert.equal((await request('POST', '/entitlement', { receipt: 'anything', pro: true })).status, 503);
  assert.equal((await request('GET', '/entitlement')).body.pro, false);
  assert.equal((await request('GET', '/coach/status')).body.provider, null);
  assert.deepEqual((await request('GET', '/fixtures')).body, []);
});

test('a wrong command or setting is refused with its cause', async () => {
  await Promise.all([
    assertRefused(['serve'], {}, /Set SMTP_URL and MAIL_FROM/),
    assertRefused(['serve'], { PORT: 'http', TRUST_PROXY: 'true' }, /PORT: .*\nTRUST_PROXY: /),
    assertRefused(['toString'], {}, /Unknown command "toString"[^]*Usage/),
  ]);
  assert.match((await runCli(['--help'])).stdout, /import-fixtures/);
});

test('a taken port, a missing adapter and a data folder in use are refused with their cause', async (t) => {
  const first = await prepareRelease(t, createEmbeddedDatabase);
  const { url } = await first.start();
  const folderInUse = assertRefused(['reports'], first.settings, /Another process has the database/);

  const { settings } = await prepareRelease(t);
  await assertRefused(['serve'], { ...settings, PORT: new URL(url).port }, /Can't listen .*EADDRINUSE/);
  await assertRefused(['serve'], { ...settings, STORE_ADAPTER: 'missing.js' }, /^STORE_ADAPTER: /);
  assert.equal((await runCli(['reports'], settings)).stdout, 'No reported replies.\n');
  await folderInUse;
});

test(
  'processes that start together share one schema, its sessions and its limits',
  needsPostgres,
  async (t) => {
    const { start } = await prepareRelease(t);
    const [first, second] = await Promise.all([start(), start()]);
    const { token, email, request } = await first.signUp();
    const viaSecond = createRequest(second.url, token);

    const urge = changeOf('urge');
    await syncingDevice(request)([urge]);
    assert.deepEqual(await pullAll(viaSecond), [urge]);

    const guess = ['POST', '/auth/signin', { email, password: 'pas le bon' }];
    for (let turn = 0; turn < 10; turn++) await request(...guess);
    assert.equal((await viaSecond(...guess)).status, 429);
  },
);
