/** A room is a thing that you can pick up. */
import { roomCentre } from '@/core/drawing/annotations';
import { add, sub } from '@/core/geometry/vector';
import { QUAD_FIGURES, quadFigure, surveyQuad } from '@/core/plan/edits/rooms/outOfSquare';
import { roomBox } from '@/core/plan/rooms/shape';
import { dragWith } from '@/core/tools/registry';

import { stubsOf, twinsOf } from '../rules/breaches';
import { contextOf } from '../support/drawn';
import { roomMeasurer } from '../support/roomMeasurer';

const topLeft = (room) => ({ x: roomBox(room).minX, y: roomBox(room).minY });
const selecting = (pen, names) => ({ kind: 'room', ids: names.map((name) => pen.named(name).id) });

/** The outcome of dragging rooms until the first one's top left corner is at a point. */
function dragged(pen, names, [x, y], more = {}, isMoving = false) {
  const room = pen.named(names[0]);
  const from = roomCentre(room);
  const context = contextOf(pen.context.floor, { mmPerPx: 20, selection: selecting(pen, names), ...more });
  return dragWith('select', from, context)(add(from, sub({ x, y }, topLeft(room))), [from], isMoving);
}

const STUDY = { top: 3050, right: 3160, bottom: 3190, left: 3050, diagonal: 4490 };

test.each([
  [STUDY, 9.68, [150, 120]],
  [STUDY, 9.68, [-260, -200]],
  [STUDY, 9.68, [300, -150]],
  [{ ...STUDY, diagonal: 4400 }, 9.684, [200, 100]],
])('a study out of square, drawn apart, drops into the corner between hall and kitchen', (survey, area, miss) => {
  const pen = roomMeasurer();
  pen.room('Hall', [0, 0], [1200, 5600], 1200, 5630);
  pen.room('Kitchen', [1300, 0], [4300, 2500], 3050, 2480);
  pen.room('Study', [9000, 3000], [12_000, 6000]);
  pen.make({
    floor: surveyQuad(pen.context.floor, pen.named('Study'), survey, 'metric'),
    own: [pen.named('Study').id],
  });

  expect(pen.make(dragged(pen, ['Study'], [1300 + miss[0], 2580 + miss[1]]))).toBe('');
  const { floor } = pen.context;
  expect(pen.sizes()).toEqual({ Hall: [1200, 5630], Kitchen: [3050, 2480], Study: expect.closeTo(area, 1.7) });
  expect(topLeft(pen.named('Study'))).toEqual({ x: 1300, y: 2580 });
  expect(floor.walls.some(({ taper }) => taper)).toBe(true);
  expect([twinsOf(floor), stubsOf(floor)]).toEqual([[], []]);
  for (const figure of QUAD_FIGURES)
    expect(quadFigure(floor, pen.named('Study'), figure)).toEqual({ mm: survey[figure], isMeasured: true });

  const sizes = pen.sizes();
  expect(pen.make(dragged(pen, ['Study'], [9000, 9000]))).toBe('');
  expect(pen.sizes()).toEqual({ ...sizes, Study: expect.closeTo(sizes.Study, 2) });
  expect(pen.context.floor.walls.filter(({ taper }) => taper)).toEqual([]);
});

test.each([-50, -30, 0, 30, 50])('a room %d mm wider than a gap fits it, by the partitions', (more) => {
  const pen = roomMeasurer();
  pen.room('Left', [0, 0], [3000, 3000], 3000, 3000);
  pen.room('Right', [5200, 0], [8200, 3000], 3000, 3000);
  pen.room('Bath', [0, 6000], [2000, 9000], 2000 + more, 3000);
  const sizes = pen.sizes();
  pen.make(dragged(pen, ['Bath'], [3170, 130]));
  expect(pen.sizes()).toEqual(sizes);
  expect(topLeft(pen.named('Bath')).y).toBe(0);
  const upright = pen.context.floor.walls.filter(({ start, end }) => start.x === end.x);
  expect(upright.map(({ thickness }) => thickness).sort()).toEqual([100, 100, 100, 100 - more].sort());
});

test('a drop onto another room is refused, and the preview says so', () => {
  const pen = roomMeasurer();
  pen.room('Hall', [0, 0], [4000, 4000]);
  pen.room('Bath', [6000, 0], [8000, 2000]);
  const text = 'That would put Bath on Hall';
  expect(dragged(pen, ['Bath'], [1000, 1000]).floor).toEqual({ refusal: text });
  expect(dragged(pen, ['Bath'], [1000, 1000], {}, true).marks).toContainEqual(expect.objectContaining({ text }));
});
