import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { daysForBet } from '#rules/checkIn.js';
import { AppText, ButtonRow, Card, DayMark, openSheet } from '@/shared/components';
import { useClock } from '@/shared/hooks';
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
  const { currency, quitStart } = useProfile();
  const dueDay = useDayToCheckIn();
  // Last night's answer stays in view: were the faces to come straight back, a double tap would hold today too.
  const [answeredDay, setAnsweredDay] = useState(null);
  const day = useClock(({ now }) =>
    daysForBet({ quitStart, moment: now })[0] === answeredDay ? answeredDay : dueDay,
  );
  const log = useRecord('dayLog', day);
  const [status] = useDayStatuses(day);
  const summary = log && describeDayLog(log, status, currency);

  function hold(mood) {
    setAnsweredDay(day);
    return saveDayLog(session, { date: day, held: true, mood });
  }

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
        <HeldWithMood prompt={t('tracking.checkIn.prompt')} onMood={hold} />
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
