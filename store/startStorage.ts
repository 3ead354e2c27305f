/** Connects a store to storage: reads what is there, then saves what changes. */
import { persistStore } from 'redux-persist';

import { keepAppOffline } from '@/services/device/UpdateService';
import { askBeforeClosing } from '@/services/storage/TabService';

import type { AppStore } from './index';
import { indexPlans, patiently } from './planIndex';
import { savingActions } from './slices/savingSlice';

const started = new WeakMap<AppStore, Promise<void>>();

async function start(store: AppStore): Promise<void> {
  const saver = store.dispatch((_dispatch, _getState, extra) => extra);
  store.subscribe(() => saver.follow(store.getState().editor.plan));
  askBeforeClosing(() => {
    void saver.flush();
    return saver.hasUnsavedWork;
  });

  const loading = new Promise<boolean>((resolve) => persistStore(store, null, () => resolve(true)));
  const isLoaded = await patiently(loading);
  void store.dispatch(indexPlans());
  keepAppOffline(() => store.dispatch(savingActions.updateFetched()));
  // Records that arrive late replace the rebuilt ones, and may be older.
  if (!isLoaded) void loading.then(() => store.dispatch(indexPlans()));
}

/** Resolves once the persisted slices have loaded, or have taken too long. The plans' files are checked after that. */
export function startStorage(store: AppStore): Promise<void> {
  const starting = started.get(store) ?? start(store);
  started.set(store, starting);
  return starting;
}
