import { PRODUCTS, STORE_EVENTS } from './storeEvents.js';

// A real store keeps its own books, which outlive our accounts. So these have a schema of their own,
// and know a store account only by a hash.

const COLUMNS = 'key, receipt, revision, state, product_id AS "productId", expires_at AS "expiresAt"';
const NEW_ACCOUNT = { receipt: null, revision: 0, state: 'none' };

// The lock is for two servers that start at once: IF NOT EXISTS alone lets them collide.
export const openLedger = (db) =>
  db.transaction((client) =>
    client.query(`
      SELECT pg_advisory_xact_lock(hashtext('dev_store'));
      CREATE SCHEMA IF NOT EXISTS dev_store;
      CREATE TABLE IF NOT EXISTS dev_store.accounts (
        key text PRIMARY KEY,
        receipt text NOT NULL UNIQUE DEFAULT gen_random_uuid(),
        revision integer NOT NULL DEFAULT 0,
        state text NOT NULL DEFAULT 'none',
        product_id text NOT NULL,
        expires_at timestamptz
      )`),
  );

export async function readAccount(db, key) {
  const { rows } = await db.query(`SELECT ${COLUMNS} FROM dev_store.accounts WHERE key = $1`, [key]);
  return rows[0] ?? NEW_ACCOUNT;
}

export async function findByReceipt(db, receipt) {
  const { rows } = await db.query(`SELECT ${COLUMNS} FROM dev_store.accounts WHERE receipt = $1`, [receipt]);
  return rows[0];
}

export const recordEvent = (db, key, { event, productId }, now) =>
  db.transaction(async (client) => {
    const locked = await client.query(
      `INSERT INTO dev_store.accounts (key, product_id) VALUES ($1, coalesce($2, $3))
       ON CONFLICT (key) DO UPDATE SET product_id = coalesce($2, accounts.product_id) RETURNING ${COLUMNS}`,
      [key, productId, PRODUCTS[0].productId],
    );
    const { state, expiresAt } = STORE_EVENTS[event](locked.rows[0], now);
    const { rows } = await client.query(
      `UPDATE dev_store.accounts SET state = $2, expires_at = $3, revision = revision + 1
       WHERE key = $1 RETURNING ${COLUMNS}`,
      [key, state, expiresAt],
    );
    return rows[0];
  });
