import { createStore } from 'zustand/vanilla';
import { decodeAll } from '../userDisk.js';
import { SYNCED, decodeChunk, encodeChunk, periodFor } from './chunkFormat.js';

/** These make up most of a long history, and the first screen needs none of the old ones. */
export const BULKY_KINDS = ['urge', 'breathingSession'];
// Enough for the days that Home offers to catch up on.
const BULKY_CHUNKS_AT_LAUNCH = 16;

const isBulky = (chunkName) => BULKY_KINDS.includes(chunkName.split('/')[1]);
const byPeriod = (a, b) => (a.slice(-10) < b.slice(-10) ? -1 : 1);

/**
 * Every entry in memory, mirroring the chunks on disk. `state` holds `chunks[kind][period]`, replaced
 * and never mutated, and `waiting`, the entries that the server has not accepted.
 */
export async function openEntryTable(disk, onDamage) {
  const byKind = new Map();
  const ofKind = (kind) => byKind.get(kind) ?? byKind.set(kind, new Map()).get(kind);
  const find = (kind, id) => ofKind(kind).get(id);
  const all = () => [...byKind.values()].flatMap((entries) => [...entries.values()]);

  const state = createStore(() => ({ chunks: {}, waiting: [], wasDamaged: false }));

  async function load(names) {
    const noteDamage = () => onDamage().then(() => state.setState({ wasDamaged: true }));
    const loaded = await decodeAll(disk, names, decodeChunk, noteDamage);
    const chunks = { ...state.getState().chunks };
    const waiting = new Set(state.getState().waiting);
    for (const kind of new Set(loaded.map((chunk) => chunk.kind))) chunks[kind] = { ...chunks[kind] };

    function drop(entry) {
      const periods = chunks[entry.kind];
      periods[entry.period] = periods[entry.period].filter((other) => other !== entry);
      waiting.delete(entry);
    }

    for (const { kind, period, entries } of loaded) {
      const byId = ofKind(kind);
      chunks[kind][period] = entries;
      for (const entry of entries) {
        // A crash while an entry moved between two chunks leaves it in both.
        const twin = byId.get(entry.id);
        const isNewest = !twin || twin.stamp < entry.stamp;
        if (isNewest) byId.set(entry.id, entry);
        if (entry.mark !== SYNCED) waiting.add(entry);
        if (twin) drop(isNewest ? twin : entry);
      }
    }
    state.setState({ chunks, waiting: [...waiting] });
  }

  const names = await disk.list('records');
  let unread = names.filter(isBulky).sort(byPeriod);

  /** Reads more chunks of the bulky kinds, latest first. All must be read before a `put` of such a kind. */
  async function loadMore(count = Infinity) {
    if (unread.length === 0) return;
    await load(unread.slice(-count));
    unread = unread.slice(0, -count);
  }

  await load(names.filter((name) => !isBulky(name)));
  await loadMore(BULKY_CHUNKS_AT_LAUNCH);

  /** Rewrites only the chunks concerned. Memory follows once the disk has them. */
  async function put(changes) {
    if (changes.length === 0) return;
    const { chunks, waiting } = state.getState();
    const replaced = new Set(changes.map(({ kind, id }) => find(kind, id)).filter(Boolean));
    const isKept = (entry) => !replaced.has(entry);
    const entries = changes.map((change) => ({
      ...change,
      period: periodFor(change, find(change.kind, change.id)),
    }));

    const touched = new Map();
    const chunkOf = ({ kind, period }) => {
      const name = `records/${kind}/${period}`;
      if (!touched.has(name))
        touched.set(name, { kind, period, rows: (chunks[kind]?.[period] ?? []).filter(isKept) });
      return touched.get(name);
    };
    // Where an entry goes is written before where it was.
    entries.forEach((entry) => chunkOf(entry).rows.push(entry));
    replaced.forEach(chunkOf);
    await disk.write([...touched].map(([name, { rows }]) => [name, encodeChunk(rows)]));

    const next = { ...chunks };
    touched.forEach(({ kind, period, rows }) => {
      if (next[kind] === chunks[kind]) next[kind] = { ...chunks[kind] };
      next[kind][period] = rows;
    });
    entries.forEach((entry) => ofKind(entry.kind).set(entry.id, entry));
    state.setState({
      chunks: next,
      waiting: [...waiting.filter(isKept), ...entries.filter(({ mark }) => mark !== SYNCED)],
    });
  }

  return { state, find, all, loadMore, isWhole: () => unread.length === 0, put };
}
