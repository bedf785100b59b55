import Papa from 'papaparse';
import { clockTimeOf, dayOf, dayOfUrge } from '#rules/days.js';

const COLUMNS = [
  'date',
  'time',
  'kind',
  'held',
  'amountBet',
  'currency',
  'mood',
  'intensity',
  'trigger',
  'outcome',
  'seconds',
  'completed',
  'note',
];
// Papa's own pattern misses a formula that spans lines or follows a space.
const FORMULA = /^(\s*[=+\-@]|[\t\r])/;
// Without it, Excel reads UTF-8 accents wrongly.
const BYTE_ORDER_MARK = '\uFEFF';

/** One row an entry, oldest first, with the separators that spreadsheets expect in `language`. */
export function entriesCsv({ dayLogs, urges, breathingSessions, currency, language }) {
  const isFrench = language === 'fr';
  const amountCells = ({ amountBet }) =>
    amountBet !== null && { amountBet: amountBet.toFixed(2).replace('.', isFrench ? ',' : '.'), currency };
  const rows = [
    ...dayLogs.map((log) => ({ ...log, ...amountCells(log), kind: 'dayLog', time: '' })),
    ...urges.map((urge) => ({ ...urge, kind: 'urge', date: dayOfUrge(urge), time: clockTimeOf(urge.at) })),
    ...breathingSessions.map(({ startedAt, ...rest }) => ({
      ...rest,
      kind: 'breathingSession',
      date: dayOf(startedAt),
      time: clockTimeOf(startedAt),
    })),
  ].sort((a, b) => (a.date + a.time < b.date + b.time ? -1 : 1));
  return (
    BYTE_ORDER_MARK +
    Papa.unparse(
      { fields: COLUMNS, data: rows },
      { delimiter: isFrench ? ';' : ',', escapeFormulae: FORMULA },
    )
  );
}
