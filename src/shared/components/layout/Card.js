import { StyleSheet, View } from 'react-native';
import { arrange, panel, space, tone } from '../../theme';
import { AppText } from './AppText';

/** `label` is set in small capitals, `title` in bold, and `aside` faces either. `accent` names a tone. */
export function Card({ label, title, aside, accent, style, children, ...props }) {
  return (
    <View style={[styles.card, accent && { borderColor: `${tone[accent]}66` }, style]} {...props}>
      {(label || title) && (
        <View style={styles.head}>
          <AppText
            role="heading"
            aria-level={2}
            look={label ? 'label' : 'strong'}
            color={accent}
            style={styles.name}
          >
            {label ?? title}
          </AppText>
          {aside ? <AppText look="caption">{aside}</AppText> : null}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...panel.card, padding: space.lg, gap: space.md },
  head: arrange.spread,
  name: { flexShrink: 1 },
});
