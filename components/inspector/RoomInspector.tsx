/** The Inspector for a room or a zone. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RoomNaming } from '@/components/area/RoomNaming';
import { CeilingField } from '@/components/furniture/CeilingField';
import { FieldRow } from '@/components/furniture/FieldRow';
import { NumberField } from '@/components/length/NumberField';
import { HueSlider } from '@/components/ui/HueSlider';
import { SwitchRow } from '@/components/ui/SettingRow';
import { Text } from '@/components/ui/Text';
import { pickById, restack, updateById } from '@/core/plan/changes';
import { isFourSided } from '@/core/plan/edits/rooms/outOfSquare';
import { measuredOfRoom } from '@/core/plan/measured/figures';
import { roomArea } from '@/core/plan/rooms/areas';
import { isPresent, perimeterOf } from '@/core/plan/rooms/shape';
import { widthAndDepthOf } from '@/core/plan/rooms/shell';
import { isTraced, NOT_TO_SCALE } from '@/core/plan/tracing';
import { areaLabel, lengthLabel } from '@/core/units/format';
import { useEdit } from '@/hooks/useEdit';
import { useSettings } from '@/hooks/useSettings';
import { useAppSelector } from '@/hooks/useStore';
import type { Room } from '@/types/plan';

import { inspectorStyles, type InspectorProps, type RoomPartProps } from './inspectorParts';
import { MeasuredList } from './MeasuredList';
import { OutOfSquareFields } from './room/OutOfSquareFields';
import { SizeFields, SurveyButtons } from './room/SizeFields';
import { DiagonalField, SideField } from './room/TapingFields';
import { RoomActions } from './RoomActions';

function Sizes(props: RoomPartProps): ReactElement | null {
  const { taping } = props.selection;
  if (!taping || !isPresent(props.room)) return <SizeFields {...props} />;
  if (taping.kind === 'sides') return <SideField {...props} walk={taping} />;
  if (taping.kind === 'diagonal') return <DiagonalField {...props} diagonal={taping} />;
  return isFourSided(props.room) ? <OutOfSquareFields {...props} /> : <SizeFields {...props} />;
}

function Figures({ floor, room }: Omit<RoomPartProps, 'selection'>): ReactElement {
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

function SeveralRooms({ floor, selection }: InspectorProps): ReactElement {
  const { units } = useSettings();
  const area = pickById(floor.rooms, selection.ids).reduce((sum, room) => sum + (roomArea(floor, room) ?? 0), 0);
  const isRough = selection.ids.some((id) => isTraced(floor, id));
  return (
    <View style={inspectorStyles.fields}>
      <RoomActions />
      <Text variant="caption" tone="muted">
        {`${isRough ? NOT_TO_SCALE : `${areaLabel(area, units)} together`}. Drag any of them to move them all.`}
      </Text>
    </View>
  );
}

export function RoomInspector({ floor, selection }: InspectorProps): ReactElement | null {
  const { ids } = selection;
  const { edit } = useEdit();
  // A new room is named next, and on a phone the names must be in sight for that.
  const isNew = useAppSelector(({ editor }) => editor.tool === 'room');
  const [room] = pickById(floor.rooms, ids);
  if (!room) return null;
  if (ids.length > 1) return <SeveralRooms floor={floor} selection={selection} />;

  const zones = floor.rooms.filter(({ kind }) => kind === 'zone');
  const change = (part: Partial<Room>, mergeKey?: string): void =>
    void edit((now) => ({ ...now, rooms: updateById(now.rooms, ids, (each) => ({ ...each, ...part })) }), { mergeKey });
  const handleLayer = (layer: number): string | null =>
    edit((now) => ({ ...now, rooms: restack(now.rooms, ids, floor.rooms.indexOf(zones[layer - 1])) }), { quiet: true });

  return (
    <View style={inspectorStyles.fields}>
      <Sizes floor={floor} selection={selection} room={room} />
      {!isNew && <Figures floor={floor} room={room} />}
      <RoomNaming room={room} onChange={change} />
      {isNew && <Figures floor={floor} room={room} />}
      {isPresent(room) && !selection.taping && <RoomActions />}
      <CeilingField floor={floor} />
      {widthAndDepthOf(floor, room) && isPresent(room) && !selection.taping && (
        <View style={inspectorStyles.row}>
          <SurveyButtons floor={floor} selection={selection} room={room} />
        </View>
      )}
      <MeasuredList floor={floor} figures={measuredOfRoom(floor, room)} />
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
