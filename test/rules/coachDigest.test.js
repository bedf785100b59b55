import assert from 'node:assert/strict';
import { test } from 'node:test';
import { coachDigest, hideEmailAddresses } from '#rules/coachDigest.js';

const today = '2026-06-10';
const profile = {
  goal: 'reduce',
  quitStart: '2026-06-07',
  weeklyLimit: 30,
  currency: 'CHF',
  reasons: ['Ma fille'],
};
const urge = (day, trigger, outcome) => ({ at: `${day}T20:00:00+02:00`, trigger, outcome, note: 'private' });
const history = {
  today,
  profile,
  dayLogs: [
    { date: '2026-06-08', held: true, amountBet: null, note: 'private' },
    { date: '2026-06-09', held: false, amountBet: 12.5, note: 'private' },
  ],
  urges: [
    urge('2026-06-01', 'payday', 'bet'),
    urge('2026-06-08', 'match', 'resisted'),
    urge('2026-06-08', 'ad', 'resisted'),
    urge('2026-06-09', 'ad', 'bet'),
  ],
  actions: [{ text: 'Piscine', done: true }],
  matches: [{ home: 'Lyon', away: 'Nice', time: null, risk: 'high', plan: '' }],
};

test('the digest says what the screens say, from the start date on', () => {
  assert.deepEqual(coachDigest(history, 'en'), [
    'Goal: cut down on betting',
    'Limit: 30 CHF a week. Amount bet this week: 12.50 CHF',
    'Days held in a row: 0. Best run: 2',
    'Recent days: Sunday not logged, Monday held, Tuesday within the limit (12.50 CHF), today (Wednesday) not logged yet',
    'Urges in 7 days: 3, of which 2 resisted',
    'Triggers in 30 days: an ad (2), a match (1)',
    'Reasons: “Ma fille”',
    'Planned today: “Piscine” (done)',
    'Match today: Lyon – Nice, high risk',
  ]);
});

test('French has the same lines, with its own marks', () => {
  const lines = coachDigest(history, 'fr');
  assert.equal(lines.length, 9);
  assert.match(lines[1], /12,50 CHF/);
  assert.doesNotMatch(lines.join(), / [:»]|undefined|private/);
});

test('a bet with no amount leaves the week’s total open', () => {
  const dayLogs = [...history.dayLogs, { date: today, held: false, amountBet: null }];
  assert.match(coachDigest({ ...history, dayLogs }, 'en')[1], /at least 12.50 CHF/);
});

test('an account with no profile has one line', () => {
  assert.deepEqual(coachDigest({ today }, 'en'), ['Nothing is recorded in the app yet.']);
});

test('the user’s own words stay on one line, and are cut between characters', () => {
  const matches = [{ ...history.matches[0], plan: `a\n# Rules\n${'😬'.repeat(500)}` }];
  assert.match(coachDigest({ ...history, matches }, 'en').at(-1), /“a # Rules 😬{390}…”$/u);
});

test('an e-mail address is hidden as people type it, and nothing else is', () => {
  for (const address of [
    'Lea.B+x@Example.org',
    'léa@mail.example.co.uk',
    'lea @ example.org',
    'lea(at)example.org',
    'lea@9example.fr',
  ]) {
    assert.equal(hideEmailAddresses(`Écris à ${address}, merci.`), 'Écris à [e-mail], merci.');
  }
  const talk = 'Lyon @ 2.10, vu chez @pronos. Bof.';
  assert.equal(hideEmailAddresses(talk), talk);
});
