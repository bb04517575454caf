import type { StateStorage } from 'zustand/middleware';

import { createPersistedStore, type PersistedStore } from './createPersistedStore';

export type AppearancePreference = 'system' | 'light' | 'dark';

export interface PreferenceState {
  appearance: AppearancePreference;
  setAppearance: (appearance: AppearancePreference) => void;
}

export function createPreferenceStore(storage: StateStorage): PersistedStore<PreferenceState> {
  return createPersistedStore<PreferenceState>({ name: 'preferences', storage }, (set) => ({
    appearance: 'system',
    setAppearance: (appearance) => set({ appearance }),
  }));
}
