/** Carries a box along one route, to find its tightest door and the first place where it sticks. */
import type { Mouth } from '@/core/furniture/fit/thresholds';
import { spanAlong } from '@/core/geometry/convex';
import { lowest } from '@/core/geometry/spatial';
import { advance, directionOf, dot, midpoint, scale } from '@/core/geometry/vector';
import { ceilingOf, heightsOf } from '@/core/plan/heights';
import type { Point } from '@/types/geometry';
import type { Floor, FurnitureItem, Opening, Room } from '@/types/plan';

import { clearRun, standingOff, walkAcross, type Walk } from './acrossRoom';
import { carriesOf, tippingHeight, turnOn, type BoxSize, type Carry, type Landing } from './carrying';
import type { Crossing, DoorSide } from './routes';

/** With this much to spare upright, nobody tips a piece over to gain more. */
const EASY_MM = 50;
const OUTSIDE_MM = 400;

export interface DoorPass {
  crossing: Crossing;
  carry: Carry;
  /** Negative by as much as it is too large. */
  spare: number;
  /** The height decides it, not the width. */
  isByHeight: boolean;
  at: Point;
}

export interface Snag {
  /** It can't be turned at a door or a corner, pass a narrow place, or be stood up where it belongs. */
  kind: 'door' | 'bend' | 'neck' | 'raising';
  room: Room;
  at: Point;
  /** The space that it has there. */
  mm: number;
  /** The door to avoid, when looking for another way. */
  opening: Opening;
}

export interface Trial {
  points: Point[];
  tightest: DoorPass;
  snag: Snag | null;
  /** Where it has to be stood on end to turn. */
  upendedIn: Room | null;
}

export const carriedSize = (piece: FurnitureItem): BoxSize => piece.packed ?? piece;

export const spareIn = (floor: Floor, opening: Opening, { across, up }: Carry): number =>
  Math.min(opening.width - across, heightsOf(floor, opening).head - up);

const middleOf = ({ first, second }: Mouth): Point => midpoint(first, second);

const stopAt = ({ room, mouth }: DoorSide): Point =>
  room ? standingOff(room, middleOf(mouth), mouth.outward) : advance(middleOf(mouth), mouth.outward, OUTSIDE_MM);

function landingAt(floor: Floor, room: Room, mouth: Mouth, width: number, across: number): Landing {
  const [middle, along] = [middleOf(mouth), directionOf(mouth.first, mouth.second)];
  const runs = [-0.49, 0, 0.49].map((share) => clearRun(room, advance(middle, along, share * across), mouth.outward));
  const depth = Math.round(Math.min(...runs));
  const breadths = [0.1, 0.5, 0.9].map((share) => {
    const from = advance(middle, mouth.outward, share * depth);
    return clearRun(room, from, along) + clearRun(room, from, scale(along, -1));
  });
  return { width, depth, breadth: Math.max(...breadths), ceiling: ceilingOf(floor) };
}

/** Two doors that face each other take a piece straight through, however short the space between. */
function areInLine(a: Mouth, b: Mouth | undefined, across: number): boolean {
  if (!b || dot(a.outward, b.outward) > -0.99) return false;
  const along = directionOf(a.first, a.second);
  const [first, second] = [a, b].map((mouth) => spanAlong([mouth.first, mouth.second], along));
  return Math.min(first[1], second[1]) - Math.max(first[0], second[0]) >= across;
}

interface Passage extends DoorPass {
  snag: Snag | null;
  upendedIn: Room | null;
}

/** The best way up for one door of a route, with the turns before and after it. */
function passageOf(floor: Floor, route: readonly Crossing[], index: number, carries: readonly Carry[]): Passage {
  const crossing = route[index];
  const { opening, from, into } = crossing;
  const at = midpoint(middleOf(from.mouth), middleOf(into.mouth));
  const sides = [
    { ...from, facing: route[index - 1]?.into.mouth },
    { ...into, facing: route[index + 1]?.from.mouth },
  ];
  const passages = carries.map((carry): Passage => {
    const spare = spareIn(floor, opening, carry);
    const passage = { crossing, carry, spare, isByHeight: spare < opening.width - carry.across, at };
    const turns = sides.flatMap(({ room, mouth, facing }) => {
      if (!room || spare < 0 || areInLine(mouth, facing, carry.across)) return [];
      const landing = landingAt(floor, room, mouth, opening.width, carry.across);
      return [{ room, mm: landing.depth, turn: turnOn(landing, carry) }];
    });
    const stuck = turns.find(({ turn }) => !turn);
    return {
      ...passage,
      snag: stuck ? { kind: 'door', room: stuck.room, mm: stuck.mm, at, opening } : null,
      upendedIn: turns.find(({ turn }) => turn === 'on end')?.room ?? null,
    };
  });
  const passing = passages.filter(({ spare, snag }) => spare >= 0 && !snag);
  const level = passing.filter(({ upendedIn }) => !upendedIn);
  const choices = [level, passing, passages].find((list) => list.length) ?? passages;
  const easy = choices.find(({ carry, spare }) => carry.pose === 'upright' && spare >= EASY_MM);
  return easy ?? lowest(choices, ({ spare }) => -spare) ?? passages[0];
}

function snagOnWalk(floor: Floor, walk: Walk, { opening, into }: Crossing, carries: readonly Carry[]): Snag | null {
  if (walk.neck) return { kind: 'neck', room: into.room, at: walk.neck.at, mm: walk.neck.width, opening };
  const ceiling = ceilingOf(floor);
  const { head } = heightsOf(floor, opening);
  const held = carries.filter(({ up, across, along }) => up <= head || tippingHeight(up, across, along) <= ceiling);
  const bend = walk.bends.find(
    ({ widths: [width, depth] }) =>
      !held.some((carry) => carry.across <= width && turnOn({ width, depth, breadth: Infinity, ceiling }, carry)),
  );
  return bend ? { kind: 'bend', room: into.room, at: bend.at, mm: Math.min(...bend.widths), opening } : null;
}

/** Tries all but the last few steps, and returns the trial for wherever in its room the piece is to stand. */
export function tryRoute(floor: Floor, piece: FurnitureItem, route: readonly Crossing[]): (spot: Point) => Trial {
  const carries = carriesOf(carriedSize(piece));
  const thinnest = Math.min(...carries.map(({ across }) => across));
  const passages = route.map((_, index) => passageOf(floor, route, index, carries));
  const walkFrom = ({ into }: Crossing, to: Point): Walk => walkAcross(into.room, stopAt(into), to, thinnest);
  const walks = route.slice(1).map(({ from }, i) => walkFrom(route[i], stopAt(from)));
  const [snag] = passages.flatMap(
    (passage, i) => passage.snag ?? (walks[i] && snagOnWalk(floor, walks[i], route[i], carries)) ?? [],
  );
  const mostSpare = ({ crossing }: Passage): number =>
    Math.max(...carries.map((carry) => spareIn(floor, crossing.opening, carry)));
  // Of two doors that are as tight at best, the one that leaves less in the way up that is used.
  const tightest = lowest(passages, (passage) => mostSpare(passage) + passage.spare / 1e6) ?? passages[0];
  const upendedIn = passages.find((passage) => passage.upendedIn)?.upendedIn ?? null;

  // A packed piece is put together where it stands.
  const last = route[route.length - 1];
  const comesLying = !piece.packed && route.some(({ opening }) => piece.height > heightsOf(floor, opening).head);
  const staysLying = comesLying && tippingHeight(piece.height, piece.width, piece.depth) > ceilingOf(floor);

  return (spot) => {
    const walk = walkFrom(last, spot);
    const raising: Snag = {
      kind: 'raising',
      room: last.into.room,
      at: spot,
      mm: ceilingOf(floor),
      opening: last.opening,
    };
    return {
      points: [stopAt(route[0].from), ...[...walks, walk].flatMap(({ points }) => points)],
      tightest,
      snag: snag ?? snagOnWalk(floor, walk, last, carries) ?? (staysLying ? raising : null),
      upendedIn,
    };
  };
}
