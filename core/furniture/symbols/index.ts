/** Draws any piece at any size through its family. */
import { isMark } from '@/core/furniture/catalog/marks';
import { DEFINITIONS } from '@/data/catalog';
import type { DrawnShape, PieceSymbol } from '@/types/catalog';
import type { FamilyName, FamilyOptions, SymbolRecipe } from '@/types/symbols';

import { rectCorners } from './contour';
import { FAMILIES } from './families';
import { Pen } from './pen';

const CACHE_SIZE = 4096;
const UNKNOWN_PIECE: SymbolRecipe = { family: 'plain', form: 'rectangle' };
const cache = new Map<string, PieceSymbol>();

function runFamily<Name extends FamilyName>(pen: Pen, family: Name, options: FamilyOptions<Name>): void {
  FAMILIES[family](pen, options);
}

function drawSymbol(shape: DrawnShape): PieceSymbol {
  const { width, depth } = shape;
  const symbol: PieceSymbol = {
    outline: [],
    solids: [],
    beneath: [],
    body: [],
    raised: [],
    lines: [],
    dashed: [],
    inked: [],
    seats: 0,
    legs: null,
    showsLabel: false,
  };
  const pen = new Pen(shape, symbol, width, depth, ({ x, y }) => ({
    x: shape.mirrored ? width / 2 - x : x - width / 2,
    y: y - depth / 2,
  }));
  pen.outline(rectCorners(0, 0, width, depth));
  const recipe = DEFINITIONS.get(shape.catalogKey)?.recipe ?? UNKNOWN_PIECE;
  runFamily(pen, recipe.family, recipe);
  return symbol;
}

/** Equal shapes share one symbol, so treat it as read-only. An unknown key gives a plain rectangle. */
export function symbolOf(shape: DrawnShape): PieceSymbol {
  const { catalogKey, width, depth, mirrored, seats, legs } = shape;
  const lettering = isMark(shape) ? ` ${shape.rotation ?? 0} ${shape.label ?? ''}` : '';
  const key = `${width} ${depth} ${mirrored} ${seats} ${legs?.back} ${legs?.side} ${catalogKey}${lettering}`;
  let symbol = cache.get(key);
  if (!symbol) {
    // A resize drag makes a new size every frame. Starting afresh costs one redraw of the sizes still in use.
    if (cache.size >= CACHE_SIZE) cache.clear();
    symbol = drawSymbol(shape);
    cache.set(key, symbol);
  }
  return symbol;
}
