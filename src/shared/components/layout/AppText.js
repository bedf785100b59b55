import { StyleSheet, Text } from 'react-native';
import { TIGHT_TEXT_SCALE, tone, typeScale } from '../../theme';

const LARGE_FROM = 20;

/** `look` names a text preset, and `color` a tone. */
export function AppText({ look = 'body', color, centred, grow, style, ...props }) {
  return (
    <Text
      maxFontSizeMultiplier={typeScale[look].fontSize >= LARGE_FROM ? TIGHT_TEXT_SCALE : undefined}
      style={[looks[look], color && inks[color], centred && styles.centred, grow && styles.grow, style]}
      {...props}
    />
  );
}

const looks = StyleSheet.create(typeScale);
const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(tone).map(([name, color]) => [name, { color }])),
);
const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  grow: { flex: 1 },
});
