/** The one network of joins: walls are cut into stretches, which meet at junctions. */
import { WALL_THICKNESS } from '@/config/limits.config';
import { boxAround } from '@/core/geometry/box';
import { curveLength, locate, tangentAlong } from '@/core/geometry/curve';
import { memoByPair } from '@/core/geometry/memo';
import { cross, dot, headingOf } from '@/core/geometry/vector';
import { reachOf } from '@/core/plan/rooms/findRooms';
import type { Curve, Point } from '@/types/geometry';
import type { Floor, Room, Wall } from '@/types/plan';

import { armAt, faceOf, pointOnFace, SIDES, wallPart, wallsNear, type Side } from './bodies';
import { cornerFaces } from './corners';
import { cutsOf, rootOf, type Cut } from './cuts';
import { ENDS, isWithin, roomBeside, roomOfSolid, TOUCH_MM, type End } from './junctions';

/** The part of a stored wall from one junction to the next. */
export interface Stretch {
  wall: Wall;
  /** Its own part of that wall, running the same way. */
  body: Wall;
  arms: Record<End, Arm>;
  rooms: Record<Side, Room | null>;
}

/** A stretch as it leaves a junction. */
export interface Arm {
  stretch: Stretch;
  end: End;
  junction: Junction;
  direction: Point;
}

export interface Junction {
  /** Clockwise. A free end has one. */
  arms: Arm[];
}

export interface Network {
  stretches: Stretch[];
  junctions: Junction[];
  /** In order along each wall. */
  stretchesOf: Map<Wall, Stretch[]>;
  /** The stretches' bodies, for searching, and the way back from them. */
  bodies: Wall[];
  stretchWith: Map<Wall, Stretch>;
}

/** One face of a stretch. */
export interface StretchFace {
  stretch: Stretch;
  side: Side;
}

/** Walls within about 8° of each other carry on from one another, and make no corner. */
export const CARRIES_ON_SINE = 0.15;

export const carriesOn = (a: Point, b: Point): boolean => Math.abs(cross(a, b)) < CARRIES_ON_SINE;

export const opposite = (side: Side): Side => (side > 0 ? -1 : 1);

/** It parts nothing: it stands outdoors, or has one room on both sides. */
export const isLoose = ({ rooms }: Stretch): boolean => rooms[1] === rooms[-1];

export const isPartition = (stretch: Stretch): boolean =>
  !isLoose(stretch) && SIDES.every((side) => stretch.rooms[side]);

/** The face that follows an arm's own round its junction. At a free end that is the arm's other face. */
export function faceBeside(arm: Arm, side: Side): { arm: Arm; side: Side } {
  const { arms } = arm.junction;
  const isAnticlockwise = side > 0 === (arm.end === 'start');
  const next = arms[(arms.indexOf(arm) + (isAnticlockwise ? arms.length - 1 : 1)) % arms.length];
  return { arm: next, side: isAnticlockwise === (next.end === 'end') ? 1 : -1 };
}

/** A face that a chimney breast covers still belongs to that room. */
function roomAlong(floor: Floor, wall: Wall, body: Wall, side: Side): Room | null {
  if (wall.isSolid) return roomOfSolid(floor, wall);
  const length = curveLength(body);
  const probe = (share: number): Room | null => roomBeside(floor, body, share * length, side);
  const covered = (share: number): Room | null => {
    const point = pointOnFace(body, share * length, side, 2 * TOUCH_MM);
    const solid = wallsNear(floor.walls, boxAround(point, 0)).find((each) => each.isSolid && isWithin(each, point));
    return solid ? roomOfSolid(floor, solid) : null;
  };
  return probe(0.5) ?? probe(0.1) ?? probe(0.9) ?? covered(0.1) ?? covered(0.9);
}

/** A short stretch can lie wholly behind the wall that meets it. It faces the room that its neighbours face. */
function shareRooms(stretches: Stretch[]): void {
  for (const stretch of stretches) {
    if (curveLength(stretch.body) > WALL_THICKNESS.max) continue;
    for (const side of SIDES) {
      const [before, after] = ENDS.map((end) => faceBeside(stretch.arms[end], side)).map(
        (face) => face.arm.stretch.rooms[face.side],
      );
      if (before === after) stretch.rooms[side] ??= before;
    }
  }
}

function cutUp(floor: Floor, wall: Wall, cuts: Cut[], junctionAt: (cut: Cut) => Junction): Stretch[] {
  const length = curveLength(wall);
  return cuts.slice(1).map((to, i) => {
    const from = cuts[i];
    const body = from.along === 0 && to.along === length ? wall : wallPart(wall, from.along, to.along);
    const rooms = { 1: roomAlong(floor, wall, body, 1), [-1]: roomAlong(floor, wall, body, -1) };
    const stretch = { wall, body, rooms, arms: {} } as Stretch;
    ENDS.forEach((end, which) => {
      const junction = junctionAt(which ? to : from);
      stretch.arms[end] = { stretch, end, junction, direction: armAt(body, end).direction };
      junction.arms.push(stretch.arms[end]);
    });
    return stretch;
  });
}

/** The network of some of a floor's walls. Its other walls are ignored, so take all that touch the place of interest. */
export function networkOf(floor: Floor, walls: readonly Wall[]): Network {
  const junctions = new Map<Cut, Junction>();
  const junctionAt = (cut: Cut): Junction => {
    const junction = junctions.get(rootOf(cut)) ?? { arms: [] };
    junctions.set(rootOf(cut), junction);
    return junction;
  };
  const stretchesOf = new Map([...cutsOf(walls)].map(([wall, cuts]) => [wall, cutUp(floor, wall, cuts, junctionAt)]));
  for (const { arms } of junctions.values()) arms.sort((a, b) => headingOf(a.direction) - headingOf(b.direction));
  const stretches = [...stretchesOf.values()].flat();
  shareRooms(stretches);
  return {
    stretches,
    junctions: [...junctions.values()],
    stretchesOf,
    bodies: stretches.map(({ body }) => body),
    stretchWith: new Map(stretches.map((stretch) => [stretch.body, stretch])),
  };
}

/** Enough of the network to know every junction along some walls. */
export const networkAround = (floor: Floor, walls: readonly Wall[]): Network =>
  networkOf(floor, wallsNear(floor.walls, reachOf(walls, floor.walls)));

export const stretchesAlong = memoByPair(
  (floor: Floor, wall: Wall): Stretch[] => networkAround(floor, [wall]).stretchesOf.get(wall) ?? [],
);

/** The faces of a network that pass through a point: at a corner, the two that make it. */
export const stretchFacesAt = ({ bodies, stretchWith }: Network, point: Point): StretchFace[] =>
  cornerFaces(bodies, point).flatMap(({ wall, side }) => {
    const stretch = stretchWith.get(wall);
    return stretch ? [{ stretch, side }] : [];
  });

/** The arm at one end of a whole wall, given its stretches. */
export const endArm = (stretches: readonly Stretch[], end: End): Arm =>
  stretches[end === 'start' ? 0 : stretches.length - 1].arms[end];

/** The only side on which some stretches have rooms. Null for a partition or a wall outdoors. */
export function insideOf(stretches: readonly Stretch[]): Side | null {
  const sides = SIDES.filter((side) => stretches.some(({ rooms }) => rooms[side]));
  return sides.length === 1 ? sides[0] : null;
}

/** The faces of some stretches, by the room that each looks into. Null stands for outdoors. */
export function facesByRoom(stretches: Iterable<Stretch>): Map<Room | null, StretchFace[]> {
  const byRoom = new Map<Room | null, StretchFace[]>();
  for (const stretch of stretches) {
    for (const side of SIDES) {
      const faces = byRoom.get(stretch.rooms[side]) ?? [];
      byRoom.set(stretch.rooms[side], faces);
      faces.push({ stretch, side });
    }
  }
  return byRoom;
}

/** Whether a straight face makes up some of a room's side. */
export function liesAlong({ stretch: { body }, side }: StretchFace, roomSide: Curve): boolean {
  if (body.bulge || side * dot(tangentAlong(body, 0), tangentAlong(roomSide, 0)) > -0.99) return false;
  const face = faceOf(body, side);
  const [last, first] = (side > 0 ? ENDS : [...ENDS].reverse()).map((end) => locate(roomSide, face[end]));
  return (
    [first, last].every(({ left }) => Math.abs(left) <= TOUCH_MM) &&
    last.along > 0 &&
    first.along < curveLength(roomSide)
  );
}
