import { dayOfUrge, hourOf, isSmallHours, weekdayOf } from './days.js';
import { TRIGGERS, WEEKDAYS } from './vocabulary.js';

export const DAY_PARTS = ['night', 'morning', 'afternoon', 'evening'];
const STRONG_INTENSITY = 8;

function dayPartOf(moment) {
  if (isSmallHours(moment)) return 'night';
  if (hourOf(moment) < 12) return 'morning';
  return hourOf(moment) < 18 ? 'afternoon' : 'evening';
}

/** Null for no numbers: a week with nothing to average has no figure, not 0. */
export const average = (numbers) =>
  numbers.length > 0 ? numbers.reduce((sum, number) => sum + number) / numbers.length : null;

const tally = (urges) => ({
  count: urges.length,
  resisted: urges.filter(({ outcome }) => outcome === 'resisted').length,
});

function countByWeekday(urges) {
  const counts = WEEKDAYS.map(() => 0);
  for (const urge of urges) counts[weekdayOf(dayOfUrge(urge))] += 1;
  return counts;
}

export function urgeFigures(urges) {
  const { count, resisted } = tally(urges);
  return {
    count,
    resisted,
    resistedRate: count > 0 ? resisted / count : null,
    averageIntensity: average(urges.map(({ intensity }) => intensity)),
    strong: urges.filter(({ intensity }) => intensity >= STRONG_INTENSITY).length,
    byWeekday: countByWeekday(urges),
    byTrigger: TRIGGERS.map((name) => ({ name, ...tally(urges.filter(({ trigger }) => trigger === name)) }))
      .filter((group) => group.count > 0)
      .sort((a, b) => b.count - a.count),
    byDayPart: DAY_PARTS.map((name) => {
      const inPart = urges.filter(({ at }) => dayPartOf(at) === name);
      return { name, count: inPart.length, byWeekday: countByWeekday(inPart) };
    }),
  };
}

/** The group with the highest count, or null where two share it. */
export function soleLeader(groups) {
  const [first, second] = [...groups].sort((a, b) => b.count - a.count);
  return first && first.count > (second?.count ?? 0) ? first : null;
}
