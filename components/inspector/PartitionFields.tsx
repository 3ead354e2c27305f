/** The clear space on either side of a partition. Typing one slides the wall. */
import type { ReactElement } from 'react';

import { FieldRow } from '@/components/furniture/FieldRow';
import { LengthField } from '@/components/length/LengthField';
import { WALL_LENGTH } from '@/config/limits.config';
import { curveMiddle } from '@/core/geometry/curve';
import { isReachMeasured, reachesOf, withReach, type Reach } from '@/core/plan/edits/walls/partitions';
import { onSameFace } from '@/core/tools/walls/selection';
import { useEdit } from '@/hooks/useEdit';
import type { Wall } from '@/types/plan';

import type { InspectorProps } from './inspectorParts';

const sideWord = ({ direction: { x, y } }: Reach): string =>
  Math.abs(x) > Math.abs(y) ? (x > 0 ? 'right' : 'left') : y > 0 ? 'below' : 'above';

export function PartitionFields({ floor, selection, wall }: InspectorProps & { wall: Wall }): ReactElement | null {
  const { apply } = useEdit();
  const near = selection.near ?? curveMiddle(wall);
  const reaches = reachesOf(floor, wall, near);
  if (!reaches.length) return null;

  const handleCommit = (reach: Reach, mm: number): string | null =>
    apply({ ...onSameFace(selection, withReach(floor, reach, mm)), own: [reach.room.id] }, { quiet: true });

  return (
    <FieldRow>
      {reaches.map((reach) => (
        <LengthField
          key={sideWord(reach)}
          label={`Space ${sideWord(reach)}`}
          testID={`field-space-${sideWord(reach)}`}
          valueMm={reach.mm}
          isMeasured={isReachMeasured(floor, reach)}
          range={WALL_LENGTH}
          onCommit={(mm) => handleCommit(reach, mm)}
        />
      ))}
    </FieldRow>
  );
}
