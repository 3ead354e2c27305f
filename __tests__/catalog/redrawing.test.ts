/** Resized pieces are redrawn: parts keep their size and multiply. */
import { defaultShape, entryOf } from '@/core/furniture/catalog/entries';
import { pathData } from '@/core/furniture/symbols/path';
import { symbolOf } from '@/core/furniture/symbols';
import { boxHeight, boxOf, boxWidth } from '@/core/geometry/box';
import { depthOutside, subpaths } from './measure';

const draw = (key, edits = {}) => symbolOf({ ...defaultShape(entryOf(key)), ...edits });
const sizesIn = (steps) =>
  subpaths(steps)
    .map(boxOf)
    .map((box) => [Math.round(boxWidth(box)), Math.round(boxHeight(box))]);
const chairsOf = (symbol) => symbol.solids.length - 1;

test('a wider sofa keeps its arms and gains cushions', () => {
  const [narrow, wide] = [1524, 2824].map((width) => draw('sofa', { width }));
  expect([narrow.seats, draw('sofa').seats, wide.seats]).toEqual([2, 3, 4]);
  expect(sizesIn(wide.raised).slice(0, 2)).toEqual(sizesIn(narrow.raised).slice(0, 2));
  expect(sizesIn(wide.raised).length - sizesIn(narrow.raised).length).toBe(4);
});

test.each(['sofa', 'dining-bench', 'daybed'])('a shallow %s seats no more than its width allows', (key) => {
  expect(draw(key, { depth: 200 }).seats).toBe(draw(key).seats);
});

test('a longer table gains chairs of the same size, outside its own outline', () => {
  const [short, long] = [1220, 3050].map((width) => draw('dining-table', { width }));
  expect([chairsOf(short), chairsOf(long)]).toEqual([4, 10]);
  expect(sizesIn(long.beneath)[0]).toEqual(sizesIn(short.beneath)[0]);
  expect(boxOf(long.outline)).toEqual({ minX: -1525, minY: -450, maxX: 1525, maxY: 450 });
  expect(boxHeight(boxOf(long.solids.flat()))).toBeCloseTo(900 + 2 * 350);
});

test('the largest banquet table draws and counts ten seats', () => {
  const table = draw('banquet-round', { width: 1829, depth: 1829 });
  expect([table.seats, chairsOf(table)]).toEqual([10, 10]);
});

test.each(['dining-table', 'banquet-round', 'conference-table', 'u-meeting-table', 'bench-desks', 'kitchen-island'])(
  '%s draws the number of chairs that is asked for',
  (key) => {
    const parts = draw(key, { seats: 0 }).solids.length;
    for (const seats of [1, 2, 5, 7, 12]) {
      const table = draw(key, { seats });
      expect([table.seats, table.solids.length - parts]).toEqual([seats, seats]);
    }
  },
);

test('a piece without seats ignores a seat count', () => {
  expect(draw('wardrobe', { seats: 4 }).seats).toBe(0);
});

test('a bed gains a second pillow at the narrowest double mattress', () => {
  const pillows = (width) => subpaths(draw('double-bed', { width }).raised).length - 1;
  expect([1045, 1280, 2010].map(pillows)).toEqual([1, 2, 2]);
});

test('a wardrobe gains doors and a stair gains treads', () => {
  expect([1000, 1500, 2000].map((width) => subpaths(draw('wardrobe', { width }).raised).length)).toEqual([2, 3, 4]);
  const risers = (depth) => sizesIn(draw('straight-stairs', { depth }).lines).filter(([width]) => width === 900).length;
  expect([2600, 3900].map(risers)).toEqual([9, 14]);
});

test.each([
  [590, 520],
  [900, 520],
  [590, 1000],
  [150, 520],
])('hob rings stay round at %i × %i', (width, depth) => {
  const rings = sizesIn(draw('cooker', { width, depth }).lines)
    .slice(0, -1)
    .filter(([, height]) => height > 45);
  expect(rings.length).toBeGreaterThan(0);
  for (const [across, down] of rings) expect(across).toBe(down);
});

test('a mirrored L-sofa swaps its chaise', () => {
  const covers = (symbol) => [-1000, 1000].map((x) => depthOutside({ x, y: 700 }, [symbol.outline]) === 0);
  expect(covers(draw('chaise-sofa'))).toEqual([true, false]);
  expect(covers(draw('chaise-sofa', { mirrored: true }))).toEqual([false, true]);
});

test('legs are as typed, keep their size as the piece grows, and never outgrow it', () => {
  const typed = draw('plain-l', { legs: { back: 450, side: 700 } });
  expect(typed.legs).toEqual({ back: 450, side: 700 });
  expect(typed.outline).toContainEqual({ x: -100, y: -150 });
  expect(draw('corner-sofa', { width: 4000 }).legs).toEqual(draw('corner-sofa').legs);
  expect(draw('u-sofa', { legs: { back: 9000, side: 9000 } }).legs).toEqual({ back: 2199, side: 1799 });
  expect(draw('sofa', { legs: { back: 450, side: 700 } }).legs).toBeNull();
});

test('an unknown key draws a plain rectangle', () => {
  const symbol = draw('sofa', { catalogKey: 'constructor', width: 200, depth: 100 });
  expect(pathData(symbol.body)).toBe('M-100 -50L100 -50L100 50L-100 50Z');
});

test('equal shapes share one symbol', () => {
  expect(draw('sofa', { width: 2100 })).toBe(draw('sofa', { width: 2100, height: 1 }));
  expect(draw('sofa', { width: 2100 })).not.toBe(draw('sofa', { width: 2100, seats: 2 }));
});

test('path data is turned clockwise, then moved, and rounded to a tenth', () => {
  const steps = [['M', 10, 0], ['C', 10, 1.26, 0, 5, 0, 20], ['Z']];
  expect(pathData(steps, { x: 100, y: 200, rotation: 90 })).toBe('M100 210C98.7 210 95 200 80 200Z');
});
