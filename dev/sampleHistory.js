import seedrandom from 'seedrandom';
import { listDays, localMoment, shiftDay, weekdayOf } from '#rules/days.js';
import { reachedMilestone } from '#rules/milestones.js';
import { streakFigures } from '#rules/streak.js';
import { NATURAL_IDS } from '#rules/vocabulary.js';

const URGES_BY_WEEKDAY = [1, 2, 2, 1, 3, 4, 4];
const URGES_BY_HOUR = { 9: 1, 12: 2, 14: 2, 16: 2, 18: 4, 19: 5, 20: 9, 21: 6, 22: 3 };
const DAYS_PER_LAPSE = 30;
const LONGEST_CURRENT_RUN = 23;

const REASONS = ['Dormir sans penser aux scores', 'Être là pour ma famille', 'Retrouver le plaisir du foot'];
const NOTES = {
  held: [
    'Journée calme.',
    'Match regardé sans le téléphone.',
    'Un footing, ça m’a fait du bien.',
    'Dur ce soir, mais j’ai tenu.',
  ],
  lapse: [
    'Un combiné sur un coup de tête. Je reprends demain.',
    'J’ai réinstallé l’appli, puis je l’ai supprimée.',
  ],
  match: ['Les compos venaient de tomber.', 'Tout le groupe parlait du match.'],
  boredom: ['Rien à faire, le téléphone à la main.', 'Une longue attente, et le réflexe est revenu.'],
  ad: ['Une pub à la mi-temps.', 'Un mail avec un bonus.'],
  payday: ['Le salaire est arrivé.'],
  other: ['Une journée tendue.', 'Une facture imprévue.'],
};

function createDice(seed) {
  const random = seedrandom(String(seed));
  const between = (min, max) => min + Math.floor(random() * (max - min + 1));
  return {
    between,
    chance: (odds) => random() < odds,
    pick: (choices) => choices[between(0, choices.length - 1)],
    uuid: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => between(0, 15).toString(16)),
  };
}

/** A list to pick from, in which each choice comes as often as its weight. */
const weighted = (entries) => entries.flatMap(([choice, weight]) => Array(weight).fill(choice));
const HOURS = weighted(Object.entries(URGES_BY_HOUR)).map(Number);

const momentOn = (day, hour, minute) => localMoment(new Date(`${day}T00:00`).setHours(hour, minute));

function drawUrge(dice, day, outcome) {
  const hour = dice.pick(HOURS);
  const hasMatches = weekdayOf(day) >= 5 || hour >= 18;
  const isPayday = Number(day.slice(8)) >= 28;
  const triggers = { match: hasMatches ? 7 : 0, boredom: 3, ad: 2, payday: isPayday ? 8 : 0, other: 1 };
  const trigger = dice.pick(weighted(Object.entries(triggers)));
  return {
    at: momentOn(day, hour, dice.between(0, 50)),
    intensity: outcome === 'bet' ? dice.between(8, 10) : dice.between(2, 6) + (trigger === 'match' ? 2 : 0),
    trigger,
    outcome,
    note: dice.chance(0.25) ? dice.pick(NOTES[trigger]) : '',
  };
}

const drawDayLog = (dice, date, held) => ({
  date,
  held,
  amountBet: held ? null : dice.pick([10, 15, 20, 25, 40]),
  mood: held ? dice.pick([2, 3, 3, 4, 4, 4, 5]) : dice.between(1, 2),
  note: !held || dice.chance(0.2) ? dice.pick(held ? NOTES.held : NOTES.lapse) : '',
});

function drawBreathing(dice, urge) {
  const completed = dice.chance(0.85);
  return {
    startedAt: localMoment(Date.parse(urge.at) - 6 * 60_000),
    seconds: completed ? dice.pick([60, 60, 180, 300]) : dice.between(15, 50),
    completed,
  };
}

/** Someone who opens the app most days has already been shown the last milestone. */
function seenMilestones(history) {
  const { current, runStart } = streakFigures(history);
  return current > 0 ? [{ runStart, days: reachedMilestone(current) }] : [];
}

const profileFrom = (quitStart) => ({
  goal: 'stop',
  quitStart,
  weeklySpend: 70,
  weeklyLimit: null,
  currency: 'EUR',
  country: 'FR',
  reasons: REASONS,
  savingsGoal: { name: 'Une semaine au Portugal', amount: 1500 },
  createdAt: momentOn(quitStart, 0, 0),
});

/**
 * Sync changes for someone who started `days` days before `today` and has logged `urges` urges since.
 * Nothing is logged today. The same arguments give the same changes, and the profile comes last.
 */
export function sampleHistory({ days, urges: urgeCount = days, today, seed = 1 }) {
  const dice = createDice(seed);
  const quitStart = shiftDay(today, -days);
  const pastDays = listDays(quitStart, shiftDay(today, -1));
  // Urges grow rarer in the second half.
  const riskyDays = weighted(
    pastDays.map((day, index) => [day, URGES_BY_WEEKDAY[weekdayOf(day)] * (index < days / 2 ? 3 : 2)]),
  );

  const runStart = shiftDay(today, -Math.min(LONGEST_CURRENT_RUN, Math.floor(days / 2)));
  const beforeRun = riskyDays.filter((day) => day < runStart);
  const lapseCount = Math.min(urgeCount, Math.ceil(days / DAYS_PER_LAPSE));
  const lapses = new Set(Array.from({ length: lapseCount }, () => dice.pick(beforeRun)));

  const bets = [...lapses].map((day) => drawUrge(dice, day, 'bet'));
  const resisted = Array.from({ length: urgeCount - bets.length }, () =>
    drawUrge(dice, dice.pick(riskyDays), 'resisted'),
  );
  const breathing = resisted
    .filter(({ intensity }) => intensity >= 6 && dice.chance(0.5))
    .map((urge) => drawBreathing(dice, urge));
  const dayLogs = pastDays
    .filter((day) => lapses.has(day) || dice.chance(0.88))
    .map((day) => drawDayLog(dice, day, !lapses.has(day)));
  const profile = profileFrom(quitStart);

  const change = (kind, data, moment) => ({
    kind,
    id: NATURAL_IDS[kind]?.(data) ?? dice.uuid(),
    updatedAt: new Date(moment).toISOString(),
    data,
  });
  return [
    ...dayLogs.map((log) => change('dayLog', log, momentOn(log.date, 23, 0))),
    ...[...bets, ...resisted].map((urge) => change('urge', urge, urge.at)),
    ...breathing.map((session) => change('breathingSession', session, session.startedAt)),
    ...seenMilestones({ quitStart, dayLogs, today }).map((seen) =>
      change('milestone', seen, momentOn(today, 0, 0)),
    ),
    change('profile', profile, profile.createdAt),
  ];
}
