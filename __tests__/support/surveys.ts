/**
 * A surveyed flat, a two-storey house and a house of 19 rooms, from wall coordinates. Each is a plan.json: give it to
 * `planOf` in Jest (surveyPlans.ts), or as the overrides of `openFloor` in a browser.
 */
import { minimalDocument, segment, wallLoop } from './planDocuments';

const box = (left, top, right, bottom) => [
  [left, top],
  [right, top],
  [right, bottom],
  [left, bottom],
];

/** Walls whose inside faces run clockwise through these corners. */
function wallsAround(corners, thickness) {
  const outward = ([x1, y1], [x2, y2]) => [y2 - y1, x1 - x2].map((part) => part / Math.hypot(x2 - x1, y2 - y1));
  const mitred = corners.map((corner, i) => {
    const [a, b] = [outward(corners.at(i - 1), corner), outward(corner, corners[(i + 1) % corners.length])];
    const reach = thickness / 2 / (1 + a[0] * b[0] + a[1] * b[1]);
    return corner.map((part, axis) => Math.round(part + (a[axis] + b[axis]) * reach));
  });
  return wallLoop(mitred, thickness);
}

/** Rooms are found from the walls, and take their names from these rough outlines. */
const room = (name, corners, more = {}) => ({ name, polygon: corners.map(([x, y]) => ({ x, y })), ...more });
const zone = (name, corners, use) => room(name, corners, { kind: 'zone', use });
const door = (wall, offsetAlongWall, width = 760, side = 'right') => ({
  wall,
  kind: 'door',
  offsetAlongWall,
  width,
  swing: 'left',
  side,
});
const pane = (wall, offsetAlongWall, width = 1200) => ({ wall, kind: 'window', offsetAlongWall, width });
const piece = (catalogKey, x, y, width, depth, rotation = 0) => ({ catalogKey, x, y, width, depth, rotation });

function documentOf(name, floors, more = {}) {
  const rows = (list) =>
    floors.flatMap((floor, level) =>
      (floor[list] ?? []).map(({ wall, ...row }, i) => ({
        id: `${list}-${level}-${i}`,
        ...(wall === undefined ? { floorId: `floor-${level}` } : { wallId: `walls-${level}-${wall}` }),
        ...row,
      })),
    );
  return {
    ...minimalDocument({ name }),
    floorIds: [],
    floors: floors.map((floor, order) => ({ id: `floor-${order}`, name: floor.name, order })),
    ...Object.fromEntries(['walls', 'rooms', 'openings', 'furniture', 'notes'].map((list) => [list, rows(list)])),
    ...more,
  };
}

// prettier-ignore
const FLAT_FACES = [
  [0, 0], [820, 0], [1350, -650], [2750, -650], [3280, 0], [4100, 0], [4100, 1420], [6880, 1420], [6880, 6880],
  [7022, 10_035], [3830, 9930], [680, 9930], [680, 10_530], [-820, 10_530], [-820, 9930], [-1220, 9930],
  [-1220, 6520], [0, 6520],
];

/** 68.04 m² indoors, and a balcony of 3.54 m². */
export const FLAT = documentOf('Elm Street flat', [
  {
    name: 'Ground',
    walls: [
      ...wallsAround(FLAT_FACES, 100),
      segment(-50, 4250, 6930, 4250),
      segment(2458, 4250, 2458, 9980, 116),
      segment(3773, 4250, 3773, 9980, 114),
      segment(-50, 6485, 2458, 6485, 70),
      segment(3773, 6830, 6930, 6830),
      // The chimney breast, and the boxed-in pipes.
      segment(175, 1400, 175, 2800, 350),
      segment(0, 4425, 300, 4425, 250),
    ],
    rooms: [
      room('Living room', box(0, 0, 6880, 4200)),
      room('Hall', box(2516, 4300, 3716, 9930)),
      room('Bathroom', box(0, 4300, 2400, 6450)),
      room('Bedroom', box(-1220, 6520, 2400, 9930)),
      room('Kitchen', box(3830, 4300, 6880, 6780)),
      room('Study', box(3830, 6880, 6880, 9930)),
      zone('Balcony', box(4200, 0, 6880, 1320), 'outdoor'),
    ],
    openings: [
      door(10, 713, 900),
      door(18, 3166, 760, 'left'),
      ...[1500, 3000].map((along) => door(19, along)),
      ...[1500, 3300].map((along) => door(20, along, 760, 'left')),
      door(6, 1500, 800),
      pane(2, 724),
      pane(7, 4200),
      pane(8, 1600),
      pane(15, 1750),
      pane(17, 1000, 600),
    ],
    furniture: [piece('sofa', 1450, 3700, 2100, 950, 180), piece('desk', 5600, 7260, 1400, 700)],
  },
]);

/** Outside faces of 40.2 × 28.4 ft. The back wall is a millimetre thicker, for the 0.3 mm that 8656 would drop. */
const houseWalls = (front) =>
  wallLoop([[76, 76], [12_177, 76], [12_177, 8580], ...front, [76, 8580]], 152).map((wall, i) =>
    i ? wall : { ...wall, thickness: 153 },
  );

/** 2,278.2 ft² of living area to the outside faces, a garage of 479.5 and a porch of 108.0. */
export const HOUSE = documentOf(
  'Maple Drive house',
  [
    {
      name: 'Ground floor',
      walls: [
        ...houseWalls([
          [8520, 8580],
          [8520, 9799],
          [3734, 9799],
          [3734, 8580],
        ]),
        segment(12_177, 76, 18_730, 76, 152),
        segment(18_730, 76, 18_730, 6721, 152),
        segment(18_730, 6721, 12_177, 6721, 153),
        segment(7000, 76, 7000, 4200, 114),
        segment(7000, 4200, 12_177, 4200, 114),
      ],
      rooms: [
        room('Living room', box(152, 152, 6900, 8500)),
        room('Kitchen', box(7100, 152, 12_100, 4100)),
        room('Garage', box(12_253, 152, 18_654, 6645), { use: 'garage' }),
        zone('Porch', box(3383, 9875, 8869, 11_704), 'outdoor'),
      ],
      openings: [door(4, 2400, 915), door(12, 1200), pane(0, 3500, 1800), pane(7, 4200, 1800)],
    },
    {
      name: 'Upper floor',
      walls: [...houseWalls([]), segment(76, 4200, 12_177, 4200, 114), segment(6000, 76, 6000, 4200, 114)],
      rooms: [
        room('Main bedroom', box(152, 152, 5900, 4100)),
        room('Bedroom', box(6100, 152, 12_100, 4100)),
        room('Landing', box(152, 4300, 12_100, 8500)),
        zone('Open to below', box(4600, 6370, 7648, 8504), 'openToBelow'),
      ],
      openings: [door(4, 5000, 760, 'left'), door(4, 7000, 760, 'left'), pane(0, 3000), pane(0, 9000)],
    },
  ],
  { headline: 'outside' },
);

/** Three rows, each a depth and its rooms' names and widths, between centre lines. */
const MANOR_ROWS = [
  [
    4600,
    {
      'Principal bedroom suite': 4800,
      'Walk-in dressing room': 2200,
      'Principal en-suite bathroom': 2400,
      'Guest bedroom with garden view': 4400,
      'Guest bathroom': 1700,
      'Children’s bedroom and playroom': 4500,
    },
  ],
  [
    1500,
    {
      'Linen cupboard': 1500,
      'Central gallery and staircase hall': 14_000,
      'Downstairs cloakroom': 1900,
      'Boiler and plant room': 2600,
    },
  ],
  [
    5400,
    {
      'Formal drawing room': 3900,
      'Library and home office': 2600,
      'Entrance vestibule': 1700,
      'Dining room': 2700,
      'Kitchen and breakfast room': 3200,
      'Butler’s pantry': 1300,
      'Laundry and utility room': 1700,
      'Boot room': 1300,
      'Temperature-controlled wine store': 1600,
    },
  ],
];

function manorFloor() {
  const [walls, rooms] = [wallLoop(box(0, 0, 20_000, 11_500), 300), []];
  let top = 0;
  for (const [depth, widths] of MANOR_ROWS) {
    if (top) walls.push(segment(0, top, 20_000, top));
    let left = 0;
    for (const [name, width] of Object.entries(widths)) {
      if (left) walls.push(segment(left, top, left, top + depth));
      rooms.push(room(name, box(left, top, left + width, top + depth)));
      left += width;
    }
    top += depth;
  }
  const notes = [
    { kind: 'text', text: 'Damp behind the radiator, to be checked by the surveyor', points: [{ x: 11_600, y: 3600 }] },
  ];
  const furniture = [piece('sofa', 1900, 10_800, 2100, 950, 180), piece('desk', 5200, 10_950, 1400, 700, 180)];
  return {
    name: 'Ground',
    walls,
    rooms,
    notes,
    furniture,
    openings: [door(2, 12_650, 900), door(4, 3600), pane(0, 2400)],
  };
}

/** 20 m long, with 19 rooms that have long names. */
export const MANOR = documentOf('The Old Rectory', [manorFloor()]);
