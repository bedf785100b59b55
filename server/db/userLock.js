import { ApiError } from '../http/errors.js';

/** Runs `work(client)` in a transaction that holds the user's row, unless the account is being deleted. */
export const withUserLock = (db, userId, work) =>
  db.transaction(async (client) => {
    const { rowCount } = await client.query(
      'SELECT FROM users WHERE id = $1 AND NOT deleting FOR NO KEY UPDATE',
      [userId],
    );
    if (rowCount === 0) throw new ApiError(401, 'account_deleted');
    return work(client);
  });
