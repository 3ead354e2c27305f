import { drawFloor, floorBounds } from '@/core/drawing/drawFloor';
import { annotationsIn } from '@/core/drawing/drawRooms';
import { PAPER } from '@/core/drawing/palette';
import { boxesTouch } from '@/core/geometry/box';
import { roomHolds } from '@/core/plan/roomShape';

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
