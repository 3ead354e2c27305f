/** Shifts, turns or mirrors all that lies on a floor, or on a part lifted from one, as one rigid thing. */
import { locate, pointAlong } from '@/core/geometry/curve';
import { reversedRing } from '@/core/geometry/polygon';
import { add, rotate, roundMm, roundPoint, wrapDegrees } from '@/core/geometry/vector';
import { otherHinge, otherSide } from '@/core/plan/edits/openings/hanging';
import { wallsById } from '@/core/plan/walls/bodies';
import { turnedRound } from '@/core/plan/walls/insideFaces';
import type { Point, Vertex } from '@/types/geometry';
import type { Floor, Measured, Opening, Wall } from '@/types/plan';

/** Left and right swap first. Then comes a turn clockwise about the origin, and then the shift. */
interface Transform {
  isMirrored: boolean;
  degrees: 0 | 90;
  shift: Point;
}

export type Reorientation = 'turn' | 'mirror';

export const shiftBy = (shift: Point): Transform => ({ isMirrored: false, degrees: 0, shift });

/** A quarter turn clockwise, or a swap of left and right, that leaves `middle` where it is to the millimetre. */
export const reorientAbout = (how: Reorientation, middle: Point): Transform =>
  how === 'mirror'
    ? { isMirrored: true, degrees: 0, shift: { x: roundMm(2 * middle.x), y: 0 } }
    : { isMirrored: false, degrees: 90, shift: roundPoint({ x: middle.x + middle.y, y: middle.y - middle.x }) };

const exactly = ({ isMirrored, degrees, shift }: Transform, { x, y }: Point): Point =>
  add(rotate({ x: isMirrored ? -x : x, y }, degrees), shift);

export const transformPoint = (transform: Transform, point: Point): Point => roundPoint(exactly(transform, point));

/**
 * A wall of odd thickness has its faces on half millimetres, which read upwards. Both transforms reverse an axis into x,
 * so such a wall that ends up upright steps back by one millimetre, and its rooms read as they did.
 */
function withFacesAsRead(walls: Wall[]): Wall[] {
  const upright = walls.filter(({ start, end, bulge, taper }) => start.x === end.x && !bulge && !taper);
  const odd = new Set(upright.map(({ start }) => start.x));
  for (const { start, thickness } of upright) if (thickness % 2 === 0) odd.delete(start.x);
  const back = (point: Point): Point => (odd.has(point.x) ? { x: point.x - 1, y: point.y } : point);
  return odd.size ? walls.map((wall) => ({ ...wall, start: back(wall.start), end: back(wall.end) })) : walls;
}

/** A bay's or recess's walls keep their room on the right, so a mirror reverses them. */
const isReversedBy = ({ isMirrored }: Transform, wall: Wall): boolean => isMirrored && !!wall.feature && !wall.isSolid;

/** Everything but the underlay. Ids stay, and each door stays hung as it was in its room. */
export function transformed(floor: Floor, transform: Transform): Floor {
  const { isMirrored, degrees } = transform;
  const move = (point: Point): Point => transformPoint(transform, point);
  const bend = (bulge: number): number => (isMirrored ? 0 - bulge : bulge);
  const ring = (corners: Vertex[]): Vertex[] => {
    const moved = corners.map((corner) => ({ ...move(corner), bulge: bend(corner.bulge) }));
    return isMirrored ? reversedRing(moved) : moved;
  };

  const moved = floor.walls.map((wall) => {
    const now = { ...wall, start: move(wall.start), end: move(wall.end), bulge: bend(wall.bulge) };
    return isReversedBy(transform, wall) ? turnedRound(now) : now;
  });
  const walls = isMirrored || degrees ? withFacesAsRead(moved) : moved;

  const hung = (opening: Opening): Opening => {
    const [was, now] = [floor.walls, walls].map((each) => wallsById(each).get(opening.wallId));
    if (!was || !now) return opening;
    const { along } = locate(now, exactly(transform, pointAlong(was, opening.offsetAlongWall)));
    const { measured } = opening;
    return {
      ...(isReversedBy(transform, was) ? otherHinge(opening) : isMirrored ? otherSide(opening) : opening),
      offsetAlongWall: roundMm(along),
      ...(measured && { measured: { ...measured, from: move(measured.from) } }),
    };
  };
  const figure = (measured: Measured): Measured => {
    // A curve's figure runs with the open floor on its right.
    const isSwapped = isMirrored && (measured.kind === 'rise' || measured.kind === 'arc');
    const [a, b] = (isSwapped ? [measured.b, measured.a] : [measured.a, measured.b]).map(move);
    const heading = (isMirrored ? 180 - measured.heading : measured.heading) + degrees + (isSwapped ? 180 : 0);
    return { ...measured, a, b, heading: wrapDegrees(heading) };
  };
  return {
    ...floor,
    walls,
    rooms: floor.rooms.map((room) => ({ ...room, polygon: ring(room.polygon), holes: room.holes.map(ring) })),
    openings: floor.openings.map(hung),
    furniture: floor.furniture.map((piece) => ({
      ...piece,
      ...move(piece),
      rotation: wrapDegrees((isMirrored ? -piece.rotation : piece.rotation) + degrees),
      mirrored: piece.mirrored !== isMirrored,
    })),
    measurements: floor.measurements.map((line) => ({ ...line, a: move(line.a), b: move(line.b) })),
    notes: floor.notes.map((note) => ({ ...note, points: note.points.map(move) })),
    measured: floor.measured.map(figure),
  };
}
