import {
  failWith,
  momentsOf,
  openedPlan,
  pass,
  pathsLike,
  recordsOf,
  restartApp,
  startApp,
} from '../support/storedApp';
import { readUnderlay } from '@/services/storage/PlanStorageService';
import { stepHistory } from '@/store/thunks/editThunks';
import { deleteFloor, duplicateFloor } from '@/store/thunks/floorThunks';
import { createPlan, deletePlan, duplicatePlan, openPlan } from '@/store/thunks/planThunks';
import { layPicture, startPlanFromPicture } from '@/store/thunks/underlayThunks';

import { disk } from '../support/fileSystem';
import { fixture } from '../support/plans';

const [JPG, PNG] = ['plain.jpg', 'transparent.png'].map((fileName) => ({
  fileName,
  bytes: fixture(`imports/${fileName}`),
  width: 240,
  height: 160,
  sourceType: 'image',
  pageIndex: 0,
}));

const imageCount = () => pathsLike(/underlays/).length;
const groundOf = (store) => openedPlan(store).floors[0].id;

async function withImport() {
  const store = await startApp();
  await store.dispatch(startPlanFromPicture(JPG));
  await pass(1000);
  return store;
}

/** Opens every plan, and tells by its name which picture is stored under each floor. */
async function picturesOf(store) {
  const pictures = {};
  for (const { id, name } of recordsOf(store)) {
    await store.dispatch(openPlan(id));
    const images = await Promise.all(
      openedPlan(store).floors.map(({ underlay }) => readUnderlay(id, underlay.filePath)),
    );
    pictures[name] = images.map((image) => [JPG, PNG].find(({ bytes }) => bytes.equals(image)).fileName);
  }
  return pictures;
}

const BEFORE = { plain: ['plain.jpg'] };

describe.each([
  ['an import as a new plan', () => startPlanFromPicture(PNG), { ...BEFORE, transparent: ['transparent.png'] }],
  ['an import into a floor', () => layPicture(PNG), { plain: ['transparent.png'] }],
  ['a floor’s duplicate', (store) => duplicateFloor(groundOf(store)), { plain: ['plain.jpg', 'plain.jpg'] }],
])('%s', (_, thunkFor, after) => {
  test('killed at any step, leaves the plans as before or as after, and no stray file', async () => {
    const store = await withImport();
    const moments = await momentsOf(() => store.dispatch(thunkFor(store)));
    const found = new Set();
    for (const moment of moments) {
      const pictures = await picturesOf(await restartApp(moment));
      found.add(JSON.stringify(pictures));
      expect(imageCount()).toBe(Object.values(pictures).flat().length);
    }
    expect(moments.length).toBeGreaterThan(8);
    expect([...found].map((json) => JSON.parse(json))).toEqual([BEFORE, after]);
  });

  test('with storage full, says so and changes nothing', async () => {
    const store = await withImport();
    const plan = openedPlan(store);
    disk.beforeStep = failWith('The storage is full');
    expect(await store.dispatch(thunkFor(store)).catch(String)).toMatch(/storage/);
    expect(openedPlan(store)).toBe(plan);
    expect(recordsOf(store)).toHaveLength(1);
  });
});

test('a duplicated plan has its own images, and a deleted plan leaves none', async () => {
  const store = await withImport();
  const { id } = openedPlan(store);
  await store.dispatch(layPicture(PNG));
  await store.dispatch(duplicatePlan(id));
  await store.dispatch(deletePlan(id));
  expect(imageCount()).toBe(1);
  expect(await picturesOf(await restartApp())).toEqual({ 'plain copy': ['transparent.png'] });
});

test.each([
  ['another plan is opened', (store) => store.dispatch(createPlan())],
  ['the plan is opened after a restart', async () => picturesOf(await restartApp())],
])('a deleted floor’s image stays for Undo until %s', async (_, endHistory) => {
  const store = await withImport();
  const ground = groundOf(store);
  await store.dispatch(duplicateFloor(ground));
  store.dispatch(deleteFloor(ground));
  await pass(1000);
  store.dispatch(stepHistory('past'));
  expect(await picturesOf(store)).toEqual({ plain: ['plain.jpg', 'plain.jpg'] });

  store.dispatch(stepHistory('future'));
  const [{ underlay }] = openedPlan(store).floors;
  await pass(1000);
  await endHistory(store);
  await pass(1000);
  expect(pathsLike(/underlays/)).toEqual([expect.stringContaining(underlay.filePath)]);
});
