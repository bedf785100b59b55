import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { dayOf, hourOf } from '#rules/days.js';
import { RECORD_ID_SCHEMAS, RECORD_SCHEMAS } from '#rules/records.js';
import { seedSampleData } from '../../dev/sampleData.js';
import { seedSampleFixtures } from '../../dev/sampleFixtures.js';
import { sampleHistory } from '../../dev/sampleHistory.js';
import { readRecords } from '../../server/sync/records.js';
import { createRequest } from '../support/client.js';
import { startTestServer } from '../support/server.js';

const today = '2026-11-05';
const dataOf = (changes, kind) => changes.filter((change) => change.kind === kind).map(({ data }) => data);

const server = await startTestServer();
after(server.stop);

test('a sample history is valid, and its lapses agree with its bets', () => {
  const sizes = fc.record({ days: fc.integer({ min: 1, max: 200 }), urges: fc.nat(200), seed: fc.nat() });
  fc.assert(
    fc.property(sizes, (size) => {
      const changes = sampleHistory({ ...size, today });
      for (const { kind, id, data } of changes) {
        assert.ifError(RECORD_ID_SCHEMAS[kind].safeParse(id).error);
        assert.ifError(RECORD_SCHEMAS[kind].safeParse(data).error);
      }
      const [dayLogs, urges] = [dataOf(changes, 'dayLog'), dataOf(changes, 'urge')];
      assert.equal(new Set(changes.map(({ kind, id }) => kind + id)).size, changes.length);
      assert.equal(urges.length, size.urges);
      assert.ok(dayLogs.every(({ date }) => date < today));
      assert.deepEqual(
        urges
          .filter(({ outcome }) => outcome === 'bet')
          .map(({ at }) => dayOf(at))
          .sort(),
        dayLogs.filter(({ held }) => !held).map(({ date }) => date),
      );
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('a sample history repeats with its seed, has gaps, and most urges come in the evening', () => {
  const size = { days: 120, urges: 160, today, seed: 7 };
  const changes = sampleHistory(size);
  assert.deepEqual(sampleHistory(size), changes);
  assert.ok(dataOf(changes, 'dayLog').length < size.days);
  assert.ok(dataOf(changes, 'urge').filter(({ at }) => hourOf(at) >= 18).length > size.urges / 2);
});

test('the test logins work, and seeding again changes nothing', async () => {
  async function contentsOf({ email, password }) {
    const { token, userId } = (await server.request('POST', '/auth/signin', { email, password })).body;
    const get = async (path) => (await createRequest(server.url, token)('GET', path)).body;
    return {
      urges: await readRecords(server.db, userId, 'urge'),
      entitlement: await get('/entitlement'),
      fixtures: await get('/fixtures'),
    };
  }
  const seed = async () => Promise.all((await seedSampleData(server)).map(contentsOf));
  const [free, pro] = await seed();
  assert.deepEqual([free.entitlement.state, free.urges.length], ['none', 19]);
  assert.deepEqual([pro.entitlement.state, pro.urges.length], ['active', 170]);
  assert.ok(free.fixtures.length > 30);
  assert.deepEqual(await seed(), [free, pro]);
});

test("a sample fixture is the same match at the next day's start", async () => {
  async function nextWeekSeenOn(day) {
    await seedSampleFixtures(server.db, new Date(day));
    const { rows } = await server.db.query(
      "SELECT * FROM fixtures WHERE local_date BETWEEN '2026-11-09' AND '2026-11-15' AND NOT cancelled ORDER BY id",
    );
    return rows;
  }
  const week = await nextWeekSeenOn(today);
  assert.equal(new Set(week.map((row) => row.local_date)).size, 7);
  assert.deepEqual(await nextWeekSeenOn('2026-11-06'), week);
});
