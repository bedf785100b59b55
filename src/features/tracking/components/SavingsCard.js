import { useTranslation } from 'react-i18next';
import { toCents } from '#rules/money.js';
import { AppText, Card, LinkRow, MeterBar, Touch, openSheet } from '@/shared/components';
import { showMoney } from '@/shared/utils';
import { useProfile } from '@/storage';
import { useFigures } from '../hooks/useFigures';

const editGoal = () => openSheet('SavingsGoal');

export function SavingsCard() {
  const { cents } = useFigures();
  const { t } = useTranslation();
  const { savingsGoal, currency } = useProfile();
  if (!savingsGoal) return null;
  const goalCents = toCents(savingsGoal.amount);
  const amounts = { kept: showMoney(cents, currency), goal: showMoney(goalCents, currency) };
  return (
    <Touch onPress={editGoal}>
      <Card label={t('tracking.savings.title')}>
        <AppText look="strong">{savingsGoal.name}</AppText>
        <MeterBar parts={[{ share: cents / goalCents, color: 'held' }]} />
        <AppText look="note">
          {t(cents < goalCents ? 'tracking.savings.progress' : 'tracking.savings.reached', amounts)}
        </AppText>
      </Card>
    </Touch>
  );
}

export function SavingsGoalRow() {
  const { t } = useTranslation();
  const { savingsGoal } = useProfile();
  return (
    <LinkRow
      icon="target"
      title={t('tracking.savings.title')}
      detail={savingsGoal?.name ?? t('tracking.savings.none')}
      onPress={editGoal}
    />
  );
}
