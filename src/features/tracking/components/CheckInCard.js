import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, ButtonRow, Card, DayMark, openSheet } from '@/shared/components';
import { arrange, space } from '@/shared/theme';
import { showDay } from '@/shared/utils';
import { useProfile, useRecord, useSession } from '@/storage';
import { useDayStatuses } from '../hooks/useDayStatuses';
import { useDayToCheckIn } from '../hooks/useMissedDays';
import { saveDayLog } from '../services/entries';
import { describeDayLog } from '../utils/describeDayLog';
import { HeldWithMood } from './HeldWithMood';

export function CheckInCard() {
  const { t } = useTranslation();
  const session = useSession();
  const { currency } = useProfile();
  const day = useDayToCheckIn();
  const log = useRecord('dayLog', day);
  const [status] = useDayStatuses(day);
  const summary = log && describeDayLog(log, status, currency);

  return (
    <Card label={t('tracking.checkIn.ofDay', { day: showDay(day, 'long') })}>
      {log ? (
        <View style={styles.done}>
          <DayMark status={status} />
          <View style={styles.summary}>
            <AppText look="strong">{summary.outcome}</AppText>
            <AppText look="note">{summary.mood}</AppText>
          </View>
        </View>
      ) : (
        <HeldWithMood
          prompt={t('tracking.checkIn.prompt')}
          onMood={(mood) => saveDayLog(session, { date: day, held: true, mood })}
        />
      )}
      <ButtonRow
        buttons={[
          log
            ? { label: t('common.edit'), onPress: () => openSheet('CheckIn', { day, isNow: log.held }) }
            : {
                label: t('terms.outcome.bet'),
                onPress: () => openSheet('CheckIn', { day, didBet: true, isNow: true }),
              },
          { label: t('tracking.urge.log'), onPress: () => openSheet('Urge') },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  done: { ...arrange.row, gap: space.md },
  summary: { flex: 1 },
});
