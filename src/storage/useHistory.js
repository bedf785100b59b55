import { useMemo } from 'react';
import { shiftDay } from '#rules/days.js';
import { useToday } from '@/shared/hooks';
import { useProfile, useRecords } from './hooks';

/** What `rules/weekReport.js` reads, for the `weeks` that end with the one of `weekStart`. */
export function useHistory(weekStart, weeks = 1) {
  const [from, to] = [shiftDay(weekStart, -7 * (weeks - 1)), shiftDay(weekStart, 6)];
  const profile = useProfile();
  const dayLogs = useRecords('dayLog', from, to);
  const urges = useRecords('urge', from, to);
  const breathingSessions = useRecords('breathingSession', from, to);
  const today = useToday();
  return useMemo(
    () => ({ profile, dayLogs, urges, breathingSessions, today }),
    [profile, dayLogs, urges, breathingSessions, today],
  );
}
