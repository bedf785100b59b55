import { givesBettingAdvice } from '#rules/safety/bettingAdvice.js';
import { withoutContacts } from './contacts.js';

const LONGEST_READ = 8000;
const CODE = /[{}]|```|"\w+"\s*:\s*["[tfn\d]|^\s*\[\s*["\d\]]|<\/?[a-z!|][^>]{0,80}>|\uFFFD/i;
const NO_WORDS = /^(?:\P{L}*|null|undefined|true|false|none)$/iu;

/** The JSON object in an answer, wherever a model put it: alone, in a code fence or after a preamble. */
export function objectIn(content) {
  const written = content.slice(content.indexOf('{'), content.lastIndexOf('}') + 1);
  // Models often leave real line breaks inside a string.
  const escaped = written.replace(/"(?:[^"\\]|\\.)*"/gs, (string) => string.replace(/\r?\n/g, '\\n'));
  try {
    return JSON.parse(escaped);
  } catch {
    return null;
  }
}

/** A strict JSON schema, in which every property is required. */
export const answerFormat = (name, properties) => ({
  name,
  schema: { type: 'object', properties, required: Object.keys(properties), additionalProperties: false },
});

/** Drops the unfinished sentence at the end of a text that was cut. */
export const wholeSentences = (text) => /^[^]*(?:[.!?…](?=\s|$)|\n)/.exec(text)?.[0] ?? '';

export const asPlainText = (text) =>
  text
    .toWellFormed()
    .replace(/[\t\r]/g, ' ')
    .replace(/[^\P{Cc}\n]|\*\*|^#+ /gmu, '')
    .replace(/^ *\* /gm, '- ')
    .replace(/ ?\n(?: ?\n)+/g, '\n\n')
    .trim();

// Small models can fall into saying one thing over and over.
function isLoop(text) {
  const words = text.toLowerCase().match(/\p{L}+/gu);
  return words.length > 40 && new Set(words).size < words.length / 4;
}

/** The check on all that a model writes for a user: `{text}` as it may be shown, or `{problem}`. */
export function screenText(written, language, longest) {
  const plain = asPlainText(written.slice(0, LONGEST_READ));
  if (givesBettingAdvice(plain)) return { problem: 'betting_advice' };
  const cleaned = withoutContacts(plain, language);
  const text = cleaned.length > longest ? wholeSentences(cleaned.slice(0, longest)).trim() : cleaned;
  return CODE.test(text) || NO_WORDS.test(text) || isLoop(text) ? { problem: 'unreadable' } : { text };
}

/** An answer's `text`, or the answer itself from a model that wrote no JSON. */
export function textOf({ content, wasCutShort }) {
  const { text } = objectIn(content) ?? {};
  if (typeof text === 'string') return text;
  return wasCutShort ? wholeSentences(content) : content;
}
