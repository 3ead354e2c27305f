import fc from 'fast-check';

import { drawFloor } from '@/core/drawing/drawFloor';
import { measuredLength } from '@/core/drawing/labels/markupLayout';
import { PAPER } from '@/core/drawing/palette';
import { frameAround, textWidthPx, wrapped } from '@/core/drawing/text';
import { newPiece } from '@/core/furniture/edits/putPieces';
import { boxAround, boxesTouch, boxOf } from '@/core/geometry/box';
import { withLength } from '@/core/plan/edits/markup';

import { floorWithWalls, hands } from '../support/drawn';
import { segment, roomWalls } from '../support/planDocuments';

const room = () => floorWithWalls(roomWalls(4000, 3000));

function measure(floor, from, to) {
  const { context, drag } = hands('measure', { floor });
  drag(from, to);
  return context.floor.measurements.map(measuredLength);
}

describe('a measurement', () => {
  test('held nearly square between two faces is their clear distance', () => {
    expect(measure(room(), [60, 1010], [3930, 1230])).toEqual([4000]);
  });

  test('snaps to inside and outside corners', () => {
    expect(measure(room(), [40, 30], [3960, 2950])).toEqual([5000]);
    expect(measure(room(), [-150, -140], [4140, -160])).toEqual([4200]);
  });

  test('snaps to a free wall’s end and to a jamb', () => {
    const door = {
      id: 'door',
      wallId: 'wall-0',
      kind: 'door',
      offsetAlongWall: 1500,
      width: 900,
      swing: 'left',
      side: 'left',
      leaf: 'single',
    };
    expect(measure(floorWithWalls([segment(0, 0, 3000, 0)], { openings: [door] }), [-30, 90], [1020, 100])).toEqual([
      1050,
    ]);
  });

  test('snaps to a furniture edge', () => {
    const shape = {
      catalogKey: 'desk',
      width: 1400,
      depth: 700,
      height: 750,
      mirrored: false,
      seats: null,
      legs: null,
      label: '',
    };
    const floor = room();
    const furniture = [{ ...newPiece(floor, shape), x: 2000, y: 350 }];
    expect(measure({ ...floor, furniture }, [2760, 400], [3950, 430])).toEqual([1300]);
  });

  test('ignores the grid and 45° snapping in the open', () => {
    expect(measure(room(), [1013, 1007], [3013, 1107])).toEqual([2002]);
  });

  test('takes any typed length exactly, at any angle', () => {
    const offset = fc.integer({ min: -5000, max: 5000 });
    const readsBack = fc.property(offset, offset, fc.integer({ min: 10, max: 100_000 }), (x, y, mm) => {
      const measurement = { a: { x: 7, y: -3 }, b: { x, y } };
      expect(measuredLength({ ...measurement, ...withLength(measurement, mm) })).toBe(mm);
    });
    fc.assert(readsBack, { seed: 8, numRuns: 1000 });
  });
});

test('a freehand stroke keeps its corners and drops the points between', () => {
  const { context, drag } = hands('note');
  drag([0, 0], [500, 1], [1000, 0], [1001, 400], [1000, 800]);
  expect(context.floor.notes[0].points.map(({ x, y }) => `${x},${y}`)).toEqual(['0,0', '1000,0', '1000,800']);
});

test('a tap beside handwriting is a dot, and one further off asks for text', () => {
  const { context, drag, tap } = hands('note');
  drag([0, 0], [0, 40 * context.mmPerPx]);
  expect(tap(0, -200 * context.mmPerPx).prompt).toBeDefined();
  expect(tap(0, -14 * context.mmPerPx).prompt).toBeUndefined();
  expect(context.floor.notes.map(({ kind }) => kind)).toEqual(['freehand', 'freehand']);
});

test('text wraps between words, and within one that is too long', () => {
  expect(wrapped('damp patch above\nsill', 10, 70)).toEqual(['damp patch', 'above', 'sill']);
  expect(wrapped('a'.repeat(25), 10, 65)).toEqual(['a'.repeat(10), 'a'.repeat(10), 'a'.repeat(5)]);
});

test('a note and two measurements through a room’s middle cover no label', () => {
  const writing = hands('note', { floor: room() });
  writing.apply(writing.tap(2000, 1500).prompt.answered('Damp'));
  const { context, drag } = hands('measure', { floor: writing.context.floor });
  drag([0, 0], [4000, 3000]);
  drag([0, 1500], [4000, 1500]);
  const { labels } = drawFloor(context.floor, {
    palette: PAPER,
    units: 'metric',
    mmPerPx: 8,
    window: boxAround({ x: 0, y: 0 }, 9000),
  });
  expect(labels.map(({ text }) => text)).toEqual(expect.arrayContaining(['Damp', '12.00 m²', '5.00 m']));
  const boxes = labels.map(({ text, at, sizePx, angle }) =>
    boxOf(frameAround(at, textWidthPx(text, sizePx) * 8, sizePx * 8, angle)),
  );
  expect(labels.filter((_, i) => boxes.some((other, j) => j < i && boxesTouch(boxes[i], other)))).toEqual([]);
});
