import { useTranslation } from 'react-i18next';
import { FailureNotice, Page, Spacer, StatusView } from '@/shared/components';
import { useSession, useSyncStatus } from '@/storage';
import { SignOutButton } from '../components/SignOutButton';
import { OnboardingScreen } from './OnboardingScreen';

/** With no profile on the device, only the server can say whether the user is new. */
export function FirstPullScreen() {
  const { t } = useTranslation();
  const { sync } = useSession();
  const { hasPulled, failure } = useSyncStatus();
  if (hasPulled) return <OnboardingScreen />;
  return (
    <Page>
      <Spacer />
      <StatusView
        icon={failure && 'offline'}
        title={t('account.firstPull.title')}
        text={t('account.firstPull.text')}
      />
      <FailureNotice failure={failure} onRetry={sync.run} />
      <Spacer />
      {failure && <SignOutButton kind="link" />}
    </Page>
  );
}
