/** The one way in for every edit, from canvas, Inspector or meter: round, check, fit openings, refresh the rooms. */
import { MAX_COORDINATE, MAX_OBJECTS, PIECE_SIZE, WALL_LENGTH, WALL_THICKNESS } from '@/config/limits.config';
import { joinAll } from '@/core/geometry/box';
import { curveLength } from '@/core/geometry/curve';
import { clockwise } from '@/core/geometry/polygon';
import { distance, roundMm, roundPoint, wrapDegrees } from '@/core/geometry/vector';
import { lengthLabel } from '@/core/units/format';
import type { Point } from '@/types/geometry';
import type { Floor, FurnitureItem, Measurement, Note, Opening, Room } from '@/types/plan';
import type { Units } from '@/types/settings';

import { changesBetween, sameItems, sameValue } from './changes';
import { carryFurniture, type Footprint } from './edits/carry/furniture';
import { fitOpenings } from './edits/openings/fitOpenings';
import { breachOf } from './guard/breaches';
import { keptFigures } from './measured/upkeep';
import { isWallEdit, type Proposal } from './proposal';
import { isRefusal, refuse, type Refusal } from './refusal';
import { reachOfDoorways } from './rooms/doorways';
import { reachOf, refreshRooms } from './rooms/findRooms';
import { roomBox } from './rooms/shape';
import { armAt, roundWall } from './walls/bodies';
import { ENDS } from './walls/junctions';

interface GateRules {
  locked: boolean;
  /** For the wording of refusals. */
  units: Units;
  footprint: Footprint;
}

export const LOCKED = refuse('Layout locked');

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

function rangeRefusal(
  what: string,
  values: number[],
  range: { min: number; max: number },
  units: Units,
): Refusal | null {
  if (values.every((value) => value >= range.min && value <= range.max)) return null;
  return refuse(`${what} must be between ${lengthLabel(range.min, units)} and ${lengthLabel(range.max, units)}`);
}

export const OBJECT_LISTS = ['walls', 'rooms', 'openings', 'furniture', 'measurements', 'notes'] as const;
export type ObjectList = (typeof OBJECT_LISTS)[number];

export const objectCount = (floors: readonly Record<ObjectList, unknown[]>[]): number =>
  floors.flatMap((floor) => OBJECT_LISTS.map((list) => floor[list].length)).reduce((sum, length) => sum + length, 0);

export const countRefusal = (before: readonly Floor[], after: readonly Floor[]): Refusal | null =>
  objectCount(after) > Math.max(MAX_OBJECTS, objectCount(before))
    ? refuse(`A plan holds at most ${MAX_OBJECTS} objects`)
    : null;

export function limitRefusal(before: Floor, after: Floor, units: Units): Refusal | null {
  const walls = changesBetween(before.walls, after.walls).added;
  const pieces = changesBetween(before.furniture, after.furniture).added;
  const points: Point[] = [
    ...walls.flatMap(({ start, end }) => [start, end]),
    ...pieces,
    ...changesBetween(before.rooms, after.rooms).added.flatMap(({ polygon }) => polygon),
    ...changesBetween(before.measurements, after.measurements).added.flatMap(({ a, b }) => [a, b]),
    ...changesBetween(before.notes, after.notes).added.flatMap((note) => note.points),
  ];
  if (!points.every(({ x, y }) => Math.abs(x) <= MAX_COORDINATE && Math.abs(y) <= MAX_COORDINATE)) {
    return refuse('That lies too far from the rest of the plan');
  }
  return (
    countRefusal([before], [after]) ??
    rangeRefusal(
      'Wall length',
      walls.flatMap((wall) => [distance(wall.start, wall.end), curveLength(wall)]),
      WALL_LENGTH,
      units,
    ) ??
    rangeRefusal(
      'Wall thickness',
      walls.flatMap((wall) => (wall.isSolid ? [] : ENDS.map((end) => 2 * armAt(wall, end).half))),
      WALL_THICKNESS,
      units,
    ) ??
    rangeRefusal(
      'Opening width',
      changesBetween(before.openings, after.openings).added.map(({ width }) => width),
      WALL_LENGTH,
      units,
    ) ??
    rangeRefusal(
      'Furniture size',
      pieces.flatMap(({ width, depth, height }) => [width, depth, height]),
      PIECE_SIZE,
      units,
    )
  );
}

/** Whether two versions of a floor differ in anything that Lock protects. */
export const layoutDiffers = (a: Floor, b: Floor): boolean =>
  a.walls !== b.walls ||
  a.rooms !== b.rooms ||
  a.openings !== b.openings ||
  a.furniture !== b.furniture ||
  a.measured !== b.measured ||
  a.underlay !== b.underlay;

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

/** The floor that a proposed edit leads to. It is `before` itself where the edit changes nothing. */
export function passGate(before: Floor, proposal: Proposal, { locked, units, footprint }: GateRules): Floor | Refusal {
  if (isRefusal(proposal)) return locked ? LOCKED : proposal;
  const { floor, motions } = isWallEdit(proposal) ? proposal : { floor: proposal, motions: [] };
  const furniture = motions.reduce((pieces, motion) => carryFurniture(motion, pieces, footprint), floor.furniture);
  const proposed = wholeMillimetres(before, { ...floor, furniture });
  if (!layoutDiffers(before, proposed) && sameValue(before, proposed)) return before;
  if (locked && layoutDiffers(before, proposed)) return LOCKED;
  const fitted = limitRefusal(before, proposed, units) ?? fitOpenings(before, proposed);
  if (isRefusal(fitted)) return fitted;
  const after = keptFigures(before, withFreshRooms(before, fitted));
  return (isWallEdit(proposal) && breachOf(before, proposal, after)) || after;
}
