import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View } from 'react-native';
import { breathAt } from '#rules/breathing.js';
import { localMoment } from '#rules/days.js';
import { ActionButton, AppText } from '@/shared/components';
import { useAnnouncement } from '@/shared/hooks';
import { space } from '@/shared/theme';
import { hapticTap } from '@/shared/utils';
import { useCountdown } from '../hooks/useCountdown';
import { BreathingCircle } from './BreathingCircle';

/** However it ends, by the clock, a button or a swipe back, `onEnd` gets its BreathingSession once. */
export function BreathingExercise({ seconds, onComplete, onStop, onEnd }) {
  const { t } = useTranslation();
  const { startedAt, left, isOver, clock } = useCountdown(seconds);
  const { phase, secondsLeft } = breathAt(seconds - left);
  const instruction = t(`sos.breathing.${phase}`);
  useAnnouncement(instruction);

  useEffect(() => {
    hapticTap();
  }, [phase]);

  useEffect(() => {
    if (isOver) onComplete();
  }, [isOver, onComplete]);

  // Time spent in another app is not time spent breathing.
  useEffect(() => {
    const changes = AppState.addEventListener('change', (appState) => appState === 'background' && onStop());
    return () => changes.remove();
  }, [onStop]);

  const end = useEffectEvent(() =>
    onEnd({ startedAt: localMoment(startedAt), seconds: seconds - left, completed: isOver }),
  );
  useEffect(() => () => end(), []);

  return (
    <>
      <View style={styles.stage}>
        <BreathingCircle phase={phase}>
          <AppText look="heading">{instruction}</AppText>
          <AppText aria-hidden look="display" color="held">
            {secondsLeft}
          </AppText>
        </BreathingCircle>
        <AppText role="timer" look="figure" color="quiet" centred>
          {clock}
        </AppText>
      </View>
      <ActionButton kind="outline" label={t('sos.breathing.stop')} onPress={onStop} />
    </>
  );
}

const styles = StyleSheet.create({ stage: { flexGrow: 1, justifyContent: 'center', gap: space.xl } });
