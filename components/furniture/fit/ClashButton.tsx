/** Counts the floor's pieces that run into something. Each tap goes to the next. */
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SPACE } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { useCanvas } from '@/contexts/CanvasContext';
import { clashingIn } from '@/core/furniture/fit/collisions';
import { pieceBox } from '@/core/furniture/footprint';
import { boxWidth, growBox } from '@/core/geometry/box';
import { selectionOf } from '@/core/tools/furniture/picking';
import { useEdit } from '@/hooks/useEdit';
import { useFloor } from '@/hooks/useFloor';

/** This much is shown round a clash, and the view closes in where that would be smaller than `LEGIBLE_PX`. */
const AROUND_MM = 1200;
const LEGIBLE_PX = 120;

export function ClashButton(): ReactElement | null {
  const { card, dangerText } = usePalette();
  const canvas = useCanvas();
  const { apply } = useEdit();
  const floor = useDeferredValue(useFloor(), null);
  const count = useMemo(() => (floor ? clashingIn(floor).length : 0), [floor]);
  if (!count) return null;

  const handleNext = (): void => {
    const { floor: now, selection, mmPerPx } = canvas.toolContext();
    const clashing = clashingIn(now);
    const next = clashing[(clashing.findIndex(({ id }) => id === selection?.ids[0]) + 1) % clashing.length];
    if (!next) return;
    const around = growBox(pieceBox(next), AROUND_MM);
    apply({ tool: 'select', selection: selectionOf([next]) });
    if (boxWidth(around) < LEGIBLE_PX * mmPerPx) canvas.frame(around);
    else canvas.reveal(around);
  };

  return (
    <IconButton
      label={`Next clash, of ${count}`}
      caption={count === 1 ? '1 clash' : `${count} clashes`}
      danger
      icon="alert-circle"
      onPress={handleNext}
      style={[styles.button, { backgroundColor: card, borderColor: dangerText }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: SPACE.sm, right: SPACE.sm, paddingHorizontal: 6, borderWidth: 1 },
});
