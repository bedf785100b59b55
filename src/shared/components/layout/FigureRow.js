import { StyleSheet, View } from 'react-native';
import { panel, space, tone } from '../../theme';
import { AppText } from './AppText';

/** `figures` is a list of `{value, label, color}`. They wrap when text is large. */
export function FigureRow({ figures }) {
  return (
    <View style={styles.row}>
      {figures.map(({ value, label, color }) => (
        <View key={label} accessible role="group" aria-label={`${label}, ${value}`} style={styles.figure}>
          <AppText look="figure" color={color}>
            {value}
          </AppText>
          <AppText look="label" centred style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...panel.card,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.md,
    paddingVertical: space.md,
    overflow: 'hidden',
  },
  // The first divider of each line falls outside the card and is clipped.
  figure: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    marginLeft: -1,
    paddingHorizontal: space.xs,
    borderLeftWidth: 1,
    borderColor: tone.border,
  },
  label: { letterSpacing: 0.4 },
});
