import { setTimeout as sleep } from 'node:timers/promises';

/** Waits until `holds()` is true. */
export async function eventually(holds) {
  const deadline = AbortSignal.timeout(60_000);
  while (!(await holds())) {
    if (deadline.aborted) throw new Error(`Still false: ${holds}`);
    await sleep(20);
  }
}

const BLOCKED =
  "SELECT FROM pg_stat_activity WHERE wait_event_type = 'Lock' AND datname = current_database()";

/** Waits until that many statements are waiting for a lock. */
export const untilBlocked = (db, count) =>
  eventually(async () => (await db.query(BLOCKED)).rowCount >= count);
