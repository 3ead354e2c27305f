/** Starts, kills and restarts the store over storage in memory. Import it before any of the app's modules. */
import { makeStore } from '@/store';
import { applyOutcome } from '@/store/thunks/editThunks';
import { startStorage } from '@/store/startStorage';

import { disk } from './fileSystem';

export const keyStore = {
  items: new Map<string, string>(),
  beforeRead: async (_key: string): Promise<void> => undefined,
  beforeWrite: (_key: string): void => undefined,
};
const mockKeyStore = keyStore;

jest.mock('@react-native-async-storage/async-storage', () => ({
  async getItem(key) {
    await mockKeyStore.beforeRead(key);
    return mockKeyStore.items.get(key) ?? null;
  },
  async setItem(key, text) {
    mockKeyStore.beforeWrite(key);
    mockKeyStore.items.set(key, text);
  },
}));

export const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

export function failWith(message: string): () => never {
  return () => {
    throw new Error(message);
  };
}

export function healStorage() {
  disk.heal();
  keyStore.beforeRead = async () => undefined;
  keyStore.beforeWrite = () => undefined;
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  jest.clearAllTimers();
  healStorage();
  disk.wipe();
  keyStore.items.clear();
});

/** A second call without a restart is a second tab. */
export async function startApp() {
  const store = makeStore();
  void startStorage(store);
  await pass(10_000);
  return store;
}

export const snapshot = () => ({
  files: new Map(disk.files),
  folders: new Set(disk.folders),
  items: new Map(keyStore.items),
});

/** Whatever was running stops, and the app starts over storage as it stood at `moment`. */
export function restartApp(moment = snapshot()) {
  jest.clearAllTimers();
  disk.files = new Map(moment.files);
  disk.folders = new Set(moment.folders);
  keyStore.items = new Map(moment.items);
  return startApp();
}

/** Storage as it stood before each single step of the work, and at its end. */
export async function momentsOf(work: () => unknown) {
  const moments = [];
  disk.beforeStep = keyStore.beforeWrite = () => void moments.push(snapshot());
  await work();
  await pass(1000);
  healStorage();
  return [...moments, snapshot()];
}

export function editFloor(store, change) {
  const { plan, floorId } = store.getState().editor;
  const floor = plan.floors.find(({ id }) => id === floorId);
  expect(store.dispatch(applyOutcome({ floor: { ...floor, ...change(floor) } }))).toBeNull();
}

export const addNote = (store, text: string) =>
  editFloor(store, ({ id, notes }) => ({
    notes: [
      ...notes,
      { id: `note-${notes.length}`, floorId: id, kind: 'text', points: [{ x: 0, y: 0 }], text, hue: 0 },
    ],
  }));

export const notesOf = (plan) => plan.floors[0].notes.map(({ text }) => text);
export const openedPlan = (store) => store.getState().editor.plan;
export const recordsOf = (store) => Object.values<{ id: string; name: string }>(store.getState().plans.records);
export const pathsLike = (pattern: RegExp) => [...disk.files.keys()].filter((path) => pattern.test(path));
