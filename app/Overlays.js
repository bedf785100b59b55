import { useDeferredValue, useEffect } from 'react';
import { CheckInSheet, SavingsGoalSheet, UrgeSheet } from '@/features/tracking';
import {
  Covered,
  QuestionHost,
  SheetHost,
  ToastHost,
  answerQuestion,
  emptySheet,
  hideToast,
  useSheet,
} from '@/shared/components';
import { useHasElapsed } from '@/shared/hooks';
import { useProfile, useSession } from '@/storage';

// The sheet's libraries are the heaviest in the app, and the first screen needs none of them.
const SHEET_DELAY_MS = 300;

const SHEETS = { CheckIn: () => CheckInSheet, Urge: () => UrgeSheet, SavingsGoal: () => SavingsGoalSheet };

function Sheets() {
  const isWanted = useSheet(({ content }) => content !== null);
  return (useHasElapsed(SHEET_DELAY_MS) || isWanted) && <SheetHost sheets={SHEETS} />;
}

function UnderSheets({ children }) {
  const isSheetOpen = useDeferredValue(useSheet(({ isOpen }) => isOpen));
  return <Covered isCovered={isSheetOpen}>{children}</Covered>;
}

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
      <ToastHost />
      <QuestionHost />
    </>
  );
}
