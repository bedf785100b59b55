import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { earlierDay, listDays, monthEndOf, monthStartOf, shiftDay, weekdayOf } from '#rules/days.js';
import { WEEKDAYS } from '#rules/vocabulary.js';
import { AppText, Card, DayMark, PeriodPicker, Touch } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { TIGHT_TEXT_SCALE, arrange, corner, size, space, tone } from '@/shared/theme';
import { capitalise, showDay, weekdayInitial } from '@/shared/utils';
import { useDayStatuses } from '../hooks/useDayStatuses';

// Below this width, seven days are too narrow for a thumb unless the card takes the page's margins.
const NARROW_SCREEN = 350;

const Cell = memo(function Cell({ day, number, label, status, isSelected, disabled, onSelect }) {
  return (
    <Touch
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      disabled={disabled}
      style={[styles.cell, isSelected && styles.selected]}
      onPress={() => onSelect(day)}
    >
      <DayMark status={status} number={number} />
    </Touch>
  );
});

/** The month of the `selected` day. */
export function MonthCalendar({ selected, onSelect }) {
  const { t } = useTranslation();
  const today = useToday();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN;
  const [first, last] = [monthStartOf(selected), monthEndOf(selected)];
  const statuses = useDayStatuses(first, last);
  const month = showDay(selected, 'month');
  const statusNames = t('terms.status', { returnObjects: true });
  const legend = ['held', 'lapse', ...(statuses.includes('withinLimit') ? ['withinLimit'] : []), 'unlogged'];

  return (
    <Card style={[styles.card, isNarrow && styles.widened]}>
      <PeriodPicker
        title={capitalise(month)}
        previous={{ label: t('tracking.history.previous'), onPress: () => onSelect(shiftDay(first, -1)) }}
        next={{
          label: t('tracking.history.next'),
          disabled: last >= today,
          onPress: () => onSelect(earlierDay(monthEndOf(shiftDay(last, 1)), today)),
        }}
      />
      <View style={styles.grid}>
        {WEEKDAYS.map((weekday) => (
          <AppText
            key={weekday}
            aria-hidden
            look="caption"
            centred
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            style={styles.column}
          >
            {weekdayInitial(weekday)}
          </AppText>
        ))}
        {WEEKDAYS.slice(0, weekdayOf(first)).map((weekday) => (
          <View key={weekday} style={styles.column} />
        ))}
        {listDays(first, last).map((day, index) => (
          <Cell
            key={index}
            day={day}
            number={index + 1}
            label={`${index + 1} ${month}, ${statusNames[statuses[index]]}`}
            status={statuses[index]}
            isSelected={day === selected}
            disabled={day > today}
            onSelect={onSelect}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {legend.map((status) => (
          <View key={status} style={styles.key}>
            <DayMark small status={status} />
            <AppText look="caption">{statusNames[status]}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

// Just under a seventh, so that rounding never wraps a week early.
const column = { width: '14.28%' };
const styles = StyleSheet.create({
  card: { paddingTop: space.xs, paddingHorizontal: space.xs, gap: space.xs },
  widened: { marginHorizontal: -space.md, paddingHorizontal: 0 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  column,
  cell: {
    ...column,
    ...arrange.centred,
    height: size.target,
    borderRadius: corner.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: tone.info },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.lg,
    paddingHorizontal: space.md,
    paddingTop: space.xs,
  },
  key: { ...arrange.row, gap: space.xs + 2 },
});
