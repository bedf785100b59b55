import dayjs from 'dayjs';

const TRIAL_DAYS = 7;
const GRACE_DAYS = 16;

export const PRODUCTS = [
  { productId: 'tiensbon.pro.monthly', period: 'month', price: 7.99, currency: 'EUR' },
  { productId: 'tiensbon.pro.yearly', period: 'year', price: 49.99, currency: 'EUR' },
];

const after = (time, count, unit) => dayjs(time).add(count, unit).toDate();
const periodOf = (id) => PRODUCTS.find(({ productId }) => productId === id).period;
const paidPeriod = (from, productId) => ({ state: 'active', expiresAt: after(from, 1, periodOf(productId)) });

/** Nothing renews by itself here: a period that runs out with no `renew` event has expired. */
export const stateAt = ({ state, expiresAt }, now) => (expiresAt && expiresAt <= now ? 'expired' : state);

export const offersFor = ({ state }) =>
  PRODUCTS.map((product) => ({ ...product, trialDays: state === 'none' ? TRIAL_DAYS : 0 }));

/** The state and end date that each event leaves a store account with. */
export const STORE_EVENTS = {
  purchase(account, now) {
    if (account.state === 'none') return { state: 'trial', expiresAt: after(now, TRIAL_DAYS, 'day') };
    // Buying during a subscription only changes what it renews into.
    return stateAt(account, now) === 'expired' ? paidPeriod(now, account.productId) : account;
  },
  renew: ({ expiresAt, productId }, now) => paidPeriod(Math.max(now, expiresAt), productId),
  grace: (account, now) => ({ state: 'grace', expiresAt: after(now, GRACE_DAYS, 'day') }),
  expire: (account, now) => ({ state: 'expired', expiresAt: now }),
};
