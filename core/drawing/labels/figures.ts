/** How a side's length is written. */
import { boxHeight, boxOf, boxWidth } from '@/core/geometry/box';
import { curveLength } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { headingOf, rotate, sub } from '@/core/geometry/vector';
import { isMeasured, lengthOn } from '@/core/plan/measured/figures';
import { rectangleSides, regionOf, sidesOf } from '@/core/plan/rooms/shape';
import { faceLength } from '@/core/plan/walls/faces';
import { planLength } from '@/core/units/format';
import type { Curve } from '@/types/geometry';
import type { Floor, Room } from '@/types/plan';
import type { Units } from '@/types/settings';

import type { TitleLine } from './titleForms';

const ROUGH = { bold: false, tone: 'faint' } as const;
const MEASURED = { bold: true, tone: 'plain' } as const;

/** A side's length: strong where it was measured, and faint where it is rough. */
export const figureOf = (floor: Floor, side: Curve, room: Room | null, units: Units): TitleLine => ({
  text: planLength(lengthOn(floor, side, room), units),
  ...(isMeasured(floor, side, room) ? MEASURED : ROUGH),
});

const byText = (width: string, depth: string): string => `${width.replace(/ m$/, '')} × ${depth}`;

/** "2.40 × 2.15 m", from a rectangle's width and depth. It looks measured only if both are. */
export const sizeLine = (width: TitleLine, depth: TitleLine): TitleLine => ({
  text: byText(width.text, depth.text),
  ...(width.bold && depth.bold ? MEASURED : ROUGH),
});

/** A rectangle's width and depth. Any other shape gives its greatest, square to its walls: "max 6.88 × 4.85 m". */
export function roomSizeText(room: Room, units: Units): string {
  const sides = rectangleSides(room);
  if (sides) return byText(planLength(faceLength(sides.width), units), planLength(faceLength(sides.depth), units));
  const straight = sidesOf(room).filter(({ bulge }) => !bulge);
  const turnOf = ({ start, end }: Curve): number => ((headingOf(sub(end, start)) + 45) % 90) - 45;
  const squareLength = (side: Curve): number =>
    straight.reduce((sum, other) => sum + (Math.abs(turnOf(other) - turnOf(side)) < 0.1 ? curveLength(other) : 0), 0);
  const main = lowest(straight, (side) => -squareLength(side));
  const box = boxOf(regionOf(room)[0].map((corner) => rotate(corner, main ? -turnOf(main) : 0)));
  return `max ${byText(planLength(boxWidth(box), units), planLength(boxHeight(box), units))}`;
}
