import { useUserData } from './storesContext';

/** The returned function rejects unless no stored value can still hold a postcode. */
export function useClearPostcodes(): () => Promise<void> {
  const { stores, userStorage } = useUserData();
  return () => {
    stores.myMp.getState().clearPostcode();
    stores.recentLookups.getState().removePostcodes();
    return userStorage.purgeOldValues(['user/myMp', 'user/lookups']);
  };
}
