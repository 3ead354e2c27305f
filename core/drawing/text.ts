/** The room that text takes, estimated without a font so that every reader lays it out alike. */
import { add, headingOf, rotate } from '@/core/geometry/vector';
import type { Box, Point } from '@/types/geometry';

import type { Label } from './displayList';

export const LINE_HEIGHT_EM = 1.3;

/** Lines of text, and the ground that they cover. */
export interface Lettering {
  labels: Omit<Label, 'color'>[];
  frame: Point[];
  box: Box;
}

const NARROW = /[ .,:;'"!|ijlt1/²]/;
const WIDE = /[mwMW]/;
const FIRST_FULL_WIDTH_CODE = 0x2e80;

function emsOf(character: string): number {
  if ((character.codePointAt(0) ?? 0) >= FIRST_FULL_WIDTH_CODE) return 1.1;
  if (NARROW.test(character)) return 0.35;
  return WIDE.test(character) ? 0.92 : 0.63;
}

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
export const frameAround = (centre: Point, width: number, height: number, angle: number): Point[] =>
  [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([x, y]) => add(centre, rotate({ x: (x * width) / 2, y: (y * height) / 2 }, angle)));
