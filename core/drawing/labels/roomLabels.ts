/** One room's title and lengths. They lie inside it, so only a zone's can meet another room's. */
import type { Annotation } from '@/core/drawing/annotations';
import type { LabelStyle } from '@/core/drawing/view';
import { boxesTouch, boxHeight, boxWidth } from '@/core/geometry/box';
import { curveLength, flatten } from '@/core/geometry/curve';
import { samePoint } from '@/core/geometry/vector';
import { sameValue } from '@/core/plan/changes';
import { zonesOver } from '@/core/plan/rooms/areas';
import { isInvalid, rectangleSides, roomBox, roomHolds, sidesOf } from '@/core/plan/rooms/shape';
import { isTraced } from '@/core/plan/tracing';
import type { Box, Curve, Point } from '@/types/geometry';
import type { Floor, Room } from '@/types/plan';

import { figureOf, roomSizeText, sizeLine } from './figures';
import { cheapest, lengthOf } from './lengths';
import { bareRoom, openGround, surroundingsOf, type Surroundings } from './surroundings';
import { titleOf } from './title';
import type { TitleLine } from './titleForms';

const SMALLEST_NAMED_PX = 20;
/** A smaller rectangle carries its size under its name, and any other shape has no lengths. */
const LINES_FROM_PX = { rectangle: { short: 84, long: 130 }, other: { short: 32, long: 120 } } as const;
/** A rectangle's line stays this near its wall, as a share of the way across. */
const DEEPEST_LINE = 0.4;
/** A rectangle's line that costs more is mostly hidden, and the size is better written under the name. */
const WORST_LINE = 0.6;
/** On a screen, a floor of more rooms than this is labelled only as far as a frame's time allows. */
const CROWD = { rooms: 100, namedFromPx: 90, areaFromPx: 160, placedFromPx: 240 } as const;

/** All that decides a room's labels besides the room. */
interface Brief {
  around: Surroundings;
  /** One for each of `sidesOf(room)`, or none where no size is stated. */
  figures: TitleLine[];
  sizesUnderNames: boolean;
}

const extentsPx = (room: Room, mmPerPx: number): { short: number; long: number } => {
  const [width, height] = [boxWidth(roomBox(room)) / mmPerPx, boxHeight(roomBox(room)) / mmPerPx];
  return { short: Math.min(width, height), long: Math.max(width, height) };
};

/** The surroundings once these labels stand: later ones keep off their words, and off their lines if they can. */
const withPlaced = (around: Surroundings, placed: readonly Annotation[]): Surroundings => ({
  ...around,
  taken: [...around.taken, ...placed.map(({ box }) => box)],
  strokes: [
    ...around.strokes,
    ...placed.flatMap(({ dimension: line }) =>
      line ? [flatten(line.side, 0, curveLength(line.side), -line.inset)] : [],
    ),
  ],
});

const titled = (room: Room, size: TitleLine[], around: Surroundings): Annotation[] => {
  const title = room.labelVisible && titleOf(room, size, around);
  return title ? [title] : [];
};

const isInside = (room: Room) => (frame: Point[]) => frame.every((point) => roomHolds(room, point));

/** Each of the two sizes is stated once: by a line along either of its sides, or under the name. */
function rectangleLabels(room: Room, top: Curve, { around, figures, sizesUnderNames }: Brief): Annotation[] {
  const sides = sidesOf(room);
  const first = sides.findIndex(({ start }) => samePoint(start, top.start));
  const [width, depth] = [first, (first + 3) % 4];
  const underName = (): Annotation[] => titled(room, [sizeLine(figures[width], figures[depth])], around);
  const sizesPx = [width, depth].map((i) => curveLength(sides[i]) / around.mmPerPx);
  const { short, long } = LINES_FROM_PX.rectangle;
  if (room.labelVisible && (sizesUnderNames || Math.min(...sizesPx) < short || Math.max(...sizesPx) < long)) {
    return underName();
  }

  const placed = titled(room, [], around);
  for (const i of [width, depth]) {
    const options = { deepest: DEEPEST_LINE * curveLength(sides[(i + 1) % 4]), isAllowed: isInside(room) };
    const along = (j: number) => lengthOf(sides[j], figures[j], withPlaced(around, placed), options);
    const own = along(i);
    const line = own?.cost === 0 ? own : cheapest([own, along((i + 2) % 4)]);
    if (room.labelVisible && (!line || line.cost > WORST_LINE)) return underName();
    if (line) placed.push(line);
  }
  return placed;
}

function layOut(room: Room, brief: Brief): Annotation[] {
  const { around, figures, sizesUnderNames } = brief;
  const rectangle = figures.length > 0 && rectangleSides(room);
  if (rectangle) return rectangleLabels(room, rectangle.width, brief);
  const size: TitleLine[] =
    sizesUnderNames && figures.length ? [{ text: roomSizeText(room, around.units), bold: false, tone: 'faint' }] : [];
  const placed = titled(room, size, around);
  const { short, long } = extentsPx(room, around.mmPerPx);
  if (sizesUnderNames || short < LINES_FROM_PX.other.short || long < LINES_FROM_PX.other.long) return placed;
  const sides = figures.map((figure, i) => ({ figure, side: sidesOf(room)[i] }));
  for (const { side, figure } of sides.sort((a, b) => curveLength(b.side) - curveLength(a.side))) {
    const line = lengthOf(side, figure, withPlaced(around, placed), { isAllowed: isInside(room) });
    if (line) placed.push(line);
  }
  return placed;
}

const lastLaidOut = new WeakMap<Room, { brief: Brief; labels: Annotation[] }>();

function briefOf(floor: Floor, room: Room, style: LabelStyle, zoneLabels: (zone: Room) => Annotation[]): Brief {
  const around = surroundingsOf(floor, room, style);
  const zones = zonesOver(floor, room);
  around.claimed.push(...zones.map(roomBox));
  around.taken.push(...zones.flatMap(zoneLabels).map(({ box }) => box));
  const isSized = style.shows?.dimensions !== false && !isInvalid(room) && !isTraced(floor, room.id);
  return {
    around,
    figures: isSized ? sidesOf(room).map((side) => figureOf(floor, side, room, style.units)) : [],
    sizesUnderNames: !!style.sizesUnderNames,
  };
}

/** A length under a mark is left out, and a title moves. */
function givenWay(room: Room, labels: Annotation[], { around }: Brief, marks: readonly Box[]): Annotation[] {
  const kept = labels.filter(({ box }) => !marks.some((mark) => boxesTouch(box, mark)));
  const [title] = labels;
  if (!title?.roomId || kept[0] === title) return kept;
  const size = title.labels.filter(({ tone }) => tone);
  return [...titled(room, size, withPlaced({ ...around, taken: [...around.taken, ...marks] }, kept)), ...kept];
}

/** Gives each room's labels, its title first. They are laid out once, and an edit elsewhere leaves them as they were. */
export function roomLabeller(floor: Floor, style: LabelStyle): (room: Room) => Annotation[] {
  const isCrowd = !style.isPrint && floor.rooms.length > CROWD.rooms;
  const known = new Map<Room, Annotation[]>();

  function workOut(room: Room): Annotation[] {
    const { long } = extentsPx(room, style.mmPerPx);
    if (long < (isCrowd ? CROWD.namedFromPx : SMALLEST_NAMED_PX)) return [];
    const brief =
      isCrowd && long < CROWD.placedFromPx && !zonesOver(floor, room).length
        ? {
            around: long < CROWD.areaFromPx ? openGround(style) : bareRoom(floor, room, style),
            figures: [],
            sizesUnderNames: true,
          }
        : briefOf(floor, room, style, labelsOf);
    const last = lastLaidOut.get(room);
    const labels = last && sameValue(last.brief, brief) ? last.labels : layOut(room, brief);
    lastLaidOut.set(room, { brief, labels });
    return style.marks?.length ? givenWay(room, labels, brief, style.marks) : labels;
  }

  function labelsOf(room: Room): Annotation[] {
    const labels = known.get(room) ?? workOut(room);
    known.set(room, labels);
    return labels;
  }
  return labelsOf;
}
