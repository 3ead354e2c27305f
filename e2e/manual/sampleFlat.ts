/** The flat in the manual's pictures. */
import { segment, type FloorSource } from '../../__tests__/support/planDocuments';

const opening = (wall: number, kind: string, offsetAlongWall: number, width: number, more = {}): object => ({
  wallId: `walls-${wall}`,
  swing: kind === 'door' ? 'left' : 'none',
  ...{ kind, offsetAlongWall, width, ...more },
});

const piece = (catalogKey: string, x: number, y: number, width: number, depth: number, rotation = 0): object => ({
  catalogKey,
  x,
  y,
  width,
  depth,
  rotation,
});

const room = (name: string, hue: number, [left, top, right, bottom]: number[], more = {}): object => ({
  name,
  hue,
  polygon: [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ],
  ...more,
});

export const SAMPLE_FLAT: FloorSource = {
  name: 'Corner flat',
  walls: [
    segment(0, 0, 11000, 0, 300),
    segment(11000, 0, 11000, 5000, 300, 900),
    segment(11000, 5000, 11000, 8000, 300),
    segment(11000, 8000, 0, 8000, 300),
    segment(0, 8000, 0, 0, 300),
    segment(4000, 0, 4000, 8000),
    segment(0, 4200, 4000, 4200),
    segment(5400, 0, 5400, 8000),
    segment(5400, 5000, 11000, 5000),
    segment(7800, 5000, 7800, 8000),
    segment(4000, 1700, 5400, 1700),
  ],
  openings: [
    opening(0, 'window', 2000, 1600),
    opening(0, 'window', 8000, 2200),
    opening(1, 'window', 2700, 2400),
    opening(2, 'window', 1500, 1200),
    opening(3, 'door', 6300, 950),
    opening(3, 'window', 9000, 1500),
    opening(3, 'window', 4400, 700),
    opening(4, 'door', 1900, 1500, { leaf: 'sliding' }),
    opening(5, 'door', 3500, 850, { swing: 'right' }),
    opening(5, 'door', 4850, 850),
    opening(7, 'door', 3500, 1400, { leaf: 'double', side: 'left' }),
    opening(7, 'door', 5600, 750, { side: 'left' }),
    opening(8, 'other', 3700, 1400),
    opening(10, 'door', 700, 700),
  ],
  rooms: [
    room('Living room', 36, [5450, 150, 10850, 4950]),
    room('Kitchen', 36, [7850, 5050, 10850, 7850]),
    room('Bedroom', 262, [150, 150, 3950, 4150]),
    room('Office', 232, [150, 4250, 3950, 7850]),
    room('Bathroom', 186, [5450, 5050, 7750, 7850]),
    room('WC', 186, [4050, 150, 5350, 1650]),
    room('Hall', 212, [4050, 1750, 5350, 7850]),
    room('Balcony', 128, [-1700, 4500, -150, 7800], { kind: 'zone', use: 'outdoor' }),
  ],
  furniture: [
    piece('double-bed', 1210, 2000, 1680, 2120, 270),
    piece('nightstand', 360, 880, 480, 420, 270),
    piece('nightstand', 360, 3120, 480, 420, 270),
    piece('wardrobe', 3650, 1150, 2000, 600, 90),
    piece('single-bed', 3465, 6795, 970, 2110, 180),
    piece('desk', 1500, 4550, 1400, 600),
    piece('office-chair', 1500, 5200, 680, 680, 180),
    piece('toilet', 4700, 500, 400, 700),
    piece('rug', 7300, 1900, 2300, 1600),
    piece('sofa', 7300, 600, 2100, 900),
    piece('coffee-table', 7300, 1850, 1100, 600),
    piece('armchair', 9100, 1600, 914, 965, 100),
    piece('round-dining-table', 10200, 3200, 1200, 1200),
    piece('tv-stand', 7200, 4740, 1600, 420, 180),
    piece('potted-plant', 10400, 600, 600, 600),
    piece('bath', 6900, 7500, 1700, 700, 180),
    piece('vanity-unit', 7510, 6400, 800, 480, 90),
    piece('washing-machine', 7450, 5400, 600, 600, 90),
    piece('kitchen-run', 9350, 7550, 3000, 600, 180),
    piece('fridge', 8175, 5900, 600, 650, 270),
    piece('bistro-table', -1300, 5500, 700, 700, 90),
  ],
  measurements: [{ a: { x: -150, y: 8600 }, b: { x: 11150, y: 8600 } }],
};
