// A device that stays away longer than this signs in again and syncs from the start. It loses nothing.
const FORGOTTEN = "$1::timestamptz - interval '1 year'";

const EXPIRED_ROWS = [
  'email_codes WHERE expires_at < $1',
  'apple_nonces WHERE expires_at < $1',
  'rate_limits WHERE to_timestamp(expire / 1000.0) < $1',
  `sessions WHERE used_on < ${FORGOTTEN}`,
  `sync_checkpoints past WHERE made_on < ${FORGOTTEN}
     AND NOT EXISTS (SELECT FROM users WHERE users.id = past.user_id AND sync_checkpoint = past.id)`,
];

export async function pruneExpiredRows({ db, settings, now }) {
  for (const rows of EXPIRED_ROWS) await db.query(`DELETE FROM ${rows}`, [now()]);
  // The embedded database has no autovacuum.
  if (!settings.DATABASE_URL) await db.query('VACUUM');
}
