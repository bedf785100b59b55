import { startSession } from '../accounts/sessions.js';
import { withUserLock } from '../db/userLock.js';

export async function isKnownSubject(db, subject) {
  const { rowCount } = await db.query('SELECT FROM apple_identities WHERE subject = $1', [subject]);
  return rowCount > 0;
}

// The subject is the only key. Apple's e-mail address is not kept, so it can join no other account.
const saveIdentity = (db, subject, sealedToken) =>
  db.transaction(async (client) => {
    const { rows } = await client.query(
      `INSERT INTO apple_identities (subject, user_id, sealed_refresh_token) VALUES ($1, gen_random_uuid(), $2)
       ON CONFLICT (subject) DO UPDATE SET sealed_refresh_token = $2 RETURNING user_id`,
      [subject, sealedToken],
    );
    const userId = rows[0].user_id;
    await client.query(
      'INSERT INTO users (id) SELECT $1 WHERE NOT EXISTS (SELECT FROM users WHERE id = $1)',
      [userId],
    );
    return userId;
  });

/** Opens a session on the subject's account, which a first sign-in creates. */
export async function signInSubject(db, subject, sealedToken) {
  const userId = await saveIdentity(db, subject, sealedToken);
  return { token: await withUserLock(db, userId, (client) => startSession(client, userId)), userId };
}
