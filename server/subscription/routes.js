import { Router } from 'express';
import { z } from 'zod/v3';
import { filledTextField } from '#rules/fields.js';
import { parseInput } from '../http/input.js';
import { entitlementOf } from './entitlement.js';
import { mirrorReceipt } from './mirror.js';

const receiptRequest = z.object({ receipt: filledTextField(50_000) });

export function subscriptionRoutes(services) {
  const { requireSession, limit } = services;
  const storeCalls = limit({ name: 'receipts', points: 120, seconds: 600 });
  const router = Router();

  router.get('/entitlement', requireSession, async (req, res) => {
    res.json(await entitlementOf(services, req.userId));
  });

  router.post('/entitlement', requireSession, storeCalls, async (req, res) => {
    const { receipt } = parseInput(receiptRequest, req.body);
    await mirrorReceipt(services, req.userId, receipt);
    res.json(await entitlementOf(services, req.userId));
  });

  return router;
}
