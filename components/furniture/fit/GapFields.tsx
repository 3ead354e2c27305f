/** The gap on each side of a piece. Typing one moves the piece. */
import type { ReactElement } from 'react';

import { FieldRow } from '@/components/furniture/FieldRow';
import { LengthField } from '@/components/length/LengthField';
import { gapsOf, withGap } from '@/core/furniture/fit/gaps';
import { SIDE_WORDS, type PieceSide } from '@/core/furniture/sides';
import { useFocusKey } from '@/hooks/useFocusRequest';
import type { ChangePieces } from '@/hooks/usePieceEdits';
import type { Floor, FurnitureItem } from '@/types/plan';

const PAIRS = [
  ['front', 'back'],
  ['left', 'right'],
] as const;

interface GapFieldProps {
  side: PieceSide;
  mm: number | null;
  onChange: ChangePieces;
}

function GapField({ side, mm, onChange }: GapFieldProps): ReactElement {
  const focusKey = useFocusKey(`gap-${side}`);
  return (
    <LengthField
      measures="gap"
      label={`Gap ${SIDE_WORDS[side]}`}
      testID={`field-gap-${side}`}
      valueMm={mm}
      placeholder="Open"
      focusKey={focusKey}
      onCommit={(wanted) => onChange(([piece], floor) => withGap(floor, piece, side, wanted), { quiet: true })}
    />
  );
}

interface GapFieldsProps {
  floor: Floor;
  piece: FurnitureItem;
  onChange: ChangePieces;
}

export function GapFields({ floor, piece, onChange }: GapFieldsProps): ReactElement {
  const gaps = gapsOf(floor, piece);
  return (
    <>
      {PAIRS.filter((pair) => pair.some((side) => gaps[side])).map((pair) => (
        <FieldRow key={pair[0]}>
          {pair.map((side) => (
            <GapField key={side} side={side} mm={gaps[side]?.mm ?? null} onChange={onChange} />
          ))}
        </FieldRow>
      ))}
    </>
  );
}
