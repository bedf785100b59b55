import { withUserLock } from '../db/userLock.js';
import { ApiError } from '../http/errors.js';
import { askStore } from './store.js';

// A refund reaches us only if we ask, since the app may never post it.
const CHECK_EVERY_MS = 24 * 3_600_000;
const RETRY_AFTER_MS = 60_000;

/** The values that both statements below take as $1 to $6. */
function columnsOf({ subscriptionId, revision, state, productId, expiresAt }, now) {
  const hasEnded = state === 'expired' || expiresAt <= now;
  const nextCheckAt = new Date(Math.min(now.getTime() + CHECK_EVERY_MS, hasEnded ? Infinity : expiresAt));
  return [subscriptionId, revision, hasEnded ? 'expired' : state, productId, expiresAt, nextCheckAt];
}

// The revision keeps a slow answer from undoing a later event.
const applyAnswer = (client, columns) =>
  client.query(
    `UPDATE subscriptions SET revision = $2, state = $3, product_id = $4, expires_at = $5, next_check_at = $6
     WHERE id = $1 AND revision <= $2`,
    columns,
  );

const moveToUser = (client, columns, userId, receipt) =>
  client.query(
    `INSERT INTO subscriptions (id, revision, state, product_id, expires_at, next_check_at, user_id, receipt)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (id) DO UPDATE SET user_id = $7,
       receipt = CASE WHEN subscriptions.revision <= $2 THEN $8 ELSE subscriptions.receipt END`,
    [...columns, userId, receipt],
  );

/** Has the Store verify a receipt, and gives its subscription to this account alone. */
export async function mirrorReceipt({ db, log, now, store }, userId, receipt) {
  const answer = await askStore(store, receipt).catch((err) => {
    log.warn({ err }, 'store unavailable');
    throw new ApiError(503, 'store_unavailable');
  });
  if (!answer) throw new ApiError(400, 'invalid_receipt', { fields: { receipt: 'invalid_receipt' } });

  const columns = columnsOf(answer, now());
  await withUserLock(db, userId, async (client) => {
    await moveToUser(client, columns, userId, receipt);
    await applyAnswer(client, columns);
  });
}

function checkAgain({ db, log, now, store }, known) {
  const apply = (answer) => applyAnswer(db, columnsOf(answer ?? { ...known, state: 'expired' }, now()));
  // So that an outage of the store slows one request a minute, and not all of them.
  function putOff(err) {
    log.warn({ err }, 'store unavailable');
    const retryAt = new Date(now().getTime() + RETRY_AFTER_MS);
    return db.query('UPDATE subscriptions SET next_check_at = $2 WHERE id = $1', [
      known.subscriptionId,
      retryAt,
    ]);
  }
  return askStore(store, known.receipt).then(apply, putOff);
}

async function readSubscriptions(db, userId) {
  const { rows } = await db.query(
    `SELECT id AS "subscriptionId", receipt, revision, state, product_id AS "productId",
       expires_at AS "expiresAt", next_check_at AS "nextCheckAt"
     FROM subscriptions WHERE user_id = $1 ORDER BY state = 'expired', expires_at DESC`,
    [userId],
  );
  return rows;
}

/** The account's subscription that runs longest, once the Store has been asked about any that is due. */
export async function currentSubscription(services, userId) {
  const subscriptions = await readSubscriptions(services.db, userId);
  const due = subscriptions.filter(({ nextCheckAt }) => nextCheckAt <= services.now());
  if (due.length === 0) return subscriptions[0];
  await Promise.all(due.map((known) => checkAgain(services, known)));
  return (await readSubscriptions(services.db, userId))[0];
}
