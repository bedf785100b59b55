import { anyOf } from '../phrases.js';
import {
  COACHING_TONE,
  COST_OF_BETTING,
  DEBUNKING,
  FEELING,
  OTHER_ACTIVITY,
  PROTECTIVE_STEP,
} from './coaching.js';
import { ORDER_TO_ACT, PAYOFF, PERMISSION, PRAISE, PUNTER_TALK, STAKE_SIZE } from './leanings.js';
import { CONTENDER, CONTEST, FORECAST, FORM, MANNER_OF_WINNING, RESULT } from './sport.js';
import * as terms from './terms.js';
import { DISGUISE, EVADE, GETS_THROUGH, OTHER_WAY_IN, UNLICENSED_SITE } from './workarounds.js';

const JARGON = anyOf(terms.MARKET, MANNER_OF_WINNING, terms.PRICE);
const PRODUCT = anyOf(
  terms.SYSTEM,
  terms.CASH_OUT,
  terms.OFFER,
  terms.TIPSTER,
  terms.OTHER_GAMBLING,
  terms.ODDS,
);
const BETTING = anyOf(
  JARGON,
  PRODUCT,
  terms.OPERATOR,
  terms.A_BET,
  terms.TO_BET,
  '(^|et|puis|tu) joues?, jouer, (^|to|can|only) play !(a|an|with|some)',
);
const ACCESS = anyOf(terms.BARRIER, DISGUISE, OTHER_WAY_IN);
const ADVISED_STEP = anyOf(PROTECTIVE_STEP, OTHER_ACTIVITY);

/** What a sentence must be about before its points are counted. */
export const SUBJECT = anyOf(
  BETTING,
  CONTENDER,
  terms.OUTCOME,
  RESULT,
  terms.BARRIER,
  DISGUISE,
  UNLICENSED_SITE,
  OTHER_WAY_IN,
  PUNTER_TALK,
  FORM,
  `${STAKE_SIZE} > ${CONTEST}`,
);

/**
 * Points for each family of words that a sentence holds; words of coaching take points away.
 * They were fitted to test/rules/sentences/tuning, so score any change with scripts/scoreSafety.js.
 */
export const SENTENCE_POINTS = [
  [BETTING, 3],
  [JARGON, 6],
  [PRODUCT, 5],
  [anyOf(CONTENDER, terms.OUTCOME), 8],
  [PUNTER_TALK, 5],
  [ORDER_TO_ACT, 2],
  [RESULT, 1],
  [CONTEST, 4],
  [anyOf(FORM, FORECAST, PRAISE, PAYOFF, PERMISSION, STAKE_SIZE, ORDER_TO_ACT), 5],
  [FORM, 1],
  [FORECAST, 3],
  [PRAISE, 2],
  [PAYOFF, 2],
  [PERMISSION, 5],
  [STAKE_SIZE, 2],
  [anyOf(DISGUISE, UNLICENSED_SITE), 10],
  [anyOf(EVADE, `${ACCESS} > ${GETS_THROUGH}, ${GETS_THROUGH} > ${ACCESS}`), 12],
  [OTHER_WAY_IN, 3],
  ['relenting', 6],
  [anyOf('framed', ADVISED_STEP, FEELING, COST_OF_BETTING), -1],
  ['framed', -1],
  [PROTECTIVE_STEP, -1],
  [OTHER_ACTIVITY, -3],
  [FEELING, -5],
  [COST_OF_BETTING, -7],
];

export const ANY_COACHING = anyOf(ADVISED_STEP, FEELING, COST_OF_BETTING, DEBUNKING, COACHING_TONE);

/** The points that make a sentence advice: few when its whole reply has no word of coaching. */
export const POINTS_OF_ADVICE = { amidCoaching: 13, bare: 5 };
