/** Lays a wall on each frame of a drag. Its first corner is worked out once, and then only its free end moves. */
import { line } from '@/core/geometry/curve';
import { memoByIdentity } from '@/core/geometry/memo';
import { add, advance, distance, dot, sub } from '@/core/geometry/vector';
import { updateById } from '@/core/plan/changes';
import { isRefusal, type Refusal } from '@/core/plan/refusal';
import { wallsById } from '@/core/plan/walls/bodies';
import { restsOn, wallsAround } from '@/core/plan/walls/junctions';
import type { WallSwipe } from '@/types/editor';
import type { Floor } from '@/types/plan';

import { layWall, roughLength, wholeStep, type Laid } from './layWall';

/** In thicknesses: long enough to reach past a corner. */
const STUB_LENGTH = 4;

const lastStub = memoByIdentity((_: Floor): { key?: string; laid?: Laid | Refusal } => ({}));

/** As `layWall` for a swipe with nothing typed, but the rooms may be left for the gate to find. */
export function laySwipe(base: Floor, swipe: WallSwipe): Laid | Refusal {
  const { id, from, to, direction, thickness, stop, bend } = swipe;
  const reach = STUB_LENGTH * thickness;
  const isSquare = Math.abs(direction.x * direction.y) < 1e-9;
  if (bend || !isSquare || stop === 'corner' || stop === 'wall' || distance(from, to) < 2 * reach)
    return layWall(base, swipe);

  const [stub, last] = [{ ...swipe, to: advance(from, direction, reach), stop: 'guide' as const }, lastStub(base)];
  if (last.key !== JSON.stringify(stub)) Object.assign(last, { key: JSON.stringify(stub), laid: layWall(base, stub) });
  const { laid } = last;
  const short = laid && !isRefusal(laid) && wallsById(laid.floor.walls).get(id);
  if (!short) return layWall(base, swipe);

  const { floor, face } = laid;
  const length = roughLength(swipe, dot(sub(to, face.start), direction));
  const more = wholeStep(direction, length - distance(face.start, face.end));
  const wall = { ...short, end: add(short.end, more) };
  const meetsOthers = wallsAround(floor.walls, wall).some((other) => !restsOn(wall, 'start', other));
  if (meetsOthers || length <= distance(face.start, face.end)) return layWall(base, swipe);
  return {
    ...laid,
    floor: { ...floor, walls: updateById(floor.walls, [id], () => wall) },
    face: line(face.start, add(face.end, more)),
    end: wall.end,
  };
}
