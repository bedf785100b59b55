import assert from 'node:assert/strict';
import { test } from 'node:test';
import { breathAt } from '#rules/breathing.js';
import { isCrisisOngoing } from '#rules/conversation.js';
import { hasPro, yearlySaving } from '#rules/entitlement.js';
import { HELP_BY_COUNTRY, isLineClosed } from '#rules/helpLines.js';
import { matchReminder } from '#rules/matchReminder.js';
import { nextProgrammeDay } from '#rules/programme.js';
import { june } from '../support/records.js';
import { testInEachZone } from '../support/zones.js';

const HOUR = 3_600_000;
const NOON = Date.parse('2026-06-10T12:00:00Z');
const hoursAgo = (hours) => new Date(NOON - hours * HOUR).toISOString();

testInEachZone("a help line is closed by its own country's clock", () => {
  const closedAt = (country, ...times) =>
    times.map((time) => isLineClosed(HELP_BY_COUNTRY[country].gambling[0], Date.parse(time)));
  assert.deepEqual(
    closedAt('FR', ...['01:59', '02:00', '07:59', '08:00'].map((time) => `2026-06-10T${time}+02:00`)),
    [false, true, true, false],
  );
  assert.deepEqual(
    closedAt('FR', '2026-03-28T06:30Z', '2026-03-29T06:30Z', '2026-10-24T06:30Z', '2026-10-25T06:30Z'),
    [true, false, false, true],
  );
  assert.deepEqual(closedAt('DE', '2026-06-11T19:00+02:00', '2026-06-12T19:00+02:00'), [false, true]);
  assert.deepEqual(
    [...closedAt('BE', '2026-06-10T03:00Z'), ...closedAt('CH', '2026-06-10T03:00Z')],
    [false, false],
  );
});

test('breathing goes 4-4-6', () => {
  assert.equal(
    Array.from({ length: 15 }, (_, second) => breathAt(second).phase[0]).join(''),
    'iiiihhhheeeeeei',
  );
});

test('crisis lines last until twelve hours of silence', () => {
  const sign = { at: hoursAgo(20), crisis: true };
  assert.equal(isCrisisOngoing({ messages: [sign, { at: hoursAgo(10) }], now: NOON }), true);
  assert.equal(isCrisisOngoing({ messages: [sign, { at: hoursAgo(1) }], now: NOON }), false);
  assert.equal(isCrisisOngoing({ messages: [], seenAt: NOON - HOUR, now: NOON }), true);
});

test('Pro outlasts its end by 72 hours while nobody can confirm it', () => {
  assert.deepEqual(
    [71, 73].map((hours) => hasPro({ pro: true, expiresAt: hoursAgo(hours) }, NOON)),
    [true, false],
  );
  assert.equal(hasPro({ pro: false, expiresAt: hoursAgo(-1) }, NOON), false);
});

test('the yearly saving is rounded down, and never negative', () => {
  const saving = (month, year) =>
    yearlySaving([
      { period: 'month', price: month },
      { period: 'year', price: year },
    ]);
  assert.deepEqual([saving(7.99, 49.99), saving(10, 60), saving(5, 70), yearlySaving([])], [0.47, 0.5, 0, 0]);
});

test('a match reminder needs a confirmed kickoff and a time still to come', () => {
  const reminder = (remindMinutesBefore, kickoffConfirmed = true) =>
    matchReminder({ fixture: { kickoff: hoursAgo(-2), kickoffConfirmed }, remindMinutesBefore, now: NOON });
  assert.deepEqual(
    [reminder(60), reminder(240), reminder(60, false)],
    [{ at: NOON + HOUR }, { obstacle: 'passed' }, { obstacle: 'unconfirmed' }],
  );
});

test('a programme day opens on the calendar day after the one before', () => {
  const doneUpTo = (length) =>
    Array.from({ length }, (_, index) => ({ day: index + 1, completedAt: `${june(10)}T23:59:00+02:00` }));
  const next = (done, day) => nextProgrammeDay({ progress: doneUpTo(done), today: june(day) });
  assert.deepEqual(
    [next(0, 10), next(1, 10), next(1, 11), next(30, 11)],
    [{ day: 1, isOpen: true }, { day: 2, isOpen: false }, { day: 2, isOpen: true }, null],
  );
});
