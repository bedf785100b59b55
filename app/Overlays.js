import { useDeferredValue, useEffect, useState } from 'react';
import { dayOf } from '#rules/days.js';
import { CheckInSheet, SavingsGoalSheet, UrgeSheet } from '@/features/tracking';
import {
  Covered,
  Deferred,
  QuestionHost,
  SheetHost,
  ToastHost,
  answerQuestion,
  emptySheet,
  hideToast,
  useSheet,
} from '@/shared/components';
import { useClock, useHasElapsed } from '@/shared/hooks';
import { usePreferences } from '@/shared/preferences';
import { useProfile, useSession } from '@/storage';

// The sheet's libraries are the heaviest in the app, and the first screen needs none of them.
const SHEET_DELAY_MS = 300;

function TrackingSheets() {
  const [sheets] = useState(() => {
    const openedAt = useClock.getState().now;
    return {
      CheckIn: { Form: CheckInSheet, likelyParams: { openedAt, day: dayOf(openedAt), didBet: true } },
      Urge: { Form: UrgeSheet, likelyParams: { openedAt } },
      SavingsGoal: { Form: SavingsGoalSheet },
    };
  });
  return <SheetHost sheets={sheets} />;
}

function Sheets() {
  // A form drawn ahead is asleep, and would not hear of a new language.
  const language = usePreferences((preferences) => preferences.language);
  const isWanted = useSheet(({ content }) => content !== null);
  return (useHasElapsed(SHEET_DELAY_MS) || isWanted) && <TrackingSheets key={language} />;
}

function UnderSheets({ children }) {
  const isSheetOpen = useDeferredValue(useSheet(({ isOpen }) => isOpen));
  return <Covered isCovered={isSheetOpen}>{children}</Covered>;
}

const Messages = () => (
  <>
    <ToastHost />
    <QuestionHost />
  </>
);

export function Overlays({ children }) {
  const session = useSession();
  const hasProfile = Boolean(useProfile());

  // Nothing of one account stays on screen for the next.
  useEffect(
    () => () => {
      emptySheet();
      hideToast();
      answerQuestion();
    },
    [session],
  );

  return (
    <>
      <UnderSheets>{children}</UnderSheets>
      {hasProfile && <Sheets />}
      <Deferred>
        <Messages />
      </Deferred>
    </>
  );
}
