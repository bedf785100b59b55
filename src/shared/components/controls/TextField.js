import { createContext, useContext } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { countCharacters } from '#rules/fields.js';
import { arrange, panel, size, space, tone } from '../../theme';
import { Field } from './Field';

/** A sheet needs its own input to follow the keyboard. */
export const InputContext = createContext({ Input: TextInput });

const COUNT_FROM = 0.8;

/** Text over `max` is never cut: the count shows, and saving says why it can't. `trailing` sits inside the field. */
export function TextField({
  label,
  hideLabel,
  hint,
  error,
  max,
  trailing,
  value,
  multiline,
  rows = 2,
  ...props
}) {
  const { Input } = useContext(InputContext);
  const count = value.length > max * COUNT_FROM && `${countCharacters(value)} / ${max}`;
  return (
    <Field label={!hideLabel && label} hint={count || hint} error={error}>
      <View>
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          multiline={multiline}
          keyboardAppearance="dark"
          placeholderTextColor={tone.quiet}
          selectionColor={tone.held}
          style={[
            styles.input,
            multiline && [styles.multiline, { minHeight: rows * panel.field.lineHeight + 2 * space.lg }],
            trailing && styles.withTrailing,
            error && styles.invalid,
          ]}
          {...props}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // A line height would push a one-line field's text off centre on iOS.
  input: { ...panel.field, lineHeight: undefined },
  multiline: { ...arrange.growing, lineHeight: panel.field.lineHeight, textAlignVertical: 'top' },
  withTrailing: { paddingRight: size.button },
  invalid: { borderColor: tone.sos },
  trailing: {
    ...arrange.centred,
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: space.xs,
    minWidth: size.target,
  },
});
