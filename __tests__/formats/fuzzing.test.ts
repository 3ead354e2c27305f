import fc from 'fast-check';

import { readPlanFile, writePlanFile } from '@/core/formats/planFile';
import { PlanFileError } from '@/core/formats/PlanFileError';
import { netArea } from '@/core/plan/rooms/areas';

import { drawingOf } from '../support/plans';
import { changedSample, SAMPLE } from './sample';

const outcomeOf = (bytes) =>
  readPlanFile(bytes).catch((error) => {
    expect(error).toBeInstanceOf(PlanFileError);
    return null;
  });

test('a cut or a changed byte gives the very same plan or a message', async () => {
  const original = await readPlanFile(SAMPLE);
  const damage = fc.tuple(fc.nat(SAMPLE.length - 1), fc.option(fc.integer({ min: 1, max: 255 })));
  const property = fc.asyncProperty(damage, async ([at, flip]) => {
    const bytes =
      flip === null ? SAMPLE.subarray(0, at) : Uint8Array.from(SAMPLE, (byte, i) => (i === at ? byte ^ flip : byte));
    const opened = await outcomeOf(bytes);
    if (!opened) return;
    expect(drawingOf(opened.plan)).toEqual(drawingOf(original.plan));
    expect([...opened.images.values()]).toEqual([...original.images.values()]);
  });
  await fc.assert(property, { seed: 7, numRuns: 600 });
});

test('any changed value gives a message, or a plan that can be saved and opened again', async () => {
  const placesIn = (parent) =>
    Object.entries(parent).flatMap(([key, value]) => [
      [parent, key],
      ...(value && typeof value === 'object' ? placesIn(value) : []),
    ]);
  const oddValue = fc.constantFrom(
    undefined,
    null,
    true,
    '',
    '../x',
    '__proto__',
    [],
    {},
    [[]],
    0,
    -1,
    0.4,
    99_999,
    -2e6,
    1e21,
    -1e308,
  );
  // A number stands for the value found at that other place, which makes for repeated and misplaced ids.
  const change = fc.tuple(fc.nat(), fc.oneof(fc.record({ odd: oddValue }), fc.nat()));
  const property = fc.asyncProperty(fc.array(change, { minLength: 1, maxLength: 2 }), async (changes) => {
    const bytes = await changedSample((json) => {
      const places = placesIn(json);
      for (const [at, value] of changes) {
        const [parent, key] = places[at % places.length];
        const [source, sourceKey] = places[(typeof value === 'number' ? value : 0) % places.length];
        parent[key] = typeof value === 'number' ? JSON.parse(JSON.stringify(source[sourceKey] ?? null)) : value.odd;
      }
    });
    const opened = await outcomeOf(bytes);
    if (!opened) return;
    const again = await readPlanFile(await writePlanFile(opened));
    expect(opened.plan.floors.map((floor) => netArea(floor)).every(Number.isFinite)).toBe(true);
    expect(again.plan.floors.map((floor) => netArea(floor))).toEqual(opened.plan.floors.map((floor) => netArea(floor)));
  });
  await fc.assert(property, { seed: 11, numRuns: 800 });
});
