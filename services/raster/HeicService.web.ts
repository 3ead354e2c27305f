/** Turns a HEIC photo into an upright JPEG. Most browsers have no decoder, so one is loaded on demand. */
import type { PickedFile } from '@/services/files/PickerService';

import { notLoaded } from './RasterError';

export async function heicToJpeg(file: PickedFile): Promise<Uint8Array> {
  const { heicTo } = await import('heic-to').catch(notLoaded);
  const jpeg = await heicTo({ blob: new Blob([await file.read()]), type: 'image/jpeg', quality: 0.95 });
  return new Uint8Array(await jpeg.arrayBuffer());
}
