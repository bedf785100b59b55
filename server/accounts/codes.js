import { randomInt } from 'node:crypto';
import { CODE_DIGITS } from '#rules/credentials.js';
import { sha256 } from '../hash.js';

export const CODE_MINUTES = 10;

const hashCode = (email, code) => sha256(`${email} ${code}`);
const LIVE_CODE = 'email_codes WHERE email = $1 AND code_hash = $2 AND expires_at > $3';

export async function issueCode(db, email, now) {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  await db.query('INSERT INTO email_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)', [
    email,
    hashCode(email, code),
    new Date(now.getTime() + CODE_MINUTES * 60_000),
  ]);
  return code;
}

export async function isCodeLive(db, { email, code }, now) {
  const { rowCount } = await db.query(`SELECT FROM ${LIVE_CODE}`, [email, hashCode(email, code), now]);
  return rowCount > 0;
}

/** Spends the code along with the address's others. False if another request got there first. */
export async function spendCode(client, { email, code }, now) {
  const { rowCount } = await client.query(
    `DELETE FROM email_codes WHERE email = $1 AND EXISTS (SELECT FROM ${LIVE_CODE})`,
    [email, hashCode(email, code), now],
  );
  return rowCount > 0;
}
