import { recordKey, triageChanges } from './changes.js';
import { writeCursor } from './cursor.js';
import { pullChanges } from './pull.js';
import { pushChanges } from './push.js';

/** One sync: stores what the device sent, and answers with what it lacks. */
export async function exchangeChanges(db, tokenHash, { cursor, changes }, now) {
  const { newest, outdated, rejected } = triageChanges(changes, now);
  const { userId, revisionBefore, checkpoint, knowsCursor, refused } = await pushChanges(
    db,
    tokenHash,
    cursor,
    newest,
  );
  const wanted = [...refused, ...outdated];

  // The usual call: the device had everything, and now the server has too.
  if (knowsCursor && cursor.revision === revisionBefore && wanted.length === 0) {
    return {
      cursor: writeCursor(revisionBefore + newest.length, checkpoint),
      changes: [],
      more: false,
      rejected,
    };
  }

  const reset = !knowsCursor || cursor.revision > revisionBefore;
  const page = await pullChanges(db, userId, reset ? 0 : cursor.revision, wanted);

  // Only a full account refuses a record of which it has no copy.
  const answered = new Set(page.changes.map(recordKey));
  const noRoom = refused
    .filter((change) => !answered.has(recordKey(change)))
    .map(({ kind, id }) => ({ kind, id, error: 'account_full' }));
  return { ...page, rejected: [...rejected, ...noRoom], ...(reset && { reset }) };
}
