/** The 3D View's model, probed with rays, and its renderer on a context like expo-gl's. */
import { DoubleSide, Mesh, MeshBasicMaterial, Raycaster, Vector3 } from 'three';

import { prismGeometry } from '@/components/viewer/prismGeometry';
import { floorSolids, type Prism } from '@/core/drawing/floorSolids';
import { readPlanFile } from '@/core/formats/planFile';

import { EMPTY, furnished, piece, room, withOpenings } from '../support/furnished';
import { minimalDocument, wallLoop } from '../support/planDocuments';
import { zipOf } from '../support/plans';

// The package's CommonJS entry is this file behind a deprecation warning.
jest.mock('three', () => jest.requireActual('../../node_modules/three/build/three.module.js'));

const BOW_ROOM = {
  name: 'Flat',
  walls: wallLoop([
    [0, 0],
    [4000, 0],
    [4000, 3000],
    [0, 3000],
  ]).map((wall, i) => (i === 0 ? { ...wall, bulge: 1000 } : wall)),
  openings: [
    { wallId: 'walls-0', kind: 'window', offsetAlongWall: 2300, width: 1000, swing: 'none' },
    { wallId: 'walls-2', kind: 'door', offsetAlongWall: 1000, width: 900, swing: 'left', height: 2100 },
  ],
  furniture: [{ catalogKey: 'sofa', x: 1500, y: 1500, width: 2000, depth: 900, height: 830, rotation: 0 }],
};

let prisms: Prism[];

beforeEach(async () => {
  const { plan } = await readPlanFile(await zipOf({ 'plan.json': JSON.stringify(minimalDocument(BOW_ROOM)) }));
  prisms = floorSolids(plan.floors[0]);
});

/** Where a ray first meets anything but glass. Points are the plan's x, the height, and the plan's y. */
function hit(from: number[], towards: number[]) {
  const solid = prismGeometry(prisms.filter(({ part }) => part !== 'pane'));
  const ray = new Raycaster(new Vector3(...from), new Vector3(...towards));
  return ray.intersectObject(new Mesh(solid, new MeshBasicMaterial({ side: DoubleSide })))[0]?.point;
}

test.each([
  ['a straight wall', 4000, 1500, 2400],
  ['a corner', 4030, 3020, 2400],
  ['the curved wall', 2000, -1000, 2400],
  ['the floor of the bow', 2000, -800, 0],
  ['the sofa', 1500, 1400, 830],
])('the top of %s', (_name, x, y, height) => {
  expect(hit([x, 5000, y], [0, -1, 0]).y).toBeCloseTo(height);
});

test('a door is open from the floor to its head, and a window from its sill', () => {
  const heights = [10, 890, 910, 2090, 2110, 2390];
  const openAt = (x: number, way: number) =>
    heights.filter((height) => !hit([x, height, way > 0 ? 2500 : 0], [0, 0, way]));
  expect([2540, 2560, 3440, 3460].map((x) => openAt(x, 1).length)).toEqual([0, 4, 4, 0]);
  expect(openAt(3000, 1)).toEqual([10, 890, 910, 2090]);
  expect(openAt(2000, -1)).toEqual([910, 2090]);
  expect(openAt(1000, -1)).toEqual([]);
});

describe('is not misleading about', () => {
  const model = (floor) => (prisms = floorSolids(floor));
  const topAt = (x: number, y: number) => Math.round(hit([x, 9000, y], [0, -1, 0])?.y ?? 0);

  test('typed heights', () => {
    const walls = withOpenings(
      { ...room(4000, 3000), ceilingHeight: 3000 },
      { kind: 'window', at: 2000, sill: 400, height: 2000 },
    );
    model(furnished(walls, piece('wall-shelf', { x: 500, y: 120, height: 40, elevation: 1800 })));
    expect([topAt(4050, 1500), topAt(500, 120)]).toEqual([3000, 1840]);
    expect([390, 410, 2390, 2410].map((height) => !hit([2000, height, 500], [0, 0, -1]))).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });

  test.each([
    ['straight-stairs', [0, 1500, 0, 0, 0, -1500]],
    ['l-stairs', [-650, 1200, -650, 0, -650, -900, 900, -900]],
    ['u-stairs', [-500, 1100, -500, 0, 0, -900, 500, 0, 500, 1100]],
    ['spiral-stairs', [-100, 500, -500, 0, 0, -500, 500, 0]],
  ])('%s, which climb', (key, route) => {
    model(furnished(EMPTY, piece(key)));
    const tops = route.flatMap((x, i) => (i % 2 ? [] : topAt(x, route[i + 1])));
    expect(tops[0]).toBeLessThanOrEqual(400);
    expect(tops.slice(1).filter((top, i) => top <= tops[i])).toEqual([]);
  });

  test('a Stairs opening, which has its first steps', () => {
    model(withOpenings(room(4000, 3000), { kind: 'stairs', at: 2000 }));
    expect([100, 900, 1100].map((y) => topAt(2000, y))).toEqual([180, 720, 0]);
  });

  test('open curtains and an open wall bed', () => {
    model(
      furnished(EMPTY, piece('curtains', { width: 2000 }), piece('wall-bed', { x: 5000, depth: 2150, height: 2200 })),
    );
    expect([-900, 0, 900].map((x) => !hit([x, 1500, 1000], [0, 0, -1]))).toEqual([false, true, false]);
    expect([topAt(5000, -900), topAt(5000, 500)]).toEqual([2200, 550]);
  });
});

test('the renderer draws with no canvas, and without what Hermes lacks', () => {
  jest.requireActual('../support/hermes');
  const { FloorStage } = jest.requireActual('@/components/viewer/floorStage');
  const calls: string[] = [];
  const answers = {
    getParameter: (name) => (name === 'VERSION' ? 'OpenGL ES 3.0' : /BOX|VIEWPORT/.test(name) ? [0, 0, 800, 600] : 16),
    getProgramParameter: (_program, name) => (name === 'LINK_STATUS' ? true : 0),
    getProgramInfoLog: () => '',
    getShaderInfoLog: () => '',
    getShaderPrecisionFormat: () => ({ precision: 23 }),
    getExtension: () => null,
  };
  const method =
    (name: string) =>
    (...values) => (calls.push(name), name in answers ? answers[name](...values) : {});
  const gl = new Proxy(
    { drawingBufferWidth: 800, drawingBufferHeight: 600 },
    { get: (own, name: string) => own[name] ?? (/^[A-Z]/.test(name) ? name : method(name)) },
  );

  const close = new FloorStage(prisms).showOn(gl, { width: 400, height: 300 });
  expect(calls.filter((name) => /^(drawEl|endFrame)/.test(name))).toEqual([
    ...Array(3).fill('drawElements'),
    'endFrameEXP',
  ]);
  close();
  const count = (wanted: string) => calls.filter((name) => name === wanted).length;
  expect(count('deleteBuffer')).toBe(count('createBuffer'));
});
