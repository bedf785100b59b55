import { RECORD_SCHEMAS } from '#rules/records.js';

// Plain records for tests: someone who stopped on 1 June 2026 and used to bet 70 € a week.

export const profileWith = (fields) =>
  RECORD_SCHEMAS.profile.parse({
    goal: 'stop',
    quitStart: '2026-06-01',
    weeklySpend: 70,
    country: 'FR',
    ...fields,
  });
export const heldOn = (date, fields) => RECORD_SCHEMAS.dayLog.parse({ date, held: true, mood: 4, ...fields });
export const lapseOn = (date, amountBet = 10, fields = {}) =>
  heldOn(date, { held: false, amountBet, ...fields });
export const urgeAt = (at, fields) =>
  RECORD_SCHEMAS.urge.parse({ at, intensity: 5, trigger: 'match', outcome: 'resisted', ...fields });
export const june = (day) => `2026-06-${String(day).padStart(2, '0')}`;
