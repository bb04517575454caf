import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/services';

/** Reports reconnection and foregrounding to the query client, which then refetches stale data. */
export function useDeviceStateSync(): void {
  const { connectivity } = useServices();

  useEffect(
    () => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [connectivity],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      // A suspended app misses network events.
      if (state === 'active') {
        void connectivity.getIsOnline().then((isOnline) => onlineManager.setOnline(isOnline));
      }
    });
    return () => subscription.remove();
  }, [connectivity]);
}
