import { drawFloor, floorBounds } from '@/core/drawing/drawFloor';
import { annotationsIn } from '@/core/drawing/drawRooms';
import { PAPER } from '@/core/drawing/palette';
import { pieceBox } from '@/core/furniture/footprint';
import { boxesTouch, boxOf, boxWidth, growBox } from '@/core/geometry/box';
import { roomHolds } from '@/core/plan/rooms/shape';

import { floorWithWalls } from '../support/drawn';
import { furnished, piece, room } from '../support/furnished';
import { segment, wallLoop } from '../support/planDocuments';

const viewOf = (floor, mmPerPx) => ({ palette: PAPER, units: 'metric', mmPerPx, window: floorBounds(floor) });
const texts = (floor) =>
  drawFloor(floor, viewOf(floor, 10))
    .labels.map(({ text }) => text)
    .sort();

test('a room shows its name, area and clear sides', () => {
  const floor = floorWithWalls(
    wallLoop([
      [0, 0],
      [4100, 0],
      [4100, 3100],
      [0, 3100],
    ]),
  );
  expect(texts(floor)).toEqual(['12.00 m²', '3.00 m', '3.00 m', '4.00 m', '4.00 m', 'Room 1']);
});

test('walls that enclose nothing show their inside faces', () => {
  expect(texts(floorWithWalls([segment(0, 0, 4050, 0), segment(4050, 0, 4050, 3050)]))).toEqual(['3.00 m', '4.00 m']);
});

test.each([3, 8, 20, 45])('at %i mm a pixel, labels lie inside a U-shaped room, apart and upright', (mmPerPx) => {
  const floor = floorWithWalls(
    wallLoop([
      [0, 0],
      [2500, 0],
      [2500, 5000],
      [6000, 5000],
      [6000, 0],
      [8000, 900],
      [8000, 7000],
      [0, 7000],
    ]),
  );
  const annotations = annotationsIn(floor, viewOf(floor, mmPerPx));
  expect(annotations[0].labels.at(-1).text).toMatch(/m²/);
  for (const [i, { labels, box }] of annotations.entries()) {
    expect(labels.every(({ at, angle }) => roomHolds(floor.rooms[0], at) && Math.abs(angle) < 91)).toBe(true);
    expect(annotations.slice(0, i).some((other) => boxesTouch(box, other.box))).toBe(false);
  }
});

test.each([0, 180])(
  'a length gives way to furniture along its wall when the opposite wall shows it, at %i°',
  (rotation) => {
    const bare = room(4000, 3000);
    const sofa = piece('sofa', { x: 2000, y: rotation ? 2550 : 450, width: 3900, depth: 900, rotation });
    expect(texts(bare).filter((text) => text === '4.00 m')).toHaveLength(2);
    const floor = furnished(bare, sofa);
    const lengths = annotationsIn(floor, viewOf(floor, 10)).filter(({ labels }) => labels[0].text === '4.00 m');
    expect(lengths.map(({ isCrowded }) => isCrowded)).toEqual([false]);
  },
);

test.each([8, 20, 30])('at %i mm a pixel, no length sits on a piece and the title spares a small one', (mmPerPx) => {
  const bed = piece('double-bed', { x: 1600, y: 650, width: 3200, depth: 1300 });
  const table = piece('nightstand', { x: 1600, y: 1510 });
  const floor = furnished(room(3200, 3000), bed, table, { ...bed, id: 'other', y: 2370, depth: 1260 });
  const [title, ...lengths] = annotationsIn(floor, viewOf(floor, mmPerPx));
  expect([title.labels[0].text, boxesTouch(title.box, pieceBox(table))]).toEqual(['Room 1', false]);
  expect(lengths.filter(({ box }) => floor.furniture.some((each) => boxesTouch(box, pieceBox(each))))).toEqual([]);
});

test('a wall-to-wall rug leaves a room its lengths', () => {
  const floor = furnished(room(4000, 3000), piece('rug', { x: 2000, y: 1500, width: 4000, depth: 3000 }));
  expect(texts(floor)).toEqual(['12.00 m²', '3.00 m', '4.00 m', 'Room 1']);
});

test('no dimension line runs through a narrow room’s title', () => {
  const floor = room(6000, 800);
  const [{ box }] = annotationsIn(floor, viewOf(floor, 20));
  const { d } = drawFloor(floor, viewOf(floor, 20)).shapes.find(({ paint }) => paint === PAPER.dimensionInk);
  const strokes = d
    .split('M')
    .slice(1)
    .map((stroke) => stroke.split('L').map((point) => point.split(' ').map(Number)));
  const boxes = strokes.map((points) => boxOf(points.map(([x, y]) => ({ x, y }))));
  expect(boxes.some((stroke) => boxWidth(stroke) > 1000)).toBe(true);
  expect(boxes.filter((stroke) => boxesTouch(stroke, growBox(box, -1)))).toEqual([]);
});
