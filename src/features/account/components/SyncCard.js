import { useTranslation } from 'react-i18next';
import { AppText, ButtonRow, Card, IconLine } from '@/shared/components';
import { describeFailure } from '@/shared/copy';
import { useTask } from '@/shared/hooks';
import { useSession, useSyncStatus } from '@/storage';

export function SyncCard() {
  const { t } = useTranslation();
  const { login, records, sync } = useSession();
  const { failure, unsentCount, rejectedCount } = useSyncStatus();
  const retry = useTask(() => records.resendRejected().then(sync.run));
  const isSynced = unsentCount + rejectedCount === 0;
  return (
    <Card>
      <AppText look="strong">{login.email ?? t('account.profile.appleAccount')}</AppText>
      {isSynced && <IconLine icon="check">{t('account.sync.done')}</IconLine>}
      {unsentCount > 0 && (
        <IconLine icon="sync" color="info">
          {t('account.sync.unsent', { count: unsentCount })}
        </IconLine>
      )}
      {rejectedCount > 0 && (
        <IconLine icon="alert" color="lapse">
          {t('account.sync.rejected', { count: rejectedCount })}
        </IconLine>
      )}
      {failure && <AppText look="note">{describeFailure(failure)}</AppText>}
      {(failure || !isSynced) && (
        <ButtonRow buttons={[{ label: t('account.sync.now'), busy: retry.busy, onPress: retry.run }]} />
      )}
    </Card>
  );
}
