/** What a floor would like to keep when its walls move, as equations on their freedom. */
import { boxCentre } from '@/core/geometry/box';
import { curveMiddle, tangentAlong } from '@/core/geometry/curve';
import { between, minus, plus, projected, type Linear, type LinearPoint } from '@/core/geometry/linear';
import { directionOf, dot, fromHeading, leftOf, midpoint, scale, sub } from '@/core/geometry/vector';
import { roomBox } from '@/core/plan/rooms/shape';
import { excursionAfter, outerSides } from '@/core/plan/rooms/shell';
import { SIDES } from '@/core/plan/walls/bodies';
import { carriesOn, facesByRoom, isLoose, isPartition, opposite } from '@/core/plan/walls/network';
import type { Curve, Point } from '@/types/geometry';
import type { Floor, Measured, Room } from '@/types/plan';

import { presentFigure } from './figures';
import { Freedom } from './freedom';

/** Equations that hold together or not at all. */
export interface Wish {
  equations: Linear[];
  /** Where on the plan it applies. */
  at: Point;
  /** A guard that counts for less than the measurements. */
  yields?: boolean;
}

const alike = (a: LinearPoint, b: LinearPoint): Linear[] => [minus(a.x, b.x), minus(a.y, b.y)];

/** How much the distance between two places grows along a direction. Null where either lies on no face. */
export function growthOf(freedom: Freedom, a: Point, b: Point, direction = directionOf(a, b)): Linear | null {
  const [from, to] = [freedom.pointMove(a), freedom.pointMove(b)];
  return from && to && projected(between(from, to), direction);
}

export const keepsLength = (freedom: Freedom, { start, end }: Curve): Wish => ({
  equations: [growthOf(freedom, start, end) ?? []].flat(),
  at: midpoint(start, end),
});

/** A figure reads what was measured. One that holds already is left exactly as it is. */
export function readsTrue(freedom: Freedom, floor: Floor, measured: Measured): Wish {
  const { a, b, kind, heading, mm } = measured;
  const direction = kind === 'length' ? fromHeading(heading) : directionOf(a, b);
  const growth = growthOf(freedom, a, b, dot(sub(b, a), direction) < -1 ? scale(direction, -1) : direction);
  const miss = kind === 'length' || kind === 'diagonal' ? presentFigure(floor, measured) - mm : 0;
  return { equations: growth ? [plus(growth, Math.abs(miss) > 1 ? miss : 0)] : [], at: midpoint(a, b) };
}

/** A room may shift, but keeps its shape. */
export function keepsShape(freedom: Freedom, room: Room): Wish {
  const [first, ...others] = [room.polygon, ...room.holes].flat().flatMap((corner) => freedom.pointMove(corner) ?? []);
  return { equations: others.flatMap((move) => alike(move, first)), at: boxCentre(roomBox(room)) };
}

/** A room that is built onto only one other goes along with it, rather than sliding down their partition. */
export function keepsAnnexes(freedom: Freedom, rooms: readonly Room[]): Wish[] {
  const faces = facesByRoom(freedom.network.stretches.filter(isPartition));
  return rooms.flatMap((room) => {
    const shared = faces.get(room) ?? [];
    const [host, ...others] = new Set(shared.map(({ stretch, side }) => stretch.rooms[opposite(side)]));
    if (!host || others.length || !rooms.includes(host)) return [];
    const [own, hosts] = [room, host].map(({ polygon }) => freedom.pointMove(polygon[0]));
    const along = tangentAlong(shared[0].stretch.body, 0);
    return own && hosts ? [{ equations: [projected(between(hosts, own), along)], at: room.polygon[0] }] : [];
  });
}

/** The sides of a bay, recess or chimney breast keep their lengths, and the wall on both sides of it stays in line. */
export function keepsFeatures(freedom: Freedom, room: Room): Wish[] {
  const sides = outerSides(room);
  return sides.flatMap((side, i) => {
    const feature = excursionAfter(sides, i);
    if (!feature.length) return [];
    const slide = freedom.pointMove(side.end);
    const inLine = growthOf(freedom, side.end, feature[feature.length - 1].end, leftOf(tangentAlong(side, 0)));
    return [
      { equations: inLine ? [inLine] : [], at: side.end },
      ...feature.map((each) => keepsLength(freedom, each)),
      { equations: slide ? [projected(slide, tangentAlong(side, 0))] : [], at: side.end },
    ];
  });
}

/** Arcs and loose walls keep their lengths, and so go along with what they hang on. */
export function keepsLooseWalls(freedom: Freedom): Wish[] {
  return freedom.network.stretches
    .filter((stretch) => stretch.wall.bulge || isLoose(stretch))
    .map(({ body, arms }) => {
      const growth = between(freedom.endMove(arms.start), freedom.endMove(arms.end));
      return {
        equations: (body.bulge ? [growth.x, growth.y] : [projected(growth, arms.start.direction)]).map(({ terms }) => ({
          constant: 0,
          terms,
        })),
        at: curveMiddle(body),
      };
    });
}

/** Joints, and walls that hang outside a room, keep their places along its walls. */
export function keepsJoints(freedom: Freedom, rooms: ReadonlySet<Room>): Wish[] {
  return freedom.network.junctions.flatMap(({ arms }) => {
    const bounding = arms.filter(({ stretch }) => !isLoose(stretch));
    if (bounding.length !== 2 || !carriesOn(bounding[0].direction, bounding[1].direction)) return [];
    const [arm] = bounding;
    const room = SIDES.map((side) => arm.stretch.rooms[side]).find((each) => each && rooms.has(each));
    const move = room && freedom.pointMove(room.polygon[0]);
    return move
      ? [{ equations: [projected(between(move, freedom.endMove(arm)), arm.direction)], at: arm.stretch.body[arm.end] }]
      : [];
  });
}
