import { collisionOf } from '@/core/furniture/fit/collisions';
import { isAgainstWall } from '@/core/furniture/fit/contacts';
import { ownBox } from '@/core/furniture/footprint';
import { rotate } from '@/core/geometry/vector';
import { setThickness } from '@/core/plan/edits/walls/thickness';
import { findRooms } from '@/core/plan/rooms/findRooms';

import { gated, toldOf } from '../support/drawn';
import { furnished, piece, walled } from '../support/furnished';
import { roomWalls, segment } from '../support/planDocuments';

/** Two rooms, 4000 and 3000 wide, with the partition first. */
const flat = (degrees) =>
  walled(
    [segment(4050, -50, 4050, 3050), ...roomWalls(7100, 3000)].map((wall) => ({
      ...wall,
      start: rotate(wall.start, degrees),
      end: rotate(wall.end, degrees),
    })),
  );

test.each([
  [240, 0],
  [115, 0],
  [50, 0],
  [240, 30],
])('pieces stay flush on both faces of a partition made %i thick, at %i°', (thickness, degrees) => {
  const at = (x, rotation, y = 1500) => ({ ...rotate({ x, y }, degrees), rotation: rotation + degrees });
  const chairs = -ownBox(piece('dining-table')).minY;
  const before = furnished(
    flat(degrees),
    piece('sofa', { ...at(3550, 90), depth: 900 }),
    piece('dining-table', at(4100 + chairs, 270)),
    piece('coffee-table', at(2000, 90)),
    piece('square-column', at(4050, 0, 200)),
  );
  const floor = gated(before, setThickness(before, ['wall-0'], thickness));
  for (const each of floor.furniture.slice(0, 2))
    expect([isAgainstWall(floor, each, 'back'), collisionOf(floor, each)]).toEqual([true, null]);
  expect(floor.furniture.slice(2)).toEqual(before.furniture.slice(2));
});

test('the rooms that a typed thickness shrinks are highlighted, and an outer wall shrinks none', () => {
  const floor = findRooms(flat(0));
  const told = (id) => toldOf(floor, setThickness(floor, [id], 240));
  expect(told('wall-0')).toMatch(/is now 3.93 m × 3.00 m, from 4.00 m × 3.00 m/);
  expect(told('wall-0')).toMatch(/is now 2.93 m × 3.00 m, from 3.00 m × 3.00 m/);
  expect(told('wall-1')).toBe('');
});
