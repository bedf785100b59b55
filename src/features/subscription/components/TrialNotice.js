import { useTranslation } from 'react-i18next';
import { dayOf, daysBetween, localMoment } from '#rules/days.js';
import { Notice } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { openStoreSubscriptions, showDay } from '@/shared/utils';
import { useDeviceValue } from '@/storage';
import { describePrice, useOffers } from '../hooks/useOffers';

const WARNING_DAYS = 2;

function TrialEnding({ lastDay, productId }) {
  const { t } = useTranslation();
  const offer = useOffers().data?.find((candidate) => candidate.productId === productId);
  const price = offer ? describePrice(offer) : t('subscription.storePrice');
  return (
    <Notice
      text={t('subscription.trialEnds', { day: showDay(lastDay, 'long'), price })}
      actions={[{ icon: 'link', label: t('subscription.manage'), onPress: openStoreSubscriptions }]}
    />
  );
}

export function TrialNotice() {
  const { state, expiresAt, productId } = useDeviceValue('entitlement') ?? {};
  const today = useToday();
  if (state !== 'trial') return null;
  const lastDay = dayOf(localMoment(expiresAt));
  return (
    lastDay >= today &&
    daysBetween(today, lastDay) <= WARNING_DAYS && <TrialEnding lastDay={lastDay} productId={productId} />
  );
}
