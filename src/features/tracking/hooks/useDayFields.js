import { LIMITS } from '#rules/vocabulary.js';
import { amountToText, readAmountField } from '@/shared/utils';
import { useRecord } from '@/storage';

const MIDDLE_MOOD = 3;

/**
 * A check-in's fields, for both sheets. `days` are the days that it may be for. Whatever the user has not
 * touched shows what that day already has, so that a bet is never counted twice.
 */
export function useDayFields({ days, edits, edit }) {
  const day = days.includes(edits.day) ? edits.day : days[0];
  const log = useRecord('dayLog', day);
  const mood = edits.mood ?? log?.mood ?? MIDDLE_MOOD;

  // A draft remembers what it was typed over. If the day holds something else by now, that is not lost:
  // its amount comes back, and its note goes in front of the typed one.
  const [loggedAmount, loggedNote] = [amountToText(log?.amountBet), log?.note ?? ''];
  const { amount: typedAmount, dayNote: typedNote = { text: loggedNote, over: loggedNote } } = edits;
  const amount =
    typedAmount?.over === loggedAmount && days.includes(typedAmount.day) ? typedAmount.text : loggedAmount;
  const note = typedNote.over === loggedNote ? typedNote.text : `${loggedNote}\n${typedNote.text}`.trim();

  function read(held) {
    const { amount: amountBet, error } = readAmountField(held ? '' : amount, {
      max: LIMITS.amount,
      optional: true,
    });
    return { amountError: error, dayLog: { date: day, held, amountBet, mood, note } };
  }

  return {
    days,
    log,
    read,
    day: { value: day, onChange: (value) => edit({ day: value }) },
    mood: { value: mood, onChange: (value) => edit({ mood: value }) },
    amount: { value: amount, onChangeText: (text) => edit({ amount: { text, over: loggedAmount, day } }) },
    note: { value: note, onChangeText: (text) => edit({ dayNote: { text, over: loggedNote } }) },
  };
}
