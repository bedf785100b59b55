import { ProfileScreen } from '@/features/account';
import { CoachSettingsCard } from '@/features/coach';
import { SubscriptionCard } from '@/features/subscription';
import { DailyReminderCard, SavingsGoalRow } from '@/features/tracking';

export const Profile = () => (
  <ProfileScreen
    savings={<SavingsGoalRow />}
    reminder={<DailyReminderCard />}
    coach={<CoachSettingsCard />}
    subscription={<SubscriptionCard />}
  />
);
