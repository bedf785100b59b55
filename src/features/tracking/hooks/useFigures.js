import memoizeOne from 'memoize-one';
import { useDeferredValue } from 'react';
import { centsNotWagered } from '#rules/money.js';
import { streakFigures } from '#rules/streak.js';
import { useToday } from '@/shared/hooks';
import { useDayLogs, useProfile } from '@/storage';

// Several cards ask, and one pass over the history answers them all.
const figuresOf = memoizeOne((profile, dayLogs, today) => {
  const history = { ...profile, dayLogs, today };
  return { ...streakFigures(history), cents: centsNotWagered(history) };
});

/** The streak's figures, and the money not wagered in `cents`. A save shows first, and they follow. */
export const useFigures = () =>
  figuresOf(useDeferredValue(useProfile()), useDeferredValue(useDayLogs()), useToday());
