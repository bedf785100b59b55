import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components';
import { arrange } from '@/shared/theme';

export const FactList = ({ facts }) =>
  facts.map(({ label, value }) => (
    <View key={label} accessible role="group" aria-label={`${label}, ${value}`} style={styles.fact}>
      <AppText color="quiet">{label}</AppText>
      <AppText look="strong">{value}</AppText>
    </View>
  ));

const styles = StyleSheet.create({ fact: arrange.spread });
