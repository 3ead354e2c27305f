/** A real flat from its tape notes, through the real tools, in orders that nobody planned. */
import { isOverruled } from '@/core/plan/measured/figures';
import { roomArea } from '@/core/plan/rooms/areas';
import { totalArea } from '@/core/plan/rooms/totals';

import { stubsOf, twinsOf } from '../rules/breaches';
import { dice } from '../support/dice';
import { addFeatures, drawRoom, NOTES, TOUCHES } from '../support/flatSurvey';
import { screenlessHand } from '../support/screenlessHand';

const INDOORS = Object.keys(NOTES).filter((name) => name !== 'Balcony');

function touchingOrder(roll) {
  const order = [roll.pick(INDOORS)];
  const isNext = (name) => !order.includes(name) && TOUCHES[name].some((other) => order.includes(other));
  while (order.length < INDOORS.length) order.push(roll.pick(INDOORS.filter(isNext)));
  return order;
}

describe.each(['at the end', 'with each room'])('with bays and recesses added %s', (when) => {
  test.each([4, 11, 15, 74])('the flat reads as it was taped, seed %i', async (seed) => {
    const roll = dice(seed);
    const order = touchingOrder(roll);
    const hand = screenlessHand(roll, { mmPerPx: roll.between(18, 32) });
    const shape = async (names) => {
      await hand.press('Select');
      for (const name of names) await addFeatures(hand, name);
      await hand.press('Room');
    };
    for (const name of [...order, 'Balcony']) {
      await drawRoom(hand, name, roll.share);
      if (when === 'with each room') await shape([name]);
    }
    if (when === 'at the end') await shape(order);

    const { floor } = hand.context;
    expect(Object.fromEntries(floor.rooms.map((room) => [room.name, roomArea(floor, room) / 1e6]))).toEqual(
      Object.fromEntries(Object.entries(NOTES).map(([name, { area }]) => [name, expect.closeTo(area, 2)])),
    );
    expect((totalArea([floor], 'net') / 1e6).toFixed(2)).toBe('68.04');
    expect([stubsOf(floor), twinsOf(floor), floor.measured.filter((each) => isOverruled(floor, each))]).toEqual([
      [],
      [],
      [],
    ]);
    // Nothing is thicker than the study's slant makes it, and only tape error was worth a word.
    expect(floor.walls.filter(({ isSolid, thickness }) => !isSolid && thickness > 200)).toEqual([]);
    expect(hand.told().filter((sentence) => !sentence.startsWith('A partition took up'))).toEqual([]);
  });
});
