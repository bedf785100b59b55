import { useTranslation } from 'react-i18next';
import { clockTimeOf, dayOf, localMoment } from '#rules/days.js';
import { AppText, ButtonRow, Card, HelpLines } from '@/shared/components';
import { openScreen } from '@/shared/navigation';
import { showDay } from '@/shared/utils';
import { useCountry } from '@/storage';

export function QuotaCard({ resetsAt }) {
  const { t } = useTranslation();
  const country = useCountry();
  const moment = localMoment(resetsAt);
  return (
    <Card role="status" accent="lapse" title={t('errors.quota_reached')}>
      <AppText>
        {t('coach.quota.returns', { day: showDay(dayOf(moment), 'weekday'), time: clockTimeOf(moment) })}
      </AppText>
      <ButtonRow
        buttons={[
          { label: t('coach.quota.sos'), onPress: () => openScreen('Sos') },
          { label: t('sos.breathe'), onPress: () => openScreen('Breathing') },
        ]}
      />
      <HelpLines country={country} kinds={['gambling']} />
    </Card>
  );
}
