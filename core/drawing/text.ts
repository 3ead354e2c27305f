/** The room that text takes, estimated without a font so that every reader lays it out alike. */
import { boxOf } from '@/core/geometry/box';
import { advance, fromHeading, leftOf, headingOf } from '@/core/geometry/vector';
import type { Box, Point } from '@/types/geometry';

import type { Label } from './displayList';

export const LINE_HEIGHT_EM = 1.3;

/** Lines of text, and the ground that they cover. */
export interface Lettering {
  /** Only a length has a `tone`. All else is in the plain ink. */
  labels: (Omit<Label, 'color'> & { tone?: 'plain' | 'faint' })[];
  frame: Point[];
  box: Box;
}

const OWN_EMS = new Map([
  ...[...` .,:;'"!|ijlt1/²`].map((character) => [character, 0.35] as const),
  ...[...'mwMW'].map((character) => [character, 0.92] as const),
]);
const FIRST_FULL_WIDTH = '\u2e80';

const emsOf = (character: string): number => OWN_EMS.get(character) ?? (character >= FIRST_FULL_WIDTH ? 1.1 : 0.63);

export function textWidthPx(text: string, sizePx: number): number {
  let ems = 0;
  for (const character of text) ems += emsOf(character);
  return ems * sizePx;
}

/** The text, cut short with an ellipsis where it is wider than `widthPx`. */
export function shortened(text: string, sizePx: number, widthPx: number): string {
  if (textWidthPx(text, sizePx) <= widthPx) return text;
  let kept = '';
  for (const character of text) {
    if (textWidthPx(`${kept}${character}…`, sizePx) > widthPx) break;
    kept += character;
  }
  return `${kept.trimEnd()}…`;
}

/** Breaks text into lines: at its own line ends, between words, and within a word that is too long by itself. */
export function wrapped(text: string, sizePx: number, widthPx: number): string[] {
  return text.split(/\r?\n/).flatMap((paragraph) => {
    const lines: string[] = [];
    let line = '';
    for (const character of paragraph) {
      if (character !== ' ' && textWidthPx(line + character, sizePx) > widthPx) {
        const cut = line.lastIndexOf(' ') + 1 || line.length;
        lines.push(line.slice(0, cut));
        line = line.slice(cut);
      }
      line += character;
    }
    return [...lines, line].map((each) => each.trim());
  });
}

/** The angle of text along a direction. It reads from the bottom or from the right, as on an architect's sheet. */
export const readableAngle = (direction: Point): number => ((headingOf(direction) + 90.5) % 180) - 90.5;

/** A turned rectangle, clockwise. */
export function frameAround({ x, y }: Point, width: number, height: number, angle: number): Point[] {
  const along = fromHeading(angle);
  const [ax, ay, bx, by] = [
    (along.x * width) / 2,
    (along.y * width) / 2,
    (-along.y * height) / 2,
    (along.x * height) / 2,
  ];
  return [
    { x: x - ax - bx, y: y - ay - by },
    { x: x + ax - bx, y: y + ay - by },
    { x: x + ax + bx, y: y + ay + by },
    { x: x - ax + bx, y: y - ay + by },
  ];
}

/** Lines of one size, one under the other. Without `heightPx` it is just as high as they are. */
export interface TextBlock {
  lines: Pick<Lettering['labels'][number], 'text' | 'bold' | 'tone'>[];
  sizePx: number;
  widthPx: number;
  heightPx?: number;
}

/** A block of text centred on a point. */
export function stacked(
  { lines, sizePx, widthPx, heightPx }: TextBlock,
  at: Point,
  angle: number,
  mmPerPx: number,
): Lettering {
  const linePx = sizePx * LINE_HEIGHT_EM;
  const up = leftOf(fromHeading(angle));
  const frame = frameAround(at, widthPx * mmPerPx, (heightPx ?? lines.length * linePx) * mmPerPx, angle);
  const labels = lines.map(({ text, bold, tone }, i) => {
    const rise = ((lines.length - 1) / 2 - i) * linePx * mmPerPx;
    return { text, bold, tone, at: advance(at, up, rise), angle, sizePx };
  });
  return { labels: labels.filter(({ text }) => text), frame, box: boxOf(frame) };
}
