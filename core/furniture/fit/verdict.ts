/** Whether pieces fit where they stand, in words. */
import { entryOf } from '@/core/furniture/catalog/entries';
import { pieceName } from '@/core/furniture/catalog/inventory';
import { roomOf } from '@/core/furniture/footprint';
import { clearanceOf, type PieceSide } from '@/core/furniture/sides';
import { isPresent } from '@/core/plan/rooms/shape';
import { lengthLabel } from '@/core/units/format';
import type { Floor, FurnitureItem } from '@/types/plan';
import type { Units } from '@/types/settings';

import { freeSpaceOf } from './clearance';
import { collides, collisionOf, type Collision } from './collisions';

export interface Fit {
  tone: 'good' | 'warning' | 'danger';
  text: string;
}

const STRUCK: Record<Collision, string> = {
  wall: 'runs into a wall',
  piece: 'runs into another piece',
  door: 'stands in a door’s swing',
};

export const SIDE_WORDS: Record<PieceSide, string> = {
  front: 'in front',
  back: 'behind',
  left: 'at left',
  right: 'at right',
};

/** On a floor with no rooms yet, nothing is outside. */
const isOutside = (floor: Floor, piece: FurnitureItem): boolean => !roomOf(floor, piece) && floor.rooms.some(isPresent);

/** A tree or a car belongs there. */
const outsideTone = (pieces: readonly FurnitureItem[]): Fit['tone'] =>
  pieces.every(({ catalogKey }) => entryOf(catalogKey)?.category === 'outdoor') ? 'good' : 'warning';

function pieceFit(floor: Floor, piece: FurnitureItem, units: Units): Fit {
  const name = pieceName(piece);
  const collision = collisionOf(floor, piece);
  if (collision) return { tone: 'danger', text: `${name} ${STRUCK[collision]}` };
  const tight = [...new Set(freeSpaceOf(floor, piece).flatMap(({ side, isTight }) => (isTight ? side : [])))];
  const outside = isOutside(floor, piece) && `${name} is outside every room`;
  if (!tight.length)
    return outside ? { tone: outsideTone([piece]), text: outside } : { tone: 'good', text: `${name} fits here` };
  const where = tight
    .map((side) => SIDE_WORDS[side])
    .join(', ')
    .replace(/, (?!.*,)/, ' and ');
  const wanted = [...new Set(tight.map((side) => lengthLabel(clearanceOf(piece, side), units)))].join(' and ');
  const lead = outside ? `${outside}, and` : `${name} fits, but`;
  return { tone: 'warning', text: `${lead} is tight ${where}: ${wanted} is recommended` };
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
  return { tone: 'good', text: 'None runs into anything' };
}
