import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { sha256 } from '../hash.js';
import { ApiError } from './errors.js';

export const rateLimited = (msToWait) =>
  new ApiError(429, 'rate_limited', { retryAfter: Math.max(1, Math.ceil(msToWait / 1000)) });

// One subscriber holds a whole IPv6 /64. Behind a proxy, the address is whatever text it sent.
function networkOf({ ip = '' }) {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** Drops every count kept for an address or an account. */
export const forgetLimits = (client, subject) =>
  client.query("DELETE FROM rate_limits WHERE key LIKE '%:' || $1", [sha256(subject)]);

/**
 * `limit({name, points, seconds})` is a middleware that counts by account, or by network before
 * sign-in. Its `consume(subject)` counts anything else; `refund` gives one point back, and `reset` all.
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
    const reset = (subject) => limiter.delete(sha256(subject));

    async function middleware(req, res, next) {
      await consume(req.userId ?? networkOf(req));
      next();
    }
    return Object.assign(middleware, { consume, refund, reset });
  };
