import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { arrange, panel } from '../../theme';
import { AppText } from '../layout/AppText';
import { Glyph } from '../layout/Glyph';
import { ChoiceGroup } from './ChoiceGroup';
import { Field } from './Field';
import { Touch } from './Touch';

/** One of many options, folded until tapped. */
export function SelectField({ label, hint, options, value, onChange }) {
  const [isOpen, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label ?? value;

  function choose(chosen) {
    setOpen(false);
    onChange(chosen);
  }

  return (
    <Field label={label} hint={hint}>
      <Touch
        aria-label={`${label}, ${shown}`}
        aria-expanded={isOpen}
        style={styles.field}
        onPress={() => setOpen(!isOpen)}
      >
        <AppText grow>{shown}</AppText>
        <Glyph name="down" color="quiet" />
      </Touch>
      {isOpen && <ChoiceGroup hideLabel label={label} options={options} value={value} onChange={choose} />}
    </Field>
  );
}

const styles = StyleSheet.create({ field: { ...panel.field, ...arrange.row } });
