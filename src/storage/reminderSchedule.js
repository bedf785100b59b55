import { ports } from '../shared/ports/index.js';
import { createQueue } from './queue.js';

const inTurn = createQueue();

/**
 * Makes the phone's reminders of one group exactly `wanted`, a list of `{key, date, body}`.
 * Past dates are skipped, and without permission none is scheduled.
 */
export const keepReminders = (group, wanted) =>
  inTurn(async () => {
    const { reminders } = ports;
    const upcoming = wanted.filter(({ date }) => date.getTime() > Date.now());
    const isAllowed = upcoming.length > 0 && (await reminders.getPermission()) === 'granted';
    const byId = new Map(isAllowed ? upcoming.map((reminder) => [`${group}:${reminder.key}`, reminder]) : []);
    for (const id of await reminders.listIds()) {
      if (id.startsWith(`${group}:`) && !byId.has(id)) await reminders.cancel(id);
    }
    for (const [id, { date, body }] of byId) await reminders.schedule(id, date, body);
  });

/** A phone that refuses must not keep its user from signing out. */
export const cancelAllReminders = () =>
  inTurn(async () => {
    for (const id of await ports.reminders.listIds()) await ports.reminders.cancel(id);
  }).catch(() => {});
