import { useTranslation } from 'react-i18next';
import { daysOfWeek } from '#rules/days.js';
import { Card, CheckRow } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { showDay } from '@/shared/utils';

export function ActionsChecklist({ weekStart, items, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  return daysOfWeek(weekStart).map((date, day) => {
    const ofDay = items.filter((item) => item.day === day);
    return (
      <Card
        key={date}
        label={showDay(date, 'long')}
        accent={date === today ? 'held' : undefined}
        aside={ofDay.length === 0 && t('weekPlan.nothing')}
      >
        {ofDay.map((item, place) => (
          <CheckRow
            key={place}
            label={item.text}
            checked={item.done}
            onChange={(done) => onChange(items.map((other) => (other === item ? { ...item, done } : other)))}
          />
        ))}
      </Card>
    );
  });
}
