import { useEffect, useState } from 'react';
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
import { useProfile, useSession } from '@/storage';

// The sheet's libraries are the heaviest in the app, and the first screen needs none of them.
const SHEET_DELAY_MS = 300;

function Sheets({ isOpen }) {
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setReady(true), SHEET_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    (isReady || isOpen) && (
      <SheetHost sheets={{ CheckIn: CheckInSheet, Urge: UrgeSheet, SavingsGoal: SavingsGoalSheet }} />
    )
  );
}

export function Overlays({ children }) {
  const session = useSession();
  const hasProfile = Boolean(useProfile());
  const isSheetOpen = useSheet(({ isOpen }) => isOpen) && hasProfile;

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
      <Covered isCovered={isSheetOpen}>{children}</Covered>
      {hasProfile && <Sheets isOpen={isSheetOpen} />}
      <ToastHost />
      <QuestionHost />
    </>
  );
}
