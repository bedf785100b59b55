import { isDatabaseOutage } from '../db/outage.js';

/** Thrown by a route to answer `{error: code, ...extra}`. */
export class ApiError extends Error {
  constructor(status, code, extra = {}) {
    super(code);
    this.status = status;
    this.code = code;
    this.extra = extra;
  }
}

// What Express and its body parser refuse by themselves.
const REFUSALS = { 404: 'not_found', 413: 'body_too_large', 415: 'unsupported_media_type' };

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.type === 'entity.parse.failed') {
    return new ApiError(400, 'invalid_input', { fields: { body: 'invalid_json' } });
  }
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(error.status, REFUSALS[error.status] ?? 'bad_request');
  }
  return isDatabaseOutage(error)
    ? new ApiError(503, 'database_unavailable')
    : new ApiError(500, 'internal_error');
}

export const answerError = (log) => (error, req, res, next) => {
  if (res.headersSent) return next(error);
  const { status, code, extra } = toApiError(error);
  if (status >= 500 && !(error instanceof ApiError)) {
    log.error({ err: error, method: req.method, route: req.route?.path }, code);
  }
  if (status === 401) res.set('WWW-Authenticate', 'Bearer');
  if (extra.retryAfter) res.set('Retry-After', String(extra.retryAfter));
  res.status(status).json({ error: code, ...extra });
};
