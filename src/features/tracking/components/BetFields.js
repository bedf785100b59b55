import { useTranslation } from 'react-i18next';
import { hasWeeklyLimit } from '#rules/dayStatus.js';
import { AmountField, ChoiceGroup } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { showDay } from '@/shared/utils';
import { useProfile } from '@/storage';

export function BetFields({ fields, error }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const dayNames = fields.days.includes(useToday()) ? ['lastNight', 'today'] : ['dayBefore', 'thatDay'];
  const toOption = (day, index) => ({
    value: day,
    label: t(`tracking.bet.${dayNames[index]}`, { day: showDay(day, 'short') }),
  });
  return (
    <>
      {fields.days.length > 1 && (
        <ChoiceGroup
          label={t('tracking.bet.whichDay')}
          shape="wide"
          options={fields.days.map(toOption)}
          {...fields.day}
        />
      )}
      <AmountField
        label={t('tracking.bet.amount')}
        hint={t(hasWeeklyLimit(profile) ? 'tracking.bet.hintWithLimit' : 'tracking.bet.hint')}
        currency={profile.currency}
        {...fields.amount}
        error={error}
      />
    </>
  );
}
