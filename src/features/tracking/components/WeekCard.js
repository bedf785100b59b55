import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { shiftDay, weekStartOf } from '#rules/days.js';
import { Card, Touch, WeekMarks } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { openScreen } from '@/shared/navigation';
import { useDayStatuses } from '../hooks/useDayStatuses';

export function WeekCard() {
  const { t } = useTranslation();
  const weekStart = weekStartOf(useToday());
  const statuses = useDeferredValue(useDayStatuses(weekStart, shiftDay(weekStart, 6)));
  return (
    <Touch onPress={() => openScreen('History')}>
      <Card label={t('terms.thisWeek')} aside={`${t('tracking.history.title')}\u00a0›`}>
        <WeekMarks statuses={statuses} />
      </Card>
    </Touch>
  );
}
