/** The pixel size of a PNG or JPEG, from its header alone: nothing is decoded. */

export interface ImageSize {
  extension: 'png' | 'jpg';
  width: number;
  height: number;
}

const PNG_SIGNATURE = 0x89504e47;
const JPEG_START = 0xffd8;
/** 0xc0 to 0xcf start a frame, except for these. */
const JPEG_TABLES = [0xc4, 0xc8, 0xcc];

function jpegSize(view: DataView): ImageSize | null {
  let at = 2;
  while (at + 9 <= view.byteLength) {
    const marker = view.getUint8(at + 1);
    if (view.getUint8(at) !== 0xff || marker === 0xff) at += 1;
    else if (marker >> 4 !== 0xc || JPEG_TABLES.includes(marker)) at += 2 + view.getUint16(at + 2);
    else return { extension: 'jpg', width: view.getUint16(at + 7), height: view.getUint16(at + 5) };
  }
  return null;
}

/** Null for any other content. The size is as stored, before any EXIF rotation. */
export function imageSize(bytes: Uint8Array): ImageSize | null {
  if (bytes.length < 24) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (view.getUint32(0) === PNG_SIGNATURE)
    return { extension: 'png', width: view.getUint32(16), height: view.getUint32(20) };
  return view.getUint16(0) === JPEG_START ? jpegSize(view) : null;
}
