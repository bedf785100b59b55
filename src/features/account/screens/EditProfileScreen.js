import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { centsNotWagered } from '#rules/money.js';
import { Notice, Page, SaveButtons, askToDiscard, offerUndo } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { goBack } from '@/shared/navigation';
import { showMoney } from '@/shared/utils';
import { useDayLogs, useProfile, useSession } from '@/storage';
import { GoalFields, MoneyFields, ReasonFields } from '../components/ProfileFields';
import { useProfileForm } from '../hooks/useProfileForm';

/** The spend and the start date apply to the whole history, so the user sees the effect first. */
function NewTotal({ form }) {
  const { t } = useTranslation();
  const history = { dayLogs: useDayLogs(), today: useToday() };
  const saved = useProfile();
  const { value, errors } = form.read();
  if (errors.weeklySpend || errors.quitStart) return null;
  const [before, after] = [saved, value].map((profile) =>
    showMoney(centsNotWagered({ ...profile, ...history }), profile.currency),
  );
  return before !== after && <Notice icon="wallet" text={t('account.form.newTotal', { before, after })} />;
}

export function EditProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const session = useSession();
  const form = useProfileForm();

  const isSaved = useRef(false);
  usePreventRemove(form.isEdited, async ({ data }) => {
    if (!isSaved.current && !(await askToDiscard())) return;
    form.discard();
    navigation.dispatch(data.action);
  });

  async function save() {
    const data = form.validate();
    if (!data) return;
    offerUndo(t('account.form.saved'), await session.save([{ kind: 'profile', data }]));
    isSaved.current = true;
    goBack();
  }

  return (
    <Page form back title={t('account.onboarding.goal.title')}>
      <GoalFields form={form} />
      <MoneyFields form={form} />
      <ReasonFields form={form} />
      <NewTotal form={form} />
      <SaveButtons errors={form.errors} onSave={save} />
    </Page>
  );
}
