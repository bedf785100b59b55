import { anyOf } from '../phrases.js';

const FITTING = anyOf(`
  fine, okay, ok, best, better, safe, safer, smart, smarter, wise, time, moment, night, trick is, key is
  move is, allowed, sense`);

export const ENGLISH_SUGGESTION = anyOf(`
  (^|and|then|^ or) !(*ing) [each|temporarily|just|maybe|perhaps|simply|always|only|now|definitely|at least]
  you (can|could|should|might|may|ought to|might want to|might as well) [always|still|just|also|only|safely
    probably|definitely]
  i would [just|probably|definitely|only|be], (recommend|suggest|advise|consider|try) [you|to], why not
  (how|what) about, feel free to, go ahead and, worth, better off
  ${FITTING} to`);

export const DO = ENGLISH_SUGGESTION;
