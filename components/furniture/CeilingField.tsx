/** The ceiling height of the whole floor. */
import type { ReactElement } from 'react';

import { LengthField } from '@/components/length/LengthField';
import { HEIGHT_RANGE } from '@/config/limits.config';
import { ceilingOf } from '@/core/plan/heights';
import { useEdit } from '@/hooks/useEdit';
import type { Floor } from '@/types/plan';

interface CeilingFieldProps {
  floor: Floor;
  label?: string;
}

export function CeilingField({ floor, label = 'Ceiling height, all rooms' }: CeilingFieldProps): ReactElement {
  const { edit } = useEdit();
  return (
    <LengthField
      rough
      label={label}
      testID="field-ceiling"
      valueMm={ceilingOf(floor)}
      range={HEIGHT_RANGE.ceiling}
      onCommit={(ceilingHeight) => edit((now) => ({ ...now, ceilingHeight }), { quiet: true })}
    />
  );
}
