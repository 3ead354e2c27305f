/** The walk from one point of a room to another, and the corners and necks that it passes. */
import { nearestOnRing } from '@/core/furniture/footprint';
import { memoByIdentity } from '@/core/geometry/memo';
import { lowest } from '@/core/geometry/spatial';
import { add, advance, cross, directionOf, distance, dot, midpoint, ORIGIN, sub } from '@/core/geometry/vector';
import { regionOf, roomHolds } from '@/core/plan/rooms/shape';
import type { Point } from '@/types/geometry';
import type { Room } from '@/types/plan';

/** The walk keeps this far from a corner or a door, where there is the room. */
const STAND_OFF_MM = 350;
const MOST_CORNERS = 40;
/** Cosines: a corner counts from a turn of 60°, and a walk goes round it from 45°. */
const SHARP = 0.5;
const ROUND = 0.71;

type Edge = readonly [Point, Point];

const edgesIn = memoByIdentity((room: Room): Edge[] =>
  regionOf(room).flatMap((ring) => ring.map((point, i): Edge => [point, ring[(i + 1) % ring.length]])),
);

/** How far a ray runs before it meets an edge. */
function runTo([a, b]: Edge, from: Point, direction: Point): number {
  const [span, offset] = [sub(b, a), sub(a, from)];
  const [run, share] = [cross(offset, span), cross(offset, direction)].map((part) => part / cross(direction, span));
  return run > 1 && share >= 0 && share <= 1 ? run : Infinity;
}

/** From a point in the room, or on its edge, to the next wall face. */
export const clearRun = (room: Room, from: Point, direction: Point): number =>
  edgesIn(room).reduce((least, edge) => Math.min(least, runTo(edge, from, direction)), Infinity);

export const standingOff = (room: Room, from: Point, direction: Point): Point =>
  advance(from, direction, Math.min(STAND_OFF_MM, clearRun(room, from, direction) / 2));

/** A corner that juts into the room. */
interface Corner {
  at: Point;
  /** Its two faces, carried on past it. */
  onward: [Point, Point];
  /** Where a walk passes it. */
  stop: Point;
}

const cornersOf = memoByIdentity((room: Room): Corner[] =>
  regionOf(room).flatMap((ring) => {
    let last: Point | null = null;
    return ring.flatMap((at, i): Corner[] => {
      const [before, after] = [ring[(i + ring.length - 1) % ring.length], ring[(i + 1) % ring.length]];
      const onward: [Point, Point] = [directionOf(before, at), directionOf(after, at)];
      // A curve has a corner at every chord, and needs only a few.
      const isOnCurve = last && distance(last, at) < STAND_OFF_MM && dot(...onward) < -ROUND;
      if (cross(...onward) < 1e-3 || isOnCurve) return [];
      last = at;
      return [{ at, onward, stop: standingOff(room, at, directionOf(ORIGIN, add(...onward))) }];
    });
  }),
);

/** The corners to go round, in order. Where no way is found the walk is straight. */
function cornersBetween(room: Room, from: Point, to: Point): Corner[] {
  const sees = (a: Point, b: Point): boolean => clearRun(room, a, directionOf(a, b)) >= distance(a, b);
  if (sees(from, to)) return [];
  const detour = ({ stop }: Corner): number => distance(from, stop) + distance(stop, to);
  const open = cornersOf(room)
    .filter(({ stop }) => roomHolds(room, stop))
    .sort((a, b) => detour(a) - detour(b))
    .slice(0, MOST_CORNERS)
    .map((corner) => ({
      way: [corner],
      corner,
      length: sees(from, corner.stop) ? distance(from, corner.stop) : Infinity,
    }));
  for (;;) {
    const nearest = lowest(open, ({ length, corner }) => length + distance(corner.stop, to));
    if (!nearest || sees(nearest.corner.stop, to)) return nearest?.way ?? [];
    open.splice(open.indexOf(nearest), 1);
    for (const next of open) {
      const length = nearest.length + distance(nearest.corner.stop, next.corner.stop);
      if (length < next.length && sees(nearest.corner.stop, next.corner.stop))
        Object.assign(next, { length, way: [...nearest.way, next.corner] });
    }
  }
}

export interface Walk {
  points: Point[];
  /** With the widths of the passages on either side. */
  bends: { at: Point; widths: number[] }[];
  /** The narrowest place that it goes through, if any is narrower than asked about. */
  neck: { at: Point; width: number } | null;
}

function neckOn(room: Room, points: readonly Point[], narrowerThan: number): Walk['neck'] {
  const chords = cornersOf(room).flatMap(({ at, onward }) =>
    edgesIn(room).flatMap((edge): Edge[] => {
      const facing = nearestOnRing(edge, at);
      const width = distance(at, facing);
      const isAcross = width > 1 && width < narrowerThan && onward.every((way) => dot(way, sub(facing, at)) > -1);
      return isAcross ? [[at, facing]] : [];
    }),
  );
  const crossed = chords.filter((chord) =>
    points.slice(1).some((to, i) => runTo(chord, points[i], directionOf(points[i], to)) <= distance(points[i], to)),
  );
  const chord = lowest(crossed, (each) => distance(...each));
  return chord && { at: midpoint(...chord), width: Math.round(distance(...chord)) };
}

export function walkAcross(room: Room, from: Point, to: Point, narrowerThan: number): Walk {
  const corners = cornersBetween(room, from, to);
  const points = [from, ...corners.map(({ stop }) => stop), to];
  const bends = corners.flatMap(({ at, onward, stop }, i) => {
    const isRounded = dot(directionOf(points[i], stop), directionOf(stop, points[i + 2])) < ROUND;
    const widths = onward.map((way) => Math.round(clearRun(room, at, way)));
    return isRounded && dot(...onward) > -SHARP ? [{ at: stop, widths }] : [];
  });
  return { points, bends, neck: neckOn(room, points, narrowerThan) };
}
