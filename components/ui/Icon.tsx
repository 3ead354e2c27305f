/** An Ionicons glyph. It is decoration: the control around it carries the name. */
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { ink } from './ink';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** The font is loaded before any screen, so the glyph is plain text. */
export function Icon({ name, color, size }: IconProps): ReactElement {
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, ink(color), !!size && { fontSize: size }]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: Ionicons.getFontFamily(), fontSize: 22, userSelect: 'none' } });
