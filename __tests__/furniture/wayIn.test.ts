/** "Will it get in?" */
import { wayInOf } from '@/core/furniture/wayIn/wayIn';
import { wayInText, wayInTone } from '@/core/furniture/wayIn/wording';
import { roomHolds } from '@/core/plan/rooms/shape';

import { furnished, piece, room, walled, withOpenings } from '../support/furnished';

const sofa = (width, depth, height, more = {}) => piece('sofa', { width, depth, height, x: 2500, y: 3000, ...more });
const wall = (x1, y1, x2, y2) => ({ start: { x: x1, y: y1 }, end: { x: x2, y: y2 }, bulge: 0, thickness: 100 });
const ROOM = room(5000, 5000);

function wayIn(floor, item) {
  const after = furnished(floor, item);
  const way = wayInOf(after, after.furniture[0]);
  return (
    way && `${wayInTone(item, way)}: ${wayInText(after, after.furniture[0], way, 'metric').replace(/Room \d/g, 'Room')}`
  );
}

/** A corridor along the top, with a wide opening to the room below it. */
const corridor = (width, ceilingHeight, front, inner = { kind: 'other', at: 2500, width: 3000 }) =>
  withOpenings({ ...walled([...ROOM.walls, wall(-50, width + 50, 5050, width + 50)]), ceilingHeight }, front, {
    wall: 4,
    ...inner,
  });

test('a sofa doesn’t pass 76 cm, and passes 86 on its side', () => {
  const through = (width) => wayIn(withOpenings(ROOM, { at: 2500, width }), sofa(2280, 950, 830));
  expect(through(760)).toBe(
    'danger: Won’t get in: it is 7.0 cm too large for the 76.0 cm door into Room, whichever way up',
  );
  expect(through(860)).toBe('good: Gets in: it passes the 86.0 cm door into Room on its side with 3.0 cm to spare');
  expect(through(1200)).toMatch(/upright with 25.0 cm to spare/);
});

describe('a door into the side of a corridor', () => {
  const [long, side] = [sofa(2400, 950, 800), { at: 500, width: 900 }];

  test('is flagged where the sofa can be neither turned nor stood on end', () =>
    expect(wayIn(corridor(900, 2300, side), long)).toBe(
      'warning: May not get in: it passes the 90.0 cm door into Room on its side with 10.0 cm to spare, but can’t be ' +
        'turned in the 90.0 cm at the door in Room, or stood on end under the 2.30 m ceiling: that takes 2.53 m',
    ));

  test('is not under a high ceiling, in a wide hall, or with the next opening straight ahead', () => {
    expect(wayIn(corridor(900, 2600, side), long)).toMatch(/^good: .* stood on end to turn/);
    expect(wayIn(corridor(2400, 2300, side), long)).toMatch(/^good: .* to spare$/);
    expect(wayIn(corridor(900, 2300, { ...side, at: 2500 }), long)).toMatch(/^good: .* to spare$/);
  });

  test('counts on the way out of it too', () => {
    const atEnd = { wall: 3, at: 4550, width: 850 };
    expect(wayIn(corridor(900, 2300, atEnd, { at: 3000, width: 900 }), long)).toMatch(/^warning: May not get in/);
    expect(wayIn(corridor(900, 2300, atEnd), long)).toMatch(/^good/);
  });

  test('is avoided where a narrower door leads straight in', () => {
    const flat = corridor(900, 2300, side);
    const back = { ...flat.openings[0], id: 'back', wallId: 'wall-2', width: 850 };
    expect(wayIn({ ...flat, openings: [...flat.openings, back] }, long)).toMatch(
      /^good: .* 85.0 cm door .* 5.0 cm to spare/,
    );
  });
});

test('the tightest door on the best route is the one named', () => {
  const flat = corridor(2500, 2400, { at: 2500, width: 1000 }, { at: 1000, width: 700 });
  const item = sofa(1500, 900, 800, { y: 4000 });
  expect(wayIn(flat, item)).toMatch(/10.0 cm too large for the 70.0 cm door/);
  const wider = { ...flat.openings[1], id: 'wider', offsetAlongWall: 4000, width: 820 };
  expect(wayIn({ ...flat, openings: [...flat.openings, wider] }, item)).toMatch(/82.0 cm door .* 2.0 cm to spare/);
});

describe('within a room', () => {
  const points = [
    [-50, -50],
    [5050, -50],
    [5050, 5050],
    [4050, 5050],
    [4050, 950],
    [-50, 950],
  ];
  const hall = withOpenings(walled(points.map((from, i) => wall(...from, ...points[(i + 1) % 6]))), {
    wall: 5,
    at: 450,
    width: 850,
  });
  const far = { x: 4550, y: 3800, rotation: 90 };

  test('the route goes round a corner, which is checked', () => {
    const floor = furnished(hall, sofa(900, 600, 600, far));
    const route = wayInOf(floor, floor.furniture[0]).points.slice(1);
    const between = route
      .slice(1)
      .flatMap((to, i) =>
        [0.2, 0.5, 0.8].map((t) => ({ x: to.x * t + route[i].x * (1 - t), y: to.y * t + route[i].y * (1 - t) })),
      );
    expect(between.filter((point) => !roomHolds(floor.rooms[0], point))).toEqual([]);
    expect(wayIn(hall, sofa(900, 600, 600, far))).toMatch(/^good/);
    expect(wayIn(hall, sofa(2400, 800, 800, far))).toMatch(/can’t be turned round the 90.0 cm corner/);
  });

  test('so is a gap at the end of a partition', () =>
    expect(
      wayIn(withOpenings(walled([...ROOM.walls, wall(-50, 2000, 4400, 2000)]), { at: 2500 }), sofa(1500, 900, 800)),
    ).toMatch(/but Room narrows to 60.0 cm/));
});

test('a wardrobe that comes in lying down must be stood up, unless it comes packed', () => {
  const flat = withOpenings(ROOM, { at: 2500 });
  const tall = { x: 2500, y: 3000, width: 1000, depth: 600, height: 2360 };
  expect(wayIn(flat, piece('wardrobe', tall))).toMatch(/can’t be stood up under the 2.40 m ceiling: that takes 2.44 m/);
  expect(wayIn(flat, piece('wardrobe', { ...tall, packed: { width: 2400, depth: 600, height: 100 } }))).toMatch(
    /^good: Gets in: packed/,
  );
});

test('a bed that is too large whole is only warned of', () =>
  expect(wayIn(withOpenings(ROOM, { at: 2500 }), piece('double-bed', { x: 2500, y: 3000, height: 1000 }))).toMatch(
    /^warning: Won’t get in whole: it is 10.0 cm too large/,
  ));

test('it says when there is no way to try, and nothing about a rug', () => {
  const item = sofa(2000, 900, 800);
  expect(wayIn(withOpenings(ROOM, { at: 2500, kind: 'window' }), item)).toMatch(/no outside door/);
  expect(wayIn(corridor(900, 2400, { at: 500 }, { at: 2500, kind: 'window' }), item)).toMatch(
    /No doorways lead from outside/,
  );
  expect(wayIn(withOpenings(ROOM, { at: 2500, kind: 'stairs' }), item)).toMatch(
    /No outside door, so this is from the stairs. Gets in/,
  );
  expect(wayIn(withOpenings(ROOM, { at: 2500 }), piece('rug', { x: 2500, y: 2500 }))).toBeNull();
});
