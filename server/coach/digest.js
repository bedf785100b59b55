import { coachDigest, DIGEST_DAYS } from '#rules/coachDigest.js';
import { shiftDay, weekdayOf, weekStartOf } from '#rules/days.js';
import { fixturesById } from '../fixtures/queries.js';
import { instantIn } from '../zones.js';
import { readRecords } from '../sync/records.js';

const withLocalTime = (match, timeZone) => ({
  ...match,
  time: match.kickoffConfirmed
    ? match.kickoff.toLocaleTimeString('fr', { timeZone, timeStyle: 'short' })
    : null,
});

export async function findMatch(client, fixtureId, { zone, at }) {
  const [fixture] = await fixturesById(client, [fixtureId], at);
  return fixture && withLocalTime(fixture, zone);
}

async function plannedMatches(client, { userId, zone, today }) {
  const { rows } = await client.query(
    `SELECT home, away, kickoff, kickoff_confirmed AS "kickoffConfirmed", risk, plan
     FROM match_plans JOIN fixtures ON fixtures.id = fixture_id
     WHERE user_id = $1 AND NOT cancelled AND kickoff >= $2 AND kickoff < $3 ORDER BY kickoff, home`,
    [userId, instantIn(zone, today), instantIn(zone, shiftDay(today, 1))],
  );
  return rows.map((match) => withLocalTime(match, zone));
}

/** Of older days, the streak needs only the lapses. One string is the cheapest way to fetch years of them. */
async function lapsesBefore(client, userId, day) {
  const { rows } = await client.query(
    `SELECT string_agg(date::text, ' ') AS dates FROM day_logs WHERE user_id = $1 AND NOT held AND date < $2`,
    [userId, day],
  );
  return rows[0].dates?.split(' ').map((date) => ({ date, held: false })) ?? [];
}

export async function readDigest(client, caller) {
  const { userId, language, today } = caller;
  const from = shiftDay(today, -DIGEST_DAYS);
  const monday = weekStartOf(today);

  const [profile] = await readRecords(client, userId, 'profile');
  const recentLogs = await readRecords(client, userId, 'dayLog', { from });
  const dayLogs = recentLogs.concat(await lapsesBefore(client, userId, from));
  const urges = await readRecords(client, userId, 'urge', { from });
  const weekPlans = await readRecords(client, userId, 'weekPlan', { from: monday });
  const actions = weekPlans
    .find(({ weekStart }) => weekStart === monday)
    ?.items.filter(({ day }) => day === weekdayOf(today));
  const matches = await plannedMatches(client, caller);
  return coachDigest({ profile, dayLogs, urges, actions, matches, today }, language);
}
