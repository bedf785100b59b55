import { ScrollView, StyleSheet } from 'react-native';
import { isCrisisOngoing } from '#rules/conversation.js';
import { CrisisLines, Disclaimer } from '@/shared/components';
import { useNow } from '@/shared/hooks';
import { useSignsOfCrisis } from '@/shared/hooks/useSignsOfCrisis';
import { TIGHT_TEXT_SCALE, arrange, space } from '@/shared/theme';
import { useCountry, useDeviceValue } from '@/storage';

/** Pinned above the chat: the disclaimer, and crisis lines once there has been a sign. */
export function ChatSafety({ messages, typed = '' }) {
  const country = useCountry();
  const isOngoing = isCrisisOngoing({
    messages,
    seenAt: useDeviceValue('crisisSeenAt'),
    now: Date.parse(useNow()),
  });
  const isBeingTyped = useSignsOfCrisis(typed);
  return (
    <ScrollView
      style={styles.pinned}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      {(isOngoing || isBeingTyped) && <CrisisLines country={country} />}
      <Disclaimer centred={false} maxFontSizeMultiplier={TIGHT_TEXT_SCALE} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // With large text it scrolls, rather than push the composer off the screen.
  pinned: { flexGrow: 0, flexShrink: 0, maxHeight: '42%' },
  content: { ...arrange.column, gap: space.sm, paddingBottom: space.xs },
});
