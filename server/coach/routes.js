import { Router } from 'express';
import { z } from 'zod/v3';
import { filledTextField, momentField, mondayField, slugField } from '#rules/fields.js';
import { COACH_TOPICS, LIMITS, RISKS } from '#rules/vocabulary.js';
import { withUserLock } from '../db/userLock.js';
import { ApiError } from '../http/errors.js';
import { parseInput } from '../http/input.js';
import { requirePro } from '../subscription/requirePro.js';
import { answerMessage, draftPlan } from './answers.js';
import { callerOf } from './caller.js';
import { eraseChat, markReported, readChatPage } from './chat.js';
import { grantConsent, readConsent, withdrawConsent } from './consent.js';
import { readDigest } from './digest.js';
import { readQuota } from './quota.js';
import { providerIdentity } from './settings.js';

const consentBody = z.discriminatedUnion('aiConsent', [
  z.object({ aiConsent: z.literal(true), consentVersion: z.number() }),
  z.object({ aiConsent: z.literal(false) }),
]);
const messageBody = z.object({
  topic: z.enum(COACH_TOPICS),
  text: filledTextField(LIMITS.coachMessage),
  id: slugField.optional(),
});
const draftBody = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('week'), weekStart: mondayField }),
  z.object({ kind: z.literal('match'), fixtureId: slugField, risk: z.enum(RISKS) }),
]);
const pageQuery = z.object({ after: momentField.optional() });
const reportBody = z.object({ messageId: slugField });

export function coachRoutes(services) {
  const { db, settings, now, requireSession, limit } = services;
  const provider = providerIdentity(settings);
  const proOnly = [requireSession, requirePro(services)];
  // The quota bounds the AI routes, and a withdrawal is never refused.
  const writes = limit({ name: 'coach', points: 120, seconds: 60 });
  const router = Router();

  router.get('/coach/status', requireSession, async (req, res) => {
    const { remaining, resetsAt } = await readQuota(db, callerOf(req, now()));
    const consent = await readConsent(db, req.userId, provider);
    res.json({
      remaining,
      limit: LIMITS.coachMessagesPerDay,
      resetsAt,
      ...consent,
      provider: provider?.name ?? null,
    });
  });

  router.get('/coach/digest', requireSession, async (req, res) => {
    res.json({ lines: await readDigest(db, callerOf(req, now())) });
  });

  router.put('/consent', requireSession, async (req, res) => {
    const { aiConsent, consentVersion } = parseInput(consentBody, req.body);
    if (aiConsent) await writes.consume(req.userId);
    const change = (client) =>
      aiConsent
        ? grantConsent(client, callerOf(req, now()), provider, consentVersion)
        : withdrawConsent(client, req.userId, provider);
    res.json(await withUserLock(db, req.userId, change));
  });

  router.post('/coach/messages', proOnly, async (req, res) => {
    res.json(await answerMessage(services, callerOf(req, now()), parseInput(messageBody, req.body)));
  });

  router.post('/plans/draft', proOnly, async (req, res) => {
    res.json(await draftPlan(services, callerOf(req, now()), parseInput(draftBody, req.body)));
  });

  router.get('/coach/messages', requireSession, async (req, res) => {
    const { after = 0 } = parseInput(pageQuery, req.query);
    res.json(await readChatPage(db, req.userId, new Date(after)));
  });

  router.delete('/coach/messages', requireSession, writes, async (req, res) => {
    await withUserLock(db, req.userId, (client) => eraseChat(client, req.userId));
    res.sendStatus(204);
  });

  router.post('/coach/reports', requireSession, writes, async (req, res) => {
    const { messageId } = parseInput(reportBody, req.body);
    const found = await withUserLock(db, req.userId, (client) =>
      markReported(client, req.userId, messageId, now()),
    );
    if (!found) throw new ApiError(404, 'not_found');
    res.sendStatus(204);
  });

  return router;
}
