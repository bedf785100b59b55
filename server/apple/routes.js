import { Router } from 'express';
import { z } from 'zod/v3';
import { filledTextField } from '#rules/fields.js';
import { requireAgreement } from '../accounts/passwords.js';
import { ApiError } from '../http/errors.js';
import { parseInput } from '../http/input.js';
import { appleRefusal, createAppleClient } from './client.js';
import { isKnownSubject, signInSubject } from './identities.js';
import { issueNonce, spendNonce } from './nonces.js';
import { sealToken } from './sealedToken.js';
import { isAppleConfigured } from './settings.js';

const signInRequest = z.object({
  identityToken: filledTextField(10_000),
  authorizationCode: filledTextField(1000),
  nonce: filledTextField(200),
  adult: z.boolean().optional(),
  storageConsent: z.boolean().optional(),
});

const unavailable = () => new ApiError(503, 'apple_unavailable');

export function appleRoutes(services) {
  const { db, log, now, settings, limit } = services;
  const router = Router();
  if (!isAppleConfigured(settings)) {
    return router.post(['/auth/apple', '/auth/apple/nonce'], (req, res, next) => next(unavailable()));
  }
  const apple = createAppleClient(services);
  const perNetwork = limit({ name: 'apple', points: 1000, seconds: 600 });

  function reportOutage(err) {
    if (err instanceof ApiError) throw err;
    log.error({ err }, 'Apple unavailable');
    throw unavailable();
  }

  router.post('/auth/apple/nonce', perNetwork, async (req, res) => {
    res.json({ nonce: await issueNonce(db, now()) });
  });

  router.post('/auth/apple', perNetwork, async (req, res) => {
    const input = parseInput(signInRequest, req.body);
    const subject = await apple.verifyIdentity(input.identityToken, input.nonce).catch(reportOutage);
    // Before anything is spent, so that the app can show the two boxes and send the same credential again.
    if (!(await isKnownSubject(db, subject))) requireAgreement(input);
    if (!(await spendNonce(db, input.nonce, now()))) throw appleRefusal();
    const refreshToken = await apple.fetchRefreshToken(input.authorizationCode, subject).catch(reportOutage);
    res.json(await signInSubject(db, subject, await sealToken(settings, refreshToken)));
  });

  return router;
}
