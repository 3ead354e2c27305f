/** How furniture answers to selecting. */

import { groupBox, shifted } from '@/core/furniture/edits/arranging';
import { withPieces } from '@/core/furniture/edits/putPieces';
import { freeSpaceOf } from '@/core/furniture/fit/clearance';
import { collisionOf } from '@/core/furniture/fit/collisions';
import { gapsOf } from '@/core/furniture/fit/gaps';
import { levelOf } from '@/core/furniture/fit/obstacles';
import { pieceOutline, pieceSolids, piecesNear } from '@/core/furniture/footprint';
import { SIDES } from '@/core/furniture/sides';
import { boxAround, boxCorners, boxHasPoint, growBox } from '@/core/geometry/box';
import { distanceTo, line } from '@/core/geometry/curve';
import { memoByPair } from '@/core/geometry/memo';
import { encloses } from '@/core/geometry/polygon';
import { lowest } from '@/core/geometry/spatial';
import { pickById, removeById } from '@/core/plan/changes';
import { TOUCH_PX } from '@/core/tools/snap';
import type { Mark, Selectable, ToolContext } from '@/core/tools/types';
import type { Selection } from '@/types/editor';
import type { Point } from '@/types/geometry';
import type { Floor, FurnitureItem } from '@/types/plan';

import { moveDrag } from './drags';
import { gripsOn } from './grips';

const GROUP_MARGIN_PX = 6;
/** Each outline is a path of its own, so a larger group is only tinted. */
const MOST_OUTLINED = 40;

const pickOnce = memoByPair((furniture: readonly FurnitureItem[], ids: readonly string[]) => pickById(furniture, ids));

const selectedIn = (floor: Floor, { ids }: Selection): FurnitureItem[] => pickOnce(floor.furniture, ids);

function distanceFrom(piece: FurnitureItem, at: Point): number {
  const solids = pieceSolids(piece);
  if (solids.some((solid) => encloses(solid, at))) return 0;
  return Math.min(
    ...solids.flatMap((solid) => solid.map((corner, i) => distanceTo(line(corner, solid[(i + 1) % solid.length]), at))),
  );
}

function fitMarks(piece: FurnitureItem, { floor }: ToolContext): Mark[] {
  const gaps = gapsOf(floor, piece);
  return [
    ...freeSpaceOf(floor, piece).flatMap(({ ring, isTight }): Mark[] =>
      isTight
        ? [
            { kind: 'area', rings: [ring], tone: 'warning' },
            { kind: 'line', points: ring, tone: 'warning', closed: true, dashed: true },
          ]
        : [{ kind: 'area', rings: [ring], tone: 'accent' }],
    ),
    ...SIDES.flatMap((side): Mark[] => {
      const gap = gaps[side];
      return gap?.mm ? [{ kind: 'line', points: [gap.from, gap.to], tone: gap.mm < 0 ? 'danger' : 'accent' }] : [];
    }),
  ];
}

const outlineMark = (piece: FurnitureItem, isStruck: boolean): Mark => ({
  kind: 'line',
  points: pieceOutline(piece),
  tone: isStruck ? 'danger' : 'accent',
  closed: true,
  bold: true,
});

export const furnitureSelectable: Selectable = {
  hit(at, { floor, mmPerPx }) {
    const reach = TOUCH_PX * mmPerPx;
    const topFirst = piecesNear(floor.furniture, boxAround(at, reach)).reverse();
    // A near miss of something small means it, not the rug beneath.
    const piece = lowest(
      topFirst,
      (each) => distanceFrom(each, at) + (levelOf(each) === 'under' ? reach / 3 : 0),
      reach,
    );
    return piece && { selection: { kind: 'furniture', ids: [piece.id] }, distance: distanceFrom(piece, at) };
  },

  within: (box, floor) =>
    piecesNear(floor.furniture, box)
      .filter((piece) => boxHasPoint(box, piece))
      .map(({ id }) => id),

  marks(selection, context) {
    const pieces = selectedIn(context.floor, selection);
    if (pieces.length === 1)
      return [...fitMarks(pieces[0], context), outlineMark(pieces[0], collisionOf(context.floor, pieces[0]) !== null)];
    if (!pieces.length) return [];
    const frame = boxCorners(growBox(groupBox(pieces), GROUP_MARGIN_PX * context.mmPerPx));
    return [
      { kind: 'area', rings: pieces.map(pieceOutline), tone: 'accent' },
      ...(pieces.length > MOST_OUTLINED ? [] : pieces.map((piece) => outlineMark(piece, false))),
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

  nudge: (selection, by, floor) => withPieces(floor, shifted(selectedIn(floor, selection), by)),

  remove: ({ ids }, floor) => ({ ...floor, furniture: removeById(floor.furniture, ids) }),

  bounds: (selection, floor) => groupBox(selectedIn(floor, selection)),
};
