import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistedState } from 'redux-persist';
import type { KeyValueStorage } from './KeyValueStorage';
import type { RetryingWriter } from './RetryingWriter';
import { decodeValue, encodeValue, type StoredFormat } from './storedFormat';

interface Slice<State> {
  name: string;
  reducer: Reducer<State>;
  getInitialState(): State;
}

export function getSliceKey(sliceName: string): string {
  return `slice:${sliceName}`;
}

/**
 * Reads and validates a slice, then returns its reducer wrapped by redux-persist. Reading first matters:
 * redux-persist answers a failed read by writing the initial state over the stored one.
 */
export async function loadPersistedReducer<State extends object>(
  slice: Slice<State>,
  format: StoredFormat<State>,
  { storage, writer }: { storage: KeyValueStorage; writer: RetryingWriter },
): Promise<Reducer<State>> {
  const key = getSliceKey(slice.name);
  const text = await storage.getItem(key);
  const loadedState = text === null ? slice.getInitialState() : decodeValue(format, text);
  let writtenState = loadedState;

  function writeState(_key: string, { _persist, ...fields }: State & { _persist: unknown }): Promise<void> {
    const state = fields as State;
    // redux-persist rewrites every slice after rehydration, although nothing has changed.
    const fieldNames = Object.keys(state) as (keyof State)[];
    if (fieldNames.some((fieldName) => state[fieldName] !== writtenState[fieldName])) {
      writer.write(key, encodeValue(format, state));
      writtenState = state;
    }
    return Promise.resolve();
  }

  const persistedReducer = persistReducer(
    {
      key,
      keyPrefix: '',
      timeout: 0,
      serialize: false,
      getStoredState: () => Promise.resolve(loadedState as PersistedState),
      storage: {
        getItem: () => storage.getItem(key),
        removeItem: () => storage.removeItem(key),
        setItem: writeState,
      },
    },
    slice.reducer,
  );
  // The added `_persist` field is redux-persist's own, so the app's state type leaves it out.
  return persistedReducer as unknown as Reducer<State>;
}
