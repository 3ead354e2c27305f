/** A four-sided room from its four sides and a diagonal. */
import { WALL_THICKNESS } from '@/config/limits.config';
import { line } from '@/core/geometry/curve';
import { edgesOf } from '@/core/geometry/polygon';
import { lowest } from '@/core/geometry/spatial';
import { add, directionOf, distance, headingOf, ORIGIN, rotate, roundMm, sub } from '@/core/geometry/vector';
import {
  figureBetween,
  figureOn,
  figuresOn,
  isOverruled,
  measuredOfRoom,
  withoutFigures,
} from '@/core/plan/measured/figures';
import type { Proposal } from '@/core/plan/proposal';
import { refuse } from '@/core/plan/refusal';
import { isInvalid, isPresent, sidesOf } from '@/core/plan/rooms/shape';
import { lengthFieldText } from '@/core/units/format';
import type { QuadFigure } from '@/types/editor';
import type { Point } from '@/types/geometry';
import type { Floor, Room } from '@/types/plan';
import type { Units } from '@/types/settings';

import { surveyRoom } from './surveying';

export const QUAD_FIGURES: readonly QuadFigure[] = ['top', 'right', 'bottom', 'left', 'diagonal'];

export type QuadSurvey = Record<QuadFigure, number>;

export const isFourSided = (room: Room): boolean =>
  isPresent(room) && !isInvalid(room) && room.polygon.length === 4 && room.polygon.every(({ bulge }) => !bulge);

/** Clockwise from the top left. */
function cornersOf({ polygon }: Room): Point[] {
  const rightward = edgesOf(polygon).map(({ start, end }) => directionOf(start, end).x);
  const first = rightward.indexOf(Math.max(...rightward));
  return polygon.map((_, i) => polygon[(first + i) % polygon.length]);
}

/** The check runs from the top right to the bottom left. */
export function endsOfFigure(room: Room, figure: QuadFigure | 'check'): Point[] {
  const corners = cornersOf(room);
  const [from, to] = { top: [0, 1], right: [1, 2], bottom: [2, 3], left: [3, 0], diagonal: [0, 2], check: [1, 3] }[
    figure
  ];
  return [corners[from], corners[to]];
}

/** What was typed for a figure, if it still holds, and otherwise what the room has now. */
export function quadFigure(floor: Floor, room: Room, figure: QuadFigure): { mm: number; isMeasured: boolean } {
  const [a, b] = endsOfFigure(room, figure);
  const typed = figureOn(floor, line(a, b), room, figure === 'diagonal' ? 'diagonal' : 'length');
  return typed && !isOverruled(floor, typed)
    ? { mm: typed.mm, isMeasured: true }
    : { mm: roundMm(distance(a, b)), isMeasured: false };
}

/** The figure without which the others come nearest to a rectangle. */
function likeliestSlip({ top, right, bottom, left, diagonal }: QuadSurvey): QuadFigure {
  const [width, depth] = [(top + bottom) / 2, (left + right) / 2];
  const [widths, depths] = [Math.abs(top - bottom), Math.abs(left - right)];
  const off = (across: number, down: number): number => Math.abs(Math.hypot(across, down) - diagonal);
  const rest: QuadSurvey = {
    top: depths + off(bottom, depth),
    right: widths + off(width, left),
    bottom: depths + off(top, depth),
    left: widths + off(width, right),
    diagonal: widths + depths,
  };
  return lowest(QUAD_FIGURES, (figure) => rest[figure]) ?? 'diagonal';
}

/** The two triangles on the diagonal, clockwise from the top left. Null where they make no room with four corners. */
function quadOf({ top, right, bottom, left, diagonal }: QuadSurvey): Point[] | null {
  const apex = (fromFirst: number, fromLast: number, sign: number): Point => {
    const x = (fromFirst ** 2 - fromLast ** 2 + diagonal ** 2) / (2 * diagonal);
    return { x, y: sign * Math.sqrt(fromFirst ** 2 - x ** 2) };
  };
  const corners = [ORIGIN, apex(top, right, -1), { x: diagonal, y: 0 }, apex(left, bottom, 1)];
  return Math.min(-corners[1].y, corners[3].y) >= WALL_THICKNESS.min ? corners : null;
}

export function surveyQuad(floor: Floor, room: Room, survey: QuadSurvey, units: Units): Proposal {
  const quad = quadOf(survey);
  if (!quad) {
    const slip = likeliestSlip(survey);
    return refuse(
      `These figures can’t make a room. The ${slip === 'diagonal' ? slip : `${slip} side`}, ${lengthFieldText(survey[slip], units)}, is most likely wrong`,
    );
  }
  const corners = cornersOf(room);
  const turn = headingOf(sub(corners[2], corners[0]));
  const start = room.polygon.map((corner) => add(corners[0], rotate(quad[corners.indexOf(corner)], turn)));
  const figures = QUAD_FIGURES.map((figure) => {
    const [a, b] = endsOfFigure(room, figure);
    return figureBetween(a, b, survey[figure], figure === 'diagonal' ? 'diagonal' : 'length');
  });
  const replaced = sidesOf(room).flatMap((side) => figuresOn(floor, side, room));
  const diagonals = measuredOfRoom(floor, room).filter(({ kind }) => kind === 'diagonal');
  return surveyRoom(withoutFigures(floor, [...replaced, ...diagonals]), room, figures, start);
}
