import fc from 'fast-check';

import { boxAround, boxesTouch } from '@/core/geometry/box';
import { spatialSearch } from '@/core/geometry/spatial';

const anyBox = fc.tuple(fc.nat(1000), fc.nat(1000), fc.nat(150)).map(([x, y, reach]) => boxAround({ x, y }, reach));
const anyEdit = fc.tuple(fc.nat(120), fc.nat(2), fc.array(anyBox, { maxLength: 2 }));

test('a search gives what a scan would, in order, through any run of edits and undos', () => {
  const windows = [...fc.sample(anyBox, { seed: 1, numRuns: 50 }), boxAround({ x: 500, y: 500 }, 700)];
  fc.assert(
    fc.property(fc.array(anyBox, { minLength: 100, maxLength: 120 }), fc.array(anyEdit), (first, edits) => {
      const search = spatialSearch((box) => box);
      const lists = [first];
      for (const [at, removed, added] of edits) lists.push(lists.at(-1).toSpliced(at, removed, ...added));
      const isRight = (list) =>
        windows.every((window) => {
          const [found, scanned] = [search(list, window), list.filter((box) => boxesTouch(box, window))];
          return found.length === scanned.length && found.every((box, i) => box === scanned[i]);
        });
      expect([...lists, ...lists.toReversed()].every(isRight)).toBe(true);
    }),
    { seed: 2, numRuns: 30 },
  );
});
