/** No sliver is shut in between the walls, and no two of them stand side by side. */
import { boxHolds, growBox, joinAll } from '@/core/geometry/box';
import { roomBox } from '@/core/plan/rooms/shape';
import { traceSpaces } from '@/core/plan/rooms/spaces';
import { wallBox } from '@/core/plan/walls/bodies';
import { standsBeside, wallsAround } from '@/core/plan/walls/junctions';

export function expectSolidWalls({ walls, rooms }) {
  const all = joinAll(walls.map(wallBox));
  const spaces = traceSpaces(walls, growBox(all, 1000)).filter((space) => boxHolds(all, roomBox(space)));
  expect(spaces.map(roomBox)).toHaveLength(rooms.length);
  expect(walls.filter((wall) => wallsAround(walls, wall).some((other) => standsBeside(wall, other)))).toEqual([]);
}
