import { soleLeader } from './urgeFigures.js';

const MOST_TAKEAWAYS = 3;
export const URGES_FOR_A_PATTERN = 4;
export const DAYS_FOR_A_PATTERN = 3;

const read = (articleId) => ({ type: 'article', articleId });
const BREATHE = { type: 'breathe' };
const PLAN_EVENING = { type: 'coach', topic: 'evening' };

const ARTICLE_BY_TRIGGER = {
  match: 'watching-a-match',
  boredom: 'boredom-sleep-mood',
  ad: 'ads-and-tipsters',
  payday: 'payday',
};

// Each reads a week's report and, given its minimum of data, yields a sentence's `key` and figures with one
// next step. They say what happened, never why. The order is their priority.
const READINGS = [
  ({ days }) =>
    days.lapse > 0 && {
      key: days.held > 0 ? 'heldBesideLapse' : 'lapseNoted',
      count: days.held,
      step: read('after-a-lapse'),
    },

  ({ urges }, hasCoach) => {
    const part = soleLeader(urges.byDayPart);
    if (urges.count < URGES_FOR_A_PATTERN || !part || part.count < urges.count / 2) return null;
    const step = part.name === 'evening' && hasCoach ? PLAN_EVENING : read('know-your-triggers');
    return { key: `dayPart.${part.name}`, count: part.count, total: urges.count, step };
  },

  ({ urges }) => {
    const trigger = soleLeader(urges.byTrigger);
    const articleId = ARTICLE_BY_TRIGGER[trigger?.name];
    if (urges.count < URGES_FOR_A_PATTERN || !articleId || trigger.count < urges.count * 0.4) return null;
    return {
      key: `trigger.${trigger.name}`,
      count: trigger.count,
      total: urges.count,
      step: read(articleId),
    };
  },

  ({ lowMoodDays }) =>
    lowMoodDays >= DAYS_FOR_A_PATTERN && {
      key: 'lowMood',
      count: lowMoodDays,
      step: read('telling-someone'),
    },

  ({ urges }) => urges.strong >= 2 && { key: 'strong', count: urges.strong, step: BREATHE },

  ({ urges }) =>
    urges.resisted >= 2 && {
      key: 'resisted',
      count: urges.resisted,
      total: urges.count,
      step: read('what-is-an-urge'),
    },

  ({ days }) =>
    days.held >= DAYS_FOR_A_PATTERN &&
    days.lapse === 0 && { key: 'held', count: days.held, step: read('self-exclusion') },
];

const readingsOf = (report, hasCoach) => READINGS.map((reading) => reading(report, hasCoach)).filter(Boolean);

/** A step never leads to the paywall: the coach is offered only to those who have it. */
export const takeaways = (report, { hasCoach }) => readingsOf(report, hasCoach).slice(0, MOST_TAKEAWAYS);

/** The first unread article that the week points to, with the takeaway that says why; else the next unread one. */
export function suggestArticle(report, unreadIds) {
  const reason = readingsOf(report, false).find(({ step }) => unreadIds.includes(step.articleId));
  return { articleId: reason?.step.articleId ?? unreadIds[0], reason };
}
