/** The verdict against a brute-force check that shares no code with it: points are sampled, and tested in each solid. */
import fc from 'fast-check';

import { collides, collisionOf } from '@/core/furniture/fit/collisions';
import { fitOf } from '@/core/furniture/fit/verdict';

import { furnished, piece, room, SEEDED, withOpenings } from '../support/furnished';

const [WIDTH, DEPTH, CEILING] = [4000, 3000, 2300];
const FLAT = withOpenings(
  { ...room(WIDTH, DEPTH), ceilingHeight: CEILING },
  { at: 1000, width: 900 },
  { at: 3000, width: 1200, kind: 'window', sill: 900, height: 1200 },
);

/** Each kind as boxes: [left, back, right, front] in millimetres from its back left corner, then bottom and top. */
const whole = (w, d, h) => [[0, 0, w, d, 0, h]];
const KINDS = {
  wardrobe: { size: [1000, 600, 2100], boxes: whole },
  larder: { size: [600, 600, 2350], boxes: whole },
  fridge: { size: [600, 650, 1850], boxes: whole },
  'base-unit': { size: [600, 600, 900], boxes: whole },
  'pedal-bin': { size: [340, 360, 650], boxes: whole },
  'wall-unit': { size: [800, 320, 720], hangs: true, boxes: whole },
  desk: {
    size: [1400, 600, 740],
    boxes: (w, d, h) => [
      [0, 0, w, d, h - 60, h],
      ...[0, w - 50].flatMap((x) => [0, d - 50].map((y) => [x, y, x + 50, y + 50, 0, h])),
    ],
  },
  'dining-chair': {
    size: [450, 500, 850],
    boxes: (w, d, h) => [
      [0, 0, w, d, 0, 0.6 * h],
      [0, 0, w, 0.35 * d, 0, h],
    ],
  },
};

const boxesOf = ({ catalogKey, width, depth, height, elevation = 0 }) =>
  KINDS[catalogKey]
    .boxes(width, depth, height)
    .map((box) => [...box.slice(0, 4), box[4] + elevation, box[5] + elevation]);

/** Points all over a piece's boxes, grown by `margin`, each with the heights that it is solid between. */
function samples(item, margin) {
  const [cos, sin] = [Math.cos, Math.sin].map((of) => of((item.rotation * Math.PI) / 180));
  const spread = (from, to) => {
    const count = Math.ceil((to - from) / 20);
    return Array.from({ length: count + 1 }, (_, i) => from - margin + ((to - from + 2 * margin) * i) / count);
  };
  return boxesOf(item).flatMap(([left, back, right, front, bottom, top]) =>
    spread(left - item.width / 2, right - item.width / 2).flatMap((u) =>
      spread(back - item.depth / 2, front - item.depth / 2).map((v) => ({
        x: item.x + u * cos - v * sin,
        y: item.y + u * sin + v * cos,
        bottom,
        top,
      })),
    ),
  );
}

function holderOf(item) {
  const [cos, sin] = [Math.cos, Math.sin].map((of) => of((item.rotation * Math.PI) / 180));
  const boxes = boxesOf(item);
  return ({ x, y, bottom, top }) => {
    const u = (x - item.x) * cos + (y - item.y) * sin + item.width / 2;
    const v = (y - item.y) * cos - (x - item.x) * sin + item.depth / 2;
    return boxes.some((box) => u > box[0] && v > box[1] && u < box[2] && v < box[3] && top > box[4] && bottom < box[5]);
  };
}

function bruteClash(item, others, margin) {
  const holders = others.map(holderOf);
  return samples(item, margin).some((point) => {
    const { x, y, bottom, top } = point;
    const inDoorway = x > 550 && x < 1450 && top <= 2040;
    const inWall = x < 0 || x > WIDTH || y > DEPTH || (y < 0 && !inDoorway);
    const inSwing = x > 550 && y > -100 && Math.hypot(x - 550, y) < 900 && bottom < 2040;
    const inWay = x > 550 && x < 1450 && y < 600 && bottom < 2000 && margin > 0;
    const onWindow = KINDS[item.catalogKey].hangs && x > 2400 && x < 3600 && y < 100 && top > 900 && bottom < 2100;
    return inWall || inSwing || inWay || onWindow || top > CEILING || holders.some((holds) => holds(point));
  });
}

const placement = fc
  .record({
    key: fc.constantFrom(...Object.keys(KINDS)),
    x: fc.integer({ min: 30, max: 370 }),
    y: fc.integer({ min: 15, max: 250 }),
    rotation: fc.oneof(fc.constantFrom(0, 90, 180, 270), fc.integer({ min: 0, max: 359 })),
    elevation: fc.constantFrom(500, 1400, 1550, 1900),
  })
  .map(({ key, x, y, rotation, elevation }) => {
    const [width, depth, height] = KINDS[key].size;
    return piece(key, { x: 10 * x, y: 10 * y, rotation, width, depth, height, ...(KINDS[key].hangs && { elevation }) });
  });

test('nothing that brute force finds in the way "fits", and nothing that it finds clear by 2 cm is red', () => {
  const seen = { clash: 0, clear: 0 };
  const agrees = fc.property(fc.array(placement, { minLength: 4, maxLength: 4 }), (pieces) => {
    const floor = furnished(FLAT, ...pieces);
    for (const item of floor.furniture) {
      const others = floor.furniture.filter((other) => other !== item);
      const isRed = fitOf(floor, [item], 'metric').tone === 'danger';
      expect([collisionOf(floor, item) !== null, collides(floor, item)]).toEqual([isRed, isRed]);
      expect(bruteClash(item, others, isRed ? 20 : -2)).toBe(isRed);
      seen[isRed ? 'clash' : 'clear']++;
    }
  });
  fc.assert(agrees, { ...SEEDED, unbiased: true });
  expect(Math.min(seen.clash, seen.clear)).toBeGreaterThan(100);
});
