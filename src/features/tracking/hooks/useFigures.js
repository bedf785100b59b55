import { useMemo } from 'react';
import { centsNotWagered } from '#rules/money.js';
import { streakFigures } from '#rules/streak.js';
import { useToday } from '@/shared/hooks';
import { useProfile, useRecords } from '@/storage';

/** The streak's figures, and the money not wagered in `cents`. */
export function useFigures() {
  const { quitStart, weeklySpend } = useProfile();
  const dayLogs = useRecords('dayLog');
  const today = useToday();
  return useMemo(() => {
    const history = { quitStart, weeklySpend, dayLogs, today };
    return { ...streakFigures(history), cents: centsNotWagered(history) };
  }, [quitStart, weeklySpend, dayLogs, today]);
}
