/** The plan file's constants and limits, and the pace of saving. */

export const MEGABYTE = 1024 * 1024;

export const SCHEMA_VERSION = 2;
export const PLAN_FILE = { extension: 'floorplan', mimeType: 'application/octet-stream' } as const;

export const FILE_LIMITS = {
  /** The zip, and equally all that it unpacks to. */
  totalBytes: 300 * MEGABYTE,
  drawingBytes: 48 * MEGABYTE,
  imageBytes: 50 * MEGABYTE,
  imagePixels: 100_000_000,
  floors: 1000,
  seats: 1000,
} as const;

export const SAVE_DELAY_MS = 300;
export const SAVE_RETRY_MS = 2000;
/** A save that has not ended by then is reported like one that failed. */
export const SAVE_PATIENCE_MS = 4000;
/** How long the app waits for one stored item before it carries on without it. */
export const READ_PATIENCE_MS = 3000;
/** How long the rasteriser keeps a PDF open, and a device its web view, after the last job. */
export const RASTER_IDLE_MS = 15_000;

export const IMPORT_LIMITS = {
  pdfBytes: 200 * MEGABYTE,
  pdfPages: 200,
  /** The stored picture's long side: what every tablet's graphics and web view can hold. */
  storedSidePx: 4096,
} as const;
