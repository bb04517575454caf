import * as v from 'valibot';
import { useStore } from 'zustand';

import {
  createPersistedStore,
  type PersistedStore,
  type UserStorage,
} from './createPersistedStore';
import { useStores } from './storesContext';

export type AppearancePreference = 'system' | 'light' | 'dark';

export interface PreferenceState {
  appearance: AppearancePreference;
  setAppearance: (appearance: AppearancePreference) => void;
}

const schema = v.object({ appearance: v.picklist(['system', 'light', 'dark']) });

export function createPreferenceStore(storage: UserStorage): PersistedStore<PreferenceState> {
  return createPersistedStore<PreferenceState>({ name: 'preferences', schema, storage }, (set) => ({
    appearance: 'system',
    setAppearance: (appearance) => set({ appearance }),
  }));
}

export function usePreferences(): PreferenceState {
  return useStore(useStores().preferences);
}
