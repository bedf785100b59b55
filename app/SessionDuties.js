import { useArticles } from '@/features/articles';
import { useMatchReminders } from '@/features/matches';
import { useEntitlementUpdates } from '@/features/subscription';
import { useDailyReminder } from '@/features/tracking';
import { useCoachStatus, useSession, useSyncTriggers } from '@/storage';

/** What goes on for a signed-in user whichever screen is open. */
export function SessionDuties() {
  useSyncTriggers(useSession());
  useEntitlementUpdates();
  useCoachStatus();
  useArticles();
  useDailyReminder();
  useMatchReminders();
  return null;
}
