import { useTranslation } from 'react-i18next';
import { daysOfWeek } from '#rules/days.js';
import { LIMITS } from '#rules/vocabulary.js';
import { ActionButton, Card, RoundButton, TextField } from '@/shared/components';
import { showDay } from '@/shared/utils';

export function ActionsEditor({ weekStart, items, errors, onChange }) {
  const { t } = useTranslation();
  return daysOfWeek(weekStart).map((date, day) => {
    const ofDay = items.filter((item) => item.day === day);
    const name = showDay(date, 'weekday');
    return (
      <Card key={date} label={showDay(date, 'long')}>
        {ofDay.map((item, place) => (
          <TextField
            key={place}
            hideLabel
            multiline
            label={t('weekPlan.action', { day: name, number: place + 1 })}
            placeholder={t(`weekPlan.ideas.${place}`)}
            max={LIMITS.weekAction}
            value={item.text}
            error={errors?.[items.indexOf(item)]}
            onChangeText={(text) =>
              onChange(items.map((other) => (other === item ? { ...item, text } : other)))
            }
            trailing={
              <RoundButton
                kind="bare"
                icon="close"
                label={t('weekPlan.remove')}
                onPress={() => onChange(items.filter((other) => other !== item))}
              />
            }
          />
        ))}
        {ofDay.length < LIMITS.actionsPerDay && (
          <ActionButton
            kind="link"
            icon="plus"
            label={t('weekPlan.add')}
            aria-label={`${t('weekPlan.add')}, ${name}`}
            onPress={() => onChange([...items, { day, text: '', done: false }])}
          />
        )}
      </Card>
    );
  });
}
