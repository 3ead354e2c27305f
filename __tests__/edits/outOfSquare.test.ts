/** Rooms that are no rectangles, from the figures of a tape. */
import { edgesOf, fromTopLeft, shoelace } from '@/core/geometry/polygon';
import { lowest } from '@/core/geometry/spatial';
import { distance, fromHeading, intersectLines, ORIGIN, scale } from '@/core/geometry/vector';
import { QUAD_FIGURES, quadFigure, surveyQuad } from '@/core/plan/edits/rooms/outOfSquare';
import { cornerAngle, setCornerAngle } from '@/core/plan/edits/rooms/surveying';
import { setOuterThickness } from '@/core/plan/edits/walls/thickness';
import { presentFigure } from '@/core/plan/measured/figures';
import { roomArea } from '@/core/plan/rooms/areas';
import { faceLength, roomFaces } from '@/core/plan/walls/faces';
import { typedDiagonal, typedOnWalk, walkedOn } from '@/core/tools/rooms/taping';
import { typedSide } from '@/core/tools/walls/selection';

import { dice } from '../support/dice';
import { roomMeasurer } from '../support/roomMeasurer';

const surveyed = (pen, name, survey) =>
  pen.make({ floor: surveyQuad(pen.context.floor, pen.named(name), survey, 'metric'), own: [pen.named(name).id] });

const STUDY = { top: 3050, right: 3160, bottom: 3190, left: 3050, diagonal: 4490 };

function study(withNeighbours) {
  const pen = roomMeasurer();
  if (withNeighbours) {
    pen.room('Hall', [-1300, -2600], [-100, 3000], 1200, 5630);
    pen.room('Kitchen', [0, -2600], [3000, -100], 3050, 2500);
  }
  pen.room('Study', [0, 0], [2800, 2700]);
  return pen;
}
const NEIGHBOURS = { Hall: [1200, 5630], Kitchen: [3050, 2500] };

test.each([false, true])('rooms up to 6° out of square read within 0.5%% (with neighbours: %s)', (withNeighbours) => {
  const roll = dice(3);
  for (let run = 0; run < 60; run++) {
    const lean = () => roll.between(-60, 60) / 10;
    const [width, depth] = [roll.between(2200, 5000), roll.between(2200, 5000)];
    const [b, d] = [{ x: width, y: 0 }, scale(fromHeading(90 + lean()), depth)];
    const c = intersectLines(b, fromHeading(90 + lean()), d, fromHeading(lean() / 2));
    const taped = (from, to) => Math.round(distance(from, to) / 10) * 10;
    const pen = study(withNeighbours);
    const survey = {
      top: taped(ORIGIN, b),
      right: taped(b, c),
      bottom: taped(c, d),
      left: taped(d, ORIGIN),
      diagonal: taped(ORIGIN, c),
    };
    expect(surveyed(pen, 'Study', survey)).not.toMatch(/is now/);
    const room = pen.named('Study');
    expect(Math.abs(roomArea(pen.context.floor, room) / shoelace([ORIGIN, b, c, d]) - 1)).toBeLessThan(0.005);
    expect(QUAD_FIGURES.map((figure) => quadFigure(pen.context.floor, room, figure))).toEqual(
      QUAD_FIGURES.map((figure) => ({ mm: survey[figure], isMeasured: true })),
    );
    if (withNeighbours) expect(pen.sizes()).toMatchObject(NEIGHBOURS);
  }
});

test('one side of a surveyed room can be retyped, and its other figures hold', () => {
  const pen = study(true);
  surveyed(pen, 'Study', STUDY);
  expect(pen.sizes()).toEqual({ ...NEIGHBOURS, Study: expect.closeTo(9.68, 1.7) });
  const [, right] = roomFaces(pen.named('Study'));
  expect(pen.make(typedSide(pen.context.floor, right, 3260, 'metric'))).not.toMatch(/is now/);
  expect(QUAD_FIGURES.map((figure) => quadFigure(pen.context.floor, pen.named('Study'), figure).mm)).toEqual([
    3050, 3260, 3190, 3050, 4490,
  ]);
  expect(pen.make(setOuterThickness(pen.context.floor, 300))).toBe('');
});

test.each([
  ['top', 305, 'top side'],
  ['right', 31_600, 'right side'],
  ['left', 1050, 'left side'],
  ['diagonal', 7490, 'diagonal'],
])('a %s of %i makes no room, and is named', (figure, mm, name) => {
  const pen = study(false);
  expect(surveyQuad(pen.context.floor, pen.named('Study'), { ...STUDY, [figure]: mm }, 'metric').refusal).toContain(
    `The ${name},`,
  );
});

test.each([87, 92])('a corner takes an angle of %i°, and the neighbours keep their sizes', (degrees) => {
  for (const side of [0, 1, 2, 3]) {
    const pen = study(true);
    const corner = pen.named('Study').polygon[side];
    pen.make({
      floor: setCornerAngle(pen.context.floor, pen.named('Study'), side, 'start', degrees),
      own: [pen.named('Study').id],
    });
    const room = pen.named('Study');
    const index = room.polygon.indexOf(lowest(room.polygon, (each) => distance(each, corner)));
    expect(cornerAngle(room, index)).toBeCloseTo(degrees, 1);
    expect(pen.sizes()).toMatchObject(NEIGHBOURS);
  }
});

describe('walking round a room', () => {
  const L = [
    [0, 0],
    [3500, 0],
    [3500, 2000],
    [6000, 2000],
    [6000, 4500],
    [0, 4500],
  ];
  const TYPED = [4100, 1420, 2780, 2780, 6880, 4200];

  /** Returns the sides that were asked for. */
  function walk(pen, first, way) {
    const order = L.map((_, i) => (first + way * i + 6) % 6);
    [...order, first].forEach((i) => pen.tap(...L[i]));
    pen.name('L');
    const asked = [];
    for (const { context } = pen; context.selection.taping;) {
      const { step } = context.selection.taping;
      asked.push(way > 0 ? order[step] : order[(step + 1) % 6]);
      pen.make(
        typedOnWalk(
          context.floor,
          context.selection,
          pen.named('L'),
          context.selection.taping,
          TYPED[asked.at(-1)],
          'metric',
        ),
      );
      pen.apply(walkedOn(context.floor, context.selection, pen.named('L'), context.selection.taping));
    }
    return asked;
  }

  test.each([true, false])('four figures make an L, from any corner and either way round (walls: %s)', (roomWalls) => {
    for (const first of [0, 1, 2, 3, 4, 5]) {
      for (const way of [1, -1]) {
        const pen = roomMeasurer({ options: { roomWalls } });
        expect(walk(pen, first, way)).toHaveLength(4);
        expect(edgesOf(fromTopLeft(pen.named('L').polygon)).map(faceLength)).toEqual(TYPED);
      }
    }
  });

  test.each([5950, 6000, 7000])('a first side of %i, as long as the whole sketch, leaves it an L', (mm) => {
    const pen = roomMeasurer();
    [...L, L[0]].forEach((at) => pen.tap(...at));
    pen.name('L');
    pen.make(typedSide(pen.context.floor, roomFaces(pen.named('L'))[0], mm, 'metric'));
    expect(roomFaces(pen.named('L')).map(faceLength)).toEqual([mm, 2000, 2500, 2500, mm + 2500, 4500]);
  });

  test('a diagonal then bends it, and its sides hold', () => {
    const pen = roomMeasurer();
    walk(pen, 0, 1);
    const { polygon } = pen.named('L');
    const mm = Math.round(distance(polygon[0], polygon[4])) + 60;
    expect(
      pen.make(typedDiagonal(pen.context.floor, pen.context.selection, pen.named('L'), [polygon[0], polygon[4]], mm)),
    ).toBe('');
    const { floor } = pen.context;
    expect(floor.measured.map((figure) => Math.abs(presentFigure(floor, figure) - figure.mm) <= 2)).toEqual(
      Array(5).fill(true),
    );
  });
});
