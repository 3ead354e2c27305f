/** The app's one Redux store. */
import { combineReducers, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { editorSlice } from './editorSlice';
import { librarySlice } from './librarySlice';
import { persisted } from './persistence';
import { plansSlice } from './plansSlice';
import { settingsSlice } from './settingsSlice';

function rootReducer() {
  return combineReducers({
    editor: editorSlice.reducer,
    settings: persisted(settingsSlice),
    plans: persisted(plansSlice),
    library: persisted(librarySlice),
  });
}

/** A store that has not read storage yet. */
export function makeStore() {
  return configureStore({
    reducer: rootReducer(),
    // Both checks walk the whole plan on every action.
    middleware: (defaults) => defaults({ serializableCheck: false, immutableCheck: false }),
    devTools: false,
  });
}

export const store = makeStore();

export type AppStore = ReturnType<typeof makeStore>;
export type RootState = ReturnType<ReturnType<typeof rootReducer>>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, undefined, UnknownAction>;

export function startStorage(target: AppStore): Promise<void> {
  return new Promise((resolve) => persistStore(target, null, () => resolve()));
}
