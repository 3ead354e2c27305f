/** A doorway's clear height, or a window's sill and height. */
import type { ReactElement } from 'react';

import { LengthField } from '@/components/length/LengthField';
import { HEIGHT_RANGE } from '@/config/limits.config';
import { withOpening } from '@/core/plan/edits/openings/wallRun';
import { ceilingOf, heightsOf } from '@/core/plan/heights';
import { useEdit } from '@/hooks/useEdit';
import type { Floor, Opening } from '@/types/plan';

import { FieldRow } from './FieldRow';

interface OpeningHeightFieldsProps {
  floor: Floor;
  opening: Opening;
}

export function OpeningHeightFields({ floor, opening }: OpeningHeightFieldsProps): ReactElement {
  const { edit } = useEdit();
  const { sill, head } = heightsOf(floor, opening);
  const least = HEIGHT_RANGE.opening.min;
  const change = (heights: Pick<Opening, 'sill' | 'height'>): string | null =>
    edit((now) => withOpening(now, { ...opening, ...heights }), { quiet: true });

  return (
    <FieldRow>
      {opening.kind === 'window' && (
        <LengthField
          rough
          label="Sill"
          testID="field-sill"
          valueMm={sill}
          range={{ min: 0, max: ceilingOf(floor) - least }}
          onCommit={(mm) => change({ sill: mm })}
        />
      )}
      <LengthField
        rough
        label="Height"
        testID="field-opening-height"
        valueMm={head - sill}
        range={{ min: least, max: Math.max(least, ceilingOf(floor) - sill) }}
        onCommit={(mm) => change({ height: mm })}
      />
    </FieldRow>
  );
}
