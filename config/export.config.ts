/** Papers, scales and limits of an export. Lengths are millimetres on paper. */

export const PAPERS = {
  A4: { width: 210, height: 297 },
  A3: { width: 297, height: 420 },
  Letter: { width: 215.9, height: 279.4 },
  Legal: { width: 215.9, height: 355.6 },
} as const;

/** The title block needs the least; the most is the 200 inches that PDF readers accept. */
export const PAPER_SIDE = { min: 100, max: 5080 } as const;

export const PRINT_SCALES = [
  { ratio: 50, label: '1:50' },
  { ratio: 100, label: '1:100' },
  { ratio: 48, label: `1/4"=1'` },
  { ratio: 96, label: `1/8"=1'` },
] as const;

export const PAGE_MARGIN = 10;
export const TILE_OVERLAP = 10;
/** What a pixel of the display list becomes on paper: lengths are set in 7 point type. */
export const PAPER_MM_PER_PX = 0.225;

/** In characters. */
export const CAPTION_LENGTH = { title: 80, subtitle: 200 } as const;

export const MAX_PDF_PAGES = 200;
/** Each one opens the share sheet. */
export const MAX_JPG_FILES = 20;

export const JPG_LONG_SIDE_PX = 3600;
export const PDF_FILE = { extension: 'pdf', mimeType: 'application/pdf' } as const;
export const JPG_FILE = { extension: 'jpg', mimeType: 'image/jpeg' } as const;
