import * as v from '@badrap/valita';
import { useStore } from 'zustand';

import { createPersistedStore, type PersistedStore } from './createPersistedStore';
import { useStores } from './storesContext';
import type { UserStorage } from './userStorage';

export type AppearancePreference = 'system' | 'light' | 'dark';

export interface PreferenceState {
  appearance: AppearancePreference;
  setAppearance: (appearance: AppearancePreference) => void;
}

const schema = v.object({
  appearance: v.union(v.literal('system'), v.literal('light'), v.literal('dark')),
});

export function createPreferenceStore(storage: UserStorage): PersistedStore<PreferenceState> {
  return createPersistedStore<PreferenceState>({ name: 'preferences', schema, storage }, (set) => ({
    appearance: 'system',
    setAppearance: (appearance) => set({ appearance }),
  }));
}

export function usePreferences(): PreferenceState {
  return useStore(useStores().preferences);
}
