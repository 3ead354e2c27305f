/** Four rooms typed from a tape, in every order in which each touches an earlier one. */
import { readPlanJson, writePlanJson } from '@/core/formats/planJson';
import { withNewIds } from '@/core/formats/withNewIds';
import { blankPlan } from '@/core/plan/blank';
import { setOuterThickness } from '@/core/plan/edits/walls/thickness';
import { isMeasured } from '@/core/plan/measured/figures';
import { roomBox, sidesOf } from '@/core/plan/rooms/shape';

import { stubsOf, twinsOf } from './breaches';
import { dice } from '../support/dice';
import { roomMeasurer } from '../support/roomMeasurer';

const TAPED = { Hall: [1200, 5630], Bathroom: [2400, 2150], Bedroom: [3620, 3410], Kitchen: [3050, 2480] };
const TOUCHES = {
  Hall: ['Bathroom', 'Bedroom', 'Kitchen'],
  Bathroom: ['Hall', 'Bedroom'],
  Bedroom: ['Hall', 'Bathroom'],
  Kitchen: ['Hall'],
};

const permutations = (items) =>
  items.length < 2
    ? [items]
    : items.flatMap((item) => permutations(items.filter((other) => other !== item)).map((rest) => [item, ...rest]));
const ORDERS = permutations(Object.keys(TAPED)).filter((order) =>
  order.every((name, i) => !i || order.slice(0, i).some((earlier) => TOUCHES[name].includes(earlier))),
);

/** Where a hand starts each room, on the rooms that are there, and which way it drags. */
function startOf(name, { Hall, Bathroom, Bedroom, Kitchen }, wall) {
  if (name === 'Kitchen') return Hall && [Hall.maxX + wall, Hall.minY, 1, 1];
  if (name === 'Bathroom')
    return Hall ? [Hall.minX - wall, Hall.minY, -1, 1] : Bedroom && [Bedroom.maxX, Bedroom.minY - wall, -1, -1];
  if (name === 'Bedroom')
    return Bathroom ? [Bathroom.maxX, Bathroom.maxY + wall, -1, 1] : Hall && [Hall.minX - wall, Hall.maxY, -1, -1];
  if (Kitchen) return [Kitchen.minX - wall, Kitchen.minY, -1, 1];
  return Bathroom ? [Bathroom.maxX + wall, Bathroom.minY, 1, 1] : Bedroom && [Bedroom.maxX + wall, Bedroom.maxY, 1, -1];
}

function tapedFlat(order, roll, afterEach = (_) => {}) {
  const pen = roomMeasurer();
  for (const name of order) {
    const boxes = Object.fromEntries(pen.context.floor.rooms.map((room) => [room.name, roomBox(room)]));
    const [x, y, right, down] = startOf(name, boxes, 100) ?? [0, 0, 1, 1];
    const [width, depth] = TAPED[name];
    const sketched = (mm) => mm * (0.7 + 0.33 * roll.share());
    pen.room(
      name,
      [x + roll.between(-80, 80), y + roll.between(-80, 80)],
      [x + right * sketched(width), y + down * sketched(depth)],
      width,
      depth,
    );
    afterEach(pen);
  }
  return pen;
}

describe('a tape that doesn’t quite add up', () => {
  test.each(ORDERS.map((order) => [order.join(', '), order]))('%s read their typed sizes', (_, order) => {
    for (const seed of [1, 2, 3]) {
      const pen = tapedFlat(order, dice(seed));
      const { Hall, Bathroom, Bedroom } = Object.fromEntries(
        pen.context.floor.rooms.map((room) => [room.name, roomBox(room)]),
      );
      expect([pen.sizes(), Bathroom.minY, Bedroom.maxY]).toEqual([TAPED, Hall.minY, Hall.maxY]);
      expect([pen.make(setOuterThickness(pen.context.floor, 300)), pen.sizes()]).toEqual(['', TAPED]);
      expect([stubsOf(pen.context.floor), twinsOf(pen.context.floor)]).toEqual([[], []]);
    }
  });

  test.each(ORDERS.map((order) => [order.join(', '), order]))(
    '%s do so with thick outer walls all along',
    (_, order) => {
      const pen = tapedFlat(order, dice(4), (each) => each.make(setOuterThickness(each.context.floor, 300)));
      expect(pen.sizes()).toEqual(TAPED);
    },
  );

  test('a room across the end of a hall and two rooms has a straight wall', () => {
    const pen = tapedFlat(['Hall', 'Bathroom', 'Bedroom', 'Kitchen'], dice(5));
    const [hall, bedroom] = ['Hall', 'Bedroom'].map((name) => roomBox(pen.named(name)));
    pen.room('Porch', [bedroom.minX, hall.maxY + 100], [hall.maxX, hall.maxY + 2000], 4950, 1800);
    expect(pen.sizes()).toEqual({ ...TAPED, Porch: [4950, 1800] });
    expect([roomBox(pen.named('Porch')).minX, roomBox(pen.named('Porch')).maxX]).toEqual([
      roomBox(pen.named('Bedroom')).minX,
      roomBox(pen.named('Hall')).maxX,
    ]);
  });

  test('its figures are in the plan file and in a duplicate', () => {
    const { floor } = tapedFlat(ORDERS[0], dice(6)).context;
    const [read] = readPlanJson(writePlanJson({ ...blankPlan('Flat'), floors: [floor] })).plan.floors;
    expect([read.measured, withNewIds(floor).measured]).toEqual([floor.measured, floor.measured]);
    expect(read.rooms.flatMap((room) => sidesOf(room).map((side) => isMeasured(read, side, room)))).toEqual(
      Array(16).fill(true),
    );
  });
});
