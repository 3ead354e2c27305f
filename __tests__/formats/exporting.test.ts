import fc from 'fast-check';

import { PAPERS, TILE_OVERLAP } from '@/config/export.config';
import * as drawing from '@/core/drawing/drawFloor';
import { labelBox } from '@/core/formats/pages/floorLayout';
import { boxAround, boxCorners, boxesTouch } from '@/core/geometry/box';
import { ORIGIN } from '@/core/geometry/vector';
import { newUnderlay } from '@/core/plan/edits/underlay';

import { gated } from '../support/drawn';
import { captionsOf, DATE, draftOf, inPlan, planTextsOf } from '../support/exported';
import { EMPTY, room, SEEDED, walled } from '../support/furnished';
import { gridFloor, segment, wallLoop } from '../support/planDocuments';

const NO_TABLE = { contents: { areaTable: false } };
const TILED = { ratio: 50, isTiled: true, isLandscape: false, ...NO_TABLE };
const PICTURE = { filePath: 'underlays/scan.png', widthPx: 1200, heightPx: 800, ink: [] };

/** The picture is 12 × 8 m from the origin, and all that is on the floor was traced from it. */
const overPicture = (floor, more = {}) => ({
  ...floor,
  underlay: { ...newUnderlay(EMPTY, PICTURE, ORIGIN), offset: ORIGIN, ...more },
});

function shows(page, { x, y }) {
  const { minX, minY, maxX, maxY } = page.plan.frame;
  const [low, high] = [inPlan(page, minX - 1e-6, minY - 1e-6), inPlan(page, maxX + 1e-6, maxY + 1e-6)];
  return x >= low.x && x <= high.x && y >= low.y && y <= high.y;
}

/** The middles of the alignment marks, on the plan. */
const marksOn = (page) =>
  [...(page.marks[0].shapes[0]?.d ?? '').matchAll(/M(\S+) ([^L]+)[^M]*Z/g)].map(([, x, y]) =>
    inPlan(page, Number(x) - 1.8, Number(y)),
  );

const side = fc.integer({ min: 800, max: 25_000 });
const anyFloor = fc
  .tuple(side, side, fc.nat(90), fc.record({ x: side, y: side }), fc.lorem({ maxCount: 50 }))
  .map(([width, depth, degrees, at, text]) => ({
    ...room(width, depth, { degrees }),
    notes: [{ id: 'note', kind: 'text', points: [at], text, hue: 0 }],
  }));
const paperSide = fc.integer({ min: 130, max: 900 });
const anyPaper = fc.oneof(
  fc.constantFrom(...Object.values(PAPERS)),
  fc.record({ width: paperSide, height: paperSide }),
);

test('the pages are as many as promised, at the chosen scale, and hold the whole plan with its labels', () => {
  const property = fc.property(anyFloor, anyPaper, fc.constantFrom(null, 50, 100, 48, 96), (floor, paper, ratio) => {
    const draft = draftOf([floor], { paperName: null, paper, ratio, isTiled: true });
    const pages = draft.pages.filter(({ plan }) => plan);
    expect(parseInt(draft.summary, 10)).toBe(draft.pages.length);
    if (ratio) expect(pages.every(({ plan }) => plan.ratio === ratio)).toBe(true);
    else expect(pages).toHaveLength(1);

    const words = pages.flatMap(({ plan }) => plan.drawing.labels.map((label) => labelBox(label, plan.ratio)));
    const points = [
      ...floor.walls.map(({ start }) => start),
      ...words.map(({ minX, maxX, minY, maxY }) => ({ x: (minX + maxX) / 2, y: (minY + maxY) / 2 })),
    ];
    if (pages.length === 1) points.push(...words.flatMap(boxCorners));
    expect(points.filter((point) => !pages.some((page) => shows(page, point)))).toEqual([]);
    const written = pages.flatMap(planTextsOf);
    expect(floor.notes[0].text.split(' ').filter((word) => !written.some((line) => line.includes(word)))).toEqual([]);

    const untiled = draftOf([floor], { paperName: null, paper, ratio });
    if (pages.length > 1) expect(untiled.refusal).toContain(`Tile it across ${draft.pages.length} pages`);
    else expect(untiled.summary).toBe(draft.summary);
  });
  fc.assert(property, { ...SEEDED, numRuns: 50 });
});

test('neighbouring tiles overlap, and share marks that stand on the same points of the plan and on no word', () => {
  const { pages } = draftOf([walled(gridFloor(6).walls)], TILED);
  expect(pages).toHaveLength(6);
  pages.forEach((page, i) => {
    const { frame, drawing: seen } = page.plan;
    const neighbours = Object.entries({ x: i % 3 < 2 && pages[i + 1], y: pages[i + 3] }).filter(([, next]) => next);
    for (const [axis, next] of neighbours) {
      expect(inPlan(page, frame.maxX, frame.maxY)[axis] - inPlan(next, frame.minX, frame.minY)[axis]).toBeCloseTo(
        TILE_OVERLAP * 50,
      );
      const isShared = (mark) => marksOn(next).some(({ x, y }) => Math.hypot(x - mark.x, y - mark.y) < 6);
      expect(marksOn(page).filter(isShared).length).toBeGreaterThanOrEqual(2);
    }
    const isOnWord = (mark) => seen.labels.some((label) => boxesTouch(labelBox(label, 50), boxAround(mark, 3.4 * 50)));
    expect(marksOn(page).filter(isOnWord)).toEqual([]);
  });
});

test.each([
  [1, 1],
  [-1, 1],
  [1, -1],
  [-1, -1],
])('a tiled L, mirrored by %i and %i, has no page for its empty corner', (across, down) => {
  const corners = [
    [0, 0],
    [17_000, 0],
    [17_000, 5000],
    [5000, 5000],
    [5000, 22_000],
    [0, 22_000],
  ];
  const { pages } = draftOf([walled(wallLoop(corners.map(([x, y]) => [x * across, y * down])))], TILED);
  expect(pages).toHaveLength(3);
  expect(captionsOf(pages[2]).join()).toMatch(/Row 2, column \d · Page 3 of 3/);
});

test('floors share one scale and one place on the page, as a PDF and as pictures', () => {
  for (const format of ['pdf', 'jpg']) {
    const [large, small] = draftOf([room(16_000, 9000), room(8000, 6000)], { format }).pages;
    expect(small.paper).toEqual(large.paper);
    expect(small.plan).toMatchObject({ ratio: large.plan.ratio, origin: large.plan.origin });
  }
});

test('the page is held to suit what is on it, unless the user has chosen', () => {
  const isLandscape = (...args) => draftOf(...args).pages.every(({ paper }) => paper.width > paper.height);
  const [wide, deep] = [room(20_000, 6000), { ...room(4000, 12_000), id: 'deep' }];
  expect(isLandscape([wide, deep])).toBe(true);
  expect(isLandscape([wide, deep], { omittedFloorIds: [wide.id] })).toBe(false);
  expect(isLandscape([wide], { isLandscape: false, paperName: 'A3' })).toBe(false);
  expect(isLandscape([overPicture(room(2000, 5000), { pxPerMm: 0.1 })], NO_TABLE)).toBe(true);
  expect(isLandscape([overPicture(room(2000, 5000), { pxPerMm: 0.1 })], { ...NO_TABLE, showsUnderlay: false })).toBe(
    false,
  );
});

test('too many pages or pictures are refused before anything is drawn', () => {
  const drawFloor = jest.spyOn(drawing, 'drawFloor');
  const choices = { paperName: null, paper: { width: 100, height: 100 }, ratio: 50, isTiled: true };
  expect(draftOf([room(90_000, 90_000)], choices).refusal).toMatch(/would take \d{3} pages, and the limit is 200/);
  expect(draftOf(Array(201).fill(room(4000, 3000))).refusal).toContain('Choose fewer floors');
  expect(draftOf(Array(21).fill(room(4000, 3000)), { format: 'jpg' }).refusal).toContain('the limit is 20');
  expect(drawFloor).not.toHaveBeenCalled();
  expect(draftOf(Array(200).fill(room(4000, 3000))).summary).toMatch(/^200 pages/);
  expect(drawFloor).toHaveBeenCalled();
  drawFloor.mockRestore();
});

test.each([
  [50, 'metric', 'Scale 1:50', '2 m is 40 mm'],
  [100, 'metric', 'Scale 1:100', '5 m is 50 mm'],
  [48, 'imperial', `Scale 1/4"=1'`, `10' is 2.5 in`],
  [96, 'imperial', `Scale 1/8"=1'`, `20' is 2.5 in`],
])('at 1:%i in %s the page names its scale and what its ruler measures', (ratio, units, scale, ruler) => {
  const [page] = draftOf([room(4000, 3000)], { ratio }, units).pages;
  expect(captionsOf(page)).toEqual(expect.arrayContaining([scale, `${ruler} at 100% size`]));
});

test('the net area names the rooms that it leaves out', () => {
  const flat = room(4000, 3000);
  const polygon = boxCorners({ minX: 0, minY: 3100, maxX: 2000, maxY: 4600 }).map((at) => ({ ...at, bulge: 0 }));
  const balcony = { ...flat.rooms[0], id: 'zone', name: 'Balcony', kind: 'zone', excluded: true, polygon };
  const [page] = draftOf([gated(flat, { ...flat, rooms: [...flat.rooms, balcony] })]).pages;
  expect(captionsOf(page)).toContain('Net area 12.00 m², without Balcony');
});

test.each([{}, { ratio: 100 }, { showsUnderlay: true }, { showsUnderlay: false }, { format: 'jpg' }])(
  'with %j, a tracing of an uncalibrated picture has no scale, ruler, length or area',
  (chosen) => {
    const { summary, cautions, pages } = draftOf([overPicture(room(11_000, 7000))], chosen);
    expect(cautions).toEqual([expect.stringContaining('not to scale')]);
    expect(captionsOf(pages[0])).toContain('Not to scale');
    expect([summary, ...captionsOf(pages[0]), ...planTextsOf(pages[0])].join('\n')).not.toMatch(/1:\d|\d c?m\b/);
    expect(pages[0].marks.flatMap(({ shapes }) => shapes.map(({ key }) => key))).toEqual(['rule']);
  },
);

test('a picture alone has no scale, and one under a measured drawing takes none from it', () => {
  expect(captionsOf(draftOf([overPicture(EMPTY)]).pages[0])).toEqual([
    'Flat',
    'Ground',
    'Page 1 of 1',
    'Not to scale',
    DATE,
  ]);
  const flat = room(4000, 3000);
  const [page] = draftOf([{ ...flat, underlay: newUnderlay(flat, PICTURE, ORIGIN) }], { ratio: 100 }).pages;
  expect(captionsOf(page)).toEqual(
    expect.arrayContaining(['Scale 1:100', 'Underlay not to scale', 'Net area 12.00 m²']),
  );
});

test('a floor without a scale keeps the total of all floors unstated, and leaves the others theirs', () => {
  const [measured] = draftOf([room(4000, 3000), overPicture(room(5000, 3000))]).pages;
  expect(captionsOf(measured).join('|')).toMatch(
    /Living area, net\|12.00 m²\|All floors\|Living area, net\|Not to scale/,
  );
});

test('the picture stays until rooms cover most of its drawing, floor by floor', () => {
  const note = { id: 'note', kind: 'text', points: [{ x: 900, y: 900 }], text: 'Damp', hue: 0 };
  const inCorner = { ink: [50, 150, 250].flatMap((y) => [50, 200, 350].map((x) => ({ x, y }))) };
  const floors = [
    overPicture({ ...walled([segment(0, 0, 3000, 0)]), notes: [note] }),
    overPicture(room(4000, 3000)),
    overPicture(room(4000, 3000), inCorner),
    overPicture(room(11_000, 7000)),
  ];
  expect(draftOf(floors).pages.map(({ plan }) => !!plan.underlay)).toEqual([true, true, false, false]);
});

test('an empty floor is left out with a word, and nothing at all is refused', () => {
  const upstairs = { ...room(4000, 3000), id: 'upstairs' };
  expect(draftOf([EMPTY, upstairs])).toMatchObject({ pages: [{}], cautions: ['Leaves out 1 empty floor.'] });
  expect(draftOf([EMPTY, upstairs], { format: 'native', omittedFloorIds: ['upstairs'] }).plan.floors).toEqual([EMPTY]);
  expect(draftOf([upstairs], { omittedFloorIds: ['upstairs'] }).refusal).toBe('Choose at least one floor.');
  expect(draftOf([overPicture(EMPTY)], { showsUnderlay: false }).refusal).toContain('or include the underlay');
});
