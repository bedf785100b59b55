import { StyleSheet, View } from 'react-native';
import { ProgressCircle } from 'react-native-progress/Circle';
import { arrange, tone } from '../../theme';

export function ProgressRing({ progress, size, color, children, ...props }) {
  return (
    <View {...props}>
      <ProgressCircle
        aria-hidden
        progress={progress}
        size={size}
        thickness={10}
        borderWidth={0}
        strokeCap={progress > 0 ? 'round' : 'butt'}
        color={tone[color]}
        unfilledColor={tone.border}
      />
      <View style={styles.centre}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ centre: { ...arrange.cover, ...arrange.centred } });
