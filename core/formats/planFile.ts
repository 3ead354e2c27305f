/** The .floorplan file: a zip of plan.json and the underlay images. */
import JSZip from 'jszip';

import { FILE_LIMITS, PLAN_FILE } from '@/config/storage.config';
import { newId } from '@/core/plan/ids';
import type { Floor, Plan, Underlay } from '@/types/plan';

import { admitPlan } from './admitPlan';
import { imageSize, type ImageSize } from './imageSize';
import { PlanFileError } from './PlanFileError';
import { readPlanJson, writePlanJson } from './planJson';
import { withNewIds } from './withNewIds';
import { checkSize, entryKey, listZip, unpackEntry, type ZipEntries } from './zipReader';

const DRAWING = 'plan.json';
const UNDERLAY_PATH = /^underlays\/(?!\.+$)[^/\\]+$/;

/** A plan with the bytes of its underlays, by `filePath`. */
export interface PlanBundle {
  plan: Plan;
  images: Map<string, Uint8Array>;
}

interface UnpackedImage extends ImageSize {
  filePath: string;
  bytes: Uint8Array;
}

export const newUnderlayPath = (image: Uint8Array): string => `underlays/${newId()}.${imageSize(image)?.extension}`;

/** In a file from outside, floors may share one image. */
export const underlayPaths = (plan: Plan): string[] => [
  ...new Set(plan.floors.flatMap(({ underlay }) => underlay?.filePath ?? [])),
];

/** Refuses a plan that could not be opened again: such a file would pass for a backup until it was needed. */
export async function writePlanFile({ plan, images }: PlanBundle): Promise<Uint8Array> {
  const drawing = new TextEncoder().encode(writePlanJson(plan));
  const total = [...images.values()].reduce((sum, { length }) => sum + length, drawing.length);
  checkSize('The drawing is too large for one file. It', drawing.length, FILE_LIMITS.drawingBytes);
  checkSize('The plan is too large for one file. With its underlays it', total, FILE_LIMITS.totalBytes);
  const zip = new JSZip();
  zip.file(DRAWING, drawing, { compression: 'DEFLATE' });
  // Images are compressed already, and deflating is slow on a device.
  images.forEach((bytes, filePath) => zip.file(filePath, bytes, { compression: 'STORE' }));
  return zip.generateAsync({ type: 'uint8array' });
}

/** The entries beside plan.json. Zipping the unpacked folder again puts them all one level down. */
function planEntries(zip: ZipEntries): ZipEntries {
  const drawings = [...zip.keys()].filter(
    (path) => `/${path}`.endsWith(`/${DRAWING}`) && !path.startsWith('__macosx/'),
  );
  if (zip.has(DRAWING)) return zip;
  if (drawings.length > 1) throw new PlanFileError('It holds several plans. Open them one at a time.');
  const folder = drawings[0]?.slice(0, -DRAWING.length) ?? '';
  return new Map(
    [...zip].filter(([path]) => path.startsWith(folder)).map(([path, entry]) => [path.slice(folder.length), entry]),
  );
}

async function unpackImage(entries: ZipEntries, path: string): Promise<UnpackedImage> {
  if (!UNDERLAY_PATH.test(path)) throw new PlanFileError('An underlay points outside the folder "underlays".');
  const entry = entries.get(entryKey(path));
  if (!entry) throw new PlanFileError('An underlay image is missing from it.');
  const bytes = await unpackEntry(entry, 'An underlay image', FILE_LIMITS.imageBytes);
  const size = imageSize(bytes);
  if (!size?.width || !size.height) throw new PlanFileError('An underlay is not a PNG or JPG image.');
  if (size.width * size.height > FILE_LIMITS.imagePixels) {
    throw new PlanFileError(`An underlay image has more than ${FILE_LIMITS.imagePixels / 1e6} megapixels.`);
  }
  // A name from outside never reaches the file system.
  return { ...size, bytes, filePath: newUnderlayPath(bytes) };
}

function withImage(underlay: Underlay, { filePath, width, height }: UnpackedImage): Underlay {
  const { widthPx, heightPx } = underlay;
  // A stated size counts, since a photo may be shown turned.
  const isStated = widthPx > 0 && heightPx > 0 && widthPx * heightPx <= FILE_LIMITS.imagePixels;
  return isStated ? { ...underlay, filePath } : { ...underlay, filePath, widthPx: width, heightPx: height };
}

/** A whole plan with new ids and its rooms found, or a PlanFileError. */
export async function readPlanFile(bytes: Uint8Array): Promise<PlanBundle> {
  const entries = planEntries(await listZip(bytes));
  const drawing = entries.get(DRAWING);
  if (!drawing) {
    const isWrapped = [...entries.keys()].some((path) => path.endsWith(`.${PLAN_FILE.extension}`));
    throw new PlanFileError(
      isWrapped ? 'It is a zip with a plan file inside. Unzip it first.' : 'It is a zip file, but holds no floor plan.',
    );
  }
  const text = new TextDecoder().decode(await unpackEntry(drawing, 'Its drawing', FILE_LIMITS.drawingBytes));
  const parsed = readPlanJson(text);

  const unpacked = new Map<string, UnpackedImage>();
  const floors: Floor[] = [];
  for (const floor of parsed.plan.floors) {
    let { underlay } = floor;
    if (underlay) {
      const key = entryKey(underlay.filePath);
      const image = unpacked.get(key) ?? (await unpackImage(entries, underlay.filePath));
      unpacked.set(key, image);
      underlay = withImage(underlay, image);
    }
    floors.push({ ...floor, underlay });
  }
  return {
    plan: withNewIds(admitPlan({ ...parsed, plan: { ...parsed.plan, floors } })),
    images: new Map([...unpacked.values()].map((image) => [image.filePath, image.bytes])),
  };
}
