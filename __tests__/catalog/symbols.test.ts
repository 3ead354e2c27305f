/** What holds for the drawing of every piece, at any size. */
import fc from 'fast-check';
import { PIECE_SIZE } from '@/config/limits.config';
import { CATALOG, defaultShape } from '@/core/furniture/catalog/entries';
import { pathData } from '@/core/furniture/symbols/path';
import { symbolOf } from '@/core/furniture/symbols';
import { boxOf } from '@/core/geometry/box';
import { allSteps, depthOutside, FILLED, isConvex, signedArea, subpaths } from './measure';

const MOST_STEPS = 6000;
const MOST_STEPS_AT_DEFAULT = 700;
const { min, max } = PIECE_SIZE;

function sizesOf({ defaultWidth: w, defaultDepth: d, presets }) {
  const sizes = [
    [w, d],
    [w / 2, d / 2],
    [2 * w, 2 * d],
    [2 * w, d],
    [w / 2, d],
    [w, 2 * d],
    [w, d / 2],
  ];
  sizes.push([min, min], [max, max], [min, max], [max, min], ...presets.map(({ width, depth }) => [width, depth]));
  return sizes.map(([width, depth]) => ({ width: Math.round(width), depth: Math.round(depth) }));
}

/** Everything that is wrong with a shape's symbol, in words. */
function faultsOf(shape, mostSteps = MOST_STEPS) {
  const symbol = symbolOf(shape);
  const steps = allSteps(symbol);
  const faults = [];
  if (!steps.every(([, ...numbers]) => numbers.every(Number.isFinite))) faults.push('not finite');
  if (steps.length === 0 || steps.length > mostSteps) faults.push(`${steps.length} steps`);

  const box = boxOf(symbol.outline);
  const edges = [-box.minX / shape.width, box.maxX / shape.width, -box.minY / shape.depth, box.maxY / shape.depth];
  if (edges.some((share) => Math.abs(share - 0.5) > 1e-6)) faults.push('outline is not the size of the piece');
  if (signedArea(symbol.outline) <= 0) faults.push('outline is anticlockwise');
  if (!symbol.solids.every(isConvex)) faults.push('a solid is concave');

  // A curved outline is a polygon, which cuts inside its curve by up to 0.22% of the radius.
  const slack = 0.01 + (symbol.outline.length > 8 ? 0.0016 * Math.max(shape.width, shape.depth) : 0);
  for (const layer of [...FILLED, 'lines', 'dashed']) {
    const paths = subpaths(symbol[layer]);
    const allowed = layer === 'beneath' ? symbol.solids : [symbol.outline];
    const overshoot = paths.flat().reduce((most, point) => Math.max(most, depthOutside(point, allowed)), 0);
    if (overshoot > slack) faults.push(`${layer} is ${overshoot.toFixed(2)} outside`);
    if (FILLED.includes(layer) && paths.some((path) => signedArea(path) < -1e-6))
      faults.push(`${layer} is anticlockwise`);
  }
  if (symbol.outline.some((point) => depthOutside(point, symbol.solids) > 0.01)) faults.push('solids miss the outline');
  return faults.map((fault) => `${shape.catalogKey} ${shape.width}×${shape.depth}: ${fault}`);
}

test('every piece draws finite, bounded paths inside its outline at usual sizes and at the limits', () => {
  const shapes = CATALOG.flatMap((entry) => sizesOf(entry).map((size) => ({ ...defaultShape(entry), ...size })));
  expect(shapes.flatMap((shape) => faultsOf(shape))).toEqual([]);
});

test('so does any size, mirrored or not, with any seats and legs', () => {
  const length = fc.oneof(fc.integer({ min, max }), fc.integer({ min: 200, max: 3000 }));
  const edits = fc.record({
    width: length,
    depth: length,
    mirrored: fc.boolean(),
    seats: fc.option(fc.integer({ min: 0, max: 40 }), { freq: 2 }),
    legs: fc.option(fc.record({ back: length, side: length }), { freq: 2 }),
  });
  const samples = fc.sample(edits, { seed: 4, numRuns: CATALOG.length * 6 });
  const shapes = samples.map((edit, i) => ({ ...defaultShape(CATALOG[i % CATALOG.length]), ...edit }));
  expect(shapes.flatMap((shape) => faultsOf(shape))).toEqual([]);
});

test('an absurd seat count does not swell the drawing', () => {
  const crowded = CATALOG.map((entry) => ({ ...defaultShape(entry), seats: 1_000_000 }));
  expect(crowded.flatMap((shape) => faultsOf(shape, 4 * MOST_STEPS))).toEqual([]);
});

test('default drawings are light enough to paint by the thousand', () => {
  const heavy = CATALOG.filter((entry) => allSteps(symbolOf(defaultShape(entry))).length > MOST_STEPS_AT_DEFAULT);
  expect(heavy.map(({ key }) => key)).toEqual([]);
});

test.each([
  [600, 600],
  [1000, 1000],
  [2000, 900],
  [900, 2000],
])('no two pieces look alike at %i × %i', (width, depth) => {
  const keysByDrawing = new Map();
  for (const entry of CATALOG) {
    const drawing = pathData(allSteps(symbolOf({ ...defaultShape(entry), width, depth })));
    keysByDrawing.set(drawing, [...(keysByDrawing.get(drawing) ?? []), entry.key]);
  }
  expect([...keysByDrawing.values()].filter((keys) => keys.length > 1)).toEqual([]);
});
