/** Adds, renames, copies, turns and deletes floors, each as one undo step. Each returns the message of its refusal, or null. */
import { FILE_LIMITS } from '@/config/storage.config';
import { floorBounds } from '@/core/drawing/drawFloor';
import { withNewIds } from '@/core/formats/withNewIds';
import { boxCentre, isEmptyBox, joinAll } from '@/core/geometry/box';
import { ORIGIN } from '@/core/geometry/vector';
import { blankFloor } from '@/core/plan/blank';
import { pickById, removeById, sameItems, updateById } from '@/core/plan/changes';
import type { Reorientation } from '@/core/plan/edits/carry/transform';
import { reorientFloor } from '@/core/plan/edits/turnFloor';
import { LOCKED } from '@/core/plan/gate';
import { isRefusal } from '@/core/plan/refusal';
import { roomBox } from '@/core/plan/rooms/shape';
import { gate } from '@/core/tools/gate';
import { copyUnderlay } from '@/services/storage/PlanStorageService';
import type { AppThunk } from '@/store';
import { distinctName } from '@/store/distinctName';
import { editorActions } from '@/store/slices/editorSlice';
import type { Floor, Plan } from '@/types/plan';

import { commitFloors } from './editThunks';

type FloorThunk = AppThunk<string | null>;

/** `change` gives the new floors, and the place of the one to show. */
const changeFloors =
  (change: (plan: Plan) => [floors: Floor[], shown: number]): FloorThunk =>
  (dispatch, getState) => {
    const { plan } = getState().editor;
    if (!plan) return null;
    const [floors, shown] = change(plan);
    if (plan.locked && floors.length !== plan.floors.length) return LOCKED.refusal;
    if (!floors.length) return 'A plan keeps at least one floor';
    if (floors.length > FILE_LIMITS.floors) return `A plan holds at most ${FILE_LIMITS.floors} floors`;
    const numbered = floors.map((floor, order) => (floor.order === order ? floor : { ...floor, order }));
    return dispatch(commitFloors(numbered, floors[shown].id));
  };

const placeOf = ({ floors }: Plan, id: string): number => floors.findIndex((floor) => floor.id === id);

function nextName(floors: Floor[]): string {
  let number = floors.length;
  while (floors.some(({ name }) => name === `Floor ${number}`)) number++;
  return `Floor ${number}`;
}

export const addFloor = (): FloorThunk => (dispatch) => {
  const refusal = dispatch(
    changeFloors(({ id, floors }) => [[...floors, blankFloor(id, nextName(floors), floors.length)], floors.length]),
  );
  if (!refusal) dispatch(editorActions.toolChosen('room'));
  return refusal;
};

export const renameFloor = (id: string, name: string): FloorThunk =>
  changeFloors((plan) => [updateById(plan.floors, [id], (floor) => ({ ...floor, name })), placeOf(plan, id)]);

/** The copy's image is written before the drawing that names it. */
async function copyOf(floor: Floor, others: Floor[]): Promise<Floor> {
  const { underlay, ...copy } = withNewIds(floor);
  const filePath = underlay && (await copyUnderlay(floor.planId, underlay.filePath));
  return {
    ...copy,
    name: distinctName(`${floor.name} copy`, others),
    underlay: filePath ? { ...underlay, filePath } : null,
  };
}

export const duplicateFloor =
  (id: string): AppThunk<Promise<string | null>> =>
  async (dispatch, getState) => {
    const { plan } = getState().editor;
    if (!plan) return null;
    if (plan.locked) return LOCKED.refusal;
    const place = placeOf(plan, id) + 1;
    const copy = await copyOf(plan.floors[place - 1], plan.floors).catch(() => null);
    if (!copy) return "Couldn't copy the underlay. Free some storage and try again";
    if (getState().editor.plan?.id !== plan.id) return null;
    return dispatch(changeFloors(({ floors }) => [[...floors.slice(0, place), copy, ...floors.slice(place)], place]));
  };

export const deleteFloor = (id: string): FloorThunk =>
  changeFloors((plan) => [removeById(plan.floors, [id]), Math.max(0, placeOf(plan, id) - 1)]);

/** Turns or mirrors floors about their common middle, so that they stay above one another. */
export const reorientFloors =
  (ids: readonly string[], how: Reorientation): FloorThunk =>
  (dispatch, getState) => {
    const { editor, settings } = getState();
    if (!editor.plan) return null;
    const { floors, locked } = editor.plan;
    if (locked) return LOCKED.refusal;
    const chosen = pickById(floors, ids);
    const walled = joinAll(chosen.flatMap(({ rooms }) => rooms.map(roomBox)));
    const box = isEmptyBox(walled) ? joinAll(chosen.map(floorBounds)) : walled;
    const middle = isEmptyBox(box) ? ORIGIN : boxCentre(box);
    const after: Floor[] = [];
    for (const floor of floors) {
      const turned = chosen.includes(floor)
        ? gate(floor, reorientFloor(floor, how, middle), locked, settings.units)
        : floor;
      if (isRefusal(turned)) return turned.refusal;
      after.push(turned);
    }
    return sameItems(after, floors)
      ? null
      : dispatch(commitFloors(after, ids.includes(editor.floorId) ? editor.floorId : ids[0]));
  };
