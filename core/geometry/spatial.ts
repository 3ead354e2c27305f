/** Finds the objects of a list that lie near a place. */
import RBush from 'rbush';

import type { Box } from '@/types/geometry';

import { boxesTouch, boxHolds, joinAll } from './box';
import { memoByIdentity } from './memo';

/** A tree is built only once scanning has cost as much. */
const SCANS_BEFORE_TREE = 120;
/** This many objects are always quicker to scan. */
const FEW = 32;
const TREES_KEPT = 3;

type Entry = Box & { index: number };

interface Indexed<Item> {
  items: readonly Item[];
  tree: RBush<Entry>;
  bounds: Box;
}

/** An edit leaves most of a list as it was, so it borrows an earlier list's tree and scans only the `loose` rest. */
interface Lookup<Item> {
  base: Indexed<Item> | null;
  loose: number[];
  boxes: Box[];
}

/** Makes a search whose results keep the list's order. `boxOfItem` should be cached. */
export function spatialSearch<Item>(boxOfItem: (item: Item) => Box): (items: readonly Item[], box: Box) => Item[] {
  let recent: Indexed<Item>[] = [];
  let scanned = 0;

  const lookupOf = memoByIdentity((items: readonly Item[]): Lookup<Item> => {
    const base = items.length > FEW ? lowest(recent, (other) => Math.abs(other.items.length - items.length)) : null;
    const known = base?.items ?? [];
    const loose: number[] = [];
    for (let index = 0; index < items.length; index++) if (items[index] !== known[index]) loose.push(index);
    return { base: loose.length < items.length ? base : null, loose, boxes: loose.map((i) => boxOfItem(items[i])) };
  });

  function ownTree(items: readonly Item[]): Lookup<Item> {
    const entries = items
      .map(boxOfItem)
      .map(({ minX, minY, maxX, maxY }, index) => ({ minX, minY, maxX, maxY, index }));
    const base = { items, tree: new RBush<Entry>().load(entries), bounds: joinAll(entries) };
    recent = [base, ...recent].slice(0, TREES_KEPT);
    scanned = 0;
    return { base, loose: [], boxes: [] };
  }

  return (items, box) => {
    const lookup = lookupOf(items);
    if (lookup.loose.length > FEW) {
      scanned += lookup.loose.length / items.length;
      if (scanned > SCANS_BEFORE_TREE) Object.assign(lookup, ownTree(items));
    }
    const { base, loose, boxes } = lookup;
    const found: number[] = [];
    for (let i = 0; i < boxes.length; i++) if (boxesTouch(boxes[i], box)) found.push(loose[i]);
    if (!base) return found.map((index) => items[index]);
    if (found.length === loose.length && boxHolds(box, base.bounds)) return items.slice();
    for (const { index } of base.tree.search(box)) if (items[index] === base.items[index]) found.push(index);
    const inOrder = found.length > 1 ? new Uint32Array(found).sort() : found;
    return found.map((_, i) => items[inOrder[i]]);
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
    if (!(value <= limit && value < bestScore)) continue;
    best = item;
    bestScore = value;
  }
  return best;
}
