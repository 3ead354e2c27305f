/** The totals, and each room's net area. */
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SwitchRow } from '@/components/ui/SettingRow';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { roomArea } from '@/core/plan/rooms/areas';
import { subtotals, totalArea } from '@/core/plan/rooms/totals';
import { USE_NAMES } from '@/core/plan/rooms/uses';
import { isToScale, isTraced, NOT_TO_SCALE } from '@/core/plan/tracing';
import { areaLabel } from '@/core/units/format';
import { useSettings } from '@/hooks/useSettings';
import { useAppSelector } from '@/hooks/useStore';
import type { Floor } from '@/types/plan';

import { AreaRow } from './AreaRow';
import { AreaTotals } from './AreaTotals';
import { useHeadline } from './useHeadline';

function FloorHeading({ floor }: { floor: Floor }): ReactElement {
  const { units } = useSettings();
  const basis = useHeadline();
  const others = isToScale(floor) ? subtotals([floor], basis) : [];
  return (
    <View style={styles.floor} testID="area-floor">
      <View style={styles.line}>
        <Text variant="overline" tone="muted" numberOfLines={1} style={styles.grow}>
          {floor.name}
        </Text>
        <Text variant="caption" tone="muted">
          {isToScale(floor) ? areaLabel(totalArea([floor], basis), units) : NOT_TO_SCALE}
        </Text>
      </View>
      {others.length > 0 && (
        <Text variant="caption" tone="muted">
          {others.map(({ use, area }) => `${USE_NAMES[use]} ${areaLabel(area, units)}`).join(' · ')}
        </Text>
      )}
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
      windowSize={3}
      renderItem={({ item }) =>
        item.room ? (
          <AreaRow
            room={item.room}
            area={roomArea(item.floor, item.room)}
            isTraced={isTraced(item.floor, item.room.id)}
          />
        ) : (
          <FloorHeading floor={item.floor} />
        )
      }
      ListHeaderComponent={
        <>
          {allFloors.length > 1 && <SwitchRow label="All floors" value={showsAll} onChange={setShowsAll} />}
          <AreaTotals floors={floors} />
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
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  floor: { paddingTop: SPACE.md },
  grow: { flex: 1 },
});
