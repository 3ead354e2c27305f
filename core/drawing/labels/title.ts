/** Where a room's name and area go: inside it, and where they hide the least. */
import { roomCentre, type Annotation } from '@/core/drawing/annotations';
import { readableAngle, stacked } from '@/core/drawing/text';
import { pieceSolids } from '@/core/furniture/footprint';
import {
  boxCorners,
  boxesTouch,
  boxHeight,
  boxHolds,
  boxOf,
  boxWidth,
  growBox,
  isEmptyBox,
  overlapOf,
  pathTouchesBox,
} from '@/core/geometry/box';
import { simplified } from '@/core/geometry/clip';
import { curveLength } from '@/core/geometry/curve';
import { memoByIdentity } from '@/core/geometry/memo';
import { encloses } from '@/core/geometry/polygon';
import { lowest } from '@/core/geometry/spatial';
import { distance, rotate, sub } from '@/core/geometry/vector';
import { isInvalid, outlineArea, regionOf, roomBox, sidesOf } from '@/core/plan/rooms/shape';
import type { Box, Point } from '@/types/geometry';
import type { Room } from '@/types/plan';

import type { Surroundings } from './surroundings';
import { titleForms, type TitleForm, type TitleLine } from './titleForms';

/** In hidden pieces. A piece counts by the share of it, so a corner of a bed is less than a bedside table. */
const COST = { markup: 6, swing: 0.03, backdrop: 0.025, turned: 0.7, turnedAlong: 0.12, offCentre: 0.02 } as const;
/** Text reads well along a room that is this much longer than it is wide. */
const CORRIDOR_SHAPE = 2.2;
const WALL_GAP_PX = 1.5;
const STEPS = [0.5, 0.375, 0.625, 0.25, 0.75, 0.125, 0.875, 0.02, 0.98];
const OUTLINE_WITHIN_MM = 15;
/** A room that leans by less takes level text. */
const LEVEL_WITHIN_DEGREES = 8;

/** A room turned so that text at `angle` lies level, which makes every test one of upright boxes. */
interface TurnedRoom {
  angle: number;
  box: Box;
  centre: Point;
  cost: number;
  /** Closed paths, the outline first. None for a room that fills its box. */
  rings: Point[][];
}

const turned = (points: readonly Point[], angle: number): Point[] => points.map((point) => rotate(point, -angle));

function turnedRoom(room: Room, angle: number): TurnedRoom {
  const rings = regionOf(room).map((ring) => turned([...ring, ring[0]], angle));
  const box = boxOf(rings[0]);
  const fillsBox = isInvalid(room) || outlineArea(room) > 0.999 * boxWidth(box) * boxHeight(box);
  return {
    angle,
    box,
    centre: rotate(roomCentre(room), -angle),
    cost: !angle ? 0 : boxWidth(box) > CORRIDOR_SHAPE * boxHeight(box) ? COST.turnedAlong : COST.turned,
    rings: fillsBox ? [] : rings.map((ring) => (ring.length > 20 ? simplified(ring, OUTLINE_WITHIN_MM) : ring)),
  };
}

const levelRoom = memoByIdentity((room: Room): TurnedRoom => turnedRoom(room, 0));

/** Along the room's longest side, or upright. */
const lengthwiseRoom = memoByIdentity((room: Room): TurnedRoom => {
  const longest = lowest(sidesOf(room), (side) => -curveLength(side));
  const angle = longest ? readableAngle(sub(longest.end, longest.start)) : 0;
  return turnedRoom(room, Math.abs(Math.abs(angle) - 45) < 45 - LEVEL_WITHIN_DEGREES ? angle : -90);
});

function sharedArea(a: Box, b: Box): number {
  const shared = overlapOf(a, b);
  return isEmptyBox(shared) ? 0 : boxWidth(shared) * boxHeight(shared);
}

/** What a level box in the turned room would hide. Infinity where it may not stand. */
function hidingIn({ angle, rings }: TurnedRoom, around: Surroundings): (box: Box, at: Point) => number {
  const seen = (points: readonly Point[]): Box => boxOf(angle ? turned(points, angle) : points);
  const [taken, claimed, backdrops] = [around.taken, around.claimed, around.backdrops].map((boxes) =>
    boxes.map((box) => seen(boxCorners(box))),
  );
  const swings = around.swings.map(seen);
  const strokes = around.strokes.map((stroke) => turned(stroke, angle));
  const solids = around.pieces.flatMap((piece) =>
    pieceSolids(piece).map((solid) => ({ box: seen(solid), area: piece.width * piece.depth })),
  );
  return (box, at) => {
    const touches = (other: Box): boolean => boxesTouch(box, other);
    const crosses = (path: Point[]): boolean => pathTouchesBox(path, box);
    if (taken.some(touches) || rings.some((ring, i) => crosses(ring) || encloses(ring, at) !== (i === 0)))
      return Infinity;
    return solids.reduce(
      (sum, solid) => sum + sharedArea(box, solid.box) / solid.area,
      COST.markup * (+claimed.some(touches) + +strokes.some(crosses)) +
        COST.swing * +swings.some(touches) +
        COST.backdrop * +backdrops.some(touches),
    );
  };
}

interface Place {
  form: TitleForm;
  angle: number;
  /** In the turned room. */
  at: Point;
  hidden: number;
  cost: number;
}

/** Finds a form's best place in a turned room, if it costs less than `most`. */
function placer(room: TurnedRoom, around: Surroundings): (form: TitleForm, most: number) => Place | null {
  const { angle, centre } = room;
  const box = growBox(room.box, -WALL_GAP_PX * around.mmPerPx);
  const hiddenBy = hidingIn(room, around);
  const reach = Math.hypot(boxWidth(box), boxHeight(box)) / 2;
  return (form, most) => {
    const [width, height] = [form.widthPx * around.mmPerPx, form.heightPx * around.mmPerPx];
    const [spareX, spareY] = [boxWidth(box) - width, boxHeight(box) - height];
    if (spareX < 0 || spareY < 0) return null;
    const own = form.cost + room.cost;
    let best: Place | null = null;
    const consider = (at: Point): number => {
      const [limit, least] = [best?.cost ?? most, own + (COST.offCentre * distance(at, centre)) / reach];
      const covered = {
        minX: at.x - width / 2,
        minY: at.y - height / 2,
        maxX: at.x + width / 2,
        maxY: at.y + height / 2,
      };
      const hidden = least < limit && boxHolds(box, covered) ? hiddenBy(covered, at) : Infinity;
      if (least + hidden < limit) best = { form, angle, at, hidden, cost: least + hidden };
      return hidden;
    };
    if (own < most && consider(centre) > 0) {
      for (const u of STEPS) {
        for (const v of STEPS)
          consider({ x: box.minX + width / 2 + u * spareX, y: box.minY + height / 2 + v * spareY });
      }
    }
    return best;
  };
}

/** The room's title with `size` under its name, as fully as it fits. Null where not even the name does. */
export function titleOf(room: Room, size: TitleLine[], around: Surroundings): Annotation | null {
  const { figure, mmPerPx, isPrint } = around;
  const extents = [boxWidth(roomBox(room)) / mmPerPx, boxHeight(roomBox(room)) / mmPerPx].sort((a, b) => a - b);
  const level = placer(levelRoom(room), around);
  let lengthwise: typeof level | undefined;
  for (const forms of titleForms({ name: room.name.trim(), size, figure }, extents, isPrint)) {
    let best = null as Place | null;
    for (const form of forms) {
      best = level(form, best?.cost ?? Infinity) ?? best;
      if (best && best.cost <= form.cost + COST.turnedAlong) continue;
      lengthwise ??= placer(lengthwiseRoom(room), around);
      best = lengthwise(form, best?.cost ?? Infinity) ?? best;
    }
    if (!best) continue;
    const { form, angle, at, hidden } = best;
    // The cross of a room that is open to below runs through its middle.
    const isCrowded = hidden > 0 || room.use === 'openToBelow';
    return { ...stacked(form, rotate(at, angle), angle, mmPerPx), isCrowded, roomId: room.id };
  }
  return null;
}
