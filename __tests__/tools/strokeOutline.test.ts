import fc from 'fast-check';

import { evenlySpaced } from '@/core/geometry/stroke';
import { add, directionOf, distance, headingOf, rotate, scale, sub } from '@/core/geometry/vector';
import { strokeOutline } from '@/core/tools/rooms/strokeOutline';

const RUNS = 200;

function dice(seed) {
  const rolls = fc.sample(fc.noBias(fc.nat(9999)), { seed, numRuns: 120 });
  return (low, high) => low + ((high - low) * rolls.pop()) / 1e4;
}

/** Corners as x, y, x, y… in a unit square. */
const SHAPES = {
  rectangle: () => [0, 0, 1, 0, 1, 1, 0, 1],
  L: (roll, x = roll(0.3, 0.72), y = roll(0.28, 0.7)) => [0, 0, x, 0, x, y, 1, y, 1, 1, 0, 1],
  T: (roll, a = roll(0.22, 0.35), b = roll(0.65, 0.78), y = roll(0.3, 0.65)) => [
    0,
    0,
    1,
    0,
    1,
    y,
    b,
    y,
    b,
    1,
    a,
    1,
    a,
    y,
    0,
    y,
  ],
  U: (roll, a = roll(0.24, 0.35), b = roll(0.65, 0.76), y = roll(0.3, 0.7)) => [
    0,
    0,
    a,
    0,
    a,
    y,
    b,
    y,
    b,
    0,
    1,
    0,
    1,
    1,
    0,
    1,
  ],
  'cut corner': (roll, aspect, cut = roll(0.3, 0.5)) => [0, 0, 1 - cut / aspect, 0, 1, cut, 1, 1, 0, 1],
};

/** In pixels, from a phone's size to a tablet's, any way up and either way round. */
function intended(name, roll) {
  const [height, aspect] = [roll(190, 460), roll(1, 1.6)];
  const flat = name === 'cut corner' ? SHAPES[name](roll, aspect) : SHAPES[name](roll);
  const turn = 90 * Math.floor(roll(0, 4));
  const corners = flat.flatMap((x, i) =>
    i % 2 ? [] : rotate({ x: x * height * aspect, y: flat[i + 1] * height }, turn),
  );
  return roll(0, 1) < 0.5 ? corners : corners.reverse();
}

/** Misses each corner, rounds it, wobbles, leans, starts anywhere, and stops short or runs on. */
function byHand(corners, roll) {
  const missed = corners.map((corner) => add(corner, { x: roll(-7, 7), y: roll(-7, 7) }));
  const count = 400;
  const { points, step } = evenlySpaced([...missed, missed[0]], count + 1);
  const reach = Math.round(roll(4, 26) / step);
  const start = roll(0, 1) < 0.5 ? 0 : Math.floor(roll(0, count));
  const [lean, sway, wave, phase] = [roll(-6, 6), roll(1, 4.5), roll(9, 28), roll(0, 7)];
  const stride = Math.ceil(roll(0, 14) / step);
  return Array.from({ length: Math.floor((count + roll(-45, 60) / step) / stride) }, (_, n) => {
    const i = n * stride;
    const near = Array.from({ length: 2 * reach + 1 }, (__, j) => points[(start + i + j - reach + count) % count]);
    const along = (i * step) / wave + phase;
    const wobble = {
      x: sway * Math.sin(along) + Math.sin(n * 2.4),
      y: sway * Math.cos(along * 0.8) + Math.cos(n * 1.7),
    };
    return rotate(add(scale(near.reduce(add), 1 / near.length), wobble), lean);
  });
}

const headings = (ring) =>
  ring.map((corner, i) => Math.round(headingOf(directionOf(corner, ring[(i + 1) % ring.length]))) % 360);

const isOutline = (found, corners) =>
  found?.length === corners.length &&
  corners.some((_, shift) => {
    const meant = [...corners.slice(shift), ...corners.slice(0, shift)];
    const size = (ring, i) => sub(ring[i], ring[0]);
    return (
      `${headings(found)}` === `${headings(meant)}` &&
      meant.every((__, i) => distance(size(found, i), size(meant, i)) < 36)
    );
  });

test.each(Object.keys(SHAPES))('a wobbly %s is read as meant at least 98 times in 100', (name) => {
  const missed = Array.from({ length: RUNS }, (_, seed) => seed).filter((seed) => {
    const roll = dice(seed);
    const corners = intended(name, roll);
    const mmPerPx = roll(8, 30);
    const found = strokeOutline(
      byHand(corners, roll).map((point) => scale(point, mmPerPx)),
      mmPerPx,
    );
    return !isOutline(
      found?.map((point) => scale(point, 1 / mmPerPx)),
      corners,
    );
  });
  expect(missed.length).toBeLessThanOrEqual(RUNS * 0.02);
});

const path = (...flat) => flat.flatMap((x, i) => (i % 2 ? [] : { x, y: flat[i + 1] }));

test('corners come in the order drawn, from the one nearest the start', () => {
  const found = strokeOutline(path(3900, 3000, 4000, 3000, 4000, 0, 0, 0, 0, 3000, 3700, 3000), 10);
  path(4000, 3000, 4000, 0, 0, 0, 0, 3000).forEach((corner, i) => expect(distance(found[i], corner)).toBeLessThan(40));
});

test('a room that clearly leans keeps its lean', () => {
  const found = strokeOutline(
    path(0, 0, 4000, 0, 4000, 3000, 0, 3000, 0, 100).map((point) => rotate(point, 30)),
    10,
  );
  expect(headings(found)).toEqual([30, 120, 210, 300]);
});

test('a diagonal drag is no loop, however it curves', () => {
  for (let seed = 0; seed < RUNS; seed++) {
    const roll = dice(seed);
    const [length, bow, heading, hook] = [roll(60, 700), roll(-0.5, 0.5), roll(0, 360), roll(0, 0.1)];
    const stroke = Array.from({ length: 40 }, (_, i) =>
      rotate(scale({ x: i / 39 - (i > 35 ? hook : 0), y: bow * Math.sin((Math.PI * i) / 39) }, length), heading),
    );
    expect(strokeOutline(stroke, 1)).toBeNull();
  }
});

test.each([
  ['no points', []],
  ['a dot', path(5, 5, 5, 5)],
  ['two sides of a box', path(0, 0, 400, 0, 400, 300)],
  ['a drag out and back', path(0, 0, 400, 300, 10, 25)],
  ['a figure of eight', path(0, 0, 400, 300, 400, 0, 0, 300, 0, 10)],
])('%s is no loop', (_, stroke) => expect(strokeOutline(stroke, 1)).toBeNull());
