/** Seeded choices, for tests that decide each step from what the last one left. */
import fc from 'fast-check';

export function dice(seed: number) {
  let [rolls, batch] = [[], 0];
  const share = (): number => {
    if (!rolls.length) rolls = fc.sample(fc.noBias(fc.nat(999_999)), { seed: seed * 1009 + batch++, numRuns: 500 });
    return rolls.pop() / 1e6;
  };
  return {
    share,
    between: (least, most) => least + Math.floor(share() * (most - least + 1)),
    pick: (items) => items[Math.floor(share() * items.length)],
    chance: (odds) => share() < odds,
  };
}
