/** The fields that set a piece's shape, for a piece on the plan and one of My furniture alike. */
import type { ReactElement } from 'react';

import { LengthField } from '@/components/length/LengthField';
import { NumberField } from '@/components/length/NumberField';
import { Button } from '@/components/ui/Button';
import { PIECE_SIZE } from '@/config/limits.config';
import { MOST_SEATS, withLeg, withSize } from '@/core/furniture/edits/sizing';
import { isRound } from '@/core/furniture/sides';
import { symbolOf } from '@/core/furniture/symbols';
import type { Refusal } from '@/core/plan/refusal';
import { useFocusKey } from '@/hooks/useFocusRequest';
import type { PieceShape } from '@/types/plan';

import { FieldRow } from './FieldRow';

/** Returns the message of a refusal. */
export type Reshape = (change: (shape: PieceShape) => PieceShape | Refusal) => string | null;

interface ShapeFieldsProps {
  shape: PieceShape;
  onReshape: Reshape;
  keepProportions?: boolean;
  /** The sizes are only a starting point, so any number is taken without a question. */
  rough?: boolean;
}

interface SizeFieldProps extends ShapeFieldsProps {
  dimension: 'width' | 'depth' | 'height';
  label: string;
}

export function SizeField({
  shape,
  onReshape,
  keepProportions = false,
  rough,
  dimension,
  label,
}: SizeFieldProps): ReactElement {
  const focusKey = useFocusKey(dimension);
  return (
    <LengthField
      label={label}
      testID={`field-${dimension}`}
      valueMm={shape[dimension]}
      range={PIECE_SIZE}
      rough={rough}
      focusKey={focusKey}
      onCommit={(mm) => onReshape((current) => withSize(current, dimension, mm, keepProportions))}
    />
  );
}

export function FootprintFields(props: ShapeFieldsProps): ReactElement {
  if (isRound(props.shape)) return <SizeField {...props} dimension="width" label="Diameter" />;
  return (
    <FieldRow>
      <SizeField {...props} dimension="width" label="Width" />
      <SizeField {...props} dimension="depth" label="Depth" />
    </FieldRow>
  );
}

/** Legs and seats, for the pieces that have them. */
export function PartFields({ shape, onReshape, rough }: ShapeFieldsProps): ReactElement {
  const { legs, seats } = symbolOf(shape);
  const legField = (leg: 'back' | 'side', label: string): ReactElement => (
    <LengthField
      label={label}
      testID={`field-leg-${leg}`}
      valueMm={legs?.[leg] ?? null}
      range={PIECE_SIZE}
      rough={rough}
      onCommit={(mm) => onReshape((current) => withLeg(current, leg, mm))}
    />
  );
  const setSeats = (count: number | null): string | null => onReshape((current) => ({ ...current, seats: count }));

  return (
    <>
      {legs && (
        <FieldRow>
          {legField('back', 'Back leg depth')}
          {legField('side', 'Side leg depth')}
        </FieldRow>
      )}
      {(seats > 0 || shape.seats !== null) && (
        <NumberField
          label="Seats"
          testID="field-seats"
          value={seats}
          integer
          min={0}
          max={MOST_SEATS}
          onCommit={setSeats}
        />
      )}
      {shape.seats !== null && (
        <Button small tone="outlined" label="Let seats follow the size" onPress={() => setSeats(null)} />
      )}
    </>
  );
}
