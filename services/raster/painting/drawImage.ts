/** A picture made upright, opaque and small enough for a tablet. */
import type { ImageJob, Raster } from '@/types/raster';

import { drawSheet } from './sheet';

export interface Picture {
  image: ImageBitmap | HTMLImageElement;
  width: number;
  height: number;
  /** As in EXIF, where the decoder has not applied it. */
  orientation?: number;
}

/** For each orientation from 1 to 8, the matrix that turns the picture upright about its middle. */
const UPRIGHT = [
  [1, 0, 0, 1],
  [-1, 0, 0, 1],
  [-1, 0, 0, -1],
  [1, 0, 0, -1],
  [0, 1, 1, 0],
  [0, 1, -1, 0],
  [0, -1, -1, 0],
  [0, -1, 1, 0],
] as const;

/** With the browser's own decoders. */
export async function openBitmap(bytes: Uint8Array<ArrayBuffer>): Promise<Picture> {
  const image = await createImageBitmap(new Blob([bytes]));
  return { image, width: image.width, height: image.height };
}

export function drawImage({ image, orientation = 1, ...stored }: Picture, job: ImageJob): Promise<Raster> {
  const factor = Math.min(1, job.maxSidePx / Math.max(stored.width, stored.height));
  const [across, down] = [stored.width, stored.height].map((side) => Math.max(1, Math.round(side * factor)));
  const [a, b, c, d] = UPRIGHT[orientation - 1] ?? UPRIGHT[0];
  const [width, height] = a ? [across, down] : [down, across];
  return drawSheet({ width, height }, job, (pen) => {
    pen.imageSmoothingQuality = 'high';
    pen.setTransform(a, b, c, d, width / 2, height / 2);
    pen.drawImage(image, -across / 2, -down / 2, across, down);
    pen.resetTransform();
    if ('close' in image) image.close();
    // Reducing fades a hairline into a transparent ground. Each coat doubles its cover, and leaves opaque pixels alone.
    for (let cover = factor; cover < 1; cover *= 2) pen.drawImage(pen.canvas, 0, 0);
    pen.globalCompositeOperation = 'destination-over';
    pen.fillStyle = 'white';
    pen.fillRect(0, 0, width, height);
  });
}
