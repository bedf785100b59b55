import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { mentionsSelfHarm } from '#rules/safety/selfHarm.js';
import { showFailure } from '@/shared/components';
import { useTask } from '@/shared/hooks';
import { useSession } from '@/storage';

/** The chat changes only once a reply has come; until then the text is `pending`. */
export function useSendMessage() {
  const { ai, chat, values } = useSession();
  const [pending, setPending] = useState(null);
  const unanswered = useRef(null);
  const noteCrisis = () => values.set('crisisSeenAt', Date.now()).catch(showFailure);

  const task = useTask(async ({ topic, text, onFailure }) => {
    // Before consent, quota and network: none of them may stand between the user and these lines.
    if (mentionsSelfHarm(text)) noteCrisis();
    // The same id on a retry, so that a reply lost on its way back costs nothing more.
    const message = {
      id: unanswered.current?.text === text ? unanswered.current.id : randomUUID(),
      topic,
      text,
    };
    unanswered.current = message;
    setPending(text);
    try {
      const { id, at, text: reply, crisis, proposal } = await ai.ask('/coach/messages', message);
      unanswered.current = null;
      const exchange = [
        { ...message, role: 'user', at },
        { id, role: 'assistant', topic, text: reply, at, crisis, proposal },
      ];
      await chat.add(exchange).catch(showFailure);
    } catch (failure) {
      if (failure.body?.crisis) noteCrisis();
      onFailure();
      throw failure;
    } finally {
      setPending(null);
    }
  });

  return { send: task.run, pending, failure: task.failure };
}
