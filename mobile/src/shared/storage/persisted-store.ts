import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage, StorageClient } from './key-value-storage';
import { decodeStoredValue, encodeStoredValue } from './stored-value';

export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;

export interface PersistedStore<State> extends ReadonlyStore<State>, StorageClient {
  /** Changes the state at once, and resolves when it is stored. Does nothing while closed. */
  update(changes: Partial<State>): Promise<void>;
}

/** Unlike zustand's `persist`, writes can be awaited and the storage changes with the account. */
export function createPersistedStore<State extends object>(
  key: string,
  schema: z.ZodType<State>,
  initialState: NoInfer<State>,
): PersistedStore<State> {
  const { setState, ...store } = createStore<State>(() => initialState);
  let storage: KeyValueStorage | null = null;

  return {
    ...store,
    async open(newStorage) {
      setState(decodeStoredValue(await newStorage.getItem(key), schema) ?? initialState, true);
      storage = newStorage;
    },
    close() {
      storage = null;
      setState(initialState, true);
    },
    async update(changes) {
      if (!storage) return;
      setState(changes);
      await storage.multiSet([[key, encodeStoredValue(store.getState())]]);
    },
  };
}
