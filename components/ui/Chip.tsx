/** Pill-shaped choices, and the row that holds them. */
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/interactive/Tappable';

import { Icon, type IconName } from './Icon';
import { ink } from './ink';
import { selectedState } from './selectedState';
import { Text } from './Text';
import { RADIUS, SPACE, TOUCH } from './theme';
import { usePalette } from './usePalette';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  disabled?: boolean;
  testID?: string;
}

export function Chip({ label, selected, icon, ...rest }: ChipProps): ReactElement {
  const palette = usePalette();
  const color = selected ? palette.onFill : palette.normal;
  const backgroundColor = selected ? palette.accentFill : palette.inset;
  return (
    <Tappable {...rest} {...selectedState(selected)} aria-label={label} style={[styles.chip, { backgroundColor }]}>
      {icon && <Icon name={icon} color={color} size={16} />}
      <Text variant="label" numberOfLines={1} style={ink(color)}>
        {label}
      </Text>
    </Tappable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto more lines instead of scrolling sideways. */
  wrap?: boolean;
  /** Space before the first chip and after the last, for a row that scrolls from edge to edge. */
  gutter?: number;
}

export function ChipRow({ children, wrap = false, gutter = 0 }: ChipRowProps): ReactElement {
  const row = [styles.row, { paddingHorizontal: gutter }];
  if (wrap) return <View style={[row, styles.wrap]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
  },
  row: { flexDirection: 'row', gap: SPACE.sm },
  wrap: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
});
