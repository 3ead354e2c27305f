/** Reads the open plan. */
import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { liveSelection } from '@/core/plan/selection';
import type { Floor } from '@/types/plan';

import type { RootState } from './index';

export const selectFloor = ({ editor }: RootState): Floor | null =>
  editor.plan?.floors.find(({ id }) => id === editor.floorId) ?? null;

/** For the parts of the Editor, which exist only while a plan is open. */
export function openFloor(floor: Floor | null): Floor {
  if (!floor) throw new Error('No plan is open');
  return floor;
}

/** The selection, less whatever an edit or Undo has removed. */
export const selectSelection = createSelector(
  [selectFloor, ({ editor }: RootState) => editor.selection],
  (floor, selection) => floor && selection && liveSelection(floor, selection),
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);

/** The floor before the one that is showing. The first has none. */
export function selectFloorBelow({ editor }: RootState): Floor | undefined {
  const floors = editor.plan?.floors ?? [];
  return floors[floors.findIndex(({ id }) => id === editor.floorId) - 1];
}
