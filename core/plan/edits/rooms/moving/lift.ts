/** Takes rooms off their floor, with their walls and all that is in them. What stays behind stays closed. */
import { WALL_THICKNESS } from '@/config/limits.config';
import { boxAround, boxCentre, boxHasPoint, boxOf, growBox, joinAll } from '@/core/geometry/box';
import { curveLength, distanceTo, partOf } from '@/core/geometry/curve';
import { meetCurves } from '@/core/geometry/meet';
import { encloses, flattenRing } from '@/core/geometry/polygon';
import { lowest } from '@/core/geometry/spatial';
import { distance, midpoint } from '@/core/geometry/vector';
import { pickById } from '@/core/plan/changes';
import { placeOf } from '@/core/plan/edits/openings/hanging';
import { rehungOn, rejoined, withWalls } from '@/core/plan/edits/walls/rejoin';
import { newId } from '@/core/plan/ids';
import { measuredOfZone } from '@/core/plan/measured/figures';
import { networkNear } from '@/core/plan/measured/hold';
import { enclosedRoomAt, isPresent, roomBox, roomHolds, roomsNear } from '@/core/plan/rooms/shape';
import { shellOf } from '@/core/plan/rooms/shell';
import { armAt, faceOf, SIDES, wallLevelWith, wallsNear, withThickness } from '@/core/plan/walls/bodies';
import { ENDS, isWithin, TOUCH_MM } from '@/core/plan/walls/junctions';
import { carriesOn, isLoose, type Network, type Stretch } from '@/core/plan/walls/network';
import type { Point } from '@/types/geometry';
import type { Floor, Opening, Room, Wall } from '@/types/plan';

export interface Lift {
  /** The floor without the rooms. */
  rest: Floor;
  /** The rooms as a floor of their own, where they stood. */
  held: Floor;
}

const encircles = ({ polygon }: Room, point: Point): boolean => encloses(flattenRing(polygon), point);

/** The chosen rooms, and the zones and free-standing rooms inside them. */
function roomsTaken(floor: Floor, ids: readonly string[]): Set<Room> {
  const chosen = pickById(floor.rooms, ids).filter(isPresent);
  const inside = chosen
    .filter(({ kind }) => kind === 'enclosed')
    .flatMap((host) =>
      roomsNear(floor.rooms, roomBox(host)).filter((room) =>
        room.kind === 'enclosed'
          ? room.polygon.every((at) => encircles(host, at))
          : encircles(host, boxCentre(roomBox(room))),
      ),
    );
  return new Set([...chosen, ...inside]);
}

/** A wall that tapered between two rooms becomes an even one behind the face of the room that keeps it. */
function evenBody({ body, rooms }: Stretch, keeps: (room: Room | null) => boolean): Wall {
  const [side, other] = SIDES.filter((each) => keeps(rooms[each]));
  if (!body.taper || !side || other || !SIDES.every((each) => rooms[each])) return body;
  const half = Math.round(Math.min(...ENDS.map((end) => armAt(body, end).half)));
  const face = faceOf(body, side);
  return withThickness({ ...body, ...partOf(face, 0, curveLength(face), -side * half) }, 2 * half, 2 * half);
}

/** The bodies of one party's stretches. Where a junction has become a plain corner, its two walls meet in a mitre. */
function piecesOf(stretches: readonly Stretch[], keeps: (room: Room | null) => boolean): Map<Stretch, Wall> {
  const bodies = new Map(stretches.map((stretch) => [stretch, evenBody(stretch, keeps)]));
  const mitred = (stretch: Stretch, body: Wall): Wall => {
    const [start, end] = ENDS.map((which) => {
      const arm = stretch.arms[which];
      const { arms } = arm.junction;
      const others = arms.filter((each) => each !== arm && bodies.has(each.stretch) && !each.stretch.wall.isSolid);
      const next = others.length === 1 && !body.isSolid ? bodies.get(others[0].stretch) : undefined;
      const isChanged = arms.some((each) => bodies.get(each.stretch) !== each.stretch.body);
      const met =
        next &&
        isChanged &&
        !carriesOn(arm.direction, others[0].direction) &&
        meetCurves(body, 0, next, 0, body[which]);
      return met && distance(met, body[which]) <= WALL_THICKNESS.max ? met : body[which];
    });
    return start === body.start && end === body.end ? body : wallLevelWith(body, start, end);
  };
  return new Map([...bodies].map(([stretch, body]) => [stretch, mitred(stretch, body)]));
}

/** Which stretches go, and which stay. One between a room that goes and one that stays does both. */
function parted({ stretches }: Network, taken: ReadonlySet<Room>): { going: Stretch[]; staying: Stretch[] } {
  const goes = (stretch: Stretch): boolean =>
    SIDES.some((side) => stretch.rooms[side] && taken.has(stretch.rooms[side]));
  const isNeeded = ({ rooms }: Stretch): boolean => SIDES.some((side) => rooms[side] && !taken.has(rooms[side]));
  // Bits that face no room, such as the corner behind a cut, go where the walls at their ends do.
  const scraps = stretches.filter((stretch) => isLoose(stretch) && !stretch.rooms[1]);
  const [going, needed] = [new Set(stretches.filter(goes)), new Set(stretches.filter(isNeeded))];
  const touches = (stretch: Stretch, party: ReadonlySet<Stretch>): number =>
    ENDS.filter((end) => stretch.arms[end].junction.arms.some((arm) => party.has(arm.stretch))).length;
  const tied = scraps.filter((each) => touches(each, going) > touches(each, needed));
  const bridges = scraps.filter((each) => touches(each, going) === 2 && touches(each, needed) === 2);
  const gone = new Set([...going, ...tied]);
  return {
    going: [...gone, ...bridges],
    staying: stretches.filter((stretch) => !gone.has(stretch) || needed.has(stretch)),
  };
}

function split<Item>(items: Item[], goes: (item: Item) => boolean): [going: Item[], staying: Item[]] {
  const going = new Set(items.filter(goes));
  return [[...going], going.size ? items.filter((item) => !going.has(item)) : items];
}

/** An opening in a shared wall goes with the room that it opens into. */
export function liftRooms(before: Floor, ids: readonly string[]): Lift {
  const taken = roomsTaken(before, ids);
  const reach = growBox(joinAll([...taken].map(roomBox)), WALL_THICKNESS.max);
  const { floor, network } = networkNear(before, reach);
  const isTaken = (room: Room | null): boolean => room !== null && taken.has(room);
  const { going, staying } = parted(network, taken);
  const [left, stays] = [new Set(going.map(({ wall }) => wall)), new Set(staying)];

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
    [...piecesOf(going, isTaken)].map(([{ wall }, piece]) => ({ ...piece, id: idOf.get(wall) ?? wall.id })),
  );

  const leftById = new Map([...left].map((wall) => [wall.id, wall]));
  const openingGoes = (opening: Opening): boolean => {
    const wall = leftById.get(opening.wallId);
    const { centre } = wall ? placeOf(wall, opening) : { centre: null };
    const stretch =
      wall && centre && lowest(network.stretchesOf.get(wall) ?? [], ({ body }) => distanceTo(body, centre));
    return !!stretch && (!stays.has(stretch) || isTaken(stretch.rooms[opening.side === 'left' ? 1 : -1]));
  };
  const isIn = (walls: Wall[], point: Point): boolean =>
    wallsNear(walls, boxAround(point, TOUCH_MM)).some((wall) => isWithin(wall, point));
  const shells = [...taken].filter(isPresent).map((room) => shellOf(floor, room));
  /** On the rooms' floor or their side of a wall. A zone takes nothing from a room that stays. */
  const liesIn = (point: Point): boolean => {
    if (!boxHasPoint(reach, point)) return false;
    const host = enclosedRoomAt(floor, point);
    return host ? taken.has(host) : shells.some((room) => roomHolds(room, point));
  };
  const isOn = (point: Point): boolean =>
    [-1, 1].some((x) => [-1, 1].some((y) => liesIn({ x: point.x + x * TOUCH_MM, y: point.y + y * TOUCH_MM }))) ||
    (boxHasPoint(reach, point) && isIn(heldWalls, point) && !isIn(restWalls, point));
  const zoneFigures = new Set([...taken].flatMap((room) => (room.kind === 'zone' ? measuredOfZone(floor, room) : [])));

  const rooms = split(floor.rooms, isTaken);
  const openings = split(floor.openings, openingGoes);
  const furniture = split(floor.furniture, isOn);
  const measurements = split(floor.measurements, ({ a, b }) => [a, b, midpoint(a, b)].every(isOn));
  const notes = split(floor.notes, ({ points }) => isOn(boxCentre(boxOf(points))));
  const measured = split(floor.measured, (figure) =>
    figure.onZone ? zoneFigures.has(figure) : going.length > 0 && [figure.a, figure.b].every(isOn),
  );
  const [held, rest] = [0, 1].map((party) => ({
    ...floor,
    rooms: rooms[party],
    openings: openings[party],
    furniture: furniture[party],
    measurements: measurements[party],
    notes: notes[party],
    measured: measured[party],
  }));
  return {
    rest: going.length ? withWalls(rest, restWalls) : rest,
    held: {
      ...held,
      underlay: null,
      tracing: null,
      walls: heldWalls,
      openings: rehungOn(held, heldWalls, (opening, wall) => placeOf(wall, opening)),
    },
  };
}
