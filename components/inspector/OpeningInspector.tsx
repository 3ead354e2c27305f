/** The Inspector for a door, window, plain opening or stairs. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldRow } from '@/components/furniture/FieldRow';
import { OpeningHeightFields } from '@/components/furniture/OpeningHeightFields';
import { LengthField } from '@/components/length/LengthField';
import { Button } from '@/components/ui/Button';
import { WALL_LENGTH } from '@/config/limits.config';
import { otherHinge, otherSide } from '@/core/plan/edits/carry';
import { asType, atClearance, atWidth, clearancesOf, withOpening } from '@/core/plan/edits/openings/placeOpening';
import { CLEARANCE_FIELDS, openingIn } from '@/core/tools/openings/selectable';
import { useEdit } from '@/hooks/useEdit';
import { useFocusKey } from '@/hooks/useFocusRequest';
import { useAppSelector } from '@/hooks/useStore';
import type { Opening, Wall } from '@/types/plan';

import { inspectorStyles, type InspectorProps } from './inspectorParts';
import { OpeningPanel } from './OpeningPanel';
import { OpeningTypeChooser } from './OpeningTypeChooser';

const SUBJECTS: Record<Opening['kind'], string> = {
  door: 'this door',
  window: 'this window',
  other: 'this opening',
  stairs: 'these stairs',
};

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

export function OpeningInspector({ floor, selection }: InspectorProps): ReactElement | null {
  const { edit } = useEdit();
  const isPlacing = useAppSelector(({ editor }) => editor.tool === 'opening');
  const cornerFocusKeys = [useFocusKey(CLEARANCE_FIELDS[0]), useFocusKey(CLEARANCE_FIELDS[1])];
  const hung = openingIn(floor, selection);
  if (!hung) return null;

  const { wall, opening } = hung;
  const clearances = clearancesOf(floor, wall, opening);
  const change = (next: Opening, quiet = false): string | null => edit((now) => withOpening(now, next), { quiet });
  const hasHinge = opening.kind === 'door' && opening.leaf !== 'double';

  return (
    <View style={inspectorStyles.fields}>
      {isPlacing && <OpeningPanel />}
      <LengthField
        label={`Width of ${SUBJECTS[opening.kind]}`}
        testID="field-width"
        valueMm={opening.width}
        range={WALL_LENGTH}
        onCommit={(mm) => change(atWidth(floor, wall, opening, mm), true)}
      />
      <FieldRow>
        {cornersOf(wall).map(({ label, corner }) => (
          <LengthField
            key={corner}
            rough
            label={label}
            testID={`field-${label.toLowerCase().replace(' ', '-')}`}
            valueMm={clearances[corner].length}
            focusKey={cornerFocusKeys[corner]}
            onCommit={(mm) => change(atClearance(floor, wall, opening, corner, mm), true)}
          />
        ))}
      </FieldRow>
      {(opening.kind === 'door' || opening.kind === 'stairs') && (
        <FieldRow>
          {hasHinge && (
            <Button
              small
              tone="outlined"
              icon="swap-horizontal"
              label="Flip hinge"
              onPress={() => change(otherHinge(asType(opening, opening)))}
            />
          )}
          <Button
            small
            tone="outlined"
            icon="swap-vertical"
            label="Flip side"
            onPress={() => change(otherSide(opening))}
          />
        </FieldRow>
      )}
      <OpeningHeightFields floor={floor} opening={opening} />
      {!isPlacing && <OpeningTypeChooser type={opening} onChange={(type) => change(asType(opening, type))} />}
    </View>
  );
}
