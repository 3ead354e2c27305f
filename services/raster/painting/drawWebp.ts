/** Opens a WebP with its EXIF orientation, which Safari applies and Chromium does not. */
import { asLatin1 } from '@/core/formats/pictureHeaders';

import { openBitmap, type Picture } from './drawImage';

const FIRST_CHUNK = 12;
const EXIF_HEAD_BYTES = 1024;
/** The tag, its type and its count in either byte order, up to the byte that holds its value. */
const ORIENTATION = /\x01\x12\0\x03\0\0\0\x01\0|\x12\x01\x03\0\x01\0\0\0/;

function orientationAt(bytes: Uint8Array<ArrayBuffer>): number | null {
  const view = new DataView(bytes.buffer);
  for (let at = FIRST_CHUNK; at + 8 < bytes.length; at += 8 + 2 * Math.ceil(view.getUint32(at + 4, true) / 2)) {
    if (asLatin1(bytes.subarray(at, at + 4)) !== 'EXIF') continue;
    const found = ORIENTATION.exec(asLatin1(bytes.subarray(at, at + EXIF_HEAD_BYTES)));
    return found && at + found.index + found[0].length;
  }
  return null;
}

export async function openWebp(bytes: Uint8Array<ArrayBuffer>): Promise<Picture> {
  const at = orientationAt(bytes);
  if (at === null) return openBitmap(bytes);
  const orientation = bytes[at];
  return { ...(await openBitmap(bytes.fill(1, at, at + 1))), orientation };
}
