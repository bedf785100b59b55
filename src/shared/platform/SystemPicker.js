import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Touch } from '../components/controls/Touch';
import { AppText } from '../components/layout/AppText';
import { panel, tone } from '../theme';
import { showDay } from '../utils';

// Any day without a change of clocks.
const DAY_FOR_TIMES = '2001-01-15';

/** The phone's own picker. `value` is `YYYY-MM-DD` for the mode `date`, `HH:mm` for `time`. */
export function SystemPicker({ mode, label, value, max, onChange }) {
  const { i18n } = useTranslation();
  const isDate = mode === 'date';
  const options = {
    mode,
    value: dayjs(isDate ? value : `${DAY_FOR_TIMES}T${value}`).toDate(),
    maximumDate: max && dayjs(max).endOf('day').toDate(),
    onValueChange: (_event, date) => onChange(dayjs(date).format(isDate ? 'YYYY-MM-DD' : 'HH:mm')),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...options}
        display="compact"
        themeVariant="dark"
        accentColor={tone.held}
        locale={i18n.language}
        accessibilityLabel={label}
        style={styles.compact}
      />
    );
  }
  const shown = isDate ? showDay(value, 'full') : value;
  return (
    <Touch
      aria-label={`${label}, ${shown}`}
      style={styles.field}
      onPress={() => DateTimePickerAndroid.open(options)}
    >
      <AppText>{shown}</AppText>
    </Touch>
  );
}

const styles = StyleSheet.create({
  compact: { alignSelf: 'flex-start' },
  field: { ...panel.field, justifyContent: 'center' },
});
