/** Runs a job where there is a DOM: in the browser, or in a device's web view. */
import type { Raster, RasterInputs, RasterJob } from '@/types/raster';

import { drawImage } from './drawImage';
import type { drawPdf } from './drawPdf';
import { drawText } from './drawText';

/** The caller supplies the PDF reader: a browser loads it on demand, which a web view's bundle can't. */
export function performJob(job: RasterJob, inputs: RasterInputs, readPdf: typeof drawPdf): Promise<Raster | number> {
  if (job.kind === 'text') return drawText(job.text, job.style);
  return job.kind === 'image' ? drawImage(job, inputs) : readPdf(job, inputs);
}
