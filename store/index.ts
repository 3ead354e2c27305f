/** The app's one Redux store. */
import { combineReducers, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import { BACKUP_SHAPE, backupSlice } from './backupSlice';
import { clipboardSlice } from './clipboardSlice';
import { editorSlice } from './editorSlice';
import { librarySlice } from './librarySlice';
import { PAPER_SHAPE, paperSlice } from './paperSlice';
import { persistence } from './persistence';
import { PlanSaver } from './PlanSaver';
import { plansSlice } from './plansSlice';
import { PURCHASES_SHAPE, purchasesSlice } from './purchasesSlice';
import { savingSlice } from './savingSlice';
import { settingsSlice } from './settingsSlice';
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
