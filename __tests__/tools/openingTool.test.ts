import fc from 'fast-check';

import { pointAlong } from '@/core/geometry/curve';
import { rotate, roundPoint } from '@/core/geometry/vector';
import { misfitOf } from '@/core/plan/edits/openings/fitOpenings';
import { presentDistanceOf } from '@/core/plan/edits/openings/measuredPlace';
import { clearancesOf, typedClearance, typedWidth } from '@/core/plan/edits/openings/placeOpening';
import { wallsById } from '@/core/plan/walls/bodies';
import { swingsOf } from '@/core/plan/walls/openingShape';
import { markFrame } from '@/core/tools/marks';
import { CLEARANCE_FIELDS, openingSelectable } from '@/core/tools/openings/selectable';
import { marksWith, tapWith } from '@/core/tools/registry';
import { lengthLabel } from '@/core/units/format';
import { editorActions, editorSlice } from '@/store/slices/editorSlice';

import { door, twoRooms } from '../edits/floors';
import { areasOf, floorWithWalls, gated, hands, tryGate } from '../support/drawn';
import { roomWalls, segment } from '../support/planDocuments';

const hung = (floor, i = 0) => [floor, wallsById(floor.walls).get(floor.openings[i].wallId), floor.openings[i]];
const distances = (floor, i) => clearancesOf(...hung(floor, i)).map(({ length }) => length);
const centreOf = (floor, i) => {
  const [, wall, opening] = hung(floor, i);
  return roundPoint(pointAlong(wall, opening.offsetAlongWall));
};
const typed = (floor, corner, mm) => gated(floor, typedClearance(...hung(floor), corner, mm, 'metric'));
const widened = (floor, mm) => gated(floor, typedWidth(...hung(floor), mm));
const selectionOf = ({ openings }) => ({ kind: 'opening', ids: [openings[0].id] });
const withPartition = (floor, x) =>
  gated(floor, {
    ...floor,
    walls: [
      ...floor.walls.filter(({ id }) => id !== 'partition'),
      { ...floor.walls[0], ...segment(x, -50, x, 3050), id: 'partition' },
    ],
  });

/** A 6 × 3 room whose top wall is stored in three parts, the middle one backwards. */
const jointedRoom = (openings = []) =>
  floorWithWalls(
    [
      segment(-50, -50, 2000, -50),
      segment(4000, -50, 2000, -50),
      segment(4000, -50, 6050, -50),
      ...roomWalls(6000, 3000).slice(1),
    ],
    { openings },
  );

describe('width', () => {
  test('each type takes its own remembered width, which a reopened plan still knows', () => {
    const openingWidths = { single: 760, window: 600 };
    const { context, tap } = hands('opening', { floor: floorWithWalls(twoRooms()), options: { openingWidths } });
    const types = [
      ['door', 'single'],
      ['door', 'double'],
      ['window', 'double'],
    ];
    types.forEach(([kind, leaf], i) => {
      context.options.opening = { kind, leaf };
      tap([600, 2500, 5000][i], -50);
    });
    expect(context.floor.openings.map(({ width }) => width)).toEqual([760, 1500, 600]);
    const reopened = editorSlice.reducer(undefined, editorActions.planOpened({ floors: [context.floor] }));
    expect(reopened.options.openingWidths).toEqual({ ...openingWidths, double: 1500 });
  });

  test('too wide for the tapped stretch, it is as wide as fits, says so, and never goes next door', () => {
    const property = fc.property(fc.integer({ min: 300, max: 1199 }), fc.nat(100), (stretch, share) => {
      const floor = floorWithWalls([...roomWalls(6000, 3000), segment(stretch + 50, -50, stretch + 50, 3050)]);
      const { context, tap } = hands('opening', { floor, options: { opening: { kind: 'window', leaf: 'single' } } });
      const { notice } = tap((stretch * share) / 100, -120);
      if (context.floor.openings[0].wallId !== 'wall-0') return;
      expect([context.floor.openings[0].width, distances(context.floor)]).toEqual([stretch, [0, 0]]);
      expect(notice).toBe(`1.20 m doesn’t fit there, so the window is ${lengthLabel(stretch, 'metric')} wide`);
    });
    fc.assert(property, { seed: 1, numRuns: 60 });
  });

  test('a new width keeps the last distance typed, though the other corner is nearer', () => {
    const floor = floorWithWalls(roomWalls(4000, 3000), { openings: [door('wall-0', 2000)] });
    expect(distances(widened(typed(floor, 0, 2600), 760))).toEqual([2600, 640]);
    expect(distances(widened(typed(typed(floor, 0, 300), 1, 2500), 761))).toEqual([739, 2500]);
  });
});

describe('a typed distance', () => {
  test('reads back, on slanted, tapered and odd walls alike', () => {
    const figures = [
      [0, 89],
      [-50, 50],
      [100, 301],
      [600, 1200],
      [0, 2000],
      [0, 1],
    ];
    const property = fc.property(
      ...figures.map(([min, max]) => fc.integer({ min, max })),
      (degrees, taper, thickness, width, mm, corner) => {
        const turned = (point) => roundPoint(rotate(point, degrees));
        const walls = roomWalls(4000, 3000, thickness).map((wall, i) => ({
          ...wall,
          start: turned(wall.start),
          end: turned(wall.end),
          taper: i ? 0 : taper,
        }));
        const floor = typed(floorWithWalls(walls, { openings: [door('wall-0', 2000, width)] }), corner, mm + 2);
        expect([distances(floor)[corner], presentDistanceOf(floor, floor.openings[0])]).toEqual([mm + 2, mm + 2]);
        expect(clearancesOf(...hung(floor)).map(({ isMeasured }) => isMeasured)).toEqual([!corner, !!corner]);
      },
    );
    fc.assert(property, { seed: 2, numRuns: 150 });
  });

  test.each([0, 1])('past the far corner is refused, from corner %i', (corner) => {
    const walls = [...roomWalls(9000, 3000), segment(2950, -50, 2950, 3050), segment(5500, -50, 5500, 3050)];
    const floor = floorWithWalls(walls, { openings: [door('wall-0', 4200)] });
    expect(distances(typed(floor, corner, 1550))[1 - corner]).toBe(0);
    for (const mm of [1551, 2600, 3500]) {
      expect(typedClearance(...hung(floor), corner, mm, 'metric').refusal).toBe(
        'The door doesn’t fit: it can be at most 1.55 m from that corner',
      );
    }
  });

  test('outlasts a partition swiped over the opening, whichever way that pushed it', () => {
    const measured = typed(floorWithWalls(roomWalls(6000, 3000), { openings: [door('wall-0', 900, 1200)] }), 0, 2000);
    for (const x of [2100, 2500, 2700, 3100]) {
      const crowded = withPartition(measured, x);
      expect(presentDistanceOf(crowded, crowded.openings[0])).not.toBe(2000);
      for (const clear of [1000, 4500]) expect(withPartition(crowded, clear).openings).toEqual(measured.openings);
      expect(gated(crowded, { ...crowded, walls: measured.walls }).openings).toEqual(measured.openings);
    }
  });

  test('follows its corner, even one that moves past the opening', () => {
    const floor = floorWithWalls(roomWalls(9000, 3000), { openings: [door('wall-0', 4000, 1000)] });
    const before = typed(withPartition(floor, 2950), 0, 500);
    const [opening] = before.openings;
    for (const by of [-700, 300, 2000, 3000]) {
      const after = gated(before, {
        ...before,
        walls: before.walls.map((wall, i) =>
          i === 4 ? { ...wall, ...segment(2950 + by, -50, 2950 + by, 3050) } : wall,
        ),
        openings: [{ ...opening, measured: { mm: 500, from: { x: 3000 + by, y: 0 } } }],
      });
      expect(centreOf(after).x).toBe(4000 + by);
    }
  });

  test('is released by a drag or a nudge', () => {
    const floor = typed(floorWithWalls(roomWalls(4000, 3000), { openings: [door('wall-0', 2000)] }), 0, 1000);
    const { context, drag } = hands('opening', { floor });
    drag([1450, -50], [2450, -50]);
    const nudged = gated(floor, openingSelectable.nudge(selectionOf(floor), { x: 10, y: 0 }, floor));
    expect([context.floor, nudged].map((each) => [distances(each)[0], each.openings[0].measured])).toEqual([
      [2000, undefined],
      [1010, undefined],
    ]);
  });
});

describe('across the joint of walls in line', () => {
  const expectPlaced = (floor, x) => {
    const joints = [2000, 4000].filter((joint) => Math.abs(joint - x) < floor.openings[0].width / 2 + 50);
    expect([centreOf(floor).x, floor.walls.length, misfitOf(...hung(floor))]).toEqual([x, 6 - joints.length, null]);
    expect(areasOf(floor)).toEqual([18]);
  };
  const places = Array.from({ length: 51 }, (_, i) => 450 + 100 * i);

  test('an opening is typed, and keeps its swing', () => {
    const floor = jointedRoom([door('wall-0', 1000)]);
    for (const x of places) {
      const after = typed(floor, 0, x - 450);
      expectPlaced(after, x);
      expect(
        swingsOf(...hung(after).slice(1))[0]
          .slice(0, 2)
          .map(roundPoint),
      ).toEqual([
        { x: x - 450, y: 0 },
        { x: x - 450, y: 900 },
      ]);
    }
    expectPlaced(widened(typed(floor, 0, 1000), 4000), 3000);
  });

  test('it is tapped, dragged and nudged', () => {
    for (const x of places.filter((each) => Math.abs(each - 3000) > 100)) {
      const tapping = hands('opening', { floor: jointedRoom() });
      tapping.tap(x, -70);
      expectPlaced(tapping.context.floor, x);

      const floor = jointedRoom([door('wall-0', 1000)]);
      const dragging = hands('opening', { floor });
      dragging.drag([950, -50], [x, -20]);
      expectPlaced(dragging.context.floor, x);
      expectPlaced(gated(floor, openingSelectable.nudge(selectionOf(floor), { x: x - 950, y: 0 }, floor)), x);
    }
  });

  test('it is refused over another opening there', () => {
    const floor = jointedRoom([door('wall-0', 1000), door('wall-1', 1400)]);
    expect(tryGate(floor, typedClearance(...hung(floor), 0, 1500, 'metric')).refusal).toMatch(/overlap the door/);
  });

  test('walls that enclose nothing are one run too', () => {
    const floor = floorWithWalls([segment(0, 0, 2000, 0), segment(2000, 0, 5000, 0)], {
      openings: [door('wall-0', 800)],
    });
    expect(distances(typed(floor, 0, 1700))).toEqual([1700, 2400]);
  });
});

test.each([15, 30, 45])('at %i mm a pixel, a tap on a hall’s next wall places a door and hits no tag', (mmPerPx) => {
  const first = hands('opening', { floor: floorWithWalls(roomWalls(1200, 5600)), mmPerPx });
  first.tap(-50, 2800);
  for (let y = 300; y < 5400; y += 250) {
    for (const slip of [-8, 0, 8]) {
      const { floor, focus } = tapWith('opening', { x: 1250 + slip * mmPerPx, y }, first.context);
      expect([floor.openings.length, focus]).toEqual([2, undefined]);
    }
  }
});

test('away from walls, a tag still asks for its distance', () => {
  const { context, tap } = hands('opening', { floor: floorWithWalls(roomWalls(4000, 3000)) });
  tap(2000, -50);
  const tags = marksWith('opening', context).filter(({ kind }) => kind === 'tag');
  expect(tags.map((tag) => tapWith('opening', markFrame(tag, context.mmPerPx).centre, context).focus)).toEqual(
    CLEARANCE_FIELDS,
  );
});
