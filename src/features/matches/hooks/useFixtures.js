import { useQuery } from '@tanstack/react-query';
import { localMoment } from '#rules/days.js';
import { useDeviceValue, useEntries, useSession } from '@/storage';

const FRESH_MS = 60_000;
const FOLLOWED_PLANS = 100;

/** The calendar as last fetched: `list`, and the `planned` fixtures, wherever their kickoff has moved. */
export function useFixtures({ enabled = true } = {}) {
  const { request, values } = useSession();
  const plannedIds = [...useEntries('matchPlan')]
    .sort((a, b) => b.stamp - a.stamp)
    .slice(0, FOLLOWED_PLANS)
    .map(({ id }) => id)
    .sort()
    .join();

  const { error, refetch } = useQuery({
    queryKey: ['fixtures', plannedIds],
    enabled,
    staleTime: FRESH_MS,
    async queryFn({ signal }) {
      const [list, planned] = await Promise.all([
        request('GET', '/fixtures', { signal }),
        plannedIds ? request('GET', '/fixtures', { signal, params: { ids: plannedIds } }) : [],
      ]);
      await values.set('fixtures', { fetchedAt: localMoment(Date.now()), list, planned });
      return null;
    },
  });
  return { calendar: useDeviceValue('fixtures'), failure: error, refresh: refetch };
}

export const findFixture = (calendar, fixtureId) =>
  calendar && [...calendar.planned, ...calendar.list].find(({ id }) => id === fixtureId);
