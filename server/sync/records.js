import { RECORD_TABLES } from './tables.js';

/** A user's records of one kind, shaped as `rules/` expects them. `from` is the first day to include. */
export async function readRecords(db, userId, kind, { from } = {}) {
  const { table, columns, dated, toData } = RECORD_TABLES[kind];
  const all = `SELECT ${columns} FROM ${table} WHERE user_id = $1`;
  const { rows } = await (from
    ? db.query(`${all} AND ${dated} >= $2`, [userId, from])
    : db.query(all, [userId]));
  return rows.map(toData);
}
