import { createStore } from 'zustand/vanilla';
import { decodeAll } from './userDisk.js';

/** What one user keeps on this device only, by name: settings, consent, copies of what the server owns. */
export async function openDeviceValues(disk) {
  const saved = await decodeAll(disk, await disk.list('values'), (text, name) => [name, JSON.parse(text)]);
  const state = createStore(() => Object.fromEntries(saved));
  return {
    state,
    get: (name) => state.getState()[name],
    /** Takes effect at once; the promise tells whether the disk kept it. */
    set(name, value) {
      const text = JSON.stringify(value);
      if (text === JSON.stringify(state.getState()[name])) return Promise.resolve();
      state.setState({ [name]: value });
      return disk.write([[`values/${name}`, text]]);
    },
  };
}
