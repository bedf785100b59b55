import { daysBetween, shiftDay } from './days.js';

/** Entries before the start date, or after today (travel west), are kept but not counted. */
export const logsWithin = (dayLogs, from, to) => dayLogs.filter(({ date }) => date >= from && date <= to);

/** The run under way, the best one, and how many days were checked in as held. */
export function streakFigures({ quitStart, dayLogs, today }) {
  const counted = logsWithin(dayLogs, quitStart, today);
  const lapses = counted.filter(({ held }) => !held).map(({ date }) => date);
  let lastBreak = shiftDay(quitStart, -1);
  let best = 0;
  for (const lapse of lapses.sort()) {
    best = Math.max(best, daysBetween(lastBreak, lapse) - 1);
    lastBreak = lapse;
  }
  const heldToday = counted.some(({ date, held }) => held && date === today);
  const current = Math.max(0, daysBetween(lastBreak, today) - (heldToday ? 0 : 1));
  return {
    current,
    best: Math.max(best, current),
    confirmed: counted.length - lapses.length,
    runStart: shiftDay(lastBreak, 1),
  };
}

export const daysHeld = (history) => streakFigures(history).current;
