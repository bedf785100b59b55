import { useDeferredValue, useEffect } from 'react';
import {
  Covered,
  Deferred,
  QuestionHost,
  ToastHost,
  answerQuestion,
  emptySheet,
  hideToast,
  useSheet,
} from '@/shared/components';
import { useHasProfile, useSession } from '@/storage';
import { LaterPart, useLater } from './LaterPart';

function UnderSheets({ children }) {
  const isSheetOpen = useDeferredValue(useSheet(({ isOpen }) => isOpen));
  const canShowSheet = useLater(({ parts }) => parts !== null);
  return <Covered isCovered={isSheetOpen && canShowSheet}>{children}</Covered>;
}

const Sheets = () => <LaterPart name="Sheets" isWaiting={useSheet(({ content }) => content !== null)} />;

const Messages = () => (
  <>
    <ToastHost />
    <QuestionHost />
  </>
);

export function Overlays({ children }) {
  const session = useSession();
  const hasProfile = useHasProfile();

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
