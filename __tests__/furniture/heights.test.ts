/** "Does it fit?" in three dimensions. */
import { drawFloor, floorBounds } from '@/core/drawing/drawFloor';
import { PAPER } from '@/core/drawing/palette';
import { readPlanJson, writePlanJson } from '@/core/formats/planJson';
import { withNewIds } from '@/core/formats/withNewIds';
import { CATALOG } from '@/core/furniture/catalog/entries';
import { withPreset } from '@/core/furniture/catalog/usualSizes';
import { pinchesBesideGaps } from '@/core/furniture/fit/clearance';
import { clashingIn } from '@/core/furniture/fit/collisions';
import { undersideOf } from '@/core/furniture/fit/elevation';
import { warningsOf } from '@/core/furniture/fit/faults';
import { gapsOf } from '@/core/furniture/fit/gaps';
import { blankPlan } from '@/core/plan/blank';
import { placePiece } from '@/core/tools/furniture/addPieces';
import { furnitureSelectable } from '@/core/tools/furniture/selectable';

import { contextOf, gated } from '../support/drawn';
import {
  dragged,
  EMPTY,
  furnished,
  gapsIn,
  piece,
  room,
  selected,
  template,
  verdictIn,
  walled,
  withOpenings,
} from '../support/furnished';

const ROOM = room(5000, 4000);
const VIEW = { minX: -500, minY: -500, maxX: 5500, maxY: 4500 };
const sized =
  (key, width, depth, height) =>
  (x, y, more = {}) =>
    piece(key, { width, depth, height, x, y, ...more });
const wallUnit = sized('wall-unit', 800, 320, 720);
const baseUnit = sized('base-unit', 600, 600, 900);
const wardrobe = sized('wardrobe', 1500, 600, 2100);
const sideboard = sized('sideboard', 1600, 450, 800);
const sofa = sized('sofa', 2100, 900, 850);
const desk = sized('desk', 1400, 600, 740);
const chair = sized('office-chair', 680, 680, 1100);
const table = sized('dining-table', 1830, 910, 750);
const box = sized('plain-rectangle', 400, 400, 750);
const WINDOW = { kind: 'window', at: 2500, width: 1200 };
const verdict = (floor, ...pieces) => {
  const after = furnished(floor, ...pieces);
  return verdictIn(after);
};
const tapped = (floor, key) => gated(floor, placePiece(contextOf(floor), template(key), VIEW).floor);
const tagsOf = (floor) =>
  furnitureSelectable
    .grips(selected(floor.furniture[0]), contextOf(floor))
    .flatMap(({ mark }) => (mark.kind === 'tag' ? `${mark.tone} ${mark.text}` : []));

describe('a wall unit', () => {
  test.each([
    ['a fridge', ROOM, [sized('fridge', 600, 650, 1850)(3000, 325)], 'runs into Fridge by 20.0 cm'],
    ['a tall unit', ROOM, [sized('larder', 600, 600, 2150)(2100, 300)], 'runs into Tall unit by 30.0 cm'],
    ['a window', withOpenings(ROOM, WINDOW), [], 'hangs across 80.0 cm of a window'],
    ['a doorway', withOpenings(ROOM, { at: 3000, side: 'left' }), [], 'hangs across 35.0 cm of a doorway'],
  ])('doesn’t fit through %s', (_, floor, others, why) =>
    expect(verdict(floor, wallUnit(2500, 160), ...others)).toBe(`danger: Wall unit ${why}`),
  );

  test('fits over a base unit, or over the fridge once it is raised', () => {
    expect(verdict(ROOM, wallUnit(2500, 160), baseUnit(2500, 300))).toBe('good: Wall unit fits here');
    const raised = wallUnit(2500, 160, { height: 400, elevation: 1850 });
    expect(verdict(ROOM, raised, sized('fridge', 600, 650, 1850)(2500, 325))).toBe('good: Wall unit fits here');
  });

  test('needs a wall', () => expect(verdict(ROOM, wallUnit(2500, 2000))).toMatch(/^warning: .* no wall to hang on/));

  test('lines up with the unit below, dragged or tapped', () => {
    const kitchen = furnished(ROOM, wallUnit(4000, 2000), baseUnit(1300, 300));
    expect(dragged(kitchen, { x: 1440, y: 200 }).furniture[0]).toMatchObject({ x: 1400, y: 160 });
    const { x, y, width, depth } = tapped(furnished(ROOM, baseUnit(1300, 300)), 'wall-unit').furniture[1];
    expect([x - width / 2, y - depth / 2]).toEqual([1000, 0]);
  });
});

describe('a way through', () => {
  test.each([
    ['a sliding door', { leaf: 'sliding', width: 1200 }, 'blocks 1.20 m of a doorway'],
    ['an outward door', { side: 'left' }, 'blocks 90.0 cm of a doorway'],
    ['a plain opening', { kind: 'other' }, 'blocks 90.0 cm of an opening'],
    ['a Stairs opening', { kind: 'stairs' }, 'blocks 90.0 cm of the stairs'],
    ['the foot of a Stairs opening', { kind: 'stairs', side: 'left' }, 'blocks 90.0 cm of the stairs'],
  ])('is needed at %s', (_, opening, why) =>
    expect(verdict(withOpenings(ROOM, { at: 2500, ...opening }), wardrobe(2500, 300))).toBe(`danger: Wardrobe ${why}`),
  );

  test('is needed outside too, but not inside a cupboard', () => {
    expect(verdict(withOpenings(ROOM, { at: 2500 }), box(2500, -400))).toMatch(/^danger: .* blocks 40.0 cm/);
    expect(verdict(withOpenings(room(1200, 700), { at: 600, side: 'left' }), box(600, 400))).toMatch(/^good/);
  });

  test('may be narrowed a little, with a warning', () =>
    expect(verdict(withOpenings(ROOM, { at: 2500, side: 'left' }), box(1880, 200))).toBe(
      'warning: Rectangle fits, but narrows a doorway by 3.0 cm',
    ));

  test('in a wide opening is shared by all that stands there', () => {
    const open = withOpenings(ROOM, { kind: 'other', at: 2500, width: 3000 });
    const one = furnished(open, sofa(1800, 450));
    expect(clashingIn(one)).toEqual([]);
    expect(clashingIn(furnished(one, box(3450, 200, { width: 700 })))).toHaveLength(2);
  });
});

test('a wardrobe covers a window, and a sideboard under the sill doesn’t', () => {
  const lit = withOpenings(ROOM, WINDOW);
  expect(verdict(lit, wardrobe(3000, 300))).toBe('warning: Wardrobe fits, but covers 85.0 cm of a window');
  expect(verdict(lit, sideboard(2500, 225))).toBe('good: Sideboard fits here');
  expect(verdict(withOpenings(ROOM, { ...WINDOW, sill: 500 }), sideboard(2500, 225))).toMatch(/covers 1.20 m/);
  expect(verdict(lit, piece('curtains', { x: 2500, y: 75, depth: 150 }))).toMatch(/^good/);
});

test('the verdict names all that is in the way, and by how much', () => {
  const low = withOpenings({ ...ROOM, ceilingHeight: 2050 }, { at: 1500 });
  expect(verdict(low, wardrobe(700, 300), box(700, 700))).toBe(
    'danger: Wardrobe runs into a wall at left by 5.0 cm, stands in a door’s swing by 40.0 cm, ' +
      'is 5.0 cm too tall for the 2.05 m ceiling and runs into Rectangle by 10.0 cm',
  );
});

describe('what goes under and on', () => {
  test('a chair goes under a desk as far as its back, and not backwards', () => {
    const pushed = (y, rotation = 180) => verdict(ROOM, chair(2500, y, { rotation }), desk(2500, 300));
    expect([pushed(700), pushed(500)]).toEqual(['good: Office chair fits here', 'good: Office chair fits here']);
    expect(pushed(450)).toMatch(/^danger: Office chair runs into Desk by 4.8 cm/);
    expect(pushed(700, 0)).toMatch(/^danger/);
    expect(verdict(ROOM, desk(2500, 300), chair(2500, 700, { rotation: 180 }))).toBe('good: Desk fits here');
  });

  test('a chair that is dragged to a desk faces it and stops there', () => {
    const after = dragged(furnished(ROOM, chair(1000, 3000), desk(2500, 300)), { x: 2520, y: 400 });
    expect(after.furniture[0]).toMatchObject({ x: 2500, y: 499, rotation: 180 });
    expect(clashingIn(after)).toEqual([]);
  });

  test('a lectern stands on a stage, at the stage’s height', () => {
    const stage = sized('stage', 4000, 3000, 600)(2500, 1500);
    const lectern = sized('lectern', 600, 480, 1180);
    const floor = furnished(ROOM, lectern(2500, 1500), stage);
    expect([verdictIn(floor), undersideOf(floor, floor.furniture[0])]).toEqual(['good: Lectern fits on Stage', 600]);
    expect(verdict(ROOM, lectern(2500, 2900), stage)).toMatch(/^warning: .* overhangs Stage/);
    expect(verdict(ROOM, lectern(2500, 3100), stage)).toMatch(/^danger/);
  });

  test('a dance floor is to be kept clear', () => {
    const pieces = [table(2500, 2000), sized('dance-floor', 3000, 3000, 30)(2500, 2000)];
    expect(verdict(ROOM, ...pieces)).toBe('warning: Dining table fits, but stands on Dance floor');
    expect(verdict(ROOM, ...pieces.reverse())).toBe('warning: Dance floor fits, but has 1 piece standing on it');
  });

  test('too many seats are warned of, and no standard size is', () => {
    expect(verdict(ROOM, table(2500, 2000, { seats: 30 }))).toMatch(/^warning: .* room for 8 seats at most, not 30/);
    expect(verdict(ROOM, table(2500, 2000, { seats: 8 }))).toMatch(/^good/);
    const standard = CATALOG.flatMap(({ key, presets }) =>
      presets.map((each) => piece(key, withPreset(template(key), each))),
    );
    expect(standard.filter((each) => warningsOf(EMPTY, each).some((fault) => /seat/.test(fault(String))))).toEqual([]);
  });

  test('a tapped hob goes on a unit, centred and turned with it, and its hood above it', () => {
    const kitchen = tapped(furnished(ROOM, table(2500, 2000), baseUnit(4700, 1200, { rotation: 90 })), 'gas-hob');
    expect(kitchen.furniture[2]).toMatchObject({ x: 4700, y: 1200, rotation: 90 });
    expect(verdictIn(kitchen, 2)).toBe('good: Gas hob fits on Base unit');
    expect(tapped(kitchen, 'cooker-hood').furniture[3]).toMatchObject({ y: 1200, rotation: 90 });
    expect(verdictIn(tapped(ROOM, 'gas-hob'))).toBe('warning: Gas hob fits, but needs a base unit under it');
  });
});

describe('gaps', () => {
  const partition = { start: { x: -50, y: 2050 }, end: { x: 5050, y: 2050 }, bulge: 0, thickness: 100 };
  const divided = (opening) => withOpenings(walled([...ROOM.walls, partition]), { wall: 4, at: 2500, ...opening });

  test('run through a wide opening or a doorway, where nothing snaps', () => {
    const open = furnished(divided({ kind: 'other', width: 3000 }), sofa(2500, 450));
    expect(gapsIn(open).front).toBe(3100);
    expect(dragged(open, { x: 2500, y: 1520 }).furniture[0]).toMatchObject({ y: 1520, rotation: 0 });
    expect(gapsIn(furnished(divided({}), box(2500, 200))).front).toBe(3600);
    expect(gapsIn(furnished(divided({}), sofa(2500, 450))).front).toBe(1100);
  });

  test('a tight spot is drawn with its own figure', () => {
    const round = sized('round-dining-table', 1200, 1200, 750)(2500, 2000);
    const floor = furnished(room(6000, 5000), round, box(3600, 3200, { height: 2000 }));
    expect(gapsIn(floor).front).toBe(2400);
    expect(verdictIn(floor)).toMatch(/tight in front \(74.5 cm\)/);
    expect(tagsOf(floor)).toContain('warning 0.75 m');
  });

  test('beside dining chairs are to the chairs', () => {
    const dining = (y) => furnished(ROOM, sideboard(2500, 225), table(2500, y));
    expect([gapsIn(dining(1455)).front, gapsIn(dining(1205)).front]).toEqual([200, -50]);
    const struck = dining(1205);
    expect(gapsOf(struck, struck.furniture[1]).back).toMatchObject({ mm: 300, isStruck: true });
  });

  test('a bed with nightstands shows its walkways', () => {
    const stand = sized('nightstand', 500, 400, 550);
    const floor = furnished(ROOM, sized('double-bed', 1600, 2100, 1000)(2000, 1050), stand(950, 200), stand(3050, 200));
    expect(gapsIn(floor)).toMatchObject({ left: 0, right: 0 });
    expect(pinchesBesideGaps(floor, floor.furniture[0]).map(({ mm }) => mm)).toEqual([1200, 2200]);
    expect(tagsOf(floor)).toEqual(['accent 1.90 m', 'accent 1.20 m', 'accent 2.20 m']);
  });
});

test('clashes are red in a crowd seen from afar', () => {
  const crowd = Array.from({ length: 500 }, (_, i) => box((i % 25) * 1000, Math.floor(i / 25) * 1000));
  const isRed = (floor) =>
    drawFloor(floor, {
      palette: PAPER,
      units: 'metric',
      mmPerPx: 60,
      window: floorBounds(floor),
      showsClashes: true,
    }).shapes.some(({ paint }) => paint.stroke === PAPER.clashInks.filled.stroke);
  expect([furnished(EMPTY, ...crowd), furnished(EMPTY, ...crowd, box(100, 0))].map(isRed)).toEqual([false, true]);
});

test('a sofa doesn’t turn its back to the short side of a bay', () => {
  const corners = [
    [0, 0],
    [1500, 0],
    [2000, -500],
    [3500, -500],
    [4000, 0],
    [5000, 0],
    [5000, 4000],
    [0, 4000],
  ];
  const points = corners.map(([x, y]) => ({ x, y }));
  const bay = walled(points.map((start, i) => ({ start, end: points[(i + 1) % 8], bulge: 0, thickness: 100 })));
  const turns = [1900, 2000, 2100, 2200].map(
    (x) => dragged(furnished(bay, sofa(2500, 2500)), { x, y: 50 }).furniture[0].rotation,
  );
  expect(turns).toEqual([0, 0, 0, 0]);
});

test('heights, groups and packed sizes survive a save and a copy', () => {
  const stored = { elevation: 1500, groupId: 'group', packed: { width: 900, depth: 400, height: 80 } };
  const floor = furnished(
    withOpenings({ ...ROOM, ceilingHeight: 2650 }, { ...WINDOW, sill: 300, height: 1900 }),
    wallUnit(500, 160, stored),
  );
  const [read] = withNewIds(readPlanJson(writePlanJson({ ...blankPlan('Flat'), floors: [floor] })).plan).floors;
  expect(read).toMatchObject({ ceilingHeight: 2650, openings: [{ sill: 300, height: 1900 }], furniture: [stored] });
});
