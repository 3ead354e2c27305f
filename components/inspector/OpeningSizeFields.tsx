/** An opening's width and its distances from the corners: one row on a phone, so that all three are above the fold. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LengthField } from '@/components/length/LengthField';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { WALL_LENGTH } from '@/config/limits.config';
import { presentDistanceOf, released } from '@/core/plan/edits/openings/measuredPlace';
import { clearancesOf, typedClearance, typedWidth, withWidth } from '@/core/plan/edits/openings/placeOpening';
import { withOpening } from '@/core/plan/edits/openings/wallRun';
import { CLEARANCE_FIELDS } from '@/core/tools/openings/selectable';
import { lengthLabel } from '@/core/units/format';
import { useEdit } from '@/hooks/useEdit';
import { useFocusKey } from '@/hooks/useFocusRequest';
import { useSettings } from '@/hooks/useSettings';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { editorActions } from '@/store/slices/editorSlice';
import type { Floor, Opening, Wall } from '@/types/plan';

const SUBJECTS: Record<Opening['kind'], string> = {
  door: 'this door',
  window: 'this window',
  other: 'this opening',
  stairs: 'these stairs',
};

interface OpeningSizeFieldsProps {
  floor: Floor;
  wall: Wall;
  opening: Opening;
}

/** The wall's two corners as they lie on the screen: left or top first. `corner` is 0 at the wall's start. */
function cornersOf({ start, end }: Wall): { label: string; corner: number }[] {
  const [x, y] = [end.x - start.x, end.y - start.y];
  const isLevel = Math.abs(x) >= Math.abs(y);
  const first = (isLevel ? x : y) > 0 ? 0 : 1;
  return [
    { label: isLevel ? 'From left' : 'From top', corner: first },
    { label: isLevel ? 'From right' : 'From bottom', corner: 1 - first },
  ];
}

export function OpeningSizeFields({ floor, wall, opening }: OpeningSizeFieldsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { edit } = useEdit();
  const { units } = useSettings();
  const widths = useAppSelector(({ editor }) => editor.options.openingWidths);
  const focusKeys = [useFocusKey(CLEARANCE_FIELDS[0]), useFocusKey(CLEARANCE_FIELDS[1])];
  const clearances = clearancesOf(floor, wall, opening);

  const handleWidth = (mm: number): string | null => {
    const refusal = edit(() => typedWidth(floor, wall, opening, mm), { quiet: true });
    if (!refusal) dispatch(editorActions.optionsChanged({ openingWidths: withWidth(widths, opening, mm) }));
    return refusal;
  };

  return (
    <View style={[styles.row, styles.wrapping]}>
      <View style={styles.width}>
        {/* The field's full name would not fit a third of the row. */}
        <Text aria-hidden variant="overline" tone="muted">
          Width
        </Text>
        <LengthField
          hideLabel
          label={`Width of ${SUBJECTS[opening.kind]}`}
          testID="field-width"
          valueMm={opening.width}
          range={WALL_LENGTH}
          onCommit={handleWidth}
        />
      </View>
      <View style={[styles.row, styles.distances]}>
        {cornersOf(wall).map(({ label, corner }) => (
          <LengthField
            key={label}
            rough
            isMeasured={clearances[corner].isMeasured}
            style={styles.share}
            label={label}
            testID={`field-${label.toLowerCase().replace(' ', '-')}`}
            valueMm={clearances[corner].length}
            focusKey={focusKeys[corner]}
            onCommit={(mm) => edit(() => typedClearance(floor, wall, opening, corner, mm, units), { quiet: true })}
          />
        ))}
      </View>
    </View>
  );
}

/** What was measured, whether it still holds, and the way to let it go. */
export function MeasuredDistance({ floor, opening }: Omit<OpeningSizeFieldsProps, 'wall'>): ReactElement | null {
  const { edit } = useEdit();
  const { units } = useSettings();
  const present = presentDistanceOf(floor, opening);
  if (present === null || !opening.measured) return null;
  const holds = present === opening.measured.mm;
  const measured = `Measured ${lengthLabel(opening.measured.mm, units)} from the corner`;
  return (
    <View style={[styles.row, styles.note]}>
      <Text variant="caption" tone={holds ? 'accent' : 'warning'} testID="opening-measured" style={styles.share}>
        {holds
          ? measured
          : `${measured}, now ${lengthLabel(Math.abs(present), units)}. It goes back once its place is free.`}
      </Text>
      <Button
        small
        tone="outlined"
        icon="lock-open-outline"
        label="Release"
        onPress={() => edit((now) => withOpening(now, released(opening)))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  wrapping: { flexWrap: 'wrap', rowGap: SPACE.md },
  // A length in feet and inches needs this much. In a side panel the distances then go below the width.
  width: { gap: SPACE.xs, flexGrow: 1, flexBasis: 104 },
  distances: { flexGrow: 2, flexBasis: 216 },
  share: { flex: 1 },
  note: { alignItems: 'center' },
});
