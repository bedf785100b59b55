import { readAmount } from '#rules/amounts.js';
import { fromCents } from '#rules/money.js';
import { i18n } from '../copy';
import { showNumber } from './format';

/** A field's text as `{amount}`, or `{error}` with the cause in the user's language. */
export function readAmountField(text, { max, optional = false }) {
  const { cents, problem } = readAmount(text, i18n.language);
  if (problem === 'empty' && optional) return { amount: null };
  if (!problem && fromCents(cents) <= max) return { amount: fromCents(cents) };
  return { error: i18n.t(`fields.amount.${problem ?? 'tooLarge'}`, { max: showNumber(max) }) };
}
