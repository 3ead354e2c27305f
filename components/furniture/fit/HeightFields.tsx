/** How high a piece hangs, the ceiling over it, and the size that it is carried in at. */
import type { ReactElement } from 'react';

import { CeilingField } from '@/components/furniture/CeilingField';
import { FieldRow } from '@/components/furniture/FieldRow';
import { LengthField } from '@/components/length/LengthField';
import { Button } from '@/components/ui/Button';
import { SwitchRow } from '@/components/ui/SettingRow';
import { HEIGHT_RANGE } from '@/config/limits.config';
import { undersideOf } from '@/core/furniture/fit/elevation';
import { isCarriedIn } from '@/core/furniture/wayIn/wayIn';
import type { ChangePieces } from '@/hooks/usePieceEdits';
import type { Floor, FurnitureItem } from '@/types/plan';

import { PackedFields } from './PackedFields';

interface HeightFieldsProps {
  floor: Floor;
  piece: FurnitureItem;
  onChange: ChangePieces;
}

export function HeightFields({ floor, piece, onChange }: HeightFieldsProps): ReactElement {
  const handlePacked = (isPacked: boolean): void =>
    void onChange(([{ packed: _, ...bare }]) =>
      isPacked ? { ...bare, packed: { width: bare.width, depth: bare.depth, height: bare.height } } : bare,
    );
  return (
    <>
      <FieldRow>
        <LengthField
          rough
          measures="gap"
          label="Above floor"
          testID="field-elevation"
          valueMm={undersideOf(floor, piece)}
          range={HEIGHT_RANGE.aboveFloor}
          onCommit={(elevation) => onChange(([current]) => ({ ...current, elevation }), { quiet: true })}
        />
        <CeilingField floor={floor} label="Ceiling" />
      </FieldRow>
      {piece.elevation !== undefined && (
        <Button
          small
          tone="outlined"
          label="Back to its usual height"
          onPress={() => onChange(([{ elevation: _, ...resting }]) => resting)}
        />
      )}
      {isCarriedIn(piece) && <SwitchRow label="Comes packed" value={!!piece.packed} onChange={handlePacked} />}
      {piece.packed && <PackedFields packed={piece.packed} onChange={onChange} />}
    </>
  );
}
