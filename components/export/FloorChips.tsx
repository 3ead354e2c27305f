/** Which floors go out. */
import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import type { Floor } from '@/types/plan';

import { ChoiceGroup } from './ChoiceGroup';
import type { ChoiceProps } from './choiceProps';

const ALL_CHIP_FROM = 4;

export function FloorChips({ floors, choices, onChange }: ChoiceProps & { floors: Floor[] }): ReactElement | null {
  const ids = floors.map(({ id }) => id);
  const omitted = ids.filter((id) => choices.omittedFloorIds.includes(id));
  if (ids.length === 1 && !omitted.length) return null;
  const chip = (key: string, label: string, isOn: boolean, toggled: () => string[]): ReactElement => (
    <Chip
      key={key}
      label={label}
      selected={isOn}
      icon={isOn ? 'checkmark-circle' : 'ellipse-outline'}
      onPress={() => onChange({ omittedFloorIds: toggled() })}
    />
  );

  return (
    <ChoiceGroup label="Floors">
      <ChipRow wrap>
        {ids.length >= ALL_CHIP_FROM && chip('all', 'All floors', !omitted.length, () => (omitted.length ? [] : ids))}
        {floors.map(({ id, name }) => {
          const isOn = !omitted.includes(id);
          return chip(id, name, isOn, () => (isOn ? [...omitted, id] : omitted.filter((other) => other !== id)));
        })}
      </ChipRow>
    </ChoiceGroup>
  );
}
