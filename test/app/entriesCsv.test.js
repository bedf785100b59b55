import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { entriesCsv } from '../../src/features/account/utils/entriesCsv.js';
import { june, lapseOn, urgeAt } from '../support/records.js';

const rowsOf = (fields) =>
  Papa.parse(
    entriesCsv({ dayLogs: [], urges: [], breathingSessions: [], currency: 'EUR', language: 'fr', ...fields }),
    { header: true },
  ).data;

test('a note is one cell of text, whatever it starts with', () => {
  const cellFor = (note) => rowsOf({ dayLogs: [lapseOn(june(1), 10, { note })] }).map((row) => row.note);
  for (const note of ['=1+1', '=SUM(A1;A2)\nsuite', ' =1', '+33', '-5', '@a'])
    assert.deepEqual(cellFor(note), [`'${note}`]);
  assert.deepEqual(cellFor('dit "non" ; é,\n💪'), ['dit "non" ; é,\n💪']);
});

test('entries come in order, with amounts as the language writes them', () => {
  const entries = {
    dayLogs: [lapseOn(june(2), 12.5)],
    urges: [urgeAt(`${june(1)}T20:00:00-04:00`)],
    breathingSessions: [{ startedAt: `${june(2)}T08:00:00+02:00`, seconds: 60, completed: true }],
  };
  const read = (language) =>
    rowsOf({ ...entries, language }).map(
      ({ date, time, kind, amountBet }) => `${date} ${time} ${kind} ${amountBet}`,
    );
  assert.deepEqual(read('fr'), [
    '2026-06-01 20:00 urge ',
    '2026-06-02  dayLog 12,50',
    '2026-06-02 08:00 breathingSession ',
  ]);
  assert.equal(read('en')[1], '2026-06-02  dayLog 12.50');
});
