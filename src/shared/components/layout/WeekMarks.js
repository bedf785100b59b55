import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TIGHT_TEXT_SCALE, space } from '../../theme';
import { showWeekday, weekdayInitial } from '../../utils';
import { AppText } from './AppText';
import { DayMark } from './DayMark';

/** Seven statuses, from Monday. */
export function WeekMarks({ statuses }) {
  const { t } = useTranslation();
  return (
    <View style={styles.week}>
      {statuses.map((status, weekday) => (
        <View
          key={weekday}
          accessible
          role="img"
          aria-label={`${showWeekday(weekday, 'weekday')}, ${t(`terms.status.${status}`)}`}
          style={styles.day}
        >
          <DayMark status={status} />
          <AppText look="caption" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
            {weekdayInitial(weekday)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: space.xs },
});
