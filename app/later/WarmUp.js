import { useEffect } from 'react';
import { RECORD_SCHEMAS } from '#rules/records.js';
import { SosScreen } from '@/features/sos/launch';
import { HistoryScreen } from '@/features/tracking';
import { Rehearsal } from '@/shared/components';
import { useSession } from '@/storage';

/** Just after launch, gets ready what a bad moment needs: SOS, a first save, the chat and the history. */
export function WarmUp() {
  const { chat } = useSession();
  useEffect(() => {
    RECORD_SCHEMAS.urge.safeParse({ at: '', intensity: 0, trigger: '' });
    // A failed read is tried again when the chat opens.
    chat.load().catch(() => {});
  }, [chat]);

  return (
    <Rehearsal>
      <SosScreen />
      <HistoryScreen />
    </Rehearsal>
  );
}
