import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TIGHT_TEXT_SCALE, space } from '../../theme';
import { showWeekday, weekdayInitial } from '../../utils';
import { AppText } from './AppText';
import { DayMark } from './DayMark';

const Day = memo(function Day({ weekday, status }) {
  const { t } = useTranslation();
  return (
    <View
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
  );
});

/** Seven statuses, from Monday. */
export const WeekMarks = ({ statuses }) => (
  <View style={styles.week}>
    {statuses.map((status, weekday) => (
      <Day key={weekday} weekday={weekday} status={status} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: space.xs },
});
