import { useTranslation } from 'react-i18next';
import { ActionButton, Page, Spacer, StatusView } from '@/shared/components';
import { restoreAccount } from '@/storage';

export function OpenElsewhereScreen() {
  const { t } = useTranslation();
  return (
    <Page>
      <Spacer />
      <StatusView icon="copy" title={t('account.elsewhere.title')} text={t('account.elsewhere.text')} />
      <Spacer />
      <ActionButton label={t('account.elsewhere.action')} onPress={restoreAccount} />
    </Page>
  );
}
