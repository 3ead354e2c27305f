/** Opens the first page of a TIFF, which only Safari reads by itself. */
import { decode, decodeImage, toRGBA8, type IFD } from 'utif2';

import { RasterError } from '@/services/raster/RasterError';

import type { Picture } from './drawImage';

const TAG = {
  compression: 259,
  colours: 262,
  stripStarts: 273,
  orientation: 274,
  samples: 277,
  stripSizes: 279,
  acrossDpi: 282,
  downDpi: 283,
  planes: 284,
  tileStarts: 324,
  tileSizes: 325,
} as const;
/** None, the three for faxes, LZW, both JPEGs, both Deflates and PackBits. */
const COMPRESSIONS = [1, 2, 3, 4, 5, 6, 7, 8, 32946, 32773];
const JPEG_COMPRESSIONS = [6, 7];
const [GREY, LUMA_AND_CHROMA] = [1, 6];
const SEPARATE_PLANES = 2;
const ENTRY_BYTES = 12;

const tagOf = <Value = number>(page: IFD, tag: keyof typeof TAG): Value[] => (page[`t${TAG[tag]}`] ?? []) as Value[];

/** The decoder would follow a damaged chain of pages round for ever. */
function endAfterFirstPage(buffer: ArrayBuffer): void {
  const view = new DataView(buffer);
  const isLittle = view.getUint8(0) === 0x49;
  const first = view.getUint32(4, isLittle);
  view.setUint32(first + 2 + ENTRY_BYTES * view.getUint16(first, isLittle), 0);
}

/** It would also fill in missing pixels, and skip what it can't unpack, without a word. */
function checkReadable(page: IFD, fileBytes: number): void {
  const sizes = [...tagOf(page, 'stripSizes'), ...tagOf(page, 'tileSizes')];
  const starts = [...tagOf(page, 'stripStarts'), ...tagOf(page, 'tileStarts')];
  if (!starts.length || starts.some((start, i) => start + (sizes[i] ?? 0) > fileBytes)) throw new Error('Cut short');
  const [compression = 1] = tagOf(page, 'compression');
  const isRawVideo = tagOf(page, 'colours')[0] === LUMA_AND_CHROMA && !JPEG_COMPRESSIONS.includes(compression);
  if (!COMPRESSIONS.includes(compression) || isRawVideo || tagOf(page, 'planes')[0] === SEPARATE_PLANES) {
    throw new RasterError('variant');
  }
}

export async function openTiff({ buffer }: Uint8Array<ArrayBuffer>): Promise<Picture> {
  endAfterFirstPage(buffer);
  const [page] = decode(buffer);
  checkReadable(page, buffer.byteLength);
  decodeImage(buffer, page);
  const pixels = new Uint8ClampedArray(toRGBA8(page).buffer as ArrayBuffer);
  if (!pixels.some(Boolean)) throw new RasterError('variant');
  // The decoder drops the transparency of a grey picture.
  if (tagOf(page, 'colours')[0] === GREY && tagOf(page, 'samples')[0] === 2 && page.data.length * 2 === pixels.length) {
    for (let i = 1; i < page.data.length; i += 2) pixels[2 * i + 1] = page.data[i];
  }
  const dpi = (tag: 'acrossDpi' | 'downDpi'): number => {
    const [[dots, inches] = [0, 1]] = tagOf<number[]>(page, tag);
    return dots / inches;
  };
  // A fax's pixels are taller than they are wide.
  const tallness = dpi('acrossDpi') / dpi('downDpi');
  return {
    image: await createImageBitmap(new ImageData(pixels, page.width)),
    width: page.width,
    height: page.height * (tallness > 0 && tallness < Infinity ? tallness : 1),
    orientation: tagOf(page, 'orientation')[0],
  };
}
