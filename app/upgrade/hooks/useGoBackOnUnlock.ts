import { useEffect, useRef } from 'react';

import { useAppNavigation } from '@/services/useAppNavigation';
import { useEntitlement } from '@/store/entitlementStore';

/** Closes the screen when a purchase, an approval or a restore ends the free version. */
export function useGoBackOnUnlock(): void {
  const navigation = useAppNavigation();
  const isFree = useEntitlement().level === 'free';
  const wasFree = useRef(isFree);

  useEffect(() => {
    if (wasFree.current && !isFree && navigation.isFocused()) navigation.goBack();
    wasFree.current = isFree;
  }, [isFree, navigation]);
}
