/** The one step that takes outlines, openings, zones, measurements and notes along with reshaped walls. */
import { boxAround, boxCentre, boxesTouch, boxHasPoint } from '@/core/geometry/box';
import { curveLength, distanceTo, line, locate, tangentAlong } from '@/core/geometry/curve';
import { shiftRing } from '@/core/geometry/polygon';
import { lowest } from '@/core/geometry/spatial';
import {
  add,
  clamp,
  distance,
  fromHeading,
  headingOf,
  magnitude,
  roundPoint,
  samePoint,
  sub,
} from '@/core/geometry/vector';
import { mapSome } from '@/core/plan/changes';
import { placeOf, type OpeningPlace } from '@/core/plan/edits/openings/hanging';
import { rehungOn } from '@/core/plan/edits/walls/rejoin';
import { bodyOf } from '@/core/plan/edits/walls/relay';
import { isOnItsOwnSide, measuredOfZone, sideBetween } from '@/core/plan/measured/figures';
import { enclosedRoomAt, roomBox, roomHolds, roomsNear, sidesOf } from '@/core/plan/rooms/shape';
import { faceOf, pointOnFace, SIDES } from '@/core/plan/walls/bodies';
import { crossesAt } from '@/core/plan/walls/corners';
import { ENDS, TOUCH_MM } from '@/core/plan/walls/junctions';
import { carriesOn, stretchFacesAt } from '@/core/plan/walls/network';
import type { Point } from '@/types/geometry';
import type { Floor, Measured, Opening, Room, Wall } from '@/types/plan';

import { follow, followFaces, slideAlong, versionsOf, type Motion } from './motion';

/** A zone's corners stay on their faces. One with a typed size, or in a room that only shifts, moves whole. */
function movedZone(motion: Motion, zone: Room): Room {
  const { floor, reach, shifts } = motion;
  if (!boxesTouch(roomBox(zone), reach)) return zone;
  const host = enclosedRoomAt(floor, boxCentre(roomBox(zone)));
  const onFaces = zone.polygon.map((corner) => followFaces(motion, corner));
  const moves = onFaces.flatMap((now, i) => (now ? roundPoint(sub(now, zone.polygon[i])) : []));
  const isAlike = !host && moves.length > 0 && moves.every((move) => distance(move, moves[0]) <= 1);
  const firmest = lowest(
    zone.polygon.filter((_, i) => onFaces[i]),
    (corner) => -stretchFacesAt(motion.reshaping.network, corner).length,
  );
  const isTyped = firmest && measuredOfZone(floor, zone).length > 0;
  const shift =
    (host && shifts.get(host)) ?? (isTyped ? sub(follow(motion, firmest), firmest) : isAlike ? moves[0] : null);
  if (shift) return magnitude(shift) < 0.5 ? zone : { ...zone, polygon: shiftRing(zone.polygon, roundPoint(shift)) };
  return { ...zone, polygon: zone.polygon.map((corner, i) => ({ ...corner, ...onFaces[i] })) };
}

/** The rooms as they are meant to come out, by which each is recognised in its new place. */
export const carriedRooms = (motion: Motion): Room[] =>
  mapSome(
    motion.floor.rooms,
    (room) => motion.outlines.get(room) ?? (room.kind === 'zone' ? movedZone(motion, room) : room),
  );

/** An opening keeps its place along its wall, as far as it can and still be in the same rooms. */
function openingPlace(motion: Motion, opening: Opening, wall: Wall): OpeningPlace | null {
  const { centre } = placeOf(wall, opening);
  const stretch = lowest(motion.reshaping.network.stretchesOf.get(wall) ?? [], ({ body }) => distanceTo(body, centre));
  if (!stretch || !boxHasPoint(motion.reach, centre)) return null;
  const [was, now] = versionsOf(motion.reshaping, stretch);
  const share = locate(was, centre).along / curveLength(was);
  if (was.bulge || now.bulge) return placeOf(now, { ...opening, offsetAlongWall: share * curveLength(now) });

  const isTurned = !carriesOn(tangentAlong(was, 0), tangentAlong(now, 0));
  const slide = slideAlong(motion, stretch, opening.side === 'left' ? 1 : -1);
  let along = isTurned ? share * curveLength(now) : locate(now, add(centre, slide)).along;
  const limits = SIDES.flatMap((side) => {
    const room = stretch.rooms[side];
    const sides = room ? sidesOf(room) : [];
    const own = lowest(sides, (each) => distanceTo(each, pointOnFace(was, share * curveLength(was), side)), TOUCH_MM);
    return room && own ? sidesOf(motion.outlines.get(room) ?? room)[sides.indexOf(own)] : [];
  });
  for (const side of limits) {
    const [from, to] = ENDS.map((end) => locate(now, side[end]).along).sort((a, b) => a - b);
    const half = Math.min(opening.width, to - from) / 2;
    along = clamp(along, from + half - 1, to - half + 1);
  }
  return placeOf(now, { ...opening, offsetAlongWall: along });
}

function movedMeasured(motion: Motion, measured: Measured): Measured {
  if (measured.onZone) return measured;
  const [a, b] = [measured.a, measured.b].map((point) => roundPoint(follow(motion, point)));
  if (samePoint(a, measured.a) && samePoint(b, measured.b)) return measured;
  // A length along one wall turns with it. One between faces that have slid past each other keeps its direction.
  const heading = fromHeading(measured.heading);
  const turned = stretchFacesAt(motion.reshaping.network, measured.a).some(({ stretch, side }) => {
    const face = faceOf(bodyOf(motion.reshaping, stretch), side);
    return !crossesAt(stretch.body, heading, measured.a) && Math.abs(locate(face, b).left) <= TOUCH_MM;
  });
  const isDirect = isOnItsOwnSide(measured, line(measured.a, measured.b));
  const isStraight =
    isDirect && (turned || measured.kind !== 'length' || !!sideBetween(motion.floor, measured.a, measured.b));
  return { ...measured, a, b, heading: isStraight ? headingOf(sub(b, a)) : measured.heading };
}

/** The floor with its new walls and rooms, and all but its furniture carried along. */
export function carryContents(motion: Motion, walls: Wall[], rooms: Room[]): Floor {
  const { floor } = motion;
  const zoneShifts = floor.rooms.flatMap((zone, i) =>
    zone.kind === 'zone' && zone !== rooms[i] ? [{ zone, shift: sub(rooms[i].polygon[0], zone.polygon[0]) }] : [],
  );
  const carried = (point: Point): Point => {
    const held = !enclosedRoomAt(floor, point) && zoneShifts.find(({ zone }) => roomHolds(zone, point));
    const now = held ? add(point, held.shift) : follow(motion, point);
    return distance(now, point) < 0.75 ? point : roundPoint(now);
  };
  const hung = rehungOn(floor, walls, (opening, wall) => openingPlace(motion, opening, wall));
  return {
    ...floor,
    walls,
    rooms,
    openings: mapSome(hung, (opening) => {
      const from = opening.measured && carried(opening.measured.from);
      return opening.measured && from && from !== opening.measured.from
        ? { ...opening, measured: { ...opening.measured, from } }
        : opening;
    }),
    measured: mapSome(floor.measured, (measured) => movedMeasured(motion, measured)),
    measurements: mapSome(floor.measurements, (line) => {
      const [a, b] = [carried(line.a), carried(line.b)];
      return a === line.a && b === line.b ? line : { ...line, a, b };
    }),
    notes: mapSome(floor.notes, (note) => {
      const shift = sub(carried(note.points[0]), note.points[0]);
      return magnitude(shift) ? { ...note, points: note.points.map((point) => add(point, shift)) } : note;
    }),
  };
}

/** How far a piece that stands in a zone goes with it. */
export function zoneShiftAt(motion: Motion, point: Point): Point | null {
  const zone = roomsNear(motion.floor.rooms, boxAround(point, 0)).find(
    (room) => room.kind === 'zone' && roomHolds(room, point),
  );
  const moves = zone ? movedZone(motion, zone).polygon.map((corner, i) => sub(corner, zone.polygon[i])) : [];
  return moves.length && moves.every((move) => distance(move, moves[0]) <= 1) ? moves[0] : null;
}
