import { Router } from 'express';
import { z } from 'zod/v3';
import { sha256 } from '../server/hash.js';
import { parseInput } from '../server/http/input.js';
import { entitlementOf } from '../server/subscription/entitlement.js';
import { currentSubscription, mirrorReceipt } from '../server/subscription/mirror.js';
import { offersFor, PRODUCTS, stateAt, STORE_EVENTS } from './storeEvents.js';
import { findByReceipt, openLedger, readAccount, recordEvent } from './storeLedger.js';

const eventRequest = z.object({
  event: z.enum(Object.keys(STORE_EVENTS)),
  productId: z.enum(PRODUCTS.map(({ productId }) => productId)).optional(),
});

/** The `Store` that stands in for the App Store and Google Play. */
export async function createLocalStore(db) {
  await openLedger(db);
  return {
    async verify(receipt) {
      const account = await findByReceipt(db, receipt);
      return account ? { ...account, subscriptionId: account.key } : null;
    },
  };
}

export function devStoreRoutes(services) {
  const { db, now, requireSession } = services;
  const router = Router();

  const storefrontOf = (account) => ({
    offers: offersFor(account),
    receipt: account.receipt,
    state: stateAt(account, now()),
    revision: account.revision,
  });

  // A store account belongs to the phone, so these two take no session.
  router
    .route('/dev/store/accounts/:storeAccount')
    .get(async (req, res) => {
      res.json(storefrontOf(await readAccount(db, sha256(req.params.storeAccount))));
    })
    .post(async (req, res) => {
      const input = parseInput(eventRequest, req.body);
      res.json(storefrontOf(await recordEvent(db, sha256(req.params.storeAccount), input, now())));
    });

  router.post('/dev/store', requireSession, async (req, res) => {
    const input = parseInput(eventRequest, req.body);
    const subscription = await currentSubscription(services, req.userId);
    const { receipt } = await recordEvent(
      db,
      subscription?.subscriptionId ?? sha256(req.userId),
      input,
      now(),
    );
    await mirrorReceipt(services, req.userId, receipt);
    res.json(await entitlementOf(services, req.userId));
  });

  return router;
}
