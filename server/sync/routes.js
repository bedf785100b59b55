import compression from 'compression';
import { Router } from 'express';
import { z } from 'zod/v3';
import { LIMITS } from '#rules/vocabulary.js';
import { tokenHashOf } from '../accounts/sessions.js';
import { BODY_BYTES, bodyLength, jsonBody } from '../http/body.js';
import { parseInput } from '../http/input.js';
import { cursorField } from './cursor.js';
import { exchangeChanges } from './exchange.js';

const SYNC_BODY_BYTES = 5 * 1024 * 1024;
const compress = compression();

// A change needs a kind and an id to be named in `rejected`. The rest is checked record by record.
const namedChange = z.object({ kind: z.string(), id: z.string() }).passthrough();
const syncRequest = z.object({
  cursor: cursorField,
  changes: z
    .custom((changes) => !(changes?.length > LIMITS.changesPerSync), 'too_many')
    .pipe(z.array(namedChange)),
});

/** The statement that writes also checks the session, so `requireSession` runs only off the usual path. */
export function syncRoutes({ db, now, requireSession }) {
  const requireSessionIfLarge = (req, res, next) =>
    bodyLength(req) > BODY_BYTES ? requireSession(req, res, next) : next();

  // As on every other route, a 401 comes before a 400.
  const requireSessionIfInvalid = (error, req, res, next) =>
    error.status === 400 ? requireSession(req, res, () => next(error)) : next(error);

  async function sync(req, res) {
    const answer = await exchangeChanges(db, tokenHashOf(req), parseInput(syncRequest, req.body), now());
    if (answer.changes.length === 0) res.json(answer);
    else compress(req, res, () => res.json(answer));
  }

  return Router().post(
    '/sync',
    requireSessionIfLarge,
    jsonBody(SYNC_BODY_BYTES),
    sync,
    requireSessionIfInvalid,
  );
}
