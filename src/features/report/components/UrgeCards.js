import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, MeterBar } from '@/shared/components';
import { arrange, space } from '@/shared/theme';
import { showWeekday, weekdayInitial } from '@/shared/utils';
import { CountChart } from './CountChart';

export function UrgesByDayCard({ urges }) {
  const { t } = useTranslation();
  const bars = urges.byWeekday.map((count, weekday) => ({
    tick: weekdayInitial(weekday),
    name: showWeekday(weekday, 'weekday'),
    count,
  }));
  return (
    <Card title={t('report.byDay')} aside={t('report.urges', { count: urges.count })}>
      <CountChart title={t('report.byDay')} bars={bars} color="info" />
    </Card>
  );
}

export function UrgesByTriggerCard({ urges: { byTrigger } }) {
  const { t } = useTranslation();
  const most = byTrigger[0].count;
  return (
    <Card title={t('report.byTrigger')}>
      {byTrigger.map(({ name, count, resisted }) => (
        <View key={name} accessible style={styles.trigger}>
          <View style={styles.texts}>
            <AppText look="small">{t(`terms.trigger.${name}`)}</AppText>
            <AppText look="note">{t('terms.outOf', { count: resisted, total: count })}</AppText>
          </View>
          <MeterBar
            parts={[
              { share: resisted / most, color: 'held' },
              { share: (count - resisted) / most, color: 'lapse' },
            ]}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ trigger: { gap: space.xs }, texts: arrange.spread });
