/** Every kind of edit, made through the tools and the Inspector's own calls. Each gives an outcome, or null where it doesn't apply. */
import { boxOf, growBox } from '@/core/geometry/box';
import { curveLength, pointAlong } from '@/core/geometry/curve';
import { add, distance } from '@/core/geometry/vector';
import { pickById } from '@/core/plan/changes';
import { cornerAngle, setCornerAngle, setOwnSide, surveyRoom } from '@/core/plan/edits/rooms/surveying';
import { setRise } from '@/core/plan/edits/walls/curving';
import { moveWalls } from '@/core/plan/edits/walls/moveWalls';
import { reachesOf, withReach } from '@/core/plan/edits/walls/partitions';
import { deleteRoom, joinRun } from '@/core/plan/edits/walls/splitJoin';
import { setOuterThickness } from '@/core/plan/edits/walls/thickness';
import { figureBetween } from '@/core/plan/measured/figures';
import { rectangleSides, roomsNear, sidesOf } from '@/core/plan/rooms/shape';
import { faceLength, sideOfFace } from '@/core/plan/walls/faces';
import { ENDS } from '@/core/plan/walls/junctions';
import { dragWith, tapWith } from '@/core/tools/registry';
import { SELECTABLES } from '@/core/tools/select/kinds';
import { bendDrag, cornerDrag, sidewaysDrag } from '@/core/tools/walls/drags';
import {
  isolated,
  splitSelected,
  typedLength,
  typedRoomSize,
  typedThickness,
  wallChoice,
  wallUnder,
} from '@/core/tools/walls/selection';

import { FEATURE_EDITS } from './featureEdits';
import { MOVING_EDITS } from './movingEdits';
import { swipe } from './swipes';
import { contextOf } from '../support/drawn';

const closedRooms = ({ rooms }) => rooms.filter(({ kind }) => kind === 'enclosed');

/** A room, one of its longer sides, and the context after a tap on the wall behind that side. */
export function someSide(floor, roll) {
  const room = roll.pick(closedRooms(floor));
  const side = room && roll.pick(sidesOf(room).filter((each) => curveLength(each) > 600));
  if (!side) return null;
  const near = pointAlong(side, (0.2 + 0.6 * roll.share()) * curveLength(side), -1);
  const wall = wallUnder(floor, near, 5);
  const selection = wall && { kind: 'wall', ids: [wall.id], near, flipped: roll.chance(0.2) };
  const face = selection && wallChoice(floor, selection).face;
  return face?.room === room
    ? { room, face, near, selection, context: contextOf(floor, { selection, mmPerPx: 10 }) }
    : null;
}

const slip = (roll, most) => roll.pick([-1, 1]) * roll.between(5, most);
const anyWay = (roll, most) => ({ x: slip(roll, most), y: slip(roll, most) });

/** Edits by which the user asks for rooms to be divided, joined, opened or removed. */
export const REDRAWING = ['door across recess', 'remove feature', 'delete wall', 'delete room', 'swipe', 'add room'];

export const EDITS = {
  ...FEATURE_EDITS,
  ...MOVING_EDITS,
  'small length': (floor, { face, selection }, roll) =>
    typedLength(floor, selection, faceLength(face) + slip(roll, 100), 'metric'),
  length: (floor, { face, selection }, roll) =>
    typedLength(floor, selection, Math.max(400, faceLength(face) + slip(roll, 1200)), 'metric'),
  'room size'(floor, { room }, roll) {
    const dimension = roll.pick(['width', 'depth']);
    const side = rectangleSides(room)?.[dimension];
    return side && typedRoomSize(floor, room, dimension, Math.max(600, faceLength(side) + slip(roll, 600)));
  },
  space(floor, { selection, near }, roll) {
    const reach = roll.pick(reachesOf(floor, pickById(floor.walls, selection.ids)[0], near));
    return reach && { floor: withReach(floor, reach, Math.max(400, reach.mm + slip(roll, 500))), own: [reach.room.id] };
  },
  thickness: (floor, { selection }, roll) => typedThickness(floor, selection, roll.pick([75, 100, 115, 230, 240, 300])),
  'outer thickness': (floor, _, roll) => ({ floor: setOuterThickness(floor, roll.pick([100, 240, 300])) }),
  drag: (_, { selection, near, context }, roll) =>
    sidewaysDrag(selection, near, context)?.(add(near, anyWay(roll, 700)), []),
  'corner drag': (_, { selection, near, context }, roll) =>
    cornerDrag(selection, roll.pick(ENDS), near, context)(add(near, anyWay(roll, 300)), []),
  bend: (_, { selection, near, context }, roll) => bendDrag(selection, near, context)(add(near, anyWay(roll, 500)), []),
  rise(whole, { selection, face }, roll) {
    const {
      floor,
      walls: [wall],
    } = isolated(whole, selection);
    return { floor: setRise(floor, wall, sideOfFace(wall, face), wall.bulge ? 0 : roll.between(100, 400)) };
  },
  'own side': (floor, { room, face }, roll) =>
    room.polygon.length === 4 &&
    !face.bulge && { floor: setOwnSide(floor, face, room, faceLength(face) + slip(roll, 150)), own: [room.id] },
  diagonal(floor, { room }, roll) {
    const [a, , b] = room.polygon;
    return (
      room.polygon.length > 3 && {
        floor: surveyRoom(floor, room, [figureBetween(a, b, distance(a, b) + slip(roll, 80), 'diagonal')]),
        own: [room.id],
      }
    );
  },
  'corner angle'(floor, { room }, roll) {
    const side = roll.between(0, room.polygon.length - 1);
    return {
      floor: setCornerAngle(floor, room, side, 'start', cornerAngle(room, side) + slip(roll, 30) / 10),
      own: [room.id],
    };
  },
  'move all': (floor, _, roll) => ({ floor: moveWalls(floor, floor.walls, anyWay(roll, 3000)) }),
  split: (floor, { selection, near }) => splitSelected(floor, pickById(floor.walls, selection.ids)[0], near),
  join: (floor, { selection }) => ({ floor: joinRun(floor, pickById(floor.walls, selection.ids)[0]) }),
  opening: (floor, { near }) => tapWith('opening', near, contextOf(floor)),
  'add room'(floor, { face, context }, roll) {
    const [from, to] = [pointAlong(face, 0, 100), pointAlong(face, curveLength(face), roll.between(1200, 3000))];
    const isFree = !roomsNear(floor.rooms, growBox(boxOf([from, to]), -50)).length;
    const start = add(from, anyWay(roll, 100));
    return isFree && dragWith('room', start, context)(add(to, anyWay(roll, 100)), [start]);
  },
  swipe,
  'delete wall': (floor, { selection }, roll) =>
    roll.chance(0.3) && { floor: SELECTABLES.wall.remove(selection, floor) },
  'delete room': (floor, { room }, roll) => roll.chance(0.2) && { floor: deleteRoom(floor, room) },
};
