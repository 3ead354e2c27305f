import { MAX_OBJECTS } from '@/config/limits.config';
import { blankPlan } from '@/core/plan/blank';
import { makeStore } from '@/store';
import { selectFloor } from '@/store/editorSelectors';
import { editorActions } from '@/store/slices/editorSlice';
import { stepHistory, toggleLock } from '@/store/thunks/editThunks';
import { addFloor, deleteFloor, duplicateFloor, renameFloor } from '@/store/thunks/floorThunks';

import { twoRooms } from './floors';
import { floorWithWalls } from '../support/drawn';

function opened(ground = floorWithWalls(twoRooms())) {
  const { dispatch, getState } = makeStore();
  dispatch(editorActions.planOpened({ ...blankPlan('Flat'), floors: [ground] }));
  /** The floor that is showing is in brackets. */
  const tabs = () =>
    getState().editor.plan.floors.map((floor) => (floor === selectFloor(getState()) ? `[${floor.name}]` : floor.name));
  return { dispatch, getState, tabs, id: ground.id };
}

test('each change to the floors is one undo step, and shows the floor that it changed', async () => {
  const { dispatch, getState, tabs, id } = opened();
  dispatch(addFloor());
  await dispatch(duplicateFloor(id));
  expect(tabs()).toEqual(['Ground', '[Ground copy]', 'Floor 1']);
  expect(getState().editor.plan.floors.map(({ order }) => order)).toEqual([0, 1, 2]);
  dispatch(editorActions.floorShown(id));
  dispatch(deleteFloor(id));
  expect(tabs()).toEqual(['[Ground copy]', 'Floor 1']);
  dispatch(stepHistory('past'));
  expect(tabs()).toEqual(['[Ground]', 'Ground copy', 'Floor 1']);
  dispatch(stepHistory('past'));
  dispatch(stepHistory('future'));
  expect(tabs()).toEqual(['Ground', '[Ground copy]', 'Floor 1']);
});

test('the last floor stays, and Lock allows only renaming', async () => {
  const { dispatch, tabs, id } = opened();
  expect(dispatch(deleteFloor(id))).toBe('A plan keeps at least one floor');
  dispatch(toggleLock());
  expect(await Promise.all([addFloor(), duplicateFloor(id), renameFloor(id, 'Cellar')].map(dispatch))).toEqual([
    'Layout locked',
    'Layout locked',
    null,
  ]);
  expect(tabs()).toEqual(['[Cellar]']);
});

test('a copy that would make the plan too large to open again is refused', async () => {
  const notes = Array.from({ length: MAX_OBJECTS / 2 + 1 }, (_, i) => ({ id: `${i}` }));
  const { dispatch, tabs, id } = opened(floorWithWalls([], { notes }));
  expect(await dispatch(duplicateFloor(id))).toMatch(/at most 100000 objects/);
  expect(tabs()).toEqual(['[Ground]']);
});
