/** One line of text in the system's fonts. */
import type { LineStyle, Raster } from '@/types/raster';

import { drawSheet } from './sheet';

/** Room for stacked accents, and for glyphs that overhang their advance. */
const HEIGHT_EM = 1.6;
const MARGINS_EM = 0.2;

export function drawText(text: string, { sizePx, bold, color }: LineStyle): Promise<Raster> {
  const font = `${bold ? 600 : 400} ${sizePx}px system-ui, sans-serif`;
  const ruler = Object.assign(document.createElement('canvas').getContext('2d')!, { font });
  const size = { width: ruler.measureText(text).width + MARGINS_EM * sizePx, height: HEIGHT_EM * sizePx };
  return drawSheet(size, { format: 'png' }, (pen) => {
    Object.assign(pen, { font, fillStyle: color, textAlign: 'center', textBaseline: 'middle' });
    // The isolate lets the first letter decide the line's direction.
    pen.fillText(`\u2068${text}\u2069`, pen.canvas.width / 2, pen.canvas.height / 2);
  });
}
