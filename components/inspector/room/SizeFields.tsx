/** A room's width and depth, and the ways to measure one that is no rectangle. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RoomPartProps } from '@/components/inspector/inspectorParts';
import { Tappable } from '@/components/interactive/Tappable';
import { LengthField } from '@/components/length/LengthField';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE, TOUCH } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { WALL_LENGTH } from '@/config/limits.config';
import { isFourSided } from '@/core/plan/edits/rooms/outOfSquare';
import { isMeasured, lengthOn } from '@/core/plan/measured/figures';
import { isInvalid, isPresent } from '@/core/plan/rooms/shape';
import { widthAndDepthOf } from '@/core/plan/rooms/shell';
import { walkOf } from '@/core/tools/rooms/taping';
import { typedRoomSize } from '@/core/tools/walls/selection';
import { useEdit } from '@/hooks/useEdit';
import { useFocusKey, useRequestFocus } from '@/hooks/useFocusRequest';
import { useAppSelector } from '@/hooks/useStore';
import type { Curve } from '@/types/geometry';

export function SizeFields({ floor, selection, room }: RoomPartProps): ReactElement | null {
  const { apply } = useEdit();
  const requestFocus = useRequestFocus();
  const focusKeys = { width: useFocusKey('width'), depth: useFocusKey('depth') };
  // A room that was just sketched has only a guess for its size.
  const isSketch = useAppSelector(({ editor }) => editor.tool === 'room') || focusKeys.width + focusKeys.depth > 0;
  if (!isPresent(room) || isInvalid(room)) return null;
  const sides = widthAndDepthOf(floor, room);

  const field = (side: Curve, dimension: 'width' | 'depth', label: string, onDone?: () => void): ReactElement => (
    <LengthField
      label={label}
      testID={`field-${dimension}`}
      valueMm={lengthOn(floor, side, room)}
      isMeasured={isMeasured(floor, side, room)}
      range={WALL_LENGTH}
      rough={isSketch}
      focusKey={focusKeys[dimension]}
      onCommit={(mm) => apply(typedRoomSize(floor, room, dimension, mm), { quiet: true })}
      onDone={onDone}
      style={styles.share}
    />
  );
  const outOfSquare = isFourSided(room) && (
    <ToolTile
      label="Out of square"
      isBesideFields={!!sides}
      onPress={() => apply({ selection: { ...selection, taping: { kind: 'quad', asking: 'top' } }, focus: 'top' })}
    />
  );
  if (!sides) {
    return (
      <View style={styles.row}>
        <SurveyButtons floor={floor} selection={selection} room={room} />
        {outOfSquare}
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {field(sides.width, 'width', 'Width', () => isSketch && requestFocus('depth'))}
      {field(sides.depth, 'depth', 'Depth')}
      {outOfSquare}
    </View>
  );
}

/** Small enough to stand beside the two fields, where it shows above the keypad. */
function ToolTile({
  label,
  onPress,
  isBesideFields,
}: {
  label: string;
  onPress: () => void;
  isBesideFields: boolean;
}): ReactElement {
  const { accentTint } = usePalette();
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, isBesideFields && styles.belowCaptions, { backgroundColor: accentTint }]}
    >
      <Text variant="caption" tone="accent" maxFontSizeMultiplier={1.2} style={styles.tileText}>
        {label}
      </Text>
    </Tappable>
  );
}

export function SurveyButtons({ selection, room }: RoomPartProps): ReactElement {
  const { apply } = useEdit();
  const { kind, ids } = selection;
  return (
    <View style={[styles.row, styles.share]}>
      <Button
        small
        tone="tinted"
        label="Type sides"
        onPress={() => apply({ selection: { kind, ids, taping: walkOf(room) }, focus: 'sides' })}
        style={styles.button}
      />
      {room.polygon.length > 3 && (
        <Button
          small
          tone="tinted"
          label="Diagonal"
          onPress={() => apply({ tool: 'select', selection: { kind, ids, taping: { kind: 'diagonal', corners: [] } } })}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  share: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  button: { flexGrow: 1, paddingHorizontal: SPACE.sm },
  // It lines up with the inputs, under their captions.
  tile: { marginTop: 20, width: 64, minHeight: TOUCH + 3, justifyContent: 'center', borderRadius: RADIUS.md },
  belowCaptions: { marginTop: 21 },
  tileText: { textAlign: 'center', lineHeight: 15 },
});
