import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Notice, ProgressRing } from '@/shared/components';
import { TIGHT_TEXT_SCALE, space } from '@/shared/theme';
import { useCountdown } from '../hooks/useCountdown';

const WAIT_SECONDS = 600;

export function WaitTimer({ onAgain }) {
  const { t } = useTranslation();
  const { left, isOver, clock } = useCountdown(WAIT_SECONDS);
  return (
    <>
      <ProgressRing
        accessible
        role="timer"
        progress={isOver ? 1 : left / WAIT_SECONDS}
        size={196}
        color={isOver ? 'held' : 'sos'}
        style={styles.ring}
      >
        <AppText look="display" maxFontSizeMultiplier={1}>
          {clock}
        </AppText>
        <AppText look="caption" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
          {t(isOver ? 'sos.waited' : 'sos.toPause')}
        </AppText>
      </ProgressRing>
      {isOver && (
        <Notice
          icon="check"
          color="held"
          text={t('sos.over')}
          actions={[{ label: t('sos.again'), onPress: onAgain }]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ ring: { alignSelf: 'center', marginBottom: space.xs } });
