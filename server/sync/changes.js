import { z } from 'zod/v3';
import { dayOf } from '#rules/days.js';
import { RECORD_ID_SCHEMAS, RECORD_SCHEMAS } from '#rules/records.js';
import { NATURAL_IDS } from '#rules/vocabulary.js';
import { fieldsOf } from '../http/input.js';

const FURTHEST_ZONE_AHEAD_MS = 14 * 3_600_000;

const isoTime = z.string().max(35).datetime({ offset: true });

// A stamp only orders a record's edits, so a clock that is centuries ahead is no fault.
function isStamp(stamp) {
  const time = Date.parse(stamp);
  return time >= 0 && (new Date(time).toISOString() === stamp || isoTime.safeParse(stamp).success);
}

const CHANGE_SCHEMAS = new Map(
  Object.entries(RECORD_SCHEMAS).map(([kind, data]) => {
    const deletion = z.object({
      id: RECORD_ID_SCHEMAS[kind],
      updatedAt: z.string().refine(isStamp, 'invalid_time'),
      deleted: z.boolean().optional(),
    });
    return [kind, { deletion, edit: deletion.extend({ data }) }];
  }),
);

// A form knows its field as `mood`, not `data.mood`.
const withoutDataPrefix = ({ path, ...issue }) => ({
  ...issue,
  path: path.length > 1 ? path.slice(1) : path,
});
const latestDayOnEarth = (now) => dayOf(new Date(now.getTime() + FURTHEST_ZONE_AHEAD_MS).toISOString());

/** `{change}`, or `{fields}` that say what is wrong with it. A deletion has no `data`. */
function checkChange(sent, now) {
  const { kind } = sent;
  const schema = CHANGE_SCHEMAS.get(kind)?.[sent.deleted === true ? 'deletion' : 'edit'];
  if (!schema) return { fields: { kind: 'invalid_value' } };
  const checked = schema.safeParse(sent);
  if (checked.error) return { fields: fieldsOf({ issues: checked.error.issues.map(withoutDataPrefix) }) };

  const { id, updatedAt, data } = checked.data;
  if (data && NATURAL_IDS[kind] && NATURAL_IDS[kind](data) !== id) return { fields: { id: 'id_mismatch' } };
  if (data?.quitStart && data.quitStart > latestDayOnEarth(now))
    return { fields: { quitStart: 'in_future' } };
  return { change: { kind, id, updatedAt, updatedMs: Date.parse(updatedAt), data } };
}

export const recordKey = ({ kind, id }) => `${kind} ${id}`;

/** Sorts a call's changes: the `newest` of each record, those that it `outdated`, and the `rejected`. */
export function triageChanges(sentChanges, now) {
  const newest = new Map();
  const outdated = [];
  const rejected = [];
  for (const sent of sentChanges) {
    const { change, fields } = checkChange(sent, now);
    if (fields) {
      rejected.push({ kind: sent.kind, id: sent.id, error: 'invalid_input', fields });
      continue;
    }
    const rival = newest.get(recordKey(change));
    if (rival) outdated.push(change.updatedMs > rival.updatedMs ? rival : change);
    if (!rival || change.updatedMs > rival.updatedMs) newest.set(recordKey(change), change);
  }
  return { newest: [...newest.values()], outdated, rejected };
}
