import { DamageNotice } from '@/features/account/launch';
import { ProgrammeRow } from '@/features/programme/launch';
import { SundayReportRow } from '@/features/report/launch';
import { TrialNotice } from '@/features/subscription/launch';
import { HomeScreen } from '@/features/tracking/launch';
import { WeekPlanRow } from '@/features/weekPlan/launch';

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
