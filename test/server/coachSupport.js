import { NATURAL_IDS } from '#rules/vocabulary.js';
import { randomUUID } from 'node:crypto';
import assert from 'node:assert/strict';

const PARIS = { 'X-Time-Zone': 'Europe/Paris' };

/** The app's calls to the coach, from a phone in Paris. */
export function coachCalls(request) {
  const call = (method, path, body, headers) => request(method, path, body, { ...PARIS, ...headers });
  const status = async (headers) => (await call('GET', '/coach/status', undefined, headers)).body;
  return {
    call,
    status,
    say: (text, more, headers) => call('POST', '/coach/messages', { topic: 'urge', text, ...more }, headers),
    draft: (body, headers) => call('POST', '/plans/draft', body, headers),
    chat: async () => (await call('GET', '/coach/messages')).body.messages,
    grant: async () =>
      call('PUT', '/consent', { aiConsent: true, consentVersion: (await status()).consentVersion }),
    withdraw: () => call('PUT', '/consent', { aiConsent: false }),
    /** Syncs `[kind, data]` records. */
    async save(...records) {
      const changes = records.map(([kind, data]) => ({
        kind,
        id: NATURAL_IDS[kind]?.(data) ?? randomUUID(),
        updatedAt: '2026-01-01T00:00:00.000Z',
        data,
      }));
      const { body } = await call('POST', '/sync', { cursor: null, changes });
      assert.deepEqual(body.rejected, []);
    },
  };
}

export async function signUpForCoach(server, { pro = true, consent = true } = {}) {
  const account = await server.signUp();
  const user = { ...account, ...coachCalls(account.request) };
  if (pro) await user.call('POST', '/dev/store', { event: 'purchase' });
  if (consent) await user.grant();
  return user;
}

/** Keeps the provider's next answer back. Await `arrived`, then call `release()`. */
export function holdNextAnswer(ai, step) {
  let release;
  ai.script({ ...step, until: new Promise((resolve) => (release = resolve)) });
  return { arrived: ai.nextRequest(), release };
}
