import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { AppText } from './AppText';

export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" aria-level={2} look="label">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm, marginTop: space.sm } });
