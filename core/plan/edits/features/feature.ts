/** A bay, recess, projection or cut corner, as it is measured from inside its room. */
import { WALL_THICKNESS } from '@/config/limits.config';
import { curveLength, distanceTo, line, locate, meetLine, reversed, tangentAlong } from '@/core/geometry/curve';
import { memoByPair } from '@/core/geometry/memo';
import { lowest } from '@/core/geometry/spatial';
import {
  advance,
  cross,
  directionOf,
  distance,
  dot,
  intersectLines,
  leftOf,
  midpoint,
  roundMm,
  roundPoint,
  scale,
  sub,
} from '@/core/geometry/vector';
import { sidesOf } from '@/core/plan/rooms/shape';
import { outerSides, shellOf, wholeWallOf } from '@/core/plan/rooms/shell';
import { faceOf, pointOnFace, SIDES } from '@/core/plan/walls/bodies';
import { faceLength, wallsBehind } from '@/core/plan/walls/faces';
import { ENDS, roomBeside, roomOfSolid, TOUCH_MM, wallsAround } from '@/core/plan/walls/junctions';
import type { Curve, Point } from '@/types/geometry';
import type { Floor, Room, Wall, WallFeature } from '@/types/plan';

/** `remainder` is the distance from the wall's other corner, the right or bottom one. It follows from the others. */
export type FeatureSize = 'offset' | 'remainder' | 'width' | 'depth' | 'front';

/**
 * `offset` runs from the wall's left or top corner, and `front` is the width of the far face. A cut corner has its two
 * setbacks as `width` and `depth`, and its own face as `front`.
 */
export type FeatureSizes = Record<Exclude<FeatureSize, 'remainder'>, number>;

export interface Feature {
  kind: Exclude<WallFeature, 'return' | 'pillar'>;
  room: Room;
  /** Where `offset` and `width` begin, and the way that they run. For a cut corner, that is the corner itself. */
  origin: Point;
  along: Point;
  /** The way that `depth` runs. */
  out: Point;
  /** The length of the whole wall, which a feature can't pass. */
  reach: number;
  sizes: FeatureSizes;
  isCurved: boolean;
  /** Those that stand for it now. */
  walls: Wall[];
}

export const sizeOf = ({ sizes, reach }: Feature, size: FeatureSize): number =>
  size === 'remainder' ? Math.max(0, reach - sizes.offset - sizes.width) : sizes[size];

const placeIn = ({ origin, along, out }: Feature, forward: number, outward: number): Point =>
  advance(advance(origin, along, forward), out, outward);

/** The corners of its outline, from the left or top: the two of its mouth, and between them those of its front. */
export function cornersOf(feature: Feature): Point[] {
  const { offset, width, depth, front } = feature.sizes;
  if (feature.kind === 'cut') return [placeIn(feature, width, 0), placeIn(feature, 0, depth)];
  const inset = Math.floor((width - front) / 2);
  const far = feature.isCurved
    ? []
    : [offset + inset, offset + inset + front].map((each) => placeIn(feature, each, depth));
  return [placeIn(feature, offset, 0), ...far, placeIn(feature, offset + width, 0)];
}

/** Whether its corners run as the room's outline does, with the floor on their right. */
export function runsClockwise({ kind, along, out }: Feature): boolean {
  return cross(along, out) < 0 === (kind !== 'projection');
}

/** A wall's frame, from its left or top corner. `side` has the room on its right. */
export function frameOn(side: Curve, kind: Feature['kind']): Pick<Feature, 'origin' | 'along' | 'out' | 'reach'> {
  const way = directionOf(side.start, side.end);
  const { start, end } = (Math.abs(way.x) >= Math.abs(way.y) ? way.x : way.y) > 0 ? side : reversed(side);
  return {
    origin: start,
    along: directionOf(start, end),
    out: scale(leftOf(way), kind === 'projection' ? -1 : 1),
    reach: roundMm(distance(start, end)),
  };
}

function sized(frame: ReturnType<typeof frameOn>, mouth: Point[], front: Point[]): FeatureSizes {
  const [from, to] = mouth.map((point) => roundMm(dot(sub(point, frame.origin), frame.along))).sort((a, b) => a - b);
  const depth = roundMm(dot(sub(midpoint(front[0], front[1]), frame.origin), frame.out));
  return { offset: Math.max(0, from), width: to - from, depth, front: roundMm(distance(front[0], front[1])) };
}

function projectionOf(floor: Floor, wall: Wall): Feature | null {
  const room = roomOfSolid(floor, wall);
  const sides = room
    ? sidesOf(shellOf(floor, room)).filter(
        (side) => !side.bulge && Math.abs(dot(tangentAlong(side, 0), tangentAlong(wall, 0))) < 0.2,
      )
    : [];
  const host = lowest(sides, (side) => distanceTo(side, wall.start), WALL_THICKNESS.max);
  const whole = room && host && wholeWallOf(floor, room, host);
  if (!room || !whole) return null;
  const frame = frameOn(whole, 'projection');
  const tip = SIDES.map((side) => roundPoint(faceOf(wall, side).end));
  return { kind: 'projection', room, ...frame, sizes: sized(frame, tip, tip), isCurved: false, walls: [wall] };
}

const taggedBehind = (floor: Floor, side: Curve, tag: WallFeature): Wall[] =>
  wallsBehind(floor.walls, side).filter(({ feature }) => feature === tag);

function cutOf(room: Room, [before, front, after]: Curve[], walls: Wall[]): Feature | null {
  const origin = intersectLines(before.start, tangentAlong(before, 0), after.start, tangentAlong(after, 0));
  if (!origin || before.bulge || after.bulge) return null;
  // The first setback is the one along the more level wall.
  const [first, second] =
    Math.abs(tangentAlong(before, 0).x) >= Math.abs(tangentAlong(after, 0).x)
      ? [reversed(before), after]
      : [after, reversed(before)];
  const [width, depth] = [first, second].map(({ start }) => roundMm(distance(origin, start)));
  const sizes = { offset: 0, width, depth, front: faceLength(front) };
  return {
    kind: 'cut',
    room,
    origin,
    along: tangentAlong(first, 0),
    out: tangentAlong(second, 0),
    reach: Infinity,
    sizes,
    isCurved: false,
    walls,
  };
}

/** A bay or recess, from the room's side along its front. */
function alcoveOf(floor: Floor, room: Room, kind: 'bay' | 'recess', sideAt: (step: number) => Curve): Feature | null {
  const [front, reach] = [sideAt(0), sideAt(0).bulge ? 1 : 2];
  const heading = directionOf(front.start, front.end);
  const flanks = [sideAt(-reach), sideAt(reach)].filter(
    (side) =>
      !side.bulge &&
      dot(tangentAlong(side, 0), heading) > 0.999 &&
      locate(line(front.start, front.end), side.start).left < 1,
  );
  const base = lowest(flanks, (side) => -locate(line(front.start, front.end), side.start).left);
  if (!base) return null;
  const mouth = front.bulge
    ? [front.start, front.end]
    : [-1, 1].flatMap((step) => meetLine(base, sideAt(step).start, tangentAlong(sideAt(step), 0)).map(roundPoint));
  if (mouth.length < 2) return null;
  const inLine = flanks.filter((side) => Math.abs(locate(base, side.start).left) <= TOUCH_MM);
  const ends = [
    ...mouth,
    ...inLine.flatMap((side) => ENDS.map((end) => (wholeWallOf(floor, room, side) ?? side)[end])),
  ];
  ends.sort((a, b) => dot(sub(a, b), heading));
  const frame = frameOn(line(ends[0], ends[ends.length - 1]), kind);
  const returns = front.bulge ? [] : [-1, 1].flatMap((step) => taggedBehind(floor, sideAt(step), 'return'));
  const sizes = sized(frame, mouth, [front.start, front.end]);
  const walls = [...taggedBehind(floor, front, kind), ...returns];
  return {
    kind,
    room,
    ...frame,
    sizes: front.bulge ? { ...sizes, depth: Math.abs(front.bulge) } : sizes,
    isCurved: !!front.bulge,
    walls,
  };
}

/** The feature that a wall belongs to. Null for a plain wall, and for one whose feature other edits have taken apart. */
export const featureOf = memoByPair((floor: Floor, wall: Wall): Feature | null => {
  if (!wall.feature || wall.feature === 'pillar') return null;
  if (wall.feature === 'projection') return projectionOf(floor, wall);
  const fronts =
    wall.feature === 'return'
      ? wallsAround(floor.walls, wall).filter(({ feature }) => feature === 'bay' || feature === 'recess')
      : [wall];
  const found = fronts.flatMap((front) => {
    // A feature's walls run with their room on the right.
    const inside = pointOnFace(front, curveLength(front) / 2, -1);
    const room = roomBeside(floor, front, curveLength(front) / 2, -1);
    const sides = room ? outerSides(shellOf(floor, room)) : [];
    const own = lowest(sides, (side) => distanceTo(side, inside), TOUCH_MM);
    if (!room || !own) return [];
    const sideAt = (step: number): Curve => sides[(sides.indexOf(own) + step + 2 * sides.length) % sides.length];
    const feature =
      front.feature === 'bay' || front.feature === 'recess'
        ? alcoveOf(floor, room, front.feature, sideAt)
        : cutOf(room, [-1, 0, 1].map(sideAt), taggedBehind(floor, own, 'cut'));
    return feature?.walls.includes(wall) ? feature : [];
  });
  return found.at(0) ?? null;
});
