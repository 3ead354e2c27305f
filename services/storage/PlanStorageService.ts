/**
 * A stored plan is a folder. Each save adds a numbered drawing and none is ever overwritten, so a crash
 * leaves the last one whole, and the one before it stays as the previous good copy.
 */
import { newUnderlayPath, underlayPaths, type PlanBundle } from '@/core/formats/planFile';
import { NewerVersionError, PlanFileError } from '@/core/formats/PlanFileError';
import { readPlanJson, writePlanJson } from '@/core/formats/planJson';
import { newId } from '@/core/plan/ids';
import {
  createFile,
  fileUri,
  listFiles,
  readBytes,
  readText,
  removeFile,
  removeFolder,
  writeFile,
} from '@/services/files/FileService';
import type { Plan } from '@/types/plan';

const ROOT = 'plans';
const DRAWING_NAME = /\/drawing-(\d+)\.json$/;
const THUMBNAIL_NAME = /\/thumbnail-[^/]+\.svg$/;

interface StoredPlan {
  plan: Plan;
  revision: number;
}

/** The newest drawing can't be read. `previous` is the one before it, if that can. */
export class DamagedPlanError extends PlanFileError {
  constructor(readonly previous: Plan | null) {
    super('Its saved copy is damaged or unreadable.', "Can't open this plan");
  }
}

export const pathIn = (planId: string, name: string): string => `${ROOT}/${planId}/${name}`;
const drawingPath = (planId: string, revision: number): string => pathIn(planId, `drawing-${revision}.json`);
const filesOf = (planId: string): Promise<string[]> => listFiles(`${ROOT}/${planId}`);
const revisionOf = (path: string): number => Number(DRAWING_NAME.exec(path)?.[1] ?? 0);

/** Tidying is never worth an error: what stays is removed on a later occasion. */
const discard = (paths: string[]): Promise<unknown> =>
  Promise.all(paths.map((path) => removeFile(path).catch(() => undefined)));

/** Newest first. */
export async function listRevisions(planId: string): Promise<number[]> {
  return (await filesOf(planId))
    .map(revisionOf)
    .filter(Boolean)
    .sort((a, b) => b - a);
}

/** Each plan's newest revision. It is 0 for what an interrupted import or delete left behind. */
export async function listPlans(): Promise<Map<string, number>> {
  const newest = new Map<string, number>();
  for (const path of await listFiles(ROOT)) {
    const [, planId] = path.split('/');
    newest.set(planId, Math.max(newest.get(planId) ?? 0, revisionOf(path)));
  }
  return newest;
}

/** Limits are not checked: what the editor saved always opens. */
async function readRevision(planId: string, revision: number): Promise<Plan> {
  const { plan } = readPlanJson((await readText(drawingPath(planId, revision))) ?? '');
  return { ...plan, id: planId };
}

export async function readStoredPlan(planId: string): Promise<StoredPlan> {
  const [revision, earlier] = await listRevisions(planId);
  if (!revision) throw new PlanFileError('It is no longer on this device.', "Can't open this plan");
  try {
    return { plan: await readRevision(planId, revision), revision };
  } catch (error) {
    if (error instanceof NewerVersionError) throw error;
    throw new DamagedPlanError(earlier ? await readRevision(planId, earlier).catch(() => null) : null);
  }
}

/** Saves the revision after `base`. Returns false, and writes nothing, if `base` is no longer the newest. */
export async function writeRevision(plan: Plan, base: number): Promise<boolean> {
  const [newest = 0, ...older] = await listRevisions(plan.id);
  if (newest !== base || !(await createFile(drawingPath(plan.id, base + 1), writePlanJson(plan)))) return false;
  await discard(older.map((revision) => drawingPath(plan.id, revision)));
  return true;
}

/** Removing the newest drawing is the moment of deletion, so an older one can never come back in its place. */
export async function removeStoredPlan(planId: string): Promise<void> {
  for (const revision of (await listRevisions(planId)).reverse()) await removeFile(drawingPath(planId, revision));
  await removeFolder(`${ROOT}/${planId}`).catch(() => undefined);
}

/** Give each image a `filePath` of its own: Undo may bring back the one that it replaces. */
export const writeUnderlay = (planId: string, filePath: string, bytes: Uint8Array): Promise<void> =>
  writeFile(pathIn(planId, filePath), bytes);

export const readUnderlay = (planId: string, filePath: string): Promise<Uint8Array | null> =>
  readBytes(pathIn(planId, filePath));

/** Resolves to the copy's `filePath`, or to null if the image is gone. */
export async function copyUnderlay(planId: string, filePath: string): Promise<string | null> {
  const bytes = await readUnderlay(planId, filePath);
  if (!bytes) return null;
  const copyPath = newUnderlayPath(bytes);
  await writeUnderlay(planId, copyPath, bytes);
  return copyPath;
}

export const underlayUri = (planId: string, filePath: string): Promise<string | null> =>
  fileUri(pathIn(planId, filePath));

export function withoutLostImages(plan: Plan, images: PlanBundle['images']): Plan {
  const floors = plan.floors.map((floor) =>
    !floor.underlay || images.has(floor.underlay.filePath) ? floor : { ...floor, underlay: null },
  );
  return { ...plan, floors };
}

/** An underlay whose image is gone is left out, so that the drawing can still be copied and exported. */
export async function bundleOf(plan: Plan): Promise<PlanBundle> {
  const images = new Map<string, Uint8Array>();
  for (const filePath of underlayPaths(plan)) {
    const bytes = await readUnderlay(plan.id, filePath);
    if (bytes) images.set(filePath, bytes);
  }
  return { plan: withoutLostImages(plan, images), images };
}

export async function writeImages({ plan, images }: PlanBundle): Promise<void> {
  for (const [filePath, bytes] of images) await writeUnderlay(plan.id, filePath, bytes);
}

/** Removes images that the plan doesn't use, and half-written files. */
export async function removeUnusedFiles(plan: Plan): Promise<void> {
  const used = new Set(underlayPaths(plan).map((filePath) => pathIn(plan.id, filePath)));
  const paths = await filesOf(plan.id);
  const isImage = (path: string): boolean => path.startsWith(pathIn(plan.id, 'underlays/'));
  await discard(paths.filter((path) => !used.has(path) && (isImage(path) || path.endsWith('.part'))));
}

/** Returns the picture's path. It is new each time, since image views cache by address. */
export async function writeThumbnail(planId: string, svg: string): Promise<string> {
  const old = (await filesOf(planId)).filter((path) => THUMBNAIL_NAME.test(path));
  const path = pathIn(planId, `thumbnail-${newId()}.svg`);
  await writeFile(path, svg);
  await discard(old);
  return path;
}
