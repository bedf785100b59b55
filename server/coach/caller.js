import { dayIn, isTimeZone } from '../fixtures/zones.js';
import { languageOf } from '../http/language.js';

/** Who is asking, in what language, and what day it is for them. */
export function callerOf(req, at) {
  const named = req.get('X-Time-Zone');
  // A zone that this server doesn't know is no reason to keep someone from the coach.
  const zone = isTimeZone(named) ? named : 'UTC';
  return { userId: req.userId, language: languageOf(req), zone, at, today: dayIn(at, zone) };
}
