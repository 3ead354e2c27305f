/** Shares a floor's walls out between the rooms that are taken and those that stay, so that all stay closed. */
import { WALL_THICKNESS } from '@/config/limits.config';
import { growBox } from '@/core/geometry/box';
import { curveLength, curveMiddle, distanceTo, partOf } from '@/core/geometry/curve';
import { meetCurves } from '@/core/geometry/meet';
import { edgesOf } from '@/core/geometry/polygon';
import { distance, dot, midpoint, sub } from '@/core/geometry/vector';
import { rejoined } from '@/core/plan/edits/walls/rejoin';
import { newId } from '@/core/plan/ids';
import { roomHolds, roomsNear } from '@/core/plan/rooms/shape';
import { armAt, faceOf, pointOnFace, SIDES, wallBox, wallLevelWith, withThickness } from '@/core/plan/walls/bodies';
import { ENDS, TOUCH_MM } from '@/core/plan/walls/junctions';
import { carriesOn, isLoose, type Arm, type Network, type Stretch } from '@/core/plan/walls/network';
import type { Curve, Point } from '@/types/geometry';
import type { Floor, Room, Wall } from '@/types/plan';

/** A wall that tapered between two rooms becomes an even one behind the face of the room that keeps it. */
function evenBody({ body, rooms }: Stretch, keeps: (room: Room | null) => boolean): Wall {
  const [side, other] = SIDES.filter((each) => keeps(rooms[each]));
  if (!body.taper || !side || other || !SIDES.every((each) => rooms[each])) return body;
  const half = Math.round(Math.min(...ENDS.map((end) => armAt(body, end).half)));
  const face = faceOf(body, side);
  return withThickness({ ...body, ...partOf(face, 0, curveLength(face), -side * half) }, 2 * half, 2 * half);
}

/** Where a stretch ends once its junction has lost walls: mitred at a plain corner, and closing up to one in line. */
function closedEnd(arm: Arm, bodies: ReadonlyMap<Stretch, Wall>): Point | null {
  const { arms } = arm.junction;
  const [body, isIntact] = [bodies.get(arm.stretch), arms.every(({ stretch }) => bodies.get(stretch) === stretch.body)];
  if (!body || body.isSolid || isIntact) return null;
  const others = arms.flatMap(({ stretch, end, direction }) => {
    const other = stretch !== arm.stretch && bodies.get(stretch);
    return other && !other.isSolid ? { other, tip: other[end], isInLine: carriesOn(arm.direction, direction) } : [];
  });
  if (others.length !== 1) return null;
  const [{ other, tip, isInLine }, own] = [others[0], body[arm.end]];
  if (isInLine) return dot(sub(tip, own), arm.direction) < -1 ? midpoint(own, tip) : null;
  const met = meetCurves(body, 0, other, 0, own);
  return met && distance(met, own) <= WALL_THICKNESS.max ? met : null;
}

/** The bodies of one party's stretches, made to stand without the other's. */
function piecesOf(stretches: readonly Stretch[], keeps: (room: Room | null) => boolean): Map<Stretch, Wall> {
  const bodies = new Map(stretches.map((stretch) => [stretch, evenBody(stretch, keeps)]));
  const closed = ({ arms }: Stretch, body: Wall): Wall => {
    const [start, end] = ENDS.map((which) => closedEnd(arms[which], bodies));
    return start || end ? wallLevelWith(body, start ?? body.start, end ?? body.end) : body;
  };
  return new Map([...bodies].map(([stretch, body]) => [stretch, closed(stretch, body)]));
}

/** Stretches that face no room, such as a garden wall or the corner behind a cut, in groups that hang together. */
function outdoorRuns(stretches: readonly Stretch[]): Stretch[][] {
  const left = new Set(stretches.filter((stretch) => isLoose(stretch) && !stretch.rooms[1]));
  const runs: Stretch[][] = [];
  for (const first of left) {
    const run = [first];
    left.delete(first);
    for (const { arms } of run)
      for (const { stretch } of ENDS.flatMap((end) => arms[end].junction.arms))
        if (left.delete(stretch)) run.push(stretch);
    runs.push(run);
  }
  return runs;
}

/** A room that has lost a wall waits to be closed again, and needs the walls that it still has. */
const bordersOpenRoom = (floor: Floor, { body, rooms }: Stretch): boolean =>
  SIDES.some((side) => {
    const point = pointOnFace(body, curveLength(body) / 2, side, 2 * TOUCH_MM);
    const isAlongFace = (edge: Curve): boolean => distanceTo(faceOf(body, side), curveMiddle(edge)) <= TOUCH_MM;
    const borders = (room: Room): boolean => roomHolds(room, point) || edgesOf(room.polygon).some(isAlongFace);
    const near = rooms[side] ? [] : roomsNear(floor.rooms, growBox(wallBox(body), 2 * TOUCH_MM));
    return near.some((room) => room.kind === 'open' && borders(room));
  });

/** Which stretches go, and which stay. One between a room that goes and one that stays does both. */
function parted(
  floor: Floor,
  { stretches }: Network,
  taken: ReadonlySet<Room>,
): { going: Stretch[]; staying: Stretch[] } {
  const [going, needed] = [true, false].map(
    (goes) =>
      new Set(stretches.filter(({ rooms }) => SIDES.some((side) => rooms[side] && taken.has(rooms[side]) === goes))),
  );
  for (const stretch of stretches) if (bordersOpenRoom(floor, stretch)) needed.add(stretch);
  for (const run of outdoorRuns(stretches.filter((stretch) => !needed.has(stretch)))) {
    const junctions = [...new Set(run.flatMap(({ arms }) => ENDS.map((end) => arms[end].junction)))];
    const [toGoing, toNeeded] = [going, needed].map(
      (party) => junctions.filter(({ arms }) => arms.some(({ stretch }) => party.has(stretch))).length,
    );
    // One that closes a gap in both outlines is shared.
    const isShared = run.length === 1 && toGoing === 2 && toNeeded === 2;
    if (isShared) needed.add(run[0]);
    if (isShared || toGoing > toNeeded) run.forEach((stretch) => going.add(stretch));
  }
  return { going: [...going], staying: stretches.filter((stretch) => !going.has(stretch) || needed.has(stretch)) };
}

interface PartedWalls {
  going: Stretch[];
  staying: Stretch[];
  heldWalls: Wall[];
  /** All that the floor keeps, beyond the network too. */
  restWalls: Wall[];
}

/** A wall that leaves whole keeps its id. */
export function partWalls(floor: Floor, network: Network, taken: ReadonlySet<Room>): PartedWalls {
  const { going, staying } = parted(floor, network, taken);
  const left = new Set(going.map(({ wall }) => wall));

  const kept = piecesOf(staying, (room) => room !== null && !taken.has(room));
  const isRecut = (wall: Wall): boolean =>
    (network.stretchesOf.get(wall) ?? []).some((stretch) => kept.get(stretch) !== stretch.body);
  const recut = new Set([...network.stretchesOf.keys()].filter(isRecut));
  const restWalls = rejoined(floor.walls, [
    ...floor.walls.filter((wall) => !recut.has(wall)),
    ...staying.filter(({ wall }) => recut.has(wall)).flatMap((stretch) => kept.get(stretch) ?? []),
  ]);
  const shared = new Set(staying.map(({ wall }) => wall));
  const idOf = new Map([...left].map((wall) => [wall, shared.has(wall) ? newId() : wall.id]));
  const heldWalls = rejoined(
    [],
    [...piecesOf(going, (room) => room !== null && taken.has(room))].map(([{ wall }, piece]) => ({
      ...piece,
      id: idOf.get(wall) ?? wall.id,
    })),
  );

  return { going, staying, heldWalls, restWalls };
}
