/** Whether pieces fit where they stand, in words. */
import { lengthLabel } from '@/core/units/format';
import type { Floor, FurnitureItem } from '@/types/plan';
import type { Units } from '@/types/settings';

import { freeSpaceOf } from './clearance';
import { collides, collisionOf, type Collision } from './collisions';
import { pieceName } from './inventory';
import { clearanceOf, type PieceSide } from './sides';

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

function pieceFit(floor: Floor, piece: FurnitureItem, units: Units): Fit {
  const name = pieceName(piece);
  const collision = collisionOf(floor, piece);
  if (collision) return { tone: 'danger', text: `${name} ${STRUCK[collision]}` };
  const tight = [...new Set(freeSpaceOf(floor, piece).flatMap(({ side, isTight }) => (isTight ? side : [])))];
  if (!tight.length) return { tone: 'good', text: `${name} fits here` };
  const where = tight
    .map((side) => SIDE_WORDS[side])
    .join(', ')
    .replace(/, (?!.*,)/, ' and ');
  const wanted = [...new Set(tight.map((side) => lengthLabel(clearanceOf(piece, side), units)))].join(' and ');
  return { tone: 'warning', text: `${name} fits, but is tight ${where}: ${wanted} is recommended` };
}

export function fitOf(floor: Floor, pieces: readonly FurnitureItem[], units: Units): Fit {
  if (pieces.length === 1) return pieceFit(floor, pieces[0], units);
  const struck = pieces.filter((piece) => collides(floor, piece)).length;
  if (!struck) return { tone: 'good', text: 'None runs into anything' };
  return { tone: 'danger', text: `${struck} of them ${struck === 1 ? 'runs' : 'run'} into something` };
}
