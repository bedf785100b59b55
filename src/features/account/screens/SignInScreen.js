import { useTranslation } from 'react-i18next';
import { emailField, passwordField } from '#rules/credentials.js';
import { requestSignedOut } from '@/shared/api';
import { ActionButton, FailureNotice, Page } from '@/shared/components';
import { useTask } from '@/shared/hooks';
import { openScreen } from '@/shared/navigation';
import { signIn } from '@/storage';
import { EmailField, PasswordField } from '../components/CredentialFields';
import { useCredentials } from '../hooks/useCredentials';

export function SignInScreen() {
  const { t } = useTranslation();
  const { field, validate } = useCredentials({ email: emailField, password: passwordField });
  const submit = useTask(async () => {
    const body = validate();
    if (body)
      await signIn({ ...(await requestSignedOut('POST', '/auth/signin', { body })), email: body.email });
  });
  return (
    <Page form back title={t('account.signIn.title')}>
      <EmailField {...field('email')} />
      <PasswordField
        {...field('password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit.run}
      />
      <FailureNotice failure={submit.failure} onRetry={submit.run} />
      <ActionButton label={t('account.signIn.action')} busy={submit.busy} onPress={submit.run} />
      <ActionButton
        kind="link"
        label={t('account.signIn.forgot')}
        onPress={() => openScreen('EmailCode', { purpose: 'reset', email: field('email').value })}
      />
    </Page>
  );
}
