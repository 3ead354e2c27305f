/** A door across the mouth of a recess makes it a built-in wardrobe. */
import { WALL_LENGTH, WALL_THICKNESS } from '@/config/limits.config';
import { boxAround } from '@/core/geometry/box';
import { distanceTo, line } from '@/core/geometry/curve';
import { clockwise, toVertices } from '@/core/geometry/polygon';
import { lowest } from '@/core/geometry/spatial';
import { advance, midpoint, roundPoint } from '@/core/geometry/vector';
import { newOpening } from '@/core/plan/edits/openings/placeOpening';
import { withOpening } from '@/core/plan/edits/openings/wallRun';
import { newId } from '@/core/plan/ids';
import { isRefusal, refuse, type Refusal } from '@/core/plan/refusal';
import { roomMaker } from '@/core/plan/rooms/identity';
import { settled } from '@/core/plan/settle';
import { wallsNear } from '@/core/plan/walls/bodies';
import { TOUCH_MM } from '@/core/plan/walls/junctions';
import type { Point } from '@/types/geometry';
import type { Floor, Opening, Wall } from '@/types/plan';

import { cornersOf, featureOf, type Feature } from './feature';

/** The front is as thin as a wall can be, so that it takes next to no floor. */
const FRONT_MM = WALL_THICKNESS.min;
const WIDEST_LEAF_MM = 1000;

/** The recess whose mouth is within `reach` of a point. */
export function recessOpeningAt(floor: Floor, at: Point, reach: number): Feature | null {
  const recesses = wallsNear(floor.walls, boxAround(at, WALL_LENGTH.max / 20))
    .filter(({ feature }) => feature === 'recess')
    .flatMap((wall) => featureOf(floor, wall) ?? []);
  const missOf = (recess: Feature): number => {
    const [first, , , last] = cornersOf(recess);
    return distanceTo(line(first, last), at);
  };
  return lowest(recesses, missOf, reach);
}

/** The door is as wide as fits and opens into the room. What lies behind it is a room of its own, and still counts. */
export function withDoorAcross(
  floor: Floor,
  recess: Feature,
  leaf: Opening['leaf'],
): { floor: Floor; door: Opening } | Refusal {
  const { width } = recess.sizes;
  if (Math.abs(width - recess.sizes.front) > TOUCH_MM)
    return refuse('Only a recess with square sides takes a door across it');
  const [first, left, right, last] = cornersOf(recess);
  const inset = (point: Point, mm: number): Point => roundPoint(advance(point, recess.out, mm));
  // It ends on the centre lines of the recess's sides.
  const [start, end] = [first, last].map((corner, i) =>
    inset(advance(corner, recess.along, (i - 0.5) * recess.walls[0].thickness), FRONT_MM / 2),
  );
  const front: Wall = {
    id: newId(),
    floorId: floor.id,
    hue: recess.walls[0].hue,
    start,
    end,
    bulge: 0,
    thickness: FRONT_MM,
  };
  const polygon = clockwise(
    toVertices([inset(first, FRONT_MM), inset(left, 0), inset(right, 0), inset(last, FRONT_MM)]),
  );
  const wardrobe = {
    ...roomMaker(floor.id, floor.rooms)({ polygon, holes: [] }, 'enclosed'),
    name: 'Wardrobe',
    hue: recess.room.hue,
    use: recess.room.use,
  };
  const closed = settled(floor, { ...floor, walls: [...floor.walls, front], rooms: [...floor.rooms, wardrobe] });
  const inRoom = inset(midpoint(first, last), -FRONT_MM);
  const door = newOpening(
    closed,
    front,
    inRoom,
    { kind: 'door', leaf: leaf === 'single' && width > WIDEST_LEAF_MM ? 'double' : leaf },
    width,
  );
  return isRefusal(door) ? door : { floor: withOpening(closed, door), door };
}
