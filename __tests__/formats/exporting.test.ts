import fc from 'fast-check';

import { PAPERS, TILE_OVERLAP } from '@/config/export.config';
import * as drawing from '@/core/drawing/drawFloor';
import { draftExport } from '@/core/formats/exportDraft';
import { floorFileTitle, safeFileName } from '@/core/formats/fileName';
import { documentPages } from '@/core/formats/pdf/composePages';
import { labelBox } from '@/core/formats/pdf/floorLayout';
import { boxCorners } from '@/core/geometry/box';

import { EMPTY, room, SEEDED } from '../support/furnished';
import { gated } from '../support/drawn';

const CHOICES = {
  format: 'pdf',
  paperName: 'A4',
  paper: PAPERS.A4,
  ratio: null,
  isTiled: false,
  showsUnderlay: false,
  omittedFloorIds: [],
};
const UNDERLAY = { pxPerMm: null, offset: { x: 0, y: 0 }, rotation: 0, widthPx: 800, heightPx: 600 };

const draftOf = (floors, choices = {}, units = 'metric') =>
  draftExport({ name: 'Flat', floors }, { ...CHOICES, ...choices }, units);
const pagesOf = ({ layouts, units }) => documentPages(layouts, 'Flat', units);
const captionsOf = ({ marks }) => marks.flatMap(({ labels }) => labels.map(({ text }) => text));
const inPlan = ({ origin, ratio }, x, y) => ({ x: origin.x + x * ratio, y: origin.y + y * ratio });

function shows(page, { x, y }) {
  const { minX, minY, maxX, maxY } = page.frame;
  const [low, high] = [inPlan(page, minX - 1e-6, minY - 1e-6), inPlan(page, maxX + 1e-6, maxY + 1e-6)];
  return x >= low.x && x <= high.x && y >= low.y && y <= high.y;
}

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
    const draft = draftOf([floor], { paper, ratio, isTiled: true });
    const pages = pagesOf(draft);
    const [layout] = draft.layouts;
    expect(parseInt(draft.summary, 10)).toBe(pages.length);
    if (ratio) expect(pages.every((page) => page.ratio === ratio)).toBe(true);
    else expect(pages).toHaveLength(1);

    const boxes = [drawing.floorBounds(floor), ...layout.drawing.labels.map((label) => labelBox(label, layout.ratio))];
    expect(boxes.flatMap(boxCorners).filter((corner) => !pages.some((page) => shows(page, corner)))).toEqual([]);
    expect(new Set(pages.flatMap((page) => page.drawing.labels)).size).toBe(layout.drawing.labels.length);

    const untiled = draftOf([floor], { paper, ratio });
    if (pages.length > 1) expect(untiled.refusal).toContain(`Tile it across ${pages.length} pages`);
    else expect(untiled.summary).toBe(draft.summary);
  });
  fc.assert(property, SEEDED);
});

test('neighbouring tiles overlap, and two marks stand on the same points of the plan on both', () => {
  const draft = draftOf([room(20_000, 15_000)], { ratio: 50, isTiled: true });
  expect(draft.layouts).toMatchObject([{ columns: 3, rows: 2 }]);
  const pages = pagesOf(draft);
  const marksOn = (page) =>
    [...page.marks[0].shapes[0].d.matchAll(/M(\S+) ([^L]+)[^M]*Z/g)].map(([, x, y]) =>
      JSON.stringify(inPlan(page, Number(x), Number(y))),
    );

  pages.forEach((page, i) => {
    const neighbours = Object.entries({ x: i % 3 < 2 && pages[i + 1], y: pages[i + 3] }).filter(([, next]) => next);
    for (const [axis, next] of neighbours) {
      const { minX, minY, maxX, maxY } = page.frame;
      expect(inPlan(page, maxX, maxY)[axis] - inPlan(next, minX, minY)[axis]).toBeCloseTo(TILE_OVERLAP * 50);
      expect(marksOn(page).filter((mark) => marksOn(next).includes(mark))).toHaveLength(2);
    }
  });
});

test('too many pages or pictures are refused before anything is drawn', () => {
  const drawFloor = jest.spyOn(drawing, 'drawFloor');
  const choices = { paper: { width: 100, height: 100 }, ratio: 50, isTiled: true };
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
  const [page] = pagesOf(draftOf([room(4000, 3000)], { ratio }, units));
  expect(captionsOf(page)).toEqual(expect.arrayContaining([scale, `${ruler} at 100% size`]));
});

test('the net area names the rooms that it leaves out', () => {
  const flat = room(4000, 3000);
  const polygon = boxCorners({ minX: 0, minY: 3100, maxX: 2000, maxY: 4600 }).map((at) => ({ ...at, bulge: 0 }));
  const balcony = { ...flat.rooms[0], id: 'zone', name: 'Balcony', kind: 'zone', excluded: true, polygon };
  const [page] = pagesOf(draftOf([gated(flat, { ...flat, rooms: [...flat.rooms, balcony] })]));
  expect(captionsOf(page)).toContain('Net area 12.00 m², without Balcony');
});

test('an uncalibrated underlay is never given a scale', () => {
  const choices = { ratio: 100, showsUnderlay: true };
  const bare = draftOf([{ ...EMPTY, underlay: UNDERLAY }], choices);
  expect(bare).toMatchObject({ summary: '1 page', cautions: [expect.stringContaining('not calibrated')] });
  expect(captionsOf(pagesOf(bare)[0])).toEqual(['Flat', 'Ground', 'Page 1 of 1', 'Not to scale']);
  const [traced] = pagesOf(draftOf([{ ...room(4000, 3000), underlay: UNDERLAY }], choices));
  expect(captionsOf(traced)).toEqual(expect.arrayContaining(['Scale 1:100', 'Underlay not to scale']));
});

test('an empty floor is left out with a word, and nothing at all is refused', () => {
  const upstairs = { ...room(4000, 3000), id: 'upstairs' };
  expect(draftOf([EMPTY, upstairs])).toMatchObject({ layouts: [{}], cautions: ['Leaves out 1 empty floor.'] });
  expect(draftOf([EMPTY, upstairs], { format: 'native', omittedFloorIds: ['upstairs'] }).plan.floors).toEqual([EMPTY]);
  expect(draftOf([upstairs], { omittedFloorIds: ['upstairs'] }).refusal).toBe('Choose at least one floor.');
  expect(draftOf([{ ...EMPTY, underlay: UNDERLAY }]).refusal).toContain('or include the underlay');
});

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
