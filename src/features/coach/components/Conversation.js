import { useEffect } from 'react';
import { COACH_TOPICS, LIMITS } from '#rules/vocabulary.js';
import { FailureNotice } from '@/shared/components';
import { useAnnouncement, useNow, useValidation } from '@/shared/hooks';
import { textError } from '@/shared/utils';
import { useCoachStatus, useDraft } from '@/storage';
import { useSendMessage } from '../hooks/useSendMessage';
import { UserBubble, WaitingBubble } from './Bubbles';
import { ChatSafety } from './ChatSafety';
import { ChatStatusLine } from './ChatStatusLine';
import { MessageComposer } from './MessageComposer';
import { ProposalCard } from './ProposalCard';
import { QuotaCard } from './QuotaCard';
import { Starters } from './Starters';
import { Transcript } from './Transcript';

const UNDER_WAY_MS = 3_600_000;

export function Conversation({ messages, chosenTopic, onTopic }) {
  const now = Date.parse(useNow());
  const { data: status, error: statusFailure, refetch } = useCoachStatus();
  const { send, pending, failure } = useSendMessage();
  const [{ text = '' }, edit] = useDraft('coach');
  const { errors, validate } = useValidation(() => ({
    value: text.trim(),
    errors: { text: textError(text, LIMITS.coachMessage) },
  }));

  const last = now - Date.parse(messages.at(-1)?.at) < UNDER_WAY_MS ? messages.at(-1) : null;
  const topic = chosenTopic ?? last?.topic ?? COACH_TOPICS[0];
  useAnnouncement(last?.text);

  const hasQuotaReturned = now >= Date.parse(status?.resetsAt);
  const isQuotaSpent = status?.remaining === 0 && !hasQuotaReturned;
  useEffect(() => {
    if (hasQuotaReturned) refetch();
  }, [hasQuotaReturned, refetch]);

  function say(sentTopic, sentText) {
    onTopic(sentTopic);
    // Back in the composer, ahead of whatever was typed during the wait.
    const onFailure = () =>
      edit((latest) => ({ text: [...new Set([sentText, latest.text])].filter(Boolean).join('\n') }));
    send({ topic: sentTopic, text: sentText, onFailure });
  }
  function sendTyped() {
    const typed = validate();
    if (!typed || pending) return;
    edit({ text: '' });
    say(topic, typed);
  }

  function afterMessages() {
    if (pending) {
      return (
        <>
          <UserBubble text={pending} />
          <WaitingBubble />
        </>
      );
    }
    if (isQuotaSpent) return <QuotaCard resetsAt={status.resetsAt} />;
    if (failure) return <FailureNotice failure={failure} onRetry={sendTyped} />;
    if (statusFailure) return <FailureNotice failure={statusFailure} onRetry={refetch} />;
    return last?.topic !== topic && <Starters topics={last ? [topic] : COACH_TOPICS} onStart={say} />;
  }

  return (
    <>
      <ChatSafety messages={messages} typed={text} />
      <Transcript messages={messages} pending={pending}>
        {last && !pending && <ProposalCard message={last} />}
        {afterMessages()}
      </Transcript>
      <ChatStatusLine topic={topic} onTopic={onTopic} status={status} />
      <MessageComposer
        text={text}
        error={errors.text}
        canSend={!pending && text.trim() !== ''}
        onChangeText={(typed) => edit({ text: typed })}
        onSend={sendTyped}
      />
    </>
  );
}
