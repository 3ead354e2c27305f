/** The base of every control: it shrinks under the finger, springs back and ticks. */
import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';

import { haptics } from '@/services/HapticsService';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Tappable({ style, onPress, disabled, ...rest }: TappableProps): ReactElement {
  const scale = useSharedValue(1);
  const pressed = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const handlePress = (event: GestureResponderEvent): void => {
    haptics.tick();
    onPress?.(event);
  };

  return (
    <AnimatedPressable
      role="button"
      {...rest}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => scale.set(withTiming(0.96, { duration: 60 }))}
      onPressOut={() => scale.set(withSpring(1, { duration: 120 }))}
      style={[style, disabled && styles.disabled, pressed]}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.4 } });
