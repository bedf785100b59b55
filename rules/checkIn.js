import { dayOf, isSmallHours, laterDay, listDays, shiftDay } from './days.js';

export const CATCH_UP_DAYS = 60;
const REMINDER_DAYS_AHEAD = 21;

/** The day that Home asks about: last night first, while it is still night. */
export function dayToCheckIn({ quitStart, dayLogs, now }) {
  const yesterday = shiftDay(dayOf(now), -1);
  const isLastNightOpen =
    isSmallHours(now) && yesterday >= quitStart && !dayLogs.some(({ date }) => date === yesterday);
  return isLastNightOpen ? yesterday : dayOf(now);
}

/** The days that a bet made at `moment` may belong to, the likelier first. */
export function daysForBet({ quitStart, moment }) {
  const yesterday = shiftDay(dayOf(moment), -1);
  return isSmallHours(moment) && yesterday >= quitStart ? [yesterday, dayOf(moment)] : [dayOf(moment)];
}

/** Recent days before today with no check-in, oldest first. */
export function missedDays({ quitStart, dayLogs, today }) {
  const logged = new Set(dayLogs.map(({ date }) => date));
  const from = laterDay(quitStart, shiftDay(today, -CATCH_UP_DAYS));
  return listDays(from, shiftDay(today, -1)).filter((day) => !logged.has(day));
}

/** One reminder a day rather than a repeating one, so that a logged day can stay silent. */
export const daysToRemind = ({ today, isTodayLogged }) =>
  listDays(shiftDay(today, isTodayLogged ? 1 : 0), shiftDay(today, REMINDER_DAYS_AHEAD - 1));
