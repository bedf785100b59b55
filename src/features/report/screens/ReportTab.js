import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { daysBetween, laterDay, shiftDay, weekStartOf } from '#rules/days.js';
import { takeaways } from '#rules/takeaways.js';
import { weekReport } from '#rules/weekReport.js';
import {
  AppText,
  Deferred,
  ButtonRow,
  Card,
  FigureRow,
  LimitCard,
  LinkRow,
  Page,
  PeriodPicker,
  WeekMarks,
  openSheet,
} from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { openScreen } from '@/shared/navigation';
import { panel } from '@/shared/theme';
import { showWeek } from '@/shared/utils';
import { useHistory, useIsPro, useProfile } from '@/storage';
import { FactList } from '../components/FactList';
import { PrintCard } from '../components/PrintCard';
import { TakeawaysCard } from '../components/TakeawaysCard';
import { TrendCards } from '../components/TrendCards';
import { UrgesByDayCard, UrgesByTriggerCard } from '../components/UrgeCards';
import { UrgeHoursCard } from '../components/UrgeHoursCard';
import { describeDays, detailFigures, headlineFigures } from '../utils/describeWeek';

const openPaywall = () => openScreen('Paywall');

export function ReportTab({ route, navigation }) {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const { currency, quitStart } = useProfile();
  const [firstWeek, thisWeek] = [quitStart, useToday()].map(weekStartOf);
  const weeksBack = isPro
    ? Math.min(route.params?.weeksBack ?? 0, daysBetween(firstWeek, laterDay(firstWeek, thisWeek)) / 7)
    : 0;
  const weekStart = shiftDay(thisWeek, -7 * weeksBack);
  // Behind another tab, the report lets that tab show a save first.
  const latest = useHistory(weekStart);
  const lagging = useDeferredValue(latest);
  const history = useIsFocused() ? latest : lagging;
  const report = useMemo(() => weekReport(history, weekStart), [history, weekStart]);
  const found = takeaways(report, { hasCoach: isPro });
  const step = (weeks) => () => navigation.setParams({ weeksBack: weeksBack + weeks });

  return (
    <Page title={t('terms.tabs.Report')}>
      <PeriodPicker
        title={showWeek(weekStart)}
        previous={{
          label: t('terms.previousWeek'),
          disabled: weekStart <= firstWeek,
          onPress: isPro ? step(1) : openPaywall,
        }}
        next={{ label: t('terms.nextWeek'), disabled: weeksBack === 0, onPress: step(-1) }}
        style={styles.picker}
      />
      {report.limit && <LimitCard limit={report.limit} currency={currency} />}
      <FigureRow figures={headlineFigures(report, currency)} />
      <TakeawaysCard takeaways={found} />
      <Card title={t('report.yourDays')}>
        <WeekMarks statuses={report.statuses} />
        <AppText look="note">{describeDays(report) || t('report.noDays')}</AppText>
      </Card>
      <Deferred>
        {report.urges.count > 0 ? (
          <>
            <UrgesByDayCard urges={report.urges} />
            <UrgesByTriggerCard urges={report.urges} />
            <UrgeHoursCard urges={report.urges} />
          </>
        ) : (
          <Card title={t('report.byDay')}>
            <AppText look="note">{t('report.noUrges')}</AppText>
            {weeksBack === 0 && (
              <ButtonRow buttons={[{ label: t('tracking.urge.log'), onPress: () => openSheet('Urge') }]} />
            )}
          </Card>
        )}
        <Card title={t('report.details')}>
          <FactList facts={detailFigures(report, currency)} />
        </Card>
        {isPro ? (
          <TrendCards weekStart={weekStart} />
        ) : (
          <LinkRow
            icon="chart"
            color="held"
            label={t('terms.pro')}
            title={t('report.pro.title')}
            detail={t('report.pro.text')}
            onPress={openPaywall}
          />
        )}
        <PrintCard key={weekStart} report={report} history={history} takeaways={found} />
      </Deferred>
    </Page>
  );
}

const styles = StyleSheet.create({ picker: panel.card });
