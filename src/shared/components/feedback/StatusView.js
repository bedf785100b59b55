import { StyleSheet, View } from 'react-native';
import { arrange, corner, size, space, tone } from '../../theme';
import { AppText } from '../layout/AppText';
import { Glyph } from '../layout/Glyph';
import { Spinner } from './Spinner';

/** An empty or finished state, or, with no `icon`, a wait. */
export function StatusView({ icon, title, text }) {
  return (
    <View style={styles.view}>
      <View style={styles.badge}>{icon ? <Glyph name={icon} color="held" size={26} /> : <Spinner />}</View>
      <AppText look="strong" centred>
        {title}
      </AppText>
      {text && (
        <AppText look="note" centred>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { alignItems: 'center', gap: space.sm, paddingVertical: space.xl },
  badge: {
    ...arrange.centred,
    width: size.button,
    height: size.button,
    borderRadius: corner.round,
    backgroundColor: tone.raised,
  },
});
