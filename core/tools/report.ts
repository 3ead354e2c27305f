/** Tells, in figures and on the plan, what an edit changed besides what was asked. */
import { roomCentre } from '@/core/drawing/annotations';
import { locate } from '@/core/geometry/curve';
import { memoByIdentity } from '@/core/geometry/memo';
import { advance, directionOf, leftOf, midpoint, scale } from '@/core/geometry/vector';
import { OPENING_NAMES } from '@/core/plan/edits/openings/fitOpenings';
import { presentDistanceOf } from '@/core/plan/edits/openings/measuredPlace';
import { consequencesOf } from '@/core/plan/guard/consequences';
import { isOverruled, presentFigure, roomOfFigure } from '@/core/plan/measured/figures';
import { isWallEdit } from '@/core/plan/proposal';
import { isRefusal } from '@/core/plan/refusal';
import { roomArea } from '@/core/plan/rooms/areas';
import { rectangleSides, regionOf, roomHolds } from '@/core/plan/rooms/shape';
import { pointOnFace, wallBand, wallBody, wallsById } from '@/core/plan/walls/bodies';
import { faceLength } from '@/core/plan/walls/faces';
import { jambsOf } from '@/core/plan/walls/openingShape';
import { areaLabel, lengthFieldText, lengthLabel } from '@/core/units/format';
import type { Point } from '@/types/geometry';
import type { Floor, Measured, Room } from '@/types/plan';
import type { Units } from '@/types/settings';

import type { Mark, Outcome, ToolContext } from './types';

/** A message names this many rooms or openings. It counts the rest, and the plan shows them all. */
const MOST_NAMED = 3;

const FIGURE_NAMES: Record<Measured['kind'], string> = {
  length: '',
  diagonal: 'diagonal of ',
  rise: 'rise of ',
  arc: 'curve of ',
};

interface Report {
  sentences: string[];
  marks: Mark[];
}

function sizeText(floor: Floor, room: Room, units: Units): string {
  const sides = rectangleSides(room);
  if (!sides) return areaLabel(roomArea(floor, room) ?? 0, units);
  return [sides.width, sides.depth].map((side) => lengthFieldText(faceLength(side), units)).join(' × ');
}

function named<Item>(items: readonly Item[], sentence: (item: Item) => string, others: string): string[] {
  const rest = items.length - MOST_NAMED;
  return [...items.slice(0, MOST_NAMED).map(sentence), ...(rest > 0 ? [`${rest} more ${others}.`] : [])];
}

export function reportOf(before: Floor, { floor: proposal, own = [] }: Outcome, after: Floor, units: Units): Report {
  if (!proposal || isRefusal(proposal) || before === after || before.id !== after.id)
    return { sentences: [], marks: [] };
  const meant = isWallEdit(proposal) ? [...own, ...proposal.own] : own;
  const { overruled, dropped, resized, opened, enclosed, slid, thickened } = consequencesOf(
    before,
    proposal,
    after,
    meant,
  );
  const length = (mm: number): string => lengthFieldText(mm, units);
  const whose = (floor: Floor, figure: Measured): string => {
    const room = roomOfFigure(floor, figure);
    return `${room ? `${room.name}: the` : 'The'} measured ${FIGURE_NAMES[figure.kind]}${length(figure.mm)}`;
  };
  const losers = new Set(overruled.map((figure) => roomOfFigure(after, figure)));
  const [thickness] = thickened;
  const sentences = [
    ...named(
      overruled,
      (figure) => `${whose(after, figure)} is now ${length(presentFigure(after, figure))}.`,
      'changed',
    ),
    ...named(dropped, (figure) => `${whose(before, figure)} no longer applies.`, 'no longer apply'),
    ...named(opened, ({ name }) => `${name} is no longer closed.`, 'opened'),
    ...named(
      resized.filter(({ now }) => !losers.has(now)),
      ({ was, now }) => `${now.name} is now ${sizeText(after, now, units)}, from ${sizeText(before, was, units)}.`,
      'changed size',
    ),
    ...named(enclosed, (room) => `The walls now enclose ${room.name}, ${sizeText(after, room, units)}.`, 'closed'),
    ...named(slid, ({ opening, mm }) => `The ${OPENING_NAMES[opening.kind]} moved ${length(mm)}.`, 'moved'),
    ...(thickness
      ? [`A partition took up the difference, and is ${lengthLabel(thickness.wall.thickness, units)} thick.`]
      : []),
  ];
  const marks = [
    ...[...resized.map(({ now }) => now), ...enclosed].flatMap((room): Mark[] => [
      { kind: 'area', rings: regionOf(room), tone: 'warning' },
      { kind: 'tag', at: roomCentre(room), text: sizeText(after, room, units), tone: 'warning' },
    ]),
    ...slid.flatMap(({ opening }): Mark[] => {
      const wall = wallsById(after.walls).get(opening.wallId);
      return wall
        ? [{ kind: 'line', points: wallBand(wall, ...jambsOf(opening)), closed: true, bold: true, tone: 'warning' }]
        : [];
    }),
    ...thickened.map(({ wall }): Mark => ({ kind: 'area', rings: [wallBody(wall)], tone: 'warning' })),
  ];
  return { sentences, marks };
}

const overruledOn = memoByIdentity((floor: Floor) => floor.measured.filter((figure) => isOverruled(floor, figure)));

/** A figure that no longer holds stays on the plan, with what was measured, until it is typed again or released. */
export function overruledMarks({ floor, settings: { units }, mmPerPx }: ToolContext): Mark[] {
  const mark = (a: Point, b: Point, mm: number, room: Room | null): Mark[] => {
    const across = leftOf(directionOf(a, b));
    const away = room && roomHolds(room, advance(midpoint(a, b), across, 10)) ? across : scale(across, -1);
    const at = advance(midpoint(a, b), away, 24 * mmPerPx);
    return [
      { kind: 'line', points: [a, b], tone: 'warning', dashed: true, bold: true },
      { kind: 'tag', at, away, text: `Measured ${lengthFieldText(mm, units)}`, tone: 'warning' },
    ];
  };
  const openings = floor.openings.flatMap((opening) => {
    const [{ measured }, wall] = [opening, opening.measured && wallsById(floor.walls).get(opening.wallId)];
    if (!measured || !wall || presentDistanceOf(floor, opening) === measured.mm) return [];
    const middle = pointOnFace(wall, opening.offsetAlongWall, Math.sign(locate(wall, measured.from).left));
    return mark(
      measured.from,
      advance(measured.from, directionOf(measured.from, middle), measured.mm),
      measured.mm,
      null,
    );
  });
  return [
    ...overruledOn(floor).flatMap((figure) => mark(figure.a, figure.b, figure.mm, roomOfFigure(floor, figure) ?? null)),
    ...openings,
  ];
}
