import { useTranslation } from 'react-i18next';
import { ActionButton, Page, Spacer, StatusView } from '@/shared/components';
import { describeFailure } from '@/shared/copy';
import { restoreAccount, useAccount } from '@/storage';

export function UnreadableScreen() {
  const { t } = useTranslation();
  const failure = useAccount((account) => account.failure);
  return (
    <Page>
      <Spacer />
      <StatusView icon="alert" title={t('account.unreadable')} text={failure && describeFailure(failure)} />
      <Spacer />
      <ActionButton label={t('common.retry')} onPress={restoreAccount} />
    </Page>
  );
}
