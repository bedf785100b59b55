import { useTranslation } from 'react-i18next';
import { weekStartOf, weekdayOf } from '#rules/days.js';
import { LinkRow } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { openScreen } from '@/shared/navigation';
import { useIsPro, useRecord } from '@/storage';

export function WeekPlanRow() {
  const { t } = useTranslation();
  const today = useToday();
  const plan = useRecord('weekPlan', weekStartOf(today));
  // The programme's row already tells a free user about Pro.
  if (!useIsPro()) return null;
  const nextAction = plan?.items.find(({ day, done }) => day === weekdayOf(today) && !done);
  return (
    <LinkRow
      icon="plan"
      label={t('weekPlan.title')}
      title={nextAction?.text ?? t(plan ? 'weekPlan.see' : 'weekPlan.prepare')}
      onPress={() => openScreen('WeekPlan')}
    />
  );
}
