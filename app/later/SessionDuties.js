import { useArticles } from '@/features/articles';
import { useMatchReminders } from '@/features/matches';
import { useEntitlementUpdates } from '@/features/subscription';
import { useDailyReminder } from '@/features/tracking';
import { useCoachStatus, useSession, useSyncTriggers } from '@/storage';

// Apart, since each check-in draws it again.
function DailyReminder() {
  useDailyReminder();
  return null;
}

/** What goes on for a signed-in user whichever screen is open. */
export function SessionDuties() {
  useSyncTriggers(useSession());
  useEntitlementUpdates();
  useCoachStatus();
  useArticles();
  useMatchReminders();
  return <DailyReminder />;
}
