/** What the wall, room and opening Inspectors share. */
import { StyleSheet } from 'react-native';

import { SPACE } from '@/components/ui/theme';
import type { Selection } from '@/types/editor';
import type { Floor } from '@/types/plan';

export interface InspectorProps {
  floor: Floor;
  selection: Selection;
}

export const inspectorStyles = StyleSheet.create({ fields: { gap: SPACE.md } });
