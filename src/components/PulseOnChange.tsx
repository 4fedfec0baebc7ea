import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { useChangeEffect } from '../hooks/useChangeEffect';

interface PulseOnChangeProps {
  value: string | number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Briefly enlarges `children` when `value` changes. Reanimated skips this when the system asks for reduced motion. */
export function PulseOnChange({ value, style, children }: PulseOnChangeProps): ReactNode {
  const scale = useSharedValue(1);
  useChangeEffect(value, () =>
    scale.set(withSequence(withTiming(1.15, { duration: 100 }), withTiming(1, { duration: 160 }))),
  );
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[style, pulseStyle]}>{children}</Animated.View>;
}
