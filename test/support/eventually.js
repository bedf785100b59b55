import { setTimeout as sleep } from 'node:timers/promises';

/** Waits until `holds()` is true. */
export async function eventually(holds) {
  const deadline = AbortSignal.timeout(60_000);
  while (!(await holds())) {
    if (deadline.aborted) throw new Error(`Still false: ${holds}`);
    await sleep(20);
  }
}
