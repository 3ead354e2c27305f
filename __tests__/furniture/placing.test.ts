import fc from 'fast-check';

import { CATALOG } from '@/core/furniture/catalog/entries';
import { collisionOf } from '@/core/furniture/fit/collisions';
import { isAgainstWall } from '@/core/furniture/fit/contacts';
import { rotate, roundPoint } from '@/core/geometry/vector';
import { carryPiece, placePiece } from '@/core/tools/furniture/addPieces';
import { furnitureSelectable } from '@/core/tools/furniture/selectable';

import {
  dragged,
  EMPTY,
  furnished,
  gapsIn,
  piece,
  room,
  SEEDED,
  selected,
  template,
  walled,
} from '../support/furnished';
import { contextOf, gated } from '../support/drawn';

const VIEW = { minX: -500, minY: -500, maxX: 4500, maxY: 3500 };
const sofa = (fields) => piece('sofa', { x: 2000, y: 1500, width: 2100, depth: 900, ...fields });
const tapped = (floor, key, view = VIEW, more = {}) =>
  gated(floor, placePiece(contextOf(floor, more), template(key), view).floor);

describe('dragging', () => {
  const lounge = furnished(room(4000, 3000), sofa());

  test.each([
    [
      { x: 2000, y: 490 },
      { x: 2000, y: 450, rotation: 0 },
    ],
    [
      { x: 2000, y: 2900 },
      { x: 2000, y: 2550, rotation: 180 },
    ],
    [
      { x: 500, y: 1500 },
      { x: 450, y: 1500, rotation: 270 },
    ],
    [
      { x: 3600, y: 1500 },
      { x: 3550, y: 1500, rotation: 90 },
    ],
    [
      { x: 700, y: 400 },
      { x: 1050, y: 450, rotation: 0 },
    ],
    [
      { x: 2000, y: 600 },
      { x: 2000, y: 600, rotation: 0 },
    ],
  ])('to %j rests at %j', (to, rest) => expect(dragged(lounge, to).furniture[0]).toMatchObject(rest));

  test('sits flush on walls and in corners at any angle, size and thickness', () => {
    const size = fc.integer({ min: 600, max: 1500 });
    const turn = fc.oneof(fc.constantFrom(0, 90, 180), fc.integer({ min: 1, max: 359 }));
    fc.assert(
      fc.property(
        size,
        size,
        turn,
        fc.integer({ min: 60, max: 301 }),
        fc.boolean(),
        (width, depth, degrees, thickness, inCorner) => {
          const at = (x, y) => roundPoint(rotate({ x, y }, degrees));
          const rotation = inCorner ? degrees : 17;
          const floor = furnished(
            room(6000, 5000, { degrees, thickness }),
            sofa({ ...at(3000, 2500), width, depth, rotation }),
          );
          const after = dragged(floor, at(inCorner ? width / 2 + 30 : 3000, depth / 2 + 30));
          expect(gapsIn(after).back).toBe(0);
          if (inCorner) expect(gapsIn(after).left).toBeLessThanOrEqual(degrees % 90 ? 1 : 0);
          expect(collisionOf(after, after.furniture[0])).toBeNull();
        },
      ),
      SEEDED,
    );
  });

  test.each([
    ['inside', -500],
    ['outside', -1500],
  ])('sits flush %s a curved wall', (_, y) => {
    const bay = walled([{ start: { x: 0, y: 0 }, end: { x: 6000, y: 0 }, bulge: 1000, thickness: 100 }]);
    const after = dragged(furnished(bay, sofa({ y: 4000 })), { x: 3100, y });
    expect(isAgainstWall(after, after.furniture[0], 'back')).toBe(true);
    expect(collisionOf(after, after.furniture[0])).toBeNull();
  });

  test('stops a table where its chairs touch the wall, without turning it', () => {
    const after = dragged(furnished(room(6000, 5000), piece('dining-table', { x: 3000, y: 2500 })), {
      x: 3000,
      y: 4200,
    });
    expect(after.furniture[0].rotation).toBe(0);
    expect(gapsIn(after).front).toBe(350);
  });

  test('joins a neighbour side by side, backs in line', () => {
    const floor = furnished(
      EMPTY,
      piece('plain-rectangle', { x: 5000, y: 5000, width: 601, depth: 400 }),
      piece('plain-rectangle'),
    );
    const after = dragged(floor, { x: 840, y: -80 });
    expect(gapsIn(after).left).toBe(0);
    expect(after.furniture[0].y).toBe(-100);
  });

  test('slides a bed that was put side-on along its wall', () => {
    const floor = furnished(
      room(6000, 5000),
      piece('double-bed', { x: 3000, y: 700, width: 1400, depth: 2000, rotation: 90 }),
    );
    expect(dragged(floor, { x: 3500, y: 720 }).furniture[0]).toMatchObject({ x: 3500, y: 700, rotation: 90 });
  });

  test('lets a short drag leave a corner', () => {
    expect(gapsIn(dragged(furnished(room(4000, 3000), sofa({ x: 1050, y: 450 })), { x: 1090, y: 455 }))).toMatchObject({
      back: 0,
      left: 40,
    });
  });

  test('leaves every other object the same object', () => {
    const floor = furnished(lounge, piece('desk', { x: 3000, y: 2600 }));
    const after = dragged(floor, { x: 1500, y: 480 });
    expect(after.furniture[1]).toBe(floor.furniture[1]);
    expect(after.walls).toBe(floor.walls);
  });

  test('no handle covers the middle of a piece, however small on screen', () => {
    fc.assert(
      fc.property(fc.constantFrom(...CATALOG), fc.integer({ min: 1, max: 200 }), ({ key }, mmPerPx) => {
        const floor = furnished(room(4000, 3000), piece(key, { x: 2000, y: 1500 }));
        const handles = furnitureSelectable
          .grips(selected(floor.furniture[0]), contextOf(floor, { mmPerPx }))
          .filter(({ drag }) => drag);
        for (const { mark } of handles)
          expect(Math.hypot(mark.at.x - 2000, mark.at.y - 1500) / mmPerPx).toBeGreaterThanOrEqual(22);
      }),
      SEEDED,
    );
  });
});

describe('adding', () => {
  test('a tap backs a sofa onto the middle of a long wall, and selects it', () => {
    const floor = room(4000, 3000);
    const outcome = placePiece(contextOf(floor), template('sofa'), VIEW);
    const after = gated(floor, outcome.floor);
    expect(gapsIn(after)).toEqual({ back: 0, front: 2100, left: 900, right: 900 });
    expect(outcome).toMatchObject({ tool: 'select', selection: selected(after.furniture[0]) });
  });

  test('an L goes into the corner that suits it', () => {
    expect(gapsIn(tapped(room(4000, 3000), 'l-kitchen'))).toMatchObject({ back: 0, left: 0 });
  });

  test('a table, or anything on an empty plan, goes in the middle', () => {
    expect(tapped(room(4000, 3000), 'dining-table').furniture[0]).toMatchObject({ x: 2000, y: 1500 });
    expect(tapped(EMPTY, 'sofa').furniture[0]).toMatchObject({ x: 2000, y: 1500, rotation: 0 });
  });

  test('piece after piece finds a free spot, clear of the door', () => {
    const bare = room(5000, 4000);
    const door = {
      id: 'door',
      wallId: 'wall-0',
      kind: 'door',
      offsetAlongWall: 2550,
      width: 900,
      swing: 'left',
      side: 'right',
      leaf: 'single',
    };
    const keys = ['sofa', 'wardrobe', 'desk', 'coffee-table', 'armchair', 'bookcase', 'floor-lamp'];
    const view = { minX: -500, minY: -500, maxX: 5500, maxY: 4500 };
    const floor = keys.reduce((before, key) => tapped(before, key, view), gated(bare, { ...bare, openings: [door] }));
    expect(floor.furniture.map((each) => collisionOf(floor, each))).toEqual(keys.map(() => null));
  });

  test('every piece lands in the room, and a full room refuses nothing', () => {
    for (const { key } of CATALOG) {
      const [{ x, y }] = tapped(room(2000, 1500), key).furniture;
      expect([key, x > 0 && x < 2000 && y > 0 && y < 1500]).toEqual([key, true]);
    }
  });

  test('rugs go beneath and lamps stay on top, and a tap takes the top one', () => {
    const keys = ['table-lamp', 'coffee-table', 'rug'];
    const drop = (floor, key) => gated(floor, carryPiece(contextOf(floor), template(key))({ x: 0, y: 0 }, []).floor);
    const floor = keys.reduce(drop, EMPTY);
    expect(floor.furniture.map(({ catalogKey }) => catalogKey)).toEqual(['rug', 'coffee-table', 'table-lamp']);
    expect(furnitureSelectable.hit({ x: 0, y: 0 }, contextOf(floor)).selection).toEqual(selected(floor.furniture[2]));
  });

  test('a tap in the notch of an L misses it', () => {
    const floor = furnished(EMPTY, piece('plain-l', { width: 2000, depth: 2000 }));
    expect(furnitureSelectable.hit({ x: 500, y: 500 }, contextOf(floor))).toBeNull();
    expect(furnitureSelectable.hit({ x: -700, y: 500 }, contextOf(floor)).distance).toBe(0);
  });
});
