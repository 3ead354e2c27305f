/** A room's name and its kind of area, which the common names set too. */
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { Input } from '@/components/ui/Input';
import { SettingRow } from '@/components/ui/SettingRow';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { useCanvas } from '@/contexts/CanvasContext';
import { removeById } from '@/core/plan/changes';
import { roomMaker } from '@/core/plan/rooms/identity';
import { COMMON_NAMES, pickedName, pickedUse, ROOM_USES, typedName, USE_NAMES } from '@/core/plan/rooms/uses';
import type { Floor, Room, RoomUse } from '@/types/plan';

const MAX_NAME = 60;

interface RoomNamingProps {
  room: Room;
  /** Changes in a row with one `mergeKey` are one undo step. */
  onChange: (part: Partial<Room>, mergeKey?: string) => void;
}

const numberedName = (room: Room, { id, rooms }: Floor): string =>
  roomMaker(id, removeById(rooms, [room.id]))(room, room.kind === 'zone' ? 'zone' : 'enclosed').name;

function KindChooser({ room, onChange }: RoomNamingProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const handlePick = (use: RoomUse): void => {
    if (use !== room.use) onChange(pickedUse(room, use));
    setIsOpen(false);
  };
  return (
    <View>
      <SettingRow label="Kind of area" onPress={() => setIsOpen(!isOpen)}>
        <Text variant="label" tone="accent" testID="room-kind">
          {USE_NAMES[room.use]}
        </Text>
      </SettingRow>
      {isOpen && (
        <ChipRow wrap>
          {ROOM_USES.map((use) => (
            <Chip
              key={use}
              testID={`kind-${use}`}
              label={USE_NAMES[use]}
              selected={use === room.use}
              onPress={() => handlePick(use)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

export const NameChips = ({ room, onChange }: RoomNamingProps): ReactElement => (
  <ChipRow wrap>
    {COMMON_NAMES.map((name) => (
      <Chip key={name} label={name} selected={name === room.name} onPress={() => onChange(pickedName(name))} />
    ))}
  </ChipRow>
);

export function RoomNaming({ room, onChange }: RoomNamingProps): ReactElement {
  const canvas = useCanvas();
  // An emptied field stays empty to type in, while the room takes a numbered name.
  const [emptied, setEmptied] = useState<{ text: string; standIn: string } | null>(null);
  const handleType = (text: string): void => {
    const name = text.trim() ? text : numberedName(room, canvas.toolContext().floor);
    setEmptied(name === text ? null : { text, standIn: name });
    onChange(typedName(room, name), `name-${room.id}`);
  };
  return (
    <View style={styles.stack}>
      <NameChips room={room} onChange={onChange} />
      <Input
        label="Name"
        value={emptied?.standIn === room.name ? emptied.text : room.name}
        placeholder={room.name}
        maxLength={MAX_NAME}
        selectTextOnFocus
        onChangeText={handleType}
        onBlur={() => setEmptied(null)}
      />
      <KindChooser room={room} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACE.md } });
