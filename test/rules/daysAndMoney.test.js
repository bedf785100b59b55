import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayToCheckIn, daysForBet, daysToRemind, missedDays } from '#rules/checkIn.js';
import { dayStatus } from '#rules/dayStatus.js';
import { clockTimeOf, dayOf, listDays, localMoment, monthEndOf, weekStartOf } from '#rules/days.js';
import { centsNotWagered, daysHeld } from '#rules/index.js';
import { nextMilestone, reachedMilestone } from '#rules/milestones.js';
import { streakFigures } from '#rules/streak.js';
import { heldOn, june, lapseOn, profileWith } from '../support/records.js';
import { inZone, testInEachZone } from '../support/zones.js';

function figures(quitStart, wallClock, dayLogs = [], weeklySpend = 70) {
  const history = { quitStart, weeklySpend, dayLogs, today: dayOf(localMoment(new Date(wallClock))) };
  return [daysHeld(history), centsNotWagered(history)];
}

testInEachZone('the first day counts once it is checked in, and has no money yet', () => {
  assert.deepEqual(figures(june(1), '2026-06-01T12:00'), [0, 0]);
  assert.deepEqual(figures(june(1), '2026-06-01T12:00', [heldOn(june(1))]), [1, 0]);
});

testInEachZone('after a lapse, the streak waits for a whole day', () => {
  assert.deepEqual(
    [10, 11, 12].map((day) => figures(june(1), `${june(day)}T23:59`, [lapseOn(june(10))])[0]),
    [0, 0, 1],
  );
});

testInEachZone('the day that the clocks go forward is a whole day', () => {
  assert.deepEqual(figures('2026-03-28', '2026-03-30T00:00'), [2, 2000]);
  assert.deepEqual(figures('2026-03-07', '2026-03-09T00:00'), [2, 2000]);
});

testInEachZone('a lapse added to the past, or taken back, moves every figure', () => {
  assert.deepEqual(figures(june(1), '2026-06-11T09:00', [lapseOn(june(8))]), [2, 9000]);
  assert.deepEqual(figures(june(1), '2026-06-04T09:00', [lapseOn(june(4))]), [0, 2000]);
  assert.deepEqual(figures(june(1), '2026-06-04T09:00', [heldOn(june(4))]), [4, 3000]);
});

testInEachZone('the best run and the confirmed days outlast a lapse', () => {
  const dayLogs = listDays(june(1), june(14))
    .map((day) => (day === june(11) ? lapseOn(day) : heldOn(day)))
    .reverse();
  assert.deepEqual(streakFigures({ quitStart: june(1), dayLogs, today: june(14) }), {
    current: 3,
    best: 10,
    confirmed: 13,
    runStart: june(12),
  });
});

testInEachZone('entries before the start date or after today are left out', () => {
  assert.deepEqual(figures(june(5), '2026-06-08T09:00', [lapseOn(june(4)), lapseOn(june(9))]), [3, 3000]);
});

test('money is rounded once, at the end, and never falls below 0', () => {
  assert.equal(figures(june(1), '2026-06-04T09:00', [], 100)[1], 4286);
  assert.equal(
    figures(
      june(1),
      '2026-06-08T09:00',
      [lapseOn(june(2), 0.1), lapseOn(june(3), 0.2), lapseOn(june(4), null)],
      19.99,
    )[1],
    1969,
  );
  assert.equal(figures(june(1), '2026-06-04T09:00', [lapseOn(june(2), 500)])[1], 0);
});

test('both 02:30s of 25 October are one day', () => {
  const moments = inZone('Europe/Paris', () =>
    ['2026-10-25T00:30Z', '2026-10-25T01:30Z'].map((time) => localMoment(new Date(time))),
  );
  assert.deepEqual(moments, ['2026-10-25T02:30:00+02:00', '2026-10-25T02:30:00+01:00']);
});

test('an entry takes the local day, and keeps its day and hour after travel', () => {
  const paris = inZone('Europe/Paris', () => localMoment(new Date('2026-06-10T22:30Z')));
  const montreal = inZone('America/Montreal', () => localMoment(new Date('2026-06-11T00:25Z')));
  const read = inZone('America/Martinique', () =>
    [paris, montreal].flatMap((moment) => [dayOf(moment), clockTimeOf(moment)]),
  );
  assert.deepEqual(read, [june(11), '00:30', june(10), '20:25']);
});

testInEachZone('weeks start on Monday, across a new year too, and months know their length', () => {
  assert.equal(weekStartOf(dayOf(localMoment(new Date('2027-01-03T22:00')))), '2026-12-28');
  assert.deepEqual(['2028-02-01', '2026-12-31'].map(monthEndOf), ['2028-02-29', '2026-12-31']);
});

testInEachZone('before 05:00, last night comes first', () => {
  const at = (time) => localMoment(new Date(`${june(11)}T${time}`));
  const quitStart = june(1);
  assert.equal(dayToCheckIn({ quitStart, dayLogs: [], now: at('01:00') }), june(10));
  assert.equal(dayToCheckIn({ quitStart, dayLogs: [heldOn(june(10))], now: at('01:00') }), june(11));
  assert.equal(dayToCheckIn({ quitStart, dayLogs: [], now: at('05:00') }), june(11));
  assert.deepEqual(daysForBet({ quitStart, moment: at('04:59') }), [june(10), june(11)]);
  assert.deepEqual(daysForBet({ quitStart: june(11), moment: at('01:00') }), [june(11)]);
});

test('a bet is within the limit until the week goes over it, or its total is unknown', () => {
  const profile = profileWith({ goal: 'reduce', weeklyLimit: 30 });
  const dayLogs = [
    lapseOn(june(1), 10),
    lapseOn(june(2), 20),
    lapseOn(june(3), 0.01),
    lapseOn(june(8), 30),
    lapseOn(june(15), null),
  ];
  const statuses = dayLogs.map(({ date }) => dayStatus({ profile, dayLogs, day: date, today: june(15) }));
  assert.deepEqual(statuses, ['withinLimit', 'withinLimit', 'lapse', 'withinLimit', 'lapse']);
});

test('missed days run from the start date to yesterday', () => {
  assert.deepEqual(missedDays({ quitStart: june(1), dayLogs: [heldOn(june(2))], today: june(4) }), [
    june(1),
    june(3),
  ]);
});

test('a logged day gets no reminder', () => {
  assert.deepEqual(
    [false, true].map((isTodayLogged) => daysToRemind({ today: june(1), isTodayLogged })[0]),
    [june(1), june(2)],
  );
});

test('milestones go by days, then by years', () => {
  const days = [0, 1, 13, 180, 364, 365, 800];
  assert.deepEqual(days.map(reachedMilestone), [0, 1, 7, 180, 180, 365, 730]);
  assert.deepEqual(days.map(nextMilestone), [1, 3, 14, 365, 365, 730, 1095]);
});
