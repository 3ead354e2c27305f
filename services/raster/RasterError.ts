/** A failure of the rasteriser whose cause is known. Only an error's message survives the way out of a web view. */
import type { RasterFault } from '@/types/raster';

export class RasterError extends Error {
  constructor(override readonly message: RasterFault) {
    super(message);
  }
}

/** For a reader that the browser could not fetch, which is no fault of the file. */
export function notLoaded(): never {
  throw new RasterError('unloaded');
}
