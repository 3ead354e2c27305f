import { addNote, failWith, healStorage, notesOf, pass, recordsOf, restartApp } from '../support/storedApp';
import NetInfo from '@react-native-community/netinfo';
import { readPlanFile } from '@/core/formats/planFile';
import { backupStore } from '@/services/backup/BackupService';
import type { LocalBackupStore } from '@/services/backup/LocalBackupStore';
import { BackupQueue } from '@/store/BackupQueue';
import {
  backUpNow,
  connectBackup,
  disconnectBackup,
  listBackups,
  restoreBackup,
  setAutoBackup,
} from '@/store/thunks/backupThunks';
import { createPlan, deletePlan } from '@/store/thunks/planThunks';

import { disk } from '../support/fileSystem';

const mockNetwork = { isConnected: true, report: (_state) => undefined };
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn((report) => {
    mockNetwork.report = report;
    report(mockNetwork);
    return () => undefined;
  }),
}));

const { script } = backupStore as LocalBackupStore;
const uploads = jest.spyOn(backupStore, 'upload');
let store, queue, stop, planId;

/** Zipping takes real turns of the event loop, which the fake clock doesn't give. */
async function settle(ms = 1000) {
  await pass(ms);
  for (let turn = 0; turn < 100; turn++) await new Promise(setImmediate);
  await pass(10);
}

async function launch() {
  stop?.();
  store = await restartApp();
  queue = new BackupQueue(store);
  stop = queue.start();
  await settle();
}

async function run(thunk) {
  await store.dispatch(thunk);
  await settle(0);
}

async function edit(note) {
  addNote(store, note);
  await settle();
}

async function setOnline(isConnected) {
  mockNetwork.isConnected = isConnected;
  mockNetwork.report(mockNetwork);
  await settle(0);
}

const record = (id = planId) => store.getState().backup.records[id];
const copiedNotes = async () => notesOf((await readPlanFile(await backupStore.download(record().remotePath))).plan);

beforeEach(async () => {
  mockNetwork.isConnected = true;
  uploads.mockClear();
  await launch();
  planId = store.dispatch(createPlan()).id;
  await edit('first');
});

test('netinfo is told to make no request before it is asked anything', () => {
  const [configure, listen] = [jest.mocked(NetInfo.configure).mock, jest.mocked(NetInfo.addEventListener).mock];
  expect(configure.calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(configure.invocationCallOrder[0]).toBeLessThan(listen.invocationCallOrder[0]);
});

test('nothing is uploaded unasked, and Back up now stores the native file', async () => {
  await run(connectBackup());
  expect(uploads).not.toHaveBeenCalled();
  await run(backUpNow());
  expect(record()).toMatchObject({ planId, status: 'done', error: null, uploadedAt: expect.any(String) });
  expect(await copiedNotes()).toEqual(['first']);
});

test('offline, a plan stays pending across a restart, and is done on reconnect', async () => {
  await setOnline(false);
  await run(backUpNow());
  await settle(120_000);
  await launch();
  expect(record().status).toBe('pending');
  expect(uploads).not.toHaveBeenCalled();
  await setOnline(true);
  expect(record().status).toBe('done');
});

test.each(['offline', 'timeout'] as const)(
  'a call that meets %s is pending, and retried after 30 s',
  async (outcome) => {
    script.setNext(outcome);
    await run(backUpNow());
    await settle(29_000);
    expect(record().status).toBe('pending');
    expect(uploads).toHaveBeenCalledTimes(1);
    await settle(1000);
    expect(record().status).toBe('done');
  },
);

test('a plan that timed out lets the next one go first', async () => {
  const other = store.dispatch(createPlan()).id;
  script.setNext('timeout');
  await run(backUpNow());
  await settle(30_000);
  expect(uploads.mock.calls.map(([id]) => id)).toEqual([planId, other, planId]);
});

test('a thrown error fails the record with its text, keeps the last good copy, and is not retried unasked', async () => {
  await run(setAutoBackup(true));
  disk.beforeStep = (step, path) => step === 'write' && path.includes('backups/') && failWith('No space left')();
  await edit('second');
  await settle(120_000);
  expect(record()).toMatchObject({ status: 'failed', error: 'No space left' });
  expect(uploads).toHaveBeenCalledTimes(2);
  expect(await copiedNotes()).toEqual(['first']);

  healStorage();
  await run(backUpNow());
  expect(record()).toMatchObject({ status: 'done', error: null });
  expect(await copiedNotes()).toEqual(['first', 'second']);
});

test('a refused token keeps the queue, across a restart, until the user reconnects', async () => {
  const other = store.dispatch(createPlan()).id;
  script.setNext('token refused');
  await run(backUpNow());
  await settle(120_000);
  await launch();
  expect(store.getState().backup.connection).toBe('refused');
  expect([record().status, record(other).status]).toEqual(['pending', 'pending']);
  expect(uploads).toHaveBeenCalledTimes(1);
  await run(connectBackup());
  expect([record().status, record(other).status]).toEqual(['done', 'done']);
});

test('while the queue is held Auto-backup does nothing at all, and then uploads only what changed, once', async () => {
  planId = store.dispatch(createPlan()).id;
  await run(setAutoBackup(true));
  uploads.mockClear();
  queue.hold(true);
  const before = store.getState().backup;
  for (const note of ['a', 'b', 'c']) await edit(note);
  await settle(120_000);
  expect(store.getState().backup).toBe(before);

  queue.hold(false);
  await settle();
  expect(uploads).toHaveBeenCalledTimes(1);
  expect(await copiedNotes()).toEqual(['a', 'b', 'c']);
});

test('a plan that changes during its upload is uploaded again', async () => {
  disk.beforeRead = (path) => new Promise((done) => (path.includes('backups/') ? setTimeout(done, 5000) : done()));
  await run(backUpNow());
  await edit('second');
  healStorage();
  await settle(5000);
  expect(record().status).toBe('done');
  expect(await copiedNotes()).toEqual(['first', 'second']);
});

test('Disconnect stops Auto-backup and gives up the token', async () => {
  await run(setAutoBackup(true));
  await run(disconnectBackup());
  await edit('second');
  expect(uploads).toHaveBeenCalledTimes(1);
  await expect(store.dispatch(listBackups())).rejects.toThrow('Access to the backup has ended');
  expect(store.getState()).toMatchObject({ backup: { connection: 'none' }, settings: { autoBackup: false } });
});

test('Restore makes a new plan, and deleting a plan keeps its copy', async () => {
  await run(backUpNow());
  await edit('second');
  const restored = await store.dispatch(restoreBackup(record().remotePath));
  expect(notesOf(restored)).toEqual(['first']);
  expect(notesOf(store.getState().editor.plan)).toEqual(['first', 'second']);
  expect(recordsOf(store).map(({ id }) => id)).toEqual([planId, restored.id]);

  await setOnline(false);
  await run(backUpNow());
  await run(deletePlan(planId));
  await setOnline(true);
  expect((await store.dispatch(listBackups())).map((copy) => copy.planId)).toEqual([restored.id, planId]);
  expect(await copiedNotes()).toEqual(['first']);
});
