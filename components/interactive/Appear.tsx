/** Fades its content in when mounted, unless the system asks for reduced motion. */
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

/** Declared, not driven frame by frame, so that it costs the JavaScript thread nothing in a browser either. */
const FADING = { animationName: { from: { opacity: 0 } }, animationDuration: 300 };

export function Appear({ style, ...rest }: ViewProps): ReactElement {
  const isStill = useReducedMotion();
  return <Animated.View {...rest} style={[style, !isStill && FADING]} />;
}
