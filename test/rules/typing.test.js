import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readAmount } from '#rules/amounts.js';
import { codeField, emailField } from '#rules/credentials.js';
import { textField } from '#rules/fields.js';
import { parseAmount } from '#rules/index.js';

test('amounts read the same however they are typed', () => {
  const spellings = {
    1250: ['12,50', '12.50', '12,5 €', '12€50', ' €12.50 ', '12 euros 50', '£12.5', 'CHF 12.50', '12,50 $CA'],
    100050: [
      ...[' ', '\u00a0', '\u202f', '\u2009'].map((space) => `1${space}000,50`),
      '1.000,50',
      '1,000.50',
      '1’000.50',
    ],
    1200: ['12', '12,', '12e', 'Fr. 12.-'],
    50: [',5', '0.50'],
  };
  for (const [cents, texts] of Object.entries(spellings)) {
    for (const text of texts)
      for (const language of ['fr', 'en']) assert.equal(parseAmount(text, language), Number(cents), text);
  }
  assert.equal(parseAmount('1,234', 'en'), 123400);
});

test('an amount that cannot be read names its cause', () => {
  const causes = {
    '': 'empty',
    '1,2,3': 'separators',
    '12 50': 'separators',
    '-5': 'negative',
    abc: 'notNumber',
    '1e3': 'notNumber',
    '€': 'notNumber',
    '1.234 €': 'ambiguous',
    '1,234': 'ambiguous',
    '12€5': 'ambiguous',
    '0,125': 'decimals',
    ['9'.repeat(30)]: 'tooLarge',
  };
  for (const [text, problem] of Object.entries(causes)) {
    assert.deepEqual([readAmount(text, 'fr'), parseAmount(text, 'fr')], [{ problem }, null], text);
  }
});

test('any amount that the app shows reads back to the cent', () => {
  const formats = [
    ['fr', 'EUR'],
    ['en', 'EUR'],
    ['fr-CH', 'CHF'],
    ['en-CH', 'CHF'],
    ['fr-CA', 'CAD'],
    ['en-GB', 'GBP'],
    ['fr-US', 'USD'],
  ];
  const readsBack = (cents, [locale, currency]) =>
    parseAmount((cents / 100).toLocaleString(locale, { style: 'currency', currency }), locale) === cents;
  fc.assert(fc.property(fc.nat(100_000_000), fc.constantFrom(...formats), readsBack), {
    seed: 1,
    numRuns: 500,
  });
});

test('an address and a code are read as people paste them', () => {
  assert.equal(emailField.parse('Lea@Example.org '), 'lea@example.org');
  assert.equal(codeField.parse('123 456'), '123456');
});

test('a text is as long as it looks', () => {
  const fits = (text) => textField(500).safeParse(text).success;
  for (const last of ['a', '💪', '💪🏽', '❤️', '👨‍👩‍👧', '🇫🇷', 'e\u0301']) {
    assert.deepEqual(
      [499, 500].map((count) => fits('a'.repeat(count) + last)),
      [true, false],
      last,
    );
  }
  assert.deepEqual(['a\0', '💪'.slice(0, 1)].map(fits), [false, false]);
});
