/** What a wall selection means: its walls, the face whose length is shown, and the end that a typed length moves. */
import { roomCentre } from '@/core/drawing/annotations';
import { boxAround } from '@/core/geometry/box';
import { curveLength, curveMiddle, distanceTo, locate, pointAlong, tangentAlong } from '@/core/geometry/curve';
import { memoByPair } from '@/core/geometry/memo';
import { lowest } from '@/core/geometry/spatial';
import { clamp, leftOf, scale } from '@/core/geometry/vector';
import { pickById } from '@/core/plan/changes';
import { defaultMovingEnd } from '@/core/plan/edits/walls/faceEnds';
import { resizeFace, resizeRoom, type Resized } from '@/core/plan/edits/walls/resizeFace';
import { splitWall } from '@/core/plan/edits/walls/splitJoin';
import { changeThickness } from '@/core/plan/edits/walls/thickness';
import { isRefusal } from '@/core/plan/refusal';
import { roomArea } from '@/core/plan/rooms/areas';
import { rectangleSides, regionOf } from '@/core/plan/rooms/shape';
import { wallsNear } from '@/core/plan/walls/bodies';
import { faceLength, faceNear, sideNear, wallsBehind, type Face } from '@/core/plan/walls/faces';
import { otherEnd, type End } from '@/core/plan/walls/junctions';
import type { Mark, Outcome } from '@/core/tools/types';
import { areaLabel, lengthLabel } from '@/core/units/format';
import type { Selection } from '@/types/editor';
import type { Curve, Point } from '@/types/geometry';
import type { Floor, Room, Wall } from '@/types/plan';
import type { Units } from '@/types/settings';

interface WallChoice {
  walls: Wall[];
  /** Null where several walls are selected, or the wall is buried in others. */
  face: Face | null;
  movingEnd: End;
}

export const wallChoice = memoByPair((floor: Floor, { ids, near, wholeSide, flipped }: Selection): WallChoice => {
  const walls = pickById(floor.walls, ids);
  const wall = near ? lowest(walls, (each) => distanceTo(each, near)) : walls[0];
  if (!wall || (walls.length > 1 && !wholeSide)) return { walls, face: null, movingEnd: 'end' };
  const own = faceNear(floor, wall, near ?? curveMiddle(wall));
  const face = (wholeSide && own && sideNear(floor, curveMiddle(own), 2)) || own;
  const usual = face ? defaultMovingEnd(floor, face) : 'end';
  return { walls, face, movingEnd: flipped ? otherEnd(usual) : usual };
});

/** The nearest wall within reach of a finger. Where bodies overlap, the nearer centre line wins. */
export const wallUnder = (floor: Floor, at: Point, reach: number): Wall | null =>
  lowest(
    wallsNear(floor.walls, boxAround(at, reach)).filter((wall) => distanceTo(wall, at) - wall.thickness / 2 <= reach),
    (wall) => Math.max(0, distanceTo(wall, at) - wall.thickness / 2) + distanceTo(wall, at) / 1000,
  );

/** A face's length, over the place where the plan writes it, or `offMm` further from the wall. */
export function lengthTag(face: Curve, units: Units, offMm = 0): Extract<Mark, { kind: 'tag' }> {
  const middle = curveLength(face) / 2;
  const away = scale(leftOf(tangentAlong(face, middle)), -1);
  return {
    kind: 'tag',
    at: pointAlong(face, middle, -offMm),
    away,
    text: lengthLabel(faceLength(face), units),
    tone: 'accent',
  };
}

function sizeText(floor: Floor, room: Room, units: Units): string {
  const sides = rectangleSides(room);
  if (!sides) return areaLabel(roomArea(floor, room) ?? 0, units);
  return [sides.width, sides.depth].map((side) => lengthLabel(faceLength(side), units)).join(' × ');
}

/** A neighbour that had to change is highlighted with its new size. */
function resizedOutcome({ floor, changed }: Omit<Resized, 'face'>, units: Units): Outcome {
  const marks = changed.flatMap((room): Mark[] => [
    { kind: 'area', rings: regionOf(room), tone: 'warning' },
    { kind: 'tag', at: roomCentre(room), text: sizeText(floor, room, units), tone: 'warning' },
  ]);
  if (!changed.length) return { floor };
  const notice =
    changed.length > 1
      ? `${changed.length} other rooms changed size`
      : `${changed[0].name || 'The next room'} is now ${sizeText(floor, changed[0], units)}`;
  return { floor, marks, notice };
}

/** A typed length for the selected face. The same face is selected afterwards, also after an Undo. */
export function typedLength(floor: Floor, selection: Selection, lengthMm: number, units: Units): Outcome {
  const { face, movingEnd } = wallChoice(floor, selection);
  if (!face) return {};
  const resized = resizeFace(floor, face, lengthMm, movingEnd);
  if (isRefusal(resized)) return { floor: resized };
  const length = curveLength(resized.face);
  const fromFixed = Math.min(length, curveLength(face)) / 2;
  const near = pointAlong(resized.face, movingEnd === 'end' ? fromFixed : length - fromFixed, -5);
  const behind = wallsBehind(resized.floor.walls, resized.face);
  const walls = selection.wholeSide ? behind : [lowest(behind, (wall) => distanceTo(wall, near)) ?? []].flat();
  return { ...resizedOutcome(resized, units), selection: { ...selection, ids: walls.map(({ id }) => id), near } };
}

export function typedRoomSize(
  floor: Floor,
  room: Room,
  dimension: 'width' | 'depth',
  lengthMm: number,
  units: Units,
): Outcome {
  const resized = resizeRoom(floor, room, dimension, lengthMm);
  return isRefusal(resized) ? { floor: resized } : resizedOutcome(resized, units);
}

export const typedThickness = (floor: Floor, ids: readonly string[], mm: number, units: Units): Outcome =>
  resizedOutcome(changeThickness(floor, ids, mm), units);

/** The selection's point, kept on the same face of a wall that has turned or bent. */
export function followingFace(selection: Selection, wall: Wall, floor: Floor): Selection {
  const [now] = pickById(floor.walls, [wall.id]);
  if (!selection.near || !now) return selection;
  const { along, left } = locate(wall, selection.near);
  const share = clamp(along / curveLength(wall), 0, 1);
  return { ...selection, near: pointAlong(now, share * curveLength(now), (left * now.thickness) / wall.thickness) };
}

/** Splits a wall where it was tapped, and selects the part before the cut on the same face. */
export function splitSelected(floor: Floor, wall: Wall, near: Point): Outcome {
  const split = splitWall(floor, wall, near);
  if (isRefusal(split)) return { floor: split };
  const [part] = pickById(split.walls, [wall.id]);
  return {
    floor: split,
    selection: { kind: 'wall', ids: [part.id], near: pointAlong(part, curveLength(part) / 2, locate(wall, near).left) },
  };
}
