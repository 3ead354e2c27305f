/** Generated flats: a shell cut up by partitions, or rooms added one by one, with doors, furniture and some typed sizes. */
import { roomCentre } from '@/core/drawing/annotations';
import { boxesTouch, boxOf, growBox } from '@/core/geometry/box';
import { curveLength, pointAlong, tangentAlong } from '@/core/geometry/curve';
import { headingOf, roundPoint } from '@/core/geometry/vector';
import { setOuterThickness } from '@/core/plan/edits/walls/thickness';
import { newId } from '@/core/plan/ids';
import { rectangleSides, roomBox, roomHolds, sidesOf } from '@/core/plan/rooms/shape';
import { faceLength } from '@/core/plan/walls/faces';
import { tapWith } from '@/core/tools/registry';
import { typedRoomSize } from '@/core/tools/walls/selection';

import { contextOf, floorWithWalls, gated, hands, tryGate } from '../support/drawn';
import { segment, wallLoop } from '../support/planDocuments';

/** Some partitions stop on a face, and some outer walls have a joint beside a partition. */
function partitioned(roll) {
  const [width, depth, outer] = [roll.between(80, 130) * 100, roll.between(60, 100) * 100, roll.pick([100, 240, 300])];
  const walls = wallLoop(
    [
      [0, 0],
      [width, 0],
      [width, depth],
      [0, depth],
    ],
    outer,
  );
  const cells = [[0, 0, width, depth]];
  for (let cuts = roll.between(1, 7); cuts > 0; cuts--) {
    const [x1, y1, x2, y2] = cells.shift();
    const isWide = x2 - x1 > y2 - y1;
    const at = Math.round(((isWide ? x1 : y1) + (0.35 + 0.3 * roll.share()) * (isWide ? x2 - x1 : y2 - y1)) / 10) * 10;
    const [thickness, inset] = [roll.pick([75, 100, 115]), roll.pick([0, 0, 37])];
    walls.push(
      isWide ? segment(at, y1 + inset, at, y2 - inset, thickness) : segment(x1 + inset, at, x2 - inset, at, thickness),
    );
    cells.push(
      ...(isWide
        ? [
            [x1, y1, at, y2],
            [at, y1, x2, y2],
          ]
        : [
            [x1, y1, x2, at],
            [x1, at, x2, y2],
          ]),
    );
    if (isWide && !y1 && walls[0].end.x === width && roll.chance(0.5)) {
      walls[0] = segment(0, 0, at + 60, 0, outer);
      walls.push(segment(at + 60, 0, width, 0, outer));
    }
  }
  return floorWithWalls(walls);
}

function roomByRoom(roll) {
  const pen = hands('room');
  const size = () => roll.between(15, 45) * 100;
  pen.drag([0, 0], [size(), size()]);
  for (let more = roll.between(2, 7); more > 0; more--) {
    const { rooms } = pen.context.floor;
    const { minX, minY, maxX, maxY } = roomBox(roll.pick(rooms));
    const along = roll.pick([0, 0, 700]);
    const [x, y, right, down] = roll.pick([
      [maxX + 100, minY + along, 1, 1],
      [minX - 100, minY + along, -1, 1],
      [minX + along, maxY + 100, 1, 1],
      [maxX - along, minY - 100, -1, -1],
    ]);
    const to = { x: x + right * size(), y: y + down * size() };
    const isFree = rooms.every((room) => !boxesTouch(roomBox(room), growBox(boxOf([{ x, y }, to]), 90)));
    if (isFree) pen.drag([x, y], [to.x, to.y]);
  }
  return pen.context.floor;
}

/** A door or window in about every other side, and a small piece against one wall and in the middle of each room. */
export function furnished(bare, roll) {
  let floor = bare;
  const attempt = (proposal) => {
    const after = proposal ? tryGate(floor, proposal) : floor;
    if (!after.refusal) floor = after;
  };
  for (const room of bare.rooms) {
    const sides = sidesOf(room).filter((side) => curveLength(side) > 1800);
    for (const side of sides.filter(() => roll.chance(0.3))) {
      const at = pointAlong(side, (0.3 + 0.4 * roll.share()) * curveLength(side), 10);
      attempt(tapWith('opening', at, contextOf(floor)).floor);
    }
    const side = roll.pick(sides);
    const places = side ? [pointAlong(side, curveLength(side) / 2, -200), roomCentre(room)] : [];
    const pieces = places
      .filter((at) => roomHolds(room, at))
      .map((at) => ({
        ...roundPoint(at),
        id: newId(),
        floorId: floor.id,
        catalogKey: 'desk',
        width: 600,
        depth: 400,
        height: 700,
        rotation: headingOf(tangentAlong(side, curveLength(side) / 2)),
        mirrored: false,
        seats: null,
        legs: null,
        hue: 220,
        label: '',
      }));
    attempt({ ...floor, furniture: [...floor.furniture, ...pieces] });
  }
  return floor;
}

export function generatedFlat(roll) {
  let floor = roll.chance(0.5) ? partitioned(roll) : roomByRoom(roll);
  for (const room of floor.rooms.filter((each) => rectangleSides(each) && roll.chance(0.6))) {
    for (const dimension of ['width', 'depth'])
      floor = gated(floor, typedRoomSize(floor, room, dimension, faceLength(rectangleSides(room)[dimension])));
  }
  const thickened = roll.chance(0.3) ? tryGate(floor, { floor: setOuterThickness(floor, 300) }) : floor;
  return furnished(thickened.refusal ? floor : thickened, roll);
}
