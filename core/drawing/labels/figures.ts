/** How a side's length is written. */
import type { LabelStyle } from '@/core/drawing/view';
import { boxHeight, boxOf, boxWidth } from '@/core/geometry/box';
import { curveLength } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { headingOf, rotate, sub } from '@/core/geometry/vector';
import {
  figureOn,
  isOverruled,
  lengthOn,
  measuredOfRoom,
  presentFigure,
  roomOfFigure,
} from '@/core/plan/measured/figures';
import { rectangleSides, regionOf, sidesOf } from '@/core/plan/rooms/shape';
import { faceLength } from '@/core/plan/walls/faces';
import { lengthFieldText, planLength } from '@/core/units/format';
import type { Curve } from '@/types/geometry';
import type { Floor, Measured, Room } from '@/types/plan';
import type { Units } from '@/types/settings';

import type { TitleLine } from './titleForms';

const ROUGH = { bold: false, tone: 'faint' } as const;
const MEASURED = { bold: true, tone: 'plain' } as const;
const OVERRULED = { bold: true, tone: 'warning' } as const;

/** "measured 4.10 m", to the millimetre where it would otherwise read the same as what has overruled it. */
function measuredText(floor: Floor, measured: Measured, units: Units): string {
  const [was, now] = [measured.mm, presentFigure(floor, measured)].map((mm) => planLength(mm, units));
  return `measured ${was === now ? lengthFieldText(measured.mm, units) : was}`;
}

/**
 * A side's length: strong where it was measured, faint where it is rough, and a warning where a measurement has been
 * overruled. What was measured follows it, unless the room's title can say that. Paper carries no warnings.
 */
export function figureOf(floor: Floor, side: Curve, room: Room | null, { units, isPrint }: LabelStyle): TitleLine {
  const text = planLength(lengthOn(floor, side, room), units);
  const measured = figureOn(floor, side, room, side.bulge ? 'arc' : 'length');
  if (measured && !isOverruled(floor, measured)) return { text, ...MEASURED };
  if (!measured || isPrint) return { text, ...ROUGH };
  return { text: room?.labelVisible ? text : `${text}, ${measuredText(floor, measured, units)}`, ...OVERRULED };
}

/** A line for the title for each of a room's measurements that no longer holds. */
export function overruledLines(floor: Floor, room: Room, { units, isPrint }: LabelStyle): TitleLine[] {
  if (isPrint || !floor.measured.length) return [];
  return measuredOfRoom(floor, room)
    .filter((measured) => isOverruled(floor, measured) && roomOfFigure(floor, measured) === room)
    .map((measured) => {
      const text = measuredText(floor, measured, units);
      return { text: measured.kind === 'length' ? text : `${measured.kind} ${text}`, bold: false, tone: 'warning' };
    });
}

const byText = (width: string, depth: string): string => `${width.replace(/ m$/, '')} × ${depth}`;

/** "2.40 × 2.15 m", from a rectangle's width and depth. It looks measured only if both are. */
export function sizeLine(width: TitleLine, depth: TitleLine): TitleLine {
  const look = [OVERRULED, ROUGH].find(({ tone }) => tone === width.tone || tone === depth.tone) ?? MEASURED;
  return { text: byText(width.text, depth.text), ...look };
}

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
