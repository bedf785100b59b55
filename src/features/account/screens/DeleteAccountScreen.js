import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  AppText,
  FailureNotice,
  Notice,
  Page,
  Spacer,
  askToConfirm,
} from '@/shared/components';
import { useTask } from '@/shared/hooks';
import { openStoreSubscriptions } from '@/shared/utils';
import { beginDeletion } from '@/storage';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const remove = useTask(async () => {
    const question = {
      title: t('account.deletion.sure'),
      text: t('account.deletion.final'),
      label: t('common.delete'),
    };
    if (await askToConfirm(question)) await beginDeletion();
  });
  return (
    <Page back title={t('account.deletion.title')}>
      <AppText look="reading">{t('account.deletion.what')}</AppText>
      <Notice
        icon="alert"
        color="lapse"
        text={t('account.deletion.subscription')}
        actions={[{ icon: 'link', label: t('subscription.manage'), onPress: openStoreSubscriptions }]}
      />
      <Spacer />
      <FailureNotice failure={remove.failure} />
      <ActionButton
        kind="destructive"
        icon="trash"
        label={t('account.deletion.action')}
        onPress={remove.run}
      />
    </Page>
  );
}
