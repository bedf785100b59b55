import { setTimeout as sleep } from 'node:timers/promises';
import { pruneExpiredRows } from './db/prune.js';
import { resumeDeletions } from './deletion/jobs.js';

const MINUTE = 60_000;

const CHORES = [
  { run: resumeDeletions, firstAfter: 0, every: MINUTE / 4 },
  { run: pruneExpiredRows, firstAfter: 5 * MINUTE, every: 60 * MINUTE },
];

/** Every process runs the chores, which are safe to run twice. Returns the function that stops them. */
export function startHousekeeping(services) {
  const stopping = new AbortController();
  const outlasts = (ms) => sleep(ms, true, { signal: stopping.signal }).catch(() => false);

  const loops = CHORES.map(async ({ run, firstAfter, every }) => {
    for (let pause = firstAfter; await outlasts(pause); pause = every) {
      await run(services).catch((err) => services.log.error({ err, chore: run.name }, 'chore failed'));
    }
  });

  return () => {
    stopping.abort();
    return Promise.all(loops);
  };
}
