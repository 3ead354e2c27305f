/** A run's lengths, known by the wall ends that they run between. They so outlive a free end that becomes a corner. */
import { boxAround, growBox, joinAll } from '@/core/geometry/box';
import { locate } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { distance } from '@/core/geometry/vector';
import { figureBetween, isOverruled, measuredNear, presentFigure } from '@/core/plan/measured/figures';
import { isPresent, roomsNear } from '@/core/plan/rooms/shape';
import { MITRE_REACH, SIDES, wallBox, wallsById, type Side } from '@/core/plan/walls/bodies';
import { tapeEnd, turningSide } from '@/core/plan/walls/insideFaces';
import { ENDS, hostsOf, otherEnd, TOUCH_MM, type End } from '@/core/plan/walls/junctions';
import { boundsRoom, insideSideOf, isAsStored } from '@/core/plan/walls/looseRuns';
import { opposite } from '@/core/plan/walls/network';
import type { Point } from '@/types/geometry';
import type { Floor, Measured, Wall } from '@/types/plan';

/** One end of one face, as the wall is stored. */
export interface Corner {
  wallId: string;
  side: Side;
  end: End;
}

export interface Tape {
  figure: Measured;
  /** For its `a` and its `b`. Null where that is on no corner of the run, and stays where it is. */
  corners: (Corner | null)[];
  /** A rough length is kept if it can be, and is not stored. An overruled one only goes along. */
  rank: 'measured' | 'rough' | 'overruled';
}

/** The corner on one side and at one end of a run's wall. */
export const cornerOf = (floor: Floor, wall: Wall, side: Side, end: End): Corner =>
  isAsStored(floor, wall)
    ? { wallId: wall.id, side, end }
    : { wallId: wall.id, side: opposite(side), end: otherEnd(end) };

export function pointOf(floor: Floor, { wallId, side, end }: Corner): Point | undefined {
  const wall = wallsById(floor.walls).get(wallId);
  return wall && tapeEnd(floor, wall, side, end);
}

/** A deleted wall leaves its neighbours reaching to its centre line. Their lengths still end at the room's corner. */
function oldRoomCorner(floor: Floor, { wallId, side, end }: Corner): Point | null {
  const wall = wallsById(floor.walls).get(wallId);
  if (!wall || hostsOf(floor.walls, wall, end).length) return null;
  const corners = roomsNear(floor.rooms, boxAround(wall[end], 2 * wall.thickness))
    .filter((room) => !isPresent(room))
    .flatMap(({ polygon }) => polygon.map(({ x, y }) => ({ x, y })))
    .filter((corner) => Math.abs(locate(wall, corner).left - (side * wall.thickness) / 2) <= TOUCH_MM);
  return lowest(corners, (corner) => distance(corner, wall[end]), MITRE_REACH * wall.thickness);
}

/** Where a length of the run ends before the new wall is drawn. */
export const shownPoint = (floor: Floor, corner: Corner): Point | undefined =>
  oldRoomCorner(floor, corner) ?? pointOf(floor, corner);

/** A curve's figure runs with the open floor on its right. */
const withFloorOnRight = (figure: Measured, [first]: Tape['corners']): Measured =>
  first && ['rise', 'arc'].includes(figure.kind) && first.side > 0 === (first.end === 'start')
    ? figureBetween(figure.b, figure.a, figure.mm, figure.kind)
    : figure;

/** The figure between its corners as they now are. */
export function figureOf(floor: Floor, { figure, corners }: Tape): Measured {
  const [a, b] = [figure.a, figure.b].map((was, i) => (corners[i] && pointOf(floor, corners[i])) ?? was);
  return withFloorOnRight({ ...figure, a, b }, corners);
}

/** The length of a run's wall along one side, and an arc's rise, as they stand. */
export function tapesAlong(floor: Floor, wall: Wall, side: Side): Tape[] {
  const corners = ENDS.map((end) => cornerOf(floor, wall, side, end));
  const [a, b] = corners.map((corner, i) => shownPoint(floor, corner) ?? wall[ENDS[i]]);
  const [span, rise] = [figureBetween(a, b, distance(a, b)), figureBetween(a, b, 0, 'rise')];
  const figures = wall.bulge ? [span, { ...rise, mm: presentFigure(floor, withFloorOnRight(rise, corners)) }] : [span];
  return figures.map((figure) => ({ figure, corners, rank: 'rough' }));
}

/** The stored figures that end on a run's corners, oldest first. Those of a room that the run starts from are not its own. */
function storedTapes(floor: Floor, run: readonly Wall[]): Tape[] {
  const all = run.flatMap((wall, i) =>
    SIDES.flatMap((side) =>
      ENDS.map((end) => {
        const corner = cornerOf(floor, wall, side, end);
        const isTip = i === (end === 'start' ? 0 : run.length - 1);
        const points = [oldRoomCorner(floor, corner) ?? [], pointOf(floor, corner) ?? []].flat();
        return { corner, points, isJoinedTip: isTip && hostsOf(floor.walls, wall, end).length > 0 };
      }),
    ),
  );
  const reach = joinAll(run.map((wall) => growBox(wallBox(wall), MITRE_REACH * wall.thickness)));
  const near = new Set(measuredNear(floor.measured, reach));
  return floor.measured.flatMap((figure): Tape[] => {
    if (!near.has(figure) || figure.onZone) return [];
    const [atA, atB] = [figure.a, figure.b].map((at) =>
      all.filter(({ points }) => points.some((point) => distance(point, at) <= TOUCH_MM)),
    );
    const own = atA.find((a) => atB.some((b) => b.corner.wallId === a.corner.wallId))?.corner.wallId;
    if (!own && [...atA, ...atB].every(({ isJoinedTip }) => isJoinedTip)) return [];
    const corners = [atA, atB].map(
      (at) => (at.find(({ corner }) => corner.wallId === own) ?? at.at(0))?.corner ?? null,
    );
    return [{ figure, corners, rank: isOverruled(floor, figure) ? 'overruled' : 'measured' }];
  });
}

/** The side of a run on which a room stands or stood. Its lengths stay on their faces whatever is drawn next. */
function roomSideOf(floor: Floor, run: readonly Wall[]): Side | undefined {
  const hasOldCorner = (side: Side): boolean =>
    run.some((wall) => ENDS.some((end) => oldRoomCorner(floor, cornerOf(floor, wall, side, end))));
  return (
    SIDES.find(hasOldCorner) ?? (run.some((wall) => boundsRoom(floor, wall)) ? insideOfRun(floor, run) : undefined)
  );
}

function insideOfRun(floor: Floor, [first]: readonly Wall[]): Side {
  const side = insideSideOf(floor, wallsById(floor.walls).get(first.id) ?? first);
  return isAsStored(floor, first) ? side : opposite(side);
}

/** The side of a run that shows its lengths. */
export const shownSide = (floor: Floor, run: readonly Wall[], isOutside: boolean): Side =>
  roomSideOf(floor, run) ?? (isOutside ? opposite(insideOfRun(floor, run)) : insideOfRun(floor, run));

/**
 * Every length of a standing run, on the faces where it belongs once `side` is the one that is measured. A length
 * that was taken inside stays inside, also where the inside turns out to be the other side.
 */
export function tapesOf(floor: Floor, run: readonly Wall[], side: Side, isOutside: boolean): Tape[] {
  if (!run.length) return [];
  const shown = shownSide(floor, run, isOutside);
  const stored = storedTapes(floor, run);
  const isTyped = ({ figure, corners }: Tape): boolean =>
    stored.some(
      (tape) =>
        tape.rank === 'measured' &&
        tape.figure.kind === figure.kind &&
        tape.corners.every((corner) => corner?.wallId === corners[0]?.wallId),
    );
  const tapes = [...stored, ...run.flatMap((wall) => tapesAlong(floor, wall, shown)).filter((tape) => !isTyped(tape))];
  if (roomSideOf(floor, run)) return tapes;

  // A straight run has had no inside so far, so its lengths go to the measured side from wherever they are.
  const turns = turningSide(run) !== null;
  const changesSide = (corner: Corner | null): boolean =>
    turns
      ? shown !== side
      : run.some((wall) => wall.id === corner?.wallId && cornerOf(floor, wall, side, 'end').side !== corner.side);
  return tapes.map((tape) =>
    tape.corners.every((corner) => corner && changesSide(corner))
      ? { ...tape, corners: tape.corners.map((corner) => corner && { ...corner, side: opposite(corner.side) }) }
      : tape,
  );
}
