import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WEEKDAYS } from '#rules/vocabulary.js';
import { AppText, Card } from '@/shared/components';
import { corner, tone } from '@/shared/theme';
import { showWeekday, weekdayInitial } from '@/shared/utils';

// The chart library has no weekday-by-hour grid. Each cell holds its count, so shade is never the only cue.
export function UrgeHoursCard({ urges: { byDayPart } }) {
  const { t } = useTranslation();
  const describe = ({ name, count, byWeekday }) =>
    [
      `${t(`report.dayPart.${name}`)}, ${t('report.urges', { count })}`,
      ...byWeekday.flatMap((onDay, weekday) =>
        onDay > 0 ? `${showWeekday(weekday, 'weekday')}, ${onDay}` : [],
      ),
    ].join('. ');
  const cell = (key, text, style, color) => (
    <AppText key={key} look="caption" color={color} maxFontSizeMultiplier={1.1} style={style}>
      {text}
    </AppText>
  );

  return (
    <Card title={t('report.byHour')}>
      <View accessible role="img" aria-label={byDayPart.map(describe).join('. ')} style={styles.grid}>
        <View style={styles.row}>
          <View style={styles.name} />
          {WEEKDAYS.map((weekday) => cell(weekday, weekdayInitial(weekday), styles.cell))}
        </View>
        {byDayPart.map(({ name, byWeekday }) => (
          <View key={name} style={styles.row}>
            {cell(name, t(`report.dayPart.${name}`), styles.name)}
            {byWeekday.map((count, weekday) =>
              cell(
                weekday,
                count || ' ',
                [styles.cell, styles[SHADES[count] ?? 'many']],
                count > 1 ? 'ground' : 'text',
              ),
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}

const SHADES = ['none', 'one'];

const styles = StyleSheet.create({
  grid: { gap: 3 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  name: { width: 78 },
  cell: { flex: 1, lineHeight: 28, textAlign: 'center', borderRadius: corner.small - 2, overflow: 'hidden' },
  none: { backgroundColor: tone.raised },
  one: { backgroundColor: tone.infoWash },
  many: { backgroundColor: tone.info, fontWeight: '700' },
});
