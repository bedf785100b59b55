import { LIMITS } from '#rules/vocabulary.js';
import { amountToText, readAmountField } from '@/shared/utils';
import { useRecord } from '@/storage';

const MIDDLE_MOOD = 3;

/**
 * A check-in's fields, for both sheets. `days` are the days that it may be for. Whatever the user has not
 * touched shows what that day already has, so that a bet is never counted twice.
 */
export function useDayFields({ days, edits }) {
  const day = days.includes(edits.day) ? edits.day : days[0];
  const log = useRecord('dayLog', day);
  const amount = edits.amount ?? amountToText(log?.amountBet);
  const mood = edits.mood ?? log?.mood ?? MIDDLE_MOOD;

  function read({ held, note = log?.note }) {
    const { amount: amountBet, error } = readAmountField(held ? '' : amount, {
      max: LIMITS.amount,
      optional: true,
    });
    return { amountError: error, dayLog: { date: day, held, amountBet, mood, note } };
  }

  return { days, day, log, amount, mood, read };
}
