import { useQuery } from '@tanstack/react-query';
import memoizeOne from 'memoize-one';
import { createContext, useCallback, useContext, useMemo, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { hasPro } from '#rules/entitlement.js';
import { useClock } from '@/shared/hooks/useClock';
import { usePreferences } from '@/shared/preferences';
import { entriesOf } from './records/queries';

export const SessionContext = createContext(null);

// SOS also opens signed out, where these hooks read an empty store.
const NOBODY = createStore(() => ({ chunks: {} }));

export const useSession = () => useContext(SessionContext);

const usePeriods = (kind) => useStore(useSession()?.records.state ?? NOBODY, ({ chunks }) => chunks[kind]);

/** `{id, data}` for each record of a kind, or for those of a span of days, in no order. */
export function useEntries(kind, from, to) {
  const periods = usePeriods(kind);
  return useMemo(() => entriesOf(kind, periods, from, to), [kind, periods, from, to]);
}

/** Like `useEntries`, with the data alone, as `rules/` takes it. */
export function useRecords(kind, from, to) {
  const entries = useEntries(kind, from, to);
  return useMemo(() => entries.map(({ data }) => data), [entries]);
}

const allDayLogs = memoizeOne((periods) => entriesOf('dayLog', periods).map(({ data }) => data));

/** Every check-in, as one array that all callers share. */
export const useDayLogs = () => allDayLogs(usePeriods('dayLog'));

export function useRecord(kind, id) {
  const records = useSession()?.records;
  return useStore(records?.state ?? NOBODY, () => records?.read(kind, id) ?? null);
}

export const useProfile = () => useRecord('profile', 'me');

/** The country whose help lines are shown: the profile's, else the device's. */
export function useCountry() {
  const deviceCountry = usePreferences(({ country }) => country);
  return useProfile()?.country ?? deviceCountry;
}

export const useDeviceValue = (name) =>
  useStore(useSession()?.values.state ?? NOBODY, (values) => values[name]);

export function useIsPro() {
  const entitlement = useDeviceValue('entitlement');
  return useClock(({ now }) => hasPro(entitlement, Date.parse(now)));
}

export const useAiConsent = () => useDeviceValue('aiConsent') === true;

export const useCoachStatus = () => useQuery(useSession().ai.statusQuery);

/**
 * What the user has changed in a form, kept while the session lasts so that closing the form loses nothing.
 * Returns `[edits, edit, discard]`; `preset` overrides a kept draft when the form opens.
 * `edit` takes a patch or, after a wait, a function of the latest edits.
 */
export function useDraft(key, preset) {
  const { drafts } = useSession();
  const [edits, setEdits] = useState(() => ({ ...drafts.get(key), ...preset }));
  const edit = useCallback(
    (change) => {
      const patch = typeof change === 'function' ? change(drafts.get(key) ?? {}) : change;
      drafts.set(key, { ...drafts.get(key), ...patch });
      setEdits((current) => ({ ...current, ...patch }));
    },
    [drafts, key],
  );
  const discard = useCallback(() => drafts.delete(key), [drafts, key]);
  return [edits, edit, discard];
}
