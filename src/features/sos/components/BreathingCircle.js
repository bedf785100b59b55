import { useEffect } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { BREATH_SECONDS } from '#rules/breathing.js';
import { arrange, corner, tone } from '@/shared/theme';

const EMPTY = 0.6;
const WIDEST = 264;
// Leaves room for the start button on a short screen.
const SHARE_OF_HEIGHT = 0.38;

/** With reduced motion the circle keeps its size, and brightens and dims instead. */
export function BreathingCircle({ phase, children }) {
  const isStill = useReducedMotion();
  const width = Math.min(WIDEST, useWindowDimensions().height * SHARE_OF_HEIGHT);
  const fullness = useSharedValue(EMPTY);

  useEffect(() => {
    const pace = {
      duration: BREATH_SECONDS[phase] * 1000,
      easing: Easing.inOut(Easing.sin),
      reduceMotion: ReduceMotion.Never,
    };
    fullness.set(withTiming(phase === 'exhale' ? EMPTY : 1, pace));
  }, [phase, fullness]);

  const breath = useAnimatedStyle(() =>
    isStill ? { opacity: fullness.get() ** 3 } : { transform: [{ scale: fullness.get() }] },
  );

  return (
    <View style={[styles.frame, { width, height: width }]}>
      <Animated.View style={[styles.circle, breath]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...arrange.centred,
    alignSelf: 'center',
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: tone.border,
  },
  circle: {
    ...arrange.cover,
    borderRadius: corner.round,
    borderWidth: 3,
    borderColor: tone.held,
    backgroundColor: tone.heldWash,
  },
});
