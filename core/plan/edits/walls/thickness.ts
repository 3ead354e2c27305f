/** Changes how thick walls are. An outer wall keeps its inside face, so the measured room stays as it is. */
import { boxAround } from '@/core/geometry/box';
import { curveLength, partOf, pointAlong, tangentAlong } from '@/core/geometry/curve';
import { leftOf, roundMm, roundPoint, scale, sub } from '@/core/geometry/vector';
import { pickById } from '@/core/plan/changes';
import { gapsLess, type Gap } from '@/core/plan/edits/openings/fitOpenings';
import { keptOnFaces } from '@/core/plan/edits/resize/contents';
import { networkOf } from '@/core/plan/edits/resize/rails';
import { settled } from '@/core/plan/gate';
import { claimSpace } from '@/core/plan/rooms/findRooms';
import { wallsNear } from '@/core/plan/walls/bodies';
import { isWithin, roomBeside, TOUCH_MM } from '@/core/plan/walls/junctions';
import type { Floor, Wall } from '@/types/plan';

import { offsetWalls, shiftWall } from './moveWalls';
import { reshapeWalls } from './reshape';
import { changedRooms, type Resized } from './resizeFace';
import { cutWall, stretchOf } from './splitJoin';

const PROBE_MM = 250;

function probesAlong(wall: Wall): number[] {
  const length = curveLength(wall);
  const count = Math.ceil(length / PROBE_MM) + 2;
  return Array.from({ length: count }, (_, i) => (length * (i + 0.5)) / count);
}

/** 1 where a wall has rooms on its left only, −1 on its right only, and 0 for any other wall. */
export function insideOf(floor: Floor, wall: Wall): number {
  const [hasLeft, hasRight] = [1, -1].map((side) =>
    probesAlong(wall).some((along) => roomBeside(floor, wall, along, side)),
  );
  return Number(hasLeft) - Number(hasRight);
}

/** A wall that backs onto another wall or a shaft also has rooms on one side only. */
function facesOutdoors(floor: Floor, wall: Wall): boolean {
  const inside = insideOf(floor, wall);
  const behind = probesAlong(wall).map((along) =>
    pointAlong(wall, along, -inside * (wall.thickness / 2 + 2 * TOUCH_MM)),
  );
  const open = behind.filter(
    (point) => !wallsNear(floor.walls, boxAround(point, TOUCH_MM)).some((other) => isWithin(other, point)),
  );
  return (
    inside !== 0 && open.length > behind.length / 4 && claimSpace(floor, open[Math.floor(open.length / 2)]) === null
  );
}

function thickened(floor: Floor, wall: Wall, thickness: number): Wall {
  const inside = insideOf(floor, wall);
  if (wall.bulge)
    return { ...wall, ...partOf(wall, 0, curveLength(wall), (inside * (wall.thickness - thickness)) / 2), thickness };
  // Faces on half millimetres read rounded, and it is the rounded face that must stay.
  const [was, now] = [wall.thickness, thickness].map((size) =>
    roundPoint(scale(leftOf(tangentAlong(wall, 0)), (inside * size) / 2)),
  );
  return { ...shiftWall(wall, sub(was, now)), thickness };
}

export function setThickness(floor: Floor, ids: readonly string[], thicknessMm: number): Floor {
  const thickness = roundMm(thicknessMm);
  const walls = pickById(floor.walls, ids).filter((wall) => wall.thickness !== thickness);
  const changes = offsetWalls(floor, new Map(walls.map((wall) => [wall, thickened(floor, wall, thickness)])));
  return { ...reshapeWalls(floor, changes), furniture: keptOnFaces(floor.furniture, changes) };
}

/** Also tells which rooms changed size by it. */
export function changeThickness(floor: Floor, ids: readonly string[], thicknessMm: number): Omit<Resized, 'face'> {
  const after = settled(floor, setThickness(floor, ids, thicknessMm));
  return { floor: after, changed: changedRooms(floor, after, null) ?? [] };
}

/** A wall that is a partition for part of its length is split there, so that only its outer part changes. */
export function setOuterThickness(floor: Floor, thicknessMm: number): Floor {
  const pieces = networkOf(floor).rails.flatMap((rail) => rail.pieces);
  const mixed = new Set(
    pieces.filter(({ wall, rooms }) => rooms.length === 1 && !insideOf(floor, wall)).map(({ wall }) => wall),
  );
  const split = [...mixed].reduce((rest, wall) => {
    const outer = pieces.filter((piece) => piece.wall === wall && piece.rooms.length === 1).map(stretchOf);
    const inner = gapsLess([[0, curveLength(wall)]], outer).filter(([from, to]) => to - from > wall.thickness);
    const parts: Gap[] = [...inner, ...gapsLess([[0, curveLength(wall)]], inner)];
    return wall.thickness === thicknessMm ? rest : cutWall(rest, wall, inner.length ? parts : outer);
  }, floor);
  return setThickness(
    split,
    split.walls.filter((wall) => facesOutdoors(split, wall)).map(({ id }) => id),
    thicknessMm,
  );
}
