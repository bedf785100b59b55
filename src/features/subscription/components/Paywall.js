import { useTranslation } from 'react-i18next';
import { LIMITS } from '#rules/vocabulary.js';
import {
  AppText,
  Card,
  FailureNotice,
  IconLine,
  LegalLinks,
  Notice,
  Page,
  StatusView,
} from '@/shared/components';
import { useDeviceValue, useIsPro } from '@/storage';
import { useOffers } from '../hooks/useOffers';
import { OfferPicker } from './OfferPicker';
import { RestoreButton } from './RestoreButton';

const BENEFITS = { coach: 'coach', matches: 'calendar', programme: 'route', report: 'chart' };

export function Paywall(header) {
  const { t } = useTranslation();
  const offers = useOffers();
  const hasExpired = useDeviceValue('entitlement')?.state === 'expired';
  return (
    <Page {...header}>
      {hasExpired && <Notice text={t('subscription.state.expired')} />}
      <Card accent="held" label={t('subscription.name')}>
        {Object.entries(BENEFITS).map(([benefit, icon]) => (
          <IconLine key={benefit} icon={icon}>
            {t(`subscription.benefit.${benefit}`, { limit: LIMITS.coachMessagesPerDay })}
          </IconLine>
        ))}
      </Card>
      {offers.isPending && <StatusView title={t('common.loading')} />}
      {offers.data ? (
        <OfferPicker offers={offers.data} />
      ) : (
        <FailureNotice failure={offers.error} onRetry={offers.refetch} />
      )}
      <RestoreButton />
      <AppText look="note" centred>
        {t('subscription.alwaysFree')}
      </AppText>
      <LegalLinks />
    </Page>
  );
}

/** The other props are the header of the paywall that takes the screen's place. */
export function ProGate({ children, ...header }) {
  return useIsPro() ? children : <Paywall {...header} />;
}
