import { StyleSheet, View } from 'react-native';

/** Takes a page's spare height, which brings what follows within the thumb's reach. */
export const Spacer = () => <View style={styles.spacer} />;

const styles = StyleSheet.create({ spacer: { flexGrow: 1 } });
