/** Finds where along each wall others meet it. Real walls share an end, rest on a face or a mitre, or cross. */
import { boxAround, boxOf } from '@/core/geometry/box';
import { curveLength, distanceTo, locate } from '@/core/geometry/curve';
import { meetCurves } from '@/core/geometry/meet';
import { dropStraightCorners, encloses, growRing } from '@/core/geometry/polygon';
import type { Point } from '@/types/geometry';
import type { Wall } from '@/types/plan';

import { mitresNear, pointOnFace, SIDES, wallsNear } from './bodies';
import {
  crossingsOf,
  ENDS,
  endsAt,
  hostsOf,
  inLineAt,
  nearerEnd,
  otherEnd,
  TOUCH_MM,
  wallsAround,
  type End,
} from './junctions';

/** A place on a wall. Cuts that are one junction lead to the same root. */
export interface Cut {
  along: number;
  parent?: Cut;
}

/** An end this near a centre line was put on it, and whatever else it touches is by the way. */
const ON_CENTRE_MM = 1.5;

export function rootOf(cut: Cut): Cut {
  let root = cut;
  while (root.parent) root = root.parent;
  return root;
}

function join(a: Cut, b: Cut): void {
  const [first, second] = [rootOf(a), rootOf(b)];
  if (first !== second) second.parent = first;
}

/** The walls whose corner an end rests on, where it touches only their mitre. */
function mitredHosts(walls: readonly Wall[], wall: Wall, end: End): Wall[] {
  const along = end === 'start' ? 0 : curveLength(wall);
  const tip = [wall[end], ...SIDES.map((side) => pointOnFace(wall, along, side))];
  const mitre = mitresNear(walls, boxOf(tip)).find(({ points }) => {
    const grown = growRing(dropStraightCorners(points, 1e-3), TOUCH_MM, 2);
    return tip.some((point) => encloses(grown, point));
  });
  return mitre && !mitre.walls.includes(wall) ? mitre.walls : [];
}

/** Each wall's cuts in order, from its start to its end, no two neighbours in one junction. */
export function cutsOf(walls: readonly Wall[]): Map<Wall, Cut[]> {
  const cuts = new Map(walls.map((wall): [Wall, Cut[]] => [wall, [{ along: 0 }, { along: curveLength(wall) }]]));
  const on = (wall: Wall): Cut[] => cuts.get(wall) ?? [];
  const endOf = (wall: Wall, end: End): Cut => on(wall)[end === 'start' ? 0 : 1];

  /** A wall that runs on for no more than `buried` past a meeting ends there. */
  const cutAt = (wall: Wall, point: Point, buried: number): Cut => {
    const [{ along }, length] = [locate(wall, point), curveLength(wall)];
    if (Math.min(along, length - along) <= buried) return endOf(wall, along < length / 2 ? 'start' : 'end');
    const cut = { along };
    on(wall).push(cut);
    return cut;
  };

  const isOnCentre = (host: Wall, point: Point): boolean => distanceTo(host, point) <= ON_CENTRE_MM;
  const isJoined = (wall: Wall, end: End): boolean =>
    wallsNear(walls, boxAround(wall[end], ON_CENTRE_MM)).some(
      (other) => other !== wall && isOnCentre(other, wall[end]),
    );

  const rest = (wall: Wall, end: End, host: Wall): void => {
    const point = wall[end];
    if (endsAt(host, point)) return join(endOf(wall, end), endOf(host, nearerEnd(host, point)));
    const isInLine = inLineAt(wall, host, point);
    const met = (!isInLine && meetCurves(wall, 0, host, 0, point)) || point;
    const hostEnd = nearerEnd(host, met);
    // A host's end that is joined to something else is a junction of its own, however near.
    const endsHere = isInLine || !isJoined(host, hostEnd);
    const buried = endsHere ? (isInLine ? Math.max(wall.thickness, host.thickness) : wall.thickness / 2) : 0;
    join(endOf(wall, end), cutAt(host, met, (wall.isSolid ? 0 : buried) + TOUCH_MM));
  };

  const resting = new Map(walls.map((wall) => [wall, new Set<Wall>()]));
  for (const wall of walls) {
    for (const end of ENDS) {
      const touched = hostsOf(walls, wall, end);
      for (const host of touched) resting.get(wall)?.add(host);
      const exact = touched.filter((host) => isOnCentre(host, wall[end]));
      // A wall shorter than its host is thick touches it with both ends, and only the deeper one is joined.
      const deeper = touched.filter(
        (host) =>
          !host.isSolid &&
          (curveLength(wall) > 2 * host.thickness ||
            distanceTo(host, wall[end]) <= distanceTo(host, wall[otherEnd(end)])),
      );
      for (const host of exact.length ? exact : wall.isSolid ? [] : deeper) rest(wall, end, host);
      for (const host of touched.length ? [] : mitredHosts(walls, wall, end))
        join(endOf(wall, end), endOf(host, nearerEnd(host, wall[end])));
    }
  }

  const done = new Set<Wall>();
  for (const wall of walls) {
    done.add(wall);
    for (const other of wallsAround(walls, wall)) {
      if (done.has(other) || resting.get(wall)?.has(other) || resting.get(other)?.has(wall)) continue;
      for (const point of crossingsOf(wall, other)) join(cutAt(wall, point, TOUCH_MM), cutAt(other, point, TOUCH_MM));
    }
  }

  for (const list of cuts.values()) {
    list.sort((a, b) => a.along - b.along);
    list.forEach((cut, i) => i && cut.along - list[i - 1].along <= TOUCH_MM && join(list[i - 1], cut));
  }
  for (const [wall, list] of cuts) {
    const last = list[list.length - 1];
    const inner = list.filter((cut, i) => i && rootOf(cut) !== rootOf(list[i - 1]) && rootOf(cut) !== rootOf(last));
    cuts.set(wall, [list[0], ...inner, last]);
  }
  return cuts;
}
