import { useTranslation } from 'react-i18next';
import { ActionButton, Page, Spacer, StatusView, showFailure } from '@/shared/components';
import { describeFailure } from '@/shared/copy';
import { restoreAccount, signInAgain, useAccount } from '@/storage';

export function UnreadableScreen() {
  const { t } = useTranslation();
  const failure = useAccount((account) => account.failure);
  return (
    <Page>
      <Spacer />
      <StatusView icon="alert" title={t('account.unreadable')} text={failure && describeFailure(failure)} />
      <Spacer />
      <ActionButton label={t('common.retry')} onPress={restoreAccount} />
      <ActionButton
        kind="link"
        label={t('account.signIn.again')}
        onPress={() => signInAgain().catch(showFailure)}
      />
    </Page>
  );
}
