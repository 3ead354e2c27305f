/** Runs: walls that stand end to end and enclose nothing yet. The Wall tool takes them up where they were left. */
import { boxAround } from '@/core/geometry/box';
import { curveLength, locate, pointAlong } from '@/core/geometry/curve';
import { memoByIdentity } from '@/core/geometry/memo';
import { lowest } from '@/core/geometry/spatial';
import { directionOf, distance, roundPoint, samePoint, sub } from '@/core/geometry/vector';
import { isPresent, roomsNear } from '@/core/plan/rooms/shape';
import type { ChainLeg, Hand } from '@/types/editor';
import type { Point } from '@/types/geometry';
import type { Floor, Wall } from '@/types/plan';

import { wallsById } from './bodies';
import { faceOnHand, shorterHand, turnedRound, turningHand, wallsThrough } from './insideFaces';
import { crossingsOf, ENDS, hostsOf, roomBeside, TOUCH_MM, wallsAround, withEnd, type End } from './junctions';

const boundsRoom = (floor: Floor, wall: Wall): boolean =>
  [0.2, 0.5, 0.8]
    .map((share) => share * curveLength(wall))
    .some((along) => roomBeside(floor, wall, along, 1) !== roomBeside(floor, wall, along, -1));

/** The only wall at a point besides `before`, if it ends there, turned to lead away. */
function soleWallFrom({ walls }: Floor, point: Point, before?: Wall): Wall | undefined {
  const others = wallsThrough(walls, point).filter(({ id }) => id !== before?.id);
  if (others.length !== 1) return undefined;
  return [others[0], turnedRound(others[0])].find(({ start }) => samePoint(start, point));
}

/** A wall and those that follow from its end, up to a junction or a room, all turned its way. */
function runFrom(floor: Floor, first: Wall): Wall[] {
  const run = [first];
  for (;;) {
    const last = run[run.length - 1];
    const next = soleWallFrom(floor, last.end, last);
    if (!next || next.id === first.id || boundsRoom(floor, next)) return run;
    run.push(next);
  }
}

export const backwards = (run: readonly Wall[]): Wall[] => run.map(turnedRound).reverse();

/** The run that leads away from a free wall end. Empty at any other point. */
export function runFromFreeEnd(floor: Floor, point: Point): Wall[] {
  const first = soleWallFrom(floor, point);
  if (!first) return [];
  const run = runFrom(floor, first);
  return hostsOf(floor.walls, first, 'start').every(({ id }) => id === run.at(1)?.id) ? run : [];
}

const isAsDrawn = ({ walls }: Floor, wall: Wall): boolean =>
  samePoint((wallsById(walls).get(wall.id) ?? wall).start, wall.start);

const otherHand = (hand: Hand): Hand => (hand > 0 ? -1 : 1);

const knownHands = memoByIdentity((_: Floor) => new Map<string, Hand>());

/** The side of a wall that was the inside when its run was last drawn on, and that typed lengths went to. */
export function insideHandOf(floor: Floor, wall: Wall): Hand {
  const known = knownHands(floor);
  if (!known.has(wall.id)) {
    const found = runFrom(floor, backwards(runFrom(floor, turnedRound(wall)))[0]);
    const newest = lowest(found, ({ id }) => -floor.walls.indexOf(wallsById(floor.walls).get(id) ?? wall)) ?? wall;
    const run = isAsDrawn(floor, newest) ? found : backwards(found);
    const hand = turningHand(run) ?? shorterHand(run, (corner) => wallsThrough(floor.walls, corner));
    for (const each of run) known.set(each.id, isAsDrawn(floor, each) ? hand : otherHand(hand));
  }
  const hand = known.get(wall.id) ?? 1;
  return isAsDrawn(floor, wall) ? hand : otherHand(hand);
}

/** A deleted wall leaves its neighbours reaching to its centre line. Their measured length ends at the room's corner. */
function endedAtOldCorner(floor: Floor, wall: Wall, end: End): Wall {
  if (hostsOf(floor.walls, wall, end).length) return wall;
  const places = roomsNear(floor.rooms, boxAround(wall[end], 2 * wall.thickness))
    .filter((room) => !isPresent(room))
    .flatMap(({ polygon }) => polygon.map((corner) => locate(wall, corner)))
    .filter(({ left }) => Math.abs(Math.abs(left) - wall.thickness / 2) <= TOUCH_MM)
    .map(({ along }) => roundPoint(pointAlong(wall, along)));
  return withEnd(wall, end, lowest(places, (place) => distance(place, wall[end]), wall.thickness - 1) ?? wall[end]);
}

/** Whether other walls meet a run anywhere but at its two ends. */
function carriesOthers({ walls }: Floor, run: readonly Wall[]): boolean {
  const atEnds = [...hostsOf(walls, run[0], 'start'), ...hostsOf(walls, run[run.length - 1], 'end')];
  const own = new Set([...run, ...atEnds].map(({ id }) => id));
  return run.some((wall) =>
    wallsAround(walls, wall).some((other) => !own.has(other.id) && crossingsOf(wall, other).length),
  );
}

/** A run as part of a chain, each wall with the length that it shows. */
export function takeUp(floor: Floor, run: readonly Wall[]): { start: Point; legs: ChainLeg[] } {
  const isTied = carriesOthers(floor, run);
  const walls = run.map((wall) => ENDS.reduce((ended, end) => endedAtOldCorner(floor, ended, end), wall));
  const legs = walls.map((wall, i): ChainLeg => {
    const [right, left] = ([1, -1] as const).map((hand) => {
      // A tied run can't shift to bring its lengths to the other side, so each side keeps its own.
      const face = faceOnHand(wall, isTied ? hand : insideHandOf(floor, run[i]), (corner) =>
        wallsThrough(floor.walls, corner),
      );
      return { span: sub(face.end, face.start), rise: Math.abs(face.bulge) };
    });
    return {
      wallId: wall.id,
      thickness: wall.thickness,
      direction: directionOf(wall.start, wall.end),
      end: wall.end,
      clear: null,
      typed: true,
      hold: 'nothing',
      bend: wall.bulge / distance(wall.start, wall.end),
      standing: { right, left, isTied },
    };
  });
  return { start: walls[0].start, legs };
}
