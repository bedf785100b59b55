import { RECORD_SCHEMAS } from '#rules/records.js';
import { LIMITS, NATURAL_IDS } from '#rules/vocabulary.js';
import { createQueue } from '../queue.js';
import { REJECTED, UNSENT } from './chunkFormat.js';
import { BULKY_KINDS, openEntryTable } from './entryTable.js';
import { reconcile, toChange } from './reconcile.js';

const CHUNKS_PER_SLICE = 50;

/** One user's records on this device, and their side of the sync protocol. */
export async function openRecordStore({ disk, now, newId }) {
  let cursor = await disk.read('cursor');
  const table = await openEntryTable(disk, () => {
    cursor = null;
    return disk.remove(['cursor']);
  });
  const inTurn = createQueue();

  // A slice at a time, so that a tap or a check-in just after launch does not wait for ten years.
  async function loadAll() {
    while (!table.isWhole()) {
      await new Promise((resolve) => setTimeout(resolve));
      await inTurn(() => table.loadMore(CHUNKS_PER_SLICE));
    }
    await inTurn();
  }

  async function stampAndPut(edits, blind) {
    const clock = blind ? 0 : Math.max(0, now());
    const entries = edits.map((edit) => {
      const previousStamp = table.find(edit.kind, edit.id)?.stamp ?? -1;
      return { ...edit, stamp: Math.max(clock, previousStamp + 1), mark: UNSENT };
    });
    await table.put(entries);
    return entries;
  }

  function validate({ kind, id, data }) {
    if (data === null) return { kind, id, data };
    const clean = RECORD_SCHEMAS[kind].parse(data);
    return { kind, id: NATURAL_IDS[kind]?.(clean) ?? id ?? newId(), data: clean };
  }

  const read = (kind, id) => table.find(kind, id)?.data ?? null;

  return {
    state: table.state,
    read,
    /** Resolves once old entries are in memory too. */
    loadAll,

    /**
     * Saves `{kind, id?, data}` edits in one write (null data deletes) and returns their undo.
     * A `blind` write fills a gap: it loses to anything real, here or on another device.
     */
    write: (edits, { blind = false } = {}) =>
      inTurn(async () => {
        if (edits.some(({ kind }) => BULKY_KINDS.includes(kind))) await table.loadMore();
        const valid = edits.map(validate).filter(({ kind, id }) => !(blind && read(kind, id)));
        const before = valid.map(({ kind, id }) => ({ kind, id, data: read(kind, id) }));
        const written = await stampAndPut(valid, blind);
        const isStillOurs = ({ kind, id }, index) => table.find(kind, id).stamp === written[index].stamp;
        return () => inTurn(() => stampAndPut(before.filter(isStillOurs), blind));
      }),

    resendRejected: () =>
      inTurn(() => {
        const rejected = table.state.getState().waiting.filter(({ mark }) => mark === REJECTED);
        return table.put(rejected.map((entry) => ({ ...entry, mark: UNSENT })));
      }),

    /** Sends what is unsent and pulls what is new, page by page, through `send`. */
    async exchange(send) {
      const unsent = () => table.state.getState().waiting.filter(({ mark }) => mark === UNSENT);
      await loadAll();
      let answer;
      do {
        const sent = unsent().slice(0, LIMITS.changesPerSync);
        const changes = sent.map(toChange);
        answer = await send({ cursor, changes }).catch((failure) => {
          // A cursor damaged on disk would be refused for ever.
          if (!failure.body?.fields?.cursor) throw failure;
          return send({ cursor: null, changes });
        });
        await inTurn(() => table.put(reconcile(table, sent, answer)));
        if (answer.cursor !== cursor) await disk.write([['cursor', answer.cursor]]);
        cursor = answer.cursor;
      } while (answer.more || unsent().length > 0);
    },
  };
}
