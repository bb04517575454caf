import { useStores } from './storesContext';

export function useClearPostcodes(): () => Promise<void> {
  const { myMp, recentLookups } = useStores();
  return async () => {
    myMp.getState().clearPostcode();
    recentLookups.getState().removePostcodes();
  };
}
