import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { LANGUAGES } from '#rules/vocabulary.js';

function readInstructions(language) {
  const folder = new URL(`../content/coach/${language}/`, import.meta.url);
  return Object.fromEntries(
    readdirSync(folder).map((file) => [
      basename(file, '.txt'),
      readFileSync(new URL(file, folder), 'utf8').trim(),
    ]),
  );
}

/** The files of server/content/coach, by language and name. */
export const INSTRUCTIONS = Object.fromEntries(
  LANGUAGES.map((language) => [language, readInstructions(language)]),
);

export const bulletList = (lines) => lines.map((line) => `- ${line}`).join('\n');

/** Joins the named files and fills their `{{blanks}}`. */
export const composeInstructions = (language, names, values = {}) =>
  names
    .map((name) => INSTRUCTIONS[language][name])
    .join('\n\n')
    .replace(/\{\{(\w+)\}\}/g, (_, blank) => values[blank]);
