import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Failure } from '@/shared/api';
import { AppText, ButtonRow, Card, FailureNotice, IconLine, Spacer, StatusView } from '@/shared/components';
import { useTask } from '@/shared/hooks';
import { useCoachStatus, useSession } from '@/storage';

/** The lines come from the function that feeds the model, once the server has this device's entries. */
function useDigest() {
  const { i18n } = useTranslation();
  const { sync, request } = useSession();
  return useQuery({
    queryKey: ['coachDigest', i18n.language],
    queryFn: async () => {
      const failure = await sync.run();
      if (failure) throw failure;
      return request('GET', '/coach/digest');
    },
    subscribed: useIsFocused(),
  });
}

export function ConsentForm({ onAccept, onDecline }) {
  const { t } = useTranslation();
  const { ai } = useSession();
  const status = useCoachStatus();
  const digest = useDigest();
  const accept = useTask(() => ai.grant(status.data?.consentVersion).then(onAccept));
  const failure =
    digest.error ?? status.error ?? (status.data?.provider === null && new Failure('coach_unavailable'));
  const isReady = !failure && status.data && digest.data;

  return (
    <>
      <AppText role="heading" aria-level={2} look="heading">
        {t('coach.consent.title')}
      </AppText>
      <AppText color="quiet">{t('coach.consent.intro')}</AppText>
      <FailureNotice failure={failure} onRetry={() => [status, digest].forEach(({ refetch }) => refetch())} />
      {!isReady && !failure && <StatusView title={t('common.loading')} />}
      {isReady && (
        <>
          <Card label={t('coach.consent.sentTo', { provider: status.data.provider })}>
            {[t('coach.consent.messages'), ...digest.data.lines].map((line) => (
              <IconLine key={line} icon="shared" color="info" look="small">
                {line}
              </IconLine>
            ))}
          </Card>
          <Card label={t('coach.consent.neverSent')}>
            <IconLine icon="lock" look="small">
              {t('coach.consent.identity')}
            </IconLine>
            <IconLine icon="lock" look="small">
              {t('coach.consent.notes')}
            </IconLine>
          </Card>
          <AppText color="quiet">{t('coach.consent.withdraw')}</AppText>
          <Spacer />
          <FailureNotice failure={accept.failure} />
        </>
      )}
      <ButtonRow
        buttons={[
          { label: t('coach.consent.decline'), compact: false, onPress: onDecline },
          isReady && {
            label: t('coach.consent.accept'),
            kind: 'primary',
            compact: false,
            busy: accept.busy,
            onPress: accept.run,
          },
        ]}
      />
    </>
  );
}
