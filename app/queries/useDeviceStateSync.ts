import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/services';
import { useQueryRuntime } from './queryRuntime';

/** Reports reconnection and foregrounding to the queries and feeds, which then refetch stale data. */
export function useDeviceStateSync(): void {
  const { connectivity } = useServices();
  const { cache, feeds } = useQueryRuntime();

  useEffect(
    () => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [connectivity],
  );

  useEffect(
    () =>
      onlineManager.subscribe((isOnline) => {
        if (isOnline) feeds.resume();
      }),
    [feeds],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state !== 'active') return cache.saveUsageOrder();
      feeds.resume();
      // A suspended app misses network events.
      void connectivity.getIsOnline().then((isOnline) => onlineManager.setOnline(isOnline));
    });
    return () => subscription.remove();
  }, [cache, connectivity, feeds]);
}
