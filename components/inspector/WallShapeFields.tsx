/** A single wall's angle and curve. */
import type { ReactElement } from 'react';

import { FieldRow } from '@/components/furniture/FieldRow';
import { LengthField } from '@/components/length/LengthField';
import { NumberField } from '@/components/length/NumberField';
import { Button } from '@/components/ui/Button';
import { MAX_COORDINATE } from '@/config/limits.config';
import {
  angleOf,
  bendFace,
  keptFace,
  radiusOf,
  riseOf,
  setAngle,
  setRadius,
  setRise,
  sideOfFace,
} from '@/core/plan/edits/walls/bendWall';
import { isRefusal, type Refusal } from '@/core/plan/refusal';
import type { Face } from '@/core/plan/walls/faces';
import { otherEnd, type End } from '@/core/plan/walls/junctions';
import { followingFace } from '@/core/tools/walls/selection';
import { useEdit } from '@/hooks/useEdit';
import type { Floor, Wall } from '@/types/plan';

import type { InspectorProps } from './inspectorParts';

interface WallShapeFieldsProps extends InspectorProps {
  wall: Wall;
  face: Face;
  movingEnd: End;
}

export function WallShapeFields({ floor, selection, wall, face, movingEnd }: WallShapeFieldsProps): ReactElement {
  const { apply } = useEdit();
  const side = sideOfFace(wall, face);
  // A face on the wall's left runs against it.
  const swingingEnd = side > 0 ? otherEnd(movingEnd) : movingEnd;

  const reshape = (next: Floor | Refusal, quiet = true): string | null =>
    apply({ floor: next, selection: isRefusal(next) ? selection : followingFace(selection, wall, next) }, { quiet });

  return (
    <>
      <FieldRow>
        <LengthField
          rough
          label="Curve rise"
          testID="field-rise"
          valueMm={riseOf(floor, wall, side)}
          onCommit={(mm) => reshape(setRise(floor, wall, face, mm))}
        />
        <LengthField
          rough
          label="Radius"
          testID="field-radius"
          placeholder="Straight"
          range={{ min: 1, max: MAX_COORDINATE }}
          valueMm={radiusOf(wall, face)}
          onCommit={(mm) => reshape(setRadius(floor, wall, face, mm))}
        />
      </FieldRow>
      {wall.bulge !== 0 && (
        <FieldRow>
          <Button
            small
            tone="outlined"
            label="Flip curve"
            onPress={() => reshape(bendFace(floor, wall, side, -keptFace(floor, wall, side).bulge), false)}
          />
          <Button
            small
            tone="outlined"
            label="Straighten"
            onPress={() => reshape(bendFace(floor, wall, side, 0), false)}
          />
        </FieldRow>
      )}
      <NumberField
        label="Angle"
        testID="field-angle"
        suffix="°"
        min={-360}
        max={360}
        value={angleOf(wall)}
        onCommit={(degrees) => reshape(setAngle(floor, wall, swingingEnd, degrees))}
      />
    </>
  );
}
