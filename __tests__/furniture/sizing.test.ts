import fc from 'fast-check';

import { mirrored, turnedInPlace } from '@/core/furniture/edits/arranging';
import { collisionOf } from '@/core/furniture/fit/collisions';
import { pieceOutline } from '@/core/furniture/footprint';
import { dimensionOf, middleOfSide, OPPOSITE, outwardOf, SIDES } from '@/core/furniture/sides';
import { reshaped, withLeg, withSize } from '@/core/furniture/edits/sizing';
import { encloses } from '@/core/geometry/polygon';
import { advance, distance, rotate, roundPoint } from '@/core/geometry/vector';
import { sizeDrag, turnDrag } from '@/core/tools/furniture/drags';

import { changed, dragged, EMPTY, furnished, gapsIn, piece, room, SEEDED } from '../support/furnished';
import { contextOf, gated } from '../support/drawn';

const sofa = (fields) => piece('sofa', { width: 2100, depth: 900, ...fields });
const typed = (floor, dimension, mm, keepProportions = false) => {
  const [first] = floor.furniture;
  return changed(floor, reshaped(floor, first, withSize(first, dimension, mm, keepProportions)));
};

function pulled(floor, side, by) {
  const [first] = floor.furniture;
  const from = middleOfSide(first, side);
  const outcome = sizeDrag(first, side, from, contextOf(floor))(advance(from, outwardOf(first, side), by), []);
  return { after: gated(floor, outcome.floor), marks: outcome.marks };
}

test('a deeper sofa stays flush and takes from the gap in front', () => {
  const floor = furnished(room(4000, 3000), sofa({ x: 2000, y: 450 }));
  expect(gapsIn(typed(floor, 'depth', 1100))).toMatchObject({ back: 0, front: 1900 });
});

test('a piece in any corner stays in it, whatever is typed', () => {
  const size = fc.integer({ min: 10, max: 2500 });
  const turn = fc.oneof(fc.constantFrom(0, 90, 180, 270), fc.integer({ min: 1, max: 359 }));
  fc.assert(
    fc.property(size, size, turn, fc.boolean(), (width, depth, degrees, isRight) => {
      const at = (x, y) => roundPoint(rotate({ x, y }, degrees));
      const floor = furnished(
        room(5000, 4000, { degrees, thickness: 95 }),
        sofa({ ...at(2500, 2000), rotation: degrees }),
      );
      const after = typed(typed(dragged(floor, at(isRight ? 3940 : 1060, 460)), 'width', width), 'depth', depth);
      const gaps = gapsIn(after);
      for (const gap of [gaps.back, isRight ? gaps.right : gaps.left])
        expect(Math.abs(gap)).toBeLessThanOrEqual(degrees % 90 ? 1 : 0);
      expect(collisionOf(after, after.furniture[0])).toBeNull();
    }),
    SEEDED,
  );
});

test('a piece grows towards the side that has room', () => {
  const floor = furnished(room(4000, 3000), sofa({ x: 2900, y: 450 }));
  expect(gapsIn(typed(floor, 'width', 2600))).toMatchObject({ right: 50, left: 1350 });
});

test('a dragged side leaves the opposite edge within 1 mm at any rotation', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 359 }),
      fc.constantFrom(...SIDES),
      fc.integer({ min: -800, max: 3000 }),
      (rotation, side, by) => {
        const floor = furnished(EMPTY, sofa({ x: 123, y: -457, width: 2001, rotation }));
        const [before, after] = [floor.furniture[0], pulled(floor, side, by).after.furniture[0]];
        expect(Math.abs(after[dimensionOf(side)] - before[dimensionOf(side)] - by)).toBeLessThanOrEqual(5);
        expect(distance(middleOfSide(before, OPPOSITE[side]), middleOfSide(after, OPPOSITE[side]))).toBeLessThanOrEqual(
          1,
        );
      },
    ),
    SEEDED,
  );
});

test('a dragged side shows the size, catches on a wall and stops at the limits', () => {
  const floor = furnished(room(4003, 3000), sofa({ x: 2000, y: 450 }));
  expect(pulled(floor, 'right', 300).marks[0].text).toBe('240 × 90 cm');
  expect(gapsIn(pulled(floor, 'right', 930).after)).toMatchObject({ right: 0, left: 950 });
  expect(pulled(floor, 'right', -5000).after.furniture[0].width).toBe(10);
  expect(pulled(floor, 'right', 50_000).after.furniture[0].width).toBe(20_000);
});

test.each([9, 20_001])('%i mm is refused', (mm) => {
  expect(() => typed(furnished(EMPTY, sofa()), 'width', mm)).toThrow(
    'Furniture size must be between 1.0 cm and 20.00 m',
  );
});

test('locked proportions scale every size, and a round piece stays round about its centre', () => {
  expect(typed(furnished(EMPTY, sofa({ height: 800 })), 'width', 1050, true).furniture[0]).toMatchObject({
    depth: 450,
    height: 400,
  });
  expect(typed(furnished(EMPTY, piece('banquet-round')), 'width', 1829).furniture[0]).toMatchObject({
    depth: 1829,
    x: 0,
    y: 0,
  });
});

test('a leg must leave the L a notch', () => {
  expect(withLeg(piece('plain-l'), 'back', 450).legs).toEqual({ back: 450, side: 600 });
  expect(withLeg(piece('plain-l'), 'back', 1200)).toHaveProperty('refusal');
});

test('a mirrored L-sofa swaps its chaise', () => {
  const floor = furnished(EMPTY, piece('chaise-sofa'));
  const chaise = (each) => [-1000, 1000].map((x) => encloses(pieceOutline(each), { x, y: 600 }));
  expect(chaise(floor.furniture[0])).toEqual([true, false]);
  expect(chaise(mirrored(floor, floor.furniture)[0])).toEqual([false, true]);
});

test('a quarter turn keeps a piece in its corner', () => {
  const floor = furnished(room(4000, 3000), sofa({ x: 1050, y: 450 }));
  expect(turnedInPlace(floor, floor.furniture, 90)[0]).toMatchObject({ x: 450, y: 1050, rotation: 90 });
});

test.each([
  [28, 30],
  [37, 37],
  [-92, 270],
])('the turn handle at %i° gives %i°', (degrees, rotation) => {
  const floor = furnished(EMPTY, sofa());
  const from = { x: 1000, y: 600 };
  expect(turnDrag(floor.furniture, from, contextOf(floor))(rotate(from, degrees), []).floor.furniture[0].rotation).toBe(
    rotation,
  );
});
