import { createStore } from 'zustand/vanilla';
import { decodeAll } from '../userDisk.js';
import { SYNCED, decodeChunk, encodeChunk, periodFor } from './chunkFormat.js';

const URGE_WEEKS_AT_LAUNCH = 12;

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
    const loaded = (await decodeAll(disk, names, decodeChunk, noteDamage)).flat();
    for (const entry of loaded) {
      // A crash while an entry moved between two chunks leaves it in both.
      const twin = find(entry.kind, entry.id);
      if (!twin || twin.stamp < entry.stamp) ofKind(entry.kind).set(entry.id, entry);
    }
    const chunks = { ...state.getState().chunks };
    for (const kind of new Set(loaded.map((entry) => entry.kind))) {
      chunks[kind] = {};
      ofKind(kind).forEach((entry) => (chunks[kind][entry.period] ??= []).push(entry));
    }
    state.setState({ chunks, waiting: all().filter(({ mark }) => mark !== SYNCED) });
  }

  // Old urges are most of a long history, and the first screen shows none of them.
  const names = await disk.list('records');
  const unread = new Set(
    names
      .filter((name) => name.startsWith('records/urge/'))
      .sort()
      .slice(0, -URGE_WEEKS_AT_LAUNCH),
  );
  await load(names.filter((name) => !unread.has(name)));

  /** Must have ended before any `put`. */
  async function loadRest() {
    if (unread.size > 0) await load([...unread]);
    unread.clear();
  }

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

  return { state, find, all, loadRest, put };
}
