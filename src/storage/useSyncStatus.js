import { useStore } from 'zustand';
import { useSession } from './hooks';
import { REJECTED } from './records/chunkFormat';
import { useStoreInSight } from './useStoreInSight';

export function useSyncStatus() {
  const { records, sync } = useSession();
  const waiting = useStoreInSight(records.state, (state) => state.waiting);
  const { hasPulled, failure } = useStore(sync.state);
  const rejectedCount = waiting.filter(({ mark }) => mark === REJECTED).length;
  return { hasPulled, failure, rejectedCount, unsentCount: waiting.length - rejectedCount };
}
