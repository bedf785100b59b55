import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, MeterBar, Notice, Page, SaveButtons, Spacer } from '@/shared/components';
import { useAndroidBack } from '@/shared/hooks';
import { useSession } from '@/storage';
import { GoalFields, MoneyFields, ReasonFields } from '../components/ProfileFields';
import { SignOutButton } from '../components/SignOutButton';
import { useProfileForm } from '../hooks/useProfileForm';

const STEPS = [
  { name: 'goal', Fields: GoalFields, checks: ['quitStart'] },
  { name: 'money', Fields: MoneyFields, checks: ['weeklySpend', 'weeklyLimit'] },
  { name: 'reasons', Fields: ReasonFields },
];

export function OnboardingScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const form = useProfileForm();
  const [index, setIndex] = useState(0);
  const { name, Fields, checks } = STEPS[index];
  const isLast = index === STEPS.length - 1;
  const stepBack = () => setIndex(index - 1);
  useAndroidBack(useIsFocused() && index > 0, stepBack);

  async function next() {
    const data = form.validate(checks);
    if (!data) return;
    if (!isLast) return setIndex(index + 1);
    // Blind: a profile made on another phone in the meantime stands.
    await session.save([{ kind: 'profile', data }], { blind: true });
    form.discard();
  }

  return (
    <Page key={name} form small back={index > 0 && stepBack} title={t(`account.onboarding.${name}.title`)}>
      <MeterBar parts={[{ share: (index + 1) / STEPS.length, color: 'held' }]} />
      <AppText look="label">{t('account.onboarding.step', { step: index + 1, steps: STEPS.length })}</AppText>
      <AppText look="reading">{t(`account.onboarding.${name}.intro`)}</AppText>
      <Fields form={form} />
      <Spacer />
      {isLast && <Notice icon="care" text={t('account.onboarding.disclaimer')} />}
      <SaveButtons
        label={t(isLast ? 'common.start' : 'common.continue')}
        errors={form.errors}
        onSave={next}
      />
      {index === 0 && <SignOutButton kind="link" />}
    </Page>
  );
}
