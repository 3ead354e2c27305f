/** Stores an imported picture. Its file is written before the drawing that names it, so a crash never leaves half. */
import { floorBounds } from '@/core/drawing/drawFloor';
import { newUnderlayPath } from '@/core/formats/planFile';
import { PlanFileError } from '@/core/formats/PlanFileError';
import { boxCentre, isEmptyBox } from '@/core/geometry/box';
import { ORIGIN } from '@/core/geometry/vector';
import { blankPlan } from '@/core/plan/blank';
import { newUnderlay, withUnderlay, type StoredPicture } from '@/core/plan/edits/underlay';
import { writeUnderlay } from '@/services/storage/PlanStorageService';
import type { AppThunk } from '@/store';
import { selectFloor } from '@/store/editorSelectors';
import { editorActions } from '@/store/slices/editorSlice';
import type { ImportedPicture } from '@/types/raster';

import { applyOutcome } from './editThunks';

const MOST_NAME_CHARACTERS = 60;

const asStored = ({ bytes, width, height, sourceType, pageIndex, page, ink = [] }: ImportedPicture): StoredPicture => ({
  filePath: newUnderlayPath(bytes),
  sourceType,
  pageIndex,
  ink,
  paperMm: page?.paperMm ?? null,
  documentKey: page?.documentKey ?? null,
  widthPx: width,
  heightPx: height,
});

function planNameFor(fileName: string): string {
  const stem = fileName.replace(/\.(pdf|png|jpe?g|hei[cf]|webp|avif|gif|bmp|tiff?|svg)$/i, '');
  return Array.from(stem).slice(0, MOST_NAME_CHARACTERS).join('').trim() || 'Imported plan';
}

/** Makes a plan named after the file, and opens it ready to calibrate. */
export const startPlanFromPicture =
  (picture: ImportedPicture): AppThunk<Promise<void>> =>
  async (dispatch, _getState, saver) => {
    const blank = blankPlan(planNameFor(picture.fileName));
    const [floor] = blank.floors;
    const underlay = newUnderlay(floor, asStored(picture), ORIGIN);
    const plan = { ...blank, floors: [{ ...floor, underlay }] };
    await saver.add({ plan, images: new Map([[underlay.filePath, picture.bytes]]) });
    dispatch(editorActions.planOpened(plan));
    dispatch(editorActions.toolChosen('underlay'));
  };

/** Lays the picture under the open floor, as one undo step, ready to calibrate. */
export const layPicture =
  (picture: ImportedPicture): AppThunk<Promise<void>> =>
  async (dispatch, getState, saver) => {
    // A waiting save may yet turn the plan into a copy with another folder.
    await saver.flush();
    const { plan } = getState().editor;
    if (!plan) return;
    const stored = asStored(picture);
    await writeUnderlay(plan.id, stored.filePath, picture.bytes);
    const floor = selectFloor(getState());
    if (floor?.planId !== plan.id) return;
    const drawn = floorBounds(floor);
    const underlay = newUnderlay(floor, stored, isEmptyBox(drawn) ? ORIGIN : boxCentre(drawn));
    const refusal = dispatch(applyOutcome({ floor: withUnderlay(floor, underlay), tool: 'underlay' }));
    if (refusal) throw new PlanFileError(`${refusal}.`, "Couldn't add the underlay");
  };
