import { StyleSheet, View } from 'react-native';
import { TIGHT_TEXT_SCALE, arrange, corner, tone } from '../../theme';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

export const DAY_LOOKS = {
  held: { color: 'held', icon: 'check' },
  lapse: { color: 'lapse', icon: 'lapse' },
  withinLimit: { color: 'info', icon: 'target' },
  unlogged: { color: 'quiet' },
  pending: { color: 'text' },
  outside: { color: 'quiet' },
};

/** A day's status as a shape as well as a colour, holding its `number` or else an icon. */
export function DayMark({ status, number, small }) {
  const { color, icon } = DAY_LOOKS[status];
  if (small)
    return (
      <View
        style={[styles[status], styles.small, icon && { backgroundColor: tone[color] }, smallShapes[status]]}
      />
    );
  return (
    <View style={[styles.mark, styles[status]]}>
      {number ? (
        <AppText look="choice" color={color} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
          {number}
        </AppText>
      ) : (
        icon && <Glyph name={icon} color={color} size={18} />
      )}
    </View>
  );
}

const round = { borderRadius: corner.round };
const styles = StyleSheet.create({
  mark: { ...arrange.centred, width: 34, height: 34 },
  small: { width: 12, height: 12 },
  held: { ...round, backgroundColor: tone.heldWash },
  lapse: { borderRadius: corner.small, backgroundColor: tone.lapseWash },
  withinLimit: { borderRadius: corner.small, borderWidth: 1.5, borderColor: tone.info },
  unlogged: { ...round, borderWidth: 1, borderStyle: 'dashed', borderColor: tone.quiet },
  pending: { ...round, borderWidth: 2, borderColor: tone.text },
  outside: { ...round, backgroundColor: tone.raised },
});
const smallShapes = StyleSheet.create({
  lapse: { borderRadius: 2 },
  withinLimit: { borderRadius: 2, backgroundColor: 'transparent' },
});
