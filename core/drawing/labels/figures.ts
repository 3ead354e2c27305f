/** How a side's length is written. */
import { boxHeight, boxOf, boxWidth } from '@/core/geometry/box';
import { curveLength } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { headingOf, rotate, sub } from '@/core/geometry/vector';
import { rectangleSides, regionOf, sidesOf } from '@/core/plan/rooms/shape';
import { faceLength } from '@/core/plan/walls/faces';
import { planLength } from '@/core/units/format';
import type { Curve } from '@/types/geometry';
import type { Room } from '@/types/plan';
import type { Units } from '@/types/settings';

import type { TitleLine } from './titleForms';

export const figureOf = (side: Curve, units: Units): TitleLine => ({
  text: planLength(faceLength(side), units),
  bold: false,
  tone: 'faint',
});

const byText = (width: string, depth: string): string => `${width.replace(/ m$/, '')} × ${depth}`;

/** "2.40 × 2.15 m", from a rectangle's width and depth. */
export function sizeLines(width: TitleLine, depth: TitleLine): TitleLine[] {
  return [{ text: byText(width.text, depth.text), bold: false, tone: 'faint' }];
}

/** A rectangle's width and depth. Any other shape gives its greatest, square to its walls: "max 6.88 × 4.85 m". */
export function roomSizeText(room: Room, units: Units): string {
  const sides = rectangleSides(room);
  if (sides) return byText(figureOf(sides.width, units).text, figureOf(sides.depth, units).text);
  const straight = sidesOf(room).filter(({ bulge }) => !bulge);
  const turnOf = ({ start, end }: Curve): number => ((headingOf(sub(end, start)) + 45) % 90) - 45;
  const squareLength = (side: Curve): number =>
    straight.reduce((sum, other) => sum + (Math.abs(turnOf(other) - turnOf(side)) < 0.1 ? curveLength(other) : 0), 0);
  const main = lowest(straight, (side) => -squareLength(side));
  const box = boxOf(regionOf(room)[0].map((corner) => rotate(corner, main ? -turnOf(main) : 0)));
  return `max ${byText(planLength(boxWidth(box), units), planLength(boxHeight(box), units))}`;
}
