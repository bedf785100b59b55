import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { loadArticles } from '../../server/articles/library.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

const file = ({ title = 'Un écart', theme = 'protect', order = 1, body = 'Un.\n\nDeux.' } = {}) =>
  `---\ntitle: ${title}\nsummary: En bref\ntheme: ${theme}\norder: ${order}\n---\n\n${body}\n`;
const pair = (id, content) => ({ [`${id}.fr.md`]: content, [`${id}.en.md`]: content });

function load(files) {
  const folder = mkdtempSync(join(tmpdir(), 'tiensbon-articles-'));
  try {
    for (const [name, content] of Object.entries(files)) writeFileSync(join(folder, name), content);
    return loadArticles(folder).list('fr');
  } finally {
    rmSync(folder, { recursive: true });
  }
}
const loadOne = (content) => load(pair('a', content))[0];
const get = (path, language = 'fr') =>
  server.request('GET', path, undefined, { 'Accept-Language': language });

test('articles are served with no session, in the language asked for, else French', async () => {
  const [french, english, german] = await Promise.all(
    ['fr-CA', 'en-GB,fr;q=0.5', 'de'].map((language) => get('/articles', language)),
  );
  assert.deepEqual(Object.keys(french.body[0]), [
    'id',
    'title',
    'summary',
    'theme',
    'minutes',
    'version',
    'body',
  ]);
  assert.deepEqual(
    english.body.map(({ id }) => id),
    french.body.map(({ id }) => id),
  );
  assert.notEqual(english.body[0].title, french.body[0].title);
  assert.deepEqual(german.body, french.body);
  assert.match(french.headers.get('Vary'), /Accept-Language/);
});

test('the list can leave the bodies out, and each article can be had alone', async () => {
  const [{ body, ...heading }] = (await get('/articles')).body;
  assert.deepEqual((await get('/articles?bodies=false')).body[0], heading);
  assert.deepEqual((await get(`/articles/${heading.id}`)).body, { ...heading, body });
  assert.equal((await get('/articles/constructor')).status, 404);
  assert.deepEqual((await get('/articles?bodies=no')).body.fields, { bodies: 'invalid_value' });
});

test('the reading order is by theme, then by order', () => {
  const articles = load({
    ...pair('a', file({ theme: 'recover' })),
    ...pair('b', file({ order: 10 })),
    ...pair('c', file({ order: 9 })),
    '.DS_Store': '',
  });
  assert.deepEqual(
    articles.map(({ id }) => id),
    ['c', 'b', 'a'],
  );
});

test('minutes follow the length, and the version follows the content', () => {
  assert.equal(loadOne(file()).minutes, 1);
  assert.equal(loadOne(file({ body: '- mot\n'.repeat(800) })).minutes, 4);
  const versions = [{}, {}, { title: 'Autre' }, { body: 'Autre.' }].map(
    (changes) => loadOne(file(changes)).version,
  );
  assert.equal(new Set(versions).size, 3);
});

test('a file reads the same however an editor saved it', () => {
  for (const saved of [
    `\uFEFF${file()}`,
    file().replaceAll('\n', '\r\n'),
    file().normalize('NFD'),
    `\n${file()}\n\n`,
  ]) {
    assert.deepEqual(loadOne(saved), loadOne(file()));
  }
});

test('invisible spaces do not change the Markdown', () => {
  const { body } = loadOne(file({ body: '##\u00A0Pourquoi\u00A0?  \n-\u00A0Un.' }));
  assert.equal(body, '## Pourquoi\u00A0?\n- Un.');
});

test('a bad file is refused with its name and the cause', () => {
  for (const [content, cause] of [
    ['# Un titre', /a\.fr\.md: it must start with front matter/],
    [file({ title: '' }), /a\.fr\.md: title is empty/],
    [file({ title: 'Paie: le piège' }), /a\.fr\.md: .*line 2/],
    [file().replace('summary', 'resume'), /a\.fr\.md: summary is missing/],
    [file({ theme: 'sport' }), /a\.fr\.md: theme must be one of/],
    [file({ order: 1.5 }), /a\.fr\.md: order must be a whole number/],
    [file({ body: '' }), /a\.fr\.md: it has no text/],
    [Buffer.from(file(), 'latin1'), /a\.fr\.md: .*utf-8/],
    [file({ theme: 'recover' }), /a\.fr\.md has another theme/],
    [file({ order: 2 }), /a\.fr\.md has another order/],
  ]) {
    assert.throws(() => load({ 'a.en.md': file(), 'a.fr.md': content }), cause);
  }
  assert.throws(() => load({ 'a.fr.md': file() }), /a\.fr\.md: its translation a\.en\.md is missing/);
  assert.throws(() => load({ 'a.md': file() }), /a\.md: name it ID\.fr\.md/);
});
