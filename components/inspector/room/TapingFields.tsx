/** The keypad's walk round a room's sides, and a diagonal between two tapped corners. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RoomPartProps } from '@/components/inspector/inspectorParts';
import { LengthField } from '@/components/length/LengthField';
import type { EntrySource } from '@/components/length/useFieldEntry';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { WALL_LENGTH } from '@/config/limits.config';
import { useCanvas } from '@/contexts/CanvasContext';
import { distance, roundMm } from '@/core/geometry/vector';
import { pickById } from '@/core/plan/changes';
import { isMeasured, lengthOn } from '@/core/plan/measured/figures';
import { pickedCorners, sideOfWalk, typedDiagonal, typedOnWalk, walkedOn } from '@/core/tools/rooms/taping';
import { useEdit } from '@/hooks/useEdit';
import { useFocusKey } from '@/hooks/useFocusRequest';
import { useSettings } from '@/hooks/useSettings';
import type { Diagonal, Selection, Walk } from '@/types/editor';

/** One question at a time, with the way out of it. */
export function TapingRow({
  selection: { kind, ids },
  children,
}: {
  selection: Selection;
  children: ReactNode;
}): ReactElement {
  const { apply } = useEdit();
  return (
    <View style={styles.row}>
      <View style={styles.question}>{children}</View>
      <Button
        small
        tone="tinted"
        label="Done"
        onPress={() => apply({ selection: { kind, ids } })}
        style={styles.done}
      />
    </View>
  );
}

export function SideField({ floor, selection, room, walk }: RoomPartProps & { walk: Walk }): ReactElement {
  const { apply } = useEdit();
  const { units } = useSettings();
  const canvas = useCanvas();
  const focusKey = useFocusKey('sides');
  const side = sideOfWalk(room, walk, walk.step);

  // The side just typed has changed the floor since this render.
  const handleNext = (): void => {
    const now = canvas.toolContext();
    const [same] = pickById(now.floor.rooms, [room.id]);
    const taping = now.selection?.taping;
    if (same) apply(walkedOn(now.floor, selection, same, taping?.kind === 'sides' ? taping : walk));
  };
  const handleCommit = (mm: number, source: EntrySource): string | null => {
    const refusal = apply(typedOnWalk(floor, selection, room, walk, mm, units), { quiet: true });
    if (!refusal && source === 'meter') handleNext();
    return refusal;
  };

  return (
    <TapingRow selection={selection}>
      <LengthField
        rough
        label={`Side ${walk.step + 1} of ${room.polygon.length}`}
        testID="field-side"
        valueMm={lengthOn(floor, side, room)}
        isMeasured={isMeasured(floor, side, room)}
        range={WALL_LENGTH}
        focusKey={focusKey}
        onCommit={handleCommit}
        onDone={handleNext}
      />
    </TapingRow>
  );
}

export function DiagonalField({
  floor,
  selection,
  room,
  diagonal,
}: RoomPartProps & { diagonal: Diagonal }): ReactElement {
  const { apply } = useEdit();
  const focusKey = useFocusKey('diagonal');
  const corners = pickedCorners(room, diagonal);
  return (
    <TapingRow selection={selection}>
      {corners.length < 2 ? (
        <Text tone="normal" style={styles.hint}>
          {corners.length ? 'Now tap the corner that you measured to.' : 'Tap the corner that you measured from.'}
        </Text>
      ) : (
        <LengthField
          label="Diagonal"
          testID="field-diagonal"
          valueMm={roundMm(distance(corners[0], corners[1]))}
          range={WALL_LENGTH}
          focusKey={focusKey}
          onCommit={(mm) => apply(typedDiagonal(floor, selection, room, corners, mm), { quiet: true })}
        />
      )}
    </TapingRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
  question: { flex: 1, minWidth: 0 },
  // Level with the field, under its caption.
  done: { marginTop: 21 },
  hint: { marginTop: 21 },
});
