import { dayIn, zoneOf } from '../zones.js';
import { languageOf } from '../http/language.js';

/** Who is asking, in what language, and what day it is for them. */
export function callerOf(req, at) {
  const zone = zoneOf(req);
  return { userId: req.userId, language: languageOf(req), zone, at, today: dayIn(at, zone) };
}
