/** Caches by identity, which is sound because plan values never change. */

export function memoByIdentity<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const known = new WeakMap<Key, Value>();
  return (key) => {
    const cached = known.get(key);
    if (cached !== undefined) return cached;
    const value = compute(key);
    known.set(key, value);
    return value;
  };
}

export function memoByPair<First extends object, Second extends object, Value>(
  compute: (first: First, second: Second) => Value,
): (first: First, second: Second) => Value {
  const outer = memoByIdentity((first: First) => memoByIdentity((second: Second) => compute(first, second)));
  return (first, second) => outer(first)(second);
}
