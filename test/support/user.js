import { LIMITS } from '#rules/vocabulary.js';

/** An account on the server, made through its API. */
export async function createUser(server, { changes = [], pro, consent } = {}) {
  const user = await server.signUp();
  let cursor = null;
  for (let start = 0; start < changes.length; start += LIMITS.changesPerSync) {
    const { body } = await user.request('POST', '/sync', {
      cursor,
      changes: changes.slice(start, start + LIMITS.changesPerSync),
    });
    if (body.rejected?.length !== 0)
      throw new Error(`Test data refused: ${JSON.stringify(body.rejected ?? body)}`);
    cursor = body.cursor;
  }
  if (pro) await user.request('POST', '/dev/store', { event: 'renew' });
  if (consent) {
    const { consentVersion } = (await user.request('GET', '/coach/status')).body;
    await user.request('PUT', '/consent', { aiConsent: true, consentVersion });
  }
  return user;
}
