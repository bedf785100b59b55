import { once } from 'node:events';
import { z } from 'zod/v3';

// A Pro check may come before a coach reply, and the app waits 15 seconds for both.
const STORE_TIMEOUT_MS = 3000;

const storeAnswer = z
  .object({
    subscriptionId: z.string().min(1),
    revision: z.number().int().safe(),
    state: z.enum(['trial', 'active', 'grace', 'expired']),
    productId: z.string().min(1),
    expiresAt: z.date(),
  })
  .nullable();

/**
 * What the Store says of a receipt today, or null for one that it doesn't know.
 * Throws where the Store gives no usable answer in time.
 */
export async function askStore(store, receipt) {
  if (!store) throw new Error('STORE_ADAPTER is not set');
  const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
  const answer = await Promise.race([store.verify(receipt, { signal }), once(signal, 'abort')]);
  signal.throwIfAborted();
  return storeAnswer.parse(answer);
}
