/** A picture made upright, opaque and small enough for a tablet. */
import type { ImageJob, Raster, RasterInputs } from '@/types/raster';

import { drawSheet } from './sheet';

export async function drawImage({ maxSidePx, format }: ImageJob, inputs: RasterInputs): Promise<Raster> {
  const bitmap = await createImageBitmap(new Blob([await inputs.source()]));
  const factor = Math.min(1, maxSidePx / Math.max(bitmap.width, bitmap.height));
  return drawSheet({ width: bitmap.width * factor, height: bitmap.height * factor }, format, (pen) => {
    const { width, height } = pen.canvas;
    pen.imageSmoothingQuality = 'high';
    pen.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    // Reducing fades a hairline into a transparent ground. Each coat doubles its cover, and leaves opaque pixels alone.
    for (let cover = factor; cover < 1; cover *= 2) pen.drawImage(pen.canvas, 0, 0);
    pen.globalCompositeOperation = 'destination-over';
    pen.fillStyle = 'white';
    pen.fillRect(0, 0, width, height);
  });
}
