import { StyleSheet, View } from 'react-native';
import { arrange, corner, size, space, tone } from '../../theme';
import { ErrorText } from '../feedback/ErrorText';
import { AppText } from '../layout/AppText';
import { Glyph } from '../layout/Glyph';
import { Touch } from './Touch';

// Paper's Checkbox tells a browser's screen reader nothing of its state.
export function CheckRow({ label, checked, onChange, error }) {
  return (
    <View>
      <Touch role="checkbox" aria-checked={checked} style={styles.row} onPress={() => onChange(!checked)}>
        <View style={[styles.box, checked && styles.checked]}>
          {checked && <Glyph name="check" color="ground" size={18} />}
        </View>
        <AppText grow>{label}</AppText>
      </Touch>
      <ErrorText text={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...arrange.row, gap: space.md, minHeight: size.target, paddingVertical: space.xs },
  box: {
    ...arrange.centred,
    width: 26,
    height: 26,
    borderRadius: corner.small,
    borderWidth: 2,
    borderColor: tone.outline,
  },
  checked: { backgroundColor: tone.held, borderColor: tone.held },
});
