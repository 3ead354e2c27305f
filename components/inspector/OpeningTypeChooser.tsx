/** Chooses a kind of opening, and for a door its leaves. */
import type { ReactElement } from 'react';

import { Segmented } from '@/components/ui/Segmented';
import type { OpeningType } from '@/core/plan/edits/openings/placeOpening';

const KINDS = [
  { value: 'door', label: 'Door' },
  { value: 'window', label: 'Window' },
  { value: 'other', label: 'Plain' },
  { value: 'stairs', label: 'Stairs' },
] as const;

const LEAVES = [
  { value: 'single', label: 'Single' },
  { value: 'double', label: 'Double' },
  { value: 'sliding', label: 'Sliding' },
] as const;

interface OpeningTypeChooserProps {
  type: OpeningType;
  onChange: (type: OpeningType) => void;
}

export function OpeningTypeChooser({ type: { kind, leaf }, onChange }: OpeningTypeChooserProps): ReactElement {
  return (
    <>
      <Segmented
        label="Kind of opening"
        options={KINDS}
        value={kind}
        onChange={(chosen) => onChange({ kind: chosen, leaf })}
      />
      {kind === 'door' && (
        <Segmented
          label="Kind of door"
          options={LEAVES}
          value={leaf}
          onChange={(chosen) => onChange({ kind, leaf: chosen })}
        />
      )}
    </>
  );
}
