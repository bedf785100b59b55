import { test } from 'node:test';

export const ZONES = ['Europe/Paris', 'Europe/London', 'America/Montreal'];

/** Runs `work` as a phone set to `zone` would. */
export function inZone(zone, work) {
  const usual = Intl.DateTimeFormat().resolvedOptions().timeZone;
  process.env.TZ = zone;
  try {
    return work();
  } finally {
    process.env.TZ = usual;
  }
}

export const testInEachZone = (name, work) =>
  ZONES.forEach((zone) => test(`${name} (${zone})`, () => inZone(zone, work)));
