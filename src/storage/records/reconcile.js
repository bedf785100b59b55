import { REJECTED, SYNCED, UNSENT } from './chunkFormat.js';

const keyOf = ({ kind, id }) => `${kind}/${id}`;

export const toChange = ({ kind, id, stamp, data }) => ({
  kind,
  id,
  updatedAt: new Date(stamp).toISOString(),
  ...(data ? { data } : { deleted: true }),
});

const toEntry = ({ kind, id, updatedAt, data = null }) => ({
  kind,
  id,
  stamp: Date.parse(updatedAt),
  mark: SYNCED,
  data,
});

/** The entries to rewrite once the server has answered `sent`. */
export function reconcile(table, sent, answer) {
  const updates = new Map();
  const update = (entry) => updates.set(keyOf(entry), entry);

  // The server's database went back in time, so it may lack anything.
  if (answer.reset) table.all().forEach((entry) => update({ ...entry, mark: UNSENT }));

  const rejected = new Set(answer.rejected.map(keyOf));
  for (const entry of sent) {
    const isUnchanged = table.find(entry.kind, entry.id).stamp === entry.stamp;
    if (isUnchanged) update({ ...entry, mark: rejected.has(keyOf(entry)) ? REJECTED : SYNCED });
  }

  for (const theirs of answer.changes.map(toEntry)) {
    const ours = updates.get(keyOf(theirs)) ?? table.find(theirs.kind, theirs.id);
    const keepsOurs = ours?.mark === UNSENT || (ours?.mark === REJECTED && ours.stamp > theirs.stamp);
    if (!keepsOurs) update(theirs);
  }
  return [...updates.values()];
}
