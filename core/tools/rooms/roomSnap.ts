/** Finds the wall face that one side of a new room was drawn on, or lines up with. */
import { TAPE_ERROR_MM } from '@/config/limits.config';
import { boxOf, growBox } from '@/core/geometry/box';
import { curveLength, locate } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { clamp, leftOf, roundMm, sub } from '@/core/geometry/vector';
import { THICKEST_TRACED_MM } from '@/core/plan/edits/rooms/tidyJunctions';
import { enclosedRoomAt, roomsNear } from '@/core/plan/rooms/shape';
import { pointOnFace, wallsNear } from '@/core/plan/walls/bodies';
import { roomBeside, TOUCH_MM } from '@/core/plan/walls/junctions';
import { SNAP_PX, TOUCH_PX } from '@/core/tools/snap';
import type { ToolContext } from '@/core/tools/types';
import type { Point } from '@/types/geometry';
import type { Floor, Room, Wall } from '@/types/plan';

export type Axis = 'x' | 'y';

/** A wall lines a new room up with itself from this far along. */
const GUIDE_RANGE_PX = 300;
/** Over an underlay the picture decides, so a wall that is not shared pulls less. */
const TRACING_GUIDE_PX = 3;
const THINNEST_TRACED_MM = 50;
/** Rooms that were sketched further out of line than this were meant to be. */
const WIDEST_MISS_MM = 300;
/** A wall that leans more, as rise over run, is slanted rather than out of square. */
const OUT_OF_SQUARE = 0.125;

export const otherAxis = (axis: Axis): Axis => (axis === 'x' ? 'y' : 'x');

/** An upright or level side of a new room, as it was drawn. */
export interface LevelSide {
  /** The coordinate that it keeps, and its value. */
  axis: Axis;
  value: number;
  /** From where to where it runs in the other coordinate. */
  span: [number, number];
  /** 1 where the room lies towards greater values, and otherwise -1. */
  inward: number;
  /** From here to the room's far side. */
  depth: number;
}

/** A wall as seen from a side. */
interface Facing {
  wall: Wall;
  /** The value of the face that would look into the new room, where it reaches furthest in, and how far it leans. */
  at: number;
  lean: number;
  /** How far the side lies beyond that face, or from the wall's body either way. */
  gap: number;
  miss: number;
  /** The length of the side that the wall runs beside; negative where it stops short. */
  shared: number;
  /** The room that this face bounds today, and the one behind the wall. */
  rooms(): (Room | null)[];
}

const pointOn = ({ axis, value }: LevelSide, along: number, off = 0): Point =>
  axis === 'x' ? { x: value + off, y: along } : { x: along, y: value + off };

function facing(floor: Floor, wall: Wall, side: LevelSide): Facing | null {
  const { axis, value, span, inward } = side;
  const across = otherAxis(axis);
  const travel = sub(wall.end, wall.start);
  if (wall.bulge || Math.abs(travel[axis]) > OUT_OF_SQUARE * Math.abs(travel[across])) return null;
  const [first, last] = [wall.start[across], wall.end[across]].sort((a, b) => a - b);
  const shared = Math.min(last, Math.max(...span)) - Math.max(first, Math.min(...span));
  const hand = Math.sign(leftOf(travel)[axis]) * inward;
  const alongs = span.map((end) => locate(wall, pointOn(side, clamp(end, first, last))).along);
  const beyond = (face: number): number[] =>
    alongs.map((along) => (pointOnFace(wall, along, face)[axis] - value) * inward);
  const [near, far] = [beyond(hand), beyond(-hand)];
  const gap = -Math.max(...near);
  if (gap < -side.depth / 2 - wall.thickness || -gap > side.depth - TAPE_ERROR_MM) return null;
  // Rooms are felt for clear of the wall's corners.
  const margin = Math.min(THICKEST_TRACED_MM, curveLength(wall)) / 2;
  const middle = clamp((alongs[0] + alongs[1]) / 2, margin, curveLength(wall) - margin);
  return {
    wall,
    at: roundMm(value - inward * gap),
    lean: Math.abs(near[0] - near[1]),
    gap,
    miss: Math.max(gap, Math.min(...far)),
    shared,
    rooms: () => [hand, -hand].map((face) => roomBeside(floor, wall, middle, face)),
  };
}

function facingsNear(floor: Floor, side: LevelSide, reach: number): Facing[] {
  const around = growBox(boxOf(side.span.map((along) => pointOn(side, along))), reach);
  return wallsNear(floor.walls, around).flatMap((wall) => facing(floor, wall, side) ?? []);
}

/** The widest gap between a new room's wall and a neighbour's that is filled, so that they are one wall. */
export const widestGap = ({ floor, mmPerPx, settings }: ToolContext): number =>
  floor.underlay
    ? Math.max(TAPE_ERROR_MM, THICKEST_TRACED_MM - settings.defaultWallMm)
    : clamp(SNAP_PX * mmPerPx, TAPE_ERROR_MM, WIDEST_MISS_MM);

function bordersOnlyBehind({ rooms }: Facing): boolean {
  const [before, behind] = rooms();
  return !before && !!behind;
}

/** Whether a side traced here has only the printed wall between it and the room behind. */
function isAcrossPrintedWall(each: Facing): boolean {
  const printed = each.wall.thickness + each.gap;
  return (
    !each.wall.isMeasured && printed >= THINNEST_TRACED_MM && printed <= THICKEST_TRACED_MM && bordersOnlyBehind(each)
  );
}

/** The value at which a side shares a wall that runs beside it. */
function sharedAt(side: LevelSide, facings: Facing[], context: ToolContext): number | null {
  const { floor, mmPerPx, settings, options } = context;
  const length = Math.abs(side.span[1] - side.span[0]);
  // A side that is begun a little way into a neighbour overlaps its other walls by as much.
  const isBeside = ({ shared, wall }: Facing): boolean =>
    shared > Math.min(TOUCH_PX * mmPerPx + wall.thickness, length / 2);
  // A closet is not stretched to the far wall, but nearer than a wall's thickness a new wall would stand in the old one.
  const reach = Math.max(clamp(0.75 * side.depth, SNAP_PX * mmPerPx, TOUCH_PX * mmPerPx), settings.defaultWallMm);
  const beside = facings.filter(isBeside);
  const isTraced = (each: Facing): boolean => !!floor.underlay && isAcrossPrintedWall(each);
  const home = enclosedRoomAt(floor, pointOn(side, (side.span[0] + side.span[1]) / 2, (side.inward * side.depth) / 2));
  // Between the two walls of a narrow hall, the one is meant that leaves the hall whole.
  const cutsNeighbour = ({ rooms }: Facing): boolean => ![null, home].includes(rooms()[0]);
  const wall = lowest(
    beside.filter((each) => each.miss <= reach || isTraced(each)),
    (each) => each.miss + (cutsNeighbour(each) ? reach : 0),
  );
  if (!wall) return null;
  const isSqueezed = (each: Facing): boolean =>
    each.shared > 0 &&
    each.miss <= reach &&
    each.wall.thickness + each.gap < THINNEST_TRACED_MM &&
    bordersOnlyBehind(each);
  if (isTraced(wall) && (options.roomWalls || wall.gap > 0) && !facings.some(isSqueezed))
    return linedUpAt(side, facings, context, Infinity) ?? roundMm(side.value);
  const isInLine = (each: Facing): boolean => {
    const step = Math.abs(each.at - wall.at);
    if (each.shared <= each.wall.thickness) return false;
    return (
      step <= TAPE_ERROR_MM + each.lean ||
      (step <= widestGap(context) + settings.defaultWallMm && each.miss <= reach && bordersOnlyBehind(each))
    );
  };
  return lowest([wall, ...facings.filter(isInLine)], ({ at }) => -at * side.inward)?.at ?? null;
}

/** The value at which a side lines up with a wall further along, a wall of the floor below, or a zone. */
function linedUpAt(side: LevelSide, facings: Facing[], context: ToolContext, most: number): number | null {
  const { floor, below, mmPerPx } = context;
  const reach = floor.underlay ? Math.min(TRACING_GUIDE_PX * mmPerPx, TAPE_ERROR_MM) : SNAP_PX * mmPerPx;
  // A traced wall's thickness is a guess, so only the face of the room next door guides, or one that the side is on anyway.
  const isTracedGuide = ({ gap, shared, rooms }: Facing): boolean =>
    Math.abs(gap) <= 2 * TOUCH_MM || (Math.abs(gap) <= reach && shared >= -THICKEST_TRACED_MM && !!rooms()[0]);
  const isNear = (each: Facing): boolean =>
    floor.underlay ? isTracedGuide(each) : each.miss <= reach && Math.abs(each.gap) <= most;
  const under = below ? facingsNear(below, side, reach).filter(({ shared }) => shared >= 0) : [];
  // A chimney breast or a pillar is no line of the building.
  const faces = [...facings, ...under]
    .filter((each) => !each.wall.isSolid && isNear(each))
    .map(({ at, miss, shared }) => ({ at, rank: miss - shared / 100 }));
  const around = growBox(boxOf(side.span.map((along) => pointOn(side, along))), GUIDE_RANGE_PX * mmPerPx);
  const zoneEdges = roomsNear(floor.rooms, around)
    .flatMap(({ kind, polygon }) => (kind === 'zone' ? polygon : []))
    .map((corner) => ({ at: corner[side.axis], rank: Math.abs(corner[side.axis] - side.value) }))
    .filter(({ rank }) => rank <= Math.min(reach, most));
  return lowest([...faces, ...zoneEdges], ({ rank }) => rank)?.at ?? null;
}

/**
 * Where a level side comes to lie, or null where nothing holds it. It shares a wall that it was drawn within a finger's
 * reach of, on the face that reaches furthest into the room. Otherwise it lines up with one, by at most `mostLineUp`.
 */
export function faceAt(side: LevelSide, context: ToolContext, mostLineUp = Infinity): number | null {
  const facings = facingsNear(context.floor, side, Math.max(GUIDE_RANGE_PX * context.mmPerPx, THICKEST_TRACED_MM));
  return sharedAt(side, facings, context) ?? linedUpAt(side, facings, context, mostLineUp);
}
