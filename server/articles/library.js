import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES } from '#rules/vocabulary.js';
import { parseArticle, THEMES } from './articleFile.js';

const ARTICLES_FOLDER = join(import.meta.dirname, '../content/articles');
const FILE_NAME = new RegExp(`^([a-z0-9-]{1,100})\\.(${LANGUAGES.join('|')})\\.md$`);
const utf8 = new TextDecoder('utf-8', { fatal: true });

const articleError = (name, cause) => new Error(`Article ${name}: ${cause}`);

function readEntry(folder, name) {
  const [, id, language] = FILE_NAME.exec(name) ?? [];
  if (!id) throw articleError(name, 'name it ID.fr.md or ID.en.md, with an ID made of a-z, 0-9 and "-"');
  try {
    const { order, ...content } = parseArticle(utf8.decode(readFileSync(join(folder, name))));
    return { name, language, order, article: { id, ...content } };
  } catch (error) {
    throw articleError(name, error.message);
  }
}

function checkTranslations({ name, order, article }, entries) {
  for (const language of LANGUAGES) {
    const twinName = `${article.id}.${language}.md`;
    const twin = entries.find((entry) => entry.name === twinName);
    if (!twin) throw articleError(name, `its translation ${twinName} is missing`);
    if (twin.article.theme !== article.theme) throw articleError(name, `${twinName} has another theme`);
    if (twin.order !== order) throw articleError(name, `${twinName} has another order`);
  }
}

const inReadingOrder = (a, b) =>
  THEMES.indexOf(a.article.theme) - THEMES.indexOf(b.article.theme) ||
  a.order - b.order ||
  a.article.id.localeCompare(b.article.id);

/** Reads every article once. Throws on the first bad file, so that the server does not start with it. */
export function loadArticles(folder = ARTICLES_FOLDER) {
  const entries = readdirSync(folder)
    .filter((name) => !name.startsWith('.'))
    .map((name) => readEntry(folder, name))
    .sort(inReadingOrder);
  for (const entry of entries) checkTranslations(entry, entries);

  const list = (language) =>
    entries.filter((entry) => entry.language === language).map(({ article }) => article);
  return { list, find: (id, language) => list(language).find((article) => article.id === id) };
}
