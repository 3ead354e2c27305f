/** A rounded card on the grey page. */
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACE } from './theme';
import { usePalette } from './usePalette';

interface CardProps extends ViewProps {
  padding?: number;
  selected?: boolean;
}

export function Card({ padding = SPACE.lg, selected = false, style, ...rest }: CardProps): ReactElement {
  const palette = usePalette();
  const borderColor = selected ? palette.accent : palette.card;
  return <View {...rest} style={[styles.card, { padding, borderColor, backgroundColor: palette.card }, style]} />;
}

const styles = StyleSheet.create({ card: { borderRadius: RADIUS.lg, borderWidth: 2, overflow: 'hidden' } });
