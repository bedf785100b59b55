import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { nextMilestone } from '#rules/milestones.js';
import { AppText, Card, ProgressRing } from '@/shared/components';
import { TIGHT_TEXT_SCALE, space } from '@/shared/theme';
import { showMoney } from '@/shared/utils';
import { useProfile } from '@/storage';
import { useFigures } from '../hooks/useFigures';

const NARROW_SCREEN = 360;
// With less room than this, the figures go under the ring.
const FIGURES_WIDTH = 116;
const LONG_AMOUNT = 10;

export function StreakCard() {
  const { current, best, cents } = useFigures();
  const { currency } = useProfile();
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < NARROW_SCREEN;
  const milestone = nextMilestone(current);
  const money = showMoney(cents, currency);
  const unit = t('tracking.daysHeld', { count: current });
  return (
    <Card style={styles.card}>
      <ProgressRing
        accessible
        role="img"
        aria-label={`${current} ${unit}`}
        progress={current / milestone}
        size={isNarrow ? 116 : 132}
        color="held"
      >
        <AppText look={current < 100 && !isNarrow ? 'display' : 'title'} maxFontSizeMultiplier={1}>
          {current}
        </AppText>
        <AppText look="caption" maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={styles.unit}>
          {unit}
        </AppText>
      </ProgressRing>
      <View style={[styles.figures, { flexBasis: FIGURES_WIDTH * fontScale }]}>
        <AppText look="label">{t('terms.moneyNotWagered')}</AppText>
        <AppText look={money.length < LONG_AMOUNT ? 'amount' : 'figure'}>{money}</AppText>
        <AppText look="caption">{t('tracking.nextMilestone', { count: milestone })}</AppText>
        <AppText look="caption">{t('tracking.bestRun', { count: best })}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.lg },
  unit: { marginTop: -space.xs, marginBottom: space.xs },
  figures: { flexGrow: 1, maxWidth: '100%', gap: 2 },
});
