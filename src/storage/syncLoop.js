import { createStore } from 'zustand/vanilla';
import { createQueue } from './queue.js';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

/**
 * Runs `exchange` one at a time and retries it with backoff. `hasPulled` turns true once this launch
 * has seen all that the server holds.
 */
export function createSyncLoop(exchange) {
  const state = createStore(() => ({ hasPulled: false, failure: null }));
  const inTurn = createQueue();
  let queued = null;
  let retry;
  let retryMs = FIRST_RETRY_MS;
  let stopped = false;

  async function attempt() {
    queued = null;
    clearTimeout(retry);
    try {
      await exchange();
      retryMs = FIRST_RETRY_MS;
      state.setState({ hasPulled: true, failure: null });
      return null;
    } catch (failure) {
      state.setState({ failure });
      // The jitter keeps phones from all coming back at once after an outage.
      if (!stopped) retry = setTimeout(run, retryMs * (1 + Math.random() / 4));
      retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
      return failure;
    }
  }

  /** Resolves, with the failure or null, after a sync that began no earlier than this call. */
  const run = () => (queued ??= inTurn(attempt));

  function stop() {
    stopped = true;
    clearTimeout(retry);
  }

  return { state, run, stop };
}
