import { dayOf, dayOfUrge, monthStartOf, weekStartOf } from '#rules/days.js';

// An entry is `{kind, id, period, stamp, mark, data}`; a deletion has null data.
export const SYNCED = 0;
export const UNSENT = 1;
export const REJECTED = 2;

const UNDATED = 'all';

/** The kinds that grow with time, each with its record's day and the first day of that day's chunk. */
export const DATED_KINDS = {
  dayLog: { dayOf: ({ date }) => date, periodOf: monthStartOf },
  urge: { dayOf: dayOfUrge, periodOf: weekStartOf },
  breathingSession: { dayOf: ({ startedAt }) => dayOf(startedAt), periodOf: monthStartOf },
  weekPlan: { dayOf: ({ weekStart }) => weekStart, periodOf: monthStartOf },
  milestone: { dayOf: ({ runStart }) => runStart, periodOf: monthStartOf },
};

/** A deletion stays in the chunk of what it deletes. */
export function periodFor({ kind, id, data }, previous) {
  // A match plan has no date of its own, so the end of its id spreads them.
  if (kind === 'matchPlan') return id.slice(-1);
  const dated = DATED_KINDS[kind];
  if (dated && data) return dated.periodOf(dated.dayOf(data));
  return previous?.period ?? UNDATED;
}

/** Field names stand once a chunk, which halves the size of a long history. */
export function encodeChunk(entries) {
  const fields = [...new Set(entries.flatMap(({ data }) => (data ? Object.keys(data) : [])))];
  const rows = entries.map(({ id, stamp, mark, data }) => [
    id,
    stamp,
    mark,
    ...(data ? fields.map((field) => data[field]) : []),
  ]);
  return JSON.stringify({ fields, rows });
}

export function decodeChunk(text, name) {
  const [kind, period] = name.split('/');
  const { fields, rows } = JSON.parse(text);
  const entries = rows.map((row) => {
    if (typeof row[0] !== 'string' || typeof row[1] !== 'number') throw new Error('Not a stored record');
    const data = row.length > 3 ? {} : null;
    if (data) for (let index = 0; index < fields.length; index++) data[fields[index]] = row[index + 3];
    return { kind, id: row[0], period, stamp: row[1], mark: row[2], data };
  });
  return { kind, period, entries };
}
