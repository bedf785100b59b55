import { useTranslation } from 'react-i18next';
import { ActionButton, FailureNotice, showToast } from '@/shared/components';
import { useTask } from '@/shared/hooks';
import { useSession } from '@/storage';
import { askStore } from '../services/askStore';

export function RestoreButton() {
  const { t } = useTranslation();
  const { entitlement } = useSession();
  const restore = useTask(async () => {
    const receipt = await askStore((billing) => billing.restore());
    const isPro = receipt && (await entitlement.redeem(receipt)).pro;
    showToast({ text: t(isPro ? 'subscription.restored' : 'subscription.nothingToRestore') });
  });
  return (
    <>
      <ActionButton
        compact
        kind="outline"
        label={t('subscription.restore')}
        busy={restore.busy}
        onPress={restore.run}
      />
      <FailureNotice failure={restore.failure} />
    </>
  );
}
