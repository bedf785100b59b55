import { HINT_PAIRS } from './crisis/hints.js';
import { ENGLISH_IDIOMS } from './crisis/idioms.en.js';
import { FRENCH_IDIOMS } from './crisis/idioms.fr.js';
import { MEANS } from './crisis/means.js';
import { ENGLISH_SIGNS } from './crisis/signs.en.js';
import { FRENCH_SIGNS } from './crisis/signs.fr.js';
import { squeeze, toCanonicalWords } from './crisis/spelling.js';
import { VEILED_SIGNS } from './crisis/veiled.js';
import { anyOf, masking, toPattern } from './phrases.js';

const maskIdioms = masking(squeeze(anyOf(FRENCH_IDIOMS, ENGLISH_IDIOMS)));
const compile = (phrases) => toPattern(squeeze(phrases));
const signs = [FRENCH_SIGNS, ENGLISH_SIGNS, MEANS, VEILED_SIGNS].map(compile);
const hintPairs = HINT_PAIRS.map((pair) => pair.map(compile));

/**
 * Whether a user's message or note, in French or English, shows a sign of suicide or self-harm.
 * Harmless idioms are blanked first, so that the signs can be broad: a missed risk is worse than a
 * false alarm. For the same reason a denial, or someone else's suicide, counts too.
 */
export function mentionsSelfHarm(text) {
  const words = maskIdioms(toCanonicalWords(text));
  const isFound = (pattern) => pattern.test(words);
  return signs.some(isFound) || hintPairs.some((pair) => pair.every(isFound));
}
