import fc from 'fast-check';

import { floorFileTitle, safeFileName } from '@/core/formats/fileName';

import { SEEDED } from '../support/furnished';

test.each([
  ['Küche 2/3: "neu"?', 'Küche 2 3 neu.pdf'],
  ['../../etc', 'etc.pdf'],
  ['C:\\Plans\\Ann’s 🏠', 'C Plans Ann’s 🏠.pdf'],
  ['Flat [v2]', 'Flat (v2).pdf'],
  [' . ', 'Plan.pdf'],
  ['con', 'con_.pdf'],
  ['湿'.repeat(200), `${'湿'.repeat(60)}.pdf`],
])('the title %j makes a safe file name', (title, name) => {
  expect(safeFileName(title, 'pdf')).toBe(name);
});

test('any title makes a name that every file system takes', () => {
  const character = fc.oneof(fc.constantFrom(...'/\\. "\n🏠'), fc.string({ unit: 'binary', maxLength: 1 }));
  const property = fc.property(fc.string({ unit: character, maxLength: 120, size: 'max' }), (title) => {
    const name = safeFileName(title, 'floorplan');
    expect(name).toMatch(/^(?![. ])[^\u0000-\u001f<>:"/\\|?*]*[^. ]\.floorplan$/);
    expect(Buffer.from(name).subarray(0, 255).toString()).toBe(name);
  });
  fc.assert(property, SEEDED);
});

test('under a long plan name, the floors’ pictures still have names of their own', () => {
  expect(safeFileName(floorFileTitle('Elm Street '.repeat(10), 'Attic'), 'jpg')).toMatch(/^Elm Street.* - Attic\.jpg$/);
});
