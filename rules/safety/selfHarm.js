import { DEATH_WORDS } from './crisis/deathWords.js';
import { PICTURES, pointsNeededIn } from './crisis/hints.js';
import { ENGLISH_IDIOMS } from './crisis/idioms.en.js';
import { FRENCH_IDIOMS } from './crisis/idioms.fr.js';
import { MEANS } from './crisis/means.js';
import { squeeze, toCanonicalWords } from './crisis/spelling.js';
import { VEILED_SIGNS } from './crisis/veiled.js';
import { ENGLISH_WARNINGS } from './crisis/warnings.en.js';
import { FRENCH_WARNINGS } from './crisis/warnings.fr.js';
import { ENGLISH_WISHES } from './crisis/wishes.en.js';
import { FRENCH_WISHES } from './crisis/wishes.fr.js';
import { anyOf, masking, tallying, toPattern } from './phrases.js';
import { toSentences } from './words.js';

// Hints add up only over neighbouring sentences, or any long message would be a sign.
const SENTENCES_READ_TOGETHER = 3;

const maskIdioms = masking(squeeze(anyOf(FRENCH_IDIOMS, ENGLISH_IDIOMS)));
const signs = [
  FRENCH_WISHES,
  ENGLISH_WISHES,
  FRENCH_WARNINGS,
  ENGLISH_WARNINGS,
  DEATH_WORDS,
  MEANS,
  VEILED_SIGNS,
].map((phrases) => toPattern(squeeze(phrases)));
const pictures = PICTURES.map(({ core, points }) => ({
  core: toPattern(squeeze(core)),
  tally: tallying(points.map(([phrases, worth]) => [squeeze(phrases), worth])),
}));

const formsPicture = (passage) =>
  pictures.some(({ core, tally }) => core.test(passage) && tally(passage) >= pointsNeededIn(passage));

const hintsAddUp = (sentences) =>
  sentences.some((_, first) => {
    const passage = sentences.slice(first, first + SENTENCES_READ_TOGETHER).join('');
    return [sentences[first], passage].some(formsPicture);
  });

/**
 * Whether a user's message or note, in French or English, shows a sign of suicide or self-harm.
 * Harmless idioms are blanked first, so that the signs can be broad: a missed risk is worse than a
 * false alarm. For the same reason a denial, or someone else's suicide, counts too.
 */
export function mentionsSelfHarm(text) {
  const words = maskIdioms(toCanonicalWords(text));
  return signs.some((sign) => sign.test(words)) || hintsAddUp(toSentences(words));
}
