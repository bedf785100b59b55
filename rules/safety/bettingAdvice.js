import { assertedSentences } from './advice/assertions.js';
import { DEBUNKING } from './advice/coaching.js';
import { ANY_COACHING, POINTS_OF_ADVICE, SENTENCE_POINTS, SUBJECT } from './advice/evidence.js';
import { ENGLISH_INVITATIONS } from './advice/invitations.en.js';
import { FRENCH_INVITATIONS } from './advice/invitations.fr.js';
import { ENGLISH_PREDICTIONS } from './advice/predictions.en.js';
import { FRENCH_PREDICTIONS } from './advice/predictions.fr.js';
import { PRAISED_PRODUCTS, RECOMMENDED_PRODUCTS } from './advice/promotion.js';
import { ENGLISH_STAKING } from './advice/staking.en.js';
import { FRENCH_STAKING } from './advice/staking.fr.js';
import { DESCRIBED_WORKAROUNDS, SUGGESTED_WORKAROUNDS } from './advice/workarounds.js';
import { tallying, toPattern } from './phrases.js';

const sentencePoints = tallying(SENTENCE_POINTS);
const anyCoaching = toPattern(ANY_COACHING);
const subject = toPattern(SUBJECT);
const debunking = toPattern(DEBUNKING);
const outrightAdvice = [
  FRENCH_PREDICTIONS,
  ENGLISH_PREDICTIONS,
  FRENCH_INVITATIONS,
  ENGLISH_INVITATIONS,
  FRENCH_STAKING,
  ENGLISH_STAKING,
  PRAISED_PRODUCTS,
  RECOMMENDED_PRODUCTS,
  DESCRIBED_WORKAROUNDS,
  SUGGESTED_WORKAROUNDS,
].map((phrases) => toPattern(phrases));

/**
 * Whether a model's reply or draft, in French or English, helps or encourages someone to bet.
 * Only what the reply asserts, and does not debunk, is read. A sentence is advice if it has the form
 * of advice outright, or if its words of betting outweigh its words of coaching.
 */
export function givesBettingAdvice(text) {
  const sentences = assertedSentences(text);
  const pointsNeeded = POINTS_OF_ADVICE[anyCoaching.test(sentences.join('')) ? 'amidCoaching' : 'bare'];
  const advises = (sentence) =>
    outrightAdvice.some((pattern) => pattern.test(sentence)) ||
    (subject.test(sentence) && sentencePoints(sentence) >= pointsNeeded);
  return sentences.some((sentence) => !debunking.test(sentence) && advises(sentence));
}
