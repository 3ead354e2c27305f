/** An Ionicons glyph. It is decoration: the control around it carries the name. */
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

export function Icon({ name, color, size = 22 }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} color={color} size={size} />;
}
