/** The app's one Redux store. */
import { combineReducers, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import { persistence } from './persistence';
import { PlanSaver } from './PlanSaver';
import { BACKUP_SHAPE, backupSlice } from './slices/backupSlice';
import { clipboardSlice } from './slices/clipboardSlice';
import { editorSlice } from './slices/editorSlice';
import { librarySlice } from './slices/librarySlice';
import { PAPER_SHAPE, paperSlice } from './slices/paperSlice';
import { plansSlice } from './slices/plansSlice';
import { PURCHASES_SHAPE, purchasesSlice } from './slices/purchasesSlice';
import { savingSlice } from './slices/savingSlice';
import { settingsSlice } from './slices/settingsSlice';
import { LIBRARY_SHAPE, PLANS_SHAPE, SETTINGS_SHAPE } from './storedShapes';

function rootReducer(persisted: ReturnType<typeof persistence>) {
  return combineReducers({
    editor: editorSlice.reducer,
    clipboard: clipboardSlice.reducer,
    saving: savingSlice.reducer,
    settings: persisted(settingsSlice, SETTINGS_SHAPE),
    plans: persisted(plansSlice, PLANS_SHAPE),
    library: persisted(librarySlice, LIBRARY_SHAPE),
    paper: persisted(paperSlice, PAPER_SHAPE),
    purchases: persisted(purchasesSlice, PURCHASES_SHAPE),
    backup: persisted(backupSlice, BACKUP_SHAPE),
  });
}

/** A store that neither reads nor writes storage until `startStorage`. */
export function makeStore() {
  const dispatch = (action: UnknownAction): void => void made.dispatch(action);
  const made = configureStore({
    reducer: rootReducer(persistence(dispatch)),
    middleware: (defaults) =>
      // Both checks walk the whole plan on every action.
      defaults({ serializableCheck: false, immutableCheck: false, thunk: { extraArgument: new PlanSaver(dispatch) } }),
    devTools: false,
  });
  return made;
}

export const store = makeStore();

export type AppStore = ReturnType<typeof makeStore>;
export type RootState = ReturnType<ReturnType<typeof rootReducer>>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, PlanSaver, UnknownAction>;
