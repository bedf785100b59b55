import { useTranslation } from 'react-i18next';
import { GOALS, LIMITS } from '#rules/vocabulary.js';
import {
  ActionButton,
  AmountField,
  ChoiceGroup,
  CountryField,
  PickerField,
  SelectField,
  TextField,
} from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { CURRENCY_REGIONS } from '@/shared/utils';

export function GoalFields({ form: { field, values } }) {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceGroup
        {...field('goal')}
        shape="wide"
        options={GOALS.map((goal) => ({ value: goal, label: t(`terms.goal.${goal}`) }))}
        hint={t(`account.form.goalHint.${values.goal}`)}
      />
      <PickerField
        {...field('quitStart')}
        mode="date"
        max={useToday()}
        hint={t('account.form.quitStartHint')}
      />
      <CountryField {...field('country')} hint={t('account.form.countryHint')} />
    </>
  );
}

export function MoneyFields({ form: { field, values } }) {
  const { t } = useTranslation();
  const amount = (name) => ({
    ...field(name, 'onChangeText'),
    currency: values.currency,
    hint: t(`account.form.${name}Hint`),
  });
  return (
    <>
      <AmountField {...amount('weeklySpend')} />
      {values.goal === 'reduce' && <AmountField {...amount('weeklyLimit')} />}
      <SelectField
        {...field('currency')}
        options={Object.keys(CURRENCY_REGIONS).map((code) => ({ value: code, label: code }))}
      />
    </>
  );
}

export function ReasonFields({ form }) {
  const { t } = useTranslation();
  const { value: reasons, error: errors, onChange } = form.field('reasons');
  return (
    <>
      {reasons.map((reason, index) => (
        <TextField
          key={index}
          label={t('account.form.reason', { number: index + 1 })}
          placeholder={t(`account.form.reasonIdeas.${index}`)}
          max={LIMITS.reason}
          value={reason}
          error={errors?.[index]}
          onChangeText={(text) => onChange(reasons.map((other, place) => (place === index ? text : other)))}
        />
      ))}
      {reasons.length < LIMITS.reasons && (
        <ActionButton
          compact
          kind="outline"
          icon="plus"
          label={t('account.form.addReason')}
          onPress={() => onChange([...reasons, ''])}
        />
      )}
    </>
  );
}
