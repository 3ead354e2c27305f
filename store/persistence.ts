/** Keeps a slice in AsyncStorage, each under a key of its own. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

export function persisted<State>(slice: { name: string; reducer: Reducer<State> }): Reducer<State> {
  // With a timeout, redux-persist would write the initial state over data that is merely slow to load.
  const config = { key: slice.name, storage: AsyncStorage, timeout: 0 };
  return persistReducer(config, slice.reducer) as unknown as Reducer<State>;
}
