/** A single wall's angle and curve. */
import type { ReactElement } from 'react';

import { FieldRow } from '@/components/furniture/FieldRow';
import { LengthField } from '@/components/length/LengthField';
import { NumberField } from '@/components/length/NumberField';
import { Button } from '@/components/ui/Button';
import { MAX_COORDINATE, WALL_LENGTH } from '@/config/limits.config';
import { distance, roundMm } from '@/core/geometry/vector';
import { cornerAngle, setCornerAngle } from '@/core/plan/edits/rooms/surveying';
import { bendFace, keptSide, radiusOf, riseOf, setRadius, setRise, wholeFace } from '@/core/plan/edits/walls/curving';
import { angleOf, setAngle } from '@/core/plan/edits/walls/moveWalls';
import { setSpan } from '@/core/plan/edits/walls/typedLength';
import { figureOn, isOverruled } from '@/core/plan/measured/figures';
import type { Proposal } from '@/core/plan/proposal';
import { faceLength, facingOut, sideOfFace, type Face } from '@/core/plan/walls/faces';
import { otherEnd, TOUCH_MM, type End } from '@/core/plan/walls/junctions';
import { isolated, onSameFace } from '@/core/tools/walls/selection';
import { useEdit } from '@/hooks/useEdit';

import type { InspectorProps } from './inspectorParts';

interface WallShapeFieldsProps extends InspectorProps {
  face: Face;
  movingEnd: End;
}

/** In a room it is the corner's angle, at the end that stays. A wall that stands alone has only its angle from level. */
function AngleField({ floor: whole, selection, face, movingEnd }: WallShapeFieldsProps): ReactElement {
  const { apply } = useEdit();
  const {
    floor,
    walls: [wall],
  } = isolated(whole, selection);
  const { room } = face;
  const side = room && !face.bulge ? room.polygon.findIndex((corner) => distance(corner, face.start) <= TOUCH_MM) : -1;
  const pivot = otherEnd(movingEnd);
  const corner =
    room && side >= 0 ? cornerAngle(room, pivot === 'start' ? side : (side + 1) % room.polygon.length) : null;
  // A face on the wall's left runs against it.
  const swingingEnd = sideOfFace(wall, face) > 0 ? pivot : movingEnd;
  const turned = (degrees: number): Proposal =>
    room && corner !== null
      ? setCornerAngle(whole, room, side, pivot, degrees)
      : setAngle(floor, wall, swingingEnd, degrees);
  return (
    <NumberField
      label={corner === null ? 'Angle' : 'Corner angle'}
      testID="field-angle"
      suffix="°"
      min={corner === null ? -360 : 1}
      max={360}
      value={corner === null ? angleOf(wall) : Math.round(corner * 10) / 10}
      onCommit={(degrees) => apply(onSameFace(selection, turned(degrees)), { quiet: true })}
    />
  );
}

export function WallShapeFields(props: WallShapeFieldsProps): ReactElement {
  const { selection, face, movingEnd } = props;
  const { apply } = useEdit();
  const {
    floor,
    walls: [wall],
  } = isolated(props.floor, selection);
  const side = sideOfFace(wall, face);
  const own = wholeFace(floor, wall, side);
  const span: Face = { ...facingOut(own, side), room: face.room };
  const typedSpan = figureOn(floor, span, null);
  const spanMm = typedSpan && !isOverruled(floor, typedSpan) ? typedSpan.mm : roundMm(distance(span.start, span.end));
  const hasSpan = wall.bulge !== 0 || spanMm < faceLength(face) - wall.thickness;

  const reshape = (proposal: Proposal, quiet = true): string | null =>
    apply(onSameFace(selection, proposal), { quiet });
  const handleFlip = (): void =>
    void reshape(bendFace(floor, wall, side, -wholeFace(floor, wall, keptSide(floor, wall, side)).bulge), false);

  return (
    <>
      <FieldRow>
        {hasSpan && (
          <LengthField
            label="Span"
            testID="field-span"
            valueMm={spanMm}
            range={WALL_LENGTH}
            onCommit={(mm) => reshape(setSpan(floor, span, mm, wall.bulge ? movingEnd : undefined))}
          />
        )}
        <LengthField
          rough
          label="Curve rise"
          testID="field-rise"
          valueMm={riseOf(floor, wall, side)}
          onCommit={(mm) => reshape(setRise(floor, wall, side, mm))}
        />
      </FieldRow>
      <FieldRow>
        <LengthField
          rough
          label="Radius"
          testID="field-radius"
          placeholder="Straight"
          range={{ min: 1, max: MAX_COORDINATE }}
          valueMm={radiusOf(wall, side)}
          onCommit={(mm) => reshape(setRadius(floor, wall, side, mm))}
        />
        <AngleField {...props} />
      </FieldRow>
      {wall.bulge !== 0 && (
        <FieldRow>
          <Button small tone="outlined" label="Flip curve" onPress={handleFlip} />
          <Button
            small
            tone="outlined"
            label="Straighten"
            onPress={() => reshape(setRise(floor, wall, side, 0), false)}
          />
        </FieldRow>
      )}
    </>
  );
}
