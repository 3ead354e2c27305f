/** Finds the objects of a list that lie near a place. */
import RBush from 'rbush';

import type { Box } from '@/types/geometry';

import { boxesTouch } from './box';
import { memoByIdentity } from './memo';

/** A drag makes a new list every frame and asks it little, so a tree is built only once scanning has cost as much. */
const SCANS_BEFORE_TREE = 120;

interface Lookup {
  boxes: Box[];
  scans: number;
  tree: RBush<Box & { index: number }> | null;
}

/** Makes a search whose results keep the list's order. `boxOfItem` should be cached. */
export function spatialSearch<Item>(boxOfItem: (item: Item) => Box): (items: readonly Item[], box: Box) => Item[] {
  const lookupOf = memoByIdentity((items: readonly Item[]): Lookup => ({
    boxes: items.map(boxOfItem),
    scans: 0,
    tree: null,
  }));
  return (items, box) => {
    const lookup = lookupOf(items);
    const { boxes } = lookup;
    if (lookup.scans++ < SCANS_BEFORE_TREE) {
      const found: Item[] = [];
      for (let index = 0; index < boxes.length; index++) if (boxesTouch(boxes[index], box)) found.push(items[index]);
      return found;
    }
    lookup.tree ??= new RBush<Box & { index: number }>().load(
      boxes.map(({ minX, minY, maxX, maxY }, index) => ({ minX, minY, maxX, maxY, index })),
    );
    return lookup.tree
      .search(box)
      .sort((a, b) => a.index - b.index)
      .map(({ index }) => items[index]);
  };
}

/** The item with the lowest score, if any scores `limit` or less. */
export function lowest<Item>(
  items: Iterable<Item>,
  score: (item: Item) => number,
  limit = Number.MAX_VALUE,
): Item | null {
  let best: Item | null = null;
  let bestScore = Infinity;
  for (const item of items) {
    const value = score(item);
    if (value <= limit && value < bestScore) [best, bestScore] = [item, value];
  }
  return best;
}
