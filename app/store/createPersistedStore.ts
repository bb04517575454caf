import { createStore, type Mutate, type StateCreator, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';

import { getRowVersion, type RowFormat, type UserStorage } from './userStorage';

export type PersistedStore<State> = Mutate<StoreApi<State>, [['zustand/persist', unknown]]>;

interface StoreDefinition extends RowFormat {
  name: string;
  storage: UserStorage;
}

/** Creates a store of user data. It stays at its initial state until `persist.rehydrate()`. */
export function createPersistedStore<State>(
  { name, storage, ...format }: StoreDefinition,
  createState: StateCreator<State, [['zustand/persist', unknown]]>,
): PersistedStore<State> {
  return createStore<State>()(
    persist<State, [], [], unknown>(createState, {
      name: `user/${name}`,
      version: getRowVersion(format),
      storage: {
        getItem: (key) => storage.readRow(key, format),
        setItem: (key, row) => storage.writeRow(key, row),
        // No store calls `persist.clearStorage`.
        removeItem: () => undefined,
      },
      skipHydration: true,
    }),
  );
}
