/** How each kind of object answers to selecting. Where a tap is equally near two, the earlier kind wins. */

import { furnitureSelectable } from '@/core/tools/furniture/selectable';
import { measurementSelectable } from '@/core/tools/markup/measurementSelectable';
import { noteSelectable } from '@/core/tools/markup/noteSelectable';
import { openingSelectable } from '@/core/tools/openings/selectable';
import { roomSelectable } from '@/core/tools/rooms/selectable';
import type { Selectable } from '@/core/tools/types';
import { wallSelectable } from '@/core/tools/walls/selectable';
import type { ObjectKind } from '@/types/editor';

export const SELECTABLES: Record<ObjectKind, Selectable> = {
  note: noteSelectable,
  opening: openingSelectable,
  wall: wallSelectable,
  measurement: measurementSelectable,
  furniture: furnitureSelectable,
  room: roomSelectable,
};

/** The kinds that Lock protects. */
export const LAYOUT_KINDS: readonly ObjectKind[] = ['opening', 'wall', 'furniture', 'room'];
