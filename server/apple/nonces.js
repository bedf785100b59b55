import { randomBytes } from 'node:crypto';
import { sha256 } from '../hash.js';

const LIFETIME_MS = 10 * 60_000;

export async function issueNonce(db, now) {
  const nonce = randomBytes(32).toString('base64url');
  await db.query('INSERT INTO apple_nonces (nonce_hash, expires_at) VALUES ($1, $2)', [
    sha256(nonce),
    new Date(now.getTime() + LIFETIME_MS),
  ]);
  return nonce;
}

/** True only once, and only for a nonce of ours that has not expired. */
export async function spendNonce(db, nonce, now) {
  const { rowCount } = await db.query('DELETE FROM apple_nonces WHERE nonce_hash = $1 AND expires_at > $2', [
    sha256(nonce),
    now,
  ]);
  return rowCount > 0;
}
