import escapeHtml from 'escape-html';
import { dayOfUrge, daysOfWeek } from '#rules/days.js';
import { toCents } from '#rules/money.js';
import { DAY_PARTS } from '#rules/urgeFigures.js';
import { i18n } from '@/shared/copy';
import { capitalise, showDay, showGoal, showMoney, showTakeaway, showWeek } from '@/shared/utils';
import { describeDays, detailFigures, headlineFigures } from './describeWeek';

const STYLE = `
  @page { margin: 14mm; }
  body { font: 10pt/1.35 -apple-system, Inter, Roboto, sans-serif; color: #111; }
  h1 { font-size: 17pt; margin: 0; }
  h2 { font-size: 11pt; margin: 12pt 0 3pt; }
  p { margin: 3pt 0; white-space: pre-wrap; overflow-wrap: anywhere; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 2pt 6pt 2pt 0; border-bottom: 0.5pt solid #999; text-align: left; }`;

// Every text on the page goes through here, so none of it can become markup.
const element = (tag) => (text) => `<${tag}>${escapeHtml(text)}</${tag}>`;
const paragraphs = (texts) => texts.map(element('p')).join('');
const row = (tag) => (cells) => `<tr>${cells.map(element(tag)).join('')}</tr>`;
const table = (rows, head) =>
  rows.length > 0 ? `<table>${head ? row('th')(head) : ''}${rows.map(row('td')).join('')}</table>` : '';
const section = (title, html) => html && element('h2')(title) + html;

/** The week's notes, by day. */
export const notesOf = ({ dayLogs, urges }) =>
  [...dayLogs, ...urges.map((urge) => ({ date: dayOfUrge(urge), note: urge.note }))]
    .filter(({ note }) => note.trim() !== '')
    .sort((a, b) => a.date.localeCompare(b.date));

function daysTable({ weekStart, statuses, urges }, { dayLogs, profile }) {
  const { t } = i18n;
  const rows = daysOfWeek(weekStart).map((day, weekday) => {
    const log = dayLogs.find(({ date }) => date === day);
    return [
      capitalise(showDay(day, 'long')),
      t(`terms.status.${statuses[weekday]}`),
      log?.amountBet ? showMoney(toCents(log.amountBet), profile.currency) : '',
      log ? `${log.mood} / 5` : '',
      ...urges.byDayPart.map(({ byWeekday }) => byWeekday[weekday] || ''),
    ];
  });
  return table(rows, [
    '',
    '',
    t('report.amountBet'),
    t('tracking.mood'),
    ...DAY_PARTS.map((part) => t(`report.dayPart.${part}`)),
  ]);
}

export function printedWeek({ report, history, takeaways, withNotes }) {
  const { t } = i18n;
  const { currency } = history.profile;
  const figures = [...headlineFigures(report, currency), ...detailFigures(report, currency)];
  const triggerRow = ({ name, resisted, count }) => [
    t(`terms.trigger.${name}`),
    t('terms.outOf', { count: resisted, total: count }),
  ];
  const notes = withNotes ? notesOf(history) : [];
  return [
    `<!doctype html><html lang="${i18n.language}"><meta charset="utf-8">${element('title')(t('common.appName'))}<style>${STYLE}</style>`,
    element('h1')(t('report.print.heading', { week: showWeek(report.weekStart) })),
    paragraphs([
      showGoal(history.profile),
      report.limit ? t('terms.limit.amount', { amount: showMoney(report.limit.limitCents, currency) }) : '',
      describeDays(report),
    ]),
    section(t('report.details'), table(figures.map(({ label, value }) => [label, value]))),
    section(t('report.print.days'), daysTable(report, history)),
    section(t('report.byTrigger'), table(report.urges.byTrigger.map(triggerRow))),
    section(t('report.takeaways'), paragraphs(takeaways.map(showTakeaway))),
    section(
      t('report.print.notes'),
      paragraphs(notes.map(({ date, note }) => `${showDay(date, 'short')} · ${note}`)),
    ),
    section(t('common.appName'), paragraphs([t('report.print.footer')])),
  ].join('');
}
