import {
  addNote,
  editFloor,
  failWith,
  healStorage,
  keyStore,
  momentsOf,
  notesOf,
  openedPlan,
  pass,
  pathsLike,
  recordsOf,
  restartApp,
  startApp,
} from '../support/storedApp';
import { readPlanFile } from '@/core/formats/planFile';
import { DamagedPlanError, readUnderlay, writeUnderlay } from '@/services/storage/PlanStorageService';
import { stepHistory } from '@/store/thunks/editThunks';
import * as plans from '@/store/thunks/planThunks';

import { disk, File } from '../support/fileSystem';
import { drawingOf, fixture } from '../support/plans';

const SAMPLE = fixture('version-1.floorplan');

async function withSample() {
  const store = await startApp();
  const plan = await store.dispatch(plans.addPlanFromFile(SAMPLE));
  await store.dispatch(plans.openPlan(plan));
  await pass(1000);
  return { store, id: plan.id };
}

/** A new plan that was saved once after each note. */
async function savedPlan(store, ...notes) {
  const { id } = store.dispatch(plans.createPlan());
  for (const text of notes) {
    addNote(store, text);
    await pass(1000);
  }
  return id;
}

async function reopened(store, id) {
  await store.dispatch(plans.openPlan(id));
  return openedPlan(store);
}

/** Every listed plan as the user would find it. */
async function shelfOf(store) {
  const shelf = [];
  for (const { id, name } of recordsOf(store).sort((a, b) => a.name.localeCompare(b.name))) {
    const plan = await reopened(store, id);
    const images = await Promise.all(
      plan.floors.map(({ underlay }) => underlay && readUnderlay(id, underlay.filePath)),
    );
    shelf.push({
      listedAs: name,
      name: plan.name,
      drawing: drawingOf(plan),
      images: images.map((bytes) => bytes?.join()),
    });
  }
  return JSON.stringify(shelf);
}

describe('saving', () => {
  test('an edit writes nothing in its own frame, and is there after a restart one second later', async () => {
    const store = await startApp();
    const id = await savedPlan(store, 'first');
    disk.beforeStep = jest.fn();
    addNote(store, 'second');
    await pass(50);
    expect(disk.beforeStep).not.toHaveBeenCalled();
    await pass(950);
    expect(notesOf(await reopened(await restartApp(), id))).toEqual(['first', 'second']);
  });

  test('steady editing is saved as it goes, and only two drawings are kept', async () => {
    const store = await startApp();
    const id = await savedPlan(store);
    for (let step = 0; step < 30; step += 1) {
      addNote(store, 'note');
      await pass(100);
    }
    expect(pathsLike(/drawing/)).toHaveLength(2);
    expect(notesOf(await reopened(await restartApp(), id)).length).toBeGreaterThan(25);
  });

  test('opening a plan writes nothing, and opening it again keeps its history', async () => {
    const id = await savedPlan(await startApp(), 'first');
    const store = await restartApp();
    expect(await momentsOf(() => reopened(store, id))).toHaveLength(1);
    addNote(store, 'second');
    await pass(1000);
    await reopened(store, id);
    expect(store.getState().editor.past).toHaveLength(1);
  });

  test.each([
    ['a save', (store) => addNote(store, 'new')],
    ['a rename', (store, id) => store.dispatch(plans.renamePlan(id, 'Renamed'))],
    ['an import', (store) => store.dispatch(plans.addPlanFromFile(SAMPLE))],
    ['a duplicate', (store, id) => store.dispatch(plans.duplicatePlan(id))],
    ['a delete', (store, id) => store.dispatch(plans.deletePlan(id))],
  ])('killed at any step of %s, every plan is as before or as after', async (_, work) => {
    const { store, id } = await withSample();
    addNote(store, 'earlier');
    await pass(1000);
    const moments = await momentsOf(() => work(store, id));
    const shelves = [];
    for (const moment of moments) {
      const restarted = await restartApp(moment);
      shelves.push(await shelfOf(restarted));
      expect(pathsLike(/underlays/)).toHaveLength(recordsOf(restarted).length);
      expect(pathsLike(/\.part$/)).toEqual([]);
    }
    expect(moments.length).toBeGreaterThan(5);
    expect([...new Set(shelves)]).toEqual([shelves[0], shelves.at(-1)]);
  });

  test('500 plans and one of 10 MB survive a restart, also without their records', async () => {
    const store = await startApp();
    for (let count = 0; count < 500; count += 1) store.dispatch(plans.createPlan());
    const id = await savedPlan(store, 'x'.repeat(10e6));
    expect(recordsOf(await restartApp())).toHaveLength(501);
    keyStore.items.clear();
    const restarted = await restartApp();
    expect(new Set(recordsOf(restarted).map(({ name }) => name)).size).toBe(501);
    expect(notesOf(await reopened(restarted, id))[0]).toHaveLength(10e6);
  });
});

describe('full storage', () => {
  test('the plan is flagged, kept while another is open, can be exported, and is saved later by itself', async () => {
    const store = await startApp();
    const id = await savedPlan(store, 'first');
    disk.beforeStep = failWith('No space left');
    addNote(store, 'second');
    await pass(1000);
    expect(store.getState().saving.failedIds).toEqual([id]);

    const other = await savedPlan(store, 'other');
    const { bytes } = await store.dispatch(plans.rescuePlan(id));
    expect(notesOf((await readPlanFile(bytes)).plan)).toEqual(['first', 'second']);
    expect(notesOf(await reopened(store, id))).toEqual(['first', 'second']);

    healStorage();
    await pass(3000);
    expect(store.getState().saving.failedIds).toEqual([]);
    const restarted = await restartApp();
    expect(notesOf(await reopened(restarted, id))).toEqual(['first', 'second']);
    expect(notesOf(await reopened(restarted, other))).toEqual(['other']);
  });

  test('a save that stalls is flagged, can be exported, and clears when it ends', async () => {
    const { store, id } = await withSample();
    const { move } = File.prototype;
    const wait = () => new Promise<void>((resolve) => setTimeout(resolve, 60_000));
    disk.beforeRead = wait;
    jest.spyOn(File.prototype, 'move').mockImplementationOnce(function (...given) {
      return wait().then(() => move.apply(this, given));
    });
    addNote(store, 'slow');
    await pass(5000);
    expect(store.getState().saving.failedIds).toEqual([id]);
    const rescuing = store.dispatch(plans.rescuePlan(id));
    await pass(5000);
    expect(notesOf((await readPlanFile((await rescuing).bytes)).plan)).toContain('slow');
    await pass(60_000);
    expect(store.getState().saving.failedIds).toEqual([]);
  });

  test('the drawing can be exported even when its images cannot be read', async () => {
    const { store, id } = await withSample();
    disk.beforeStep = disk.beforeRead = failWith('I/O error');
    addNote(store, 'unsaved');
    const { bytes, isWhole } = await store.dispatch(plans.rescuePlan(id));
    expect(isWhole).toBe(false);
    expect(notesOf((await readPlanFile(bytes)).plan)).toContain('unsaved');
  });

  test('an import that does not fit leaves nothing behind', async () => {
    const store = await startApp();
    disk.beforeStep = (step, path) => step === 'write' && !path.includes('underlays') && failWith('No space left')();
    await expect(store.dispatch(plans.addPlanFromFile(SAMPLE))).rejects.toThrow('No space left');
    expect([...recordsOf(store), ...disk.files.keys()]).toEqual([]);
  });
});

describe('damage', () => {
  test.each([
    ['cut short', (path) => disk.files.set(path, disk.files.get(path).subarray(0, 40))],
    ['unreadable', (path) => (disk.beforeRead = async (read) => void (read === path && failWith('I/O error')()))],
  ])('a drawing that is %s is left alone, the previous copy is offered, and other plans open', async (_, harm) => {
    const first = await startApp();
    const [id, other] = [await savedPlan(first, 'first', 'second'), await savedPlan(first, 'other')];
    const [path] = pathsLike(new RegExp(`${id}/drawing-2`));
    harm(path);
    const damaged = disk.files.get(path);
    keyStore.items.clear();

    const store = await restartApp();
    expect(
      recordsOf(store)
        .map(({ name }) => name)
        .sort(),
    ).toEqual(['Plan 1', 'Plan 2']);
    await expect(store.dispatch(plans.renamePlan(id, 'Renamed'))).rejects.toBeInstanceOf(DamagedPlanError);
    const { previous } = await reopened(store, id).catch((error) => error);
    const recovered = await store.dispatch(plans.recoverPlan(previous));
    expect(notesOf(await reopened(store, recovered.id))).toEqual(['first']);
    expect(notesOf(await reopened(store, other))).toEqual(['other']);
    await pass(5000);
    expect(disk.files.get(path)).toBe(damaged);
    expect(pathsLike(new RegExp(id))).toHaveLength(2);
  });

  test('a slow drawing stays listed, holds up no other plan, and opens when it arrives', async () => {
    const first = await startApp();
    const [id, other] = [await savedPlan(first, 'slow'), await savedPlan(first, 'other')];
    keyStore.items.clear();
    disk.beforeRead = async (path) =>
      void (path.includes(id) && (await new Promise((resolve) => setTimeout(resolve, 60_000))));
    const store = await restartApp();
    expect(recordsOf(store)).toHaveLength(2);
    const opening = reopened(store, id);
    expect(notesOf(await reopened(store, other))).toEqual(['other']);
    await pass(60_000);
    expect(notesOf(await opening)).toEqual(['slow']);
  });
});

describe('two tabs', () => {
  test.each([1, 3])('after %i saves in one tab, the work of the other goes on as a copy', async (saves) => {
    const { store: one, id } = await withSample();
    const two = await startApp();
    await reopened(two, id);
    for (let count = 0; count < saves; count += 1) {
      addNote(one, 'one');
      await pass(1000);
    }
    addNote(two, 'two');
    await pass(1000);
    const copy = openedPlan(two);
    expect(two.getState().saving.fork).toEqual({ name: 'Küche & Co copy', cause: 'changed' });
    expect(await readUnderlay(copy.id, copy.floors[1].underlay.filePath)).not.toBeNull();

    const store = await restartApp();
    expect(notesOf(await reopened(store, id)).slice(2)).toEqual(Array(saves).fill('one'));
    expect(notesOf(await reopened(store, copy.id)).slice(2)).toEqual(['two']);
  });

  test('after a rename in another tab, work goes on in the one plan, with its Undo history', async () => {
    const { store: one, id } = await withSample();
    addNote(one, 'before');
    await pass(1000);
    const two = await startApp();
    await two.dispatch(plans.renamePlan(id, 'Renamed'));
    addNote(one, 'after');
    await pass(1000);
    expect(one.getState()).toMatchObject({ saving: { fork: null }, editor: { plan: { id, name: 'Renamed' } } });
    expect(one.getState().editor.past).toHaveLength(2);

    const store = await restartApp();
    expect(recordsOf(store)).toMatchObject([{ name: 'Renamed' }]);
    expect(notesOf(await reopened(store, id)).slice(2)).toEqual(['before', 'after']);
  });

  test('work on a plan that another tab deleted is saved again under its name, and is told as that', async () => {
    const { store: one, id } = await withSample();
    await (await startApp()).dispatch(plans.deletePlan(id));
    addNote(one, 'after');
    await pass(1000);
    expect(one.getState().saving.fork).toEqual({ name: 'Küche & Co', cause: 'deleted' });

    const store = await restartApp();
    expect(store.getState().plans.lostNames).toEqual([]);
    expect(recordsOf(store)).toMatchObject([{ name: 'Küche & Co' }]);
    const plan = await reopened(store, recordsOf(store)[0].id);
    expect([notesOf(plan).at(-1), plan.floors[1].underlay]).toEqual(['after', null]);
  });

  test('a rename in a tab that is behind keeps what the other tab drew', async () => {
    const one = await startApp();
    const id = await savedPlan(one, 'first');
    const two = await startApp();
    await reopened(two, id);
    addNote(one, 'second');
    await pass(1000);
    await two.dispatch(plans.renamePlan(id, 'Renamed'));
    const plan = await reopened(await restartApp(), id);
    expect([plan.name, ...notesOf(plan)]).toEqual(['Renamed', 'first', 'second']);
  });
});

describe('underlay images', () => {
  test('deleting a plan removes its files and leaves its duplicate whole', async () => {
    const { store, id } = await withSample();
    const copy = await store.dispatch(plans.duplicatePlan(id));
    await store.dispatch(plans.deletePlan(id));
    await pass(1000);
    expect(openedPlan(store)).toBeNull();
    expect(pathsLike(new RegExp(id))).toEqual([]);
    expect((await readPlanFile(await store.dispatch(plans.packPlan(copy.id)))).images.size).toBe(1);
  });

  test('an image stays while Undo or Redo can bring it back, and goes once the plan is left', async () => {
    const { store, id } = await withSample();
    const kept = openedPlan(store).floors[1].underlay;
    await writeUnderlay(id, 'underlays/new.png', Uint8Array.of(1));
    editFloor(store, (floor) => ({
      underlay: { ...kept, id: 'new', floorId: floor.id, filePath: 'underlays/new.png' },
    }));
    store.dispatch(stepHistory('past'));
    await pass(1000);
    await reopened(store, id);
    expect(pathsLike(/underlays/)).toHaveLength(2);
    await savedPlan(store, 'other');
    expect(pathsLike(/underlays/)).toEqual([expect.stringContaining(kept.filePath)]);
  });
});
