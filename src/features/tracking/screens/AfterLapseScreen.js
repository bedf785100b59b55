import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { HELP_BY_COUNTRY } from '#rules/helpLines.js';
import {
  ActionButton,
  AppText,
  ButtonRow,
  Card,
  CoachButton,
  Deferred,
  FigureRow,
  HelpLines,
  Page,
  Section,
} from '@/shared/components';
import { goBack, openScreen } from '@/shared/navigation';
import { openLink, showMoney } from '@/shared/utils';
import { useIsPro, useProfile } from '@/storage';
import { useDayStatuses } from '../hooks/useDayStatuses';
import { useFigures } from '../hooks/useFigures';

export function AfterLapseScreen({ route }) {
  const { t } = useTranslation();
  const { country, currency } = useProfile();
  const isPro = useIsPro();
  const { best, confirmed, cents } = useFigures();
  const [status] = useDayStatuses(route.params.day);
  const wasUndone = useIsFocused() && status !== 'lapse';
  const selfExclusion = HELP_BY_COUNTRY[country]?.selfExclusion;

  useEffect(() => {
    if (wasUndone) goBack();
  }, [wasUndone]);

  // A row of zeros would comfort nobody.
  const standing = [
    best > 0 && { value: t('terms.days', { count: best }), label: t('tracking.figures.best'), color: 'held' },
    confirmed > 0 && { value: t('terms.days', { count: confirmed }), label: t('tracking.figures.confirmed') },
    cents > 0 && { value: showMoney(cents, currency), label: t('terms.notWagered') },
  ].filter(Boolean);

  return (
    <Page back title={t('terms.topic.lapse')}>
      <AppText look="reading">{t('tracking.lapse.intro')}</AppText>
      {standing.length > 0 && (
        <Section title={t('tracking.lapse.standing')}>
          <FigureRow figures={standing} />
        </Section>
      )}
      <Deferred>
        <Card accent="info" label={t('tracking.lapse.stepTitle')}>
          <AppText>{t('tracking.lapse.step')}</AppText>
          {selfExclusion && (
            <ButtonRow
              buttons={[
                { icon: 'link', label: t('tracking.lapse.exclude'), onPress: () => openLink(selfExclusion) },
              ]}
            />
          )}
        </Card>
        <Section title={t('tracking.lapse.talk')}>
          <HelpLines country={country} kinds={['gambling']} />
        </Section>
        <ActionButton
          kind="outline"
          icon="book"
          label={t('tracking.lapse.read')}
          onPress={() => openScreen('Article', { id: 'after-a-lapse' })}
        />
        <CoachButton topic="lapse" isPro={isPro} />
      </Deferred>
    </Page>
  );
}
