import dayjs from 'dayjs';
import { monthStartOf, shiftDay } from '#rules/days.js';
import { fromCents, toCents } from '#rules/money.js';
import { i18n } from '../copy';

/** Each currency with the region whose way of writing it we follow. */
export const CURRENCY_REGIONS = {
  EUR: '',
  CHF: '-CH',
  CAD: '-CA',
  GBP: '-GB',
  USD: '-US',
  AUD: '-AU',
  NZD: '-NZ',
};

// Making a formatter costs far more than using one.
const formatters = new Map();
function formatWith(locale, options, number) {
  const key = locale + JSON.stringify(options);
  if (!formatters.has(key)) formatters.set(key, new Intl.NumberFormat(locale, options));
  return formatters.get(key).format(number);
}

export const showMoney = (cents, currency) =>
  formatWith(
    i18n.language + (CURRENCY_REGIONS[currency] ?? ''),
    { style: 'currency', currency },
    fromCents(cents),
  );

export const currencySign = (currency) => showMoney(0, currency).replace(/[\d\s.,]/g, '');

export const showNumber = (number) => formatWith(i18n.language, { maximumFractionDigits: 1 }, number);

export const showPercent = (share) => formatWith(i18n.language, { style: 'percent' }, share);

/** A stored amount as the text of a field. */
export function amountToText(amount) {
  if (amount === null || amount === undefined) return '';
  const digits = Number.isInteger(amount) ? 0 : 2;
  return formatWith(i18n.language, { useGrouping: false, minimumFractionDigits: digits }, amount);
}

/** `style` names a pattern under `dates` in the copy. */
export function showDay(day, style) {
  const pattern = i18n.t(`dates.${style}`);
  // French writes "1er" before the name of a month.
  return dayjs(day).format(
    day.endsWith('-01') ? pattern.replace('D MMM', i18n.t('dates.firstOfMonth')) : pattern,
  );
}

/** 0 is Monday. */
export const showWeekday = (weekday, style) =>
  dayjs()
    .day(weekday + 1)
    .format(i18n.t(`dates.${style}`));

export const weekdayInitial = (weekday) => i18n.t('dates.initials')[weekday];

export const capitalise = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');

export const showDuration = (seconds) =>
  seconds < 60
    ? i18n.t('terms.seconds', { count: seconds })
    : i18n.t('terms.minutes', { count: Math.floor(seconds / 60) });

export function showWeek(weekStart) {
  const weekEnd = shiftDay(weekStart, 6);
  const start = monthStartOf(weekEnd) <= weekStart ? dayjs(weekStart).date() : showDay(weekStart, 'short');
  return `${start} – ${showDay(weekEnd, 'shortWithYear')}`;
}

export const showTakeaway = ({ key, count, total }) => i18n.t(`takeaways.${key}`, { count, total });

export const showGoal = ({ goal, quitStart, weeklySpend, currency }) =>
  i18n.t('account.profile.summary', {
    goal: i18n.t(`terms.goal.${goal}`),
    day: showDay(quitStart, 'full'),
    spend: showMoney(toCents(weeklySpend), currency),
  });
