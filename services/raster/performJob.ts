/** Runs a job where there is a DOM: in the browser, or in a device's web view. */
import type { Raster, RasterInputs, RasterJob } from '@/types/raster';

import { drawImage, openBitmap } from './painting/drawImage';
import type { drawPdf } from './painting/drawPdf';
import { openSvg } from './painting/drawSvg';
import { drawText } from './painting/drawText';
import type { openTiff } from './painting/drawTiff';
import { openWebp } from './painting/drawWebp';

/** The caller supplies the large readers: a browser loads them on demand, which a web view's bundle can't. */
interface Readers {
  drawPdf: typeof drawPdf;
  openTiff: typeof openTiff;
}

export async function performJob(job: RasterJob, inputs: RasterInputs, readers: Readers): Promise<Raster | number> {
  if (job.kind === 'text') return drawText(job.text, job.style);
  if (job.kind !== 'image') return readers.drawPdf(job, inputs);
  const open = job.decoder ? { svg: openSvg, webp: openWebp, tiff: readers.openTiff }[job.decoder] : openBitmap;
  return drawImage(await open(await inputs.source(), job.maxSidePx), job);
}
