import { createAppleClient } from './client.js';
import { unsealToken } from './sealedToken.js';
import { isAppleConfigured } from './settings.js';

/** Never throws: an outage at Apple must not hold up a deletion. Call it outside any transaction. */
export async function revokeAppleAccess(services, userId) {
  const { db, log, settings } = services;
  try {
    if (!isAppleConfigured(settings)) return;
    const { rows } = await db.query('SELECT sealed_refresh_token FROM apple_identities WHERE user_id = $1', [
      userId,
    ]);
    if (rows.length === 0) return;
    await createAppleClient(services).revoke(await unsealToken(settings, rows[0].sealed_refresh_token));
  } catch (err) {
    log.warn({ err }, 'Apple access not revoked');
  }
}
