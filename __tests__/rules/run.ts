/** Makes seeded edits on one floor after another, and counts refusals and breaches of the five rules. */
import { breachesOf } from './breaches';
import { EDITS, REDRAWING, someSide } from './edits';
import { dice } from '../support/dice';
import { tryGate } from '../support/drawn';

const EDITS_PER_FLOOR = 12;

export function runEdits(count, firstSeed, floorFor, kinds = Object.keys(EDITS), onEdit = (_) => {}) {
  const tally = Object.fromEntries(kinds.map((kind) => [kind, { made: 0, refused: 0 }]));
  const breaches = [];
  for (let seed = firstSeed, done = 0; done < count; seed++) {
    const roll = dice(seed);
    let floor = floorFor(roll, seed);
    for (let step = 0; step < EDITS_PER_FLOOR; step++) {
      const [kind, place] = [roll.pick(kinds), someSide(floor, roll)];
      const outcome = place && EDITS[kind](floor, place, roll);
      if (!outcome?.floor) continue;
      done += 1;
      const after = tryGate(floor, outcome);
      tally[kind][after.refusal ? 'refused' : 'made'] += 1;
      // Dragging the corner of walls that bound no room is drawing them anew.
      const isRedrawing = REDRAWING.includes(kind) || (kind === 'corner drag' && !outcome.floor.motions);
      const found = after.refusal ? [] : breachesOf(floor, outcome, after, isRedrawing);
      breaches.push(...found.map((breach) => `seed ${seed}, step ${step}, ${kind}: ${breach}`));
      onEdit({ seed, step, kind, place, floor, outcome, after, found });
      if (!after.refusal) floor = after;
    }
  }
  return { tally, breaches };
}
