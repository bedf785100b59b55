import { useTask } from '@/shared/hooks';
import { openScreen } from '@/shared/navigation';
import { useSession } from './hooks';

/** A task that asks the AI for a plan. Without consent it opens the consent screen and sends nothing. */
export function useAiDraft(body, onDraft) {
  const { ai } = useSession();
  return useTask(() =>
    ai.ask('/plans/draft', body).then(onDraft, (failure) => {
      if (failure.code !== 'consent_required') throw failure;
      openScreen('Consent');
    }),
  );
}
