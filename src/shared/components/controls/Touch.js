import { Pressable, StyleSheet } from 'react-native';
import { hapticTap } from '../../utils/haptics';

/** Everything that can be tapped: a role, a light haptic and a pressed look. */
export function Touch({ role = 'button', style, onPress, ...props }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      onPress={() => {
        hapticTap();
        onPress();
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
