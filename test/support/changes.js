import { randomUUID } from 'node:crypto';
import { NATURAL_IDS } from '#rules/vocabulary.js';

export const STAMP = '2026-06-10T18:00:00.000Z';
export const LATER = '2026-06-10T18:00:00.001Z';

/** One record of each kind, with every field filled. */
export const SAMPLE_RECORDS = {
  profile: {
    goal: 'reduce',
    quitStart: '2026-06-01',
    weeklySpend: 70.1,
    weeklyLimit: 0,
    currency: 'CHF',
    country: 'CH',
    reasons: ['Pour "ma" fille, {a,b} \\', 'NULL'],
    savingsGoal: { name: 'Vélo', amount: 1_000_000 },
    createdAt: '2026-06-01T09:00:00+02:00',
  },
  dayLog: { date: '2026-06-10', held: false, amountBet: 19.99, mood: 2, note: "l'appli <b>\n'); --" },
  urge: {
    at: '2026-06-10T01:25:00-04:00',
    intensity: 10,
    trigger: 'ad',
    outcome: 'bet',
    lastNight: true,
    note: 'a'.repeat(499) + '💪🏽',
  },
  breathingSession: { startedAt: '2026-06-11T00:30:00.120+05:45', seconds: 180, completed: true },
  matchPlan: { fixtureId: 'f1', risk: 'high', plan: 'Chez Sam', remindMinutesBefore: 60, aiDrafted: true },
  weekPlan: { weekStart: '2026-06-08', items: [{ day: 6, text: 'Marcher', done: false }], aiDrafted: false },
  programmeProgress: { day: 30, completedAt: '2026-06-10T18:00:00Z' },
  milestone: { runStart: '2026-06-01', days: 7 },
  articleMark: { articleId: 'payday', read: true, saved: false },
};

export function changeOf(kind, fields, updatedAt = STAMP) {
  const data = { ...SAMPLE_RECORDS[kind], ...fields };
  return { kind, id: NATURAL_IDS[kind]?.(data) ?? randomUUID(), updatedAt, data };
}

export const tombstoneOf = ({ kind, id }, updatedAt = LATER) => ({ kind, id, updatedAt, deleted: true });
export const oneOfEachKind = () => Object.keys(SAMPLE_RECORDS).map((kind) => changeOf(kind));
export const manyUrges = (count) => Array.from({ length: count }, () => changeOf('urge', { note: '' }));

/** `sync(changes)` for one device, which keeps its cursor and resolves to the answer's body. */
export function syncingDevice(request) {
  let cursor = null;
  return async (changes = []) => {
    const { status, body } = await request('POST', '/sync', { cursor, changes });
    if (status !== 200) throw Object.assign(new Error(`Sync failed: ${JSON.stringify(body)}`), { status });
    ({ cursor } = body);
    return body;
  };
}

/** Everything that a new device would receive. */
export async function pullAll(request) {
  const sync = syncingDevice(request);
  const changes = [];
  for (let more = true; more;) {
    const page = await sync();
    changes.push(...page.changes);
    ({ more } = page);
  }
  return changes;
}
