/** Brings a proposed floor to rest: whole millimetres, rooms that follow its walls, and measurements on their corners. */
import { joinAll } from '@/core/geometry/box';
import { clockwise } from '@/core/geometry/polygon';
import { roundMm, roundPoint, wrapDegrees } from '@/core/geometry/vector';
import type { Floor, FurnitureItem, Measurement, Note, Opening, Room } from '@/types/plan';

import { changesBetween, sameItems, sameValue } from './changes';
import { keptFigures } from './measured/upkeep';
import { reachOfDoorways } from './rooms/doorways';
import { reachOf, refreshRooms } from './rooms/findRooms';
import { roomBox } from './rooms/shape';
import { roundWall } from './walls/bodies';

const roundRoom = (room: Room): Room => ({
  ...room,
  polygon: clockwise(room.polygon.map((vertex) => ({ ...roundPoint(vertex), bulge: roundMm(vertex.bulge) }))),
  holes: room.holes.map((hole) => hole.map((vertex) => ({ ...roundPoint(vertex), bulge: vertex.bulge }))),
});

const roundOpening = (opening: Opening): Opening => ({
  ...opening,
  offsetAlongWall: roundMm(opening.offsetAlongWall),
  width: roundMm(opening.width),
});

const roundPiece = (piece: FurnitureItem): FurnitureItem => ({
  ...piece,
  ...roundPoint(piece),
  width: roundMm(piece.width),
  depth: roundMm(piece.depth),
  height: roundMm(piece.height),
  rotation: wrapDegrees(Math.round(wrapDegrees(piece.rotation) * 1000) / 1000),
  legs: piece.legs && { back: roundMm(piece.legs.back), side: roundMm(piece.legs.side) },
});

const roundMeasurement = (measurement: Measurement): Measurement => ({
  ...measurement,
  a: roundPoint(measurement.a),
  b: roundPoint(measurement.b),
});

const roundNote = (note: Note): Note => ({ ...note, points: note.points.map(roundPoint) });

/** Rounds what changed. An object or list that ends up as it was keeps its identity, so a no-op is no undo step. */
function rounded<Item extends { id: string }>(before: Item[], after: Item[], round: (item: Item) => Item): Item[] {
  if (before === after) return before;
  const { added, removed } = changesBetween(before, after);
  const old = new Map(removed.map((item) => [item.id, item]));
  const fresh = new Map(
    added.map((item) => {
      const [was, now] = [old.get(item.id), round(item)];
      return [item, was && sameValue(was, now) ? was : now];
    }),
  );
  const items = after.map((item, i) => (item === before[i] ? item : (fresh.get(item) ?? item)));
  return sameItems(items, before) ? before : items;
}

export function withFreshRooms(before: Floor, after: Floor): Floor {
  const walls = changesBetween(before.walls, after.walls);
  const rooms = changesBetween(before.rooms, after.rooms);
  const touchedRooms = [...rooms.added, ...rooms.removed].filter(({ kind }) => kind === 'enclosed');
  return refreshRooms(
    after,
    joinAll([
      reachOf([...walls.added, ...walls.removed], after.walls),
      ...touchedRooms.map(roomBox),
      reachOfDoorways(before, after),
    ]),
  );
}

export function wholeMillimetres(before: Floor, proposed: Floor): Floor {
  return {
    ...proposed,
    walls: rounded(before.walls, proposed.walls, roundWall),
    rooms: rounded(before.rooms, proposed.rooms, roundRoom),
    openings: rounded(before.openings, proposed.openings, roundOpening),
    furniture: rounded(before.furniture, proposed.furniture, roundPiece),
    measurements: rounded(before.measurements, proposed.measurements, roundMeasurement),
    notes: rounded(before.notes, proposed.notes, roundNote),
  };
}

/** A proposal rounded, with its rooms found and its measurements on their corners. For an edit in several stages. */
export const settled = (before: Floor, proposed: Floor): Floor =>
  keptFigures(before, withFreshRooms(before, wholeMillimetres(before, proposed)));
