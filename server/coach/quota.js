import { shiftDay } from '#rules/days.js';
import { LIMITS } from '#rules/vocabulary.js';
import { instantIn } from '../zones.js';
import { ApiError } from '../http/errors.js';

export const PROVIDER_CALLS_PER_DAY = 100;
/** Longer than any exchange, so only a crash lets a hold run out. */
export const UNIT_HOLD_MS = 20_000;

const midnightAfter = (day, zone) => instantIn(zone, shiftDay(day, 1));

/** A new day opens only once the old one's own midnight has passed and the date is later where the user is. */
export async function readQuota(client, { userId, zone, at, today }) {
  const { rows } = await client.query(
    `SELECT day, ends_at,
       (SELECT count(*)::int FROM coach_units unit
        WHERE unit.user_id = $1 AND unit.day = coach_days.day AND (lapses_at IS NULL OR lapses_at > $2)) AS used
     FROM coach_days WHERE user_id = $1`,
    [userId, at],
  );
  const [open] = rows;
  if (!open || (at >= open.ends_at && today > open.day)) {
    return {
      isNewDay: true,
      day: today,
      remaining: LIMITS.coachMessagesPerDay,
      resetsAt: midnightAfter(today, zone),
    };
  }
  return {
    isNewDay: false,
    day: open.day,
    remaining: Math.max(0, LIMITS.coachMessagesPerDay - open.used),
    resetsAt: new Date(Math.max(open.ends_at, midnightAfter(open.day, zone))),
  };
}

async function openDay(client, { userId, at }, { day, resetsAt }) {
  await client.query(
    `INSERT INTO coach_days (user_id, day, ends_at) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET day = $2, ends_at = $3, provider_calls = 0`,
    [userId, day, resetsAt],
  );
  await client.query(
    'DELETE FROM coach_units WHERE user_id = $1 AND (lapses_at IS NULL OR lapses_at <= $2)',
    [userId, at],
  );
}

export async function isUnitHeld(client, { userId, at }, messageId) {
  const { rowCount } = await client.query(
    'SELECT FROM coach_units WHERE user_id = $1 AND message_id = $2 AND lapses_at > $3',
    [userId, messageId, at],
  );
  return rowCount > 0;
}

/** Call it under the user's lock. The unit counts from now, until it is released or lapses. */
export async function holdUnit(client, caller, messageId) {
  const quota = await readQuota(client, caller);
  if (quota.remaining === 0)
    throw new ApiError(429, 'quota_reached', { remaining: 0, resetsAt: quota.resetsAt });
  if (quota.isNewDay) await openDay(client, caller, quota);
  const unit = { userId: caller.userId, messageId, lapsesAt: new Date(caller.at.getTime() + UNIT_HOLD_MS) };
  await client.query(
    `INSERT INTO coach_units (user_id, message_id, day, lapses_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, message_id) DO UPDATE SET day = $3, lapses_at = $4`,
    [unit.userId, messageId, quota.day, unit.lapsesAt],
  );
  return unit;
}

export async function spendUnit(client, { userId, messageId, lapsesAt }, at) {
  const { rowCount } = await client.query(
    `UPDATE coach_units SET lapses_at = NULL
     WHERE user_id = $1 AND message_id = $2 AND lapses_at = $3 AND lapses_at > $4`,
    [userId, messageId, lapsesAt, at],
  );
  // Once a unit has lapsed, another message may have taken its place.
  if (rowCount === 0) throw new ApiError(503, 'coach_unavailable');
}

export const releaseUnit = (client, { userId, messageId, lapsesAt }) =>
  client.query('DELETE FROM coach_units WHERE user_id = $1 AND message_id = $2 AND lapses_at = $3', [
    userId,
    messageId,
    lapsesAt,
  ]);

export const releaseHeldUnits = (client, userId) =>
  client.query('DELETE FROM coach_units WHERE user_id = $1 AND lapses_at IS NOT NULL', [userId]);

/** A failed call costs the user nothing but is billed to the operator, hence a cap of its own. */
export async function countProviderCall(client, userId) {
  const { rowCount } = await client.query(
    'UPDATE coach_days SET provider_calls = provider_calls + 1 WHERE user_id = $1 AND provider_calls < $2',
    [userId, PROVIDER_CALLS_PER_DAY],
  );
  if (rowCount === 0) throw new ApiError(503, 'coach_unavailable');
}
