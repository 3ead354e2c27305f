/** Traces the free floor between wall bodies, and gives its edges back as exact lines and arcs. */

import { boxAround, boxHolds, boxOf, growBox } from '@/core/geometry/box';
import { uncovered } from '@/core/geometry/clip';
import { arcOf, bulgeTowards, curveLength, line, locate, pointAlong } from '@/core/geometry/curve';
import { meetCurves } from '@/core/geometry/meet';
import { dropStraightCorners, encloses, fromTopLeft, growRing, shoelace } from '@/core/geometry/polygon';
import { roundRing } from '@/core/geometry/roundRing';
import { lowest, spatialSearch } from '@/core/geometry/spatial';
import { distance, midpoint, roundMm, roundPoint, samePoint } from '@/core/geometry/vector';
import { solidNear, wallBox, wallsNear } from '@/core/plan/walls/bodies';
import type { Box, Curve, Point, Vertex } from '@/types/geometry';
import type { Wall } from '@/types/plan';

/** Bodies grow by this much for the trace, so that gaps of up to 2 mm close. The outline then grows back. */
const WELD_MM = 1.125;
const CLIPPER_NOISE_MM = 0.15;
const ON_ARC_MM = 0.6;
const ARC_CORNER_MM = 3;
/** A slanted wall that was split at a whole millimetre kinks by up to this much, and is still one side. */
const STRAIGHT_MM = 0.75;
const SHARPEST_TIP = 100;
/** A longer arc has so short a chord that rounding its ends would move it. */
const LONGEST_SWEEP = 1.2 * Math.PI;

/** The floor lies to the right of every edge. */
export interface Space {
  polygon: Vertex[];
  holes: Vertex[][];
  /** It runs to the window's edge, so it may go on beyond. */
  cut: boolean;
}

/** The face of a curved wall: `left` of its centre line. */
interface CurvedFace {
  wall: Curve;
  left: number;
}

interface BoxedFace extends CurvedFace {
  box: Box;
}

function isOnCircle({ wall, left }: CurvedFace, point: Point): boolean {
  const { centre, radius, sweep } = arcOf(wall);
  return Math.abs(distance(point, centre) - radius - Math.sign(sweep) * left) <= ON_ARC_MM;
}

function isChordOf(face: CurvedFace, a: Point, b: Point): boolean {
  if (!isOnCircle(face, a) || !isOnCircle(face, b) || !isOnCircle(face, midpoint(a, b))) return false;
  const { along } = locate(face.wall, midpoint(a, b));
  return along >= -2 && along <= curveLength(face.wall) + 2;
}

const facesNear = spatialSearch(({ box }: BoxedFace) => box);

/** The curved face, if any, that each edge of a ring follows. Chords come in runs, so the last face is tried first. */
function facesUnder(points: Point[], faces: BoxedFace[]): (CurvedFace | undefined)[] {
  let last: CurvedFace | undefined;
  return points.map((point, i) => {
    const next = points[(i + 1) % points.length];
    if (!last || !isChordOf(last, point, next))
      last = facesNear(faces, boxAround(midpoint(point, next), ARC_CORNER_MM)).find((face) =>
        isChordOf(face, point, next),
      );
    return last;
  });
}

function arcVertices({ wall, left }: CurvedFace, start: Point, end: Point): Vertex[] {
  const from = locate(wall, start).along;
  const to = locate(wall, end).along;
  const middle = pointAlong(wall, (from + to) / 2, left);
  if (Math.abs(to - from) / arcOf(wall).radius > LONGEST_SWEEP) {
    return [...arcVertices({ wall, left }, start, middle), ...arcVertices({ wall, left }, middle, end)];
  }
  return [{ ...start, bulge: roundMm(bulgeTowards(roundPoint(start), roundPoint(end), middle)) }];
}

/** Chords meet a little off the corner that their arc makes. An arc that runs on smoothly ends where its wall does. */
function trueCorner(before: CurvedFace, after: CurvedFace, traced: Point): Point {
  const arcs = [before, after].filter(({ wall }) => wall.bulge);
  if (!arcs.length) return traced;
  const met = meetCurves(before.wall, before.left, after.wall, after.left, traced);
  const ends = arcs.flatMap(({ wall, left }) => [0, curveLength(wall)].map((along) => pointAlong(wall, along, left)));
  return [met, ...ends].find((point) => point && distance(point, traced) <= ARC_CORNER_MM) ?? traced;
}

/** Turns each run of chords along a curved wall back into an arc. */
function restoreArcs(points: Point[], faces: BoxedFace[]): Vertex[] {
  if (!faces.length) return points.map(({ x, y }) => ({ x, y, bulge: 0 }));
  const count = points.length;
  const under = facesUnder(points, faces);
  const starts = points.map((_, i) => i).filter((i) => !under[i] || under[i] !== under[(i + count - 1) % count]);
  if (starts.length < 2) return restoreArcs(points, []);
  const sideAt = (i: number): CurvedFace => under[i] ?? { wall: line(points[i], points[(i + 1) % count]), left: 0 };
  const corners = starts.map((i) => trueCorner(sideAt((i + count - 1) % count), sideAt(i), points[i]));
  return starts.flatMap((index, i) => {
    const face = under[index];
    return face ? arcVertices(face, corners[i], corners[(i + 1) % starts.length]) : [{ ...corners[i], bulge: 0 }];
  });
}

function exactRing(traced: Point[], curved: BoxedFace[]): Vertex[] {
  const corners = dropStraightCorners(fromTopLeft(traced), CLIPPER_NOISE_MM);
  if (corners.length < 3) return [];
  const points = growRing(corners, WELD_MM, SHARPEST_TIP);
  const faces = curved.length ? facesNear(curved, growBox(boxOf(points), 2)) : [];
  const ring = roundRing(
    dropStraightCorners(restoreArcs(points, faces), STRAIGHT_MM, (before, corner) => !before.bulge && !corner.bulge),
  );
  return fromTopLeft(ring.filter((vertex, i) => !samePoint(vertex, ring[(i + 1) % ring.length])));
}

interface Outline {
  points: Point[];
  box: Box;
  area: number;
  islands: Point[][];
}

const outlinesNear = spatialSearch(({ box }: Outline) => box);

const byTopLeft = ([a]: Vertex[], [b]: Vertex[]): number => a.y - b.y || a.x - b.x;

/** Every connected piece of free floor within a window, in reading order. Any over `largest` mm² is left out. */
export function traceSpaces(walls: readonly Wall[], window: Box, largest = Infinity): Space[] {
  const rings = uncovered(window, solidNear(walls, window, WELD_MM)).map((points): Outline => ({
    points,
    box: boxOf(points),
    area: shoelace(points),
    islands: [],
  }));
  const outlines = rings.filter(({ area }) => area > 0);
  for (const island of rings.filter(({ area }) => area < 0)) {
    const around = outlinesNear(outlines, island.box).filter(
      ({ box, points }) => boxHolds(box, island.box) && encloses(points, midpoint(island.points[0], island.points[1])),
    );
    lowest(around, ({ area }) => area)?.islands.push(island.points);
  }
  const curved = wallsNear(walls, window)
    .filter(({ bulge }) => bulge)
    .flatMap((wall) => [-1, 1].map((side) => ({ wall, left: (side * wall.thickness) / 2, box: wallBox(wall) })));
  const inner = growBox(window, -0.5);
  return outlines
    .filter(({ area, islands }) => islands.reduce((left, island) => left + shoelace(island), area) <= largest)
    .map(({ points, box, islands }) => ({
      polygon: exactRing(points, curved),
      holes: islands
        .map((island) => exactRing(island, curved))
        .filter((ring) => ring.length > 1)
        .sort(byTopLeft),
      cut: !boxHolds(inner, box),
    }))
    .filter(({ polygon }) => polygon.length > 1)
    .sort((a, b) => byTopLeft(a.polygon, b.polygon));
}
