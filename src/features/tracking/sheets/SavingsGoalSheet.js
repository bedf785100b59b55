import { useTranslation } from 'react-i18next';
import { LIMITS } from '#rules/vocabulary.js';
import { AmountField, AppText, TextField, closeSheet, offerUndo } from '@/shared/components';
import { SheetFrame } from '@/shared/components/overlays/SheetFrame';
import { useValidation } from '@/shared/hooks';
import { amountToText, readAmountField, textError } from '@/shared/utils';
import { useDraft, useProfile, useSession } from '@/storage';

export function SavingsGoalSheet() {
  const { t } = useTranslation();
  const session = useSession();
  const profile = useProfile();
  const [edits, edit, discard] = useDraft('savingsGoal');
  const { name = profile.savingsGoal?.name ?? '', amount = amountToText(profile.savingsGoal?.amount) } =
    edits;

  const { errors, validate } = useValidation(() => {
    const typed = readAmountField(amount, { max: LIMITS.amount });
    return {
      value: { name: name.trim(), amount: typed.amount },
      errors: {
        name: name.trim() ? textError(name, LIMITS.savingsName) : t('fields.empty'),
        amount: typed.amount === 0 ? t('fields.amount.zero') : typed.error,
      },
    };
  });

  async function keep(savingsGoal) {
    const undo = await session.save([{ kind: 'profile', data: { ...profile, savingsGoal } }]);
    discard();
    closeSheet();
    offerUndo(t(savingsGoal ? 'tracking.savings.saved' : 'tracking.savings.deleted'), undo);
  }
  async function save() {
    const savingsGoal = validate();
    if (savingsGoal) await keep(savingsGoal);
  }

  return (
    <SheetFrame
      label={t('terms.moneyNotWagered')}
      title={t('tracking.savings.title')}
      errors={errors}
      onSave={save}
      onDelete={profile.savingsGoal && (() => keep(null))}
    >
      <AppText color="quiet">{t('tracking.savings.intro')}</AppText>
      <TextField
        label={t('tracking.savings.name')}
        placeholder={t('tracking.savings.namePlaceholder')}
        max={LIMITS.savingsName}
        value={name}
        error={errors.name}
        onChangeText={(text) => edit({ name: text })}
      />
      <AmountField
        label={t('tracking.savings.amount')}
        currency={profile.currency}
        value={amount}
        error={errors.amount}
        onChangeText={(text) => edit({ amount: text })}
      />
    </SheetFrame>
  );
}
