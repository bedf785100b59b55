import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, FailureNotice, Page } from '@/shared/components';
import { useTask } from '@/shared/hooks';
import { AgreementBoxes, NOTHING_AGREED, lacksAgreement } from '../components/AgreementBoxes';
import { signInWithApple } from '../services/appleSignIn';

export function AppleSignUpScreen({ route }) {
  const { t } = useTranslation();
  const [agreed, setAgreed] = useState(NOTHING_AGREED);
  const submit = useTask(() => signInWithApple({ ...route.params.credential, ...agreed }));
  const mustAgree = lacksAgreement(submit.failure);
  return (
    <Page back title={t('account.signUp.title')}>
      <AgreementBoxes agreed={agreed} onChange={setAgreed} isRequired={mustAgree} />
      <FailureNotice failure={!mustAgree && submit.failure} onRetry={submit.run} />
      <ActionButton label={t('account.signUp.action')} busy={submit.busy} onPress={submit.run} />
    </Page>
  );
}
