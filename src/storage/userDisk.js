import { Failure } from '../shared/api/failure.js';
import { createQueue } from './queue.js';

const STORE_FORMAT = 1;

const keysUnder = async (storage, prefix) =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

export const eraseUserKeys = async (storage, userId) =>
  storage.multiRemove(await keysUnder(storage, `${userId}/`));

/** One user's share of AsyncStorage. Once closed it writes nothing, so a late answer leaves no trace. */
export async function openUserDisk(storage, userId) {
  const prefix = `${userId}/`;
  const inTurn = createQueue();
  let closed = false;

  const change = (task) =>
    inTurn(async () => {
      if (closed) throw new Failure('cancelled');
      await task().catch((cause) => {
        throw new Failure('storage_failed', { cause });
      });
    });

  const disk = {
    list: async (folder) =>
      (await keysUnder(storage, `${prefix}${folder}/`)).map((key) => key.slice(prefix.length)),
    readMany: async (names) =>
      (await storage.multiGet(names.map((name) => prefix + name))).map(([key, text]) => [
        key.slice(prefix.length),
        text,
      ]),
    read: (name) => storage.getItem(prefix + name),
    write: (pairs) => change(() => storage.multiSet(pairs.map(([name, text]) => [prefix + name, text]))),
    remove: (names) => change(() => storage.multiRemove(names.map((name) => prefix + name))),
    close: () =>
      inTurn(() => {
        closed = true;
      }),
  };

  const format = await disk.read('format');
  if (Number(format) > STORE_FORMAT) throw new Failure('newer_format');
  if (format === null) await disk.write([['format', String(STORE_FORMAT)]]);
  return disk;
}

/** Decodes the named items. What can't be decoded is moved to `damaged/`, after `onDamage`, and never overwritten. */
export async function decodeAll(disk, names, decode, onDamage) {
  const decoded = [];
  const damaged = [];
  for (const [name, text] of await disk.readMany(names)) {
    try {
      decoded.push(decode(text, name.slice(name.indexOf('/') + 1)));
    } catch {
      damaged.push([name, text]);
    }
  }
  if (damaged.length > 0) {
    await onDamage?.();
    await disk.write(damaged.map(([name, text]) => [`damaged/${Date.now()}/${name}`, text ?? '']));
    await disk.remove(damaged.map(([name]) => name));
  }
  return decoded;
}
