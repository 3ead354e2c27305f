/** Adds a wall to the runs that it starts and ends on, and holds all their lengths between the new corners. */
import { WALL_LENGTH } from '@/config/limits.config';
import { DEFAULT_HUE } from '@/config/plan.config';
import { line, locate } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import {
  add,
  advance,
  clamp,
  directionOf,
  distance,
  dot,
  fromHeading,
  headingOf,
  leftOf,
  magnitude,
  rotate,
  roundMm,
  roundPoint,
  scale,
  sub,
  toDegrees,
  turnBetween,
} from '@/core/geometry/vector';
import { pickById, updateById } from '@/core/plan/changes';
import { mergeWalls } from '@/core/plan/edits/walls/merge';
import { HOLDS_MM, isOverruled, presentFigure, withFigure, withoutFigures } from '@/core/plan/measured/figures';
import { isRefusal, WALLS_IN_THE_WAY, type Refusal } from '@/core/plan/refusal';
import { settled } from '@/core/plan/settle';
import { wallsById, type Side } from '@/core/plan/walls/bodies';
import { turningSide } from '@/core/plan/walls/insideFaces';
import { ENDS, isWithin, wallsAround, withEnd, type End } from '@/core/plan/walls/junctions';
import { backwards, boundsRoom, runFromFreeEnd, straightInside } from '@/core/plan/walls/looseRuns';
import { opposite } from '@/core/plan/walls/network';
import type { LaidWall, WallSwipe } from '@/types/editor';
import type { Point } from '@/types/geometry';
import type { Floor, Wall } from '@/types/plan';

import { holdRun, TOO_SMALL, type RunDemand, type Stay } from './holdRun';
import { cornerOf, figureOf, shownPoint, shownSide, tapesAlong, tapesOf, type Tape } from './tapes';

export interface Laid extends LaidWall {
  floor: Floor;
  /** The walls of the run that it is now part of. */
  wallIds: string[];
  /** How many of their typed figures no longer hold. */
  losers: number;
}

/** The standing walls that lead up to a new wall and on from it, all turned its way. */
interface Runs {
  earlier: Wall[];
  onward: Wall[];
  /** It closes `earlier` on itself. */
  isLoop: boolean;
  /** The side that is measured. */
  side: Side;
}

const wallOf = (base: Floor, { id, from, thickness, bend }: WallSwipe, end: Point): Wall => ({
  id,
  floorId: base.id,
  start: from,
  end: roundPoint(end),
  bulge: roundMm(bend * distance(from, end)),
  thickness,
  hue: DEFAULT_HUE,
});

const withWall = (floor: Floor, wall: Wall): Floor => ({ ...floor, walls: [...floor.walls, wall] });

function runsAt(base: Floor, swipe: WallSwipe): Runs {
  const earlier = backwards(runFromFreeEnd(base, swipe.from));
  const met = swipe.stop === 'corner' ? runFromFreeEnd(base, swipe.to) : [];
  const isLoop = met.length > 0 && met[0].id === earlier.at(0)?.id;
  const onward = isLoop ? [] : met;
  const path = [...earlier, wallOf(base, swipe, advance(swipe.from, swipe.direction, 1e5)), ...onward];
  const inside = turningSide(path) ?? straightInside(base, [...earlier, wallOf(base, swipe, swipe.to), ...onward]);
  return { earlier, onward, isLoop, side: swipe.isOutside ? opposite(inside) : inside };
}

/** The direction in which a wall that ends on a corner leaves the faces at both its ends the lengths that they show. */
function directionAcrossGap(base: Floor, swipe: WallSwipe): Point {
  const { earlier, onward, isLoop, side: measured } = runsAt(base, swipe);
  const side = isLoop ? shownSide(base, earlier, swipe.isOutside) : measured;
  const faceEnd = (wall: Wall | undefined, end: End): Point | undefined =>
    wall && !swipe.tracedIds.includes(wall.id) ? shownPoint(base, cornerOf(base, wall, side, end)) : undefined;
  const [a, b] = [faceEnd(earlier.at(-1), 'end'), faceEnd((isLoop ? earlier : onward).at(0), 'start')];
  const gap = sub(b ?? swipe.to, a ?? swipe.from);
  // From a face to a centre line, the gap also crosses half of the wall.
  const aside = (side * swipe.thickness * (Number(!!b) - Number(!!a))) / 2;
  return rotate(
    directionOf(a ?? swipe.from, b ?? swipe.to),
    toDegrees(Math.asin(clamp(aside / (magnitude(gap) || 1), -1, 1))),
  );
}

/** What the standing runs ask for. Their far ends stay, and so do walls that others end on or that were traced. */
function standingDemand(base: Floor, swipe: WallSwipe, { earlier, onward, side }: Runs): RunDemand {
  const run = [...earlier, ...onward];
  const wallIds = [...run.map(({ id }) => id), swipe.id];
  const isTraced = (id = ''): boolean => swipe.tracedIds.includes(id);
  const centre = (wall: Wall, end: End, along: Point): Stay => {
    const { wallId, end: stored } = cornerOf(base, wall, side, end);
    return { corner: { wallId, end: stored }, at: wall[end], along };
  };
  const anchor = (wall: Wall | undefined, end: End): Stay[] => {
    if (!wall) return [];
    const [corner, along] = [cornerOf(base, wall, side, end), directionOf(wall.start, wall.end)];
    const at = shownPoint(base, corner) ?? wall[end];
    return [leftOf(along), along].map((way) =>
      isTraced(wall.id) ? centre(wall, end, way) : { corner, at, along: way },
    );
  };
  const carriesOthers = (wall: Wall): boolean =>
    wallsAround(base.walls, wall).some(
      (other) => !wallIds.includes(other.id) && ENDS.some((end) => isWithin(wall, other[end])),
    );
  const tapes = [earlier, onward].flatMap((each) => tapesOf(base, each, side, swipe.isOutside));
  const age = ({ figure }: Tape): number => base.measured.indexOf(figure);
  return {
    wallIds,
    standingIds: run.filter((wall) => boundsRoom(base, wall)).map(({ id }) => id),
    tapes: tapes
      .filter(({ rank, corners }) => rank !== 'rough' || !isTraced(corners[0]?.wallId))
      .sort((a, b) => age(b) - age(a)),
    anchors: [
      ...run.filter(carriesOthers).map((wall) => centre(wall, 'start', leftOf(directionOf(wall.start, wall.end)))),
      ...anchor(earlier.at(0), 'start'),
      ...anchor(onward.at(-1), 'end'),
    ],
    stays: run.filter(({ id }) => isTraced(id)).map((wall) => centre(wall, 'end', directionOf(wall.start, wall.end))),
  };
}

/** The floor with a straight wall that ends on a corner or on another wall, and keeps its direction if anything can give. */
function withJoinedWall(floor: Floor, swipe: WallSwipe, runs: Runs, demand: RunDemand): Floor | Refusal {
  const { id, from, to, direction } = swipe;
  const target = runs.isLoop ? runs.earlier[0] : runs.onward.at(0);
  const corner = target && { ...cornerOf(floor, target, 1, 'start'), side: undefined };
  const aside = locate(line(from, advance(from, direction, 1)), to).left;
  if (swipe.bend || Math.abs(aside) < 1) return settled(floor, withWall(floor, wallOf(floor, swipe, to)));

  // It is lined up while it stops halfway. Joined at once it would be askew, and holding lengths turns no wall.
  const half = wallOf(floor, swipe, advance(from, direction, distance(from, to) / 2));
  const lined = holdRun(settled(floor, withWall(floor, half)), {
    ...demand,
    aim: { wallId: id, direction, at: to, corner },
  });
  if (isRefusal(lined)) return lined;
  const end = (corner && wallsById(lined.walls).get(corner.wallId)?.[corner.end]) ?? to;
  return settled(lined, { ...lined, walls: updateById(lined.walls, [id], (wall) => withEnd(wall, 'end', end)) });
}

/** The step in whole millimetres that keeps a length best. Mirrored steps come out alike, so a bay returns to its line. */
export function wholeStep(direction: Point, length: number): Point {
  const exact = scale({ x: Math.abs(direction.x), y: Math.abs(direction.y) }, length);
  const nearby = [0, -1, 1].flatMap((x) => [0, -1, 1].map((y) => add(roundPoint(exact), { x, y })));
  const miss = (step: Point): number =>
    roundMm(1000 * (Math.abs(magnitude(step) - length) + distance(step, exact) / 5));
  const { x, y } = lowest(nearby, miss) ?? exact;
  return { x: direction.x < 0 ? -x : x, y: direction.y < 0 ? -y : y };
}

/** The length of an untyped wall whose face was swiped `mm` long. */
export const roughLength = ({ shown, step, stop }: WallSwipe, mm: number): number =>
  shown ?? (step && stop === 'nothing' ? Math.max(1, Math.round(mm / step)) * step : mm);

/** The floor with a wall whose end is free, and whose measured face is about as long as it should be. */
function withFreeWall(floor: Floor, swipe: WallSwipe, side: Side): { floor: Floor; mm: number } | Refusal {
  const reach = Math.max(distance(swipe.from, swipe.to), swipe.length ?? 0);
  const drawn = wallOf(floor, swipe, advance(swipe.from, swipe.direction, reach));
  const [{ figure }] = tapesAlong(withWall(floor, drawn), drawn, side);
  const shown = dot(sub(figure.b, figure.a), swipe.direction);
  const mm = swipe.length ?? roughLength(swipe, shown);
  const length = distance(drawn.start, drawn.end) + mm - shown;
  if (length < WALL_LENGTH.min) return TOO_SMALL;
  return {
    floor: settled(floor, withWall(floor, wallOf(floor, swipe, add(swipe.from, wholeStep(swipe.direction, length))))),
    mm,
  };
}

function layAsAimed(base: Floor, swipe: WallSwipe): Laid | Refusal {
  const runs = runsAt(base, swipe);
  const standing = standingDemand(base, swipe, runs);
  const bare = withoutFigures(
    base,
    standing.tapes.map(({ figure }) => figure),
  );
  const isFree = swipe.stop === 'nothing' || swipe.stop === 'guide';
  const free = isFree ? withFreeWall(bare, swipe, runs.side) : null;
  if (free && isRefusal(free)) return free;
  const drawn = free?.floor ?? withJoinedWall(bare, swipe, runs, standing);
  if (isRefusal(drawn)) return drawn;
  const wall = wallsById(drawn.walls).get(swipe.id);
  if (!wall) return WALLS_IN_THE_WAY;

  const [span, bow] = tapesAlong(drawn, wall, runs.side);
  const heading = headingOf(swipe.direction);
  const tape = (like: Tape, mm: number, rank: Tape['rank']): Tape => ({
    ...like,
    figure: { ...like.figure, mm: roundMm(mm), heading: isFree || wall.bulge ? heading : like.figure.heading },
    rank,
  });
  const typed = [
    ...(bow && swipe.rise ? [tape(bow, swipe.rise, 'measured')] : []),
    ...(swipe.length ? [tape(span, swipe.length, 'measured')] : []),
  ];
  const rough = free && !swipe.length && swipe.stop === 'nothing' ? [tape(span, free.mm, 'rough')] : [];
  const stay = (end: End, along: Point): Stay => ({ corner: { wallId: wall.id, end }, at: wall[end], along });
  const tapes = [...typed, ...standing.tapes, ...rough];
  const stays = [
    ...standing.stays,
    stay('end', swipe.direction),
    ...[leftOf(swipe.direction), swipe.direction].map((along) => stay('start', along)),
  ];
  const held = holdRun(drawn, {
    ...standing,
    tapes,
    stays: isFree && runs.earlier.length === 0 ? stays.slice(-2) : stays,
  });
  if (isRefusal(held)) return held;
  const merged = mergeWalls(held, pickById(held.walls, [swipe.id]), 0);
  if (isRefusal(merged)) return merged;

  const stored = tapes.filter(({ rank }) => rank !== 'rough').reverse();
  const figures = stored.map((each) => figureOf(held, each));
  const { a, b } = figureOf(held, span);
  const isAsAimed = Math.abs(dot(sub(b, a), leftOf(swipe.direction))) <= HOLDS_MM;
  const direction = isAsAimed ? swipe.direction : directionOf(a, b);
  const [before] = runs.earlier
    .slice(-1)
    .flatMap((each) => tapesAlong(base, each, shownSide(base, runs.earlier, swipe.isOutside)));
  return {
    floor: figures.reduce(withFigure, settled(held, merged)),
    wallIds: [...standing.wallIds],
    losers: figures.filter((figure, i) => stored[i].rank === 'measured' && isOverruled(held, figure)).length,
    face: line(a, b),
    rise: bow ? presentFigure(held, figureOf(held, bow)) : null,
    end: (wallsById(held.walls).get(swipe.id) ?? wall).end,
    direction,
    turn: before ? toDegrees(turnBetween(fromHeading(before.figure.heading), direction)) : null,
    inside: swipe.isOutside ? opposite(runs.side) : runs.side,
  };
}

/**
 * `base` with one more wall, and its typed figures stored as the newest. A wall to a corner keeps the direction that
 * it was aimed in, unless a slant lets more of the typed figures hold.
 */
export function layWall(base: Floor, swipe: WallSwipe): Laid | Refusal {
  if (swipe.stop !== 'corner') return layAsAimed(base, swipe);
  const slant = directionAcrossGap(base, swipe);
  // Whole millimetres move a sharp corner by several, so the slant is also tried a millimetre to either side.
  const slants = [0, 1, -1].map((mm) => rotate(slant, toDegrees(mm / distance(swipe.from, swipe.to))));
  const tries: (Laid | Refusal)[] = [];
  for (const direction of swipe.isAimed ? [swipe.direction, ...slants] : slants) {
    const laid = layAsAimed(base, { ...swipe, direction });
    if (!isRefusal(laid) && !laid.losers) return laid;
    tries.push(laid);
  }
  return lowest(tries, (laid) => (isRefusal(laid) ? Infinity : laid.losers)) ?? tries[0];
}
