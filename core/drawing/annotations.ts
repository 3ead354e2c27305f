/** Where a room's name, area and side lengths go, clear of each other and, if they can, of furniture and doors. */
import polylabel from 'polylabel';

import { levelOf, swingsNear } from '@/core/furniture/fit/obstacles';
import { pieceBox, pieceSolids, piecesNear } from '@/core/furniture/footprint';
import {
  boxCentre,
  boxesTouch,
  boxHeight,
  boxHolds,
  boxOf,
  boxWidth,
  growBox,
  isEmptyBox,
  overlapOf,
} from '@/core/geometry/box';
import { anyOverlap, convexBox } from '@/core/geometry/convex';
import { curveLength, locate, pointAlong, tangentAlong } from '@/core/geometry/curve';
import { memoByIdentity } from '@/core/geometry/memo';
import { add, distance, rotate } from '@/core/geometry/vector';
import { sameValue } from '@/core/plan/changes';
import type { Gap } from '@/core/plan/edits/openings/fitOpenings';
import { roomArea } from '@/core/plan/rooms/areas';
import { isInvalid, rectangleSides, regionOf, roomBox, roomHolds, roomsNear, sidesOf } from '@/core/plan/rooms/shape';
import { faceLength } from '@/core/plan/walls/faces';
import { areaLabel, lengthLabel } from '@/core/units/format';
import type { Box, Curve, Point } from '@/types/geometry';
import type { Floor, FurnitureItem, Room } from '@/types/plan';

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
/** In hidden pieces: what it costs to cover other things, and what a smaller or turned title must save. */
const HIDDEN = { markup: 1, clutter: 0.02, worthChanging: 0.05 } as const;

export interface Annotation extends Lettering {
  /** It lies over furniture, and needs a plate behind it. */
  isCrowded: boolean;
  /** For a length: what it measures, and the stretches where its line breaks for text, its own first. */
  dimension?: { side: Curve; gaps: Gap[]; mmPerPx: number };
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
  /** Furniture, which no length may sit on: it would read as the piece's own. */
  pieces: FurnitureItem[];
  /** Door swings, rugs and roofs, which a label may lie over. */
  clutter: Box[];
  /** Text notes, which no label may cover. */
  cards: Box[];
  /** Measurements, and zones that lie over the room. */
  marked: Box[];
}

const isBackdrop = memoByIdentity((piece: FurnitureItem): boolean => ['under', 'ceiling'].includes(levelOf(piece)));

function surroundingsOf(floor: Floor, room: Room, { units, mmPerPx }: Scale): Surroundings {
  const box = roomBox(room);
  const inner = growBox(box, -1);
  const zones = roomsNear(floor.rooms, box).filter(({ kind }) => kind === 'zone');
  const { cards, lines } = markupBoxes(floor, box, mmPerPx);
  const near = piecesNear(floor.furniture, inner);
  return {
    units,
    mmPerPx,
    area: roomArea(floor, room),
    pieces: near.filter((piece) => !isBackdrop(piece)),
    clutter: [...near.filter(isBackdrop).map(pieceBox), ...swingsNear(floor, inner).map(boxOf)],
    cards,
    marked: [...lines, ...zones.slice(zones.indexOf(room) + 1).map(roomBox)],
  };
}

const isClear = (box: Box, others: readonly Box[]): boolean => !others.some((other) => boxesTouch(box, other));

/** Places for a title, from the centre outwards. */
const spotsIn = memoByIdentity((room: Room): Point[] => {
  const [box, centre] = [roomBox(room), roomCentre(room)];
  const steps = Array.from({ length: SEARCH_STEPS }, (_, i) => (i + 1) / (SEARCH_STEPS + 1));
  const grid = steps.flatMap((u) =>
    steps.map((v) => ({ x: box.minX + u * boxWidth(box), y: box.minY + v * boxHeight(box) })),
  );
  return [centre, ...grid.sort((a, b) => distance(a, centre) - distance(b, centre))];
});

const piecesUnder = (floor: Floor, box: Box): FurnitureItem[] =>
  piecesNear(floor.furniture, box).filter((piece) => !isBackdrop(piece));

function sharedArea(a: Box, b: Box): number {
  const shared = overlapOf(a, b);
  return isEmptyBox(shared) ? 0 : boxWidth(shared) * boxHeight(shared);
}

/** What a title would hide. A piece counts by the share of it, so a corner of a bed is less than a bedside table. */
function hiddenBy(box: Box, floor: Floor, { clutter, marked }: Surroundings): number {
  const shareOf = (piece: FurnitureItem): number =>
    pieceSolids(piece).reduce((sum, solid) => sum + sharedArea(box, convexBox(solid)), 0) / (piece.width * piece.depth);
  const others = (isClear(box, marked) ? 0 : HIDDEN.markup) + (isClear(box, clutter) ? 0 : HIDDEN.clutter);
  return piecesUnder(floor, box).reduce((sum, piece) => sum + shareOf(piece), others);
}

function titleOf(floor: Floor, room: Room, around: Surroundings): Annotation | null {
  const { area, cards, units, mmPerPx } = around;
  const box = roomBox(room);
  const figure = area === null ? 'Invalid shape' : areaLabel(area, units);
  const centre = roomCentre(room);
  const forms = [
    [13, 0, true],
    [10.5, 0, true],
    [10.5, -90, true],
    [10, 0, false],
    [10, -90, false],
  ] as const;

  let best: { title: Annotation; hidden: number } | null = null;
  for (const [sizePx, angle, isNamed] of forms) {
    if (best && (!isNamed || best.hidden < HIDDEN.worthChanging)) break;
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

    const half = boxOf(frameAt({ x: 0, y: 0 }));
    let at: Point | null = null;
    let hidden: number = best ? best.hidden - HIDDEN.worthChanging : Infinity;
    for (const spot of spotsIn(room)) {
      const { x, y } = spot;
      const covered = { minX: x - half.maxX, minY: y - half.maxY, maxX: x + half.maxX, maxY: y + half.maxY };
      const cost = spot === centre || boxHolds(box, covered) ? hiddenBy(covered, floor, around) : Infinity;
      if (cost < hidden - 1e-6 && isClear(covered, cards) && fits(spot)) [at, hidden] = [spot, cost];
      if (!hidden) break;
    }
    if (!at) continue;
    const labels = lines.map((text, i) => ({
      text,
      at: add(at, rotate({ x: 0, y: (i - (lines.length - 1) / 2) * lineHeight }, angle)),
      angle,
      sizePx: i === 0 ? sizePx : sizePx - 0.5,
      bold: i === 0 && lines.length > 1,
    }));
    best = { title: { labels, frame: frameAt(at), box: boxOf(frameAt(at)), isCrowded: hidden > 0 }, hidden };
  }
  return best?.title ?? null;
}

export function dimensionOf(
  side: Curve,
  taken: Box[],
  clutter: Box[],
  { units, mmPerPx }: Scale,
  isAllowed: (frame: Point[]) => boolean = () => true,
): Annotation | null {
  const length = curveLength(side);
  if (length < 30 * mmPerPx) return null;
  const text = lengthLabel(faceLength(side), units);
  const width = (textWidthPx(text, DIMENSION_SIZE_PX) + 6) * mmPerPx;
  let crowded: Annotation | null = null;
  for (const share of [0.5, 0.35, 0.65, 0.22, 0.78, 0.12, 0.88]) {
    const along = length * share;
    if (Math.min(along, length - along) < width / 2) break;
    const at = pointAlong(side, along, -DIMENSION_INSET_PX * mmPerPx);
    const angle = readableAngle(tangentAlong(side, along));
    const frame = frameAround(at, width, DIMENSION_SIZE_PX * LINE_HEIGHT_EM * mmPerPx, angle);
    const box = boxOf(frame);
    if (!isClear(box, taken) || !isAllowed(frame)) continue;
    const annotation: Annotation = {
      labels: [{ text, at, angle, sizePx: DIMENSION_SIZE_PX, bold: false }],
      frame,
      box,
      isCrowded: !isClear(box, clutter),
      dimension: { side, gaps: [[along - width / 2, along + width / 2]], mmPerPx },
    };
    if (!annotation.isCrowded) return annotation;
    crowded ??= annotation;
  }
  return crowded;
}

/** In a narrow room a length's line passes through the title, and breaks there. */
function brokenAround(title: Annotation, length: Annotation): Annotation {
  if (!length.dimension) return length;
  const { side, gaps, mmPerPx } = length.dimension;
  const seen = boxOf(
    title.frame.map((corner) => locate(side, corner)).map(({ along, left }) => ({ x: along, y: -left })),
  );
  const inset = DIMENSION_INSET_PX * mmPerPx;
  if (seen.minY > inset || seen.maxY < inset) return length;
  return { ...length, dimension: { side, gaps: [...gaps, [seen.minX, seen.maxX]], mmPerPx } };
}

const saysTheSame = ({ labels: [a] }: Annotation, { labels: [b] }: Annotation): boolean =>
  a.text === b.text && a.angle === b.angle;

function layOutLabels(floor: Floor, room: Room, around: Surroundings): Annotation[] {
  const box = roomBox(room);
  const [shortPx, longPx] = [boxWidth(box), boxHeight(box)].sort((a, b) => a - b).map((size) => size / around.mmPerPx);
  const title = room.labelVisible ? titleOf(floor, room, around) : null;
  const annotations = title ? [title] : [];
  if (longPx < 1.5 * SMALLEST_DIMENSIONED_PX || shortPx < SMALLEST_DIMENSIONED_PX / 2 || isInvalid(room))
    return annotations;

  const sides = [...sidesOf(room)].sort((a, b) => curveLength(b) - curveLength(a));
  const isAllowed = (frame: Point[]): boolean =>
    frame.every((point) => roomHolds(room, point)) &&
    !anyOverlap([frame], piecesUnder(floor, boxOf(frame)).flatMap(pieceSolids));
  for (const side of sides) {
    const taken = around.cards.concat(annotations.map((placed) => placed.box));
    const dimension = dimensionOf(side, taken, around.clutter, around, isAllowed);
    if (dimension) annotations.push(title ? brokenAround(title, dimension) : dimension);
  }
  // A length that only repeats the opposite side's is not worth covering anything for.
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
  const annotations = layOutLabels(floor, room, around);
  lastLaidOut.set(room, { around, annotations });
  return annotations;
}
