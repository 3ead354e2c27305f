/** Lays out a chain of walls so that each one's inside face has its clear length, whichever way the chain turns. */
import { DEFAULT_HUE } from '@/config/plan.config';
import { curveLength, meetLine, pointAlong } from '@/core/geometry/curve';
import { bulgeThrough } from '@/core/geometry/meet';
import { memoByIdentity } from '@/core/geometry/memo';
import { lowest } from '@/core/geometry/spatial';
import {
  add,
  advance,
  distance,
  dot,
  intersectLines,
  magnitude,
  ORIGIN,
  roundMm,
  roundPoint,
  scale,
  sub,
} from '@/core/geometry/vector';
import { changesBetween, sameValue } from '@/core/plan/changes';
import { refuse, type Refusal } from '@/core/plan/refusal';
import { wallsById } from '@/core/plan/walls/bodies';
import { faceOnHand, shorterHand, turnedRound, turningHand, wallsThrough } from '@/core/plan/walls/insideFaces';
import { hostsOf, isWithin } from '@/core/plan/walls/junctions';
import type { ChainDraft, ChainLeg, Hand } from '@/types/editor';
import type { Curve, Point } from '@/types/geometry';
import type { Floor, Wall } from '@/types/plan';

import { carryOpenings, carryZones } from './chainCarry';

/** Corners decide where faces end, and faces where corners go. Square rooms settle in two passes, arcs in a few more. */
const PASSES = 6;
/** An arc whose corners fall on half millimetres never settles, unless its bulge is rounded the other way. */
const ROUNDINGS = [roundMm, Math.floor, Math.ceil];

interface ChainLayout {
  /** One for each leg and onward leg, in the chain's direction. */
  walls: Wall[];
  /** Their inside faces. */
  faces: Curve[];
  /** The start and each leg's end. */
  corners: Point[];
  hand: Hand;
}

type Pass = Omit<ChainLayout, 'corners'>;

export const isInChain = ({ legs, onward }: ChainDraft, { id }: Wall): boolean =>
  [legs, onward].some((part) => part.some(({ wallId }) => wallId === id));

/** The other walls that the start of one of the chain's walls touches. */
export const hostsAtStart = (chain: ChainDraft, wall: Wall): Wall[] =>
  hostsOf(chain.base.walls, wall, 'start').filter((host) => !isInChain(chain, host));

export const isPinned = ({ hold }: Pick<ChainLeg, 'hold'>): boolean => hold === 'corner' || hold === 'wall';

/** The step in whole millimetres that keeps a length best. Mirrored steps come out alike, so a bay returns to its line. */
export function wholeStep(direction: Point, length: number): Point {
  const exact = scale({ x: Math.abs(direction.x), y: Math.abs(direction.y) }, length);
  const nearby = [0, -1, 1].flatMap((x) => [0, -1, 1].map((y) => add(roundPoint(exact), { x, y })));
  const miss = (step: Point): number =>
    roundMm(1000 * (Math.abs(magnitude(step) - length) + distance(step, exact) / 5));
  const { x, y } = lowest(nearby, miss) ?? exact;
  return { x: direction.x < 0 ? -x : x, y: direction.y < 0 ? -y : y };
}

/** What is set of a leg's inside face. */
function wantedFace({ standing, clear, direction, rise }: ChainLeg, hand: Hand): { span?: Point; rise?: number } {
  if (standing) return hand > 0 ? standing.right : standing.left;
  return { span: clear === null ? undefined : wholeStep(direction, clear), rise };
}

/** The wall that a leg was drawn to, as it stands now. */
export const hostOf = ({ base }: ChainDraft, { hostId }: ChainLeg, placed: readonly Wall[]): Wall | undefined =>
  hostId ? (wallsById(placed).get(hostId) ?? wallsById(base.walls).get(hostId)) : undefined;

/** Whether the walls beyond the last leg hang on nothing else, so that they can follow its end. */
function canFollow(chain: ChainDraft, placed: readonly Wall[]): boolean {
  const { onward, base, start } = chain;
  const last = placed.at(-1);
  if (!last || !onward.length || onward.some(({ standing }) => standing?.isTied)) return false;
  const stood = onward.flatMap(({ wallId }) => wallsById(base.walls).get(wallId) ?? []);
  const far = stood[stood.length - 1];
  const inwards = dot(sub(far.end, far.start), sub(last.end, last.start)) > 0 ? turnedRound(far) : far;
  return !hostsAtStart(chain, inwards).length && !stood.some((wall) => isWithin(wall, start));
}

/** What its corners take off a wall's inside face. Rounding must not tilt a wall that runs along an axis. */
function lossOf({ direction, bend }: ChainLeg, wall: Wall, face: Curve): Point {
  const loss = sub(sub(wall.end, wall.start), sub(face.end, face.start));
  const isOnAxis = !bend && Math.abs(direction.x * direction.y) < 1e-6;
  return isOnAxis ? roundPoint(scale(direction, dot(loss, direction))) : loss;
}

/** The corners that give each face its length, if corners take as much off the faces as in the pass before. */
function cornersOf(chain: ChainDraft, { walls, faces, hand }: Pass): Point[] {
  const legs = [...chain.legs, ...chain.onward];
  const last = chain.legs.length - 1;
  const spans = legs.map((leg) => wantedFace(leg, hand).span);
  const losses = legs.map((leg, i) => (walls[i] ? lossOf(leg, walls[i], faces[i]) : ORIGIN));

  // Closing makes a corner of the free start. It gives way backwards, so that the rest stays where it was drawn.
  const givesWay = chain.closed && spans[0] && walls[0] && !hostsAtStart(chain, walls[0]).length;
  const corners = [
    givesWay ? add(chain.start, sub(faceOnHand(walls[0], hand, () => []).start, faces[0].start)) : chain.start,
  ];
  // So does the free end of the walls beyond.
  const joint = spans.reduce<Point>(
    (point, span, i) => (span && i > last ? sub(point, add(span, losses[i])) : point),
    legs[legs.length - 1].end,
  );

  legs.forEach((leg, i) => {
    const [from, span, before] = [add(corners[i], losses[i]), spans[i], legs[i - 1]];
    if (leg.hold !== 'corner' || (span && canFollow(chain, walls))) {
      const host = hostOf(chain, leg, walls);
      const landing = host && lowest(meetLine(host, from, leg.direction), (point) => distance(point, leg.end));
      const level = advance(from, leg.direction, dot(sub(leg.end, from), leg.direction));
      corners.push(roundPoint(landing ?? (span ? add(from, span) : level)));
      return;
    }
    const end = chain.closed ? corners[0] : joint;
    corners.push(end);
    // A wall tied to a corner keeps its direction if the wall before it has a length to spare.
    if (!before || before.typed || Math.abs(dot(before.direction, leg.direction)) >= 0.97) return;
    const behind = add(corners[i - 1], losses[i - 1]);
    const met = intersectLines(behind, before.direction, sub(end, losses[i]), leg.direction);
    if (met && dot(sub(met, corners[i - 1]), before.direction) > 0) corners[i] = roundPoint(met);
  });
  return corners;
}

/** The bulge that gives a wall's inside face its rise, if that face ends as it did in the pass before. */
function bulgeForRise(
  { start, end, thickness }: Wall,
  index: number,
  rise: number,
  { walls, faces, hand }: Pass,
): number {
  const face = {
    start: add(start, sub(faces[index].start, walls[index].start)),
    end: add(end, sub(faces[index].end, walls[index].end)),
    bulge: rise,
  };
  return bulgeThrough(start, pointAlong(face, curveLength(face) / 2, (hand * thickness) / 2), end);
}

function wallsOf(chain: ChainDraft, before: Pass, round = roundMm): Wall[] {
  const corners = cornersOf(chain, before);
  return [...chain.legs, ...chain.onward].map((leg, i) => {
    const { wallId: id, thickness, bend } = leg;
    const [start, end, was] = [corners[i], corners[i + 1], before.walls.at(i)];
    const wall = {
      id,
      floorId: chain.base.id,
      start,
      end,
      bulge: bend * distance(start, end),
      thickness,
      hue: DEFAULT_HUE,
    };
    const { rise } = wantedFace(leg, before.hand);
    const bulge = was && rise ? bulgeForRise(wall, i, Math.sign(bend) * rise, before) : wall.bulge;
    return { ...wall, bulge: round(bulge) };
  });
}

export const layOutChain = memoByIdentity((chain: ChainDraft): ChainLayout => {
  if (!chain.legs.length) return { walls: [], faces: [], corners: [chain.start], hand: 1 };
  let walls = wallsOf(chain, { walls: [], faces: [], hand: 1 });
  const wallsAt = (corner: Point): Wall[] => [
    ...wallsThrough(chain.base.walls, corner).filter((wall) => !isInChain(chain, wall)),
    ...wallsThrough(walls, corner),
  ];
  const path = [...chain.legs, ...chain.onward].map(({ direction, bend }) => ({
    start: ORIGIN,
    end: direction,
    bulge: bend,
  }));
  const hand = turningHand(path) ?? shorterHand(walls, wallsAt);
  for (let pass = 1; ; pass++) {
    const faces = walls.map((wall) => faceOnHand(wall, hand, wallsAt));
    const round = ROUNDINGS.at(Math.floor(pass / PASSES));
    const next = round ? wallsOf(chain, { walls, faces, hand }, round) : walls;
    if (sameValue(next, walls) || runsBackwards(chain, walls)) {
      const ends = walls.slice(0, chain.legs.length).map(({ end }) => end);
      return { walls, faces, corners: [walls[0].start, ...ends], hand };
    }
    walls = next;
  }
});

/** A face between two outside corners can't be shorter than those corners make it. */
function runsBackwards({ legs, onward }: ChainDraft, walls: readonly Wall[]): boolean {
  return [...legs, ...onward].some(
    (leg, i) => !isPinned(leg) && dot(sub(walls[i].end, walls[i].start), leg.direction) <= 0,
  );
}

/** The floor with the chain built. Walls that stood before keep their direction, hue and openings. */
export function withChain(floor: Floor, chain: ChainDraft): Floor | Refusal {
  const placed = layOutChain(chain).walls;
  if (runsBackwards(chain, placed)) return refuse('That step is too small for walls this thick');
  const stood = chain.base.walls.map((wall) => {
    const now = wallsById(placed).get(wall.id);
    if (!now) return wall;
    const isTurned = dot(sub(now.end, now.start), sub(wall.end, wall.start)) < 0;
    return { ...(isTurned ? turnedRound(now) : now), hue: wall.hue };
  });
  const walls = [...stood, ...placed.filter(({ id }) => !wallsById(chain.base.walls).has(id))];
  const { added, removed } = changesBetween(floor.walls, walls);
  const changes = new Map(removed.map((wall) => [wall, wallsById(added).get(wall.id) ?? wall]));
  return {
    ...floor,
    walls,
    openings: carryOpenings(floor.openings, changes),
    rooms: carryZones(floor.rooms, floor.walls, changes),
  };
}
