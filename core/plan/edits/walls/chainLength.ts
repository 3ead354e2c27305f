/** What a typed length does to a chain: what the last wall reaches, and what gives way when its end is held. */
import { WALL_LENGTH } from '@/config/limits.config';
import { boxOf, growBox } from '@/core/geometry/box';
import { meetLine, tangentAlong } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { advance, distance, dot, leftOf, roundPoint, sub } from '@/core/geometry/vector';
import { sameValue } from '@/core/plan/changes';
import { wallsNear } from '@/core/plan/walls/bodies';
import { crossingsOf, isAlongside, wallsAround } from '@/core/plan/walls/junctions';
import { runFromFreeEnd } from '@/core/plan/walls/looseRuns';
import type { ChainDraft } from '@/types/editor';
import type { Point } from '@/types/geometry';

import { hostOf, hostsAtStart, isInChain, layOutChain } from './chain';
import { closedUp, endedAtCorner, isAsTyped, isOpen, lastClearOf, letGo, withLastLeg, withLeg } from './chainEnds';

/** A typed wall that leaves no more of a gap than this was meant to close it. */
const CLOSING_MM = 200;
const TRIAL_MM = 50;
/** What gives way moves at most twice as far as the last wall's length changes. */
const LEAST_RATE = 0.5;
const SOLVING_STEPS = 3;

/** Ties a typed wall to what it reaches: the chain's start, a free wall end, or a wall in its way. */
function caught(chain: ChainDraft): ChainDraft {
  const { base, legs } = chain;
  const { walls } = layOutChain(chain);
  const [{ direction, end: drawnTo }, { start, end, thickness }] = [legs[legs.length - 1], walls[legs.length - 1]];
  const reach = thickness + CLOSING_MM;
  const near = wallsNear(base.walls, growBox(boxOf([start, end]), reach)).filter((wall) => !isInChain(chain, wall));
  const ahead = (point: Point): number => dot(sub(point, start), direction);

  // A tape from one wall can't pass through the next, though a swipe can.
  const landings = (hostsAtStart(chain, walls[0]).length ? near : []).flatMap((host) =>
    meetLine(host, start, direction)
      .filter((met) => isAlongside(host, met, 1) && ahead(met) > distance(start, drawnTo))
      .filter((met) => ahead(met) - host.thickness / 2 <= ahead(end) + CLOSING_MM)
      .map((met) => ({ end: met, hostId: host.id })),
  );
  const landing = lowest(landings, (each) => ahead(each.end));
  const freeEnds = near
    .flatMap((wall) => [wall.start, wall.end])
    .filter((point) => distance(point, landing?.end ?? end) <= reach && ahead(point) > ahead(end) / 2)
    .filter((point) => runFromFreeEnd(base, point).length);
  const freeEnd = lowest(freeEnds, (point) => distance(point, end));
  if (freeEnd) return endedAtCorner(chain, freeEnd);
  if (landing) return withLastLeg(chain, { ...landing, hold: 'wall' });
  const canEnclose = legs.length > (legs.some(({ bend }) => bend) ? 1 : 2);
  return canEnclose && distance(end, chain.start) <= reach ? closedUp(chain) : chain;
}

/** A chain with something that nobody measured changed by an amount. */
type Leeway = (by: number) => ChainDraft;

/** First the lengths of untyped walls that run the last one's way, then the place where the chain starts. */
function leewaysOf(chain: ChainDraft): Leeway[] {
  const { walls, faces } = layOutChain(chain);
  const [earlier, last] = [chain.legs.slice(0, -1), chain.legs[chain.legs.length - 1]];
  const clears = faces.map(({ start, end }) => distance(start, end));
  const rigid = { ...chain, legs: [...earlier.map((leg, i) => ({ ...leg, clear: clears[i] })), last] };
  const lengths = earlier.flatMap(({ typed, direction }, i): Leeway[] =>
    !typed && Math.abs(dot(direction, last.direction)) > 0.999
      ? [(by) => withLeg(rigid, i, { clear: clears[i] + by })]
      : [],
  );
  if (chain.closed || earlier.some(({ standing }) => standing?.isTied)) return lengths;

  const sliding =
    (from: Point, along: Point): Leeway =>
    (by) => ({ ...rigid, start: roundPoint(advance(from, along, by)) });
  const hosts = hostsAtStart(chain, walls[0]);
  if (!hosts.length) {
    const [{ start, end }, aside] = [faces[earlier.length], leftOf(last.direction)];
    return [...lengths, sliding(advance(chain.start, aside, dot(sub(end, start), aside)), last.direction)];
  }
  // A finger put a new wall's start on its host. An older wall may have been measured in since.
  const canSlide = hosts.length === 1 && !hosts[0].bulge && earlier.length > 0 && !earlier[0].standing;
  return canSlide ? [...lengths, sliding(chain.start, tangentAlong(hosts[0], 0))] : lengths;
}

const wallsMetBy = (chain: ChainDraft): number =>
  layOutChain(chain).walls.flatMap((wall) =>
    wallsAround(chain.base.walls, wall).filter((other) => !isInChain(chain, other) && crossingsOf(wall, other).length),
  ).length;

/** Whether a changed chain still runs as it was drawn, between the same walls. */
function holdsTogether(drawn: ChainDraft, changed: ChainDraft): boolean {
  const { walls, faces, corners } = layOutChain(changed);
  const { legs } = changed;
  const host = hostOf(changed, legs[legs.length - 1], walls);
  const startHosts = hostsAtStart(changed, walls[0]);
  return (
    legs.every(({ direction }, i) => dot(sub(faces[i].end, faces[i].start), direction) >= WALL_LENGTH.min) &&
    (!host || isAlongside(host, corners[legs.length], 1)) &&
    sameValue(startHosts, hostsAtStart(drawn, layOutChain(drawn).walls[0])) &&
    wallsMetBy(changed) <= wallsMetBy(drawn)
  );
}

/** Uses as much of a leeway as gives the last wall its length. Null where no amount does. */
function taken(leeway: Leeway, clear: number): ChainDraft | null {
  const lengthAt = (by: number): number => lastClearOf(leeway(by));
  const rate = (lengthAt(TRIAL_MM) - lengthAt(0)) / TRIAL_MM;
  if (Math.abs(rate) < LEAST_RATE) return null;
  let by = 0;
  for (let step = 0; step < SOLVING_STEPS; step++) by += (clear - lengthAt(by)) / rate;
  return Math.abs(lengthAt(by) - clear) <= 1 ? leeway(by) : null;
}

/** The chain with a clear length for its last wall, or as it was where both ends are held and nothing can give way. */
export function withLength(drawn: ChainDraft, clear: number): ChainDraft {
  const typed = withLastLeg(drawn, { clear, typed: true });
  const chain = isOpen(typed) ? caught(typed) : typed;
  if (isOpen(chain) || isAsTyped(chain)) return chain;
  for (const leeway of leewaysOf(chain)) {
    const changed = taken(leeway, clear);
    if (changed && holdsTogether(chain, changed)) return changed;
  }
  // A single wall that is typed well short of the far side is a stub.
  return chain.legs.length === 1 && lastClearOf(chain) - clear > CLOSING_MM ? letGo(chain) : chain;
}
