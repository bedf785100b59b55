import { randomUUID } from 'node:crypto';
import { openSession } from '../../src/storage/session.js';

/** AsyncStorage in memory. It counts what is written, and refuses writes while `isFull`. */
export function memoryStorage(contents = {}) {
  const items = new Map(Object.entries(contents));
  const storage = {
    items,
    written: 0,
    isFull: false,
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, items.get(key)]),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
    async multiSet(pairs) {
      if (storage.isFull) throw new Error('database or disk is full');
      for (const [key, text] of pairs) {
        items.set(key, text);
        storage.written += Buffer.byteLength(text);
      }
    },
  };
  return storage;
}

/** The app's real session, as one phone would hold it. */
export async function openDevice({ url, user, storage = memoryStorage(), ...options }) {
  const session = await openSession({
    login: user,
    storage,
    server: { baseURL: url },
    newId: randomUUID,
    ...options,
  });
  return {
    ...session,
    storage,
    contents: (kind) => Object.fromEntries(session.entries(kind).map(({ id, data }) => [id, data])),
  };
}
