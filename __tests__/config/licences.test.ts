/** The list under Licences in Settings. */
import licences from '@/data/licences.json';

import { dependencies } from '../../package.json';
import { collectLicences } from '../../scripts/licences/collect';

const named = ({ entries }) => entries.map(({ name, version }) => `${name} ${version}`);

test('it matches the installed packages; if not, run `npm run licences`', () => {
  const fresh = collectLicences();
  expect(named(licences)).toEqual(named(fresh));
  expect(licences.texts.length).toBe(fresh.texts.length);
});

test('every direct dependency that ships is there, and only the HEIC decoder is under a GNU licence', () => {
  const missing = Object.keys(dependencies).filter((name) => !licences.entries.some((entry) => entry.name === name));
  expect(missing).toEqual(['expo-build-properties']);
  const gnu = licences.entries.filter(({ licence }) => /GPL/.test(licence) && !/ OR /.test(licence));
  expect(gnu.map(({ name }) => name)).toEqual(['HEIC decoder', 'heic-to']);
  expect(licences.texts[gnu[0].text]).toMatch(/source code[^]*replace[^]*GNU LESSER GENERAL[^]*GNU GENERAL PUBLIC/);
});
