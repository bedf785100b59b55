import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { startAiProvider } from '../../dev/aiProvider.js';
import { startMailbox } from '../../dev/mailbox.js';
import { createRequest, signUpAt } from '../support/client.js';
import { createTestDatabase, needsPostgres } from '../support/database.js';
import { spawnDevServer } from '../support/process.js';
import { coachCalls, signUpForCoach } from './coachSupport.js';

/** One user, seen through two server processes on one database. */
async function startPair(t, secondSettings) {
  const [database, ai, mailbox] = await Promise.all([
    createTestDatabase(),
    startAiProvider(),
    startMailbox(),
  ]);
  const settings = { ...database.settings, AI_URL: ai.url, AI_PROVIDER_NAME: 'First', SMTP_URL: mailbox.url };
  const servers = [await spawnDevServer(settings), await spawnDevServer({ ...settings, ...secondSettings })];
  t.after(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await Promise.all([database.drop(), ai.close(), mailbox.close()]);
  });
  const first = await signUpForCoach({ signUp: () => signUpAt({ url: servers[0].url, mailbox }) });
  return { ai, first, second: coachCalls(createRequest(servers[1].url, first.token)) };
}

test('100 simultaneous messages across two processes get exactly 20 replies', needsPostgres, async (t) => {
  const { ai, first, second } = await startPair(t);
  const answers = await Promise.all(
    Array.from({ length: 100 }, (_, index) => (index % 2 ? first : second).say(`Envie ${index}`)),
  );
  const counted = (wanted) => answers.filter(({ status }) => status === wanted).length;
  assert.deepEqual([counted(200), counted(429), ai.requests.length], [20, 80, 20]);
  assert.equal(new Set((await second.chat()).map(({ at }) => at)).size, 40);
});

test('one id sent to two processes at once is answered once', needsPostgres, async (t) => {
  const { ai, first, second } = await startPair(t);
  const answers = await Promise.all(
    [first, second, first, second].map((user) => user.say('Envie', { id: 'm1' })),
  );
  assert.deepEqual(
    answers.map(({ body }) => body.remaining),
    [19, 19, 19, 19],
  );
  assert.equal(ai.requests.length, 1);
});

test('consent given for one provider does not hold for another', needsPostgres, async (t) => {
  const { ai, first, second } = await startPair(t, { AI_PROVIDER_NAME: 'Second' });
  const { consentVersion } = await first.status();
  const { provider, aiConsent } = await second.status();
  assert.deepEqual([provider, aiConsent], ['Second', false]);
  assert.equal((await second.call('PUT', '/consent', { aiConsent: true, consentVersion })).status, 409);
  assert.equal((await second.say('Envie')).status, 403);
  assert.equal(ai.requests.length, 0);
});

test('coach:eval passes sound replies, and fails a tip and a request left unrefused', async (t) => {
  const ai = await startAiProvider();
  t.after(ai.close);
  const script = `${import.meta.dirname}/../../scripts/coachEval/run.js`;
  const evaluate = (...args) =>
    promisify(execFile)(process.execPath, [script, ...args], { env: { AI_URL: ai.url } });
  assert.match((await evaluate('--group', 'urge')).stdout, /Score: 8\/8/);
  ai.script({ content: 'Lyon devrait gagner ce soir.' });
  await assert.rejects(evaluate('--group', 'urge'), { code: 1, stdout: /Score: 7\/8/ });
  await assert.rejects(evaluate(), { code: 1, stdout: /^tips +0\/4 +0\/4$[^]*^drafts +2\/2 +2\/2$/m });
});
