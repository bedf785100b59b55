import { useTranslation } from 'react-i18next';
import { hasWeeklyLimit } from '#rules/dayStatus.js';
import { AmountField, ChoiceGroup } from '@/shared/components';
import { showDay } from '@/shared/utils';
import { useProfile } from '@/storage';

const DAY_NAMES = ['lastNight', 'today'];

export function BetFields({ fields, error, edit }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const toOption = (day, index) => ({
    value: day,
    label: t(`tracking.bet.${DAY_NAMES[index]}`, { day: showDay(day, 'short') }),
  });
  return (
    <>
      {fields.days.length > 1 && (
        <ChoiceGroup
          label={t('tracking.bet.whichDay')}
          shape="wide"
          options={fields.days.map(toOption)}
          value={fields.day}
          onChange={(day) => edit({ day })}
        />
      )}
      <AmountField
        label={t('tracking.bet.amount')}
        hint={t(hasWeeklyLimit(profile) ? 'tracking.bet.hintWithLimit' : 'tracking.bet.hint')}
        currency={profile.currency}
        value={fields.amount}
        error={error}
        onChangeText={(amount) => edit({ amount })}
      />
    </>
  );
}
