import { forgetLimits } from '../http/rateLimit.js';
import { RECORD_TABLES } from '../sync/tables.js';

async function eraseRows(client, userId, tables) {
  for (const table of tables) await client.query(`DELETE FROM ${table} WHERE user_id = $1`, [userId]);
}

const eraseRecords = (kinds) => async (client, userId) => {
  const tables = kinds.map((kind) => RECORD_TABLES[kind].table);
  await eraseRows(client, userId, tables);
  await client.query('DELETE FROM record_versions WHERE user_id = $1 AND kind = ANY ($2)', [userId, kinds]);
};

const eraseChats = (client, userId) =>
  eraseRows(client, userId, ['coach_exchanges', 'coach_units', 'coach_days']);
const eraseLogs = eraseRecords(['dayLog', 'urge', 'breathingSession', 'milestone', 'articleMark']);
const erasePlans = eraseRecords(['matchPlan', 'weekPlan', 'programmeProgress']);
const eraseProfile = eraseRecords(['profile']);

// Whatever else refers to the user goes with this row.
async function eraseUser(client, userId) {
  await client.query('DELETE FROM users WHERE id = $1', [userId]);
  await forgetLimits(client, userId);
}

/** A job's `step` is how many of these are complete. */
export const DELETION_STEPS = [eraseChats, eraseLogs, erasePlans, eraseProfile, eraseUser];
