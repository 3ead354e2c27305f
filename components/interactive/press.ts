/** How a control answers a finger, on every platform. */
import type { ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

export const PRESS = { scale: 0.96, inMs: 60, outMs: 120 } as const;

export interface PressProps extends Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}
