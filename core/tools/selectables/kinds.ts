/** How each kind of object answers to selecting. Where a tap is equally near two, the earlier kind wins. */
import type { Selectable } from '@/core/tools/types';
import type { ObjectKind } from '@/types/editor';

import { furnitureSelectable } from './furniture';
import { measurementSelectable } from './measurement';
import { noteSelectable } from './note';
import { openingSelectable } from './opening';
import { roomSelectable } from './room';
import { wallSelectable } from './wall';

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
