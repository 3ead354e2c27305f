/** Picking rooms up, for the property test. */
import { roomCentre } from '@/core/drawing/annotations';
import { add } from '@/core/geometry/vector';
import { reorientFloor } from '@/core/plan/edits/turnFloor';
import { copyOfRooms, pasteRooms } from '@/core/tools/rooms/copying';
import { reorientRooms, roomsDrag } from '@/core/tools/rooms/moving';

import { contextOf } from '../support/drawn';

const someRooms = (floor, room, roll) =>
  [...new Set([room, ...(roll.chance(0.3) ? [roll.pick(floor.rooms)] : [])])].map(({ id }) => id);

export const MOVING_EDITS = {
  'drag room'(floor, { room }, roll) {
    const [from, most] = [roomCentre(room), roll.pick([600, 5000, 12_000])];
    const drag = roomsDrag(someRooms(floor, room, roll), from, contextOf(floor, { mmPerPx: 20 }));
    const to = add(from, { x: roll.between(-most, most), y: roll.between(-most, most) });
    // Nobody lets go while the preview says no.
    return !drag(to, [], true).marks?.some(({ tone }) => tone === 'danger') && drag(to, []);
  },
  'turn room': (floor, { room }, roll) =>
    reorientRooms(floor, someRooms(floor, room, roll), roll.pick(['turn', 'mirror'])),
  'duplicate room': (floor, { room }, roll) =>
    roll.chance(0.5) && pasteRooms(contextOf(floor), copyOfRooms(floor, someRooms(floor, room, roll))),
  'turn floor': (floor, { near }, roll) => ({ floor: reorientFloor(floor, roll.pick(['turn', 'mirror']), near) }),
};
