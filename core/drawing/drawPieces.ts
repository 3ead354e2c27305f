/** Furniture symbols, batched so that a piece still hides what lies under it. */

import { entryOf } from '@/core/furniture/catalog/entries';
import { isMark } from '@/core/furniture/catalog/marks';
import { collides } from '@/core/furniture/fit/collisions';
import { pieceBox, pieceOutline, piecesNear } from '@/core/furniture/footprint';
import { symbolOf } from '@/core/furniture/symbols';
import { pathData } from '@/core/furniture/symbols/path';
import { boxesTouch, boxOf, growBox } from '@/core/geometry/box';
import { memoByIdentity } from '@/core/geometry/memo';
import { fromHeading } from '@/core/geometry/vector';
import type { Floor, FurnitureItem } from '@/types/plan';

import type { Annotation } from './annotations';
import { polygon, type Painter } from './displayList';
import { frameAround, readableAngle, shortened, textWidthPx } from './text';
import { included, LAYER, type PlanView } from './view';

/** Each layer of a symbol, in painting order, with the ink that it takes. */
const PARTS = [
  ['beneath', 'filled'],
  ['body', 'filled'],
  ['raised', 'filled'],
  ['lines', 'lines'],
  ['dashed', 'dashed'],
  ['inked', 'inked'],
] as const;
const HIGHEST_STACK = 100;
/** In a crowd of more pieces than this, one smaller than `DETAIL_PX` is only an outline. */
const CROWD = 400;
const DETAIL_PX = { screen: 80, print: 40 } as const;
const LABEL_PX = 10;

const partPaths = memoByIdentity((piece: FurnitureItem): string[] => {
  const symbol = symbolOf(piece);
  return PARTS.map(([part]) => pathData(symbol[part], piece));
});

const outlinePath = memoByIdentity((piece: FurnitureItem): string => polygon(pieceOutline(piece)));

/** A piece of an unknown kind is named by its key. */
function labelOf(piece: FurnitureItem, mmPerPx: number): Annotation | null {
  const name = piece.label || (entryOf(piece.catalogKey) ? '' : piece.catalogKey);
  const [longPx, shortPx] = [
    Math.max(piece.width, piece.depth) / mmPerPx,
    Math.min(piece.width, piece.depth) / mmPerPx,
  ];
  if (!name || symbolOf(piece).showsLabel || longPx < 3 * LABEL_PX || shortPx < LABEL_PX) return null;
  const text = shortened(name, LABEL_PX, longPx - 6);
  const width = textWidthPx(text, LABEL_PX) + 4;
  const angle = readableAngle(fromHeading(piece.rotation + (width <= piece.width / mmPerPx ? 0 : 90)));
  const at = { x: piece.x, y: piece.y };
  const frame = frameAround(at, width * mmPerPx, 1.3 * LABEL_PX * mmPerPx, angle);
  return { labels: [{ text, at, angle, sizePx: LABEL_PX, bold: false }], frame, box: boxOf(frame), isCrowded: true };
}

/** Returns the pieces' labels that keep clear of `taken`. */
export function drawPieces(painter: Painter, floor: Floor, view: PlanView, taken: readonly Annotation[]): Annotation[] {
  const { palette, mmPerPx } = view;
  const pieces = included(piecesNear(floor.furniture, view.window), view);
  const detailedFrom = DETAIL_PX[view.isPrint ? 'print' : 'screen'] * mmPerPx;
  const stackOf = new Map<FurnitureItem, number>();
  const labels: Annotation[] = [];
  for (const piece of pieces) {
    const isClashing = view.showsClashes && collides(floor, piece);
    if (pieces.length > CROWD && Math.max(piece.width, piece.depth) < detailedFrom) {
      const { filled } = isClashing ? palette.clashInks : palette.pieceInks(piece.hue);
      painter.paint(LAYER.pieces + (isClashing ? 2 : 1), filled, outlinePath(piece));
      continue;
    }
    const under = piecesNear(floor.furniture, growBox(pieceBox(piece), -1));
    const stack = Math.min(HIGHEST_STACK, 1 + Math.max(-1, ...under.map((other) => stackOf.get(other) ?? -1)));
    stackOf.set(piece, stack);
    const ownInks = isMark(piece) ? palette.markInks(piece.hue) : palette.pieceInks(piece.hue);
    const inks = isClashing ? palette.clashInks : ownInks;
    partPaths(piece).forEach((d, i) => painter.paint(LAYER.pieces + stack * PARTS.length + i, inks[PARTS[i][1]], d));
    const label = labelOf(piece, mmPerPx);
    if (label && ![taken, labels].some((others) => others.some(({ box }) => boxesTouch(box, label.box))))
      labels.push(label);
  }
  return labels;
}
