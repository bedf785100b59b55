import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton, Deferred, Page, RoundButton } from '@/shared/components';
import { openScreen } from '@/shared/navigation';
import { corner } from '@/shared/theme';
import { CatchUpRow } from '../components/CatchUpRow';
import { CheckInCard } from '../components/CheckInCard';
import { MilestoneCard } from '../components/MilestoneCard';
import { SavingsCard } from '../components/SavingsCard';
import { StreakCard } from '../components/StreakCard';
import { ThisWeekLimit } from '../components/ThisWeekLimit';
import { WeekCard } from '../components/WeekCard';

/** `notices` and `cards` come from other features. */
export function HomeScreen({ notices, cards }) {
  const { t } = useTranslation();
  return (
    <Page
      title={t('terms.today')}
      sos={false}
      actions={
        <RoundButton icon="user" label={t('account.profile.title')} onPress={() => openScreen('Profile')} />
      }
    >
      <ThisWeekLimit />
      <StreakCard />
      <ActionButton
        kind="urgent"
        icon="sos"
        label={t('tracking.sos')}
        style={styles.sos}
        onPress={() => openScreen('Sos')}
      />
      {notices}
      <CheckInCard />
      <Deferred>
        <MilestoneCard />
        <CatchUpRow />
        <WeekCard />
        <SavingsCard />
        {cards}
      </Deferred>
    </Page>
  );
}

const styles = StyleSheet.create({ sos: { minHeight: 68, borderRadius: corner.card } });
