import { weekdayNames } from '#rules/coachDigest.js';
import { LANGUAGES, LIMITS } from '#rules/vocabulary.js';
import { answerFormat, asPlainText, objectIn, screenText, textOf } from './modelText.js';

const lowerCaseWeekdays = (language) => weekdayNames(language).map((name) => name.toLowerCase());
const DAY_KEYS = lowerCaseWeekdays('en');
const DAY_NAMES = LANGUAGES.flatMap(lowerCaseWeekdays);
const ANY_DAY = DAY_NAMES.join('|');
// "Lundi", "Lundi et mardi" or "Lundi 4 janvier", up to the action.
const DAY_HEADING = new RegExp(
  `^(?:${ANY_DAY})(?:(?:, | et | and )(?:${ANY_DAY}))*(?: \\d{1,2}\\w{0,2} \\p{L}+(?=\\s*(?:[:,–—-]|$)))?\\s*[:,–—-]?\\s*`,
  'iu',
);
const DAY_WITHIN_A_LINE = new RegExp(`(?<=[^\\d][.!;]) (?=${ANY_DAY})`, 'gi');
const PARTING_WORDS = new RegExp(`(?<!(?:${ANY_DAY})\\W*)\n\n(?!${ANY_DAY})\\p{L}.*$`, 'iu');
const MOST_LINES_READ = 70;
const BULLET = /^\s*(?:[-•–]|\d+[.)])/;

const withoutBullet = (line) => line.replace(BULLET, '').trim();

/** 0 to 6, or -1 for any other word. */
const dayNamed = (name) => DAY_NAMES.indexOf(name.toLowerCase()) % DAY_KEYS.length;

export const WEEK_FORMAT = answerFormat(
  'week_plan',
  Object.fromEntries(DAY_KEYS.map((key) => [key, { type: 'array', items: { type: 'string' } }])),
);

const actionsInObject = (plan) =>
  Object.entries(plan)
    .flatMap(([name, texts]) => [texts].flat().map((text) => ({ day: dayNamed(name), text })))
    .filter(({ day, text }) => day >= 0 && typeof text === 'string');

/** Lines under a day's name go to that day. With no day named, each list item, or else each sentence, gets a day. */
function actionsInProse(prose) {
  const lines = asPlainText(prose).replace(PARTING_WORDS, '').replace(DAY_WITHIN_A_LINE, '\n').split('\n');
  let days = [];
  const actions = lines.map(withoutBullet).flatMap((line) => {
    const [heading = ''] = DAY_HEADING.exec(line) ?? [];
    if (heading)
      days = heading
        .split(/\P{L}+/u)
        .map(dayNamed)
        .filter((day) => day >= 0);
    return days.map((day) => ({ day, text: line.slice(heading.length) }));
  });
  if (actions.length > 0) return actions;
  const listItems = lines.filter((line) => BULLET.test(line)).map(withoutBullet);
  return (listItems.length > 0 ? listItems : lines.flatMap((line) => line.split(/(?<=[.!?]) /)))
    .filter((sentence) => /[^:?\s]\s*$/.test(sentence))
    .map((text, index) => ({ day: index % DAY_KEYS.length, text }));
}

export function readWeekDraft(answer, language) {
  const listed = actionsInObject(objectIn(answer.content) ?? {});
  const prose = listed.length > 0 ? listed.map(({ text }) => text).join('\n') : textOf(answer);
  // The same action on several days is a habit, not a model stuck in a loop.
  const { problem } = screenText([...new Set(prose.split('\n'))].join('\n'), language, Infinity);
  if (problem) return { problem };

  const actions = (listed.length > 0 ? listed : actionsInProse(prose))
    .slice(0, MOST_LINES_READ)
    .map(({ day, text }) => ({ day, text: screenText(text, language, LIMITS.weekAction).text, done: false }))
    .filter(({ text }) => text);
  const items = DAY_KEYS.flatMap((_, day) =>
    actions.filter((action) => action.day === day).slice(0, LIMITS.actionsPerDay),
  );
  if (items.length === 0) return { problem: 'unreadable' };
  const text = items.map((item) => `${weekdayNames(language)[item.day]} – ${item.text}`).join('\n');
  return { value: { text, items } };
}
