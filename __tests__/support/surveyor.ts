import fc from 'fast-check';

import { floorBounds } from '@/core/drawing/drawFloor';
import { layOutLabels } from '@/core/drawing/labels/layout';
import { lowest } from '@/core/geometry/spatial';
import { advance, distance, fromHeading } from '@/core/geometry/vector';
import { isMeasured, lengthOn } from '@/core/plan/measured/figures';
import { sidesOf } from '@/core/plan/rooms/shape';
import { faceLength } from '@/core/plan/walls/faces';
import { typeAngle, typeLength, typeRise } from '@/core/tools/walls/typedWall';

import { areasOf, floorWithWalls, hands } from './drawn';
import { strayEnds } from '../edits/floors';

/** The Wall tool in the hands of someone with a tape. */
export function surveyor(defaultWallMm = 100, walls = [], more = {}) {
  const pen = hands('wall', { floor: floorWithWalls(walls, more), settings: { defaultWallMm } });
  const { context } = pen;
  const enter = (how) => (value) => pen.apply(how(context.draft, value, context)).notice;
  const swipe = (from, to) => pen.drag([from.x, from.y], [to.x, to.y]);
  /** A short swipe, by default from the newest wall's end, and its length. */
  const wall = (heading, length, from = context.floor.walls.at(-1)?.end ?? { x: 0, y: 0 }) => {
    swipe(from, advance(from, fromHeading(heading), 600));
    return enter(typeLength)(length);
  };
  return {
    ...pen,
    swipe,
    wall,
    type: enter(typeLength),
    rise: enter(typeRise),
    angle: enter(typeAngle),
    finish: () => pen.apply({ draft: null }),
    freeEnd: (x, y) => lowest(strayEnds(context.floor), (end) => distance(end, { x, y })),
    areas: () => areasOf(context.floor),
    labels: () =>
      layOutLabels(context.floor, { units: 'imperial', mmPerPx: 2, window: floorBounds(context.floor) }).annotations,
  };
}

export const sorted = (numbers) => [...numbers].sort((a, b) => a - b);
export const sideLengths = (room) => sorted(sidesOf(room).map(faceLength));

/** The first room's sides that show as measured, each as it reads. */
export const measuredSides = (floor) =>
  sorted(
    sidesOf(floor.rooms[0])
      .filter((side) => isMeasured(floor, side, null))
      .map((side) => lengthOn(floor, side, null)),
  );

export const thicknesses = fc.constantFrom(100, 115, 240);
export const size = fc.integer({ min: 1500, max: 5000 });

export const coinFlips = fc.array(fc.boolean(), { minLength: 8, maxLength: 8 });
