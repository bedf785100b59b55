import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { arrange, corner, panel, size, space, tone } from '../../theme';
import { AppText } from '../layout/AppText';
import { Field } from './Field';
import { Touch } from './Touch';

const Option = memo(function Option({ value, label, draw, shape, acts, isChosen, onChoose }) {
  const ink = isChosen ? 'ground' : 'text';
  return (
    <Touch
      {...(!acts && { role: 'radio', 'aria-checked': isChosen })}
      aria-label={label}
      style={[styles.option, styles[shape], isChosen && styles.chosen]}
      onPress={() => onChoose(value)}
    >
      {draw?.(value, ink) ?? (
        <AppText look="choice" color={ink} centred>
          {label}
        </AppText>
      )}
    </Touch>
  );
});

/**
 * One of `options`, each `{value, label, draw?}`. `shape` is `pills`, `wide` or `fives` (five to a line).
 * With `acts`, a tap does something at once, so the options are buttons rather than radios.
 */
export function ChoiceGroup({
  label,
  hideLabel,
  options,
  value,
  onChange,
  shape = 'pills',
  acts,
  hint,
  error,
}) {
  const choose = useLatestCallback(onChange);
  return (
    <Field label={!hideLabel && label} hint={hint} error={error}>
      <View role={acts ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
        {options.map((option) => (
          <Option
            key={option.value}
            {...option}
            shape={shape}
            acts={acts}
            isChosen={option.value === value}
            onChoose={choose}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    ...panel.inset,
    ...arrange.centred,
    minHeight: size.control,
    maxWidth: '100%',
    paddingVertical: space.xs,
  },
  pills: { minHeight: size.target, paddingHorizontal: space.lg, borderRadius: corner.round },
  wide: { flexGrow: 1, minWidth: '28%', paddingHorizontal: space.md },
  fives: { flexGrow: 1, flexBasis: '16.5%' },
  chosen: { backgroundColor: tone.held },
});
