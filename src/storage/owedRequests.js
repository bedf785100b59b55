import { createQueue } from './queue.js';

const REQUESTS = {
  withdrawalOwed: ['PUT', '/consent', { body: { aiConsent: false } }],
  chatErasureOwed: ['DELETE', '/coach/messages'],
};

/**
 * A withdrawal or an erasure acts on the device at once, offline too. The returned `request`
 * tells the server of it before it sends anything else.
 */
export function withOwedRequests(request, values) {
  const inTurn = createQueue();

  async function settle() {
    for (const [name, call] of Object.entries(REQUESTS)) {
      if (!values.get(name)) continue;
      await request(...call);
      await values.set(name, false);
    }
  }

  return async (...call) => {
    if (Object.keys(REQUESTS).some(values.get)) await inTurn(settle);
    return request(...call);
  };
}
