import { useTranslation } from 'react-i18next';
import { showMoney } from '../../utils';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconLine } from './IconLine';

const LOOKS = {
  within: { icon: 'check', color: 'held' },
  over: { icon: 'lapse', color: 'lapse' },
  unknown: { icon: 'info', color: 'info' },
};

/** What was bet against the limit. No gauge: its empty part would show what is left to bet. */
export function LimitCard({ limit: { betCents, limitCents, standing }, currency }) {
  const { t } = useTranslation();
  return (
    <Card
      label={t('terms.limit.title')}
      aside={t('terms.limit.amount', { amount: showMoney(limitCents, currency) })}
    >
      <AppText look="amount">{showMoney(betCents, currency)}</AppText>
      <IconLine {...LOOKS[standing]}>{t(`terms.limit.${standing}`)}</IconLine>
    </Card>
  );
}
