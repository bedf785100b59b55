import { once } from 'node:events';
import { Router } from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { z } from 'zod/v3';
import { emailField } from '#rules/credentials.js';
import { parseInput } from '../server/http/input.js';

/** A real SMTP server on loopback that keeps what it receives and sends nothing on. */
export async function startMailbox({ onMail } = {}) {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject, text }) => {
        const mail = { to: envelope.rcptTo[0].address, subject, text };
        received.unshift(mail);
        onMail?.(mail);
        done();
      }, done);
    },
  });
  smtp.on('error', () => {}); // A sender that hangs up is no reason to stop.
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  /** Newest first. */
  const mailsTo = (address) =>
    received.filter(({ to }) => to === address).map(({ subject, text }) => ({ subject, text }));

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    mailsTo,
    lastCode: (address) => mailsTo(address)[0]?.text.match(/\d{6}/)[0],
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

export const mailboxRoutes = (mailbox) =>
  Router().get('/dev/mailbox', (req, res) => {
    res.json(mailbox.mailsTo(parseInput(z.object({ to: emailField }), req.query).to));
  });
