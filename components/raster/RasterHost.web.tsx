/** A browser rasterises in its own page and needs no web view. */
export const RasterHost = (): null => null;
