import express from 'express';
import { ApiError } from './errors.js';

export const BODY_BYTES = 100 * 1024;

/** Parses a JSON body. Another type is refused: read as no body, it could mean something else. */
export function jsonBody(limit = BODY_BYTES) {
  const parse = express.json({ limit });
  return (req, res, next) =>
    parse(req, res, (error) => {
      const isUnread = req.body === undefined && bodyLength(req) > 0;
      next(error ?? (isUnread ? new ApiError(415, 'unsupported_media_type') : undefined));
    });
}

/** What the request announces. A streamed or compressed body could be of any length. */
export const bodyLength = ({ headers }) =>
  headers['transfer-encoding'] || headers['content-encoding']
    ? Infinity
    : Number(headers['content-length'] ?? 0);
