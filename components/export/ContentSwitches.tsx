/** What goes on the page. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SwitchRow } from '@/components/ui/SettingRow';
import { SPACE } from '@/components/ui/theme';
import { needsPicture } from '@/core/formats/pages/subject';
import { useAppDispatch } from '@/hooks/useStore';
import { paperActions } from '@/store/slices/paperSlice';
import type { PageContents } from '@/types/export';
import type { Floor } from '@/types/plan';

import { ChoiceGroup } from './ChoiceGroup';
import type { ChoiceProps } from './choiceProps';

const SWITCHES: [keyof PageContents, string][] = [
  ['dimensions', 'Dimensions'],
  ['furniture', 'Furniture'],
  ['notes', 'Notes'],
  ['colour', 'Colour'],
  ['areaTable', 'Table of areas'],
];

interface ContentSwitchesProps extends ChoiceProps {
  format: 'pdf' | 'jpg';
  floors: Floor[];
}

export function ContentSwitches({ format, floors, choices, onChange }: ContentSwitchesProps): ReactElement {
  const dispatch = useAppDispatch();
  const pictured = floors.filter(({ id, underlay }) => underlay && !choices.omittedFloorIds.includes(id));
  const rows = SWITCHES.filter(([key]) => format === 'pdf' || key !== 'areaTable').map(([key, label]) => ({
    label,
    value: choices.contents[key],
    onChange: (isOn: boolean): void => void dispatch(paperActions.switched({ format, change: { [key]: isOn } })),
  }));
  if (pictured.length) {
    const value = choices.showsUnderlay ?? pictured.some(needsPicture);
    rows.push({ label: 'Include underlay', value, onChange: (showsUnderlay) => onChange({ showsUnderlay }) });
  }
  return (
    <ChoiceGroup label="Show">
      <View style={styles.grid}>
        {rows.map((row) => (
          <View key={row.label} style={styles.cell}>
            <SwitchRow {...row} />
          </View>
        ))}
        <View style={styles.cell} />
      </View>
    </ChoiceGroup>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xl, marginTop: -SPACE.sm },
  cell: { flexGrow: 1, flexBasis: 226 },
});
