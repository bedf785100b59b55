import { StyleSheet, unstable_createElement as createElement } from 'react-native-web';
import { panel } from '../theme';

export function SystemPicker({ mode, label, value, max, onChange }) {
  return createElement('input', {
    type: mode,
    'aria-label': label,
    // A half-typed date has no value, and a controlled input would undo the typing.
    defaultValue: value,
    max,
    onChange: ({ target }) => target.value && onChange(target.value),
    onBlur: ({ target }) => {
      target.value = value;
    },
    style: styles.field,
  });
}

const styles = StyleSheet.create({
  field: { ...panel.field, borderStyle: 'solid', boxSizing: 'border-box', colorScheme: 'dark' },
});
