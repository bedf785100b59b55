/** Announces the server, and on SIGINT or SIGTERM lets it finish the requests under way. */
export async function runUntilSignalled({ url, stop }) {
  const signalled = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  console.log(`Tiens Bon is listening on ${url}`);
  await signalled;
  await stop();
  process.exit(0); // A Store adapter may hold timers or sockets of its own.
}
