import { dayStatus } from '#rules/dayStatus.js';
import { listDays, weekStartOf } from '#rules/days.js';
import { useToday } from '@/shared/hooks';
import { useProfile, useRecords } from '@/storage';

/** The status of each day from `from` to `to`. */
export function useDayStatuses(from, to = from) {
  const profile = useProfile();
  const today = useToday();
  const dayLogs = useRecords('dayLog', weekStartOf(from), to);
  return listDays(from, to).map((day) => dayStatus({ profile, dayLogs, day, today }));
}
