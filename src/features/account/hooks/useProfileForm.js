import { useTranslation } from 'react-i18next';
import { dayField } from '#rules/fields.js';
import { LIMITS } from '#rules/vocabulary.js';
import { useClock, useToday, useValidation } from '@/shared/hooks';
import { amountToText, readAmountField, textError } from '@/shared/utils';
import { useCountry, useDraft, useProfile } from '@/storage';

/** The profile's fields, for onboarding and for editing. */
export function useProfileForm() {
  const { t } = useTranslation();
  const today = useToday();
  const country = useCountry();
  const saved = useProfile();
  const [edits, edit, discard] = useDraft('profile');

  const values = {
    goal: 'stop',
    quitStart: today,
    currency: 'EUR',
    country,
    ...saved,
    weeklySpend: amountToText(saved?.weeklySpend),
    weeklyLimit: amountToText(saved?.weeklyLimit),
    reasons: saved?.reasons.length > 0 ? saved.reasons : [''],
    ...edits,
  };

  function read() {
    const spend = readAmountField(values.weeklySpend, { max: LIMITS.weeklySpend });
    const limit = readAmountField(values.goal === 'reduce' ? values.weeklyLimit : '', {
      max: LIMITS.weeklySpend,
      optional: true,
    });
    const isStartValid = values.quitStart <= today && dayField.safeParse(values.quitStart).success;
    return {
      value: {
        createdAt: useClock.getState().now,
        ...values,
        weeklySpend: spend.amount,
        weeklyLimit: limit.amount,
        reasons: values.reasons.map((reason) => reason.trim()).filter(Boolean),
      },
      errors: {
        weeklySpend: spend.error,
        weeklyLimit: limit.error,
        quitStart: !isStartValid && t('account.form.badStart'),
        reasons: values.reasons.map((reason) => textError(reason, LIMITS.reason)),
      },
    };
  }

  const { errors, validate } = useValidation(read);
  const field = (name, handler = 'onChange') => ({
    label: t(`account.form.${name}`),
    value: values[name],
    error: errors[name],
    [handler]: (value) => edit({ [name]: value }),
  });
  return { isEdited: Object.keys(edits).length > 0, values, errors, field, read, validate, discard };
}
