import { StyleSheet, View } from 'react-native';
import { arrange } from '../../theme';
import { AppText } from '../layout/AppText';
import { RoundButton } from './RoundButton';

/** `previous` and `next` are `{label, onPress, disabled}`. */
export function PeriodPicker({ title, previous, next, style }) {
  return (
    <View style={[styles.row, style]}>
      <RoundButton kind="bare" icon="back" {...previous} />
      <AppText aria-live="polite" look="strong" centred grow>
        {title}
      </AppText>
      <RoundButton kind="bare" icon="next" {...next} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { ...arrange.row, gap: 0 } });
