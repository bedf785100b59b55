import { markSessionUsed, sessionRefusal } from '../accounts/sessions.js';
import { rateLimited } from '../http/rateLimit.js';
import { pushStatement } from './pushStatement.js';
import { RECORD_TABLES } from './tables.js';

const toSentRow = ({ kind, id, updatedAt, updatedMs, data }, place) => ({
  place,
  kind,
  id,
  stamp: updatedAt,
  ms: updatedMs,
  content: data && RECORD_TABLES[kind].toRow(data),
});

// Unlike an upsert, a DELETE misses a row that was added while its statement waited for the lock.
const lockThenQuery = (db, tokenHash, statement) =>
  db.transaction(async (client) => {
    await client.query(
      'SELECT FROM users JOIN sessions ON user_id = id WHERE token_hash = $1 FOR NO KEY UPDATE OF users',
      [tokenHash],
    );
    return client.query(statement);
  });

/** Stores each change that is newer than the server's copy, and returns the others as `refused`. */
export async function pushChanges(db, tokenHash, cursor, changes) {
  const { name, text } = pushStatement(changes);
  const push = { name, text, values: [tokenHash, JSON.stringify(changes.map(toSentRow)), cursor.checkpoint] };
  const { rows } = await (changes.every(({ data }) => data)
    ? db.query(push)
    : lockThenQuery(db, tokenHash, push));
  const [account] = rows;
  if (!account) throw await whyRefused(db, tokenHash);
  if (account.first_use_today) await markSessionUsed(db, tokenHash);

  const taken = new Set(account.taken);
  return {
    userId: account.user_id,
    revisionBefore: Number(account.revision_before),
    checkpoint: account.sync_checkpoint,
    knowsCursor: account.knows_cursor,
    refused: changes.filter((change, place) => !taken.has(place)),
  };
}

async function whyRefused(db, tokenHash) {
  const { rows } = await db.query(
    'SELECT sync_window_ends_at FROM sessions JOIN users ON users.id = user_id WHERE token_hash = $1',
    [tokenHash],
  );
  return rows[0] ? rateLimited(rows[0].sync_window_ends_at - Date.now()) : sessionRefusal(db, tokenHash);
}
