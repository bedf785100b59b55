import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, beforeEach, test } from 'node:test';
import express from 'express';
import { importFixtures } from '../../server/fixtures/importCommand.js';
import { startTestServer } from '../support/server.js';

const folder = mkdtempSync(join(tmpdir(), 'tiensbon-fixtures-'));
const server = await startTestServer({ now: () => new Date('2026-03-20T20:00:00Z') });
const user = await server.signUp();
after(() => server.stop().then(() => rmSync(folder, { recursive: true })));
beforeEach(() => server.db.query('DELETE FROM fixtures'));

const match = (changes) => ({
  round: 'Matchday 1',
  date: '2026-03-22',
  time: '20:45',
  team1: 'Lyon',
  team2: 'Nice',
  ...changes,
});
const season = (...matches) => JSON.stringify({ name: 'Ligue 1 2025/26', matches });
const numbered = (rows) => rows.map((changes, index) => match({ team1: `Club ${index}`, ...changes }));

function save(content) {
  const path = join(folder, `${randomUUID()}.json`);
  writeFileSync(path, content);
  return path;
}
const run = (sources, zone = 'Europe/Paris') => importFixtures({ db: server.db, sources, zone });
const load = (...matches) => run([save(season(...matches))]);
const list = async (query = '', headers = {}) =>
  (await user.request('GET', `/fixtures${query}`, undefined, headers)).body;
const listByClub = async () => (await list()).sort((a, b) => a.home.localeCompare(b.home));

test('a signed-in user gets the allowed fields and no others', async () => {
  await load(match({ odds: [1.8, 3.4, 4.2], prediction: 'Lyon' }));
  const [fixture] = await list();
  assert.deepEqual(fixture, {
    id: fixture.id,
    competition: 'Ligue 1',
    home: 'Lyon',
    away: 'Nice',
    kickoff: '2026-03-22T19:45:00.000Z',
    status: 'scheduled',
    homeScore: null,
    awayScore: null,
    kickoffConfirmed: true,
  });
  assert.equal((await server.request('GET', '/fixtures')).status, 401);
});

test('a score shows only where the file gives the final one', async () => {
  const scores = [
    undefined,
    {},
    { ht: [1, 0] },
    [0, 0],
    { ft: [2, 1] },
    { ft: [1, 1], et: [2, 2], p: [4, 3] },
  ];
  await load(...numbered(scores.map((score) => ({ date: '2026-03-19', score }))));
  const shown = (await listByClub()).map(({ homeScore, awayScore }) => [homeScore, awayScore].join('-'));
  assert.deepEqual(shown, ['-', '-', '-', '0-0', '2-1', '2-2']);
});

test('a kickoff is confirmed only with a time, and only a confirmed one goes live', async () => {
  const rows = [
    { time: '21:05' },
    {},
    { time: '9:00' },
    { time: undefined },
    { status: 'postponed' },
    { status: 'cancelled' },
  ];
  await load(...numbered(rows.map((row) => ({ date: '2026-03-20', ...row }))));
  assert.deepEqual(
    (await listByClub()).map(({ status, kickoffConfirmed }) => `${status} ${kickoffConfirmed}`),
    ['scheduled true', 'live true', 'finished true', 'scheduled false', 'scheduled false'],
  );
});

test("the list runs from yesterday to 30 days ahead, or over the days asked for, in the caller's zone", async () => {
  await load(...numbered(['2026-03-18', '2026-03-19', '2026-04-19', '2026-04-20'].map((date) => ({ date }))));
  const kickoffs = async (...request) => (await list(...request)).map(({ kickoff }) => kickoff.slice(5, 16));
  assert.deepEqual(await kickoffs(), ['03-19T19:45', '04-19T18:45']);
  assert.deepEqual(await kickoffs('?from=2026-04-20'), ['04-20T18:45']);
  assert.deepEqual(await kickoffs('?to=2026-03-18'), ['03-18T19:45']);
  assert.deepEqual(await kickoffs('?from=2026-03-19&to=2026-03-19', { 'X-Time-Zone': 'Pacific/Auckland' }), [
    '03-18T19:45',
  ]);
  assert.deepEqual((await list('?from=2026-02-30')).fields, { from: 'invalid_date' });
  assert.deepEqual((await list('?from=2026-03-02&to=2026-03-01')).fields, { to: 'before_from' });
  assert.deepEqual((await list('?ids=a%00')).fields, { 'ids.0': 'invalid_id' });
});

test('ids tell a moved fixture from a cancelled or removed one, which may come back', async () => {
  await load(...numbered([{}, {}, {}]));
  const before = await list();
  const byId = `?ids=${before.map(({ id }) => id)},unknown`;
  const summary = await load(...numbered([{ date: '2026-09-01' }, { status: 'cancelled' }]));
  assert.equal(summary, 'Ligue 1 2025/26: 2 fixtures (0 new, 2 changed, 1 removed)');
  assert.deepEqual(await list(byId), [{ ...before[0], kickoff: '2026-09-01T18:45:00.000Z' }]);
  await load(...numbered([{}, {}, {}]));
  assert.deepEqual(await list(byId), before);
  assert.deepEqual(await list('?ids='), []);
});

test('duplicate rows make one fixture, and a repeated pairing makes two', async () => {
  const again = match({ round: 'Matchday 9', date: '2026-04-05' });
  await load(
    match({ date: '2026-03-21', status: 'postponed' }),
    match({ time: null }),
    match(),
    match(),
    again,
  );
  assert.deepEqual(
    (await list()).map(({ kickoff }) => kickoff),
    ['2026-03-22T19:45:00.000Z', '2026-04-05T18:45:00.000Z'],
  );
});

test('importing again, twice at once or as Windows saves it, changes nothing', async () => {
  const content = season(match({ team1: 'Saint-Étienne' }));
  await Promise.all([run([save(content)]), run([save(content)])]);
  assert.match(await run([save(`\uFEFF${content.normalize('NFD')}\r\n`)]), /0 new, 0 changed, 0 removed/);
  assert.equal((await server.db.query('SELECT FROM fixtures')).rowCount, 1);
});

test('an address is read like a file', async (t) => {
  const host = express()
    .get('/fr.json', (req, res) => res.send(season(match())))
    .listen(0, '127.0.0.1');
  await once(host, 'listening');
  t.after(() => host.close().closeAllConnections());
  const url = `http://127.0.0.1:${host.address().port}`;
  assert.match(await run([`${url}/fr.json`]), /1 new/);
  await assert.rejects(run([`${url}/de.json`]), /de\.json: the server answered 404/);
});

test('a bad source is refused with the cause, and nothing is imported', async () => {
  for (const [content, cause] of [
    ['<html>', /not JSON/],
    ['[]', /the file must be an object with "name" and "matches"/],
    [season(), /matches must hold at least one match/],
    [season(match(), match({ date: '03/04/2026' })), /match 2, date must be a date .*"03\/04\/2026"/],
    [season(match({ time: '25:00' })), /match 1, time must be/],
    [season(match({ team2: undefined })), /match 1, team2 must be a name \(found nothing\)/],
    [season(match({ score: '2-1' })), /match 1, score must be like/],
    [season(match({ status: 'maybe' })), /match 1, status must be one of/],
    [Buffer.from(season(match({ team1: 'Nîmes' })), 'latin1'), /utf-8/],
  ]) {
    await assert.rejects(run([save(season(match())), save(content)]), cause);
  }
  await assert.rejects(run([join(folder, 'absent.json')]), /absent\.json: .*no such file/);
  await assert.rejects(run([save(season(match()))], 'Paris'), /--zone .*found Paris/);
  assert.deepEqual(await list(), []);
});
