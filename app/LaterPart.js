import { createElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Failure } from '@/shared/api/failure';
import { Page, StatusView, showFailure } from '@/shared/components';

const RETRY_MS = 2000;

/** `parts` is what `later/parts.js` exports, or null until it has loaded. */
export const useLater = create(() => ({ parts: null }));

// A phone holds all of its code, but a browser has to download this.
const loadParts = () =>
  import('./later/parts').then(
    (parts) => useLater.setState({ parts }),
    () => {
      showFailure(new Failure('offline'));
      setTimeout(loadParts, RETRY_MS);
    },
  );

/** Starts as the first screen begins to draw, so that the download runs beside it. */
export function useLoadLaterParts() {
  useState(loadParts);
}

/** A tap interrupts its first drawing, unless the user `isWaiting` for it. */
export function LaterPart({ name, isWaiting }) {
  const { parts } = useLater();
  const isDue = useDeferredValue(parts !== null, false) || isWaiting;
  return parts && isDue && createElement(parts[name]);
}

function LoadingPage(header) {
  const { t } = useTranslation();
  return (
    <Page {...header}>
      <StatusView title={t('common.loading')} />
    </Page>
  );
}

export const laterScreen = (name, header) =>
  function LaterScreen(props) {
    const { parts } = useLater();
    return parts ? createElement(parts[name], props) : <LoadingPage {...header} />;
  };
