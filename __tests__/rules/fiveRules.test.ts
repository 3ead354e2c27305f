/** `EDITS=100000` makes a long run of it, and `SEED` starts from other floors. */
import { furnished, generatedFlat } from './flats';
import { runEdits } from './run';
import { referenceFloors } from '../edits/floors';
import { hasShared } from '../support/shared';

const [edits, seed] = [Number(process.env.EDITS ?? 500), Number(process.env.SEED ?? 1)];
const TIME_LIMIT = 60_000 + 200 * edits;

const references = referenceFloors();
const SOURCES = [
  ['generated flats', generatedFlat],
  ...(hasShared
    ? [['the reference floors', (roll, index) => furnished(references[index % references.length][1], roll)]]
    : []),
];

describe.each(SOURCES)('on %s', (_, floorFor) => {
  test(
    'no edit breaks the five rules, and most are made',
    () => {
      const { tally, breaches } = runEdits(edits / 2, seed, floorFor);
      const sum = (key) => Object.values(tally).reduce((total, each) => total + each[key], 0);
      expect(breaches).toEqual([]);
      expect(sum('refused') / sum('made')).toBeLessThan(0.1);
    },
    TIME_LIMIT,
  );

  test(
    'a length that is typed within 100 mm is refused less than once in a hundred',
    () => {
      const { tally, breaches } = runEdits(edits * 0.6, seed, floorFor, ['small length']);
      expect(breaches).toEqual([]);
      expect(tally['small length'].refused / tally['small length'].made).toBeLessThan(0.01);
    },
    TIME_LIMIT,
  );
});
