import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/primitives/Button';
import type { Member } from '@/model/member/member';
import { playSelectionHaptic } from '@/services/deviceActions';
import { showToast } from '@/services/toast';
import { useAppNavigation } from '@/services/useAppNavigation';
import { useBookmarks } from '@/store/bookmarkStore';

export function ProfileActions({ member }: { member: Member }): ReactNode {
  const navigation = useAppNavigation();
  const { members, addBookmark, removeBookmark } = useBookmarks();
  const isBookmarked = members.some(({ id }) => id === member.id);

  function toggleBookmark(): void {
    playSelectionHaptic();
    if (isBookmarked) removeBookmark(member.id);
    else addBookmark(member);
    showToast(isBookmarked ? 'Bookmark removed.' : 'Bookmarked on your Home screen.');
  }

  return (
    <View style={styles.actions}>
      <IconButton
        icon="search-outline"
        label="Search this MP’s record"
        onPress={() => navigation.navigate('RecordSearch', { member })}
      />
      <IconButton
        icon="stats-chart-outline"
        label="Summary"
        onPress={() => navigation.navigate('Summary', { member })}
      />
      <IconButton
        icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
        label={isBookmarked ? 'Remove bookmark' : 'Bookmark this MP'}
        onPress={toggleBookmark}
      />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
