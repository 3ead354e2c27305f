/**
 * Keeps slices in AsyncStorage, each under a key of its own. Left alone, redux-persist writes the initial
 * state over data that it failed to read and drops failed writes, so its reading and writing pass through here.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer, UnknownAction } from '@reduxjs/toolkit';
import { persistReducer, REHYDRATE, type PersistedState } from 'redux-persist';
import type { ZodType } from 'zod';

import { READ_PATIENCE_MS, SAVE_RETRY_MS } from '@/config/storage.config';
import { watchOtherTabs } from '@/services/storage/TabService';

import { savingActions, type StoreTrouble } from './slices/savingSlice';

interface StoredSlice<State> {
  name: string;
  reducer: Reducer<State>;
  getInitialState: () => State;
}

type Dispatch = (action: UnknownAction) => void;

const kindOf = (value: unknown): string => (Array.isArray(value) ? 'array' : typeof value);

class SliceStorage<State extends object> {
  private readonly key: string;
  /** Stays false after a failed read: nothing is written over what could not be seen. */
  private isWritable = false;
  private storedText: string | null = null;
  private latest: object = {};
  private writing = Promise.resolve();
  private retry: ReturnType<typeof setTimeout> | undefined;
  private trouble: StoreTrouble | null = null;

  constructor(
    private readonly slice: StoredSlice<State>,
    private readonly shape: ZodType | undefined,
    private readonly dispatch: Dispatch,
  ) {
    this.key = `persist:${slice.name}`;
  }

  async read(): Promise<PersistedState> {
    const slow = setTimeout(() => this.report('unread'), READ_PATIENCE_MS);
    try {
      const state = await this.readOrRestore();
      this.isWritable = true;
      if (this.trouble === 'unread') this.report(null);
      watchOtherTabs(this.key, (text) => this.follow(text));
      return state;
    } catch {
      this.report('unread');
      return undefined;
    } finally {
      clearTimeout(slow);
    }
  }

  write(state: object): Promise<void> {
    this.latest = { ...state };
    if (this.isWritable) this.writing = this.writing.then(() => this.writeLatest());
    return this.writing;
  }

  private async readOrRestore(): Promise<PersistedState> {
    const text = await AsyncStorage.getItem(this.key);
    if (text === null) return undefined;
    const state = this.parse(text);
    if (state) {
      this.storedText = text;
      return state;
    }
    await AsyncStorage.setItem(`${this.key}:damaged`, text);
    const previous = this.parse((await AsyncStorage.getItem(`${this.key}:previous`)) ?? '');
    this.report(previous ? 'restored' : 'reset');
    return previous;
  }

  private parse(text: string): PersistedState {
    try {
      const state = JSON.parse(text);
      const isSound = Object.entries(this.slice.getInitialState()).every(
        ([field, initial]) =>
          !(field in state) || initial === null || state[field] === null || kindOf(state[field]) === kindOf(initial),
      );
      return isSound && this.shape?.safeParse(state).success !== false ? state : undefined;
    } catch {
      return undefined;
    }
  }

  private async writeLatest(): Promise<void> {
    clearTimeout(this.retry);
    const text = JSON.stringify(this.latest);
    try {
      if (text !== this.storedText) {
        if (this.storedText) await AsyncStorage.setItem(`${this.key}:previous`, this.storedText);
        await AsyncStorage.setItem(this.key, text);
        this.storedText = text;
      }
      if (this.trouble === 'unwritten') this.report(null);
    } catch {
      this.report('unwritten');
      this.retry = setTimeout(() => void this.write(this.latest), SAVE_RETRY_MS);
    }
  }

  /** Takes over what another tab stored, so that this tab's next write doesn't undo it. */
  private follow(text: string): void {
    const payload = this.parse(text);
    if (!payload) return;
    this.storedText = text;
    this.dispatch({ type: REHYDRATE, key: this.slice.name, payload });
  }

  private report(trouble: StoreTrouble | null): void {
    this.trouble = trouble;
    this.dispatch(savingActions.troubled({ slice: this.slice.name, trouble }));
  }
}

/** Returns the function that wraps a slice's reducer. Without a `shape`, only the types of its fields are checked. */
export function persistence(dispatch: Dispatch) {
  return <State extends object>(slice: StoredSlice<State>, shape?: ZodType): Reducer<State> => {
    const storage = new SliceStorage(slice, shape, dispatch);
    const config = {
      key: slice.name,
      // With a timeout, redux-persist would give up on data that is merely slow, and then overwrite it.
      timeout: 0,
      serialize: false,
      getStoredState: () => storage.read(),
      storage: { ...AsyncStorage, setItem: (_key: string, state: object) => storage.write(state) },
    };
    return persistReducer(config, slice.reducer) as unknown as Reducer<State>;
  };
}
