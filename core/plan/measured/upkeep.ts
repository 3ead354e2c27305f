/** Keeps stored measurements on the corners and faces that they were taken between, through every edit. */
import { boxAround, boxHasPoint, boxHolds, growBox } from '@/core/geometry/box';
import { lowest } from '@/core/geometry/spatial';
import { distance, fromHeading, samePoint } from '@/core/geometry/vector';
import { changesBetween, sameItems, sameValue } from '@/core/plan/changes';
import { reachOf } from '@/core/plan/rooms/findRooms';
import { roomBox, roomsNear, sidesOf } from '@/core/plan/rooms/shape';
import { cornerFaces, stopsTape } from '@/core/plan/walls/corners';
import { TOUCH_MM } from '@/core/plan/walls/junctions';
import type { Point } from '@/types/geometry';
import type { Floor, Measured } from '@/types/plan';

import { figureBetween, figureOn, measuredOfZone } from './figures';

/** A zone's figures go with its corners, and with the zone. */
function followingZones(before: Floor, after: Floor): Measured[] {
  const { added, removed } = changesBetween(before.rooms, after.rooms);
  return removed
    .filter(({ kind }) => kind === 'zone')
    .reduce((figures, was) => {
      const now = added.find(({ id, polygon }) => id === was.id && polygon.length === was.polygon.length);
      const own = new Set(measuredOfZone({ ...before, measured: figures }, was));
      const follow = (point: Point): Point => {
        const corner = lowest(was.polygon, (each) => distance(each, point));
        const { x, y } = (corner && now?.polygon[was.polygon.indexOf(corner)]) ?? point;
        return { x, y };
      };
      const moved = ({ a, b, mm, kind }: Measured): Measured => ({
        ...figureBetween(follow(a), follow(b), mm, kind),
        onZone: true,
      });
      if (!own.size || (now && sameValue(now.polygon, was.polygon))) return figures;
      return figures.flatMap((figure) => (!own.has(figure) ? figure : now ? moved(figure) : []));
    }, after.measured);
}

/** A figure with its ends on the rooms' own corners. Null once a face that it was taken to is gone. */
function onCorners(floor: Floor, figure: Measured): Measured | null {
  const [a, b] = [figure.a, figure.b].map((point) => {
    const rooms = roomsNear(floor.rooms, boxAround(point, TOUCH_MM)).filter(
      ({ kind }) => kind !== 'zone' && kind !== 'merged',
    );
    const corner = lowest(
      rooms.flatMap(({ polygon, holes }) => [polygon, ...holes].flat()),
      (each) => distance(each, point),
      TOUCH_MM,
    );
    // A curve's corners are remembered as they were typed, so that bending it again and again doesn't shift them.
    if (corner) return samePoint(corner, point) || figure.kind === 'rise' ? point : { x: corner.x, y: corner.y };
    const stops =
      figure.kind === 'length'
        ? stopsTape(floor.walls, point, fromHeading(figure.heading))
        : cornerFaces(floor.walls, point).length > 0;
    return stops ? point : null;
  });
  if (!a || !b) return null;
  return a === figure.a && b === figure.b ? figure : { ...figure, a, b };
}

/** Each part of a divided room keeps the figures that ran across the whole of it. */
function inherited(before: Floor, after: Floor): Map<Measured, Measured[]> {
  const { added, removed } = changesBetween(before.rooms, after.rooms);
  const copies = new Map<Measured, Measured[]>();
  for (const parent of removed.filter(({ kind }) => kind === 'enclosed')) {
    const parts = added.filter(
      (room) => room.kind === 'enclosed' && boxHolds(growBox(roomBox(parent), 1), roomBox(room)),
    );
    for (const part of parts.length > 1 ? parts : []) {
      const taken = new Set<Measured>();
      for (const side of sidesOf(part)) {
        const figure = figureOn(before, side, parent);
        if (!figure || taken.has(figure) || figureOn(after, side, part)) continue;
        taken.add(figure);
        copies.set(figure, [...(copies.get(figure) ?? []), figureBetween(side.start, side.end, figure.mm)]);
      }
    }
  }
  return copies;
}

export function keptFigures(before: Floor, after: Floor): Floor {
  if (!after.measured.length || (before.walls === after.walls && before.rooms === after.rooms)) return after;
  const { added, removed } = changesBetween(before.walls, after.walls);
  const reach = reachOf([...added, ...removed], after.walls);
  const copies = inherited(before, after);
  const measured = followingZones(before, after).flatMap((figure) => {
    const isNear = !figure.onZone && [figure.a, figure.b].some((point) => boxHasPoint(reach, point));
    return [(isNear ? onCorners(after, figure) : figure) ?? [], copies.get(figure) ?? []].flat();
  });
  return sameItems(measured, after.measured) ? after : { ...after, measured };
}
