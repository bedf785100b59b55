import { Router } from 'express';
import { z } from 'zod/v3';
import { codeField, emailField, newPasswordField, passwordField } from '#rules/credentials.js';
import { ApiError } from '../http/errors.js';
import { parseInput } from '../http/input.js';
import { languageOf } from '../http/language.js';
import { isUnknownRecipient } from '../mailer.js';
import { codeMail } from './codeMail.js';
import { isCodeLive, issueCode } from './codes.js';
import { setPassword, signIn, wrongCode } from './passwords.js';
import { tokenHashOf } from './sessions.js';

const HOUR = 3600;

const codeRequest = z.object({ email: emailField });
const passwordRequest = z.object({
  email: emailField,
  code: codeField,
  password: newPasswordField,
  adult: z.boolean().optional(),
  storageConsent: z.boolean().optional(),
});
const signInRequest = z.object({ email: emailField, password: passwordField });
const signOutRequest = z.object({ others: z.boolean().default(false) });

export function accountRoutes({ db, log, mailer, now, requireSession, limit }) {
  // Generous, since a mobile carrier puts thousands of phones behind one address.
  const perNetwork = limit({ name: 'auth', points: 1000, seconds: HOUR / 6 });
  const mails = limit({ name: 'code-mails', points: 10, seconds: HOUR });
  // A try is counted first and refunded if right, so parallel guesses gain nothing.
  const wrongCodes = limit({ name: 'wrong-codes', points: 10, seconds: 24 * HOUR });
  const wrongPasswords = limit({ name: 'wrong-passwords', points: 10, seconds: HOUR / 4 });
  const router = Router();

  router.post('/auth/code', perNetwork, async (req, res) => {
    const { email } = parseInput(codeRequest, req.body);
    await mails.consume(email);
    const code = await issueCode(db, email, now());
    try {
      await mailer.sendMail({ to: email, ...codeMail(languageOf(req), code) });
    } catch (err) {
      if (isUnknownRecipient(err)) {
        throw new ApiError(400, 'invalid_input', { fields: { email: 'invalid_email' } });
      }
      log.error({ err }, 'mail not sent');
      await mails.refund(email);
      throw new ApiError(503, 'mail_unavailable');
    }
    res.status(202).json({});
  });

  router.post('/auth/password', perNetwork, async (req, res) => {
    const input = parseInput(passwordRequest, req.body);
    await wrongCodes.consume(input.email);
    if (!(await isCodeLive(db, input, now()))) throw wrongCode();
    await wrongCodes.refund(input.email);
    const session = await setPassword(db, input, now());
    await wrongPasswords.reset(input.email);
    res.json(session);
  });

  router.post('/auth/signin', perNetwork, async (req, res) => {
    const input = parseInput(signInRequest, req.body);
    await wrongPasswords.consume(input.email);
    const session = await signIn(db, input);
    await wrongPasswords.refund(input.email);
    res.json(session);
  });

  router.post('/auth/signout', requireSession, async (req, res) => {
    const { others } = parseInput(signOutRequest, req.body);
    await db.query(`DELETE FROM sessions WHERE user_id = $1 AND token_hash ${others ? '<>' : '='} $2`, [
      req.userId,
      tokenHashOf(req),
    ]);
    res.status(204).end();
  });

  return router;
}
