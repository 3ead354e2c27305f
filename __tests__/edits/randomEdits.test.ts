import fc from 'fast-check';

import { DEFAULT_SETTINGS } from '@/config/plan.config';
import { curveLength, curveMiddle, pointAlong } from '@/core/geometry/curve';
import { add } from '@/core/geometry/vector';
import { blankPlan } from '@/core/plan/blank';
import { misfitOf } from '@/core/plan/edits/openings/fitOpenings';
import { bendFace } from '@/core/plan/edits/walls/curving';
import { setAngle } from '@/core/plan/edits/walls/moveWalls';
import { deleteRoom, deleteWalls, joinWalls } from '@/core/plan/edits/walls/splitJoin';
import { setOuterThickness, setThickness } from '@/core/plan/edits/walls/thickness';
import { findRooms } from '@/core/plan/rooms/findRooms';
import { dragWith, marksWith, tapWith } from '@/core/tools/registry';
import { bendDrag, cornerDrag, sidewaysDrag } from '@/core/tools/walls/drags';
import { splitSelected, typedLength } from '@/core/tools/walls/selection';
import { makeStore } from '@/store';
import { selectFloor, selectSelection } from '@/store/editorSelectors';
import { editorActions } from '@/store/slices/editorSlice';
import { applyOutcome, stepHistory } from '@/store/thunks/editThunks';

import { twoRooms } from './floors';
import { floorWithWalls } from '../support/drawn';
import { roomWalls } from '../support/planDocuments';

function opened(floor, mmPerPx = 10) {
  const store = makeStore();
  store.dispatch(editorActions.planOpened({ ...blankPlan('Flat'), floors: [floor] }));
  const context = () => {
    const state = store.getState();
    return {
      floor: selectFloor(state),
      selection: selectSelection(state),
      settings: DEFAULT_SETTINGS,
      options: state.editor.options,
      draft: null,
      locked: false,
      mmPerPx,
    };
  };
  return { store, context };
}

function randomOutcome(context, [kind, pick, share, x, y]) {
  const { floor } = context;
  const wall = floor.walls[pick % floor.walls.length];
  const by = { x, y };
  if (!wall || (kind < 3 && floor.walls.length < 10)) {
    const from = wall ? pointAlong(wall, (curveLength(wall) * share) / 100) : by;
    const to = add(from, { x: 3 * x, y: 3 * y });
    return dragWith(kind ? 'room' : 'wall', from, { ...context, selection: null })?.(to, [from, to]) ?? {};
  }
  // A small plan keeps the run quick.
  if (floor.walls.length > 14) return { floor: deleteWalls(floor, [wall.id]) };
  const near = pointAlong(wall, (curveLength(wall) * share) / 100, Math.sign(x) * wall.thickness);
  const selection = { kind: 'wall', ids: [wall.id], near, flipped: y > 0 };
  const to = add(near, by);
  const room = floor.rooms[pick % floor.rooms.length];
  return [
    () => ({ floor: deleteWalls(floor, [wall.id]) }),
    () => ({ floor: room ? deleteRoom(floor, room) : floor }),
    () => ({ floor: deleteWalls(floor, [wall.id]) }),
    () => typedLength(floor, selection, curveLength(wall) + x, 'metric'),
    () => typedLength(floor, selection, Math.abs(3 * x), 'metric'),
    () => sidewaysDrag(selection, near, context)?.(to, []) ?? {},
    () => sidewaysDrag(selection, near, context)?.(to, []) ?? {},
    () => cornerDrag(selection, y > 0 ? 'end' : 'start', near, context)(to, []),
    () => bendDrag(selection, curveMiddle(wall), context)(add(curveMiddle(wall), { x: x / 2, y: y / 2 }), []),
    () => ({ floor: setAngle(floor, wall, 'end', x) }),
    () => splitSelected(floor, wall, near),
    () => ({ floor: joinWalls(floor, wall) }),
    () => ({ floor: pick % 5 ? setThickness(floor, [wall.id], 5 * share) : setOuterThickness(floor, 60 + 3 * share) }),
    () => tapWith('opening', near, { ...context, selection: null }),
    () => ({ floor: bendFace(floor, floor.walls.find(({ bulge }) => bulge) ?? wall, 1, 0) }),
  ][kind]();
}

const outlines = ({ rooms }) =>
  rooms.filter(({ kind }) => kind === 'enclosed').map(({ id, polygon, holes }) => ({ id, polygon, holes }));

test('1,000 random edits keep the plan sound, and 200 Undos and Redos restore it exactly', () => {
  const { store, context } = opened(floorWithWalls(twoRooms()));
  const step = fc.tuple(
    fc.nat(14),
    fc.nat(1000),
    fc.integer({ min: 1, max: 99 }),
    fc.integer({ min: -1500, max: 1500 }),
    fc.integer({ min: -1500, max: 1500 }),
  );
  const history = [context().floor];
  for (const choice of fc.sample(step, { seed: 3, numRuns: 1000, unbiased: true })) {
    store.dispatch(applyOutcome(randomOutcome(context(), choice)));
    const { floor } = context();
    expect(marksWith('select', context()).every((mark) => !mark.at || Number.isFinite(mark.at.x + mark.at.y))).toBe(
      true,
    );
    if (floor === history.at(-1)) continue;
    history.push(floor);
    const numbers = [
      ...floor.walls.flatMap(({ start, end, bulge, thickness }) => [start.x, start.y, end.x, end.y, bulge, thickness]),
      ...floor.openings.flatMap(({ offsetAlongWall, width }) => [offsetAlongWall, width]),
      ...floor.rooms.flatMap(({ polygon }) => polygon.flatMap(({ x, y, bulge }) => [x, y, bulge])),
    ];
    expect(numbers.filter((number) => !Number.isInteger(number))).toEqual([]);
    expect(
      floor.walls.filter(
        (wall) => curveLength(wall) < 10 || curveLength(wall) > 100_000 || wall.thickness < 20 || wall.thickness > 1000,
      ),
    ).toEqual([]);
    expect(
      floor.openings.filter((opening) =>
        misfitOf(
          floor,
          floor.walls.find(({ id }) => id === opening.wallId),
          opening,
        ),
      ),
    ).toEqual([]);
    expect(new Set(floor.walls.map(({ id }) => id)).size).toBe(floor.walls.length);
    expect(outlines(findRooms(floor))).toEqual(outlines(floor));
  }
  expect(history.length).toBeGreaterThan(600);

  for (const [direction, floors] of [
    ['past', history.slice(-201, -1).reverse()],
    ['future', history.slice(-200)],
  ]) {
    for (const floor of floors) {
      store.dispatch(stepHistory(direction));
      expect(context().floor).toBe(floor);
    }
  }
});

test('at 2 mm a pixel, a corner dragged 30 mm does not snap back', () => {
  const { store, context } = opened(floorWithWalls(roomWalls(4000, 3000)), 2);
  store.dispatch(applyOutcome(tapWith('select', { x: 1000, y: -50 }, context())));
  const corner = { x: 4050, y: -50 };
  store.dispatch(applyOutcome(dragWith('select', corner, context())(add(corner, { x: 30, y: 0 }), [])));
  expect([context().floor.walls[0].end, context().floor.walls[1].start]).toEqual([
    { x: 4080, y: -50 },
    { x: 4080, y: -50 },
  ]);
});

test('a dragged wall rounds the clear length beside it, and a typed length ignores the grid', () => {
  const { store, context } = opened(floorWithWalls(roomWalls(4030, 3000)));
  const coarse = () => ({ ...context(), settings: { ...DEFAULT_SETTINGS, gridMm: 250 } });
  store.dispatch(applyOutcome(dragWith('select', { x: 4080, y: 1000 }, coarse())({ x: 4600, y: 1100 }, [])));
  expect(context().floor.rooms[0].polygon[1].x).toBe(4500);
  store.dispatch(applyOutcome(tapWith('select', { x: 1000, y: -50 }, coarse())));
  store.dispatch(applyOutcome(typedLength(context().floor, context().selection, 5100, 'metric')));
  expect(context().floor.rooms[0].polygon[1].x).toBe(5100);
});
