/** The base of every control: it shrinks under the finger, springs back and ticks. */
import type { ReactElement } from 'react';
import { StyleSheet, type GestureResponderEvent } from 'react-native';

import { haptics } from '@/services/device/HapticsService';

import type { PressProps } from './press';
import { SpringPressable } from './SpringPressable';
import { REPEATS } from './touchGuard';

interface TappableProps extends PressProps {
  /** Each of several quick taps counts, as on Undo. Otherwise a double tap is one press. */
  repeats?: boolean;
}

export function Tappable({ style, onPress, disabled, repeats, ...rest }: TappableProps): ReactElement {
  const handlePress = (event: GestureResponderEvent): void => {
    haptics.tick();
    onPress?.(event);
  };

  return (
    <SpringPressable
      role="button"
      {...(repeats && REPEATS)}
      {...rest}
      disabled={disabled}
      onPress={handlePress}
      style={[style, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.4 } });
