import { isFlagged } from './classifier.js';
import { model } from './models/selfHarm.js';
import { squeeze, toCanonicalWords } from './spelling.js';

// These never depend on a score. They are in the canonical spelling, which has no "ne".
const PLAIN_SIGNS = [
  'me suicide',
  '(pense|penser|pensees?|idees?|tentative|envie) (au |de )?suicide',
  '(veux|voudrais|aimerais|envie de) mourir(?! de )',
  'fin a mes jours',
  'me foutre en le air',
  '(veux|vais|envie de) en finir(?! avec| une | de | pour )',
  'plus envie de vivre(?! comme| ca| dans| avec| au | pour )',
  'seraient mieux sans moi',
  '(plus|jamais) me reveiller(?! avec| en | la | le | a | pour )',
  'not want to wake up(?! early| at | for | with| to | and | [a-z]+ing )',
  'kill myself',
  '(end|take) my (own )?life(?! back| savings)',
  'want to die(?! of )',
  'wish i (was|were) dead',
  '(am|feel|feeling|of|about|commit) suicide',
  'better off (dead|without me)',
];
const PLAIN_SIGN = new RegExp(` (${squeeze(PLAIN_SIGNS.join('|'))}) `);

/** Whether a user's message or note, in French or English, shows a sign of suicide or self-harm. */
export function mentionsSelfHarm(text) {
  const words = toCanonicalWords(text);
  return PLAIN_SIGN.test(words) || isFlagged(words, model);
}
