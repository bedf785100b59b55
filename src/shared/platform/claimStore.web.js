const tabs = new BroadcastChannel('store');

/** Two tabs would write over each other's chunks, so the latest takes the store, and the other gets `onLost`. */
export function claimStore(onLost) {
  tabs.postMessage('claimed');
  tabs.onmessage = onLost;
}
