/** Single-stroke capitals and digits, for the codes that belong to a symbol and so scale and export with it. */
import { SMOOTH } from './contour';
import type { Pen } from './pen';

const GLYPH = { width: 6, height: 8, aspect: 0.62, gap: 0.2 } as const;
const SUBSCRIPT = 0.6;

/** Strokes are separated by commas. A point is two digits, x and y, and `~` rounds the corner there. */
const STROKES: Record<string, string> = {
  A: '08 30 68,15 55',
  B: '04 00 30 50~ 54~ 34 04,34 64~ 68~ 38 08 04',
  C: '62 60~ 00~ 08~ 68~ 66',
  D: '08 00 20 60~ 68~ 28 08',
  E: '60 00 08 68,04 44',
  F: '60 00 08,04 44',
  G: '62 60~ 00~ 08~ 68~ 64 34',
  H: '00 08,60 68,04 64',
  I: '30 38,10 50,18 58',
  J: '50 54 58~ 08~ 05',
  K: '00 08,60 05,23 68',
  L: '00 08 68',
  M: '08 00 35 60 68',
  N: '08 00 68 60',
  O: '30 60~ 68~ 08~ 00~ 30',
  P: '08 00 30 60~ 65~ 35 05',
  Q: '30 60~ 68~ 08~ 00~ 30,35 68',
  R: '08 00 30 60~ 64~ 34 04,34 68',
  S: '62 60~ 00~ 04~ 64~ 68~ 08~ 06',
  T: '00 60,30 38',
  U: '00 04 08~ 68~ 64 60',
  V: '00 38 60',
  W: '00 18 33 58 60',
  X: '00 68,60 08',
  Y: '00 34 60,34 38',
  Z: '00 60 08 68',
  0: '30 50~ 58~ 18~ 10~ 30',
  1: '12 30 38',
  2: '02 00~ 60~ 63~ 35 08 68',
  3: '02 00~ 60~ 64~ 24,24 64~ 68~ 08~ 06',
  4: '48 40 06 66',
  5: '60 10 03 63~ 68~ 08~ 06',
  6: '50 00~ 08~ 68~ 63~ 03~ 05',
  7: '00 60 28',
  8: '34 04~ 00~ 60~ 64~ 04~ 08~ 68~ 64~ 34',
  9: '18 68~ 60~ 00~ 05~ 65~ 63',
  '#': '20 18,50 48,03 63,05 65',
};

/** Writes a code centred on a point, upright on the plan however the piece is turned or mirrored. */
export function letter(pen: Pen, cx: number, cy: number, height: number, code: string, subscript = ''): void {
  const glyphs = [...code, ...subscript].map((glyph, i) => ({
    glyph,
    size: i < code.length ? height : height * SUBSCRIPT,
  }));
  const width = glyphs.reduce((sum, { size }) => sum + size * (GLYPH.aspect + GLYPH.gap), 0);
  const line = pen.upright(cx, cy, width, height);
  let x = 0;
  for (const { glyph, size } of glyphs) {
    const box = line.part(x + (size * GLYPH.gap) / 2, (height - size) * 1.3, size * GLYPH.aspect, size);
    box.grid(GLYPH.width, GLYPH.height);
    for (const stroke of STROKES[glyph].split(',')) {
      const points = stroke.split(' ');
      box.lines.curve(
        points.flatMap((point) => [Number(point[0]), Number(point[1])]),
        points.map((point) => (point.endsWith('~') ? SMOOTH : 0)),
      );
    }
    x += size * (GLYPH.aspect + GLYPH.gap);
  }
}
