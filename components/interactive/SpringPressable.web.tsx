/** In a browser Reanimated runs on the main thread, where a CSS transition does not. */
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { PRESS, type PressProps } from './press';

export function SpringPressable({ style, ...rest }: PressProps): ReactElement {
  return <Pressable {...rest} style={({ pressed }) => [style, styles.resting, pressed && styles.pressed]} />;
}

const transition = (ms: number): object => ({ transitionProperty: 'transform', transitionDuration: `${ms}ms` });

const styles = StyleSheet.create({
  resting: transition(PRESS.outMs),
  pressed: { ...transition(PRESS.inMs), transform: [{ scale: PRESS.scale }] },
});
