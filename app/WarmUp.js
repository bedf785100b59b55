import { useEffect } from 'react';
import { RECORD_SCHEMAS } from '#rules/records.js';
import { SosScreen } from '@/features/sos';
import { HistoryScreen } from '@/features/tracking';
import { Rehearsal } from '@/shared/components';

/** Just after launch, gets ready what a bad moment needs: SOS, a first save, and the history. */
export function WarmUp() {
  useEffect(() => {
    RECORD_SCHEMAS.urge.safeParse({ at: '', intensity: 0, trigger: '' });
  }, []);

  return (
    <Rehearsal>
      <SosScreen />
      <HistoryScreen />
    </Rehearsal>
  );
}
