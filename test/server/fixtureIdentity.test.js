import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { shiftDay } from '#rules/days.js';
import { assignIds } from '../../server/fixtures/identity.js';

// Each club before and after its renaming. Several share words with one another.
const CLUBS = [
  ['Paris FC', 'Paris Football Club'],
  ['Paris Saint-Germain', 'Paris Saint-Germain FC'],
  ['Olympique Lyonnais', 'Olympique Lyon'],
  ['Olympique Marseille', 'Olympique de Marseille'],
  ['Stade Rennais', 'Stade Rennais FC 1901'],
  ['Stade Brestois', 'Stade Brestois 29'],
  ['RC Lens', 'Racing Club de Lens'],
  ['Lille OSC', 'LOSC'],
];

const fixture = (id, round, home, away, changes) => ({
  id,
  round: `matchday ${round}`,
  date: shiftDay('2026-08-15', round * 7),
  home,
  away,
  homeScore: null,
  ...changes,
});

/** Everyone meets three times, so that each pairing of the first leg comes again. */
function leagueOf(names) {
  const last = names.length - 1;
  return Array.from({ length: last * 3 }, (_, round) =>
    Array.from({ length: names.length / 2 }, (_, seat) => {
      const clubs = [names[(round + seat) % last], names[seat === 0 ? last : (round + last - seat) % last]];
      if (Math.floor(round / last) === 1) clubs.reverse();
      return fixture(`${round}-${seat}`, round, ...clubs);
    }),
  ).flat();
}

const idsOf = (fixtures) => fixtures.map(({ id }) => id);
const keptIds = (stored, incoming) =>
  idsOf(
    assignIds(
      stored,
      incoming.map((each) => ({ ...each, id: undefined })),
    ),
  ).map((id) => (idsOf(stored).includes(id) ? id : 'new'));

test('ids survive renamed teams, moved dates and reordered rows, all at once', () => {
  const stored = leagueOf(CLUBS.map(([name]) => name));
  const exactly = (length) => ({ minLength: length, maxLength: length });
  const spellings = fc.array(fc.nat(1), exactly(CLUBS.length));
  const moves = fc.array(fc.integer({ min: -7, max: 120 }), exactly(stored.length));
  const orders = fc.shuffledSubarray([...stored.keys()], exactly(stored.length));
  fc.assert(
    fc.property(spellings, moves, orders, (spelling, move, order) => {
      const renamed = leagueOf(CLUBS.map((names, club) => names[spelling[club]]));
      const incoming = order.map((row) => ({
        ...renamed[row],
        date: shiftDay(renamed[row].date, move[row]),
      }));
      assert.deepEqual(keptIds(stored, incoming), idsOf(incoming));
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('ids survive rounds that are relabelled or absent', () => {
  const stored = leagueOf(CLUBS.map(([name]) => name));
  const incoming = stored.map((each) => ({ ...each, round: '', date: shiftDay(each.date, 1) }));
  assert.deepEqual(keptIds(stored, incoming), idsOf(stored));
});

test('ids survive a rename that applies only to later rounds', () => {
  const stored = [fixture('a', 1, 'Lille OSC', 'Nice'), fixture('b', 2, 'Metz', 'Lille OSC')];
  assert.deepEqual(keptIds(stored, [stored[0], fixture('b', 2, 'Metz', 'LOSC')]), ['a', 'b']);
});

test("another match never takes a removed one's id", () => {
  const stored = [fixture('a', 1, 'Lyon', 'Nice', { homeScore: 2 }), fixture('b', 2, 'Paris FC', 'Metz')];
  const incoming = [
    fixture('', 9, 'Lyon', 'Nice'),
    fixture('', 1, 'Brest', 'Lens'),
    fixture('', 2, 'Paris Saint-Germain', 'Nantes'),
  ];
  assert.deepEqual(keptIds(stored, incoming), ['new', 'new', 'new']);
});
