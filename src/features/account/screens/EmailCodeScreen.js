import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PASSWORD_MIN, codeField, emailField, newPasswordField } from '#rules/credentials.js';
import { requestSignedOut } from '@/shared/api';
import { ActionButton, AppText, FailureNotice, Page, TextField, showToast } from '@/shared/components';
import { useTask } from '@/shared/hooks';
import { signIn } from '@/storage';
import { AgreementBoxes, NOTHING_AGREED, lacksAgreement } from '../components/AgreementBoxes';
import { EmailField, PasswordField } from '../components/CredentialFields';
import { useCredentials } from '../hooks/useCredentials';

/** One flow for both purposes, `signUp` and `reset`: a mailed code, then a password. */
export function EmailCodeScreen({ route }) {
  const { t } = useTranslation();
  const { purpose, email } = route.params;
  const { field, validate } = useCredentials(
    { email: emailField, code: codeField, password: newPasswordField },
    { email },
  );
  const [sentTo, setSentTo] = useState(null);
  const [agreed, setAgreed] = useState(NOTHING_AGREED);
  usePreventRemove(sentTo !== null, () => setSentTo(null));

  const sendCode = useTask(async () => {
    const typed = validate(['email']);
    if (!typed) return;
    await requestSignedOut('POST', '/auth/code', { body: { email: typed.email } });
    if (sentTo) showToast({ text: t('account.code.resent') });
    setSentTo(typed.email);
  });

  const submit = useTask(async () => {
    const typed = validate();
    if (typed)
      await signIn({
        ...(await requestSignedOut('POST', '/auth/password', { body: { ...typed, ...agreed } })),
        email: sentTo,
      });
  });

  if (!sentTo) {
    return (
      <Page form back title={t(`account.${purpose}.title`)}>
        <AppText color="quiet">{t(`account.${purpose}.intro`)}</AppText>
        <EmailField {...field('email')} enterKeyHint="send" onSubmitEditing={sendCode.run} />
        <FailureNotice failure={sendCode.failure} onRetry={sendCode.run} />
        <ActionButton label={t('account.code.send')} busy={sendCode.busy} onPress={sendCode.run} />
      </Page>
    );
  }

  const isCodeWrong = submit.failure?.code === 'invalid_code';
  // A reset for an address with no account turns into a sign-up.
  const mustAgree = lacksAgreement(submit.failure);
  return (
    <Page form back title={t(`account.${purpose}.title`)}>
      <AppText color="quiet">{t('account.code.sent', { email: sentTo })}</AppText>
      <TextField
        {...field('code')}
        {...(isCodeWrong && { error: submit.error })}
        label={t('account.code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        {...field('password')}
        autoComplete="new-password"
        hint={t('account.passwordHint', { min: PASSWORD_MIN })}
      />
      {(purpose === 'signUp' || mustAgree) && (
        <AgreementBoxes agreed={agreed} onChange={setAgreed} isRequired={mustAgree} />
      )}
      <FailureNotice failure={sendCode.failure} onRetry={sendCode.run} />
      <FailureNotice failure={!isCodeWrong && !mustAgree && submit.failure} onRetry={submit.run} />
      <ActionButton label={t(`account.${purpose}.action`)} busy={submit.busy} onPress={submit.run} />
      <ActionButton
        kind="link"
        label={t('account.code.resend')}
        busy={sendCode.busy}
        onPress={sendCode.run}
      />
    </Page>
  );
}
