/** Decides what gives way, by granting wishes in order of importance. */
import { TAPE_ERROR_MM } from '@/config/limits.config';
import { joinAll } from '@/core/geometry/box';
import { curveMiddle } from '@/core/geometry/curve';
import { Equations, type Linear } from '@/core/geometry/linear';
import { memoByIdentity } from '@/core/geometry/memo';
import { distance } from '@/core/geometry/vector';
import { SIDES, wallBox } from '@/core/plan/walls/bodies';
import { isLoose, type Junction, type Network, type Stretch } from '@/core/plan/walls/network';
import type { Box, Point } from '@/types/geometry';
import type { Floor, Room, Wall } from '@/types/plan';

import { HOLDS_MM, isOverruled, measuredNear } from './figures';
import { Freedom } from './freedom';
import { keepsLayers, keepsSidesStraight, tiesOf } from './ties';
import { againstCollapse, againstCollision, againstSteps } from './trouble';
import { keepsAnnexes, keepsFeatures, keepsJoints, keepsLooseWalls, keepsShape, readsTrue, type Wish } from './wishes';

/** What an edit asks of the walls. */
export interface Demand {
  /** Holds the walls and rooms that it acts on. */
  seed: Box;
  /** What must hold. */
  musts(freedom: Freedom): Linear[];
  /** What should hold if it can, ahead of other rooms' places. */
  prefers?(freedom: Freedom): Linear[];
  /** The stretches that are turned or thickened. */
  bases?(network: Network): Map<Stretch, Wall>;
  /** Plain joints at which a wall may step aside. */
  parted?(network: Network): Set<Junction>;
  /** The rooms whose rough lengths give way first. */
  own: readonly Room[];
  /** `shift`: neighbours keep their sizes. `trade`: only measured sizes are kept. `drag`: nothing else moves. */
  manner: 'shift' | 'trade' | 'drag';
  /** What lies nearest to this gives way first. */
  focus: Point;
  /** The place that stays, from which straight walls are kept in line. */
  anchor?: Point;
}

export interface Solution {
  freedom: Freedom;
  answer: Equations;
  parted: ReadonlySet<Junction>;
  /** Some neighbour could not keep its size by shifting. */
  isBoxedIn: boolean;
}

/** A wall slides at most twenty times as far as the length that it serves changes. */
const LEAST_PULL = 0.05;
const MOST_ROUNDS = 4;
/** Tape error never thins a partition below this. */
const THINNEST_MM = 50;

function byDistance<Item extends { at: Point }>(items: Item[], from: Point, sign: 1 | -1): Item[] {
  return items
    .map((item) => ({ item, rank: sign * distance(item.at, from) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}

const single = (equations: Linear[], at: Point): Wish[] => equations.map((equation) => ({ equations: [equation], at }));

/** What follows from the network alone, which a drag asks for on every frame. */
interface Frame {
  freedom: Freedom;
  firm: Pick<Wish, 'equations'>[];
  straight: Wish[];
  loose: Wish[];
}

function frameOf(freedom: Freedom, parted: ReadonlySet<Junction>): Frame {
  const { firm, straight } = tiesOf(freedom, parted);
  const wedges = freedom.wedges.map((equation) => ({ equations: [equation] }));
  return {
    freedom,
    firm: [...keepsSidesStraight(freedom, parted), ...firm, ...keepsLayers(freedom), ...wedges],
    straight,
    loose: keepsLooseWalls(freedom),
  };
}

const plainFrameOf = memoByIdentity((network: Network) => frameOf(new Freedom(network, new Map()), new Set()));

/** Null where the demand can't be met. Only `rooms`, which lie wholly in the network, are looked after. */
export function solve(floor: Floor, network: Network, rooms: readonly Room[], demand: Demand): Solution | null {
  const { focus, manner, anchor = focus } = demand;
  const bases = demand.bases?.(network) ?? new Map<Stretch, Wall>();
  const parted = demand.parted?.(network) ?? new Set();
  const frame = bases.size || parted.size ? frameOf(new Freedom(network, bases), parted) : plainFrameOf(network);
  const { freedom, firm } = frame;
  const farFirst = <Item extends { at: Point }>(items: Item[]): Item[] => byDistance(items, focus, -1);
  const own = rooms.filter((room) => demand.own.includes(room));
  const neighbours = manner === 'shift' ? rooms.filter((room) => !own.includes(room)) : [];
  const inScope = new Set(rooms);

  const musts = demand.musts(freedom);
  const mostMiss = HOLDS_MM + LEAST_PULL * Math.max(0, ...musts.map(({ constant }) => Math.abs(constant)));
  const figures = manner === 'drag' ? [] : measuredNear(floor.measured, joinAll(network.bodies.map(wallBox)));
  const measured = figures
    .filter((each) => !each.onZone && !isOverruled(floor, each))
    .reverse()
    .map((each) => readsTrue(freedom, floor, each));
  const shapes = farFirst(neighbours.map((room) => ({ ...keepsShape(freedom, room), room })));
  const straight = manner === 'shift' ? byDistance(frame.straight, anchor, 1) : [];
  const thicknesses = farFirst(
    [...freedom.thickenings].map(([{ body }, more]) => ({ equations: [more], at: curveMiddle(body) })),
  );
  const isBeyond = ({ rooms: beside }: Stretch): boolean =>
    SIDES.some((side) => beside[side] && !inScope.has(beside[side]));
  const staying = (items: Freedom['unknowns']): Wish[] => items.map(({ value, at }) => ({ equations: [value], at }));
  const preferred = single(demand.prefers?.(freedom) ?? [], focus);
  const beyond = farFirst(staying(freedom.unknowns.filter(({ stretch }) => stretch && isBeyond(stretch))));
  const features = rooms.filter(({ polygon }) => polygon.length > 4).flatMap((room) => keepsFeatures(freedom, room));
  const rest = [
    ...features,
    ...keepsAnnexes(freedom, neighbours),
    ...farFirst(
      staying(freedom.unknowns.filter(({ stretch }) => stretch && !isLoose(stretch) && !givesFirst(stretch, demand))),
    ),
    ...staying(freedom.unknowns.filter(({ isKink }) => isKink)),
    ...farFirst(staying(freedom.unknowns.filter(({ stretch }) => stretch && !isLoose(stretch)))),
    ...farFirst(frame.loose),
    ...keepsJoints(freedom, new Set(manner === 'drag' ? rooms : neighbours)),
    ...farFirst(staying(freedom.unknowns.filter(({ stretch }) => !stretch))),
    ...farFirst(staying(freedom.unknowns)),
  ];

  /** Returns each wish that failed, with its miss. Null where a must did. */
  const grant = (answer: Equations, first: Wish[], wishes: Wish[]): Map<Wish, number> | null => {
    for (const { equations } of [...firm, ...first]) answer.grant(equations);
    for (const must of musts) answer.grant([must]);
    const misses = new Map<Wish, number>();
    for (const wish of [...wishes, ...rest]) {
      const miss = answer.grant(wish.equations);
      if (miss) misses.set(wish, miss);
    }
    return musts.every((must) => Math.abs(answer.valueOf(must)) <= mostMiss) ? misses : null;
  };

  // First with every wall as thick as it is, adding guards until no room is turned inside out or run into.
  const guards: Wish[] = [];
  const inOrder = (): Wish[] => [
    ...guards.filter(({ yields }) => !yields),
    ...measured,
    ...guards.filter(({ yields }) => yields),
    ...preferred,
    ...shapes,
    ...beyond,
    ...straight,
  ];
  let answer: Equations;
  let misses: Map<Wish, number> | null;
  for (let round = 1; ; round++) {
    answer = new Equations(LEAST_PULL);
    misses = grant(answer, thicknesses, inOrder());
    if (!misses) return null;
    if (manner === 'drag' || round === MOST_ROUNDS) break;
    const failed = misses;
    const squeezed =
      manner === 'shift' ? [...own, ...shapes.filter((wish) => failed.has(wish)).map(({ room }) => room)] : [];
    const more = [...againstCollapse(freedom, answer, squeezed), ...againstCollision(freedom, answer, own, rooms)];
    if (!more.length) break;
    guards.push(...more);
  }

  // Then what missed by no more than a tape's error is tried again, with rough partitions taking it up.
  const failed = misses;
  const solution = { freedom, answer, parted, isBoxedIn: shapes.some((wish) => failed.has(wish)) };
  const isNearMiss = (wish: Wish): boolean => failed.has(wish) && (failed.get(wish) ?? 0) <= TAPE_ERROR_MM;
  const steps = manner === 'drag' ? [] : againstSteps(freedom, answer, own, rooms);
  if (!thicknesses.length || (!steps.length && ![...measured, ...shapes, ...straight].some(isNearMiss)))
    return solution;
  const eased = new Equations(LEAST_PULL);
  const within = inOrder().filter((wish) => !failed.has(wish) || isNearMiss(wish));
  const left = grant(eased, [], [...within, ...steps, ...thicknesses]);
  const changes = [...freedom.thickenings]
    .map(([{ body }, more]) => ({ body, by: eased.valueOf(more) }))
    .filter(({ by }) => Math.abs(by) > 0.5);
  const isWithinLimits = changes.every(
    ({ body, by }) => Math.abs(by) <= TAPE_ERROR_MM + 0.5 && (by > 0 || body.thickness + by >= THINNEST_MM),
  );
  if (!left || !changes.length || !isWithinLimits) return solution;
  return { ...solution, answer: eased, isBoxedIn: shapes.some((wish) => left.has(wish) || !within.includes(wish)) };
}

/** The walls of the rooms being edited, which move before any other room does. */
function givesFirst({ rooms }: Stretch, { own }: Demand): boolean {
  return SIDES.every((side) => !rooms[side] || own.includes(rooms[side]));
}
