import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice, Page, PageHeader, RoundButton } from '@/shared/components';
import { KeyboardAvoidingView } from '@/shared/platform/keyboard';
import { useAiConsent } from '@/storage';
import { ChatSafety } from '../components/ChatSafety';
import { ConsentForm } from '../components/ConsentForm';
import { Conversation } from '../components/Conversation';
import { Transcript } from '../components/Transcript';
import { useEraseChat } from '../hooks/useEraseChat';
import { useMessages } from '../hooks/useMessages';

/** Without consent, the chat that this device kept can still be read. */
function Chat({ hasConsent, onReviewConsent, ...conversation }) {
  const { t } = useTranslation();
  const messages = useMessages();
  const erase = useEraseChat();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.chat}>
      <PageHeader
        title={t('terms.tabs.Coach')}
        actions={messages?.length > 0 && <RoundButton {...erase} />}
      />
      {messages && hasConsent && <Conversation messages={messages} {...conversation} />}
      {messages && !hasConsent && (
        <>
          <ChatSafety messages={messages} />
          <Transcript messages={messages}>
            <Notice
              icon="lock"
              text={t('coach.consent.declined')}
              actions={[{ label: t('coach.consent.review'), onPress: onReviewConsent }]}
            />
          </Transcript>
        </>
      )}
    </KeyboardAvoidingView>
  );
}

export function CoachTab({ route, navigation }) {
  const { t } = useTranslation();
  const hasConsent = useAiConsent();
  const [hasDeclined, setDeclined] = useState(false);
  useFocusEffect(useCallback(() => () => setDeclined(false), []));

  if (!hasConsent && !hasDeclined) {
    return (
      <Page title={t('terms.tabs.Coach')}>
        <ConsentForm onDecline={() => setDeclined(true)} />
      </Page>
    );
  }
  return (
    <Chat
      hasConsent={hasConsent}
      chosenTopic={route.params?.topic}
      onTopic={(topic) => navigation.setParams({ topic })}
      onReviewConsent={() => setDeclined(false)}
    />
  );
}

const styles = StyleSheet.create({ chat: { flex: 1 } });
