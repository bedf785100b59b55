import { randomBytes } from 'node:crypto';
import { sha256 } from '../hash.js';
import { ApiError } from '../http/errors.js';

export async function startSession(client, userId) {
  const token = randomBytes(32).toString('base64url');
  await client.query('INSERT INTO sessions (token_hash, user_id) VALUES ($1, $2)', [sha256(token), userId]);
  return token;
}

export function tokenHashOf(req) {
  const token = /^Bearer +(\S+)$/i.exec(req.headers.authorization)?.[1];
  if (!token) throw new ApiError(401, 'unauthorized');
  return sha256(token);
}

/** The 401 for a token that opens no session. */
export async function sessionRefusal(db, tokenHash) {
  const { rowCount } = await db.query('SELECT FROM deletion_jobs WHERE token_hashes @> ARRAY[$1]', [
    tokenHash,
  ]);
  return new ApiError(401, rowCount > 0 ? 'account_deleted' : 'unauthorized');
}

export async function findSessionUser(db, tokenHash) {
  const { rows } = await db.query({
    name: 'find-session',
    text: 'SELECT user_id FROM sessions WHERE token_hash = $1',
    values: [tokenHash],
  });
  return rows[0]?.user_id;
}

/** Keeps the session from being pruned as forgotten. */
export const markSessionUsed = (db, tokenHash) =>
  db.query('UPDATE sessions SET used_on = current_date WHERE token_hash = $1', [tokenHash]);

/** The middleware that sets `req.userId`, and counts the call against the account. */
export function createRequireSession(db, limit) {
  const perAccount = limit({ name: 'calls', points: 3000, seconds: 300 });
  return async (req, res, next) => {
    const tokenHash = tokenHashOf(req);
    req.userId = await findSessionUser(db, tokenHash);
    if (!req.userId) throw await sessionRefusal(db, tokenHash);
    await perAccount(req, res, next);
  };
}
