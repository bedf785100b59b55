import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { withUserLock } from '../db/userLock.js';
import { ApiError } from '../http/errors.js';
import { spendCode } from './codes.js';
import { startSession } from './sessions.js';

export const wrongCode = () => new ApiError(400, 'invalid_code', { fields: { code: 'invalid_code' } });
const wrongCredentials = () => new ApiError(401, 'invalid_credentials');

// Checked for an unknown address, so that it takes as long to refuse as a known one.
const decoyHash = hash(randomUUID());

/** Refuses a new account whose two boxes are not both ticked. */
export function requireAgreement(input) {
  const missing = ['adult', 'storageConsent'].filter((box) => input[box] !== true);
  if (missing.length === 0) return;
  throw new ApiError(400, 'invalid_input', {
    fields: Object.fromEntries(missing.map((box) => [box, 'required'])),
  });
}

/** Creates the account or resets its password. A refusal rolls back, which leaves the code unspent. */
export async function setPassword(db, input, now) {
  const passwordHash = await hash(input.password);
  return db.transaction(async (client) => {
    const existing = await client.query('SELECT FROM users WHERE email = $1 FOR NO KEY UPDATE', [
      input.email,
    ]);
    if (!(await spendCode(client, input, now))) throw wrongCode();
    if (existing.rowCount === 0) requireAgreement(input);

    const { rows } = await client.query(
      `INSERT INTO users (email, password_hash) VALUES ($1, $2)
       ON CONFLICT (email) DO UPDATE SET password_hash = excluded.password_hash
       RETURNING id`,
      [input.email, passwordHash],
    );
    const userId = rows[0].id;
    await client.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
    return { token: await startSession(client, userId), userId };
  });
}

export async function signIn(db, { email, password }) {
  const { rows } = await db.query('SELECT id, password_hash FROM users WHERE email = $1', [email]);
  const [user] = rows;
  if (!(await verify(user?.password_hash ?? (await decoyHash), password))) throw wrongCredentials();

  return withUserLock(db, user.id, async (client) => {
    // A reset may have ended every session while the old password was being checked.
    const unchanged = await client.query('SELECT FROM users WHERE id = $1 AND password_hash = $2', [
      user.id,
      user.password_hash,
    ]);
    if (unchanged.rowCount === 0) throw wrongCredentials();
    return { token: await startSession(client, user.id), userId: user.id };
  });
}
