import { foldText } from '../plainText.js';

const CONTRACTIONS = [
  [/\b(?:can'?t|cannot)\b/g, 'can not'],
  [/\bwon'?t\b/g, 'will not'],
  [/\b(do|does|did|is|are|was|were|has|have|had|would|could|should)n'?t\b/g, '$1 not'],
  [/\bi'?m\b/g, 'i am'],
  [/\b(it|that|there|here|what|who|he|she|everything)'s\b/g, '$1 is'],
  [/'s\b(?!')/g, ''],
  [/'ll\b/g, ' will'],
  [/'ve\b/g, ' have'],
  [/'re\b/g, ' are'],
  [/'d\b/g, ' would'],
  [/\b([cdjlmnst]|qu)'/g, '$1e '],
];

const FIGURES = [
  [/[£$€] ?(\d[\d.,]{0,11}\d|\d)/g, ' $1 euros '],
  [/[£$€]/g, ' euros '],
  [/\b(\d{1,2})(?:e|eme|ieme|th)\b/g, '$1'],
  [/%/g, ' percent '],
  [/\b\d{1,9}[.,]\d{1,3}\b/g, ' decimal '],
  [/\b(?!24\/7|\d\d?\/10\b)\d{1,2}\/\d{1,2}\b/g, ' fraction '],
  [/\b\d ?[-–] ?\d\b/g, ' scoreline '],
];

const PUNCTUATION = [
  [/[.!?…\n]+/g, ' . '],
  [/[;:—–()]+| - /g, ' ; '],
  [/,+/g, ' , '],
  [/[^a-z0-9.,;]+/g, ' '],
];

/** Applies each `[pattern, replacement]` in turn. */
export const rewrite = (text, rules) =>
  rules.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);

/**
 * Folded words and the marks `. , ;`, each between single spaces. Contractions are spelled out
 * ("j’ai" is "je ai"), any currency is "euros", "2,10" is "decimal", "5/2" is "fraction"
 * and "2-1" is "scoreline".
 */
export const toWords = (text) =>
  rewrite(`. ${foldText(text)} .`, [...CONTRACTIONS, ...FIGURES, ...PUNCTUATION]);

// What folding would lose: a capital marks a name, and a question, or a quotation within a sentence, is seldom advice.
const MARKERS = [
  [/([a-zà-ÿ,] |[a-z]-)(?=[A-ZÉ][\wà-ÿ])/g, '$1propername '],
  [/\?/g, ' questionmark?'],
  [/([\wà-ÿ:,] ?)[«»“”"](?=[ ,:]{0,3}[\wà-ÿ])/g, '$1 quotemark '],
];

/** `toWords` for a model's reply. */
export const toMarkedWords = (text) =>
  toWords(rewrite(text.normalize('NFC').replace(/[^\S\n]/g, ' '), MARKERS)).replace(/ \d+(?= )/g, ' number');
