/** Drags walls and corners. Their neighbours stretch, so rooms trade space. */
import { boxCentre, joinAll } from '@/core/geometry/box';
import { curveLength } from '@/core/geometry/curve';
import { plus, projected, type Linear } from '@/core/geometry/linear';
import { add, directionOf, dot, headingOf, leftOf, magnitude, rotate, roundPoint, sub } from '@/core/geometry/vector';
import { Freedom } from '@/core/plan/measured/freedom';
import { hold, networkNear } from '@/core/plan/measured/hold';
import type { Demand } from '@/core/plan/measured/solve';
import type { Proposal } from '@/core/plan/proposal';
import { isRefusal, WALLS_IN_THE_WAY } from '@/core/plan/refusal';
import { SIDES, wallBox, wallPart, wallsById } from '@/core/plan/walls/bodies';
import { ENDS, otherEnd, wallsAround, withEnd, type End } from '@/core/plan/walls/junctions';
import {
  carriesOn,
  endArm,
  isLoose,
  networkAround,
  networkOf,
  type Arm,
  type Junction,
  type Network,
  type Stretch,
} from '@/core/plan/walls/network';
import type { Point } from '@/types/geometry';
import type { Floor, Room, Wall } from '@/types/plan';

import { reshape } from './reshape';
import { gapOf } from './splitJoin';

const roomsBeside = (stretches: readonly Stretch[]): Room[] => [
  ...new Set(stretches.flatMap(({ rooms }) => SIDES.flatMap((side) => rooms[side] ?? []))),
];

/** Walls that touch no others go as they are. */
function carriedOff(floor: Floor, walls: readonly Wall[], by: Point): Proposal {
  const network = networkOf(floor, walls);
  const shifted = (wall: Wall): Wall => ({ ...wall, start: add(wall.start, by), end: add(wall.end, by) });
  const bodies = new Map(
    network.stretches.map((stretch) => [stretch, shifted(stretch.wall.bulge ? stretch.wall : stretch.body)]),
  );
  return reshape(floor, { network, bodies }, []);
}

/** Where part of a straight wall moves aside at a plain joint, a new wall closes the step. */
export function moveWalls(floor: Floor, walls: readonly Wall[], by: Point, own: readonly Room[] = []): Proposal {
  if (!magnitude(by)) return floor;
  const ids = new Set(walls.map(({ id }) => id));
  const isMoved = ({ wall }: Stretch): boolean => ids.has(wall.id);
  const seed = joinAll(walls.map(wallBox));
  if (walls.every((wall) => wallsAround(floor.walls, wall).every(({ id }) => ids.has(id))))
    return carriedOff(floor, walls, by);
  const endsOf = (freedom: Freedom, direction: (stretch: Stretch) => Point): Linear[] =>
    freedom.network.stretches.filter(isMoved).flatMap((stretch) => {
      const along = direction(stretch);
      const arms = stretch.wall.bulge
        ? ENDS.map((end) => endArm(freedom.network.stretchesOf.get(stretch.wall) ?? [], end))
        : Object.values(stretch.arms);
      return arms.map((arm) => plus(projected(freedom.endMove(arm), along), -dot(by, along)));
    });
  const chordOf = ({ wall }: Stretch): Point => directionOf(wall.start, wall.end);
  const isStep = ({ arms }: Junction): boolean =>
    arms.length === 2 &&
    isMoved(arms[0].stretch) !== isMoved(arms[1].stretch) &&
    arms.every(({ stretch }) => !stretch.wall.bulge) &&
    carriesOn(arms[0].direction, arms[1].direction);
  const demand: Demand = {
    seed,
    musts: (freedom) => [
      ...(walls.length > 1 ? freeEnds(freedom, isMoved, by) : []),
      ...endsOf(freedom, (stretch) => leftOf(chordOf(stretch))),
    ],
    parted: ({ junctions }) => new Set(junctions.filter(isStep)),
    own,
    manner: 'drag',
    focus: boxCentre(seed),
  };
  return hold(floor, demand);
}

/** Junctions that only moved walls meet at go the whole way with them. */
const freeEnds = (freedom: Freedom, isMoved: (stretch: Stretch) => boolean, by: Point): Linear[] =>
  freedom.network.junctions
    .filter(({ arms }) => arms.every(({ stretch }) => isMoved(stretch)))
    .map(({ arms }) => freedom.endMove(arms[0]))
    .flatMap(({ x, y }) => [plus(x, -by.x), plus(y, -by.y)]);

/** A junction, and those that lie within it because the wall between is shorter than it is thick. */
const junctionsAt = (junction: Junction): Junction[] => [
  junction,
  ...junction.arms.flatMap(({ stretch: { body, wall, arms }, end }) =>
    body !== wall && curveLength(body) < body.thickness / 2 ? arms[otherEnd(end)].junction : [],
  ),
];

/** The arms of the walls that end at a junction, as against those that run through it. */
const endingArms = ({ stretchesOf }: Network, junction: Junction): Arm[] =>
  junctionsAt(junction)
    .flatMap(({ arms }) => arms)
    .filter((arm) => endArm(stretchesOf.get(arm.stretch.wall) ?? [], arm.end) === arm);

/** The walls that end at one end of a wall, itself included, whether or not they share the very point. */
export function wallsAtCorner(floor: Floor, wall: Wall, end: End): Wall[] {
  const network = networkAround(floor, [wall]);
  return endingArms(network, endArm(network.stretchesOf.get(wall) ?? [], end).junction).map(
    ({ stretch }) => stretch.wall,
  );
}

/** Moves one end of a wall, and with it every wall that ends there. */
export function moveCorner(before: Floor, wall: Wall, end: End, to: Point): Proposal {
  const by = sub(roundPoint(to), wall[end]);
  if (!magnitude(by)) return before;
  const { floor, network } = networkNear(before, joinAll(wallsAtCorner(before, wall, end).map(wallBox)));
  const own = network.stretchesOf.get(wallsById(floor.walls).get(wall.id) ?? wall);
  if (!own) return WALLS_IN_THE_WAY;
  const { junction, stretch: last } = endArm(own, end);
  const members = endingArms(network, junction);
  const bodies = new Map<Stretch, Wall>();
  for (const arm of members) {
    const was = arm.stretch.wall;
    const now = withEnd(was, arm.end, add(was[arm.end], by));
    const rate = curveLength(now) / curveLength(was);
    for (const stretch of network.stretchesOf.get(was) ?? []) {
      const [from, until] = gapOf(stretch);
      bodies.set(stretch, was.bulge ? now : wallPart(now, from * rate, until * rate));
    }
  }
  const isFree =
    isLoose(last) ||
    junction.arms.every(({ stretch }) => members.some((member) => member.stretch.wall === stretch.wall));
  const edit = reshape(
    floor,
    { network, bodies, settled: new Set(isFree ? junctionsAt(junction) : []) },
    roomsBeside([last]).slice(0, 1),
  );
  // Drawing a loose end across a room divides it on purpose.
  return isLoose(last) && !isRefusal(edit) ? edit.floor : edit;
}

/** Degrees clockwise from level, 0 to 180: a wall has no front or back. */
export const angleOf = ({ start, end }: Wall): number => (Math.round(headingOf(sub(end, start)) * 10) % 1800) / 10;

/** Swings one end about the other, the short way round. */
export function setAngle(floor: Floor, wall: Wall, moving: End, degrees: number): Proposal {
  const turn = degrees - headingOf(sub(wall.end, wall.start));
  return moveCorner(
    floor,
    wall,
    moving,
    rotate(wall[moving], turn - 180 * Math.round(turn / 180), wall[otherEnd(moving)]),
  );
}
