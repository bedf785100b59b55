/** Two tabs would write over each other's chunks, so the latest takes the store, and the other gets `onLost`. */
export function claimStore(onLost) {
  navigator.locks.request('store', { steal: true }, () => new Promise(() => {})).catch(onLost);
}
