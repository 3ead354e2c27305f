/** The app's signature: an icon in a rounded tile tinted with its own colour. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { TOUCH } from './theme';
import { usePalette } from './usePalette';

const TINT_ALPHA = '1F';

interface IconTileProps {
  icon: IconName;
  /** A six-digit hex colour; the accent by default. */
  color?: string;
  size?: number;
}

export function IconTile({ icon, color, size = TOUCH }: IconTileProps): ReactElement {
  const { accent } = usePalette();
  const ink = color ?? accent;
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.28, backgroundColor: ink + TINT_ALPHA }]}
    >
      <Icon name={icon} color={ink} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
