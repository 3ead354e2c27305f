/** The base of every control: it shrinks under the finger, springs back and ticks. */
import type { ReactElement } from 'react';
import { StyleSheet, type GestureResponderEvent } from 'react-native';

import { haptics } from '@/services/device/HapticsService';

import type { PressProps } from './press';
import { SpringPressable } from './SpringPressable';

export function Tappable({ style, onPress, disabled, ...rest }: PressProps): ReactElement {
  const handlePress = (event: GestureResponderEvent): void => {
    haptics.tick();
    onPress?.(event);
  };

  return (
    <SpringPressable
      role="button"
      {...rest}
      disabled={disabled}
      onPress={handlePress}
      style={[style, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.4 } });
