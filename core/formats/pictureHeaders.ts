/** What a picture file says of itself. Some decoders fill in a file that is cut short, so its length is checked here. */
import { BMP } from 'image-size/types/bmp';
import { GIF } from 'image-size/types/gif';
import { TIFF } from 'image-size/types/tiff';
import { WEBP } from 'image-size/types/webp';

import { imageSize } from './imageSize';

export type PixelType = 'png' | 'jpg' | 'heic' | 'avif' | 'webp' | 'gif' | 'bmp' | 'tiff';

const HEIF_HEADER_BYTES = 65_536;
/** Some programs pad a GIF after its end mark. */
const GIF_TAIL_BYTES = 512;

export const asLatin1 = (bytes: Uint8Array): string => Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');

const pixelsOf = (size: { width: number; height: number } | null): number => (size ? size.width * size.height : 0);

/** HEIC and AVIF are rows of boxes: `mdat` holds the pixels, and `meta` an `ispe` box with each image's size. */
function heifPixels(bytes: Uint8Array, view: DataView): number {
  const starts = new Map<string, number>();
  for (let at = 0; at + 16 <= bytes.length;) {
    const name = asLatin1(bytes.subarray(at + 4, at + 8));
    const size = view.getUint32(view.getUint32(at) === 1 ? at + 12 : at) || bytes.length - at;
    if (at + size > bytes.length && ['meta', 'mdat'].includes(name)) return 0;
    if (!starts.has(name)) starts.set(name, at);
    at += Math.max(8, size);
  }
  const meta = starts.get('meta');
  if (meta === undefined || !starts.has('mdat')) return 0;
  const boxes = asLatin1(bytes.subarray(meta, meta + HEIF_HEADER_BYTES)).matchAll(/\0\0\0\x14ispe[^]{12}/g);
  const sides = Array.from(boxes, ({ index }) => meta + index + 12);
  return Math.max(0, ...sides.map((at) => view.getUint32(at) * view.getUint32(at + 4)));
}

const READERS: Record<PixelType, (bytes: Uint8Array, view: DataView) => number> = {
  png: (bytes) => pixelsOf(imageSize(bytes)),
  jpg: (bytes) => pixelsOf(imageSize(bytes)),
  heic: heifPixels,
  avif: heifPixels,
  webp: (bytes, view) => (view.getUint32(4, true) + 8 > bytes.length ? 0 : pixelsOf(WEBP.calculate(bytes))),
  gif: (bytes) => (asLatin1(bytes.subarray(-GIF_TAIL_BYTES)).includes('\0;') ? pixelsOf(GIF.calculate(bytes)) : 0),
  bmp: (bytes, view) => (view.getUint32(2, true) > bytes.length ? 0 : pixelsOf(BMP.calculate(bytes))),
  tiff: (bytes, view) => {
    // The reader looks for tags to the end of what it is given, and would find some among the pixels.
    const isLittle = bytes[0] === 0x49;
    const first = view.getUint32(4, isLittle);
    return pixelsOf(TIFF.calculate(bytes.subarray(0, first + 6 + 12 * view.getUint16(first, isLittle))));
  },
};

/** 0 for a file that is cut short, or whose header makes no sense. */
export function pixelsInWholeFile(bytes: Uint8Array, type: PixelType): number {
  try {
    return READERS[type](bytes, new DataView(bytes.buffer, bytes.byteOffset, bytes.length));
  } catch {
    return 0;
  }
}
