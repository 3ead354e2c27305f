/** Makes moved stretches meet again. Each room's sides are laid from corner to corner, so no room can open. */
import { locate, tangentAlong } from '@/core/geometry/curve';
import { meetCurves } from '@/core/geometry/meet';
import { cross, distance, dot, roundPoint, samePoint, sub } from '@/core/geometry/vector';
import { armAt, SIDES, wallLevelWith, wallPart, type Side } from '@/core/plan/walls/bodies';
import { ENDS, otherEnd, tangentAt, type End } from '@/core/plan/walls/junctions';
import {
  carriesOn,
  faceBeside,
  opposite,
  type Arm,
  type Junction,
  type Network,
  type Stretch,
} from '@/core/plan/walls/network';
import type { Point } from '@/types/geometry';
import type { Wall } from '@/types/plan';

/** Where some stretches of a network now lie. */
export interface Reshaping {
  network: Network;
  /** Their ends count only where no wall crosses. The stretches of a wall that is or was curved all get the whole wall. */
  bodies: ReadonlyMap<Stretch, Wall>;
  /** Junctions whose arms end where their bodies do. */
  settled?: ReadonlySet<Junction>;
  /** Corners, before and after, that faces alone can't fix: those where an arc runs on smoothly. */
  corners?: readonly [Point, Point][];
  /** New walls, such as the step where part of a wall has moved aside. */
  added?: readonly Wall[];
}

type Ends = Record<End, Point>;

const SAME_MM = 0.01;

export const bodyOf = ({ bodies }: Reshaping, stretch: Stretch): Wall => bodies.get(stretch) ?? stretch.body;

export const isCurved = (reshaping: Reshaping, stretch: Stretch): boolean =>
  !!(stretch.wall.bulge || bodyOf(reshaping, stretch).bulge);

/** Whether a junction is as it was, or has only been carried along. It then keeps its shape, however untidy. */
function isIntact(reshaping: Reshaping, { arms }: Junction): boolean {
  const shifts = arms.map(({ stretch, end }) => {
    const now = bodyOf(reshaping, stretch);
    const was = now !== stretch.body && isCurved(reshaping, stretch) ? stretch.wall : stretch.body;
    const [before, after] = [armAt(was, end), armAt(now, end)];
    const isAlike =
      Math.abs(before.half - after.half) < SAME_MM && Math.abs(cross(before.direction, after.direction)) < 1e-6;
    return isAlike ? sub(now[end], was[end]) : null;
  });
  return shifts.every((shift) => shift && shifts[0] && distance(shift, shifts[0]) < SAME_MM);
}

export function relaidWalls(reshaping: Reshaping): { gone: Set<Wall>; pieces: Wall[] } {
  const { network, bodies, settled } = reshaping;
  const junctions = new Set([...bodies.keys()].flatMap(({ arms }) => [arms.start.junction, arms.end.junction]));
  const broken = new Set(
    [...junctions].filter((junction) => !settled?.has(junction) && !isIntact(reshaping, junction)),
  );

  const crosses = (arm: Arm, other: Arm): boolean => {
    const [a, b] = [arm, other].map(({ stretch }) => bodyOf(reshaping, stretch));
    return !carriesOn(tangentAt(a, a[arm.end]), tangentAt(b, a[arm.end]));
  };

  /** Where an arm's centre line meets that of the wall round the corner on one side. Null where there is no corner. */
  const cornerOf = (arm: Arm, side: Side): Point | null => {
    const next = faceBeside(arm, side).arm;
    if (next === arm || !crosses(arm, next)) return null;
    const [body, other] = [arm, next].map(({ stretch }) => bodyOf(reshaping, stretch));
    const endsArc = ({ stretch, end }: Arm): boolean =>
      !!bodyOf(reshaping, stretch).bulge && samePoint(roundPoint(stretch.body[end]), stretch.wall[end]);
    const isGiven = !broken.has(arm.junction) || endsArc(arm) || endsArc(next);
    return (!isGiven && meetCurves(body, 0, other, 0, body[arm.end])) || body[arm.end];
  };

  const endOf = (arm: Arm, side: Side): Point =>
    cornerOf(arm, side) ?? cornerOf(arm, opposite(side)) ?? bodyOf(reshaping, arm.stretch)[arm.end];

  /** The face that carries straight on past an arm's junction. */
  const onward = (arm: Arm, side: Side): { arm: Arm; side: Side } | null => {
    const next = faceBeside(arm, side);
    const isStraight = [arm, next.arm].every(({ stretch }) => !isCurved(reshaping, stretch));
    const isAhead = dot(arm.direction, next.arm.direction) < 0;
    return isStraight && isAhead && !crosses(arm, next.arm) && next.arm.stretch.rooms[next.side] ? next : null;
  };

  const extents = new Map<Stretch, Partial<Record<Side, Ends | null>>>();

  /** Lays the whole side of a room that a face is part of. Joints follow their junctions, but stay between the corners. */
  const laySide = (stretch: Stretch, side: Side): void => {
    const walk = (from: { arm: Arm; side: Side }): { arm: Arm; side: Side }[] => {
      const faces = [from];
      for (let next; (next = onward(faces[faces.length - 1].arm, faces[faces.length - 1].side));) {
        if (next.arm.stretch === stretch) break;
        faces.push({ arm: next.arm.stretch.arms[otherEnd(next.arm.end)], side: next.side });
      }
      return faces;
    };
    const back = walk({ arm: stretch.arms.start, side });
    const [first, behind] = [back[back.length - 1], back.slice(1).reverse()];
    const faces = [
      ...behind.map((face) => ({ ...face, arm: face.arm.stretch.arms[otherEnd(face.arm.end)] })),
      ...walk({ arm: stretch.arms.end, side }),
    ];
    const heading = tangentAlong(bodyOf(reshaping, stretch), 0);
    const along = (point: Point): number => dot(point, heading);
    const last = endOf(faces[faces.length - 1].arm, faces[faces.length - 1].side);
    let from = endOf(first.arm, first.side);
    for (const face of faces) {
      const wanted = endOf(face.arm, face.side);
      const to = along(wanted) > along(last) ? last : wanted;
      const isLeft = along(to) - along(from) > SAME_MM;
      const ends = face.arm.end === 'end' ? { start: from, end: to } : { start: to, end: from };
      extents.set(face.arm.stretch, { ...extents.get(face.arm.stretch), [face.side]: isLeft ? ends : null });
      if (isLeft) from = to;
    }
  };

  const moved = new Set([...bodies.keys(), ...[...broken].flatMap(({ arms }) => arms.map(({ stretch }) => stretch))]);
  for (const stretch of moved) {
    for (const side of SIDES) {
      const isLaid = extents.get(stretch)?.[side] !== undefined;
      if (!isLaid && stretch.rooms[side] && !isCurved(reshaping, stretch)) laySide(stretch, side);
    }
  }

  /** As far as the corners on both sides need. */
  const spanning = (body: Wall, first: Arm, last: Arm): Wall[] => {
    const [starts, ends] = [first, last].map((arm) => SIDES.map((side) => locate(body, endOf(arm, side)).along));
    const [from, to] = [Math.min(...starts), Math.max(...ends)].sort((a, b) => a - b);
    return to - from > SAME_MM ? [wallPart(body, from, to)] : [];
  };

  const piecesOf = (stretch: Stretch): Wall[] => {
    const body = bodyOf(reshaping, stretch);
    const sides = SIDES.filter((side) => stretch.rooms[side]);
    const laid = sides.flatMap((side) => {
      const ends = extents.get(stretch)?.[side];
      return ends === null ? [] : ends ? wallLevelWith(body, ends.start, ends.end) : body;
    });
    // A step between two walls that have passed each other turns round.
    const isStep = sides.every((side) => ENDS.every((end) => cornerOf(stretch.arms[end], side)));
    if (!laid.length && isStep)
      return moved.has(stretch) ? spanning(body, stretch.arms.start, stretch.arms.end) : [body];
    return laid.length === 2 && ENDS.every((end) => distance(laid[0][end], laid[1][end]) < SAME_MM) ? [laid[0]] : laid;
  };

  const gone = new Set([...moved, ...extents.keys()].map(({ wall }) => wall));
  const pieces = [...gone].flatMap((wall) => {
    const stretches = network.stretchesOf.get(wall) ?? [];
    const [first, last] = [stretches[0], stretches[stretches.length - 1]];
    if (!isCurved(reshaping, first)) return stretches.flatMap(piecesOf);
    const whole = bodies.get(first) ?? wall;
    return whole.bulge ? whole : spanning(whole, first.arms.start, last.arms.end);
  });
  return { gone, pieces: [...pieces, ...(reshaping.added ?? [])] };
}
