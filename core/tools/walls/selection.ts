/** What a wall selection means: its walls, the face whose length is shown, and the end that a typed length moves. */
import { WALL_THICKNESS } from '@/config/limits.config';
import { boxAround } from '@/core/geometry/box';
import { curveLength, curveMiddle, distanceTo, locate, pointAlong, tangentAlong } from '@/core/geometry/curve';
import { memoByPair } from '@/core/geometry/memo';
import { lowest } from '@/core/geometry/spatial';
import { clamp, directionOf, distance, dot, leftOf, midpoint, scale } from '@/core/geometry/vector';
import { pickById } from '@/core/plan/changes';
import { versionsOf, type Motion } from '@/core/plan/edits/carry/motion';
import type { Gap } from '@/core/plan/edits/openings/fitOpenings';
import { oppositeFigure, setLength, setOwnSide } from '@/core/plan/edits/rooms/surveying';
import { defaultMovingEnd } from '@/core/plan/edits/walls/faceEnds';
import { withoutTwins } from '@/core/plan/edits/walls/merge';
import { gapOf, isolate, splitWall } from '@/core/plan/edits/walls/splitJoin';
import { setThickness } from '@/core/plan/edits/walls/thickness';
import { measuredOfRoom, withoutFigures } from '@/core/plan/measured/figures';
import { isWallEdit, type Proposal } from '@/core/plan/proposal';
import { isRefusal, refuse } from '@/core/plan/refusal';
import { sidesOf } from '@/core/plan/rooms/shape';
import { widthAndDepthOf } from '@/core/plan/rooms/shell';
import { SIDES, wallBox, wallsNear } from '@/core/plan/walls/bodies';
import { faceLength, faceNear, type Face } from '@/core/plan/walls/faces';
import { inLineAt, isAlongside, otherEnd, type End } from '@/core/plan/walls/junctions';
import { isLoose, isPartition, stretchesAlong, type Stretch } from '@/core/plan/walls/network';
import type { Mark, Outcome } from '@/core/tools/types';
import { lengthFieldText, planLength } from '@/core/units/format';
import type { Selection } from '@/types/editor';
import type { Curve, Point } from '@/types/geometry';
import type { Floor, Room, Wall } from '@/types/plan';
import type { Units } from '@/types/settings';

interface WallChoice {
  /** What is highlighted. Of one tapped wall, that is the stretch between the same rooms as the tap. */
  walls: Wall[];
  /** Null where several walls are selected, or the wall is buried in others. */
  face: Face | null;
  movingEnd: End;
}

/** An outer wall is one stretch for as long as it is outer, and a partition for as long as it parts the same two rooms. */
function stretchNear(floor: Floor, wall: Wall, near: Point): Gap {
  const stretches = stretchesAlong(floor, wall);
  const roleOf = (stretch: Stretch): string =>
    SIDES.map((side) =>
      isPartition(stretch) ? stretch.rooms[side]?.id : !isLoose(stretch) && !!stretch.rooms[side],
    ).join();
  const visible = stretches.filter(({ body }) => curveLength(body) > wall.thickness);
  const tapped = lowest(visible, ({ body }) => distanceTo(body, near));
  if (!tapped || wall.bulge) return [0, curveLength(wall)];
  const others = visible.filter((stretch) => roleOf(stretch) !== roleOf(tapped)).map(gapOf);
  const [from, to] = gapOf(tapped);
  return [
    Math.max(0, ...others.map(([, end]) => end).filter((end) => end <= from + 1)),
    Math.min(curveLength(wall), ...others.map(([start]) => start).filter((start) => start >= to - 1)),
  ];
}

/** The floor with what is highlighted as walls of their own, ready to be moved, thickened or deleted. */
export const isolated = memoByPair((whole: Floor, { ids, near }: Selection): { floor: Floor; walls: Wall[] } => {
  const chosen = pickById(whole.walls, ids);
  if (chosen.length !== 1 || !near) return { floor: whole, walls: chosen };
  // Twins act as one.
  const floor = withoutTwins(whole, wallBox(chosen[0]));
  const inLine = wallsNear(floor.walls, wallBox(chosen[0])).filter((each) => inLineAt(each, chosen[0], near));
  const wall = floor === whole ? chosen[0] : (lowest(inLine, (each) => distanceTo(each, near)) ?? chosen[0]);
  const cut = isolate(floor, wall, stretchNear(floor, wall, near));
  return { floor: cut, walls: pickById(cut.walls, [wall.id]) };
});

export const wallChoice = memoByPair((floor: Floor, selection: Selection): WallChoice => {
  const { walls } = isolated(floor, selection);
  if (walls.length !== 1) return { walls, face: null, movingEnd: 'end' };
  const [stored] = pickById(floor.walls, selection.ids);
  const face = faceNear(floor, stored, selection.near ?? curveMiddle(stored));
  const usual = face ? defaultMovingEnd(floor, face) : 'end';
  return { walls, face, movingEnd: selection.flipped ? otherEnd(usual) : usual };
});

/** The nearest wall within reach of a finger. Where bodies overlap, the nearer centre line wins. */
export const wallUnder = (floor: Floor, at: Point, reach: number): Wall | null =>
  lowest(
    wallsNear(floor.walls, boxAround(at, reach)).filter((wall) => distanceTo(wall, at) - wall.thickness / 2 <= reach),
    (wall) => Math.max(0, distanceTo(wall, at) - wall.thickness / 2) + distanceTo(wall, at) / 1000,
  );

/** A face's length, over the place where the plan writes it, or `offMm` further from the wall. */
export function lengthTag(face: Curve, units: Units, offMm = 0, mm = faceLength(face)): Extract<Mark, { kind: 'tag' }> {
  const middle = curveLength(face) / 2;
  const away = scale(leftOf(tangentAlong(face, middle)), -1);
  return {
    kind: 'tag',
    at: pointAlong(face, middle, -offMm),
    away,
    text: planLength(mm, units),
    tone: 'accent',
  };
}

/** An edit of the selected wall, with the selection kept on the same face. `near` is a place on or beside that face. */
export function onSameFace(selection: Selection, proposal: Proposal, near = selection.near): Outcome {
  if (isRefusal(proposal) || !near || selection.ids.length > 1) return { floor: proposal };
  const { floor, motions } = isWallEdit(proposal) ? proposal : { floor: proposal, motions: [] };
  const point = motions.reduce((at, motion) => followBeside(motion, at, selection.ids[0]), near);
  const [same] = pickById(floor.walls, selection.ids);
  const isStillThere =
    same && isAlongside(same, point, 0) && distanceTo(same, point) <= same.thickness + WALL_THICKNESS.max / 2;
  const wall = isStillThere ? same : (wallUnder(floor, point, WALL_THICKNESS.max) ?? same);
  return { floor: proposal, selection: wall ? { ...selection, ids: [wall.id], near: point } : null };
}

/** Where a tap beside a wall goes, so that it stays beside the same face. */
function followBeside({ reshaping }: Motion, point: Point, wallId: string): Point {
  const own = reshaping.network.stretches.filter(({ wall }) => wall.id === wallId);
  const stretch = lowest(own, ({ body }) => distanceTo(body, point));
  if (!stretch) return point;
  const [was, now] = versionsOf(reshaping, stretch);
  const { along, left } = locate(was, point);
  const level = locate(now, point).along;
  const staysLevel = !was.bulge && !now.bulge && level > now.thickness && level < curveLength(now) - now.thickness;
  const place = staysLevel ? level : clamp(along / curveLength(was), 0.1, 0.9) * curveLength(now);
  return pointAlong(now, place, (left * now.thickness) / was.thickness);
}

/** A typed length for a face or a zone's side. Where it overwrites a measured opposite, it offers to keep both. */
export function typedSide(floor: Floor, face: Face, mm: number, units: Units, movingEnd?: End): Outcome {
  const [{ room }, overwritten] = [face, oppositeFigure(floor, face, mm)];
  const outcome = { floor: setLength(floor, face, mm, movingEnd), own: room ? [room.id] : [] };
  if (!room || !overwritten) return outcome;
  const heading = directionOf(face.start, face.end);
  const keepBoth = (now: Floor): Proposal => {
    const [same] = pickById(now.rooms, [room.id]);
    const side =
      same &&
      lowest(
        sidesOf(same),
        ({ start, end }) =>
          dot(directionOf(start, end), heading) +
          distance(midpoint(start, end), midpoint(overwritten.a, overwritten.b)) / 1e6,
      );
    return side ? setOwnSide(now, side, same, overwritten.mm) : now;
  };
  const [was, typed] = [overwritten.mm, mm].map((length) => lengthFieldText(length, units));
  return {
    ...outcome,
    notice: `The opposite side was measured as ${was}, and is now ${typed} too.`,
    offer: { label: 'Keep both', edit: keepBoth },
  };
}

/** A typed length for the selected face. The same face is selected afterwards, also after an Undo. */
export function typedLength(floor: Floor, selection: Selection, lengthMm: number, units: Units): Outcome {
  const { face, movingEnd } = wallChoice(floor, selection);
  if (!face) return {};
  const outcome = typedSide(floor, face, lengthMm, units, movingEnd);
  return { ...outcome, ...onSameFace(selection, outcome.floor ?? floor) };
}

/** Sets a rectangular room's or zone's clear width or depth, which is one figure for both sides. */
export function typedRoomSize(floor: Floor, room: Room, dimension: 'width' | 'depth', lengthMm: number): Outcome {
  const side = widthAndDepthOf(floor, room)?.[dimension];
  if (!side) return { floor: refuse('Only a rectangular room has a width and a depth') };
  const diagonals = measuredOfRoom(floor, room).filter(({ kind }) => kind === 'diagonal');
  return { floor: setLength(withoutFigures(floor, diagonals), { ...side, room }, lengthMm), own: [room.id] };
}

export function typedThickness(floor: Floor, selection: Selection, mm: number): Outcome {
  const { floor: cut, walls } = isolated(floor, selection);
  return onSameFace(
    selection,
    setThickness(
      cut,
      walls.map(({ id }) => id),
      mm,
    ),
  );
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
