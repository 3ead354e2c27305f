/** Turns a HEIC photo into an upright JPEG with the device's own decoder. */
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PickedFile } from '@/services/files/PickerService';

export async function heicToJpeg({ uri }: PickedFile): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync().finally(() => context.release());
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.95 }).finally(() => image.release());
  const copy = new File(saved.uri);
  return copy.bytes().finally(() => copy.delete());
}
