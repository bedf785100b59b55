/** `defer(undo)` runs after the test, last first: a server stops before its database is dropped. */
export function cleanupOf(t) {
  const undos = [];
  t.after(async () => {
    for (const undo of undos) await undo();
  });
  return (undo) => undos.unshift(undo);
}
