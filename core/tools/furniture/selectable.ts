/** How furniture answers to selecting. */

import { groupOf } from '@/core/furniture/companions';
import { groupBox, shifted } from '@/core/furniture/edits/blocks';
import { withPiecesMoved } from '@/core/furniture/edits/putPieces';
import { collisionOf } from '@/core/furniture/fit/collisions';
import { pieceOutline, piecesNear } from '@/core/furniture/footprint';
import { boxCorners, boxHasPoint, growBox } from '@/core/geometry/box';
import { removeById } from '@/core/plan/changes';
import type { Mark, Selectable } from '@/core/tools/types';
import type { FurnitureItem } from '@/types/plan';

import { moveDrag } from './drags';
import { fitMarks, followerMarks } from './fitMarks';
import { gripsOn } from './grips';
import { pieceHit, selectedIn } from './picking';

const GROUP_MARGIN_PX = 6;
/** Each outline is a path of its own, so a larger group is only tinted. */
const MOST_OUTLINED = 40;

const outlineMark = (piece: FurnitureItem, isStruck: boolean): Mark => ({
  kind: 'line',
  points: pieceOutline(piece),
  tone: isStruck ? 'danger' : 'accent',
  closed: true,
  bold: true,
});

export const furnitureSelectable: Selectable = {
  hit: pieceHit,

  within(box, floor) {
    const held = piecesNear(floor.furniture, box).filter((piece) => boxHasPoint(box, piece));
    return [...new Set(held.map((piece) => groupOf(floor, piece)))].flat().map(({ id }) => id);
  },

  marks(selection, context) {
    const pieces = selectedIn(context.floor, selection);
    const followers = pieces.length > MOST_OUTLINED ? [] : followerMarks(context.floor, pieces);
    if (pieces.length === 1)
      return [
        ...fitMarks(pieces[0], context),
        ...followers,
        outlineMark(pieces[0], collisionOf(context.floor, pieces[0]) !== null),
      ];
    if (!pieces.length) return [];
    const frame = boxCorners(growBox(groupBox(pieces), GROUP_MARGIN_PX * context.mmPerPx));
    return [
      { kind: 'area', rings: pieces.map(pieceOutline), tone: 'accent' },
      ...(pieces.length > MOST_OUTLINED ? [] : pieces.map((piece) => outlineMark(piece, false))),
      ...followers,
      { kind: 'line', points: frame, tone: 'accent', closed: true, dashed: true },
    ];
  },

  grips(selection, context) {
    const pieces = selectedIn(context.floor, selection);
    return pieces.length ? gripsOn(pieces, context) : [];
  },

  drag(selection, from, context) {
    const pieces = selectedIn(context.floor, selection);
    return pieces.length ? moveDrag(pieces, from, context) : null;
  },

  nudge: (selection, by, floor) => withPiecesMoved(floor, shifted(selectedIn(floor, selection), by)),

  remove: ({ ids }, floor) => ({ ...floor, furniture: removeById(floor.furniture, ids) }),

  bounds: (selection, floor) => groupBox(selectedIn(floor, selection)),
};
