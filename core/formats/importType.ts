/** Tells what a file to import is from its content, and holds it to the limits before anything is decoded. */
import { FILE_LIMITS, IMPORT_LIMITS, MEGABYTE } from '@/config/storage.config';

import { imageSize } from './imageSize';
import { PlanFileError } from './PlanFileError';

type ImportType = 'pdf' | 'png' | 'jpg' | 'heic';

/** A PDF's signature may stand anywhere this far in. */
export const SIGNATURE_BYTES = 1024;
export const DAMAGED = 'It is damaged or incomplete.';

const SIGNATURES: [ImportType, RegExp][] = [
  ['png', /^\x89PNG/],
  ['jpg', /^\xff\xd8\xff/],
  ['heic', /^[^]{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/],
  ['pdf', /%PDF-/],
];
const META_BOX = 0x6d657461;
const HEIC_HEADER_BYTES = 65_536;

const asLatin1 = (bytes: Uint8Array): string => Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');

/** Throws a PlanFileError for any other content, and for a file that is too large. */
export function importTypeOf(head: Uint8Array, fileBytes: number): ImportType {
  const text = asLatin1(head);
  const type = SIGNATURES.find(([, signature]) => signature.test(text))?.[0];
  const limit = type === 'pdf' ? IMPORT_LIMITS.pdfBytes : FILE_LIMITS.imageBytes;
  if (fileBytes > limit) throw new PlanFileError(`It is over ${limit / MEGABYTE} MB.`);
  if (type) return type;
  if (!fileBytes) throw new PlanFileError('It is empty.');
  const advice = text.startsWith('PK') ? ' For a plan made with this app, use Open native file.' : '';
  throw new PlanFileError(`It is damaged, or not a PDF, JPG, PNG or HEIC.${advice}`);
}

/** Each image in a HEIC, tile or whole, states its size in an `ispe` box of 20 bytes. */
function heicPixels(bytes: Uint8Array): number {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let meta = 0;
  // Some cameras put the `meta` box, which holds them, after the pixels.
  while (meta + 16 <= bytes.length && view.getUint32(meta + 4) !== META_BOX) {
    const isLong = view.getUint32(meta) === 1;
    meta += Math.max(8, view.getUint32(isLong ? meta + 12 : meta) || bytes.length);
  }
  const boxes = asLatin1(bytes.subarray(meta, meta + HEIC_HEADER_BYTES)).matchAll(/\0\0\0\x14ispe[^]{12}/g);
  const sides = Array.from(boxes, ({ index }) => meta + index + 12);
  return Math.max(0, ...sides.map((at) => view.getUint32(at) * view.getUint32(at + 4)));
}

export function checkImagePixels(bytes: Uint8Array, type: ImportType): void {
  const size = imageSize(bytes);
  const pixels = type === 'heic' ? heicPixels(bytes) : size && size.width * size.height;
  if (!pixels) throw new PlanFileError(DAMAGED);
  if (pixels > FILE_LIMITS.imagePixels)
    throw new PlanFileError(`It is over ${FILE_LIMITS.imagePixels / 1e6} megapixels.`);
}

export function checkPageCount(count: number): void {
  if (!count) throw new PlanFileError(DAMAGED);
  if (count > IMPORT_LIMITS.pdfPages) throw new PlanFileError(`It has over ${IMPORT_LIMITS.pdfPages} pages.`);
}
