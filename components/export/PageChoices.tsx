/** A PDF's page size, orientation, scale and tiling. */
import type { ReactElement } from 'react';

import { Segmented } from '@/components/ui/Segmented';
import { SwitchRow } from '@/components/ui/SettingRow';
import { PAPERS, PRINT_SCALES } from '@/config/export.config';
import { turned } from '@/core/formats/exportDraft';

import { ChoiceGroup } from './ChoiceGroup';
import type { ChoiceProps } from './choiceProps';
import { CustomPaperFields } from './CustomPaperFields';

const SIZE_OPTIONS = [
  ...(Object.keys(PAPERS) as (keyof typeof PAPERS)[]).map((name) => ({ value: name, label: name })),
  { value: null, label: 'Custom' },
];
const ORIENTATIONS = [
  { value: false, label: 'Portrait' },
  { value: true, label: 'Landscape' },
];
const SCALE_OPTIONS = [
  { value: null, label: 'Fit' },
  ...PRINT_SCALES.map(({ ratio, label }) => ({ value: ratio, label })),
];

export function PageChoices({ choices, onChange }: ChoiceProps): ReactElement {
  const { paper, paperName, ratio, isTiled } = choices;
  const isLandscape = paper.width > paper.height;
  return (
    <>
      <ChoiceGroup label="Page size">
        <Segmented options={SIZE_OPTIONS} value={paperName} onChange={(name) => onChange({ paperName: name, paper })} />
        {paperName === null && <CustomPaperFields choices={choices} onChange={onChange} />}
      </ChoiceGroup>
      <ChoiceGroup label="Orientation">
        <Segmented
          options={ORIENTATIONS}
          value={isLandscape}
          onChange={(value) => onChange({ isLandscape: value, paper: turned(paper, value) })}
        />
      </ChoiceGroup>
      <ChoiceGroup label="Scale">
        <Segmented options={SCALE_OPTIONS} value={ratio} onChange={(value) => onChange({ ratio: value })} />
        <SwitchRow
          label="Tile across pages"
          detail="For a plan too large for one page at its scale"
          value={isTiled}
          onChange={(value) => onChange({ isTiled: value })}
        />
      </ChoiceGroup>
    </>
  );
}
