import { StyleSheet, View } from 'react-native';
import { arrange, panel, size, space } from '../../theme';
import { AppText } from '../layout/AppText';
import { Glyph } from '../layout/Glyph';
import { Touch } from './Touch';

/** One entry of a list. Without `onPress` it only informs. */
export function LinkRow({ icon, color = 'info', label, title, detail, onPress }) {
  const Row = onPress ? Touch : View;
  return (
    <Row style={styles.row} {...(onPress && { onPress })}>
      {icon && <Glyph name={icon} color={color} />}
      <View style={styles.texts}>
        {label ? <AppText look="label">{label}</AppText> : null}
        <AppText look="strong">{title}</AppText>
        {detail ? <AppText look="note">{detail}</AppText> : null}
      </View>
      {onPress && <Glyph name="next" color="quiet" size={18} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    ...panel.card,
    ...arrange.row,
    gap: space.md,
    minHeight: size.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  texts: { flex: 1, gap: 2 },
});
