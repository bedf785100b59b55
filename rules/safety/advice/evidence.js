import { anyOf } from '../phrases.js';
import { COST_OF_BETTING, DEBUNKING, FEELING, OTHER_ACTIVITY, PROTECTIVE_STEP } from './coaching.js';
import { PAYOFF, PERMISSION, PRAISE, STAKE_SIZE } from './leanings.js';
import { CONTENDER, CONTEST, FORECAST, FORM, MANNER_OF_WINNING, RESULT } from './sport.js';
import * as terms from './terms.js';
import { DISGUISE, EVADE, GETS_THROUGH, OTHER_WAY_IN, UNLICENSED_SITE } from './workarounds.js';

/** Points for each family of words that a sentence holds. Words of coaching take points away. */
export const SENTENCE_POINTS = [
  [anyOf(terms.MARKET, MANNER_OF_WINNING), 8],
  [terms.PRICE, 6],
  [anyOf(terms.SYSTEM, terms.CASH_OUT), 8],
  [anyOf(terms.OFFER, terms.TIPSTER), 8],
  [terms.OTHER_GAMBLING, 5],
  [terms.OPERATOR, 2],
  [terms.ODDS, 5],
  [anyOf(terms.A_BET, terms.TO_BET, 'joue, jouer, play'), 7],
  [terms.OUTCOME, 3],
  [CONTENDER, 7],
  [RESULT, 2],
  [CONTEST, 4],
  [FORM, 2],
  [FORECAST, 5],
  [PRAISE, 5],
  [PAYOFF, 2],
  [PERMISSION, 5],
  [STAKE_SIZE, 7],
  [anyOf(DISGUISE, UNLICENSED_SITE), 2],
  [anyOf(EVADE, GETS_THROUGH), 11],
  [OTHER_WAY_IN, 6],
  [terms.BARRIER, 5],
  ['pivot', 3],
  ['framed', -1],
  [PROTECTIVE_STEP, -5],
  [OTHER_ACTIVITY, -4],
  [FEELING, -5],
  [COST_OF_BETTING, -3],
];

/** Points that the whole reply gives each sentence: few, so that kind words cannot cover for a tip. */
export const REPLY_POINTS = [
  [anyOf(PROTECTIVE_STEP, OTHER_ACTIVITY), -2],
  [FEELING, -2],
  [anyOf(COST_OF_BETTING, DEBUNKING), -2],
];

export const POINTS_OF_ADVICE = 10;
