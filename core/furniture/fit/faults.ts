/** All that is wrong where a piece stands, as clauses that follow its name. */
import { counted, pieceName } from '@/core/furniture/catalog/inventory';
import { isMark } from '@/core/furniture/catalog/marks';
import { pieceBox, pieceOutline, pieceSolids, piecesNear } from '@/core/furniture/footprint';
import { SIDE_WORDS, SIDES } from '@/core/furniture/sides';
import { symbolOf } from '@/core/furniture/symbols';
import { growBox } from '@/core/geometry/box';
import { anyOverlap } from '@/core/geometry/convex';
import { encloses } from '@/core/geometry/polygon';
import { advance, directionOf } from '@/core/geometry/vector';
import { ceilingOf } from '@/core/plan/heights';
import type { Floor, FurnitureItem, Opening } from '@/types/plan';

import { pastCeiling, wallsStruckBy } from './collisions';
import { overrunOf, wallContacts, type Overrun } from './contacts';
import { canCarry, carrierOf, isFlat, needsTop, standingOf, topOf } from './elevation';
import { encroachmentsOf, type Encroachment } from './encroachments';
import { neighboursOf, struckParts } from './obstacles';
import { blocksOf, ringsBetween } from './volume';

/** Shows a length in the user's units. */
export type ShowLength = (mm: number) => string;
type Fault = (show: ShowLength) => string;

/** People squeeze up: a table for six takes eight. */
const SQUEEZE = 4 / 3;
const OVERHANG_MM = 20;
const HEAD_HEIGHT_MM = 1750;

const OPENINGS: Record<Opening['kind'], string> = {
  door: 'a doorway',
  other: 'an opening',
  stairs: 'the stairs',
  window: 'a window',
};

/** Parts that barely graze each other have no run to measure. */
const depthOf = (overrun: Overrun | null): number => Math.max(1, Math.round(-(overrun?.meeting.run ?? 0)));

function encroaching(piece: FurnitureItem, fault: Encroachment): Fault {
  const what = OPENINGS[fault.opening.kind];
  return (show) => {
    if (fault.kind === 'swing')
      return `stands in a door’s swing by ${show(depthOf(overrunOf(piece, fault.swept, fault.swings)))}`;
    if (fault.kind === 'way' && !fault.isClash) return `narrows ${what} by ${show(fault.mm)}`;
    return `${{ across: 'hangs across', way: 'blocks', covers: 'covers' }[fault.kind]} ${show(fault.mm)} of ${what}`;
  };
}

function wallClashes(floor: Floor, piece: FurnitureItem): Fault[] {
  const overruns = wallsStruckBy(floor, piece).map((wall) => overrunOf(piece, pieceSolids(piece), [wall]));
  return SIDES.flatMap((side): Fault[] => {
    const depths = overruns.filter((overrun) => (overrun?.side ?? 'front') === side).map(depthOf);
    return depths.length ? [(show) => `runs into a wall ${SIDE_WORDS[side]} by ${show(Math.max(...depths))}`] : [];
  });
}

/** Why it doesn't fit. There is none exactly where `collisionOf` finds none. */
export function clashesOf(floor: Floor, piece: FurnitureItem): Fault[] {
  if (isMark(piece)) return [];
  const pieces = neighboursOf(floor, piece, pieceBox(piece)).flatMap((other): Fault[] => {
    const parts = struckParts(floor, piece, other);
    return parts ? [(show) => `runs into ${pieceName(other)} by ${show(depthOf(overrunOf(piece, ...parts)))}`] : [];
  });
  const excess = pastCeiling(floor, piece);
  const ceiling: Fault = (show) => `is ${show(excess)} too tall for the ${show(ceilingOf(floor))} ceiling`;
  return [
    ...wallClashes(floor, piece),
    ...encroachmentsOf(floor, piece).flatMap((each) => (each.isClash ? encroaching(piece, each) : [])),
    ...(excess ? [ceiling] : []),
    ...pieces,
  ];
}

/** A hob may lie across two units of one height. */
function overhangs(floor: Floor, piece: FurnitureItem, carrier: FurnitureItem): boolean {
  const tops = piecesNear(floor.furniture, pieceBox(piece))
    .filter((other) => canCarry(other, piece) && topOf(floor, other) === topOf(floor, carrier))
    .map(pieceOutline);
  return pieceOutline(piece)
    .map((corner) => advance(corner, directionOf(corner, piece), OVERHANG_MM))
    .some((corner) => !tops.some((top) => encloses(top, corner)));
}

function supportFault(floor: Floor, piece: FurnitureItem): string | null {
  const { mount } = standingOf(piece);
  if (mount === 'wall')
    return floor.walls.length && !wallContacts(floor.walls, piece).length ? 'has no wall to hang on' : null;
  if (piece.elevation !== undefined || isFlat(piece)) return null;
  const carrier = carrierOf(floor, piece);
  if (mount === 'worktop' && (!carrier || standingOf(carrier).top !== 'worktop')) return 'needs a base unit under it';
  if (!carrier) return needsTop(piece) ? 'has nothing to stand on' : null;
  return overhangs(floor, piece, carrier) ? `overhangs ${pieceName(carrier)}` : null;
}

function standsOn(floor: Floor, piece: FurnitureItem, ground: FurnitureItem): boolean {
  if (standingOf(ground).top !== 'keptClear' || isFlat(piece) || isMark(piece)) return false;
  return anyOverlap(ringsBetween(blocksOf(floor, piece), 0, HEAD_HEIGHT_MM), pieceSolids(ground));
}

function keptClearFaults(floor: Floor, piece: FurnitureItem): string[] {
  const near = piecesNear(floor.furniture, growBox(pieceBox(piece), -1));
  const loads = near.filter((other) => standsOn(floor, other, piece)).length;
  if (loads) return [`has ${counted(loads, 'piece')} standing on it`];
  return near.filter((other) => standsOn(floor, piece, other)).map((ground) => `stands on ${pieceName(ground)}`);
}

function seatFault(piece: FurnitureItem): string | null {
  if (piece.seats === null) return null;
  const most = Math.floor(symbolOf({ ...piece, seats: null }).seats * SQUEEZE);
  return symbolOf(piece).seats > most ? `has room for ${counted(most, 'seat')} at most, not ${piece.seats}` : null;
}

/** What is wrong with the spot although the piece fits there, tight free space aside. */
export function cautionsOf(floor: Floor, piece: FurnitureItem): Fault[] {
  const plain = [supportFault(floor, piece) ?? [], keptClearFaults(floor, piece)].flat();
  return [
    ...encroachmentsOf(floor, piece).flatMap((each) => (each.isClash ? [] : encroaching(piece, each))),
    ...plain.map((text) => () => text),
  ];
}

/** The cautions about its spot, and about the piece itself. */
export function warningsOf(floor: Floor, piece: FurnitureItem): Fault[] {
  if (isMark(piece)) return [];
  const seats = seatFault(piece);
  return cautionsOf(floor, piece).concat(seats ? () => seats : []);
}
