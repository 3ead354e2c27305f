/** A browser rasterises in its own page. */
import type { Raster, RasterInputs, RasterJob } from '@/types/raster';

import { performJob } from './performJob';
import { notLoaded } from './RasterError';
import { bundledResource } from './resources';

export function runJob(job: RasterJob, source: Uint8Array, signal?: AbortSignal): Promise<Raster | number> {
  const inputs: RasterInputs = {
    // pdf.js takes over the buffer that it is given.
    source: async () => source.slice(),
    resource: async (name) => new Uint8Array(await (await fetch(bundledResource(name).uri)).arrayBuffer()),
    signal,
  };
  return performJob(job, inputs, {
    drawPdf: async (pdfJob) => (await import('./painting/drawPdf').catch(notLoaded)).drawPdf(pdfJob, inputs),
    openTiff: async (bytes) => (await import('./painting/drawTiff').catch(notLoaded)).openTiff(bytes),
  });
}
