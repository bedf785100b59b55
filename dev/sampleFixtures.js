import seedrandom from 'seedrandom';
import { listDays, shiftDay, weekdayOf, weekStartOf } from '#rules/days.js';
import { parseSeason } from '../server/fixtures/openfootball.js';
import { saveSeasons } from '../server/fixtures/queries.js';
import { dayIn } from '../server/zones.js';

const ZONE = 'Europe/Paris';
const DAYS_BACK = 7;
const DAYS_WITH_KNOWN_TIMES = 21;
const DAYS_AHEAD = 35;

// Made-up matches. Kickoffs are by weekday, 0 for Monday, and cover the whole week: there is always one tonight.
const COMPETITIONS = [
  {
    name: 'Ligue 1',
    teams:
      'Paris Marseille Lyon Lille Monaco Nice Lens Rennes Nantes Brest Strasbourg Toulouse Auxerre Angers',
    kickoffs: { 0: ['20:45'], 4: ['20:45'], 5: ['17:00', '21:05'], 6: ['15:00', '17:15', '20:45'] },
  },
  {
    name: 'Coupe d’Europe',
    teams: 'Paris Marseille Monaco Liverpool Porto Naples Dortmund Séville Bruges Milan',
    kickoffs: { 1: ['18:45', '21:00'], 2: ['18:45', '21:00'], 3: ['21:00'] },
  },
];

/** Drawn by week, so that a match stays the same from one start to the next. */
function matchesOn(date, { teams, kickoffs }, today) {
  const random = seedrandom(weekStartOf(date));
  const waiting = teams.split(' ');
  const drawTeam = () => waiting.splice(Math.floor(random() * waiting.length), 1)[0];
  const drawGoals = () => Math.floor(random() * 3.4);
  const drawMatch = () => ({ team1: drawTeam(), team2: drawTeam(), score: [drawGoals(), drawGoals()] });

  return Object.entries(kickoffs)
    .flatMap(([weekday, times]) => times.map((time) => ({ weekday: Number(weekday), time, ...drawMatch() })))
    .filter(({ weekday }) => weekday === weekdayOf(date))
    .map(({ team1, team2, time, score }) => ({
      round: weekStartOf(date),
      date,
      team1,
      team2,
      time: date <= shiftDay(today, DAYS_WITH_KNOWN_TIMES) ? time : null,
      score: date < today ? score : null,
    }));
}

export function seedSampleFixtures(db, now = new Date()) {
  const today = dayIn(now, ZONE);
  const dates = listDays(shiftDay(today, -DAYS_BACK), shiftDay(today, DAYS_AHEAD));
  const seasons = COMPETITIONS.map((competition) => {
    const matches = dates.flatMap((date) => matchesOn(date, competition, today));
    return parseSeason({ name: competition.name, matches }, ZONE);
  });
  return saveSeasons(db, seasons);
}
