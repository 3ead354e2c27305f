/** Four rooms typed from a tape, and every order in which each touches an earlier one. */
import { roomBox } from '@/core/plan/rooms/shape';

import { roomMeasurer } from '../support/roomMeasurer';

export const TAPED = { Hall: [1200, 5630], Bathroom: [2400, 2150], Bedroom: [3620, 3410], Kitchen: [3050, 2480] };
const TOUCHES = {
  Hall: ['Bathroom', 'Bedroom', 'Kitchen'],
  Bathroom: ['Hall', 'Bedroom'],
  Bedroom: ['Hall', 'Bathroom'],
  Kitchen: ['Hall'],
};

export const permutations = (items) =>
  items.length < 2
    ? [items]
    : items.flatMap((item) => permutations(items.filter((other) => other !== item)).map((rest) => [item, ...rest]));
export const ORDERS = permutations(Object.keys(TAPED)).filter((order) =>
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

export function tapedFlat(order, roll, afterEach = (_) => {}) {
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
