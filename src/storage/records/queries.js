import { DATED_KINDS } from './chunkFormat.js';

/** The live entries of one kind's chunks, in no order. `from` and `to` are days, both included. */
export function entriesOf(kind, periods = {}, from, to) {
  const dated = from && DATED_KINDS[kind];
  const firstPeriod = dated && dated.periodOf(from);
  const isInSpan = (day) => day >= from && day <= to;
  const found = [];
  for (const period in periods) {
    if (dated && (period < firstPeriod || period > to)) continue;
    for (const entry of periods[period]) {
      if (entry.data && (!dated || isInSpan(dated.dayOf(entry.data)))) found.push(entry);
    }
  }
  return found;
}
