import * as v from 'valibot';
import { useStore } from 'zustand';

import type { Visit } from '@/model/activity/visit';
import {
  createPersistedStore,
  type PersistedStore,
  type UserStorage,
} from './createPersistedStore';
import { useStores } from './storesContext';

const MAX_VISIT_COUNT = 50;

export interface VisitState {
  /** Newest first. */
  visits: { memberId: number; visit: Visit }[];
  getVisit: (memberId: number) => Visit | undefined;
  /** Types that `visit` lacks keep their earlier record. */
  recordVisit: (memberId: number, visit: Visit) => void;
  clearVisits: () => void;
}

const schema = v.object({ visits: v.array(v.any()) });

export function createVisitStore(storage: UserStorage): PersistedStore<VisitState> {
  return createPersistedStore<VisitState>({ name: 'visits', schema, storage }, (set, get) => ({
    visits: [],
    clearVisits: () => set({ visits: [] }),
    getVisit: (memberId) => get().visits.find((entry) => entry.memberId === memberId)?.visit,
    recordVisit: (memberId, visit) => {
      const { visits, getVisit } = get();
      const recorded = { memberId, visit: { ...getVisit(memberId), ...visit } };
      if (JSON.stringify(recorded) === JSON.stringify(visits[0])) return;
      const others = visits.filter((entry) => entry.memberId !== memberId);
      set({ visits: [recorded, ...others].slice(0, MAX_VISIT_COUNT) });
    },
  }));
}

export function useVisits(): VisitState {
  return useStore(useStores().visits);
}
