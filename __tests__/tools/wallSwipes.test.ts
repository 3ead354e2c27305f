import fc from 'fast-check';

import { advance, fromHeading } from '@/core/geometry/vector';
import { layWall } from '@/core/plan/edits/walls/chain/layWall';
import { deleteWalls } from '@/core/plan/edits/walls/splitJoin';
import { setOuterThickness } from '@/core/plan/edits/walls/thickness';
import { isOverruled } from '@/core/plan/measured/figures';
import { totalArea } from '@/core/plan/rooms/totals';
import { faceLength } from '@/core/plan/walls/faces';
import { typedLength } from '@/core/tools/walls/selection';
import { lastWallOf, typeLength } from '@/core/tools/walls/typedWall';

import { faceAt, strayEnds, wallAt } from '../edits/floors';
import { twinsOf } from '../rules/breaches';
import { toldOf } from '../support/drawn';
import { roomWalls, segment } from '../support/planDocuments';
import { measuredSides, size, sorted, surveyor, thicknesses } from '../support/surveyor';

const miss = fc.integer({ min: -70, max: 70 });

const losersOn = (floor) => floor.measured.filter((figure) => isOverruled(floor, figure)).map(({ mm }) => mm);

describe('a swipe along a wall', () => {
  test('makes no second wall, however the finger strays', () => {
    fc.assert(
      fc.property(thicknesses, miss, miss, fc.boolean(), fc.boolean(), (thickness, first, last, isBack, snap45) => {
        const pen = surveyor(thickness, roomWalls(4000, 3000));
        pen.context.settings.snap45 = snap45;
        const ends = [
          [500, first - 50],
          [3500, last - 50],
        ];
        const { floor } = pen.context;
        expect(pen.drag(...(isBack ? ends.reverse() : ends)).notice).toBe('There is a wall here already');
        expect(pen.context.floor).toBe(floor);
      }),
      { seed: 3, numRuns: 40 },
    );
  });

  test.each([
    ['runs on past its end', [2000, -50], [6000, -20], [segment(4050, -50, 6000, -50)]],
    ['runs into it', [-2000, -50], [2000, -30], [segment(-2000, -50, -50, -50)]],
    ['covers all of it', [-2000, -50], [6000, -50], [segment(-2000, -50, -50, -50), segment(4050, -50, 6000, -50)]],
  ])('adds only what is missing where it %s', (_, from, to, added) => {
    const pen = surveyor(100, roomWalls(4000, 3000));
    const { walls } = pen.context.floor;
    pen.drag(from, to);
    expect(pen.context.floor.walls).toMatchObject([...walls, ...added.map(({ start }) => ({ start }))]);
    expect([pen.areas(), twinsOf(pen.context.floor)]).toEqual([[12], []]);
  });

  test('a typed length stops at a wall that stands in line', () => {
    const pen = surveyor(100, roomWalls(4000, 3000));
    pen.wall(0, 5000, { x: -2000, y: -50 });
    expect([strayEnds(pen.context.floor), twinsOf(pen.context.floor)]).toEqual([[{ x: -5100, y: -50 }], []]);
  });

  test('a curved wall is not drawn twice either', () => {
    const pen = surveyor(100, [{ ...segment(0, 0, 4000, 0), bulge: -900 }]);
    pen.context.options.arc = true;
    expect(pen.drag([0, 0], [2000, 900], [4000, 0]).notice).toBe('There is a wall here already');
  });
});

describe('a swipe keeps the direction of the finger', () => {
  test.each([-100, 100, 250])('begun %i mm beside the chain’s dot', (aside) => {
    const pen = surveyor();
    pen.wall(0, 4000);
    pen.drag([4000 + aside, 0], [4000 + aside, 900]);
    expect(pen.context.floor.walls[1]).toMatchObject({ start: { x: 4050 }, end: { x: 4050 } });
  });

  test('begun 25 cm from a corner', () => {
    const pen = surveyor(100, roomWalls(4000, 3000));
    pen.context.mmPerPx = 25;
    pen.drag([3800, 3050], [3800, 4300]);
    expect(lastWallOf(pen.context.draft).angle).toBe(90);
  });
});

test.each([1, -1])('after the first wall an angle is that of the corner, turning %i', (way) => {
  const pen = surveyor();
  pen.wall(0, 4000);
  pen.wall(90 * way, 3000);
  expect(lastWallOf(pen.context.draft)).toMatchObject({ angle: 90 });
  pen.angle(92);
  expect(lastWallOf(pen.context.draft)).toMatchObject({ angle: 92, length: 3000 });
  const { start, end } = pen.context.floor.walls[1];
  expect([end.x - start.x, Math.sign(end.y), losersOn(pen.context.floor)]).toEqual([
    expect.closeTo(106, -0.7),
    way,
    [],
  ]);
});

test('a drag’s quick frames lay the wall that the whole mechanism would', () => {
  fc.assert(
    fc.property(
      thicknesses,
      size,
      fc.constantFrom(0, 90, 270),
      fc.boolean(),
      (thickness, length, heading, isOutside) => {
        const pen = surveyor(thickness);
        pen.context.options.measureOutside = isOutside;
        pen.wall(0, 6000);
        const { end } = pen.context.draft;
        pen.swipe(end, advance(end, fromHeading(heading), 1000 + length));
        const { base, swipe } = pen.context.draft.last;
        const { walls, measured } = layWall(base, swipe).floor;
        expect(pen.context.floor).toMatchObject({ walls, measured });
      },
    ),
    { seed: 4, numRuns: 30 },
  );
});

describe('closing', () => {
  test.each([0, 1, 2, 3])('wall %i of a measured room, deleted and drawn thicker, leaves its figures true', (index) => {
    const pen = surveyor();
    [4000, 3000, 4000, 3000].forEach((length, i) => pen.wall(90 * i, length));
    const { id, start, end } = pen.context.floor.walls[index];
    pen.apply({ floor: deleteWalls(pen.context.floor, [id]) });
    pen.context.settings.defaultWallMm = 300;
    pen.swipe(end, start);
    expect(measuredSides(pen.context.floor)).toEqual([3000, 3000, 4000, 4000]);
  });

  test('a slanted last wall leaves the others their typed lengths', () => {
    fc.assert(
      fc.property(size, size, thicknesses, fc.constantFrom(90, 270), (a, b, thickness, heading) => {
        const pen = surveyor(thickness);
        pen.wall(0, a);
        pen.wall(heading, b);
        pen.swipe(pen.context.draft.end, { x: 0, y: 0 });
        expect(measuredSides(pen.context.floor)).toEqual(sorted([a, b]));
      }),
      { seed: 8, numRuns: 30 },
    );
  });

  test.each([3000, 3080])('four sides that differ make a room out of square, the last %i', (last) => {
    const pen = surveyor();
    [4000, 3000, 3900, last].forEach((length, i) => expect(pen.wall(90 * i, length)).toBeUndefined());
    expect(measuredSides(pen.context.floor)).toEqual(sorted([4000, 3000, 3900, last]));
  });

  test('in an L that doesn’t add up, the newest wins and the loser is named', () => {
    const pen = surveyor();
    [0, 90, 180, 90, 180].forEach((heading, i) => pen.wall(heading, [5000, 2100, 2000, 1900, 3000][i]));
    pen.swipe(pen.context.draft.end, advance(pen.context.draft.end, fromHeading(270), 600));
    const outcome = typeLength(pen.context.draft, 4060, pen.context);
    expect(toldOf(pen.context.floor, outcome)).toBe('Room 1: the measured 2.10 m is now 2.16 m.');
    pen.apply(outcome);
    expect(losersOn(pen.context.floor)).toEqual([2100]);
  });

  test('a step that its own corner would fill is refused', () => {
    const pen = surveyor(240);
    [0, 90, 180].forEach((heading, i) => pen.wall(heading, [5000, 3000, 1000][i]));
    expect(() => pen.wall(90, 50)).toThrow('That step is too small for walls this thick');
  });
});

describe('measuring outside', () => {
  function house(thickness, way = 1) {
    const pen = surveyor(thickness);
    pen.context.options.measureOutside = true;
    const lengths = [12_000, 8000, 3000, 1200, 5000, 1200, 4000, 8000];
    [0, 90, 180, 90, 180, 270, 180, 270].forEach((heading, i) => {
      expect(pen.wall(way * heading, lengths[i])).toBeUndefined();
    });
    return pen;
  }
  const outside = ({ context }) => totalArea([context.floor], 'outside') / 1e6;

  test.each([100, 115, 300].flatMap((thickness) => [1, -1].map((way) => [thickness, way])))(
    'the typed lengths are the outside faces of %i mm walls, turning %i',
    (thickness, way) => {
      const pen = house(thickness, way);
      expect([outside(pen), pen.context.floor.measured.length, losersOn(pen.context.floor)]).toEqual([
        expect.closeTo(102, 2),
        8,
        [],
      ]);
    },
  );

  test('they hold when the outer walls get thicker, and can be retyped on the plan', () => {
    const pen = house(100);
    pen.apply({ floor: setOuterThickness(pen.context.floor, 360) });
    expect([outside(pen), losersOn(pen.context.floor)]).toEqual([expect.closeTo(102, 2), []]);
    const { floor } = pen.context;
    const top = wallAt(floor, 6000, 0);
    const near = { x: 6000, y: top.start.y - 400 };
    pen.apply(typedLength(floor, { kind: 'wall', ids: [top.id], near }, 12_500, 'metric'));
    expect(faceLength(faceAt(pen.context.floor, near.x, near.y))).toBe(12_500);
  });

  test.each([
    ['from its wall', 1000, 5000],
    ['flush with its corner', 0, 5000],
    ['as long as the house', 0, 8000],
  ])('a garage is measured out from the house, %s', (_, y, along) => {
    const pen = house(200);
    [6000, along, 6000].forEach((length, i) => {
      expect(pen.wall(90 * i, length, i ? undefined : { x: 11_900, y })).toBeUndefined();
    });
    expect([outside(pen), losersOn(pen.context.floor), strayEnds(pen.context.floor)]).toEqual([
      expect.closeTo(102 + (6 * along) / 1000, 2),
      [],
      [],
    ]);
  });

  test('lengths that were typed inside stay inside when the switch goes on', () => {
    const pen = surveyor();
    pen.wall(0, 4000);
    pen.wall(90, 3000);
    pen.context.options.measureOutside = true;
    pen.wall(180, 4200);
    pen.wall(270, 3200);
    expect([pen.areas(), losersOn(pen.context.floor)]).toEqual([[12], []]);
  });
});
