import { useState } from 'react';
import { dayOf } from '#rules/days.js';
import { CheckInSheet, SavingsGoalSheet, UrgeSheet } from '@/features/tracking';
import { SheetHost } from '@/shared/components/overlays/SheetHost';
import { useClock } from '@/shared/hooks';
import { usePreferences } from '@/shared/preferences';

function TrackingSheets() {
  const [sheets] = useState(() => {
    const openedAt = useClock.getState().now;
    return {
      CheckIn: {
        Form: CheckInSheet,
        likelyParams: { openedAt, day: dayOf(openedAt), didBet: true, isNow: true },
      },
      Urge: { Form: UrgeSheet, likelyParams: { openedAt } },
      DatedUrge: { Form: UrgeSheet, likelyParams: { openedAt, day: dayOf(openedAt) } },
      SavingsGoal: { Form: SavingsGoalSheet },
    };
  });
  return <SheetHost sheets={sheets} />;
}

// A form drawn ahead is asleep, and would not hear of a new language.
export const Sheets = () => <TrackingSheets key={usePreferences(({ language }) => language)} />;
