/** The floor's pieces with their sizes, counts and seats. A line selects its pieces. */
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/interactive/Tappable';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import {
  counted,
  footprintLabel,
  inventoryOf,
  seatCount,
  tally,
  type InventoryLine,
} from '@/core/furniture/catalog/inventory';
import { isMark } from '@/core/furniture/catalog/marks';
import { lengthLabel } from '@/core/units/format';
import { useEdit } from '@/hooks/useEdit';
import { useSettings } from '@/hooks/useSettings';
import { useAppSelector } from '@/hooks/useStore';
import { selectFloor } from '@/store/editorSelectors';

import { PiecePicture } from './PiecePicture';

function PieceLine({ line: { name, hand, piece, ids, seats } }: { line: InventoryLine }): ReactElement {
  const palette = usePalette();
  const { units } = useSettings();
  const { apply } = useEdit();
  return (
    <Tappable
      testID="piece-row"
      onPress={() => apply({ tool: 'select', selection: { kind: 'furniture', ids } })}
      style={[styles.line, { borderColor: palette.border }]}
    >
      <View style={[styles.picture, { backgroundColor: palette.inset }]}>
        <PiecePicture shape={piece} width={40} height={40} />
      </View>
      <View style={styles.fill}>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" tone="muted">
          {footprintLabel(piece, units)}
          {!isMark(piece) && ` · ${lengthLabel(piece.height, units)} high`}
          {hand && ` · ${hand}`}
          {seats > 0 && ` · ${counted(seats, 'seat')}`}
        </Text>
      </View>
      <Text variant="subtitle">× {ids.length}</Text>
    </Tappable>
  );
}

export function PieceList(): ReactElement {
  const { apply } = useEdit();
  const pieces = useAppSelector((state) => selectFloor(state)?.furniture);
  const lines = useMemo(() => inventoryOf(pieces ?? []), [pieces]);

  if (!pieces?.length) {
    return (
      <EmptyState icon="bed-outline" title="No furniture on this floor">
        <Button small label="Open the catalog" onPress={() => apply({ tool: 'furniture' })} />
      </EmptyState>
    );
  }
  return (
    <View style={styles.fill}>
      <Text testID="piece-total" variant="subtitle" style={styles.total}>
        {tally(pieces.length, seatCount(pieces))}
      </Text>
      <FlashList data={lines} keyExtractor={({ key }) => key} renderItem={({ item }) => <PieceLine line={item} />} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  total: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
  },
  picture: { padding: SPACE.xs, borderRadius: RADIUS.sm },
});
