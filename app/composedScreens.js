import { DamageNotice, ProfileScreen } from '@/features/account';
import { CoachSettingsCard } from '@/features/coach';
import { ProgrammeRow } from '@/features/programme';
import { SundayReportRow } from '@/features/report';
import { SubscriptionCard, TrialNotice } from '@/features/subscription';
import { DailyReminderCard, HomeScreen, SavingsGoalRow } from '@/features/tracking';
import { WeekPlanRow } from '@/features/weekPlan';

// The two screens that show several features get their parts here, so that no feature imports another.

export const Home = () => (
  <HomeScreen
    notices={
      <>
        <DamageNotice />
        <TrialNotice />
        <SundayReportRow />
      </>
    }
    cards={
      <>
        <ProgrammeRow />
        <WeekPlanRow />
      </>
    }
  />
);

export const Profile = () => (
  <ProfileScreen
    savings={<SavingsGoalRow />}
    reminder={<DailyReminderCard />}
    coach={<CoachSettingsCard />}
    subscription={<SubscriptionCard />}
  />
);
