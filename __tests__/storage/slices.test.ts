import {
  failWith,
  healStorage,
  keyStore,
  openedPlan,
  pass,
  recordsOf,
  restartApp,
  startApp,
} from '../support/storedApp';
import { readPlanFile } from '@/core/formats/planFile';
import { backupStore } from '@/services/backup/BackupService';
import { writeFile } from '@/services/files/FileService';
import { libraryActions } from '@/store/slices/librarySlice';
import { createPlan, openPlan, packPlan } from '@/store/thunks/planThunks';
import { selectPacks } from '@/store/slices/purchasesSlice';
import { restoreAddOns } from '@/store/thunks/purchaseThunks';
import { settingsActions } from '@/store/slices/settingsSlice';

import { drawingOf, fixture } from '../support/plans';

const KEY = 'persist:library';
const piece = (id, width = 2000) => ({
  id,
  name: id,
  catalogKey: 'sofa',
  width,
  depth: 900,
  height: 800,
  mirrored: false,
  seats: null,
  legs: null,
});
const savedIds = (store) => store.getState().library.saved.map(({ id }) => id);
const troubleOf = (store) => store.getState().saving.troubles.library;

async function save(store, ...ids) {
  for (const id of ids) {
    store.dispatch(libraryActions.pieceSaved(piece(id)));
    await pass(1000);
  }
  return store;
}

test('switching units takes the grid to the nearest of the other units, and back', async () => {
  const store = await startApp();
  store.dispatch(settingsActions.changed({ units: 'imperial' }));
  expect(store.getState().settings.gridMm).toBe(152.4);
  store.dispatch(settingsActions.changed({ units: 'metric', gridMm: 500 }));
  store.dispatch(settingsActions.changed({ units: 'imperial' }));
  expect(store.getState().settings.gridMm).toBe(304.8);
  store.dispatch(settingsActions.changed({ units: 'metric' }));
  await pass(1000);
  expect((await restartApp()).getState().settings).toMatchObject({ units: 'metric', gridMm: 500 });
});

test('a saved piece is replaced by id, and removing it clears favourites and recents', async () => {
  const store = await save(await startApp(), 'a', 'b');
  const { pieceSaved, pieceUsed, favouriteToggled, pieceRemoved } = libraryActions;
  [
    pieceSaved(piece('a', 1500)),
    pieceUsed('a'),
    pieceUsed('b'),
    pieceUsed('a'),
    favouriteToggled('b'),
    pieceRemoved('b'),
  ].forEach(store.dispatch);
  expect(store.getState().library).toMatchObject({ saved: [piece('a', 1500)], favourites: [], recents: ['a'] });
});

test.each(['', '{"saved":[{"id"', 'null', '{"saved":5}', '{"saved":[null]}'])(
  'the damaged text %j is set aside and the copy before it is used',
  async (text) => {
    await save(await startApp(), 'a', 'b');
    keyStore.items.set(KEY, text);
    const store = await restartApp();
    expect([troubleOf(store), ...savedIds(store)]).toEqual(['restored', 'a']);
    expect(keyStore.items.get(`${KEY}:damaged`)).toBe(text);
    await save(store, 'c');
    expect(savedIds(await restartApp())).toEqual(['c', 'a']);
  },
);

test.each([
  ['unreadable', failWith('Database is locked')],
  ['slow', () => new Promise<void>((resolve) => setTimeout(resolve, 60_000))],
])('a store that is %s is not overwritten, and the plans still open', async (_, beforeRead) => {
  const first = await save(await startApp(), 'a');
  const { id } = first.dispatch(createPlan());
  await pass(1000);
  const before = new Map(keyStore.items);

  keyStore.beforeRead = beforeRead;
  const store = await save(await restartApp(), 'b');
  await store.dispatch(openPlan(id));
  expect(troubleOf(store)).toBe('unread');
  expect(recordsOf(store)).toMatchObject([{ id }]);
  expect(keyStore.items).toEqual(before);

  await pass(60_000);
  healStorage();
  expect(savedIds(await restartApp())).toEqual(['a']);
});

test('a failed write is reported and tried again', async () => {
  const store = await startApp();
  keyStore.beforeWrite = failWith('No space left');
  await save(store, 'a');
  expect(troubleOf(store)).toBe('unwritten');
  healStorage();
  await pass(3000);
  expect(troubleOf(store)).toBeUndefined();
  expect(savedIds(await restartApp())).toEqual(['a']);
});

test('what version 1 stored is read whole', async () => {
  const { asyncStorage, jsonFiles, images } = JSON.parse(fixture('version-1-storage.json').toString());
  for (const [key, value] of Object.entries(asyncStorage)) keyStore.items.set(key, JSON.stringify(value));
  for (const [path, value] of Object.entries(jsonFiles)) await writeFile(path, JSON.stringify(value));
  for (const [path, base64] of Object.entries<string>(images)) await writeFile(path, Buffer.from(base64, 'base64'));

  const store = await startApp();
  expect(store.getState().saving.troubles).toEqual({});
  expect(store.getState().settings).toMatchObject({ units: 'imperial', snap45: false, defaultWallMm: 114 });
  expect(store.getState().library).toMatchObject({ saved: [{ name: 'Our sofa' }], favourites: ['desk'] });
  expect(selectPacks(store.getState())).toEqual(['base', 'wiring']);
  expect(store.getState().purchases.pending).toEqual(['viewer3d']);
  const [{ id }] = recordsOf(store);
  expect(store.getState().backup).toMatchObject({ connection: 'refused', records: { [id]: { status: 'pending' } } });
  await store.dispatch(openPlan(id));
  expect(drawingOf(openedPlan(store))).toEqual(drawingOf((await readPlanFile(fixture('version-1.floorplan'))).plan));
  expect((await readPlanFile(await store.dispatch(packPlan(id)))).images.size).toBe(1);

  const { records } = store.getState().backup;
  expect(Object.values(records).map(({ status }) => status)).toEqual(['pending', 'done', 'failed']);
  await backupStore.connect();
  expect(await backupStore.list()).toMatchObject([{ name: 'Küche & Co', remotePath: records[id].remotePath }]);
  await store.dispatch(restoreAddOns());
  expect(selectPacks(store.getState())).toEqual(['base', 'wiring', 'crimeScene']);
});
