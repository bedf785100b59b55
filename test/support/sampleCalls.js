import { oneOfEachKind } from './changes.js';

const email = 'lea@example.org';
const password = 'nouveau départ';
const boxes = { adult: true, storageConsent: true };

/** A well-formed call for every route. Those marked `open` need no session. */
export const SAMPLE_CALLS = {
  'GET /health': { open: true },
  'POST /auth/code': { open: true, body: { email } },
  'POST /auth/password': { open: true, body: { email, code: '123456', password, ...boxes } },
  'POST /auth/signin': { open: true, body: { email, password } },
  'POST /auth/apple/nonce': { open: true },
  'POST /auth/apple': {
    open: true,
    body: { identityToken: 'e30.e30.e30', authorizationCode: 'c', nonce: 'n', ...boxes },
  },
  'POST /auth/signout': { body: { others: true } },
  'DELETE /account': {},
  'POST /sync': { body: { cursor: null, changes: oneOfEachKind() } },
  'PUT /consent': { body: { aiConsent: true, consentVersion: 1 } },
  'GET /coach/status': {},
  'GET /coach/digest': {},
  'POST /coach/messages': { body: { topic: 'urge', text: 'Grosse envie.', id: 'm1' } },
  'GET /coach/messages': { query: { after: '2026-06-10T18:00:00.000Z' } },
  'DELETE /coach/messages': {},
  'POST /coach/reports': { body: { messageId: 'm1' } },
  'POST /plans/draft': { body: { kind: 'week', weekStart: '2026-06-08', fixtureId: 'f1', risk: 'high' } },
  'GET /entitlement': {},
  'POST /entitlement': { body: { receipt: 'r' } },
  'GET /fixtures': { query: { from: '2026-06-01', to: '2026-06-30', ids: undefined } },
  'GET /articles': { open: true, query: { bodies: 'false' } },
  'GET /articles/:id': { open: true, id: 'payday' },
  'GET /legal/privacy': { open: true, query: { lang: 'en' } },
  'GET /legal/terms': { open: true, query: { lang: 'en' } },
};
