import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { readCopy } from '../support/copy.js';

const flatten = (tree, path = []) =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[[...path, key].join('.'), value]] : flatten(value, [...path, key]),
  );
const [fr, en] = ['fr', 'en'].map((language) => flatten(readCopy(language)));
const programme = (language) => JSON.parse(readFileSync(`src/features/programme/content/${language}.json`));

test('English has every French text, with the same variables', () => {
  const shapeOf = (texts) => texts.map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort()]);
  assert.deepEqual(shapeOf(en), shapeOf(fr));
});

test('every key that the code spells out exists', () => {
  const known = new Set(
    fr.flatMap(([key]) => [key.replace(/_(one|other)$/, ''), key.replace(/\.[^.]+$/, '')]),
  );
  const used = ['app', 'src']
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`))
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/'((\w+)\.[\w.]+)'/g)])
    .filter(([, , space]) => space in readCopy('fr'))
    .map(([, key]) => key);
  assert.ok(used.length > 300);
  assert.deepEqual(
    used.filter((key) => !known.has(key)),
    [],
  );
});

test('the French keeps its voice and its typography', () => {
  const texts = [
    ...fr.map(([, text]) => text),
    ...programme('fr').flatMap(({ title, body, exercise }) => [title, body, exercise]),
  ];
  assert.deepEqual(
    texts.filter((text) => /échec|addict|\bclean\b|pathologique|rechute|'| [?!:;»]|« /i.test(text)),
    [],
  );
});

test('the programme has thirty days in each language, of 150 to 300 words', () => {
  for (const days of ['fr', 'en'].map(programme)) {
    assert.equal(new Set(days.map(({ title }) => title)).size, 30);
    days.forEach(({ day, body, exercise }, index) => {
      const words = body.split(/[ \n]+/).length;
      assert.ok(day === index + 1 && exercise && words >= 150 && words <= 300, `day ${day}`);
    });
  }
});
