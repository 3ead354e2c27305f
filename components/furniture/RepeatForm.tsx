/** Repeats pieces in so many columns and rows, or as often as their room takes them. */
import { useMemo, useState, type ReactElement } from 'react';

import { LengthField } from '@/components/length/LengthField';
import { NumberField } from '@/components/length/NumberField';
import { SubmitButton } from '@/components/length/SubmitButton';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { PIECE_SIZE } from '@/config/limits.config';
import { useCanvas } from '@/contexts/CanvasContext';
import { seatCount, tally } from '@/core/furniture/catalog/inventory';
import { withFollowers } from '@/core/furniture/companions';
import { cellsFilling } from '@/core/furniture/edits/fillRoom';
import { gridSize, usualGaps, type RepeatGrid } from '@/core/furniture/edits/repeat';
import { isRefusal } from '@/core/plan/refusal';
import { fillRoom, repeatPieces } from '@/core/tools/furniture/addPieces';
import { lengthLabel } from '@/core/units/format';
import { useEdit } from '@/hooks/useEdit';
import { useSettings } from '@/hooks/useSettings';
import type { FurnitureItem } from '@/types/plan';

import { FieldRow } from './FieldRow';

const COUNT = { integer: true, min: 1, max: 100 } as const;
const GAP = { min: 0, max: PIECE_SIZE.max } as const;
const EXTENTS = [
  { value: false, label: 'Rows and columns' },
  { value: true, label: 'Fill the room' },
] as const;

interface RepeatFormProps {
  pieces: readonly FurnitureItem[];
  onClose: () => void;
}

export function RepeatForm({ pieces, onClose }: RepeatFormProps): ReactElement {
  const { units } = useSettings();
  const canvas = useCanvas();
  const { apply } = useEdit();
  const [{ floor }] = useState(() => canvas.toolContext());
  const block = useMemo(() => withFollowers(floor, pieces), [floor, pieces]);
  const [fills, setFills] = useState(false);
  const [grid, setGrid] = useState<RepeatGrid>(() => ({ columns: 2, rows: 1, ...usualGaps(block) }));
  // Enter in Columns leads on to Rows.
  const [rowsTurn, setRowsTurn] = useState(0);
  const setter = (field: keyof RepeatGrid) => (value: number) => setGrid((old) => ({ ...old, [field]: value }));
  const filling = useMemo(() => (fills ? cellsFilling(floor, block, grid) : null), [block, fills, floor, grid]);
  const total = (cells: number): string => tally(cells * block.length, cells * seatCount(block));

  function summary(): string {
    if (filling && isRefusal(filling)) return filling.refusal;
    if (filling) return `${filling.length} fit in the room: ${total(filling.length)}`;
    const { width, depth } = gridSize(block, grid);
    return `${total(grid.columns * grid.rows)} · ${lengthLabel(width, units)} × ${lengthLabel(depth, units)} edge to edge`;
  }

  const handleRepeat = (): void => {
    const ids = pieces.map(({ id }) => id);
    if (apply((fills ? fillRoom : repeatPieces)(canvas.toolContext(), ids, grid)) === null) onClose();
  };

  return (
    <Sheet title="Repeat" onClose={onClose} footer={<SubmitButton label="Add copies" onPress={handleRepeat} />}>
      <Segmented label="How many" options={EXTENTS} value={fills} onChange={setFills} />
      {!fills && (
        <FieldRow>
          <NumberField
            {...COUNT}
            focusKey
            label="Columns"
            testID="field-columns"
            value={grid.columns}
            onCommit={setter('columns')}
            onDone={() => setRowsTurn(rowsTurn + 1)}
          />
          <NumberField
            {...COUNT}
            label="Rows"
            testID="field-rows"
            value={grid.rows}
            focusKey={rowsTurn}
            onCommit={setter('rows')}
          />
        </FieldRow>
      )}
      <FieldRow>
        <LengthField
          measures="gap"
          range={GAP}
          label="Column gap"
          testID="field-column-gap"
          valueMm={grid.columnGap}
          onCommit={setter('columnGap')}
        />
        <LengthField
          measures="gap"
          range={GAP}
          label="Row gap"
          testID="field-row-gap"
          valueMm={grid.rowGap}
          onCommit={setter('rowGap')}
        />
      </FieldRow>
      <Text testID="repeat-summary" aria-live="polite" variant={fills ? 'label' : 'caption'} tone="normal">
        {summary()}
      </Text>
    </Sheet>
  );
}
