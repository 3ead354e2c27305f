import { pointAlong } from '@/core/geometry/curve';
import { presentDistanceOf } from '@/core/plan/edits/openings/measuredPlace';
import { clearancesOf, newOpening, typedClearance, typedWidth } from '@/core/plan/edits/openings/placeOpening';
import { withOpening } from '@/core/plan/edits/openings/wallRun';
import { moveWalls } from '@/core/plan/edits/walls/moveWalls';
import { joinWalls, splitWall } from '@/core/plan/edits/walls/splitJoin';
import { swingsOf } from '@/core/plan/walls/openingShape';

import { door, twoRooms } from './floors';
import { floorWithWalls, gated, tryGate } from '../support/drawn';
import { roomWalls, segment } from '../support/planDocuments';

const DOOR = { kind: 'door', leaf: 'single' };
const clear = (floor, opening) => clearancesOf(floor, floor.walls[0], opening).map(({ length }) => length);

test('a door opens into the room, or to the tapped side between two', () => {
  const floor = floorWithWalls(twoRooms());
  const tip = (host, at) => swingsOf(host, newOpening(floor, host, at, DOOR, 900))[0][1];
  expect(tip(floor.walls[0], { x: 1000, y: -120 }).y).toBe(900);
  expect([4030, 4070].map((x) => tip(floor.walls[4], { x, y: 1500 }).x)).toEqual([3100, 5000]);
});

test('a tap near a corner places it as near as it fits, and a stub refuses it', () => {
  const floor = floorWithWalls(twoRooms());
  expect(clear(floor, newOpening(floor, floor.walls[0], { x: 3900, y: 0 }, DOOR, 900))).toEqual([3100, 0]);
  const short = floorWithWalls([segment(0, 0, 290, 0)]);
  expect(newOpening(short, short.walls[0], { x: 150, y: 0 }, DOOR, 900).refusal).toMatch(/doesn’t fit/);
});

test.each([0, 700])('typed distances and widths read back, on a wall with a rise of %i', (bulge) => {
  for (const width of [800, 813]) {
    const floor = floorWithWalls(
      roomWalls(4000, 3000, 115).map((side, i) => (i ? side : { ...side, bulge })),
      { openings: [door('wall-0', 2000, width)] },
    );
    const [[top], [opening]] = [floor.walls, floor.openings];
    for (const corner of [0, 1]) {
      const moved = gated(floor, typedClearance(floor, top, opening, corner, 333, 'metric'));
      const widened = gated(moved, typedWidth(moved, top, moved.openings[0], 1001));
      for (const each of [moved, widened]) {
        expect([clear(each, each.openings[0])[corner], presentDistanceOf(each, each.openings[0])]).toEqual([333, 333]);
      }
    }
  }
});

test('an opening that doesn’t fit is refused with the cause', () => {
  const floor = floorWithWalls(twoRooms(), { openings: [door('wall-0', 1000), door('wall-0', 2500)] });
  const refusalAt = (offsetAlongWall) =>
    tryGate(floor, withOpening(floor, { ...floor.openings[0], offsetAlongWall })).refusal;
  expect(refusalAt(500)).toBeUndefined();
  expect(refusalAt(499)).toMatch(/50 mm of wall at each end/);
  expect(refusalAt(1600)).toBeUndefined();
  expect(refusalAt(1602)).toMatch(/overlap the door/);
  expect(refusalAt(3700)).toMatch(/another wall is in the way/);
});

test('a wall edit pushes openings along in order, until they have no place', () => {
  const floor = floorWithWalls(roomWalls(4000, 3000), { openings: [door('wall-0', 2000), door('wall-0', 3400)] });
  const pushed = (x) => tryGate(floor, moveWalls(floor, [floor.walls[1]], { x, y: 0 }));
  expect(pushed(-2000).openings.map(({ offsetAlongWall }) => offsetAlongWall)).toEqual([700, 1600]);
  expect(pushed(-2300).refusal).toMatch(/no room for the door/);
});

test('a new wall slides a door out of its way', () => {
  const floor = floorWithWalls(roomWalls(6600, 3000), { openings: [door('wall-0', 3800)] });
  const after = gated(floor, {
    ...floor,
    walls: [...floor.walls, { ...floor.walls[0], ...segment(4050, -50, 4050, 3050), id: 'p' }],
  });
  expect(clear(after, after.openings[0])).toEqual([3100, 0]);
});

test('a split goes beside an opening, and a join with a reversed wall keeps its swing', () => {
  const floor = floorWithWalls([segment(0, 0, 3000, 0), segment(6000, 0, 3000, 0)], {
    openings: [door('wall-1', 1500)],
  });
  const swing = ({ walls, openings: [opening] }) =>
    swingsOf(
      walls.find(({ id }) => id === opening.wallId),
      opening,
    )[0].slice(0, 2);
  expect(swing(gated(floor, splitWall(floor, floor.walls[1], pointAlong(floor.walls[1], 1400))))).toEqual(swing(floor));
  expect(swing(gated(floor, joinWalls(floor, floor.walls[0])))).toEqual(swing(floor));
});

test('an opening that came in misfitting blocks nothing', () => {
  const floor = floorWithWalls(twoRooms(), { openings: [door('wall-0', 3000, 5000)] });
  expect(gated(floor, moveWalls(floor, [floor.walls[1]], { x: 300, y: 0 })).openings).toEqual(floor.openings);
  expect(gated(floor, withOpening(floor, { ...floor.openings[0], side: 'left' })).openings[0].side).toBe('left');
});
