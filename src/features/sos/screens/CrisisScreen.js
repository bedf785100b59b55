import { useTranslation } from 'react-i18next';
import { AppText, CrisisLines, Disclaimer, IconLine, Page, Spacer } from '@/shared/components';
import { useCountry } from '@/storage';

/** Follows a saved note that speaks of self-harm. */
export function CrisisScreen() {
  const { t } = useTranslation();
  return (
    <Page back sos={false} title={t('sos.crisis.title')}>
      <AppText look="reading">{t('sos.crisis.intro')}</AppText>
      <CrisisLines country={useCountry()} />
      <IconLine icon="people">{t('sos.crisis.someone')}</IconLine>
      <IconLine icon="lock">{t('sos.crisis.private')}</IconLine>
      <Spacer />
      <Disclaimer />
    </Page>
  );
}
