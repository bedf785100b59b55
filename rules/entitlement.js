import { toCents } from './money.js';

/** How long Pro outlasts `expiresAt` while the store or the server can't be asked. */
const UNCONFIRMED_PRO_MS = 72 * 3_600_000;

export const hasPro = (entitlement, now) =>
  Boolean(entitlement?.pro) && now < Date.parse(entitlement.expiresAt) + UNCONFIRMED_PRO_MS;

/** The share saved by paying yearly, rounded down so that it is never overstated. */
export function yearlySaving(offers) {
  const [month, year] = ['month', 'year'].map((period) => offers.find((offer) => offer.period === period));
  if (!month || !year || month.currency !== year.currency) return 0;
  const twelveMonths = 12 * toCents(month.price);
  return Math.max(0, Math.floor((100 * (twelveMonths - toCents(year.price))) / twelveMonths)) / 100;
}
