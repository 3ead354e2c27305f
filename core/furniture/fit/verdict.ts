/** Whether pieces fit where they stand, in words. */
import { entryOf } from '@/core/furniture/catalog/entries';
import { pieceName } from '@/core/furniture/catalog/inventory';
import { roomOf } from '@/core/furniture/footprint';
import { clearanceOf, SIDE_WORDS } from '@/core/furniture/sides';
import { isPresent } from '@/core/plan/rooms/shape';
import { lengthLabel } from '@/core/units/format';
import type { Floor, FurnitureItem } from '@/types/plan';
import type { Units } from '@/types/settings';

import { pinchesOf } from './clearance';
import { collides } from './collisions';
import { carrierOf } from './elevation';
import { clashesOf, warningsOf, type ShowLength } from './faults';

export interface Fit {
  tone: 'good' | 'warning' | 'danger';
  text: string;
}

/** A pile of pieces is not listed to its end. */
const MOST_NAMED = 6;

/** On a floor with no rooms yet, nothing is outside. */
const isOutside = (floor: Floor, piece: FurnitureItem): boolean => !roomOf(floor, piece) && floor.rooms.some(isPresent);

/** A tree or a car belongs there. */
const outsideTone = (pieces: readonly FurnitureItem[]): Fit['tone'] =>
  pieces.every(({ catalogKey }) => entryOf(catalogKey)?.category === 'outdoor') ? 'good' : 'warning';

const listed = (clauses: readonly string[]): string =>
  clauses.length > 1 ? `${clauses.slice(0, -1).join(', ')} and ${clauses[clauses.length - 1]}` : clauses[0];

function tightness(floor: Floor, piece: FurnitureItem, show: ShowLength): string[] {
  const tight = pinchesOf(floor, piece).filter(({ isTight }) => isTight);
  if (!tight.length) return [];
  const where = listed(tight.map(({ side, mm }) => `${SIDE_WORDS[side]} (${show(mm)})`));
  const wanted = listed([...new Set(tight.map(({ side }) => show(clearanceOf(piece, side))))]);
  return [`is tight ${where}: ${wanted} is recommended`];
}

function pieceFit(floor: Floor, piece: FurnitureItem, units: Units): Fit {
  const name = pieceName(piece);
  const show: ShowLength = (mm) => lengthLabel(mm, units);
  const clashes = clashesOf(floor, piece);
  const warnings = warningsOf(floor, piece).map((fault) => fault(show));
  if (clashes.length) {
    const named = clashes.slice(0, MOST_NAMED).map((fault) => fault(show));
    if (clashes.length > MOST_NAMED) named.push(`runs into ${clashes.length - MOST_NAMED} more`);
    return { tone: 'danger', text: `${name} ${listed([...named, ...warnings])}` };
  }
  warnings.push(...tightness(floor, piece, show));
  if (isOutside(floor, piece)) {
    const tone = warnings.length ? 'warning' : outsideTone([piece]);
    return { tone, text: `${name} ${listed(['is outside every room', ...warnings])}` };
  }
  if (warnings.length) return { tone: 'warning', text: `${name} fits, but ${listed(warnings)}` };
  const carrier = carrierOf(floor, piece);
  return { tone: 'good', text: `${name} fits ${carrier ? `on ${pieceName(carrier)}` : 'here'}` };
}

export function fitOf(floor: Floor, pieces: readonly FurnitureItem[], units: Units): Fit {
  if (pieces.length === 1) return pieceFit(floor, pieces[0], units);
  const struck = pieces.filter((piece) => collides(floor, piece)).length;
  const outside = pieces.filter((piece) => !collides(floor, piece) && isOutside(floor, piece));
  const areOutside = `${outside.length === 1 ? 'is' : 'are'} outside every room`;
  if (struck) {
    const also = outside.length ? `, and ${outside.length} ${areOutside}` : '';
    return { tone: 'danger', text: `${struck} of them ${struck === 1 ? 'runs' : 'run'} into something${also}` };
  }
  if (outside.length) return { tone: outsideTone(outside), text: `${outside.length} of them ${areOutside}` };
  const [first, ...others] = pieces.filter((piece) => warningsOf(floor, piece).length);
  if (!first) return { tone: 'good', text: 'None runs into anything' };
  const warning = warningsOf(floor, first)[0]((mm) => lengthLabel(mm, units));
  const also = others.length ? `. ${others.length} more ${others.length === 1 ? 'has' : 'have'} a warning` : '';
  return { tone: 'warning', text: `None runs into anything, but ${pieceName(first)} ${warning}${also}` };
}
