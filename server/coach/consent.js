import { sha256 } from '../hash.js';
import { ApiError } from '../http/errors.js';
import { eraseChat } from './chat.js';

// Derived, not stored, so each server process honours only the grants made for its own provider.
const firstVersionOf = (provider) => parseInt(sha256(JSON.stringify(provider)).slice(0, 10), 16);

export async function readConsent(client, userId, provider) {
  const { rows } = await client.query(
    'SELECT withdrawals, granted_version, granted_at FROM ai_consents WHERE user_id = $1',
    [userId],
  );
  const [saved] = rows;
  const consentVersion = firstVersionOf(provider) + (saved?.withdrawals ?? 0);
  const aiConsent = saved?.granted_version === String(consentVersion);
  return { aiConsent, aiConsentAt: aiConsent ? saved.granted_at : null, consentVersion };
}

/** The version in force. With `since`, a withdrawal made after that version refuses too, even if undone. */
export async function demandConsent(client, userId, provider, since) {
  const { aiConsent, consentVersion } = await readConsent(client, userId, provider);
  if (!aiConsent || consentVersion !== (since ?? consentVersion)) throw new ApiError(403, 'consent_required');
  return consentVersion;
}

export async function grantConsent(client, { userId, at }, provider, seenVersion) {
  const consent = await readConsent(client, userId, provider);
  if (seenVersion !== consent.consentVersion) throw new ApiError(409, 'consent_outdated');
  if (consent.aiConsent) return consent;
  await client.query(
    `INSERT INTO ai_consents (user_id, granted_version, granted_at) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET granted_version = $2, granted_at = $3`,
    [userId, seenVersion, at],
  );
  return readConsent(client, userId, provider);
}

export async function withdrawConsent(client, userId, provider) {
  await client.query(
    `INSERT INTO ai_consents (user_id, withdrawals) VALUES ($1, 1)
     ON CONFLICT (user_id) DO UPDATE
     SET withdrawals = ai_consents.withdrawals + 1, granted_version = NULL, granted_at = NULL`,
    [userId],
  );
  await eraseChat(client, userId);
  return readConsent(client, userId, provider);
}
