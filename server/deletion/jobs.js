import { findSessionUser } from '../accounts/sessions.js';
import { revokeAppleAccess } from '../apple/revoke.js';
import { ApiError } from '../http/errors.js';
import { forgetLimits } from '../http/rateLimit.js';
import { DELETION_STEPS } from './steps.js';

const JOB = 'user_id AS "userId", state, step';

// From this commit on, the account takes no write and no sign-in, and its address is free.
const closeAccount = (db, userId) =>
  db.transaction(async (client) => {
    const { rows } = await client.query('SELECT email FROM users WHERE id = $1 AND NOT deleting FOR UPDATE', [
      userId,
    ]);
    if (rows.length === 0) return; // Another device asked first.
    const [{ email }] = rows;
    await client.query(
      `WITH ended AS (DELETE FROM sessions WHERE user_id = $1 RETURNING token_hash)
       INSERT INTO deletion_jobs (user_id, token_hashes) VALUES ($1, ARRAY(SELECT token_hash FROM ended))`,
      [userId],
    );
    await client.query('UPDATE users SET deleting = true, email = NULL, password_hash = NULL WHERE id = $1', [
      userId,
    ]);
    if (!email) return;
    await client.query('DELETE FROM email_codes WHERE email = $1', [email]);
    await forgetLimits(client, email);
  });

/** The job of the token's account, which is made if it has none yet. */
export async function openDeletion(db, tokenHash) {
  const userId = await findSessionUser(db, tokenHash);
  if (userId) await closeAccount(db, userId);
  const { rows } = await db.query(`SELECT ${JOB} FROM deletion_jobs WHERE token_hashes @> ARRAY[$1]`, [
    tokenHash,
  ]);
  if (rows.length === 0) throw new ApiError(401, 'unauthorized');
  return rows[0];
}

// A step commits with its counter. Raising the counter first makes a second runner wait, then skip it.
const runNextStep = (db, { userId, step }) =>
  db.transaction(async (client) => {
    const { rowCount } = await client.query(
      'UPDATE deletion_jobs SET step = step + 1, updated_at = now() WHERE user_id = $1 AND step = $2',
      [userId, step],
    );
    if (rowCount > 0) await DELETION_STEPS[step](client, userId);
    return (await client.query(`SELECT ${JOB} FROM deletion_jobs WHERE user_id = $1`, [userId])).rows[0];
  });

/** Runs the steps that are left, and returns the job as far as it got. */
export async function finishDeletion(services, startedJob) {
  let job = startedJob;
  try {
    while (job.state !== 'done') {
      // The last step takes Apple's token with it.
      if (job.step === DELETION_STEPS.length - 1) await revokeAppleAccess(services, job.userId);
      job = await runNextStep(services.db, job);
    }
  } catch (err) {
    services.log.error({ err, step: job.step }, 'deletion interrupted');
  }
  return job;
}

export async function resumeDeletions(services) {
  const { rows } = await services.db.query(
    `SELECT ${JOB} FROM deletion_jobs WHERE state <> 'done' ORDER BY updated_at`,
  );
  for (const job of rows) await finishDeletion(services, job);
}
