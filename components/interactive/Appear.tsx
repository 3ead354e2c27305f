/** Fades its content in when mounted, unless the system asks for reduced motion. */
import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

export function Appear({ style, ...rest }: ViewProps): ReactElement {
  const opacity = useSharedValue(0);
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withTiming(1, { duration: 300 })), [opacity]);
  return <Animated.View {...rest} style={[style, fading]} />;
}
