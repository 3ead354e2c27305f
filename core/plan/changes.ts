/** Compares and rewrites the immutable lists of a floor. */

interface Changes<Item> {
  /** In the new list only: new objects, and the new versions of changed ones. */
  added: Item[];
  removed: Item[];
}

export function changesBetween<Item>(before: readonly Item[], after: readonly Item[]): Changes<Item> {
  if (before === after) return { added: [], removed: [] };
  // Most edits leave most objects at their index, which saves hashing them.
  const [gone, come]: Item[][] = [[], []];
  for (let i = 0, count = Math.max(before.length, after.length); i < count; i++) {
    if (before[i] === after[i]) continue;
    if (i < before.length) gone.push(before[i]);
    if (i < after.length) come.push(after[i]);
  }
  const [goneSet, comeSet] = [new Set(gone), new Set(come)];
  return { added: come.filter((item) => !goneSet.has(item)), removed: gone.filter((item) => !comeSet.has(item)) };
}

export const sameItems = <Item>(a: readonly Item[], b: readonly Item[]): boolean =>
  a.length === b.length && a.every((item, i) => item === b[i]);

/** Deep equality of plain data. */
export function sameValue(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return false;
  if (Array.isArray(a) && Array.isArray(b)) return a.length === b.length && a.every((item, i) => sameValue(item, b[i]));
  const keys = Object.keys(a);
  return (
    keys.length === Object.keys(b).length && keys.every((key) => sameValue(Reflect.get(a, key), Reflect.get(b, key)))
  );
}

/** The list with `change` applied to the objects that have one of the ids. */
export function updateById<Item extends { id: string }>(
  items: Item[],
  ids: readonly string[],
  change: (item: Item) => Item,
): Item[] {
  const wanted = new Set(ids);
  return items.map((item) => (wanted.has(item.id) ? change(item) : item));
}

export function pickById<Item extends { id: string }>(items: readonly Item[], ids: readonly string[]): Item[] {
  if (ids.length === 1) {
    const found = items.find(({ id }) => id === ids[0]);
    return found ? [found] : [];
  }
  const wanted = new Set(ids);
  return items.filter(({ id }) => wanted.has(id));
}

export function removeById<Item extends { id: string }>(items: Item[], ids: readonly string[]): Item[] {
  const unwanted = new Set(ids);
  return items.filter(({ id }) => !unwanted.has(id));
}

/** Moves objects to a place in the stacking order; 0 is the bottom. */
export function restack<Item extends { id: string }>(items: Item[], ids: readonly string[], layer: number): Item[] {
  const others = removeById(items, ids);
  const at = Math.max(0, layer);
  return [...others.slice(0, at), ...pickById(items, ids), ...others.slice(at)];
}

/** Like `map`, but the very same list where nothing changed. */
export function mapSome<Item>(items: Item[], change: (item: Item) => Item): Item[] {
  const changed = items.map(change);
  return sameItems(changed, items) ? items : changed;
}
