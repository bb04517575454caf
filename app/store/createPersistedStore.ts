import type * as v from 'valibot';
import { createStore, type Mutate, type StateCreator, type StoreApi } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

export type PersistedStore<State> = Mutate<StoreApi<State>, [['zustand/persist', unknown]]>;

/** Converts stored state from one format version to the next. */
type Migration = (state: unknown) => unknown;

interface StoreDefinition {
  name: string;
  /** The shape of the stored state, after its migrations. */
  schema: v.GenericSchema;
  storage: UserStorage;
  /** `migrations[0]` converts version 1 to version 2. Append to this list; never edit an entry. */
  migrations?: Migration[];
}

/** Creates a store of user data. It stays at its initial state until `persist.rehydrate()`. */
export function createPersistedStore<State>(
  { name, storage, migrations = [] }: StoreDefinition,
  createState: StateCreator<State, [['zustand/persist', unknown]]>,
): PersistedStore<State> {
  return createStore<State>()(
    persist<State, [], [], unknown>(createState, {
      name: `user/${name}`,
      storage: createJSONStorage(() => storage),
      version: migrations.length + 1,
      migrate: (storedState, storedVersion) =>
        migrations.slice(storedVersion - 1).reduce((state, migrate) => migrate(state), storedState),
      skipHydration: true,
    }),
  );
}

export type UserStorage = StateStorage;
