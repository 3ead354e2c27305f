/** A Pressable that shrinks under the finger and springs back. */
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';

import { PRESS, type PressProps } from './press';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export function SpringPressable({ style, ...rest }: PressProps): ReactElement {
  const scale = useSharedValue(1);
  const pressed = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      {...rest}
      onPressIn={() => scale.set(withTiming(PRESS.scale, { duration: PRESS.inMs }))}
      onPressOut={() => scale.set(withSpring(1, { duration: PRESS.outMs }))}
      style={[style, pressed]}
    />
  );
}
