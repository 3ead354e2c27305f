/** Groups, rows and columns, filling a room, and who takes a touch. */
import fc from 'fast-check';

import { inventoryOf } from '@/core/furniture/catalog/inventory';
import { grouped, mirrored, turnedInPlace, ungrouped } from '@/core/furniture/edits/arranging';
import { aligned, spacedEvenly } from '@/core/furniture/edits/lanes';
import { withPieces, withPiecesMoved } from '@/core/furniture/edits/putPieces';
import { usualGaps } from '@/core/furniture/edits/repeat';
import { clashingIn } from '@/core/furniture/fit/collisions';
import { withGap } from '@/core/furniture/fit/gaps';
import { pieceBox } from '@/core/furniture/footprint';
import { duplicatePieces, fillRoom, repeatPieces } from '@/core/tools/furniture/addPieces';
import { dragWith, tapWith } from '@/core/tools/registry';

import { contextOf, gated, hands } from '../support/drawn';
import {
  dragged,
  EMPTY,
  furnished,
  gapsIn,
  piece,
  room,
  SEEDED,
  selected,
  verdictIn,
  withOpenings,
} from '../support/furnished';

const desk = (x, y) => piece('desk', { x, y, width: 1400, depth: 600 });
const withChair = (x, y) => [desk(x, y), piece('office-chair', { x, y: y + 450, rotation: 180 })];
const box = (x, y, more = {}) => piece('plain-rectangle', { x, y, width: 1000, depth: 600, ...more });
const desksOf = (floor) => floor.furniture.filter(({ catalogKey }) => catalogKey === 'desk');
const places = (pieces) => pieces.map(({ x, y }) => [x, y]);
const distinct = (pieces, axis) => [...new Set(pieces.map((each) => each[axis]))].sort((a, b) => a - b);
const edited = (floor, pieces) => gated(floor, withPiecesMoved(floor, pieces));
const grid = (jitter = () => 0) =>
  Array.from({ length: 12 }, (_, i) =>
    withChair(1500 + (i % 4) * 2000 + jitter(i), 1200 + Math.floor(i / 4) * 2000 + jitter(i + 12)),
  ).flat();

describe('rows and columns', () => {
  test('an even grid stays as it is under every button', () => {
    const floor = furnished(EMPTY, ...grid());
    for (const axis of ['x', 'y']) {
      const results = [
        spacedEvenly(floor, floor.furniture, axis),
        ...[0, 0.5, 1].map((share) => aligned(floor, floor.furniture, axis, share)),
      ];
      for (const pieces of results) expect(edited(floor, pieces)).toBe(floor);
    }
  });

  test('twelve rough desks are aligned, spaced, duplicated and turned with their chairs, and nothing overlaps', () => {
    const jitters = fc.array(fc.integer({ min: -250, max: 250 }), { minLength: 24, maxLength: 24 });
    const staysTidy = fc.property(jitters, fc.boolean(), (jitter, withChairs) => {
      let floor = furnished(room(19_000, 10_000), ...grid((i) => jitter[i]));
      const chosen = () => (withChairs ? floor.furniture : desksOf(floor));
      for (const axis of ['x', 'y']) floor = edited(floor, aligned(floor, chosen(), axis, 0));
      for (const axis of ['x', 'y']) floor = edited(floor, spacedEvenly(floor, chosen(), axis));
      const [xs, ys] = ['x', 'y'].map((axis) => distinct(desksOf(floor), axis));
      expect([xs.length, ys.length]).toEqual([4, 3]);
      expect(Math.abs(xs[3] - xs[2] - (xs[1] - xs[0]))).toBeLessThanOrEqual(1);
      expect(places(floor.furniture.filter((_, i) => i % 2))).toEqual(desksOf(floor).map(({ x, y }) => [x, y + 450]));

      const outcome = duplicatePieces(contextOf(floor), selected(...chosen()).ids);
      floor = gated(floor, outcome);
      const copies = floor.furniture.filter(({ id }) => outcome.selection.ids.includes(id));
      floor = edited(floor, turnedInPlace(floor, copies, 90));
      expect([floor.furniture.length, clashingIn(floor)]).toEqual([48, []]);
    });
    fc.assert(staysTidy, { ...SEEDED, numRuns: 12 });
  });

  test('pieces at different heights can share a middle', () => {
    const floor = furnished(EMPTY, box(0, 0), piece('rug', { x: 400, y: 100 }));
    expect(distinct(aligned(floor, floor.furniture, 'x', 0.5), 'x')).toHaveLength(1);
  });
});

describe('a desk’s chair', () => {
  const office = furnished(room(6000, 5000), ...withChair(3000, 2000));

  test('follows it to a wall, a typed gap and a mirror, but moves alone itself', () => {
    const [turned, chair] = dragged(office, { x: 5690, y: 2500 }).furniture;
    expect([turned, chair]).toMatchObject([
      { x: 5700, rotation: 90 },
      { x: 5250, y: 2500, rotation: 270 },
    ]);
    const typed = edited(office, [withGap(office, office.furniture[0], 'front', 1000)]);
    expect([gapsIn(typed).front, typed.furniture[1].y]).toEqual([1000, 4150]);
    const aside = edited(office, [{ ...office.furniture[1], x: 3200 }]);
    expect(places(edited(aside, mirrored(aside, [aside.furniture[0]])).furniture)).toEqual([
      [3000, 2000],
      [2800, 2450],
    ]);
  });

  test('is repeated with it', () => {
    const gaps = usualGaps(office.furniture);
    const floor = gated(
      office,
      repeatPieces(contextOf(office), [office.furniture[0].id], { columns: 2, rows: 2, ...gaps }),
    );
    expect([floor.furniture.length, clashingIn(floor)]).toEqual([8, []]);
  });
});

describe('a group', () => {
  const loose = furnished(EMPTY, box(0, 0), box(1500, 0), box(5000, 3000));
  const floor = gated(loose, withPieces(loose, grouped(loose, loose.furniture.slice(0, 2))));
  const [first, second, other] = floor.furniture;

  test('is taken whole by a tap or a drag, and a second tap singles one out', () => {
    const { context, tap, drag } = hands('select', { floor });
    drag([0, 0], [0, 1000]);
    expect(places(context.floor.furniture)).toEqual([
      [0, 1000],
      [1500, 1000],
      [5000, 3000],
    ]);
    tap(1500, 1000);
    expect(context.selection.ids).toEqual([second.id]);
    drag([1500, 1000], [2500, 2000]);
    expect(places(context.floor.furniture).slice(0, 2)).toEqual([
      [0, 1000],
      [2500, 2000],
    ]);
  });

  test('aligns as one, and its copy is a group of its own', () => {
    expect(places(edited(floor, aligned(floor, floor.furniture, 'x', 1)).furniture)).toEqual([
      [3500, 0],
      [5000, 0],
      [5000, 3000],
    ]);
    const groups = gated(floor, duplicatePieces(contextOf(floor), [first.id, second.id])).furniture.map(
      ({ groupId }) => groupId,
    );
    expect(groups).toEqual([first.groupId, first.groupId, undefined, groups[3], groups[3]]);
    expect([first.groupId, undefined]).not.toContain(groups[3]);
  });

  test('comes apart again', () => expect([...ungrouped(floor, [first]), other]).toEqual(loose.furniture));
});

describe('a touch', () => {
  test('anywhere on another piece goes to that piece, at any zoom', () => {
    const bed = piece('double-bed', { x: 2000, y: 1050, width: 1600, depth: 2100 });
    const stand = piece('nightstand', { x: 950, y: 200, width: 500, depth: 400 });
    const floor = furnished(room(7000, 4000), bed, stand, desk(4000, 2500), desk(5500, 2500));
    const share = fc.double({ min: -0.49, max: 0.49, noNaN: true });
    const isTaken = fc.property(
      fc.constantFrom([1, 0], [2, 3], [0, 1]),
      share,
      share,
      fc.integer({ min: 3, max: 40 }),
      (pair, u, v, mmPerPx) => {
        const [chosen, aimed] = pair.map((i) => floor.furniture[i]);
        const at = { x: aimed.x + u * aimed.width, y: aimed.y + v * aimed.depth };
        const context = contextOf(floor, { selection: selected(chosen), mmPerPx });
        expect(tapWith('select', at, context)).toEqual({ selection: selected(aimed) });
        expect(dragWith('select', at, context)({ x: at.x, y: at.y + 900 }, []).selection).toEqual(selected(aimed));
      },
    );
    fc.assert(isTaken, SEEDED);
  });

  test('again reaches the piece beneath, which can then be dragged', () => {
    const floor = furnished(EMPTY, piece('rug'), box(0, 0), piece('table-lamp'));
    const { context, tap, drag } = hands('select', { floor, mmPerPx: 3 });
    const picked = () => (tap(0, 0), floor.furniture.findIndex(({ id }) => id === context.selection.ids[0]));
    expect([picked(), picked(), picked(), picked(), picked(), picked()]).toEqual([2, 1, 0, 2, 1, 0]);
    drag([0, 0], [700, 0]);
    expect(distinct(context.floor.furniture, 'x')).toEqual([0, 700]);
    expect(context.floor.furniture[0].x).toBe(700);
  });

  test('on bare floor keeps what Several has gathered', () => {
    const floor = furnished(room(6000, 5000), box(1000, 1000), box(3000, 1000));
    const { context, tap } = hands('select', { floor, options: { selectMany: true } });
    for (const at of [
      [1000, 1000],
      [3000, 3000],
      [9000, 9000],
      [3000, 4900],
      [3000, 1000],
    ])
      tap(...at);
    expect(context.selection).toEqual(selected(...floor.furniture));
  });
});

describe('filling a room', () => {
  const round = piece('banquet-round', { x: 4000, y: 4000, width: 1500, depth: 1500 });
  const gaps = { columnGap: 1524, rowGap: 1524 };
  const filled = (floor) => gated(floor, fillRoom(contextOf(floor), [round.id], gaps));
  const hall = furnished(room(14_000, 11_000), round);

  test('is centred, with the free space to the walls too', () => {
    const floor = filled(hall);
    expect([distinct(floor.furniture, 'x'), distinct(floor.furniture, 'y')]).toEqual([
      [2464, 5488, 8512, 11_536],
      [2476, 5500, 8524],
    ]);
    expect(floor.furniture.map((_, i) => verdictIn(floor, i).slice(0, 4))).toEqual(Array(12).fill('good'));
  });

  test('leaves out what a column or a door is in the way of', () => {
    expect(filled(furnished(hall, piece('square-column', { x: 5500, y: 5500 }))).furniture).toHaveLength(1 + 11);
    const store = furnished(withOpenings(room(4000, 1800), { at: 1500 }), box(3000, 1200));
    const after = gated(store, fillRoom(contextOf(store), [store.furniture[0].id], { columnGap: 0, rowGap: 0 }));
    expect([after.furniture.length, clashingIn(after)]).toEqual([10, []]);
    expect(Math.min(...after.furniture.map((each) => pieceBox(each).minX))).toBe(0);
  });

  test('says when none fits', () =>
    expect(() => filled(furnished(room(4400, 4400), round))).toThrow(/None fits in Room 1/));
});

test('the piece list tells left from right, where they differ', () => {
  const both = (key) => [piece(key), piece(key, { mirrored: true })];
  const lines = inventoryOf([...both('chaise-sofa'), ...both('dining-chair'), ...both('drainer-sink')]);
  expect(lines.map(({ hand, ids }) => [hand, ids.length])).toEqual([
    [null, 2],
    ['left-hand', 1],
    ['right-hand', 1],
    [null, 1],
    ['mirrored', 1],
  ]);
});
