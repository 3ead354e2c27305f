/** A device has neither a canvas nor WebAssembly, so it rasterises in a hidden web view. */
import type { Raster, RasterJob } from '@/types/raster';

import { viewLink } from './viewLink';

export function runJob(job: RasterJob, source: Uint8Array, signal?: AbortSignal): Promise<Raster | number> {
  signal?.addEventListener('abort', viewLink.stop);
  return viewLink.run(job, source).finally(() => signal?.removeEventListener('abort', viewLink.stop));
}
