/** What holds a network together: sides stay straight, joints stay shut, and straight walls would rather stay in line. */
import { curveLength, locate, tangentAlong } from '@/core/geometry/curve';
import { blend, minus, projected } from '@/core/geometry/linear';
import { cross, dot, leftOf } from '@/core/geometry/vector';
import { sidesOf } from '@/core/plan/rooms/shape';
import { faceOf, pointOnFace, SIDES } from '@/core/plan/walls/bodies';
import { crossesAt, facesThrough } from '@/core/plan/walls/corners';
import { sideOfFace } from '@/core/plan/walls/faces';
import { ENDS, isAlongside, standsBeside, wallsAround } from '@/core/plan/walls/junctions';
import {
  carriesOn,
  faceBeside,
  facesByRoom,
  isLoose,
  liesAlong,
  opposite,
  type Arm,
  type Junction,
  type StretchFace,
} from '@/core/plan/walls/network';
import type { Point } from '@/types/geometry';
import type { Wall } from '@/types/plan';

import { Freedom } from './freedom';
import type { Wish } from './wishes';

const FLUSH_MM = 2;
/** Whole-millimetre ends leave the parts of a slanted wall this far from parallel. */
const PARALLEL_SINE = 0.001;

interface Ties {
  /** Without these a room's side would break, or walls would come apart. */
  firm: Wish[];
  /** Walls that carry straight on past a junction, where they could part. */
  straight: Wish[];
}

function tieAcross(freedom: Freedom, arm: Arm, next: Arm, ties: Ties): void {
  const pairs = SIDES.map((side) => {
    const theirs = arm.end === next.end ? opposite(side) : side;
    const [own, other] = [faceOf(arm.stretch.body, side), faceOf(next.stretch.body, theirs)];
    const [normal, move] = freedom.faceMove({ stretch: next.stretch, side: theirs }, other[next.end]);
    const rooms = [arm.stretch.rooms[side], next.stretch.rooms[theirs]];
    return {
      wish: { equations: [minus(projected(freedom.endMove(arm, side), normal), move)], at: own[arm.end] },
      isFlush: Math.abs(locate(own, other[next.end]).left) <= FLUSH_MM,
      isAlike: !rooms[0] === !rooms[1],
      isOneSide: faceBeside(arm, side).arm === next && rooms.some(Boolean),
    };
  });
  const isRethickened = [arm, next].some(({ stretch }) => freedom.bases.has(stretch));
  const sides = pairs.filter(({ isOneSide, isFlush }) => isOneSide && isFlush);
  const flush = pairs.filter(({ isFlush }) => isFlush && !isRethickened);
  const mustHold =
    arm.junction.arms.every((other) => other === arm || other === next || isLoose(other.stretch)) ||
    pairs.some(({ isOneSide }) => isOneSide) ||
    [arm, next].some(({ stretch }) => isLoose(stretch));
  const holding = sides.length
    ? sides
    : mustHold && !isRethickened
      ? [flush[0] ?? pairs.find(({ isOneSide }) => isOneSide) ?? pairs[0]]
      : [];
  ties.firm.push(...holding.map(({ wish }) => wish));
  if (!holding.length)
    ties.straight.push(
      ...flush.filter(({ isAlike }) => isAlike || !flush.some((pair) => pair.isAlike)).map(({ wish }) => wish),
    );
}

export function tiesOf(freedom: Freedom, parted: ReadonlySet<Junction>): Ties {
  const ties: Ties = { firm: [], straight: [] };
  for (const junction of freedom.network.junctions.filter((each) => !parted.has(each))) {
    const shift = freedom.shiftOf(junction);
    const straight = junction.arms.filter(({ stretch }) => !stretch.wall.bulge);
    straight.forEach((arm, i) => {
      const { stretch, end, direction } = arm;
      const offset = freedom.offsetOf({ stretch, side: 1 });
      if (shift)
        ties.firm.push({
          equations: [minus(projected(shift, leftOf(tangentAlong(stretch.body, 0))), offset)],
          at: stretch.body[end],
        });
      const next = straight
        .slice(i + 1)
        .find((other) => carriesOn(direction, other.direction) && dot(direction, other.direction) < 0);
      if (next && !shift && !stretch.wall.isSolid && !next.stretch.wall.isSolid) tieAcross(freedom, arm, next, ties);
    });
  }
  return ties;
}

const movesAlike = (freedom: Freedom, first: StretchFace, second: StretchFace, at: Point): Wish => {
  const [[normal, move], [other, theirs]] = [first, second].map((face) => freedom.faceMove(face, at));
  const isParallel = Math.abs(cross(normal, other)) < PARALLEL_SINE;
  return { equations: isParallel ? [blend(move, 1, theirs, -Math.sign(dot(normal, other)))] : [], at };
};

/** Faces on one side of a room move alike, also where a jog that is buried in the wall lies between them. */
export function keepsSidesStraight(freedom: Freedom, parted: ReadonlySet<Junction>): Wish[] {
  return [...facesByRoom(freedom.network.stretches)].flatMap(([room, faces]) => {
    if (!room || faces.length <= room.polygon.length) return [];
    return sidesOf(room).flatMap((side) => {
      const behind = side.bulge ? [] : faces.filter((face) => liesAlong(face, side));
      const steps = behind.some(({ stretch }) => ENDS.some((end) => parted.has(stretch.arms[end].junction)));
      return steps ? [] : behind.slice(1).map((face) => movesAlike(freedom, behind[0], face, side.start));
    });
  });
}

/** Whether a solid lies with one side against a wall, as a boxed-in corner does. */
const isBoxedInBy = (solid: Wall, wall: Wall): boolean =>
  !!solid.isSolid &&
  !wall.bulge &&
  SIDES.some((side) => {
    const tip = faceOf(solid, side).end;
    return (
      facesThrough([wall], tip).length > 0 && isAlongside(wall, tip, 0) && !crossesAt(wall, tangentAlong(solid, 0), tip)
    );
  });

/** Walls that stand back to back, as the layers of one wall do, move together. */
export function keepsLayers(freedom: Freedom): Wish[] {
  const { stretches, bodies, stretchWith } = freedom.network;
  return stretches.flatMap((stretch) => {
    const { body, rooms } = stretch;
    if (body.bulge || (rooms[1] && rooms[-1] && !body.isSolid)) return [];
    return wallsAround(bodies, body).flatMap((other) => {
      const layer = (standsBeside(body, other) || isBoxedInBy(body, other)) && stretchWith.get(other);
      if (!layer) return [];
      const [side, theirs] = [sideOfFace(body, other), sideOfFace(other, body)];
      return movesAlike(
        freedom,
        { stretch, side },
        { stretch: layer, side: theirs },
        pointOnFace(body, curveLength(body) / 2, side),
      );
    });
  });
}
