/** The one mechanism that moves walls to meet a demand. It looks only as far as the movement reaches. */
import { TAPE_ERROR_MM, WALL_LENGTH, WALL_THICKNESS } from '@/config/limits.config';
import { boxHeight, boxHolds, boxOf, boxWidth, growBox, isEmptyBox, joinAll, joinBoxes } from '@/core/geometry/box';
import { curveLength, distanceTo, locate, partOf, tangentAlong } from '@/core/geometry/curve';
import { known } from '@/core/geometry/linear';
import { memoByIdentity } from '@/core/geometry/memo';
import { add, advance, distance, dot, magnitude, sub } from '@/core/geometry/vector';
import { faceBetweenCorners, withBends, type Bend } from '@/core/plan/edits/walls/bends';
import { withoutTwins } from '@/core/plan/edits/walls/merge';
import { bodyOf, type Reshaping } from '@/core/plan/edits/walls/relay';
import { reshape } from '@/core/plan/edits/walls/reshape';
import { newId } from '@/core/plan/ids';
import type { WallEdit } from '@/core/plan/proposal';
import { WALLS_IN_THE_WAY, type Refusal } from '@/core/plan/refusal';
import { roomBox, roomsNear } from '@/core/plan/rooms/shape';
import { faceOf, SIDES, wallBetween, wallBox, wallsNear, withThickness, type Side } from '@/core/plan/walls/bodies';
import { facingOut } from '@/core/plan/walls/faces';
import { ENDS, otherEnd, TOUCH_MM } from '@/core/plan/walls/junctions';
import { insideSideOf } from '@/core/plan/walls/looseRuns';
import { endArm, insideOf, networkOf, type Network, type Stretch } from '@/core/plan/walls/network';
import type { Box, Curve } from '@/types/geometry';
import type { Floor, Room, Wall } from '@/types/plan';

import { figureOn, HOLDS_MM, measuredNear } from './figures';
import { solve, type Demand, type Solution } from './solve';
import { keepsShape } from './wishes';

/** Up to this many walls are quicker to take whole than to look at twice. */
const FEW_WALLS = 40;
const STILL_MM = 0.02;

const offsetFace = (wall: Wall, side: Side, by: number): Curve => {
  const face = faceOf(wall, side);
  return partOf(face, 0, curveLength(face), by);
};

function straightBody({ freedom, answer }: Solution, stretch: Stretch): Wall | null {
  const [left, right] = SIDES.map((side) => answer.valueOf(freedom.offsetOf({ stretch, side })));
  const moves = ENDS.map((end) => answer.pointOf(freedom.endMove(stretch.arms[end])));
  if (!freedom.bases.has(stretch) && [left, right, ...moves.map(magnitude)].every((mm) => Math.abs(mm) < STILL_MM))
    return null;
  const base = freedom.baseOf(stretch);
  const [start, end] = ENDS.map((which, i) => add(stretch.body[which], moves[i]));
  // The ends of a squeezed stretch can pass each other, and its body must still run the same way.
  const heading = tangentAlong(base, 0);
  const ends = dot(sub(end, start), heading) > STILL_MM ? { start, end } : { start, end: advance(start, heading, 1) };
  return wallBetween({ ...base, ...ends }, offsetFace(base, 1, left), offsetFace(base, -1, right));
}

/** An arc is carried whole, or else laid again through the moved corners of its inside face. */
function movedArc(floor: Floor, { freedom, answer }: Solution, stretches: Stretch[]): Bend | Wall {
  const [{ wall }, base] = [stretches[0], freedom.baseOf(stretches[0])];
  const junctions = ENDS.map((end) => endArm(stretches, end).junction);
  const shifts = junctions.map((junction) => answer.pointOf(freedom.shiftOf(junction) ?? { x: known(0), y: known(0) }));
  const isRethickened = junctions.some(({ arms }) => arms.some(({ stretch }) => freedom.bases.has(stretch)));
  if (!isRethickened && distance(shifts[0], shifts[1]) < STILL_MM) {
    const [start, end] = ENDS.map((which) => add(wall[which], shifts[0]));
    return magnitude(shifts[0]) < STILL_MM ? wall : { ...wall, start, end };
  }
  const side = insideOf(stretches) ?? insideSideOf(floor, wall);
  const was = faceBetweenCorners(floor, stretches, side);
  const [start, end] = ENDS.map((which, i) => {
    const move = freedom.pointMove(was[which]);
    return add(was[which], move ? answer.pointOf(move) : shifts[i]);
  });
  const bulge = figureOn(floor, facingOut(was, side), null, 'rise')
    ? was.bulge
    : (was.bulge * distance(start, end)) / distance(was.start, was.end);
  return { stretches, like: base, side, was, now: { start, end, bulge } };
}

function reshapingOf(floor: Floor, solution: Solution): Reshaping {
  const { network } = solution.freedom;
  const [bodies, bends] = [new Map<Stretch, Wall>(), new Array<Bend>()];
  for (const [wall, stretches] of network.stretchesOf) {
    const arc = wall.bulge ? movedArc(floor, solution, stretches) : null;
    if (arc && 'now' in arc) bends.push(arc);
    else if (arc !== wall) {
      for (const stretch of stretches) {
        const body = arc ?? straightBody(solution, stretch);
        if (body) bodies.set(stretch, body);
      }
    }
  }
  const plan = withBends(network, bodies, bends);
  const added = [...solution.parted].flatMap(({ arms }) => {
    const [start, end] = arms.map(({ stretch, end: which }) => bodyOf(plan, stretch)[which]);
    const { body } = arms[0].stretch;
    const isAside = Math.abs(locate(body, end).left - locate(body, start).left) >= WALL_LENGTH.min;
    return isAside ? [withThickness({ ...body, id: newId(), start, end }, body.thickness, body.thickness)] : [];
  });
  return { ...plan, added };
}

/** A box with the rooms and measurements that touch it, and their walls. */
function widened(floor: Floor, box: Box): Box {
  const rooms = roomsNear(floor.rooms, box)
    .filter(({ kind }) => kind === 'enclosed')
    .map(roomBox);
  const figures = measuredNear(floor.measured, box).map(({ a, b }) => boxOf([a, b]));
  return growBox(joinAll([box, ...rooms, ...figures]), TOUCH_MM);
}

/** The window, reaching as far again past each side that the movement has crossed. */
function doubled(window: Box, needed: Box): Box {
  const [width, height] = [boxWidth(window), boxHeight(window)];
  return joinBoxes(needed, {
    minX: window.minX - (needed.minX < window.minX ? 2 * width : 0),
    maxX: window.maxX + (needed.maxX > window.maxX ? 2 * width : 0),
    minY: window.minY - (needed.minY < window.minY ? 2 * height : 0),
    maxY: window.maxY + (needed.maxY > window.maxY ? 2 * height : 0),
  });
}

/** The floor without twins round a box, and the network of all the rooms that touch it. */
export const networkNear = (floor: Floor, box: Box): { floor: Floor; network: Network } =>
  viewOf(floor, windowOn(floor, box));

const windowOn = (floor: Floor, box: Box): Box | null =>
  floor.walls.length > FEW_WALLS ? widened(floor, growBox(box, WALL_THICKNESS.max / 2)) : null;

const networkIn = memoByIdentity((_: Floor) => new Map<string, { floor: Floor; network: Network }>());

/** A drag asks for the same window on every frame. */
function viewOf(before: Floor, window: Box | null): { floor: Floor; network: Network } {
  const [views, key] = [networkIn(before), JSON.stringify(window)];
  const found = views.get(key);
  if (found) return found;
  const floor = withoutTwins(before, window ?? joinAll(before.walls.map(wallBox)));
  const view = { floor, network: networkOf(floor, window ? wallsNear(floor.walls, window) : floor.walls) };
  if (views.size > 3) views.clear();
  views.set(key, view);
  return view;
}

function isBetter(shifted: Solution, traded: Solution, rooms: readonly Room[]): boolean {
  const [first, second] = [shifted, traded].map(({ freedom, answer }) => ({
    changed: rooms.filter((room) =>
      keepsShape(freedom, room).equations.some((each) => Math.abs(answer.valueOf(each)) > HOLDS_MM),
    ).length,
    furthest: freedom.unknowns.reduce((most, { value }) => Math.max(most, Math.abs(answer.valueOf(value))), 0),
  }));
  return first.changed < second.changed && first.furthest <= 2 * second.furthest + TAPE_ERROR_MM;
}

export function hold(before: Floor, demand: Demand): WallEdit | Refusal {
  let window = windowOn(before, demand.seed);
  for (;;) {
    const { floor, network } = viewOf(before, window);
    const within = window;
    const rooms = floor.rooms.filter(
      (room) => room.kind === 'enclosed' && (!within || boxHolds(within, roomBox(room))),
    );
    const solution = solve(floor, network, rooms, demand);
    if (!solution) return WALLS_IN_THE_WAY;
    // Where shifting can't spare every neighbour, it must at least leave fewer changed than trading, and stay near.
    const traded = solution.isBoxedIn && solve(floor, network, rooms, { ...demand, manner: 'trade' });
    if (traded && !isBetter(solution, traded, rooms)) return hold(before, { ...demand, manner: 'trade' });
    const reshaping = reshapingOf(floor, solution);
    const moved = joinAll([...reshaping.bodies].flatMap(([stretch, now]) => movedPart(stretch, now)));
    const needed = isEmptyBox(moved) ? moved : widened(floor, moved);
    if (!window || isEmptyBox(needed) || boxHolds(window, needed)) return reshape(floor, reshaping, demand.own);
    if (traded) return hold(before, { ...demand, manner: 'trade' });
    window = doubled(window, needed);
  }
}

/** All of a stretch that slides or is carried, and only the moving end of one that grows. */
function movedPart({ body }: Stretch, now: Wall): Box[] {
  const ends = ENDS.filter((end) => distance(body[end], now[end]) >= STILL_MM);
  const isOnlyLonger =
    ends.length === 1 &&
    !now.bulge &&
    now.thickness === body.thickness &&
    distanceTo(now, body[otherEnd(ends[0])]) < STILL_MM &&
    Math.abs(locate(body, now[ends[0]]).left) < STILL_MM;
  return isOnlyLonger
    ? [growBox(boxOf([body[ends[0]], now[ends[0]]]), body.thickness)]
    : [wallBox(body), wallBox(now)].map((box) => growBox(box, TOUCH_MM));
}
