import { useQuery } from '@tanstack/react-query';
import memoizeOne from 'memoize-one';
import { createContext, useContext, useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import { hasPro } from '#rules/entitlement.js';
import { useClock } from '@/shared/hooks/useClock';
import { usePreferences } from '@/shared/preferences';
import { entriesOf } from './records/queries';
import { useStoreInSight } from './useStoreInSight';

export const SessionContext = createContext(null);

// SOS also opens signed out, where these hooks read an empty store.
const NOBODY = createStore(() => ({ chunks: {} }));

export const useSession = () => useContext(SessionContext);

const usePeriods = (kind) =>
  useStoreInSight(useSession()?.records.state ?? NOBODY, ({ chunks }) => chunks[kind]);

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

function useRecordPart(kind, id, partOf) {
  const records = useSession()?.records;
  return useStoreInSight(records?.state ?? NOBODY, () => partOf(records?.read(kind, id) ?? null));
}

export const useRecord = (kind, id) => useRecordPart(kind, id, (record) => record);

export const useProfile = () => useRecord('profile', 'me');

export const useHasProfile = () => useRecordPart('profile', 'me', Boolean);

/** The country whose help lines are shown: the profile's, else the device's. */
export function useCountry() {
  const deviceCountry = usePreferences(({ country }) => country);
  return useRecordPart('profile', 'me', (profile) => profile?.country) ?? deviceCountry;
}

export const useDeviceValue = (name) =>
  useStore(useSession()?.values.state ?? NOBODY, (values) => values[name]);

export function useIsPro() {
  const entitlement = useDeviceValue('entitlement');
  return useClock(({ now }) => hasPro(entitlement, Date.parse(now)));
}

export const useAiConsent = () => useDeviceValue('aiConsent') === true;

export const useCoachStatus = () => useQuery(useSession().ai.statusQuery);
