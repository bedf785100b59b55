import { useIsFocused } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { clockTimeOf, dayOf, localMoment } from '#rules/days.js';
import {
  AppText,
  FailureNotice,
  PageHeader,
  RemindersDeniedNotice,
  RoundButton,
  Section,
  StatusView,
} from '@/shared/components';
import { useReminderPermission, useToday } from '@/shared/hooks';
import { openScreen } from '@/shared/navigation';
import { arrange, space } from '@/shared/theme';
import { showDay } from '@/shared/utils';
import { useRecord, useRecords } from '@/storage';
import { FixtureRow } from '../components/FixtureRow';
import { useFixtures } from '../hooks/useFixtures';

/** A planned match that moved beyond the calendar's last day stays listed. */
function sectionsOf({ list, planned }, today) {
  const later = planned.filter(
    ({ id, kickoff }) => dayOf(kickoff) > today && !list.some((fixture) => fixture.id === id),
  );
  const sections = [];
  for (const fixture of [...list, ...later]) {
    const key = dayOf(localMoment(fixture.kickoff));
    if (sections.at(-1)?.key !== key) sections.push({ key, data: [] });
    sections.at(-1).data.push(fixture);
  }
  return sections;
}

const Match = memo(function Match({ fixture }) {
  const { t } = useTranslation();
  const plan = useRecord('matchPlan', fixture.id);
  const canOpen = Boolean(plan) || fixture.status !== 'finished';
  return (
    <View style={styles.match}>
      <FixtureRow
        fixture={fixture}
        {...(plan && {
          icon: 'shield',
          color: 'held',
          detail: t('matches.planned', { risk: t(`matches.risk.${plan.risk}`).toLowerCase() }),
        })}
        onPress={canOpen && (() => openScreen('MatchPlan', { fixtureId: fixture.id }))}
      />
    </View>
  );
});

export function MatchesTab() {
  const { t } = useTranslation();
  const today = useToday();
  const { calendar, failure, refresh } = useFixtures({ enabled: useIsFocused() });
  const { isDenied } = useReminderPermission();
  const hasPlans = useRecords('matchPlan').length > 0;
  const sections = useMemo(() => (calendar ? sectionsOf(calendar, today) : []), [calendar, today]);

  const header = (
    <View style={styles.header}>
      <AppText color="quiet">{t('matches.intro')}</AppText>
      {isDenied && hasPlans && <RemindersDeniedNotice />}
      <FailureNotice failure={failure} onRetry={refresh} />
      {calendar && (
        <AppText look="caption">
          {t('matches.updated', {
            day: showDay(dayOf(calendar.fetchedAt), 'short'),
            time: clockTimeOf(calendar.fetchedAt),
          })}
        </AppText>
      )}
      {!calendar && !failure && <StatusView title={t('common.loading')} />}
      {calendar && sections.length === 0 && (
        <StatusView icon="calendar" title={t('matches.none')} text={t('matches.noneText')} />
      )}
    </View>
  );

  return (
    <>
      <PageHeader
        title={t('terms.tabs.Matches')}
        actions={<RoundButton icon="sync" label={t('matches.refresh')} onPress={refresh} />}
      />
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        initialNumToRender={9}
        windowSize={5}
        ListHeaderComponent={header}
        renderSectionHeader={({ section: { key } }) => (
          <Section title={key === today ? t('terms.today') : showDay(key, 'long')} />
        )}
        renderItem={({ item }) => <Match fixture={item} />}
        renderSectionFooter={() => <View style={styles.match} />}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { ...arrange.column, paddingBottom: space.xl },
  header: { gap: space.sm, marginBottom: space.sm },
  match: { paddingTop: space.sm },
});
