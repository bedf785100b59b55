import { useTranslation } from 'react-i18next';
import { dayOf, localMoment } from '#rules/days.js';
import { ActionButton, AppText, Card } from '@/shared/components';
import { openScreen } from '@/shared/navigation';
import { openStoreSubscriptions, showDay } from '@/shared/utils';
import { useDeviceValue, useIsPro } from '@/storage';
import { RestoreButton } from './RestoreButton';

export function SubscriptionCard() {
  const { t } = useTranslation();
  const { state = 'none', pro, expiresAt } = useDeviceValue('entitlement') ?? {};
  const isPro = useIsPro();
  const day = expiresAt && showDay(dayOf(localMoment(expiresAt)), 'full');
  return (
    <Card title={t(isPro ? 'subscription.name' : 'subscription.free')}>
      <AppText look="note">
        {t(`subscription.state.${pro && !isPro ? 'unconfirmed' : state}`, { day })}
      </AppText>
      {!isPro && (
        <ActionButton compact label={t('subscription.discover')} onPress={() => openScreen('Paywall')} />
      )}
      <ActionButton
        compact
        kind="outline"
        icon="link"
        label={t('subscription.manage')}
        onPress={openStoreSubscriptions}
      />
      <RestoreButton />
    </Card>
  );
}
