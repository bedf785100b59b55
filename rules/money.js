import { daysBetween, earlierDay, laterDay, shiftDay } from './days.js';
import { logsWithin } from './streak.js';

export const toCents = (amount) => Math.round(amount * 100);
export const fromCents = (cents) => cents / 100;

export const centsBet = (dayLogs) =>
  dayLogs.reduce((sum, { held, amountBet }) => (held ? sum : sum + toCents(amountBet ?? 0)), 0);

/**
 * The usual spend over the whole days elapsed, less what was bet, never below 0.
 * `from` and `to` narrow it to a span of days, such as a week.
 */
export function centsNotWagered({ quitStart, weeklySpend, dayLogs, today, from = quitStart, to = today }) {
  const first = laterDay(from, quitStart);
  const wholeDays = Math.max(0, daysBetween(first, earlierDay(shiftDay(to, 1), today)));
  const usualCents = (toCents(weeklySpend) * wholeDays) / 7;
  return Math.max(0, Math.round(usualCents - centsBet(logsWithin(dayLogs, first, earlierDay(to, today)))));
}
