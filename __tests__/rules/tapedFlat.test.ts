import { readPlanJson, writePlanJson } from '@/core/formats/planJson';
import { withNewIds } from '@/core/formats/withNewIds';
import { blankPlan } from '@/core/plan/blank';
import { setOuterThickness } from '@/core/plan/edits/walls/thickness';
import { isMeasured } from '@/core/plan/measured/figures';
import { roomBox, sidesOf } from '@/core/plan/rooms/shape';

import { stubsOf, twinsOf } from './breaches';
import { ORDERS, TAPED, tapedFlat } from './tapedFlat';
import { dice } from '../support/dice';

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
