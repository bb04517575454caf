import * as v from '@badrap/valita';
import { useStore } from 'zustand';

import type { Visit } from '@/model/activity/visit';
import { addCalendarDays, getLaterDate } from '@/model/dates/calendarDate';
import { createPersistedStore, type PersistedStore } from './createPersistedStore';
import { useStores } from './storesContext';
import type { UserStorage } from './userStorage';

const MAX_VISIT_COUNT = 200;

export interface VisitState {
  /** Newest first. */
  visits: { memberId: number; visit: Visit }[];
  getVisit: (memberId: number) => Visit | undefined;
  /** Types that `visit` lacks keep their earlier record. */
  recordVisit: (memberId: number, visit: Visit) => void;
  clearVisits: () => void;
}

const seenItemsSchema = v.object({ cutoffDate: v.string(), keys: v.array(v.string()) });
const schema = v.object({
  visits: v.array(v.object({ memberId: v.number(), visit: v.record(seenItemsSchema) })),
});

/**
 * Version 1 listed the 14 days before a visit, with one key for a whole debate and none for an
 * answer. The speeches and questions up to the day of that visit count as viewed.
 */
function migrateToVersion2(state: unknown): unknown {
  const visits = schema.parse(state, { mode: 'strip' }).visits.map(({ memberId, visit }) => {
    const { speech, question } = visit;
    const visitDate = question && addCalendarDays(question.cutoffDate, 14);
    const lastSpeechDate = speech?.keys
      .map((key) => key.slice(0, 10))
      .reduce(getLaterDate, speech.cutoffDate);
    return {
      memberId,
      visit: {
        ...visit,
        ...(lastSpeechDate && { speech: { cutoffDate: lastSpeechDate, keys: [] } }),
        ...(visitDate && { question: { cutoffDate: visitDate, keys: [] } }),
      },
    };
  });
  return { visits };
}

export function createVisitStore(storage: UserStorage): PersistedStore<VisitState> {
  return createPersistedStore<VisitState>(
    { name: 'visits', schema, migrations: [migrateToVersion2], storage },
    (set, get) => ({
      visits: [],
      clearVisits: () => set({ visits: [] }),
      getVisit: (memberId) => get().visits.find((entry) => entry.memberId === memberId)?.visit,
      recordVisit: (memberId, visit) => {
        const { visits, getVisit } = get();
        const recorded = { memberId, visit: { ...getVisit(memberId), ...visit } };
        const others = visits.filter((entry) => entry.memberId !== memberId);
        set({ visits: [recorded, ...others].slice(0, MAX_VISIT_COUNT) });
      },
    }),
  );
}

export function useVisits(): VisitState {
  return useStore(useStores().visits);
}
