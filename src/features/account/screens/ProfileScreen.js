import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Card,
  Deferred,
  LegalLinks,
  LinkRow,
  Page,
  Section,
  askToConfirm,
  showFailure,
  showToast,
} from '@/shared/components';
import { openScreen } from '@/shared/navigation';
import { showGoal } from '@/shared/utils';
import { useProfile, useSession } from '@/storage';
import { LanguageChoice } from '../components/LanguageChoice';
import { LockCard } from '../components/LockCard';
import { SignOutButton } from '../components/SignOutButton';
import { SyncCard } from '../components/SyncCard';
import { exportEntries, exportEverything } from '../services/exportData';

/** Each prop is another feature's part of the page. */
export function ProfileScreen({ savings, reminder, subscription, coach }) {
  const { t } = useTranslation();
  const session = useSession();
  const profile = useProfile();

  async function signOutOthers() {
    const question = {
      title: t('account.others.title'),
      text: t('account.others.text'),
      label: t('account.others.confirm'),
    };
    if (!(await askToConfirm(question))) return;
    await session.request('POST', '/auth/signout', { body: { others: true } });
    showToast({ text: t('account.others.done') });
  }
  const attempt = (action) => () => action(session).catch(showFailure);

  return (
    <Page back title={t('account.profile.title')}>
      <SyncCard />
      <LinkRow
        icon="compass"
        title={t('account.profile.edit')}
        detail={showGoal(profile)}
        onPress={() => openScreen('EditProfile')}
      />
      {savings}
      <Section title={t('account.profile.device')}>
        {reminder}
        <LockCard />
        <Card>
          <LanguageChoice />
        </Card>
      </Section>
      <Deferred>
        <Section title={t('terms.tabs.Coach')}>{coach}</Section>
        <Section title={t('subscription.title')}>{subscription}</Section>
        <Section title={t('account.profile.data')}>
          <LinkRow
            icon="download"
            title={t('account.profile.exportJson')}
            onPress={attempt(exportEverything)}
          />
          <LinkRow icon="document" title={t('account.profile.exportCsv')} onPress={attempt(exportEntries)} />
          <LinkRow icon="device" title={t('account.others.title')} onPress={attempt(signOutOthers)} />
        </Section>
        <SignOutButton kind="outline" icon="leave" />
        <ActionButton
          kind="destructive"
          label={t('account.deletion.open')}
          onPress={() => openScreen('DeleteAccount')}
        />
        <LegalLinks />
      </Deferred>
    </Page>
  );
}
