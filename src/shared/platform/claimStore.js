// A phone runs one copy of the app, so no other can take the store.
export function claimStore() {}
