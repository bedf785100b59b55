import { dayStatus, weekAgainstLimit } from './dayStatus.js';
import {
  clockTimeOf,
  dayOf,
  dayOfUrge,
  daysOfWeek,
  earlierDay,
  laterDay,
  shiftDay,
  weekStartOf,
} from './days.js';
import { centsBet, centsNotWagered } from './money.js';
import { logsWithin } from './streak.js';
import { average, urgeFigures } from './urgeFigures.js';

export const TREND_WEEKS = 12;
const LOW_MOOD = 2;

// A `history` is `{profile, dayLogs, urges, breathingSessions, today}`, with at least the weeks concerned.

export function weekReport({ profile, dayLogs, urges, breathingSessions, today }, weekStart) {
  const week = daysOfWeek(weekStart);
  const [from, to] = [laterDay(weekStart, profile.quitStart), earlierDay(week[6], today)];
  const isCounted = (day) => day >= from && day <= to;
  const logs = logsWithin(dayLogs, from, to);
  const breaths = breathingSessions.filter(({ startedAt }) => isCounted(dayOf(startedAt)));

  const statuses = week.map((day) => dayStatus({ profile, dayLogs: logs, day, today }));
  const days = { held: 0, lapse: 0, withinLimit: 0, unlogged: 0, pending: 0, outside: 0 };
  for (const status of statuses) days[status] += 1;

  return {
    weekStart,
    statuses,
    days,
    countedDays: week.length - days.outside - days.pending,
    cents: centsNotWagered({ ...profile, dayLogs: logs, today, from: weekStart, to: week[6] }),
    centsBet: centsBet(logs),
    limit: weekAgainstLimit({ profile, dayLogs: logs, day: to }),
    urges: urgeFigures(urges.filter((urge) => isCounted(dayOfUrge(urge)))),
    averageMood: average(logs.map(({ mood }) => mood)),
    lowMoodDays: logs.filter(({ mood }) => mood <= LOW_MOOD).length,
    breathing: { count: breaths.length, seconds: breaths.reduce((sum, { seconds }) => sum + seconds, 0) },
  };
}

/**
 * How a week differs from the one before, or null if tracking did not cover all of that one.
 * A week under way is set against the same weekday and `time` of the week before.
 */
export function weekChange(history, weekStart, time) {
  const previousStart = shiftDay(weekStart, -7);
  if (previousStart < history.profile.quitStart) return null;
  const current = weekReport(history, weekStart);
  const isUnderWay = weekStartOf(history.today) === weekStart;
  const today = shiftDay(history.today, -7);
  const aWeekAgo = {
    ...history,
    today,
    dayLogs: history.dayLogs.filter(({ date }) => date !== today || current.days.pending === 0),
    urges: history.urges.filter(({ at }) => dayOf(at) + clockTimeOf(at) <= today + time),
  };
  const previous = weekReport(isUnderWay ? aWeekAgo : history, previousStart);
  return {
    isUnderWay,
    held: current.days.held - previous.days.held,
    urges: current.urges.count - previous.urges.count,
    cents: current.cents - previous.cents,
  };
}

/** Up to twelve weeks that end with this one, oldest first, none before tracking began. */
export const weekTrend = (history, weekStart) =>
  Array.from({ length: TREND_WEEKS }, (_, index) => shiftDay(weekStart, -7 * (TREND_WEEKS - 1 - index)))
    .filter((start) => start >= weekStartOf(history.profile.quitStart))
    .map((start) => weekReport(history, start));
