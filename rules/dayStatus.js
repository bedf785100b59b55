import { laterDay, weekStartOf } from './days.js';
import { centsBet, toCents } from './money.js';
import { logsWithin } from './streak.js';

export const hasWeeklyLimit = ({ goal, weeklyLimit }) => goal === 'reduce' && weeklyLimit !== null;

/**
 * What was bet from Monday to `day` against the weekly limit, or null for a user who has none.
 * A bet with no amount leaves the total unknown, so it is never called within the limit.
 */
export function weekAgainstLimit({ profile, dayLogs, day }) {
  if (!hasWeeklyLimit(profile)) return null;
  const logs = logsWithin(dayLogs, laterDay(weekStartOf(day), profile.quitStart), day);
  const betCents = centsBet(logs);
  const limitCents = toCents(profile.weeklyLimit);
  const lacksAmount = logs.some(({ held, amountBet }) => !held && amountBet === null);
  const standing = betCents > limitCents ? 'over' : lacksAmount ? 'unknown' : 'within';
  return { betCents, limitCents, standing };
}

/**
 * How a day reads on every screen: `held`, `lapse`, `withinLimit`, `unlogged`,
 * `pending` (today, before its check-in) or `outside` (before the start date, or to come).
 * `dayLogs` must cover the day's week.
 */
export function dayStatus({ profile, dayLogs, day, today }) {
  if (day < profile.quitStart || day > today) return 'outside';
  const log = dayLogs.find(({ date }) => date === day);
  if (!log) return day === today ? 'pending' : 'unlogged';
  if (log.held) return 'held';
  return weekAgainstLimit({ profile, dayLogs, day })?.standing === 'within' ? 'withinLimit' : 'lapse';
}
