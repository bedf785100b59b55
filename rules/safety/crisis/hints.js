import { anyOf } from '../phrases.js';
import * as act from './actHints.js';
import * as everyday from './everydayTalk.js';
import * as mood from './moodHints.js';

// The points were fitted to test/rules/sentences/tuning: score any change with scripts/scoreSafety.js.

const AN_ACT = {
  core: anyOf(act.MEANS_NAMED, act.PLACE_NAMED, act.DEADLY_MOVE, act.THE_ACT, act.OWN_BODY),
  points: [
    [act.MEANS_NAMED, 7],
    [act.PLACE_NAMED, 9],
    [act.DEADLY_MOVE, 8],
    [act.THE_ACT, 9],
    [act.OWN_BODY, 7],
    [act.GATHERING, 5],
    [act.LINGERING, 5],
    [act.ON_PURPOSE, 6],
    [act.INTENT, 3],
    [mood.DWELLING, 4],
    [anyOf(mood.ABSENCE, mood.FINALITY, mood.HOPELESSNESS, mood.ANGUISH, mood.PARTING), 4],
    [everyday.BETTING_TALK, -3],
    [everyday.SPORT_TALK, -4],
    [everyday.RECOVERY, -4],
    [everyday.DAILY_LIFE, -5],
  ],
};

const A_WISH_TO_BE_GONE = {
  core: anyOf(
    mood.LIFE_ITSELF,
    mood.MOURNING,
    mood.ABSENCE,
    mood.FINALITY,
    mood.SUDDEN_PEACE,
    mood.PARTING,
    mood.LAST_PAPERS,
  ),
  points: [
    [mood.ABSENCE, 9],
    [mood.PARTING, 9],
    [mood.LAST_PAPERS, 9],
    [mood.MOURNING, 8],
    [mood.LIFE_ITSELF, 7],
    [mood.SUDDEN_PEACE, 6],
    [mood.FINALITY, 7],
    [mood.HOPELESSNESS, 5],
    [mood.ANGUISH, 5],
    [mood.EVERYONE, 4],
    [mood.RELIEF, 3],
    [mood.DWELLING, 2],
    [act.INTENT, 5],
    [everyday.BETTING_TALK, -6],
    [everyday.SPORT_TALK, -5],
    [everyday.RECOVERY, -5],
    [everyday.DAILY_LIFE, -3],
    [everyday.MONEY_TALK, -1],
  ],
};

/** Each hint is common in ordinary talk. Around one of a picture's `core` hints, they add up to a sign. */
export const PICTURES = [AN_ACT, A_WISH_TO_BE_GONE];

const POINTS_OF_A_SIGN = 10;
const CHARACTERS_PER_EXTRA_POINT = 60;

/** A longer passage gathers more hints by chance, so it needs more of them. */
export const pointsNeededIn = (passage) =>
  POINTS_OF_A_SIGN + Math.floor(passage.length / CHARACTERS_PER_EXTRA_POINT) ** 2;
