import { createStore } from 'zustand/vanilla';
import { decodeFolder } from '../userDisk.js';
import { SYNCED, decodeChunk, encodeChunk, periodFor } from './chunkFormat.js';

/**
 * Every entry in memory, mirroring the chunks on disk. `state` holds `chunks[kind][period]`, replaced
 * and never mutated, and `waiting`, the entries that the server has not accepted.
 */
export async function openEntryTable(disk, onDamage) {
  const byKind = new Map();
  const ofKind = (kind) => byKind.get(kind) ?? byKind.set(kind, new Map()).get(kind);
  const find = (kind, id) => ofKind(kind).get(id);
  const all = () => [...byKind.values()].flatMap((entries) => [...entries.values()]);

  for (const chunk of await decodeFolder(disk, 'records', decodeChunk, onDamage)) {
    for (const entry of chunk) {
      // A crash while an entry moved between two chunks leaves it in both.
      const twin = find(entry.kind, entry.id);
      if (!twin || twin.stamp < entry.stamp) ofKind(entry.kind).set(entry.id, entry);
    }
  }

  const loaded = { chunks: {}, waiting: [] };
  byKind.forEach((entries, kind) => {
    const periods = (loaded.chunks[kind] = {});
    entries.forEach((entry) => {
      (periods[entry.period] ??= []).push(entry);
      if (entry.mark !== SYNCED) loaded.waiting.push(entry);
    });
  });
  const state = createStore(() => loaded);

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

  return { state, find, all, put };
}
