import fc from 'fast-check';

import { MEGABYTE } from '@/config/storage.config';
import { checkImagePixels, importTypeOf, SIGNATURE_BYTES } from '@/core/formats/importType';
import { PlanFileError } from '@/core/formats/PlanFileError';
import { heicToJpeg } from '@/services/raster/HeicService';
import { pictureFrom } from '@/services/files/ImportService';
import { runJob } from '@/services/raster/runJob';

import { fixture } from '../support/plans';
import { planOf } from '../support/surveyPlans';
import { HOUSE } from '../support/surveys';

jest.mock('@/services/raster/HeicService', () => ({ heicToJpeg: jest.fn() }));
jest.mock('@/services/raster/runJob', () => ({ runJob: jest.fn(async () => ({})) }));

const sample = (name) => fixture(`imports/${name}`);
const picked = (bytes, size = bytes.length) => ({ size, read: jest.fn(async (count) => bytes.subarray(0, count)) });
const importing = (file) => pictureFrom(file, async () => 0, new AbortController().signal);

const NEWER_TYPES = ['clear.webp', 'sideways.avif', 'clear.gif', 'plain.bmp', 'sideways.tiff', 'plain.svg'];

beforeEach(() => jest.clearAllMocks());

test.each([['plain.jpg', 50], ['photo.heic', 50], ...NEWER_TYPES.map((name) => [name, 50]), ['ccitt.pdf', 200]])(
  '%s of over %i MB is refused on its first bytes',
  async (name, megabytes) => {
    const file = picked(sample(name), megabytes * MEGABYTE + 1);
    await expect(importing(file)).rejects.toThrow(`It is over ${megabytes} MB.`);
    expect(file.read.mock.calls).toEqual([[SIGNATURE_BYTES]]);
    await expect(importing(picked(sample(name), megabytes * MEGABYTE))).resolves.toMatchObject({ pageIndex: 0 });
  },
);

test.each([
  ['transparent.png', 'IHDR', 4, 8],
  ['plain.jpg', '\xff\xc0', 5, 4],
  ['photo.heic', 'ispe', 8, 8],
  ['sideways.avif', 'ispe', 8, 8],
  ['clear.gif', 'GIF', 6, 4],
  ['plain.bmp', 'BM', 18, 8],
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

test.each(['photo.heic', 'sideways.avif', 'clear.webp', 'clear.gif', 'plain.bmp'])(
  '%s reaches no decoder, wherever it is cut short',
  async (name) => {
    const whole = sample(name);
    for (let length = whole.length - 1; length > 20; length -= Math.ceil(whole.length / 200)) {
      await expect(importing(picked(whole.subarray(0, length)))).rejects.toThrow('It is damaged or incomplete.');
    }
    expect(heicToJpeg).not.toHaveBeenCalled();
    expect(runJob).not.toHaveBeenCalled();
  },
);

test.each([
  ['AC1032\0\0', 'an AutoCAD drawing (DWG)'],
  ['  0\r\nSECTION\r\n  2\r\nHEADER', 'a CAD drawing (DXF)'],
  ['8BPS\0\x01', 'a Photoshop file'],
  ['<!DOCTYPE html><html><body><svg width="9">', 'a web page'],
  ['PK\x03\x04 [Content_Types].xml', 'an Office document'],
  ['BMW parking, 4 x 3, by the gate', 'not a PDF, JPG'],
])('a file that starts %j is named as %s', (head, type) =>
  expect(importing(picked(Buffer.from(head, 'latin1')))).rejects.toThrow(`It is ${type}`),
);

test('an SVG is known behind a byte-order mark, a long preamble and UTF-16', () => {
  const svg = `\ufeff\r\n<!-- <b> ${'licence '.repeat(500)} --><!DOCTYPE svg [<!ENTITY a "b">]><svg\r\nwidth="1"/>`;
  for (const encoding of ['utf8', 'utf16le']) expect(importTypeOf(Buffer.from(svg, encoding), 1)).toBe('svg');
});

test('a wall under the limits is named with its floor', () => {
  const walls = HOUSE.walls.map((wall) => (wall.id === 'walls-1-4' ? { ...wall, end: { x: 81, y: 4200 } } : wall));
  expect(() => planOf({ ...HOUSE, walls })).toThrow(
    /^Wall length must be .* On the floor “Upper floor”, wall 5 runs from \(76, 4200\) to \(81, 4200\) mm/,
  );
});

test('a native plan file is pointed to its own button', () =>
  expect(importing(picked(fixture('version-1.floorplan')))).rejects.toThrow('use Open native file'));

test('a cut or scrambled header passes, or is refused with a message', () => {
  const samples = fc.constantFrom(...['transparent.png', 'plain.jpg', 'photo.heic', ...NEWER_TYPES].map(sample));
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
