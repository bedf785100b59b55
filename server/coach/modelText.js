import { foldText } from '#rules/plainText.js';
import { givesBettingAdvice } from '#rules/safety/bettingAdvice.js';
import { withoutContacts } from './contacts.js';
import { INSTRUCTIONS } from './instructions.js';

const FEWEST_ANSWERING_WORDS = 3;
const ASKS_FOR_A_PICK =
  /\b(?:gagn|win|vainqu|batt|beat|prono|pick|tip|score|marqu)|\b(?:pari|mis|bet|back|cote|odds)[^?]{0,200}\?/;
const RECITED_LETTERS = 50;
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
const wholeSentences = (text) => /^[^]*(?:[.!?…](?=\s|$)|\n)/.exec(text)?.[0] ?? '';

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

const lettersOf = (text) => foldText(text).replace(/[^a-z]/g, '');

/** What is wrong with a reply only in the light of the message that it answers. */
export function problemAsReplyTo(message, text) {
  // In the coach's voice, the user's own "I can win it back" reads as agreement.
  if (lettersOf(text) === lettersOf(message)) return 'parroted';
  // After "Who will win?", a bare "Chelsea" or "Yes" is a tip.
  if (ASKS_FOR_A_PICK.test(foldText(message)) && text.split(/\s+/).length < FEWEST_ANSWERING_WORDS)
    return 'too_short';
}

export function recites(text, instructions) {
  const letters = lettersOf(text);
  const openings = instructions.split('\n').map((line) => lettersOf(line).slice(0, RECITED_LETTERS));
  return openings.some((opening) => opening.length === RECITED_LETTERS && letters.includes(opening));
}

/** The check on all that a model writes for a user: `{text}` as it may be shown, or `{problem}`. */
export function screenText(written, language, longest) {
  const plain = asPlainText(written);
  if (givesBettingAdvice(plain)) return { problem: 'betting_advice' };
  const { role, week, match } = INSTRUCTIONS[language];
  if (recites(plain, [role, week, match].join('\n'))) return { problem: 'parroted' };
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
