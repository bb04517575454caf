import { useUserData } from './storesContext';

interface HistoryControls {
  clearLookups: () => Promise<void>;
  clearVisits: () => Promise<void>;
}

/** Each returned function rejects unless the cleared values are also gone from storage. */
export function useClearHistory(): HistoryControls {
  const { stores, userStorage } = useUserData();
  return {
    clearLookups() {
      stores.recentLookups.getState().clearLookups();
      return userStorage.purgeOldValues(['user/lookups']);
    },
    clearVisits() {
      stores.visits.getState().clearVisits();
      return userStorage.purgeOldValues(['user/visits']);
    },
  };
}
