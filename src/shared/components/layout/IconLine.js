import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

export function IconLine({ icon, color = 'held', look, children }) {
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Glyph name={icon} color={color} size={18} />
      </View>
      <AppText grow look={look}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.md },
  icon: { paddingTop: 2 },
});
