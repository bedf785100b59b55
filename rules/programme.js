import { dayOf } from './days.js';
import { LIMITS } from './vocabulary.js';

/** The first day not done, which opens on the calendar day after the one before it; null once all are done. */
export function nextProgrammeDay({ progress, today }) {
  const doneOn = new Map(progress.map(({ day, completedAt }) => [day, dayOf(completedAt)]));
  let day = 1;
  while (doneOn.has(day)) day += 1;
  return day > LIMITS.programmeDays ? null : { day, isOpen: day === 1 || doneOn.get(day - 1) < today };
}
