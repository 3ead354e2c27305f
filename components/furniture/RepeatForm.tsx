/** Asks for columns, rows and gaps, and fills the grid. */
import { useState, type ReactElement } from 'react';

import { LengthField } from '@/components/length/LengthField';
import { NumberField } from '@/components/length/NumberField';
import { SubmitButton } from '@/components/length/SubmitButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { PIECE_SIZE } from '@/config/limits.config';
import { useCanvas } from '@/contexts/CanvasContext';
import { seatCount, tally } from '@/core/furniture/catalog/inventory';
import { gridSize, usualGaps, type RepeatGrid } from '@/core/furniture/edits/repeat';
import { repeatPieces } from '@/core/tools/furniture/addPieces';
import { lengthLabel } from '@/core/units/format';
import { useEdit } from '@/hooks/useEdit';
import { useSettings } from '@/hooks/useSettings';
import type { FurnitureItem } from '@/types/plan';

import { FieldRow } from './FieldRow';

const COUNT = { integer: true, min: 1, max: 100 } as const;
const GAP = { min: 0, max: PIECE_SIZE.max } as const;

interface RepeatFormProps {
  pieces: readonly FurnitureItem[];
  onClose: () => void;
}

export function RepeatForm({ pieces, onClose }: RepeatFormProps): ReactElement {
  const { units } = useSettings();
  const canvas = useCanvas();
  const { apply } = useEdit();
  const [grid, setGrid] = useState<RepeatGrid>(() => ({ columns: 2, rows: 1, ...usualGaps(pieces) }));
  // Enter in Columns leads on to Rows.
  const [rowsTurn, setRowsTurn] = useState(0);
  const setter = (field: keyof RepeatGrid) => (value: number) => setGrid((old) => ({ ...old, [field]: value }));
  const cells = grid.columns * grid.rows;
  const { width, depth } = gridSize(pieces, grid);

  const handleRepeat = (): void => {
    const ids = pieces.map(({ id }) => id);
    if (apply(repeatPieces(canvas.toolContext(), ids, grid)) === null) onClose();
  };

  return (
    <Sheet title="Repeat" onClose={onClose} footer={<SubmitButton label="Add copies" onPress={handleRepeat} />}>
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
      <Text variant="caption" tone="normal">
        {tally(cells * pieces.length, cells * seatCount(pieces))} · {lengthLabel(width, units)} ×{' '}
        {lengthLabel(depth, units)} edge to edge
      </Text>
    </Sheet>
  );
}
