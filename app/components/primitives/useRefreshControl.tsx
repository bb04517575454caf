import { onlineManager } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { showToast } from '@/services/toast';
import { useTheme } from '@/theme/theme';

/** Returns a list's `refreshControl`, which spins until `onRefresh` has resolved. */
export function useRefreshControl(
  onRefresh: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
    if (!onlineManager.isOnline()) {
      showToast('You are offline, so this cannot be refreshed.', 'info');
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshList}
      tintColor={colors.textSecondary}
      colors={[colors.brand]}
      progressBackgroundColor={colors.surface}
    />
  );
}
