import { createElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CoachTab } from '@/features/coach';
import { MatchPlanScreen, MatchesTab } from '@/features/matches';
import { ProgrammeDayScreen, ProgrammeScreen } from '@/features/programme';
import { ProGate } from '@/features/subscription';
import { WeekPlanScreen } from '@/features/weekPlan';

/** A screen behind the Pro gate. `getScreen` keeps its code unloaded until it is opened. */
function withPro(getScreen, titleKey, header) {
  return function ProScreen(props) {
    const { t } = useTranslation();
    return (
      <ProGate title={t(titleKey)} {...header}>
        {createElement(getScreen(), props)}
      </ProGate>
    );
  };
}

export const Coach = withPro(() => CoachTab, 'terms.tabs.Coach');
export const Matches = withPro(() => MatchesTab, 'terms.tabs.Matches');
export const MatchPlan = withPro(() => MatchPlanScreen, 'matches.plan.title', { back: true });
export const Programme = withPro(() => ProgrammeScreen, 'programme.title', { back: true });
export const ProgrammeDay = withPro(() => ProgrammeDayScreen, 'programme.title', { back: true });
export const WeekPlan = withPro(() => WeekPlanScreen, 'weekPlan.title', { back: true });
