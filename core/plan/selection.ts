/** Selections against the floor as it is now. */
import type { ObjectKind, Selection } from '@/types/editor';
import type { Floor } from '@/types/plan';

import { pickById } from './changes';

const LISTS = {
  wall: 'walls',
  room: 'rooms',
  opening: 'openings',
  furniture: 'furniture',
  measurement: 'measurements',
  note: 'notes',
} as const satisfies Record<ObjectKind, keyof Floor>;

/** The selection without objects that are gone; null where none is left. */
export function liveSelection(floor: Floor, selection: Selection): Selection | null {
  const ids = pickById<{ id: string }>(floor[LISTS[selection.kind]], selection.ids).map(({ id }) => id);
  if (ids.length === selection.ids.length) return selection;
  return ids.length ? { ...selection, ids } : null;
}
