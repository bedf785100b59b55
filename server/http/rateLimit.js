import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { sha256 } from '../hash.js';
import { ApiError } from './errors.js';

export const rateLimited = (msToWait) =>
  new ApiError(429, 'rate_limited', { retryAfter: Math.max(1, Math.ceil(msToWait / 1000)) });

/**
 * `limit({name, points, seconds})` is a middleware that counts by account, or by network before
 * sign-in. Its `consume(subject)` counts anything else, and `refund(subject)` gives the point back.
 */
export const createLimit =
  (db) =>
  ({ name, points, seconds }) => {
    const limiter = new RateLimiterPostgres({
      storeClient: db,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points,
      duration: seconds,
    });

    const consume = (subject) =>
      limiter.consume(sha256(subject)).catch((refusal) => {
        throw refusal instanceof RateLimiterRes ? rateLimited(refusal.msBeforeNext) : refusal;
      });
    const refund = (subject) => limiter.reward(sha256(subject));

    async function middleware(req, res, next) {
      await consume(req.userId ?? req.ip);
      next();
    }
    return Object.assign(middleware, { consume, refund });
  };
