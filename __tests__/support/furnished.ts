/** Floors with furniture, and edits that pass the gate as they do in the app. */
import { defaultShape, entryOf } from '@/core/furniture/catalog/entries';
import { newPiece, withPiece } from '@/core/furniture/edits/putPieces';
import { gapsOf } from '@/core/furniture/fit/gaps';
import { fitOf } from '@/core/furniture/fit/verdict';
import { rotate } from '@/core/geometry/vector';
import { blankFloor } from '@/core/plan/blank';
import { furnitureSelectable } from '@/core/tools/furniture/selectable';

import { contextOf, gated } from './drawn';
import { roomWalls } from './planDocuments';

export const EMPTY = blankFloor('plan', 'Ground', 0);
export const SEEDED = { seed: 4, numRuns: 150 };

export const walled = (walls) =>
  gated(EMPTY, { ...EMPTY, walls: walls.map((wall, i) => ({ id: `wall-${i}`, floorId: EMPTY.id, hue: 0, ...wall })) });

/** Clear floor from the origin to about (width, depth), turned about the origin. */
export function room(width, depth, { thickness = 100, degrees = 0 } = {}) {
  const turned = ({ start, end, ...wall }) => ({ ...wall, start: rotate(start, degrees), end: rotate(end, degrees) });
  return walled(roomWalls(width, depth, thickness).map(turned));
}

export const template = (key, shape = {}) => ({ ...defaultShape(entryOf(key)), label: '', ...shape });

export const piece = (key, fields = {}) => ({ ...newPiece(EMPTY, template(key)), ...fields });

export const furnished = (floor, ...pieces) => gated(floor, { ...floor, furniture: [...floor.furniture, ...pieces] });

export const changed = (floor, next) => gated(floor, withPiece(floor, next));

export const selected = (...pieces) => ({ kind: 'furniture', ids: pieces.map(({ id }) => id) });

/** Drags the first piece by its centre. */
export function dragged(floor, to, more = {}) {
  const [first] = floor.furniture;
  const from = { x: first.x, y: first.y };
  return gated(floor, furnitureSelectable.drag(selected(first), from, contextOf(floor, more))(to, [from, to]).floor);
}

export const gapsIn = (floor, index = 0) =>
  Object.fromEntries(Object.entries(gapsOf(floor, floor.furniture[index])).map(([side, gap]) => [side, gap && gap.mm]));

/** `at` is the middle's distance from where the clear floor begins. By default it is a door in the top wall, opening in. */
export const withOpenings = (floor, ...openings) =>
  gated(floor, {
    ...floor,
    openings: openings.map(({ wall = 0, at, ...fields }, i) => ({
      id: `opening-${i}`,
      wallId: `wall-${wall}`,
      kind: 'door',
      offsetAlongWall: at + 50,
      width: 900,
      swing: 'left',
      side: 'right',
      leaf: 'single',
      ...fields,
    })),
  });

/** The verdict on the first piece, as "tone: text". */
export const verdictIn = (floor, index = 0) =>
  Object.values(fitOf(floor, [floor.furniture[index]], 'metric')).join(': ');
