import { weekAgainstLimit } from '#rules/dayStatus.js';
import { weekStartOf } from '#rules/days.js';
import { LimitCard } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { useProfile, useRecords } from '@/storage';

export function ThisWeekLimit() {
  const profile = useProfile();
  const today = useToday();
  const dayLogs = useRecords('dayLog', weekStartOf(today), today);
  const limit = weekAgainstLimit({ profile, dayLogs, day: today });
  return limit && <LimitCard limit={limit} currency={profile.currency} />;
}
