/** Lines up several pieces, or spaces them evenly. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { aligned, spacedEvenly, type Axis } from '@/core/furniture/edits/lanes';
import type { ChangePieces } from '@/hooks/usePieceEdits';

import { FieldRow } from './FieldRow';

const ALIGNMENTS = [
  ['Align left', 'x', 0],
  ['Align centres', 'x', 0.5],
  ['Align right', 'x', 1],
  ['Align top', 'y', 0],
  ['Align middles', 'y', 0.5],
  ['Align bottom', 'y', 1],
] as const;

/** Two bars on a line. Swapping x and y makes the upright form. */
const alignGlyph = (axis: Axis, share: number, color: string): ReactElement => (
  <Svg aria-hidden width={22} height={22}>
    <G transform={axis === 'y' ? 'matrix(0 1 1 0 0 0)' : undefined} fill={color}>
      <Path d={`M${2 + 18 * share} 1v20`} stroke={color} strokeWidth={1.5} />
      <Rect x={4} y={5} width={14} height={4.5} rx={1} />
      <Rect x={4 + 6 * share} y={12.5} width={8} height={4.5} rx={1} />
    </G>
  </Svg>
);

interface AlignButtonsProps {
  count: number;
  onChange: ChangePieces;
}

export function AlignButtons({ count, onChange }: AlignButtonsProps): ReactElement {
  const palette = usePalette();
  const handleSpace = (axis: Axis): void => void onChange((pieces, floor) => spacedEvenly(floor, pieces, axis));
  return (
    <View style={styles.group}>
      <Text variant="overline" tone="muted">
        Align and space evenly
      </Text>
      <View style={[styles.row, { backgroundColor: palette.inset }]}>
        {ALIGNMENTS.map(([label, axis, share]) => (
          <IconButton
            key={label}
            label={label}
            icon={(color) => alignGlyph(axis, share, color)}
            onPress={() => onChange((pieces, floor) => aligned(floor, pieces, axis, share))}
            style={styles.share}
          />
        ))}
      </View>
      <FieldRow>
        <Button small tone="outlined" label="Space across" disabled={count < 3} onPress={() => handleSpace('x')} />
        <Button small tone="outlined" label="Space down" disabled={count < 3} onPress={() => handleSpace('y')} />
      </FieldRow>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  row: { flexDirection: 'row', borderRadius: RADIUS.md },
  share: { flex: 1 },
});
