import { StyleSheet, View } from 'react-native';
import { arrange, corner, size, space, tone } from '../../theme';
import { AppText } from '../layout/AppText';
import { Touch } from './Touch';

/** The whole row is the switch, so a thumb can't miss it. */
export function SwitchRow({ label, detail, isOn, onChange }) {
  return (
    <Touch role="switch" aria-checked={isOn} style={styles.row} onPress={() => onChange(!isOn)}>
      <View style={styles.texts}>
        <AppText look="strong">{label}</AppText>
        <AppText look="note">{detail}</AppText>
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { ...arrange.row, gap: space.md, minHeight: size.target },
  texts: { flex: 1, gap: 2 },
  track: { width: 50, padding: 3, borderRadius: corner.round, backgroundColor: tone.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: tone.held },
  thumb: { width: 24, height: 24, borderRadius: corner.round, backgroundColor: tone.text },
  thumbOn: { backgroundColor: tone.ground },
});
