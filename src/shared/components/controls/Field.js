import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { ErrorText } from '../feedback/ErrorText';
import { AppText } from '../layout/AppText';

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, children }) {
  return (
    <View style={styles.field}>
      {label && <AppText look="label">{label}</AppText>}
      {children}
      <ErrorText text={error} />
      {hint && !error ? <AppText look="caption">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm, marginBottom: space.xs } });
