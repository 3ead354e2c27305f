/** The size of the largest box or part that a piece arrives as. */
import type { ReactElement } from 'react';

import { FieldRow } from '@/components/furniture/FieldRow';
import { LengthField } from '@/components/length/LengthField';
import { PIECE_SIZE } from '@/config/limits.config';
import type { BoxSize } from '@/core/furniture/wayIn/carrying';
import type { ChangePieces } from '@/hooks/usePieceEdits';

const LABELS = { width: 'Box length', depth: 'Box width', height: 'Box height' } as const;

interface PackedFieldsProps {
  packed: BoxSize;
  onChange: ChangePieces;
}

export function PackedFields({ packed, onChange }: PackedFieldsProps): ReactElement {
  const resize = (sizes: Partial<BoxSize>): string | null =>
    onChange(([piece]) => ({ ...piece, packed: { ...packed, ...piece.packed, ...sizes } }), { quiet: true });
  return (
    <FieldRow>
      {(['width', 'depth', 'height'] as const).map((dimension) => (
        <LengthField
          key={dimension}
          narrow
          rough
          measures="piece"
          label={LABELS[dimension]}
          testID={`field-packed-${dimension}`}
          valueMm={packed[dimension]}
          whole={{ ...packed, round: false }}
          range={PIECE_SIZE}
          onCommit={(mm, _source, { size }) => resize(size ?? { [dimension]: mm })}
        />
      ))}
    </FieldRow>
  );
}
