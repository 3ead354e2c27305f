/** What can be done with whole plans. A thunk rejects with a PlanFileError, or with storage's own error. */
import { thumbnailSvg } from '@/core/drawing/thumbnail';
import { readPlanFile, writePlanFile } from '@/core/formats/planFile';
import { withNewIds } from '@/core/formats/withNewIds';
import { blankPlan, now } from '@/core/plan/blank';
import { bundleOf, pathIn, writeThumbnail } from '@/services/storage/PlanStorageService';
import type { AppThunk } from '@/store';
import { distinctName } from '@/store/distinctName';
import { patiently } from '@/store/planIndex';
import { editorActions } from '@/store/slices/editorSlice';
import { plansActions, recordOf, selectPlanRecords } from '@/store/slices/plansSlice';
import type { Plan } from '@/types/plan';

const THUMBNAIL_PX = 480;
const NUMBERED_NAME = /^Plan (\d{1,6})$/;

/** Opens an empty plan at once. It is saved like any edit. */
export const createPlan = (): AppThunk<Plan> => (dispatch, getState) => {
  const numbers = Object.values(getState().plans.records).map(({ name }) => Number(NUMBERED_NAME.exec(name)?.[1] ?? 0));
  const plan = blankPlan(`Plan ${Math.max(0, ...numbers) + 1}`);
  dispatch(editorActions.planOpened(plan));
  dispatch(plansActions.recorded({ [plan.id]: recordOf(plan, 0) }));
  return plan;
};

/**
 * Takes an id, or a plan that another thunk has just returned. The plan that is open already keeps its Undo history.
 * A slow read is dropped if `isWanted` says that the user has gone on to something else.
 */
export const openPlan =
  (target: string | Plan, isWanted = (): boolean => true): AppThunk<Promise<void>> =>
  async (dispatch, getState, saver) => {
    const plan = typeof target === 'string' ? await saver.read(target) : target;
    if (plan === getState().editor.plan) return;
    await saver.tidy(plan);
    if (isWanted()) dispatch(editorActions.planOpened(plan));
  };

/** Stores the content of a .floorplan file as a new plan, without opening it. */
export const addPlanFromFile =
  (bytes: Uint8Array): AppThunk<Promise<Plan>> =>
  async (_dispatch, getState, saver) => {
    const { plan: read, images } = await readPlanFile(bytes);
    const plan = { ...read, name: distinctName(read.name, selectPlanRecords(getState())), modifiedAt: now() };
    await saver.add({ plan, images });
    return plan;
  };

/** The bytes of a .floorplan file, unsaved changes included. */
export const packPlan =
  (target: string | Plan): AppThunk<Promise<Uint8Array>> =>
  async (_dispatch, _getState, saver) =>
    writePlanFile(await bundleOf(typeof target === 'string' ? await saver.read(target) : target));

/** Packs a plan that could not be saved. If storage can't be read either, the drawing goes without its images. */
export const rescuePlan =
  (id: string): AppThunk<Promise<{ plan: Plan; bytes: Uint8Array; isWhole: boolean }>> =>
  async (dispatch, _getState, saver) => {
    const plan = await saver.read(id);
    const whole = await patiently(bundleOf(plan))
      .then((bundle) => bundle && writePlanFile(bundle))
      .catch(() => undefined);
    const bare = { ...plan, floors: plan.floors.map((floor) => ({ ...floor, underlay: null })) };
    return { plan, bytes: whole ?? (await dispatch(packPlan(bare))), isWhole: whole !== undefined };
  };

export const renamePlan =
  (id: string, name: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, saver) => {
    const plan = await saver.read(id);
    const open = getState().editor.plan;
    if (open?.id === id) {
      // They differ if another tab has saved since.
      if (open !== plan) dispatch(editorActions.planOpened(plan));
      dispatch(editorActions.planAmended({ name, modifiedAt: now() }));
    } else {
      saver.track(plan);
      saver.track({ ...plan, name, modifiedAt: now() });
    }
    await saver.flush();
  };

const addCopy =
  (source: Plan, wanted: string): AppThunk<Promise<Plan>> =>
  async (_dispatch, getState, saver) => {
    const { plan, images } = await bundleOf(source);
    const name = distinctName(wanted, selectPlanRecords(getState()));
    const copy = { ...withNewIds(plan), name, createdAt: now(), modifiedAt: now() };
    await saver.add({ plan: copy, images });
    return copy;
  };

export const duplicatePlan =
  (id: string): AppThunk<Promise<Plan>> =>
  async (dispatch, _getState, saver) => {
    const plan = await saver.read(id);
    return dispatch(addCopy(plan, `${plan.name} copy`));
  };

/** Stores a DamagedPlanError's `previous` as a new plan. The damaged one is left as it is. */
export const recoverPlan = (previous: Plan): AppThunk<Promise<Plan>> => addCopy(previous, `${previous.name} recovered`);

export const deletePlan =
  (id: string): AppThunk<Promise<void>> =>
  (_dispatch, _getState, saver) =>
    saver.remove(id);

export const saveNow = (): AppThunk<Promise<void>> => (_dispatch, _getState, saver) => saver.flush();

/** Drawn when a card needs it rather than with each save, so that it never costs the Editor a frame. */
export const drawThumbnail =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, saver) => {
    const record = getState().plans.records[id];
    const { floors } = await saver.read(id);
    const floor = floors.find(({ walls, rooms, furniture }) => walls.length + rooms.length + furniture.length > 0);
    const isCurrent = (): boolean => !!record && getState().plans.records[id] === record;
    if (!isCurrent()) return;
    // Until something is traced, the imported picture stands for the plan.
    const [picture] = floors.flatMap(({ underlay }) => (underlay ? pathIn(id, underlay.filePath) : []));
    const thumbnail = floor ? await writeThumbnail(id, thumbnailSvg(floor, THUMBNAIL_PX)) : picture;
    if (thumbnail && isCurrent()) dispatch(plansActions.recorded({ [id]: { ...record, thumbnail } }));
  };
