/** What the wall, room and opening Inspectors share. */
import { StyleSheet } from 'react-native';

import { SPACE } from '@/components/ui/theme';
import type { Selection } from '@/types/editor';
import type { Floor, Room } from '@/types/plan';

export interface InspectorProps {
  floor: Floor;
  selection: Selection;
}

export interface RoomPartProps extends InspectorProps {
  room: Room;
}

export const inspectorStyles = StyleSheet.create({ fields: { gap: SPACE.md }, row: { flexDirection: 'row' } });
