/** Where a room's name, area and side lengths go, clear of each other and, if they can, of furniture and doors. */
import polylabel from 'polylabel';

import { pieceBox, piecesNear } from '@/core/furniture/footprint';
import { swingsNear } from '@/core/furniture/obstacles';
import { boxCentre, boxesTouch, boxHeight, boxOf, boxWidth, growBox } from '@/core/geometry/box';
import { curveLength, pointAlong, tangentAlong } from '@/core/geometry/curve';
import { memoByIdentity } from '@/core/geometry/memo';
import { lowest } from '@/core/geometry/spatial';
import { add, distance, rotate } from '@/core/geometry/vector';
import { roomArea } from '@/core/plan/areas';
import { sameValue } from '@/core/plan/changes';
import { faceLength } from '@/core/plan/faces';
import { isInvalid, rectangleSides, regionOf, roomBox, roomHolds, roomsNear, sidesOf } from '@/core/plan/roomShape';
import { areaLabel, lengthLabel } from '@/core/units/format';
import type { Box, Curve, Point } from '@/types/geometry';
import type { Floor, Room } from '@/types/plan';

import { markupBoxes } from './markupLayout';
import { frameAround, LINE_HEIGHT_EM, readableAngle, shortened, textWidthPx, type Lettering } from './text';
import type { PlanView } from './view';

export type Scale = Pick<PlanView, 'units' | 'mmPerPx'>;

/** How far a dimension line stands off its face. */
export const DIMENSION_INSET_PX = 13;
const DIMENSION_SIZE_PX = 11;
const SMALLEST_LABELLED_PX = 44;
export const SMALLEST_DIMENSIONED_PX = 64;
const LARGE_TITLE_FROM_PX = 100;
const SEARCH_STEPS = 9;

export interface Annotation extends Lettering {
  /** It lies over furniture, and needs a plate behind it. */
  isCrowded: boolean;
  /** For a length: what it measures, and the stretch along it that the text takes. */
  dimension?: { side: Curve; gap: [number, number] };
}

/** The point furthest from the room's walls. */
export const roomCentre = memoByIdentity((room: Room): Point => {
  if (isInvalid(room) || (!room.holes.length && rectangleSides(room))) return boxCentre(roomBox(room));
  const [x, y] = polylabel(
    regionOf(room).map((ring) => ring.map((point): [number, number] => [point.x, point.y])),
    20,
  );
  return { x, y };
});

/** All that a room's labels depend on besides the room itself. */
interface Surroundings extends Scale {
  area: number | null;
  /** Furniture and door swings. */
  clutter: Box[];
  /** Text notes, which no label may cover. */
  cards: Box[];
  /** Measurements, and zones that lie over the room. */
  marked: Box[];
}

function surroundingsOf(floor: Floor, room: Room, { units, mmPerPx }: Scale): Surroundings {
  const box = roomBox(room);
  const inner = growBox(box, -1);
  const zones = roomsNear(floor.rooms, box).filter(({ kind }) => kind === 'zone');
  const { cards, lines } = markupBoxes(floor, box, mmPerPx);
  return {
    units,
    mmPerPx,
    area: roomArea(floor, room),
    clutter: [...piecesNear(floor.furniture, inner).map(pieceBox), ...swingsNear(floor, inner).map(boxOf)],
    cards,
    marked: [...lines, ...zones.slice(zones.indexOf(room) + 1).map(roomBox)],
  };
}

const isClear = (box: Box, others: readonly Box[]): boolean => !others.some((other) => boxesTouch(box, other));

function spotsIn(box: Box): Point[] {
  const steps = Array.from({ length: SEARCH_STEPS }, (_, i) => (i + 1) / (SEARCH_STEPS + 1));
  return steps.flatMap((u) =>
    steps.map((v) => ({ x: box.minX + u * boxWidth(box), y: box.minY + v * boxHeight(box) })),
  );
}

function titleOf(room: Room, { area, clutter, cards, marked, units, mmPerPx }: Surroundings): Annotation | null {
  const box = roomBox(room);
  const figure = area === null ? 'Invalid shape' : areaLabel(area, units);
  const avoided = [...clutter, ...cards, ...marked];
  const centre = roomCentre(room);
  const forms = [
    [13, 0, true],
    [10.5, 0, true],
    [10.5, -90, true],
    [10, 0, false],
    [10, -90, false],
  ] as const;

  for (const [sizePx, angle, isNamed] of forms) {
    // A small room needs the space for its lengths.
    if (sizePx > DIMENSION_SIZE_PX && Math.min(boxWidth(box), boxHeight(box)) < LARGE_TITLE_FROM_PX * mmPerPx) continue;
    const roomPx = (angle ? boxHeight(box) : boxWidth(box)) / mmPerPx;
    const name = shortened(room.name, sizePx, Math.max(roomPx - 12, 7 * sizePx));
    const lines = isNamed && name ? [name, figure] : [figure];
    const width = (Math.max(...lines.map((text) => textWidthPx(text, sizePx))) + 6) * mmPerPx;
    const lineHeight = sizePx * LINE_HEIGHT_EM * mmPerPx;
    const frameAt = (spot: Point): Point[] => frameAround(spot, width, lineHeight * lines.length, angle);
    const fits = (spot: Point): boolean =>
      area === null || [spot, ...frameAt(spot)].every((point) => roomHolds(room, point));
    if (!fits(centre)) continue;

    const spotClearOf = (others: Box[]): Point | null => {
      const isFree = (spot: Point): boolean => isClear(boxOf(frameAt(spot)), others) && fits(spot);
      return isFree(centre) ? centre : lowest(spotsIn(box).filter(isFree), (spot) => distance(spot, centre));
    };
    const free = spotClearOf(avoided);
    const at = free ?? spotClearOf(cards);
    if (!at) continue;
    const labels = lines.map((text, i) => ({
      text,
      at: add(at, rotate({ x: 0, y: (i - (lines.length - 1) / 2) * lineHeight }, angle)),
      angle,
      sizePx: i === 0 ? sizePx : sizePx - 0.5,
      bold: i === 0 && lines.length > 1,
    }));
    return { labels, frame: frameAt(at), box: boxOf(frameAt(at)), isCrowded: !free };
  }
  return null;
}

export function dimensionOf(
  side: Curve,
  taken: Box[],
  clutter: Box[],
  { units, mmPerPx }: Scale,
  room?: Room,
): Annotation | null {
  const length = curveLength(side);
  if (length < 30 * mmPerPx) return null;
  const text = lengthLabel(faceLength(side), units);
  const width = (textWidthPx(text, DIMENSION_SIZE_PX) + 6) * mmPerPx;
  let crowded: Annotation | null = null;
  for (const share of [0.5, 0.35, 0.65, 0.22, 0.78]) {
    const along = length * share;
    if (Math.min(along, length - along) < width / 2) break;
    const at = pointAlong(side, along, -DIMENSION_INSET_PX * mmPerPx);
    const angle = readableAngle(tangentAlong(side, along));
    const frame = frameAround(at, width, DIMENSION_SIZE_PX * LINE_HEIGHT_EM * mmPerPx, angle);
    const box = boxOf(frame);
    if (!isClear(box, taken) || (room && !frame.every((point) => roomHolds(room, point)))) continue;
    const annotation: Annotation = {
      labels: [{ text, at, angle, sizePx: DIMENSION_SIZE_PX, bold: false }],
      frame,
      box,
      isCrowded: !isClear(box, clutter),
      dimension: { side, gap: [along - width / 2, along + width / 2] },
    };
    if (!annotation.isCrowded) return annotation;
    crowded ??= annotation;
  }
  return crowded;
}

const saysTheSame = ({ labels: [a] }: Annotation, { labels: [b] }: Annotation): boolean =>
  a.text === b.text && a.angle === b.angle;

function layOutLabels(room: Room, around: Surroundings): Annotation[] {
  const box = roomBox(room);
  const [shortPx, longPx] = [boxWidth(box), boxHeight(box)].sort((a, b) => a - b).map((size) => size / around.mmPerPx);
  const title = room.labelVisible ? titleOf(room, around) : null;
  const annotations = title ? [title] : [];
  if (longPx < 1.5 * SMALLEST_DIMENSIONED_PX || shortPx < SMALLEST_DIMENSIONED_PX / 2 || isInvalid(room))
    return annotations;

  const sides = [...sidesOf(room)].sort((a, b) => curveLength(b) - curveLength(a));
  for (const side of sides) {
    const taken = around.cards.concat(annotations.map((placed) => placed.box));
    const dimension = dimensionOf(side, taken, around.clutter, around, room);
    if (dimension) annotations.push(dimension);
  }
  // A length that only repeats the opposite side's is not worth covering furniture for.
  return annotations.filter(
    (own, i) =>
      !own.isCrowded || !annotations.some((other, j) => (j < i || !other.isCrowded) && saysTheSame(own, other)),
  );
}

const lastLaidOut = new WeakMap<Room, { around: Surroundings; annotations: Annotation[] }>();

/** The title first, then the side lengths that fit. An edit elsewhere leaves them as they were. */
export function annotateRoom(floor: Floor, room: Room, scale: Scale): Annotation[] {
  const box = roomBox(room);
  if (Math.max(boxWidth(box), boxHeight(box)) < SMALLEST_LABELLED_PX * scale.mmPerPx) return [];
  const around = surroundingsOf(floor, room, scale);
  const last = lastLaidOut.get(room);
  if (last && sameValue(last.around, around)) return last.annotations;
  const annotations = layOutLabels(room, around);
  lastLaidOut.set(room, { around, annotations });
  return annotations;
}
