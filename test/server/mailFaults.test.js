import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { startTestServer } from '../support/server.js';

const UNAVAILABLE = [503, { error: 'mail_unavailable' }];

test('a mail server that refuses, hangs or is down gives a clear answer, and no address is logged', async (t) => {
  let refusal;
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, session, answer) {
      if (refusal) answer(new Error(`${refusal} <${address}>`));
    },
  });
  const listener = smtp.listen(0, '127.0.0.1').unref();
  await once(listener, 'listening');
  const server = await startTestServer({
    settings: { SMTP_URL: `smtp://127.0.0.1:${listener.address().port}` },
  });
  t.after(server.stop);

  async function askCode() {
    const { status, body } = await server.request('POST', '/auth/code', { email: 'lea@example.org' });
    return [status, body];
  }

  refusal = '5.1.1 No such user';
  assert.deepEqual(await askCode(), [400, { error: 'invalid_input', fields: { email: 'invalid_email' } }]);
  refusal = '5.7.1 Relaying denied';
  assert.deepEqual(await askCode(), UNAVAILABLE);
  refusal = null;
  assert.deepEqual(await askCode(), UNAVAILABLE);
  await new Promise((resolve) => smtp.close(resolve));
  assert.deepEqual(await askCode(), UNAVAILABLE);

  assert.doesNotMatch(server.logs.join(), /lea@/);
});
