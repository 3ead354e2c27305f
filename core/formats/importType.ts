/** Tells what a file to import is from its content, and holds it to the limits before anything is decoded. */
import { FILE_LIMITS, IMPORT_LIMITS, MEGABYTE } from '@/config/storage.config';

import { asLatin1, pixelsInWholeFile, type PixelType } from './pictureHeaders';
import { PlanFileError } from './PlanFileError';

type ImportType = PixelType | 'pdf' | 'svg';

/** A PDF's signature stands in its first kilobyte, but an SVG's may follow a long preamble. */
export const SIGNATURE_BYTES = 16_384;
export const DAMAGED = 'It is damaged or incomplete.';
export const IMPORT_TYPES = 'PDF, JPG, PNG, HEIC, WebP, AVIF, GIF, BMP, TIFF or SVG';

const SIGNATURES: [ImportType, RegExp][] = [
  ['png', /^\x89PNG/],
  ['jpg', /^\xff\xd8\xff/],
  ['avif', /^[^]{4}ftyp(avi[fs]|m[is]f1([^]{4}){1,5}avif)/],
  ['heic', /^[^]{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/],
  ['webp', /^RIFF[^]{4}WEBP/],
  ['gif', /^GIF8[79]a/],
  ['bmp', /^BM[^]{13}\0\0\0/],
  ['tiff', /^(II\*\0|MM\0\*)/],
  ['pdf', /^[^]{0,1024}%PDF-/],
];

/** What people have in place of a picture. Each completes "It is …". */
const OTHER_TYPES: [string, RegExp][] = [
  ['an AutoCAD drawing (DWG)', /^AC10\d\d/],
  ['a CAD drawing (DXF)', /^AutoCAD Binary DXF|^\s*(999\s[^\n]*\n[^\n]*\n\s*)?0\s+SECTION/],
  ['a Photoshop file', /^8BPS/],
  ['a PostScript file', /^(%!PS|\xc5\xd0\xd3\xc6)/],
  ['a JPEG XL picture', /^(\xff\x0a|[^]{4}JXL )/],
  ['a JPEG 2000 picture', /^(\xff\x4f\xff\x51|[^]{4}jP {2})/],
  ['a BigTIFF picture', /^(II\+\0|MM\0\+)/],
  ['a video or a raw photo', /^[^]{4}ftyp/],
  ['a web page', /<!doctype html|<html/i],
  ['an Office document', /^\xd0\xcf\x11\xe0|^PK[^]*\[Content_Types\]/],
  ['a compressed file', /^\x1f\x8b/],
];

/** Whether the first element is `svg`. Dropping zeros reads UTF-16 well enough for that. */
const isSvg = (text: string): boolean =>
  /^[\xbb-\xff]{0,3}\s*</.test(text) &&
  /^<(\w+:)?svg$/.test(/<[a-z][\w:]*/i.exec(text.replace(/<!--[^]*?-->/g, ''))?.[0] ?? '');

function whyNotImported(text: string): string {
  if (!text) return 'It is empty.';
  const other = OTHER_TYPES.find(([, signature]) => signature.test(text))?.[0];
  if (other) return `It is ${other}, which the app can't import. Save the plan as a PDF or JPG, and import that.`;
  if (text.startsWith('PK')) return 'It is a zip file. For a plan made with this app, use Open native file.';
  return `It is not a ${IMPORT_TYPES}.`;
}

/** Throws a PlanFileError for any other content, and for a file that is too large. */
export function importTypeOf(head: Uint8Array, fileBytes: number): ImportType {
  const text = asLatin1(head);
  const type = SIGNATURES.find(([, mark]) => mark.test(text))?.[0] ?? (isSvg(text.replace(/\0/g, '')) ? 'svg' : null);
  if (!type) throw new PlanFileError(whyNotImported(text));
  const limit = type === 'pdf' ? IMPORT_LIMITS.pdfBytes : FILE_LIMITS.imageBytes;
  if (fileBytes > limit) throw new PlanFileError(`It is over ${limit / MEGABYTE} MB.`);
  return type;
}

export function checkImagePixels(bytes: Uint8Array, type: ImportType): void {
  if (type === 'pdf' || type === 'svg') return;
  const pixels = pixelsInWholeFile(bytes, type);
  if (!pixels) throw new PlanFileError(DAMAGED);
  if (pixels > FILE_LIMITS.imagePixels)
    throw new PlanFileError(`It is over ${FILE_LIMITS.imagePixels / 1e6} megapixels.`);
}

export function checkPageCount(count: number): void {
  if (!count) throw new PlanFileError(DAMAGED);
  if (count > IMPORT_LIMITS.pdfPages) throw new PlanFileError(`It has over ${IMPORT_LIMITS.pdfPages} pages.`);
}
