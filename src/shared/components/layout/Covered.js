import { StyleSheet, View } from 'react-native';

/** While `isCovered`, neither a screen reader nor the Tab key reaches what is inside. */
export function Covered({ isCovered, children }) {
  return (
    <View collapsable={false} aria-hidden={isCovered} inert={isCovered} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
