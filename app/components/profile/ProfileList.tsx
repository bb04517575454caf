import { useFocusEffect } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { type ReactNode, useCallback, useState } from 'react';
import { RefreshControl } from 'react-native';

import { ListScreen, type ListScreenProps } from '@/components/primitives/ListScreen';
import { Banner } from '@/components/primitives/Note';
import { OfflineBanner } from '@/components/states/OfflineBanner';
import { RetryCard } from '@/components/states/RetryCard';
import { showToast } from '@/services/toast';
import { useTheme } from '@/theme/theme';
import { ProfileHeader } from './ProfileHeader';
import { useProfile } from './useProfile';

const NAME_HIDDEN_OFFSET = 56;

interface Props<Item> extends Omit<ListScreenProps<Item>, 'onRefresh'> {
  /** When the tab's data was fetched. Null when it has none. */
  fetchedAt: number | null;
  onRefresh: () => Promise<unknown>;
}

/** A profile tab: the profile header scrolls with the tab's rows. */
export function ProfileList<Item>({
  fetchedAt,
  onRefresh,
  header,
  ...listProps
}: Props<Item>): ReactNode {
  const { member, memberState, vacantSeatName, setIsHeaderVisible } = useProfile();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [isNameVisible, setIsNameVisible] = useState(true);

  // useFocusEffect reruns whenever its callback changes identity.
  useFocusEffect(
    useCallback(() => setIsHeaderVisible(isNameVisible), [isNameVisible, setIsHeaderVisible]),
  );

  async function refreshProfile(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([onRefresh(), memberState.refetch()]);
    setIsRefreshing(false);
    if (!onlineManager.isOnline())
      showToast('You are offline, so this cannot be refreshed.', 'info');
  }

  return (
    <ListScreen
      {...listProps}
      onScroll={({ nativeEvent }) =>
        setIsNameVisible(nativeEvent.contentOffset.y < NAME_HIDDEN_OFFSET)
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshProfile}
          tintColor={colors.textSecondary}
          colors={[colors.brand]}
          progressBackgroundColor={colors.surface}
        />
      }
      header={
        <>
          <OfflineBanner fetchedAt={fetchedAt ?? member.lastFetched} />
          {vacantSeatName && member.status === 'former' && (
            <Banner text={`The seat of ${vacantSeatName} is vacant. This is its last member.`} />
          )}
          <ProfileHeader member={member} />
          {memberState.status === 'failed' && (
            <RetryCard
              hasSavedData
              subject="This MP’s details"
              error={memberState.error}
              onRetry={memberState.refetch}
            />
          )}
          {header}
        </>
      }
    />
  );
}
