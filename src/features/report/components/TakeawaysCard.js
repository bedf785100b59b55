import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DAYS_FOR_A_PATTERN, URGES_FOR_A_PATTERN } from '#rules/takeaways.js';
import { AppText, Card, Touch } from '@/shared/components';
import { openScreen, openTab } from '@/shared/navigation';
import { size } from '@/shared/theme';
import { showTakeaway } from '@/shared/utils';

const OPENERS = {
  article: ({ articleId }) => openScreen('Article', { id: articleId }),
  coach: ({ topic }) => openTab('Coach', { topic }),
  breathe: () => openScreen('Breathing'),
};

export function TakeawaysCard({ takeaways }) {
  const { t } = useTranslation();
  return (
    <Card accent="info" label={t('report.takeaways')}>
      {takeaways.length === 0 && (
        <AppText>{t('report.tooFew', { days: DAYS_FOR_A_PATTERN, urges: URGES_FOR_A_PATTERN })}</AppText>
      )}
      {takeaways.map(({ step, ...sentence }) => (
        <Touch key={sentence.key} style={styles.takeaway} onPress={() => OPENERS[step.type](step)}>
          <AppText>{showTakeaway(sentence)}</AppText>
          <AppText look="choice" color="info">
            {`${t(`report.step.${step.articleId ?? step.type}`)}\u00a0›`}
          </AppText>
        </Touch>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ takeaway: { minHeight: size.target, gap: 2 } });
