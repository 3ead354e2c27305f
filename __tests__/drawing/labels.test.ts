import { readdirSync } from 'node:fs';

import { drawFloor, floorBounds } from '@/core/drawing/drawFloor';
import { layOutLabels } from '@/core/drawing/labels/layout';
import { PAPER } from '@/core/drawing/palette';
import { admitPlan } from '@/core/formats/admitPlan';
import { readPlanJson } from '@/core/formats/planJson';
import { swingsNear } from '@/core/furniture/fit/obstacles';
import { pieceBox, pieceSolids } from '@/core/furniture/footprint';
import {
  boxCentre,
  boxCorners,
  boxesTouch,
  boxHeight,
  boxOf,
  boxWidth,
  growBox,
  pathTouchesBox,
} from '@/core/geometry/box';
import { anyOverlap } from '@/core/geometry/convex';
import { curveMiddle, pointAlong, curveLength } from '@/core/geometry/curve';
import { figureBetween, withFigure } from '@/core/plan/measured/figures';
import { roomHolds, sidesOf } from '@/core/plan/rooms/shape';
import { wallBody } from '@/core/plan/walls/bodies';
import { faceLength, faceNear } from '@/core/plan/walls/faces';
import { markBoxes } from '@/core/tools/marks';
import { marksWith, tapWith } from '@/core/tools/registry';

import { SAMPLE_FLAT } from '../../e2e/manual/sampleFlat';
import { contextOf, floorWithWalls } from '../support/drawn';
import { furnished, piece, room, selected } from '../support/furnished';
import { minimalDocument, segment, wallLoop } from '../support/planDocuments';
import { hasShared, readSharedJson, sharedPath } from '../support/shared';

const opened = (source) => admitPlan(readPlanJson(JSON.stringify(minimalDocument(source)))).floors[0];
const viewOf = (floor, mmPerPx, more = {}) => ({
  palette: PAPER,
  units: 'metric',
  mmPerPx,
  window: floorBounds(floor),
  ...more,
});
const texts = (floor, mmPerPx = 10, more = {}) =>
  drawFloor(floor, viewOf(floor, mmPerPx, more)).labels.map(({ text }) => text);
const annotationsOf = (floor, mmPerPx, more = {}) => layOutLabels(floor, viewOf(floor, mmPerPx, more)).annotations;
const named = (floor, name) => ({ ...floor, rooms: floor.rooms.map((each) => ({ ...each, name })) });
const loop = (...flat) => floorWithWalls(wallLoop(flat.flatMap((x, i) => (i % 2 ? [] : [[x, flat[i + 1]]]))));

function dimensionStrokes(floor, mmPerPx) {
  const { d } = drawFloor(floor, viewOf(floor, mmPerPx)).shapes.find(({ paint }) => paint === PAPER.dimensionInk);
  const pointOf = (text) => text.split(' ').map(Number);
  return d
    .split('M')
    .slice(1)
    .map((stroke) =>
      stroke
        .split('L')
        .map(pointOf)
        .map(([x, y]) => ({ x, y })),
    );
}

/** The words of each pair that overlaps. */
function overlapsIn(floor, view) {
  const { annotations, markup } = layOutLabels(floor, view);
  const marks = (view.marks ?? []).map((box) => ({ frame: boxCorners(box), labels: [{ text: 'a mark' }] }));
  const all = [...annotations, ...markup.values(), ...marks];
  return all.flatMap((a, i) =>
    all
      .slice(0, i)
      .filter((b) => anyOverlap([a.frame], [b.frame]))
      .map((b) => `${a.labels[0].text} on ${b.labels[0].text}`),
  );
}

const FLAT = opened({
  ...SAMPLE_FLAT,
  measurements: [
    { a: { x: 150, y: 4250 }, b: { x: 3950, y: 7850 } },
    { a: { x: 150, y: 7850 }, b: { x: 3950, y: 4250 } },
  ],
  notes: [
    { kind: 'text', points: [{ x: 4700, y: 1000 }], text: 'Damp behind the cistern, ask the agent about the pipe' },
    { kind: 'text', points: [{ x: 8000, y: 2600 }], text: 'Oak floor' },
    { kind: 'text', points: [{ x: 8100, y: 2700 }], text: 'New in the spring' },
  ],
});

describe('nothing overlaps', () => {
  const files = hasShared ? readdirSync(sharedPath('floors')) : [];
  for (const file of files) {
    test(`on ${file}, fitted to a phone, to a tablet and closer`, () => {
      const floor = opened({ ...readSharedJson('floors', file), rooms: [] });
      const size = Math.max(boxWidth(floorBounds(floor)), boxHeight(floorBounds(floor)));
      for (const px of [340, 800, 2000]) {
        expect(overlapsIn(floor, viewOf(floor, size / px, { overall: true }))).toEqual([]);
        expect(annotationsOf(floor, size / px).some(({ roomId }) => roomId)).toBe(floor.rooms.length > 0);
      }
    });
  }

  test.each([7, 15, 36])('on a furnished flat at %i mm a pixel, whichever piece is selected', (mmPerPx) => {
    const sight = { view: growBox(floorBounds(FLAT), 60 * mmPerPx), covered: boxOf([{ x: 1e5, y: 1e5 }]) };
    for (const each of FLAT.furniture) {
      const marks = marksWith('select', contextOf(FLAT, { selection: selected(each), mmPerPx, sight }));
      expect(overlapsIn(FLAT, viewOf(FLAT, mmPerPx, { marks: markBoxes(marks, mmPerPx) }))).toEqual([]);
      const tags = markBoxes(
        marks.filter(({ kind }) => kind === 'tag'),
        mmPerPx,
      );
      expect(anyOverlap(tags.map(boxCorners), pieceSolids(each))).toBe(false);
    }
  });
});

test('a rectangle states each size once: on lines, or in a small one under its name', () => {
  expect(texts(room(4000, 3000))).toEqual(['Room 1', '12.00 m²', '4.00 m', '3.00 m']);
  expect(texts(room(2400, 2150), 25)).toEqual(['Room 1', '2.40 × 2.15 m', '5.16 m²']);
  expect(texts(room(4000, 900), 5)).toEqual(['Room 1', '3.60 m²', '4.00 m', '0.90 m']);
});

test('zoomed out, a name outlasts the lengths and the area', () => {
  expect(texts(named(room(4000, 3000), 'Kitchen'), 70)).toEqual(['Kitchen', '12.00 m²']);
  expect(texts(named(room(4000, 1600), 'Kitchen'), 100)).toEqual(['Kitchen']);
});

test('a long name wraps or shrinks, and is cut only where neither fits', () => {
  expect(texts(named(room(1500, 1500), 'Guest bathroom'), 20)).toEqual([
    'Guest',
    'bathroom',
    '1.50 × 1.50 m',
    '2.25 m²',
  ]);
  expect(texts(named(room(2000, 1500), 'W'.repeat(60)), 20)[0]).toMatch(/^W{9,}…$/);
});

test('walls that enclose nothing show their inside faces', () => {
  expect(texts(floorWithWalls([segment(0, 0, 4050, 0), segment(4050, 0, 4050, 3050)]))).toEqual(['4.00 m', '3.00 m']);
});

test.each([3, 8, 20, 45])('at %i mm a pixel, labels lie inside a U-shaped room and upright', (mmPerPx) => {
  const floor = loop(0, 0, 2500, 0, 2500, 5000, 6000, 5000, 6000, 0, 8000, 900, 8000, 7000, 0, 7000);
  const annotations = annotationsOf(floor, mmPerPx);
  expect(annotations[0].labels.at(-1).text).toMatch(/m²/);
  expect(annotations.flatMap(({ frame }) => frame).every((corner) => roomHolds(floor.rooms[0], corner))).toBe(true);
  expect(annotations.flatMap(({ labels }) => labels).every(({ angle }) => Math.abs(angle) < 91)).toBe(true);
});

test.each([0, 180])('a line takes the wall that has no furniture along it, at %i°', (rotation) => {
  const sofa = piece('sofa', { x: 2000, y: rotation ? 2550 : 450, width: 3000, depth: 900, rotation });
  const strokes = dimensionStrokes(furnished(room(4000, 3000), sofa), 10);
  expect(strokes.filter((stroke) => pathTouchesBox(stroke, pieceBox(sofa)))).toEqual([]);
  expect(strokes.some((stroke) => boxWidth(boxOf(stroke)) > 1000)).toBe(true);
});

test.each([7, 15])('at %i mm a pixel, no line of a flat crosses a door’s swing or a title', (mmPerPx) => {
  const titles = annotationsOf(FLAT, mmPerPx).filter(({ roomId }) => roomId);
  const shunned = [...swingsNear(FLAT, floorBounds(FLAT)), ...titles.map(({ frame }) => frame)];
  const lines = dimensionStrokes(FLAT, mmPerPx).filter((stroke) => stroke.length === 2);
  expect(lines.length).toBeGreaterThan(10);
  expect(lines.filter((stroke) => anyOverlap([stroke], shunned))).toEqual([]);
});

test.each([8, 20, 30])('at %i mm a pixel, no length sits on a piece and the title spares a small one', (mmPerPx) => {
  const bed = piece('double-bed', { x: 1600, y: 650, width: 3200, depth: 1300 });
  const table = piece('nightstand', { x: 1600, y: 1510 });
  const floor = furnished(room(3200, 3000), bed, table, { ...bed, id: 'other', y: 2370, depth: 1260 });
  const [title, ...lengths] = annotationsOf(floor, mmPerPx);
  expect([title.labels[0].text, boxesTouch(title.box, pieceBox(table))]).toEqual(['Room 1', false]);
  expect(lengths.filter(({ box }) => floor.furniture.some((each) => boxesTouch(box, pieceBox(each))))).toEqual([]);
});

test('a wall-to-wall rug leaves a room its lengths', () => {
  const floor = furnished(room(4000, 3000), piece('rug', { x: 2000, y: 1500, width: 4000, depth: 3000 }));
  expect(texts(floor)).toEqual(['Room 1', '12.00 m²', '4.00 m', '3.00 m']);
});

test('on paper at 1:100, names are whole and off a diagonal, and notes are whole and off the walls', () => {
  const { annotations, markup } = layOutLabels(FLAT, viewOf(FLAT, 22.5, { isPrint: true }));
  const wordsOf = ({ labels }) => labels.map(({ text }) => text).join(' ');
  for (const { id, name } of FLAT.rooms) {
    const title = annotations.find(({ roomId }) => roomId === id);
    expect(wordsOf(title)).toContain(name);
    expect(FLAT.measurements.some(({ a, b }) => pathTouchesBox([a, b], title.box))).toBe(false);
  }
  for (const note of FLAT.notes) {
    expect(wordsOf(markup.get(note))).toBe(note.text);
    expect(anyOverlap([markup.get(note).frame], FLAT.walls.filter(({ bulge }) => !bulge).map(wallBody))).toBe(false);
  }
});

test('dimensions, furniture, notes and colour can each be switched off, and the overall size on', () => {
  const drawn = (more) => drawFloor(FLAT, viewOf(FLAT, 15, more));
  const words = (more) =>
    drawn(more)
      .labels.map(({ text }) => text)
      .join('|');
  expect([words({}), words({ shows: { dimensions: false } })].map((text) => / m(\||$)/.test(text))).toEqual([
    true,
    false,
  ]);
  expect([words({}), words({ shows: { notes: false } })].map((text) => text.includes('Oak'))).toEqual([true, false]);
  expect(drawn({ shows: { furniture: false } })).toEqual(drawFloor({ ...FLAT, furniture: [] }, viewOf(FLAT, 15)));
  const { shapes, labels } = drawn({ shows: { colour: false } });
  const inks = [...shapes.flatMap(({ paint }) => [paint.fill, paint.stroke]), ...labels.map(({ color }) => color)];
  expect(inks.filter((ink) => ink && !/^#(..)\1\1$/.test(ink))).toEqual([]);
  expect(texts(room(4000, 3000), 10, { overall: true }).slice(-2)).toEqual(['4.20 m', '3.20 m']);
});

test('the floor runs through a doorway, and not through a window', () => {
  const bare = room(4000, 3000);
  const floorUnder = (kind) => {
    const floor = { ...bare, openings: [{ ...FLAT.openings[0], wallId: 'wall-0', kind }] };
    return drawFloor(floor, viewOf(floor, 10)).shapes.find(({ paint }) => paint === PAPER.roomInk(bare.rooms[0].hue)).d;
  };
  expect(['door', 'window'].map((kind) => floorUnder(kind).includes(' -100'))).toEqual([true, false]);
});

test('a tap on the label of a narrow room selects the room', () => {
  const floor = room(500, 4000);
  const [{ box }] = annotationsOf(floor, 25);
  const at = { x: box.minX + 25, y: boxCentre(box).y };
  expect(tapWith('select', at, contextOf(floor, { mmPerPx: 25 })).selection).toMatchObject({ kind: 'room' });
});

test('every side of a small room can be tapped to type its length', () => {
  const floor = loop(0, 0, 2000, 0, 2000, 900, 1200, 900, 1200, 1800, 0, 1800);
  const context = contextOf(floor, { mmPerPx: 25 });
  for (const side of sidesOf(floor.rooms[0])) {
    for (const at of [curveMiddle(side), pointAlong(side, curveLength(side) / 2, 50)]) {
      const { ids, near } = tapWith('select', at, context).selection;
      expect(
        faceLength(
          faceNear(
            floor,
            floor.walls.find(({ id }) => id === ids[0]),
            near,
          ),
        ),
      ).toBe(faceLength(side));
    }
  }
});

describe('a measured length', () => {
  const bare = room(4000, 3000);
  const taped = (mm) => withFigure(bare, figureBetween({ x: 0, y: 3000 }, { x: 4000, y: 3000 }, mm));
  const looks = (floor, mmPerPx) =>
    Object.fromEntries(
      drawFloor(floor, viewOf(floor, mmPerPx)).labels.map(({ text, bold, color }) => [text, [bold, color]]),
    );

  test('looks different from a rough one, whichever side of a rectangle it was taken on', () => {
    expect(looks(taped(4000), 10)).toMatchObject({ '4.00 m': [true, PAPER.text], '3.00 m': [false, PAPER.faintText] });
  });

  test('across a room shows while that room is selected', () => {
    const floor = withFigure(bare, figureBetween({ x: 0, y: 0 }, { x: 4000, y: 3000 }, 5000, 'diagonal'));
    const tags = (selection) => marksWith('select', contextOf(floor, { selection })).flatMap(({ text }) => text ?? []);
    expect([tags(null), tags({ kind: 'room', ids: [floor.rooms[0].id] })]).toEqual([[], ['5.00 m']]);
  });

  test('looks rough once it is overruled, and the tag that says so covers no words', () => {
    const floor = taped(4100);
    expect(looks(floor, 10)['4.00 m']).toEqual([false, PAPER.faintText]);
    const marks = markBoxes(marksWith('select', contextOf(floor, { mmPerPx: 30 })), 30);
    expect([marks.length, overlapsIn(floor, viewOf(floor, 30, { marks }))]).toEqual([1, []]);
  });
});

test('outside lengths run round a building, and a tap on one is a tap on the outside face', () => {
  const floor = room(4000, 3000);
  expect(texts(floor, 10, { outside: true }).slice(4).sort()).toEqual(['3.20 m', '3.20 m', '4.20 m', '4.20 m']);
  const at = { x: 2000, y: -230 };
  const { selection, focus } = tapWith(
    'select',
    at,
    contextOf(floor, { mmPerPx: 10, options: { measureOutside: true } }),
  );
  expect([focus, selection.ids, faceLength(faceNear(floor, floor.walls[0], selection.near))]).toEqual([
    'length',
    ['wall-0'],
    4200,
  ]);
});
