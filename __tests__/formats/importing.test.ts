import fc from 'fast-check';

import { MEGABYTE } from '@/config/storage.config';
import { checkImagePixels, importTypeOf, SIGNATURE_BYTES } from '@/core/formats/importType';
import { PlanFileError } from '@/core/formats/PlanFileError';
import { heicToJpeg } from '@/services/raster/HeicService';
import { pictureFrom } from '@/services/files/ImportService';
import { runJob } from '@/services/raster/runJob';

import { fixture } from '../support/plans';

jest.mock('@/services/raster/HeicService', () => ({ heicToJpeg: jest.fn() }));
jest.mock('@/services/raster/runJob', () => ({ runJob: jest.fn(async () => ({})) }));

const sample = (name) => fixture(`imports/${name}`);
const picked = (bytes, size = bytes.length) => ({ size, read: jest.fn(async (count) => bytes.subarray(0, count)) });
const importing = (file) => pictureFrom(file, async () => 0, new AbortController().signal);

beforeEach(() => jest.clearAllMocks());

test.each([
  ['plain.jpg', 50],
  ['photo.heic', 50],
  ['ccitt.pdf', 200],
])('%s of over %i MB is refused on its first bytes', async (name, megabytes) => {
  const file = picked(sample(name), megabytes * MEGABYTE + 1);
  await expect(importing(file)).rejects.toThrow(`It is over ${megabytes} MB.`);
  expect(file.read.mock.calls).toEqual([[SIGNATURE_BYTES]]);
  await expect(importing(picked(sample(name), megabytes * MEGABYTE))).resolves.toMatchObject({ pageIndex: 0 });
});

test.each([
  ['transparent.png', 'IHDR', 4, 8],
  ['plain.jpg', '\xff\xc0', 5, 4],
  ['photo.heic', 'ispe', 8, 8],
])('%s with too many pixels reaches no decoder', async (name, header, sizeAt, sizeBytes) => {
  const bytes = sample(name);
  const at = bytes.indexOf(header, 'latin1') + sizeAt;
  await expect(importing(picked(bytes.fill(0x40, at, at + sizeBytes)))).rejects.toThrow('It is over 100 megapixels.');
  expect(heicToJpeg).not.toHaveBeenCalled();
  expect(runJob).not.toHaveBeenCalled();
});

test('a HEIC whose header follows its pixels is taken', async () => {
  const heic = sample('photo.heic');
  const pixels = Buffer.alloc(MEGABYTE);
  pixels.write('mdat', pixels.writeUInt32BE(MEGABYTE));
  const meta = heic.indexOf('meta') - 4;
  const file = picked(Buffer.concat([heic.subarray(0, meta), pixels, heic.subarray(meta)]));
  await importing(file);
  expect(heicToJpeg).toHaveBeenCalledWith(file);
});

test('a native plan file is pointed to its own button', () =>
  expect(importing(picked(fixture('version-1.floorplan')))).rejects.toThrow('use Open native file'));

test('a cut or scrambled header passes, or is refused with a message', () => {
  const samples = fc.constantFrom(...['transparent.png', 'plain.jpg', 'photo.heic'].map(sample));
  const changes = fc.array(fc.tuple(fc.nat(400), fc.nat(255)), { maxLength: 6 });
  const property = fc.property(samples, fc.nat(500), changes, (whole, length, harm) => {
    const bytes = Uint8Array.from(whole.subarray(0, length));
    harm.forEach(([at, byte]) => (bytes[at] = byte));
    try {
      checkImagePixels(bytes, importTypeOf(bytes, bytes.length));
      return true;
    } catch (error) {
      return error instanceof PlanFileError;
    }
  });
  fc.assert(property, { seed: 5, numRuns: 2000 });
});
