import * as roomFinder from '@/core/plan/rooms/findRooms';

import { FILE_LIMITS } from '@/config/storage.config';
import { readPlanFile, writePlanFile } from '@/core/formats/planFile';
import { PlanFileError } from '@/core/formats/PlanFileError';
import { writePlanJson } from '@/core/formats/planJson';
import { withNewIds } from '@/core/formats/withNewIds';
import { entryOf } from '@/core/furniture/catalog/entries';
import { netArea } from '@/core/plan/rooms/areas';

import { changedSample, SAMPLE } from './sample';
import { gridFloor, minimalDocument, wallLoop } from '../support/planDocuments';
import { drawingOf, unzip, zipOf } from '../support/plans';

const ROOM = wallLoop([
  [-50, -50],
  [4050, -50],
  [4050, 3050],
  [-50, 3050],
]);
const box = (x, y, width, depth) => [
  { x, y },
  { x: x + width, y },
  { x: x + width, y: y + depth },
  { x, y: y + depth },
];
const idsOf = (plan) => [...writePlanJson(plan).matchAll(/"id":"([^"]*)"/g)].map(([, id]) => id);
const openFloor = async (floor) =>
  (await readPlanFile(await zipOf({ 'plan.json': JSON.stringify(minimalDocument(floor)) }))).plan.floors[0];

async function refusalOf(bytes) {
  const error = await readPlanFile(bytes).then(
    () => null,
    (thrown) => thrown,
  );
  expect(error).toBeInstanceOf(PlanFileError);
  return `${error.title}: ${error.message}`;
}

/** Rewrites the unpacked size that a zip states for its last entry. */
function stating(zip: Uint8Array, size: number) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(size, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
}

describe('opening', () => {
  test('a version 1 file opens with every kind of object', async () => {
    const { plan, images } = await readPlanFile(SAMPLE);
    const [ground, attic] = plan.floors;
    expect([plan.name, ground.name, attic.name]).toEqual(['Küche & Co', 'Ground', 'Attic']);
    expect(netArea(ground)).toBe(12e6);
    expect(ground.rooms.map(({ name, kind }) => `${name} ${kind}`)).toEqual([
      'Living room enclosed',
      'Balcony zone',
      'Shed open',
    ]);
    expect(ground.openings.map(({ kind }) => kind)).toEqual(['door', 'window', 'stairs', 'other']);
    expect(ground.openings.map(({ wallId }) => wallId)).toEqual(ground.walls.map(({ id }) => id));
    expect(ground.furniture[1]).toMatchObject({
      catalogKey: 'not-in-the-catalog',
      rotation: 22.5,
      legs: { back: 500, side: 400 },
    });
    expect(ground.measurements).toMatchObject([{ b: { x: 4000, y: 1500 }, source: 'meter' }]);
    expect(ground.notes).toMatchObject([{ text: 'Damp <here> 湿気' }, { kind: 'freehand' }]);
    expect(attic.walls[0]).toMatchObject({ bulge: 800, thickness: 241 });
    expect(attic.rooms).toMatchObject([{ holes: [expect.anything()] }, { name: 'Box room', kind: 'merged' }]);
    expect(attic.furniture.map(({ catalogKey }) => entryOf(catalogKey).packId)).toEqual(['wiring', 'crimeScene']);
    expect(attic.underlay).toMatchObject({ pageIndex: 2, pxPerMm: 0.01, widthPx: 40, heightPx: 30 });
    expect([...images.keys()]).toEqual([attic.underlay.filePath]);
  });

  test('writing and opening again gives the same drawing and images under new ids', async () => {
    const first = await readPlanFile(SAMPLE);
    const second = await readPlanFile(await writePlanFile(first));
    expect(drawingOf(second.plan)).toEqual(drawingOf(first.plan));
    expect([...second.images.values()]).toEqual([...first.images.values()]);
    expect(new Set([...idsOf(first.plan), ...idsOf(second.plan)]).size).toBe(2 * idsOf(first.plan).length);
  });

  test('a copied floor stays in its plan and its openings follow the copied walls', async () => {
    const [floor] = (await readPlanFile(SAMPLE)).plan.floors;
    const copy = withNewIds(floor);
    expect(copy.planId).toBe(floor.planId);
    expect(drawingOf({ floors: [copy] })).toEqual(drawingOf({ floors: [floor] }));
    expect(copy.openings[0].wallId).not.toBe(floor.openings[0].wallId);
  });

  test('a file with only the required fields gets rooms and heights', async () => {
    const floor = await openFloor(gridFloor(3));
    expect(floor.rooms).toHaveLength(9);
    expect(netArea(floor)).toBe(9 * 8.41e6);
    expect(floor.furniture[0].height).toBe(entryOf('sofa').defaultHeight);
  });

  test('a plan or floor with a blank name is given one', async () => {
    const { plan } = await readPlanFile(await changedSample((json) => (json.name = json.floors[0].name = ' ')));
    expect([plan.name, plan.floors[0].name]).toEqual(['Plan', 'Floor']);
  });

  test('a room without a kind keeps its name, and is a zone unless walls enclose it', async () => {
    const rooms = [
      { name: 'Lounge', polygon: box(0, 0, 4000, 3000) },
      { name: 'Kitchen', polygon: box(0, 0, 1000, 3000) },
      { name: 'Terrace', polygon: box(6000, 0, 2000, 2000) },
    ];
    const floor = await openFloor({ name: 'Flat', walls: ROOM, rooms });
    expect(floor.rooms.map(({ name, kind }) => `${name} ${kind}`)).toEqual([
      'Lounge enclosed',
      'Kitchen zone',
      'Terrace zone',
    ]);
    expect(netArea(floor)).toBe(16e6);
  });

  test('values at the limits, and an opening that does not fit, are accepted', async () => {
    const walls = [
      { start: { x: 0, y: 0 }, end: { x: 10, y: 0 }, thickness: 1000 },
      { start: { x: 1_900_000, y: 2_000_000 }, end: { x: 2_000_000, y: 2_000_000 }, thickness: 20 },
    ];
    const openings = [{ wallId: 'walls-0', kind: 'door', offsetAlongWall: 500, width: 900 }];
    const furniture = [{ catalogKey: 'sofa', x: 0, y: 0, width: 10, depth: 20_000 }];
    expect(await openFloor({ name: 'Limits', walls, openings, furniture })).toMatchObject({
      walls,
      openings: [{ width: 900 }],
    });
  });

  test('50,000 objects open', async () => {
    const furniture = Array.from({ length: 50_000 }, (_, i) => ({
      catalogKey: 'desk',
      x: i * 10,
      y: 0,
      width: 500,
      depth: 500,
    }));
    expect((await openFloor({ name: 'Many', furniture })).furniture).toHaveLength(50_000);
  });

  test.each([
    [
      'macOS',
      (name, bytes) => [
        [`__MACOSX/Küche/${name}`, 'junk'],
        [`Küche/${name}`.normalize('NFD'), bytes],
        ['Küche/.DS_Store', 'junk'],
      ],
    ],
    [
      'Windows',
      (name, bytes) => [
        [`Flat\\${name.replace('/', '\\').toUpperCase()}`, bytes],
        ['Flat\\Thumbs.db', ''],
      ],
    ],
    [
      'an editor that adds a byte-order mark',
      (name, bytes) => [[name, name === 'plan.json' ? `\ufeff${Buffer.from(bytes)}` : bytes]],
    ],
  ])('a file that went through %s opens', async (_, entriesFor) => {
    const files = Object.entries(await unzip(SAMPLE)).flatMap(([name, bytes]) => entriesFor(name, bytes));
    const { plan, images } = await readPlanFile(await zipOf(Object.fromEntries(files)));
    expect(drawingOf(plan)).toEqual(drawingOf((await readPlanFile(SAMPLE)).plan));
    expect(images.size).toBe(1);
  });
});

describe('refusing', () => {
  test.each([
    ['Made with a newer version', (json) => Object.assign(json, { schemaVersion: 3, walls: 'anything' })],
    ['not a floor plan', (json) => delete json.schemaVersion],
    ['wrong value at walls.1.start.x', (json) => (json.walls[1].start.x = '12')],
    ['no floors', (json) => (json.floors = [])],
    ['Two of its walls have the same id', (json) => json.walls.push(json.walls[0])],
    ['refers to a floor', (json) => (json.notes[0].floorId = '__proto__')],
    ['refers to a wall', (json) => json.walls.shift()],
    ['refers to an underlay', (json) => json.underlays.pop()],
    ['Wall length must be between', (json) => (json.walls[0].end = json.walls[0].start)],
    ['Wall length must be between', (json) => (json.walls[0].bulge = 1e300)],
    ['Wall thickness must be between', (json) => (json.walls[0].thickness = 1001)],
    ['Furniture size must be between', (json) => (json.furniture[0].width = 20_001)],
    ['seats', (json) => (json.furniture[0].seats = 1e9)],
    ['further than 2 km', (json) => (json.rooms[1].polygon[0].bulge = 1e15)],
    ['more than 10,000 characters', (json) => (json.notes[0].text = 'x'.repeat(10_001))],
    // These rows are not valid, which shows that they are counted before they are read.
    ['more than 100,000 objects', (json) => (json.walls = json.rooms = Array(50_000).fill(0))],
    ['more than 1,000 floors', (json) => (json.floors = Array(1001).fill(0))],
    ['more than 1,000 underlays', (json) => (json.underlays = Array(1001).fill(0))],
    ['points outside', (json) => (json.underlays[0].filePath = 'underlays/../../other/drawing-1.json')],
    ['image is missing', (json, files) => delete files[json.underlays[0].filePath]],
    [
      'not a PNG or JPG',
      (json, files) => (files[json.underlays[0].filePath] = '<svg xmlns="http://www.w3.org/2000/svg"/>'),
    ],
    ['megapixels', (json, files) => files[json.underlays[0].filePath].fill(1, 16, 24)],
  ])('says "%s"', async (words, change) => {
    expect(await refusalOf(await changedSample(change))).toContain(words);
  });

  test('what is not a plan file is named for what it is', async () => {
    expect(await refusalOf(new Uint8Array())).toBe("Can't open this file: It is empty.");
    expect(await refusalOf(Buffer.from('%PDF-1.7'))).toContain('not a .floorplan file');
    expect(await refusalOf(SAMPLE.subarray(0, 900))).toContain('incomplete');
    expect(await refusalOf(await zipOf({ 'letter.txt': 'Dear' }))).toContain('holds no floor plan');
    expect(await refusalOf(await zipOf({ 'Flat.floorplan': SAMPLE }))).toContain('Unzip it first');
    expect(await refusalOf(await zipOf({ 'a/plan.json': '{}', 'b/plan.json': '{}' }))).toContain('several plans');
  });

  test('sizes are judged before unpacking, and a false size is caught', async () => {
    const zip = await zipOf({ 'plan.json': JSON.stringify(minimalDocument(gridFloor(4))) });
    expect(await refusalOf(stating(zip, FILE_LIMITS.drawingBytes + 1))).toContain('larger than 48 MB');
    expect(await refusalOf(stating(zip, 4e9))).toContain('larger than 300 MB');
    expect(await refusalOf(stating(zip, 100))).toContain('incomplete or damaged');
    expect(await refusalOf(stating(SAMPLE, FILE_LIMITS.imageBytes + 1))).toContain('image is larger than 50 MB');
  });

  test('a zip in the 64-bit layout, or with a folder name in an old code page, opens', async () => {
    const drawing = JSON.stringify(minimalDocument({ name: 'Flat', walls: ROOM }));
    const zip = Buffer.from(await zipOf({ 'K?che/plan.json': drawing }));
    for (let at; (at = zip.indexOf('K?che')) >= 0;) zip[at + 1] = 0x81;
    const end = zip.lastIndexOf('PK\x05\x06');
    const end64 = Buffer.alloc(56 + 20);
    end64.write('PK\x06\x06\x2c');
    for (const at of [24, 32]) end64.writeUInt32LE(zip.readUInt16LE(end + 10), at);
    end64.writeUInt32LE(zip.readUInt32LE(end + 12), 40);
    end64.writeUInt32LE(zip.readUInt32LE(end + 16), 48);
    end64.write('PK\x06\x07', 56);
    end64.writeUInt32LE(end, 64);
    const zip64 = Buffer.concat([zip.subarray(0, end), end64, Buffer.from(zip.subarray(end)).fill(0xff, 8, 20)]);
    for (const bytes of [zip, zip64]) expect((await readPlanFile(bytes)).plan.floors[0].walls).toHaveLength(4);
  });

  test('a fault on the last floor is refused before any room is looked for', async () => {
    const refreshRooms = jest.spyOn(roomFinder, 'refreshRooms');
    expect(await refusalOf(await changedSample((json) => (json.walls.at(-1).thickness = 1)))).toContain('thickness');
    expect(refreshRooms).not.toHaveBeenCalled();
    await readPlanFile(SAMPLE);
    expect(refreshRooms).toHaveBeenCalled();
    refreshRooms.mockRestore();
  });

  test('a plan that could not be opened again is not written', async () => {
    const { plan } = await readPlanFile(SAMPLE);
    const image = new Uint8Array(FILE_LIMITS.imageBytes);
    const images = new Map([...'abcdef'].map((name) => [`underlays/${name}.png`, image]));
    await expect(writePlanFile({ plan, images })).rejects.toThrow('With its underlays it is larger than 300 MB.');
  });
});
