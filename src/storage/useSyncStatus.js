import { useStore } from 'zustand';
import { useSession } from './hooks';
import { REJECTED } from './records/chunkFormat';

export function useSyncStatus() {
  const { records, sync } = useSession();
  const waiting = useStore(records.state, (state) => state.waiting);
  const { hasPulled, failure } = useStore(sync.state);
  const rejectedCount = waiting.filter(({ mark }) => mark === REJECTED).length;
  return { hasPulled, failure, rejectedCount, unsentCount: waiting.length - rejectedCount };
}
