/** plan.json as another program might write it: the required fields and no rooms. */

const STAMP = '2027-01-01T00:00:00.000Z';
const CELL_MM = 3000;

/** Rows get the ids `walls-0`, `walls-1` and so on, by which an opening names its wall. */
export interface FloorSource {
  name: string;
  walls?: object[];
  furniture?: object[];
  openings?: object[];
  rooms?: object[];
  measurements?: object[];
  notes?: object[];
}

export function minimalDocument(floor: FloorSource) {
  const rows = (key, defaults = {}) =>
    (floor[key] ?? []).map((row, index) => ({
      id: `${key}-${index}`,
      floorId: 'floor-0',
      hue: 220,
      ...defaults,
      ...row,
    }));
  return {
    schemaVersion: 1,
    id: 'plan-0',
    name: floor.name,
    createdAt: STAMP,
    modifiedAt: STAMP,
    floorIds: ['floor-0'],
    locked: false,
    floors: [{ id: 'floor-0', planId: 'plan-0', name: 'Ground', order: 0, underlayId: null }],
    walls: rows('walls'),
    furniture: rows('furniture', { label: '' }),
    rooms: rows('rooms'),
    openings: rows('openings'),
    measurements: rows('measurements'),
    notes: rows('notes'),
    underlays: [],
  };
}

export const segment = (x1, y1, x2, y2, thickness = 100, bulge = 0) => ({
  start: { x: x1, y: y1 },
  end: { x: x2, y: y2 },
  bulge,
  thickness,
});

/** A closed run of walls through the given centre-line corners. */
export function wallLoop(corners: [number, number][], thickness = 100) {
  return corners.map((corner, index) => segment(...corner, ...corners[(index + 1) % corners.length], thickness));
}

/** Four walls around a clear width and depth whose top left is the origin. */
export function roomWalls(width, depth, thickness = 100) {
  const [low, extra] = [-Math.ceil(thickness / 2), Math.floor(thickness / 2)];
  return wallLoop(
    [
      [low, low],
      [width + extra, low],
      [width + extra, depth + extra],
      [low, depth + extra],
    ],
    thickness,
  );
}

/** n × n rooms of 8.41 m², each with a sofa and a desk. */
export function gridFloor(n: number): FloorSource {
  const walls = [];
  const furniture = [];
  for (let i = 0; i < n; i += 1) {
    const [from, to] = [i * CELL_MM, (i + 1) * CELL_MM];
    for (let j = 0; j <= n; j += 1) {
      const line = j * CELL_MM;
      walls.push(segment(from, line, to, line), segment(line, from, line, to));
      if (j === n) continue;
      furniture.push(
        { catalogKey: 'sofa', x: from + 1500, y: line + 500, width: 2000, depth: 900, rotation: 0 },
        { catalogKey: 'desk', x: from + 1500, y: line + 2500, width: 1400, depth: 700, rotation: 0 },
      );
    }
  }
  return { name: `Grid ${n}`, walls, furniture };
}
