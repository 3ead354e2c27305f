/** Each room's net area, the floor's total, and the areas inside and outside the outer walls. */
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Segmented } from '@/components/ui/Segmented';
import { SwitchRow } from '@/components/ui/SettingRow';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { grossAreas, netArea, roomArea } from '@/core/plan/rooms/areas';
import { areaLabel } from '@/core/units/format';
import { useSettings } from '@/hooks/useSettings';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { settingsActions } from '@/store/settingsSlice';
import type { Floor } from '@/types/plan';

import { AreaRow } from './AreaRow';

const UNIT_CHOICES = [
  { value: 'metric', label: 'm²' },
  { value: 'imperial', label: 'ft²' },
] as const;

const GROSS_LINES = [
  { key: 'inside', name: 'Inside the outer walls', meaning: 'Rooms and the partitions between them' },
  { key: 'outside', name: 'To the outside faces', meaning: 'Rooms, partitions and the outer walls' },
] as const;

function Totals({ floors }: { floors: Floor[] }): ReactElement {
  const { units } = useSettings();
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const total = (areaOf: (floor: Floor) => number): string =>
    areaLabel(
      floors.reduce((sum, floor) => sum + areaOf(floor), 0),
      units,
    );
  return (
    <View style={[styles.totals, { backgroundColor: palette.inset }]}>
      <View style={styles.line}>
        <View style={styles.grow}>
          <Text variant="overline" tone="normal">
            Net total
          </Text>
          <Text variant="heading" testID="area-total">
            {total(netArea)}
          </Text>
        </View>
        <Segmented
          label="Area unit"
          options={UNIT_CHOICES}
          value={units}
          onChange={(chosen) => dispatch(settingsActions.changed({ units: chosen }))}
          style={styles.units}
        />
      </View>
      {GROSS_LINES.map(({ key, name, meaning }) => (
        <View key={key}>
          <View style={styles.line}>
            <Text variant="label" style={styles.grow}>
              {name}
            </Text>
            <Text variant="label" testID={`area-${key}`}>
              {total((floor) => grossAreas(floor)[key])}
            </Text>
          </View>
          <Text variant="caption" tone="muted">
            {meaning}
          </Text>
        </View>
      ))}
    </View>
  );
}

function FloorHeading({ floor }: { floor: Floor }): ReactElement {
  const { units } = useSettings();
  return (
    <View style={[styles.line, styles.floor]} testID="area-floor">
      <Text variant="overline" tone="muted" numberOfLines={1} style={styles.grow}>
        {floor.name}
      </Text>
      <Text variant="caption" tone="muted">
        {areaLabel(netArea(floor), units)}
      </Text>
    </View>
  );
}

export function AreaPanel({ floor }: { floor: Floor }): ReactElement {
  const allFloors = useAppSelector(({ editor }) => editor.plan?.floors) ?? [floor];
  const [showsAll, setShowsAll] = useState(false);
  const floors = showsAll ? allFloors : [floor];
  const rows = floors.flatMap((each) => {
    const rooms = each.rooms.filter(({ kind }) => kind !== 'merged');
    return [...(floors.length > 1 ? [null] : []), ...rooms].map((room) => ({ floor: each, room }));
  });
  return (
    <FlatList
      data={rows}
      keyExtractor={(row) => (row.room ?? row.floor).id}
      initialNumToRender={16}
      windowSize={5}
      renderItem={({ item }) =>
        item.room ? (
          <AreaRow room={item.room} area={roomArea(item.floor, item.room)} />
        ) : (
          <FloorHeading floor={item.floor} />
        )
      }
      ListHeaderComponent={
        <>
          {allFloors.length > 1 && <SwitchRow label="All floors" value={showsAll} onChange={setShowsAll} />}
          <Totals floors={floors} />
        </>
      }
      ListEmptyComponent={
        <Text tone="muted" variant="caption">
          No rooms yet. A room appears wherever walls enclose a space.
        </Text>
      }
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  totals: { gap: SPACE.sm, padding: SPACE.md, marginBottom: SPACE.sm, borderRadius: RADIUS.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  floor: { paddingTop: SPACE.md },
  grow: { flex: 1 },
  units: { width: 104 },
});
