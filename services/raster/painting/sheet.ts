/** A browser canvas to draw on once and encode. */
import { MEGABYTE } from '@/config/storage.config';
import type { Size } from '@/core/geometry/camera';
import { RasterError } from '@/services/raster/RasterError';
import type { Raster, RasterFormat, SheetRequest } from '@/types/raster';

import { drawnPoints } from './drawnPoints';

const MIME_TYPES = { png: 'image/png', jpg: 'image/jpeg' } as const;
const JPEG_QUALITY = 0.92;
/** A PNG past this is a photo, not a drawing. It becomes a JPEG, so that its plan can still be sent. */
const LARGEST_PNG_BYTES = 6 * MEGABYTE;

async function encode(canvas: HTMLCanvasElement, format: RasterFormat): Promise<Blob> {
  const blob = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, MIME_TYPES[format], JPEG_QUALITY));
  if (!blob) throw new RasterError('stopped');
  return blob;
}

export async function drawSheet(
  size: Size,
  { format, findsInk }: SheetRequest,
  draw: (pen: CanvasRenderingContext2D) => void | Promise<void>,
): Promise<Raster> {
  const [width, height] = [size.width, size.height].map((side) => Math.max(1, Math.round(side)));
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  try {
    // This keeps it off the GPU, whose textures are smaller than some imports.
    const pen = canvas.getContext('2d', { willReadFrequently: true });
    if (!pen) throw new RasterError('stopped');
    await draw(pen);
    let blob = await encode(canvas, format);
    if (format === 'png' && blob.size > LARGEST_PNG_BYTES) blob = await encode(canvas, 'jpg');
    return {
      bytes: new Uint8Array(await blob.arrayBuffer()),
      width,
      height,
      ink: findsInk ? drawnPoints(canvas) : undefined,
    };
  } finally {
    // Safari counts a canvas against a fixed allowance until it is emptied.
    canvas.width = 0;
  }
}
