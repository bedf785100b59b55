import { StyleSheet, View } from 'react-native';
import { corner, tone } from '../../theme';

/** `parts` is a list of `{share, color}`. Decoration: the figures stand beside it as text. */
export function MeterBar({ parts }) {
  return (
    <View aria-hidden style={styles.track}>
      {parts
        .filter(({ share }) => share > 0)
        .map(({ share, color }) => (
          <View
            key={color}
            style={[styles.part, { width: `${Math.min(1, share) * 100}%`, backgroundColor: tone[color] }]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    gap: 2,
    height: 10,
    borderRadius: corner.round,
    backgroundColor: tone.border,
  },
  part: { flexShrink: 1, minWidth: 10, borderRadius: corner.round },
});
