/** The Inspector for a room or a zone. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RoomNaming } from '@/components/area/RoomNaming';
import { CeilingField } from '@/components/furniture/CeilingField';
import { FieldRow } from '@/components/furniture/FieldRow';
import { LengthField } from '@/components/length/LengthField';
import { NumberField } from '@/components/length/NumberField';
import { HueSlider } from '@/components/ui/HueSlider';
import { SwitchRow } from '@/components/ui/SettingRow';
import { Text } from '@/components/ui/Text';
import { WALL_LENGTH } from '@/config/limits.config';
import { pickById, restack, updateById } from '@/core/plan/changes';
import { lengthOn } from '@/core/plan/measured/figures';
import { roomArea } from '@/core/plan/rooms/areas';
import { isPresent, perimeterOf, rectangleSides } from '@/core/plan/rooms/shape';
import { isTraced, NOT_TO_SCALE } from '@/core/plan/tracing';
import { typedRoomSize } from '@/core/tools/walls/selection';
import { areaLabel, lengthLabel } from '@/core/units/format';
import { useEdit } from '@/hooks/useEdit';
import { useFocusKey, useRequestFocus } from '@/hooks/useFocusRequest';
import { useSettings } from '@/hooks/useSettings';
import { useAppSelector } from '@/hooks/useStore';
import type { Floor, Room } from '@/types/plan';

import { inspectorStyles, type InspectorProps } from './inspectorParts';

interface RoomPartProps {
  floor: Floor;
  room: Room;
}

function SizeFields({ floor, room }: RoomPartProps): ReactElement | null {
  const { apply } = useEdit();
  const requestFocus = useRequestFocus();
  const focusKeys = { width: useFocusKey('width'), depth: useFocusKey('depth') };
  // A room that was just sketched has only a guess for its size.
  const isSketch = useAppSelector(({ editor }) => editor.tool === 'room') || focusKeys.width + focusKeys.depth > 0;
  const sides = isPresent(room) ? rectangleSides(room) : null;
  if (!sides) return null;

  const field = (dimension: 'width' | 'depth', label: string, onDone?: () => void): ReactElement => (
    <LengthField
      label={label}
      testID={`field-${dimension}`}
      valueMm={lengthOn(floor, sides[dimension], room)}
      range={WALL_LENGTH}
      rough={isSketch}
      focusKey={focusKeys[dimension]}
      onCommit={(mm) => apply(typedRoomSize(floor, room, dimension, mm), { quiet: true })}
      onDone={onDone}
    />
  );
  return (
    <FieldRow>
      {field('width', 'Width', () => isSketch && requestFocus('depth'))}
      {field('depth', 'Depth')}
    </FieldRow>
  );
}

function Figures({ floor, room }: RoomPartProps): ReactElement {
  const { units } = useSettings();
  const area = roomArea(floor, room);
  if (area === null) {
    return (
      <Text variant="caption" tone="warning">
        {isPresent(room)
          ? 'Invalid shape: its sides cross. Drag a corner to untangle it.'
          : 'Not closed, so it is not counted. Draw the missing wall, and it comes back with its name.'}
      </Text>
    );
  }
  const figures = isTraced(floor, room.id)
    ? { Area: NOT_TO_SCALE }
    : { Area: areaLabel(area, units), Perimeter: lengthLabel(perimeterOf(room), units) };
  return (
    <FieldRow>
      {Object.entries(figures).map(([label, figure]) => (
        <View key={label}>
          <Text variant="overline" tone="muted">
            {label}
          </Text>
          <Text variant="subtitle" testID={`room-${label.toLowerCase()}`}>
            {figure}
          </Text>
        </View>
      ))}
    </FieldRow>
  );
}

export function RoomInspector({ floor, selection: { ids } }: InspectorProps): ReactElement | null {
  const { edit } = useEdit();
  const [room] = pickById(floor.rooms, ids);
  if (!room) return null;

  const zones = floor.rooms.filter(({ kind }) => kind === 'zone');
  const change = (part: Partial<Room>, mergeKey?: string): void =>
    void edit((now) => ({ ...now, rooms: updateById(now.rooms, ids, (each) => ({ ...each, ...part })) }), { mergeKey });
  const handleLayer = (layer: number): string | null =>
    edit((now) => ({ ...now, rooms: restack(now.rooms, ids, floor.rooms.indexOf(zones[layer - 1])) }), { quiet: true });

  return (
    <View style={inspectorStyles.fields}>
      <SizeFields floor={floor} room={room} />
      <Figures floor={floor} room={room} />
      <RoomNaming room={room} onChange={change} />
      <CeilingField floor={floor} />
      <HueSlider value={room.hue} onChange={(hue) => change({ hue })} />
      <View>
        <SwitchRow label="Show label" value={room.labelVisible} onChange={(labelVisible) => change({ labelVisible })} />
        <SwitchRow
          divided
          label="Leave out of totals"
          detail="For a courtyard or a stairwell"
          value={room.excluded}
          onChange={(excluded) => change({ excluded })}
        />
      </View>
      {room.kind === 'zone' && zones.length > 1 && (
        <NumberField
          integer
          label="Layer"
          testID="field-layer"
          min={1}
          max={zones.length}
          value={zones.indexOf(room) + 1}
          onCommit={handleLayer}
        />
      )}
    </View>
  );
}
