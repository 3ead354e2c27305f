/** Asks `hold` for all the lengths of a run at once. The rooms that stood before it don't move. */
import { joinAll } from '@/core/geometry/box';
import { minus, plus, projected, type Linear } from '@/core/geometry/linear';
import { lowest } from '@/core/geometry/spatial';
import { cross, directionOf, dot, fromHeading, leftOf, scale, sub } from '@/core/geometry/vector';
import { pickById, sameItems } from '@/core/plan/changes';
import { bendFace, keptSide, wholeFace } from '@/core/plan/edits/walls/curving';
import { presentFigure } from '@/core/plan/measured/figures';
import { Freedom } from '@/core/plan/measured/freedom';
import { hold } from '@/core/plan/measured/hold';
import { growthOf } from '@/core/plan/measured/wishes';
import { isWallEdit, type Proposal } from '@/core/plan/proposal';
import { isRefusal, refuse, WALLS_IN_THE_WAY, type Refusal } from '@/core/plan/refusal';
import { settled } from '@/core/plan/settle';
import { SIDES, wallBox, wallsById, wallsEndingAt } from '@/core/plan/walls/bodies';
import { ENDS, hostsOf, type End } from '@/core/plan/walls/junctions';
import { insideSideOf } from '@/core/plan/walls/looseRuns';
import { endArm } from '@/core/plan/walls/network';
import type { Point } from '@/types/geometry';
import type { Floor, Measured, Wall } from '@/types/plan';

import { figureOf, pointOf, type Corner, type Tape } from './tapes';

/** Square walls are right after one pass. Slants and arcs are rounded to whole millimetres, and may take more. */
const PASSES = 6;

export const TOO_SMALL = refuse('That step is too small for walls this thick');

/** A place that would rather stay level with `at`, seen along a direction. With no side it is on the centre line. */
export interface Stay {
  corner: Pick<Corner, 'wallId' | 'end'> & Partial<Corner>;
  at: Point;
  along: Point;
}

/** What a run asks for, each list with its most important first. */
export interface RunDemand {
  wallIds: readonly string[];
  /** The walls that bounded a room before the new one was drawn. */
  standingIds: readonly string[];
  tapes: readonly Tape[];
  /** These come after the measured lengths, and before the rough ones. */
  anchors: readonly Stay[];
  /** These come last. */
  stays: readonly Stay[];
  /** Comes first: a straight wall's centre line must pass through a point, which may be the end of another of the run's walls. */
  aim?: { wallId: string; direction: Point; at: Point; corner?: Stay['corner'] };
}

const wallIn = ({ walls }: Floor, id = ''): Wall | undefined => wallsById(walls).get(id);

/** How far a place is from a point along a direction, once the walls have moved. */
function offsetFrom(floor: Floor, freedom: Freedom, { corner: { wallId, end, side }, at, along }: Stay): Linear[] {
  const wall = wallIn(floor, wallId);
  const stretches = wall && freedom.network.stretchesOf.get(wall);
  if (!wall || !stretches) return [];
  const point = (side && pointOf(floor, { wallId, end, side })) ?? wall[end];
  const move = side ? freedom.pointMove(point) : freedom.endMove(endArm(stretches, end));
  return move ? [plus(projected(move, along), dot(sub(point, at), along))] : [];
}

/** What must grow, and by how much, for a tape to read true. The span of an arc keeps its direction too. */
function shortfalls(floor: Floor, tape: Tape): { figure: Measured; along: Point; mm: number }[] {
  const figure = figureOf(floor, tape);
  if (figure.kind !== 'length' && figure.kind !== 'diagonal') return [];
  const [chord, heading] = [sub(figure.b, figure.a), fromHeading(figure.heading)];
  const along =
    figure.kind === 'length' ? scale(heading, Math.sign(dot(chord, heading)) || 1) : directionOf(figure.a, figure.b);
  const length = { figure, along, mm: figure.mm - dot(chord, along) };
  const isSpan = tape.corners.every((corner) => corner?.wallId === tape.corners[0]?.wallId);
  const aside = { figure, along: leftOf(along), mm: -dot(chord, leftOf(along)) };
  return [length, ...(isSpan && wallIn(floor, tape.corners[0]?.wallId)?.bulge ? [aside] : [])].map((each) =>
    Math.abs(each.mm) < 0.5 ? { ...each, mm: 0 } : each,
  );
}

/** Other walls don't move sideways, and neither does a wall of the run that ends where one of them does. */
function pinned(floor: Floor, freedom: Freedom, { wallIds, standingIds }: RunDemand): Linear[] {
  const isOther = ({ id }: Wall): boolean => !wallIds.includes(id) || standingIds.includes(id);
  const endsAtOther = (wall: Wall, end: End): boolean =>
    wallsEndingAt(floor.walls, wall[end]).some(({ id }) => !wallIds.includes(id));
  return freedom.network.stretches.flatMap((stretch) => {
    const { wall, arms } = stretch;
    const ends = ENDS.filter((end) => isOther(wall) || endsAtOther(wall, end));
    if (!wall.bulge) return ends.length ? SIDES.map((side) => freedom.offsetOf({ stretch, side })) : [];
    return ends.flatMap((end) => Object.values(freedom.shiftOf(arms[end].junction) ?? {}));
  });
}

function wishesOf(floor: Floor, freedom: Freedom, { tapes, anchors, stays, aim }: RunDemand): Linear[] {
  const staying = (list: readonly Stay[]): Linear[] => list.flatMap((stay) => offsetFrom(floor, freedom, stay));
  const reading = (rank: Tape['rank'], index: number): Linear[] =>
    tapes
      .filter((tape) => tape.rank === rank)
      .flatMap((tape) => shortfalls(floor, tape).slice(index, index + 1))
      .flatMap(({ figure, along, mm }) => {
        const growth = growthOf(freedom, figure.a, figure.b, along);
        return growth ? [plus(growth, -mm)] : [];
      });
  const [own, theirs] = aim
    ? [{ wallId: aim.wallId, end: 'start' as const }, aim.corner].flatMap((corner) =>
        corner ? staying([{ corner, at: aim.at, along: leftOf(aim.direction) }]) : [],
      )
    : [];
  return [
    ...(own ? [theirs ? minus(own, theirs) : own] : []),
    ...reading('measured', 0),
    ...reading('measured', 1),
    ...reading('rough', 1),
    ...staying(anchors),
    ...reading('rough', 0),
    ...staying(stays),
  ];
}

const floorOf = (before: Floor, edit: Proposal): Floor | Refusal =>
  isRefusal(edit) ? edit : settled(before, isWallEdit(edit) ? edit.floor : edit);

const riseShortfall = (floor: Floor, tape: Tape): number =>
  tape.figure.kind === 'rise' && tape.rank !== 'overruled'
    ? tape.figure.mm - presentFigure(floor, figureOf(floor, tape))
    : 0;

function withRise(floor: Floor | Refusal, tape: Tape): Floor | Refusal {
  if (isRefusal(floor)) return floor;
  const [wall, more] = [wallIn(floor, tape.corners[0]?.wallId), riseShortfall(floor, tape)];
  if (!wall || !more) return floor;
  const side = keptSide(floor, wall, insideSideOf(floor, wall));
  return floorOf(floor, bendFace(floor, wall, side, wholeFace(floor, wall, side).bulge + Math.sign(wall.bulge) * more));
}

/** In millimetres, with measured lengths counting far more than rough ones. */
function missOf(floor: Floor, { tapes, aim }: RunDemand): number {
  const aimed = wallIn(floor, aim?.wallId);
  const target = aim?.corner ? wallIn(floor, aim.corner.wallId)?.[aim.corner.end] : aim?.at;
  const misses = tapes
    .filter(({ rank }) => rank !== 'overruled')
    .flatMap((tape) =>
      [...shortfalls(floor, tape).map(({ mm }) => mm), riseShortfall(floor, tape)].map(
        (mm) => mm ** 2 * (tape.rank === 'measured' ? 1e3 : 1),
      ),
    );
  const aside = aim && aimed && target ? Math.round(Math.abs(cross(sub(target, aimed.start), aim.direction))) : 0;
  return misses.reduce((sum, mm) => sum + mm, 1e15 * aside);
}

/** Why moved walls are no longer the run that was drawn: one has turned round, left its host or met another. */
function breachOf(before: Floor, after: Floor, { wallIds }: RunDemand): Refusal | null {
  const [was, now] = [before, after].map(({ walls }) => pickById(walls, wallIds));
  const isForwards = (wall: Wall): boolean =>
    now.some(({ id, start, end }) => id === wall.id && dot(sub(end, start), sub(wall.end, wall.start)) > 0);
  if (!was.every(isForwards)) return TOO_SMALL;
  const freeEnds = ({ walls }: Floor, run: Wall[]): number =>
    run.flatMap((wall) => ENDS.filter((end) => !hostsOf(walls, wall, end).length)).length;
  const rooms = (floor: Floor): number => floor.rooms.filter(({ kind }) => kind === 'enclosed').length;
  const isClosed = !freeEnds(before, was);
  return isClosed && (freeEnds(after, now) || rooms(after) !== rooms(before)) ? WALLS_IN_THE_WAY : null;
}

function moved(floor: Floor, demand: RunDemand): Floor | Refusal {
  const walls = pickById(floor.walls, demand.wallIds);
  const edit = hold(floor, {
    seed: joinAll(walls.map(wallBox)),
    musts: (freedom) => pinned(floor, freedom, demand),
    prefers: (freedom) => wishesOf(floor, freedom, demand),
    own: [],
    manner: 'trade',
    focus: walls[walls.length - 1].end,
  });
  return floorOf(floor, edit);
}

/** The floor, with its rooms found, on which as much of the demand holds as can. Its tapes must not be stored in `start`. */
export function holdRun(start: Floor, demand: RunDemand): Floor | Refusal {
  const tries: Floor[] = [];
  let floor = start;
  for (let pass = 0; pass < PASSES && missOf(floor, demand); pass++) {
    const held = moved(floor, demand);
    if (isRefusal(held)) return held;
    const bent = demand.tapes.reduce(withRise, held);
    if (isRefusal(bent)) return bent;
    const breach = breachOf(start, bent, demand);
    if (breach) return breach;
    tries.push(held, bent);
    if (sameItems(bent.walls, floor.walls)) break;
    floor = bent;
  }
  return lowest(tries, (each) => missOf(each, demand)) ?? start;
}
