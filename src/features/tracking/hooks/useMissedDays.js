import { useMemo } from 'react';
import { CATCH_UP_DAYS, dayToCheckIn, missedDays } from '#rules/checkIn.js';
import { dayOfUrge, shiftDay } from '#rules/days.js';
import { useClock, useToday } from '@/shared/hooks';
import { useDeviceValue, useProfile, useRecords } from '@/storage';

export function useDayToCheckIn() {
  const { quitStart } = useProfile();
  const today = useToday();
  const dayLogs = useRecords('dayLog', shiftDay(today, -1), today);
  return useClock(({ now }) => dayToCheckIn({ quitStart, dayLogs, now }));
}

/** The days to catch up on, and those of them that no bet urge keeps from being `holdable`. */
export function useMissedDays() {
  const { quitStart } = useProfile();
  const today = useDayToCheckIn();
  const from = shiftDay(today, -CATCH_UP_DAYS);
  const dayLogs = useRecords('dayLog', from, today);
  const urges = useRecords('urge', from, today);
  const skippedUntil = useDeviceValue('catchUpSkippedUntil') ?? '';
  return useMemo(() => {
    const days = missedDays({ quitStart, dayLogs, today }).filter((day) => day > skippedUntil);
    const betDays = new Set(urges.filter(({ outcome }) => outcome === 'bet').map(dayOfUrge));
    return { days, holdable: days.filter((day) => !betDays.has(day)) };
  }, [quitStart, dayLogs, urges, today, skippedUntil]);
}
