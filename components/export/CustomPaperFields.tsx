/** A page of any size, in millimetres or inches. */
import { useState, type ReactElement } from 'react';

import { FieldRow } from '@/components/furniture/FieldRow';
import { NumberField } from '@/components/length/NumberField';
import { Segmented } from '@/components/ui/Segmented';
import { PAPER_SIDE } from '@/config/export.config';
import { MM_PER } from '@/core/units/scale';
import { useSettings } from '@/hooks/useSettings';

import type { ChoiceProps } from './choiceProps';

const PAPER_UNITS = [
  { value: 'mm', label: 'Millimetres' },
  { value: 'in', label: 'Inches' },
] as const;

export function CustomPaperFields({ choices: { paper }, onChange }: ChoiceProps): ReactElement {
  const { units } = useSettings();
  const [unit, setUnit] = useState<'mm' | 'in'>(units === 'metric' ? 'mm' : 'in');
  const mmPerUnit = MM_PER[unit];
  return (
    <>
      <Segmented options={PAPER_UNITS} value={unit} onChange={setUnit} />
      <FieldRow>
        {(['width', 'height'] as const).map((side) => (
          <NumberField
            key={side}
            label={`Page ${side}`}
            value={paper[side] / mmPerUnit}
            suffix={` ${unit}`}
            min={PAPER_SIDE.min / mmPerUnit}
            max={PAPER_SIDE.max / mmPerUnit}
            onCommit={(value) => onChange({ paper: { ...paper, [side]: value * mmPerUnit } })}
          />
        ))}
      </FieldRow>
    </>
  );
}
