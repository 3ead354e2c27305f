/** One room in the Area panel. A tap shows it on the plan. */
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/interactive/Tappable';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/components/ui/theme';
import { useCanvas } from '@/contexts/CanvasContext';
import { PAPER } from '@/core/drawing/palette';
import { flattenRing } from '@/core/geometry/polygon';
import { LOCKED } from '@/core/plan/gate';
import { perimeterOf, regionOf, roomBox } from '@/core/plan/rooms/shape';
import { USE_NAMES } from '@/core/plan/rooms/uses';
import { NOT_TO_SCALE } from '@/core/plan/tracing';
import { areaLabel, lengthLabel } from '@/core/units/format';
import { useEdit } from '@/hooks/useEdit';
import { useSettings } from '@/hooks/useSettings';
import { useAppDispatch } from '@/hooks/useStore';
import { editorActions } from '@/store/slices/editorSlice';
import type { Room } from '@/types/plan';

interface AreaRowProps {
  room: Room;
  area: number | null;
  /** It was traced over a picture of unknown scale, so its figures are not stated. */
  isTraced: boolean;
}

export const AreaRow = memo(function AreaRow({ room, area, isTraced }: AreaRowProps): ReactElement {
  const { units } = useSettings();
  const dispatch = useAppDispatch();
  const canvas = useCanvas();
  const { apply } = useEdit();
  const fault = room.kind === 'open' ? 'Not closed' : 'Invalid shape';
  const isCounted = area !== null && !room.excluded;
  const facts = [
    ...(room.use === 'living' ? [] : [USE_NAMES[room.use]]),
    ...(isTraced ? [] : [`Perimeter ${lengthLabel(perimeterOf(room), units)}`]),
  ];

  const showFloor = (): void => void dispatch(editorActions.floorShown(room.floorId));
  const handleShow = (): void => {
    showFloor();
    canvas.frame(roomBox(room));
    canvas.flash([
      { kind: 'area', rings: regionOf(room), tone: 'accent' },
      {
        kind: 'line',
        points: flattenRing(room.polygon),
        closed: true,
        bold: true,
        tone: area === null ? 'warning' : 'accent',
      },
    ]);
  };
  const handleEdit = (): void => {
    showFloor();
    apply(
      canvas.toolContext().locked ? { floor: LOCKED } : { tool: 'select', selection: { kind: 'room', ids: [room.id] } },
    );
  };

  return (
    <View style={styles.row}>
      <Tappable testID="area-row" onPress={handleShow} style={styles.body}>
        <View style={[styles.swatch, { backgroundColor: PAPER.roomInk(room.hue).fill }]} />
        <View style={styles.names}>
          <Text variant="label" numberOfLines={2}>
            {room.name}
          </Text>
          <Text variant="caption" tone="muted">
            {isCounted ? facts.join(' · ') : 'Left out of the totals'}
          </Text>
        </View>
        <Text
          variant="label"
          tone={area === null ? 'warning' : isCounted && room.use === 'living' ? 'strong' : 'muted'}
        >
          {area === null ? fault : isTraced ? NOT_TO_SCALE : areaLabel(area, units)}
        </Text>
      </Tappable>
      <IconButton label={`Edit ${room.name}`} icon="create-outline" onPress={handleEdit} style={styles.edit} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1, minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  swatch: { width: 14, height: 14, borderRadius: RADIUS.xs - 2, opacity: 0.7 },
  names: { flex: 1 },
  edit: { marginRight: -SPACE.sm },
});
