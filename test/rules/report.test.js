import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { dayStatus } from '#rules/dayStatus.js';
import { dayOfUrge, listDays, shiftDay, weekStartOf } from '#rules/days.js';
import { centsNotWagered } from '#rules/money.js';
import { streakFigures } from '#rules/streak.js';
import { suggestArticle, takeaways } from '#rules/takeaways.js';
import { OUTCOMES, TRIGGERS } from '#rules/vocabulary.js';
import { weekChange, weekReport, weekTrend } from '#rules/weekReport.js';
import { readCopy } from '../support/copy.js';
import { heldOn, june, lapseOn, profileWith, urgeAt } from '../support/records.js';
import { testInEachZone } from '../support/zones.js';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const historyOf = (fields) => ({
  profile: profileWith(),
  dayLogs: [],
  urges: [],
  breathingSessions: [],
  today: june(14),
  ...fields,
});
const at = (day, time) => `${june(day)}T${time}:00+02:00`;

// Spans the autumn change of clocks on both sides of the Atlantic, and a new year.
const anyDay = fc.nat(90).map((count) => shiftDay('2026-10-12', count));
const anyLog = fc
  .tuple(anyDay, fc.boolean(), fc.nat(5000), fc.integer({ min: 1, max: 5 }))
  .map(([day, held, cents, mood]) => (held ? heldOn(day, { mood }) : lapseOn(day, cents / 100, { mood })));
const anyUrge = fc
  .record({
    day: anyDay,
    hour: fc.nat(23),
    offset: fc.constantFrom('+02:00', '-04:00', 'Z', '+13:00'),
    trigger: fc.constantFrom(...TRIGGERS),
    outcome: fc.constantFrom(...OUTCOMES),
    lastNight: fc.boolean(),
  })
  .map(({ day, hour, offset, lastNight, ...fields }) =>
    urgeAt(`${day}T${String(hour).padStart(2, '0')}:30:00${offset}`, {
      ...fields,
      lastNight: lastNight && hour < 5,
    }),
  );
const anyHistory = fc
  .tuple(
    fc.tuple(anyDay, anyDay),
    fc.constantFrom('stop', 'reduce'),
    fc.uniqueArray(anyLog, { selector: ({ date }) => date, maxLength: 70, size: 'max' }),
    fc.array(anyUrge, { maxLength: 90, size: 'max' }),
  )
  .map(([span, goal, dayLogs, urges]) => {
    const [quitStart, today] = [...span].sort();
    return historyOf({ profile: profileWith({ quitStart, goal, weeklyLimit: 30 }), today, dayLogs, urges });
  });

function forAnyHistory(check) {
  const property = fc.property(anyHistory, (history) => {
    const days = listDays(weekStartOf(history.profile.quitStart), shiftDay(weekStartOf(history.today), 6));
    check(
      history,
      days.filter((_, index) => index % 7 === 0).map((weekStart) => weekReport(history, weekStart)),
      days,
    );
  });
  fc.assert(property, { seed: 7, numRuns: 60 });
}

testInEachZone("a week's day counts add up", () =>
  forAnyHistory(({ profile, today }, weeks) => {
    for (const { days } of weeks) assert.equal(sum(Object.values(days)), 7);
    assert.equal(
      sum(weeks.map(({ countedDays, days }) => countedDays + days.pending)),
      listDays(profile.quitStart, today).length,
    );
  }),
);

testInEachZone('every urge falls in exactly one day and one week', () =>
  forAnyHistory((history, weeks) => {
    const counted = history.urges.filter(
      (urge) => dayOfUrge(urge) >= history.profile.quitStart && dayOfUrge(urge) <= history.today,
    );
    assert.equal(sum(weeks.map(({ urges }) => urges.count)), counted.length);
    for (const urge of counted.slice(0, 5)) {
      assert.equal(
        sum(
          weeks.flatMap(
            ({ weekStart }) => weekReport({ ...history, urges: [urge] }, weekStart).urges.byWeekday,
          ),
        ),
        1,
      );
    }
    for (const { urges } of weeks) {
      const splits = [
        urges.byWeekday,
        urges.byTrigger.map(({ count }) => count),
        urges.byDayPart.flatMap(({ byWeekday }) => byWeekday),
      ];
      assert.deepEqual(splits.map(sum), Array(3).fill(urges.count));
    }
  }),
);

testInEachZone('Home, History and Report agree', () =>
  forAnyHistory((history, weeks, days) => {
    const home = { ...history.profile, ...history };
    const calendar = days.map((day) => dayStatus({ ...history, day }));
    assert.deepEqual(
      weeks.flatMap(({ statuses }) => statuses),
      calendar,
    );

    const marks = { held: 'x', unlogged: 'x', lapse: '|', withinLimit: '|' };
    const runs = calendar
      .map((status) => marks[status])
      .join('')
      .split('|')
      .map((run) => run.length);
    const { current, best, confirmed } = streakFigures(home);
    assert.deepEqual(
      [current, best, confirmed],
      [runs.at(-1), Math.max(...runs), sum(weeks.map((week) => week.days.held))],
    );

    // Each week has its own floor of 0, so the weeks add up to Home's figure only before bets are taken off.
    const usual = weeks.map(({ weekStart }) => weekReport({ ...history, dayLogs: [] }, weekStart).cents);
    assert.equal(centsNotWagered(home), Math.max(0, sum(usual) - sum(weeks.map(({ centsBet }) => centsBet))));
    weeks.forEach(({ cents, centsBet }, index) => assert.equal(cents, Math.max(0, usual[index] - centsBet)));
  }),
);

test('a week has at most three takeaways, each with a step that exists', () =>
  forAnyHistory((_history, weeks) => {
    const stepNames = readCopy('fr').report.step;
    for (const found of weeks.map((week) => takeaways(week, { hasCoach: false }))) {
      assert.ok(found.length <= 3);
      for (const { type, articleId } of found.map(({ step }) => step)) {
        assert.ok(stepNames[articleId ?? type]);
        assert.ok(type === 'breathe' || existsSync(`server/content/articles/${articleId}.fr.md`));
      }
    }
  }));

test('a week with no urges has no rate', () => {
  const report = weekReport(historyOf(), june(8));
  assert.deepEqual(
    [report.urges.resistedRate, report.urges.averageIntensity, report.averageMood],
    [null, null, null],
  );
  assert.deepEqual(takeaways(report, { hasCoach: true }), []);
});

test('a pattern needs four urges and a clear lead', () => {
  const keysFor = (...times) => {
    const urges = times.map((time) => urgeAt(at(9, time), { outcome: 'bet' }));
    return takeaways(weekReport(historyOf({ urges }), june(8)), { hasCoach: true }).map(({ key }) => key);
  };
  assert.deepEqual(keysFor('20:00', '21:00', '22:00'), []);
  assert.deepEqual(keysFor('18:00', '21:00', '23:59', '05:00'), ['dayPart.evening', 'trigger.match']);
  assert.deepEqual(keysFor('20:00', '21:00', '09:00', '10:00'), ['trigger.match']);
});

test('the suggested article follows the week, and skips what is read', () => {
  const report = weekReport(historyOf({ dayLogs: [lapseOn(june(9))] }), june(8));
  assert.equal(suggestArticle(report, ['payday', 'after-a-lapse']).articleId, 'after-a-lapse');
  assert.deepEqual(suggestArticle(report, ['payday']), { articleId: 'payday', reason: undefined });
});

test('a week under way is compared with the same part of the one before', () => {
  const history = historyOf({
    today: june(10),
    dayLogs: listDays(june(1), june(9)).map((day) => heldOn(day)),
    urges: [at(2, '20:00'), at(3, '11:00'), at(3, '13:00'), at(6, '20:00'), at(9, '20:00')].map((time) =>
      urgeAt(time),
    ),
  });
  assert.deepEqual(weekChange(history, june(8), '12:00'), { isUnderWay: true, held: 0, urges: -1, cents: 0 });
  assert.deepEqual(weekChange({ ...history, today: june(20) }, june(8), '12:00'), {
    isUnderWay: false,
    held: -5,
    urges: -3,
    cents: 0,
  });
  assert.equal(weekChange(history, june(1), '12:00'), null);
});

test('a trend has twelve weeks at most, and none before tracking began', () => {
  assert.equal(weekTrend(historyOf(), june(8)).length, 2);
  assert.equal(weekTrend(historyOf({ today: '2026-12-30' }), '2026-12-28').length, 12);
});
