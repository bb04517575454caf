import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import {
  type ReactNode,
  type RefObject,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';

import { ListScreen, type ListScreenProps } from '@/components/primitives/ListScreen';
import { useRefreshControl } from '@/components/primitives/useRefreshControl';
import { OfflineBanner } from '@/components/states/OfflineBanner';
import { ResourceStatus } from '@/components/states/ResourceStatus';
import { SPACING } from '@/theme/metrics';
import { HeightLock } from './HeightLock';
import { ToolbarLayoutContext, ToolbarScrollView } from './ToolbarScrollView';
import { useProfile } from './useProfile';

const NAME_HIDDEN_OFFSET = 44;

interface Props<Item> extends Omit<ListScreenProps<Item>, 'onRefresh' | 'ref'> {
  ref?: RefObject<FlashListRef<Item> | null>;
  /** Lies between the profile header and `header`, and sticks to the top of the screen. */
  toolbar?: ReactNode;
  /**
   * The tab's own account of what is loading or has failed, which includes the member record. It
   * lies below the toolbar, and never moves a scrolled list.
   */
  status?: ReactNode;
  /** Identifies the toolbar's selection. When it changes, a scrolled list returns to its first row. */
  filterKey?: string;
  /** True while a field in the toolbar has focus: the toolbar moves up to clear the keyboard. */
  isToolbarFocused?: boolean;
  /** When the tab's data was fetched. Null when it has none. */
  fetchedAt: number | null;
  onRefresh?: () => Promise<unknown>;
}

/** A profile tab: the profile header scrolls with the tab's rows. */
export function ProfileList<Item>({
  ref,
  toolbar,
  status,
  filterKey,
  isToolbarFocused = false,
  fetchedAt,
  onRefresh,
  onScroll,
  header,
  ...listProps
}: Props<Item>): ReactNode {
  const { member, memberState, profileHeader, setIsHeaderVisible } = useProfile();
  const refreshControl = useRefreshControl(() =>
    Promise.all([onRefresh?.(), memberState.refetch()]),
  );
  const [isNameVisible, setIsNameVisible] = useState(true);
  const [toolbarOffset, setToolbarOffset] = useState(0);
  const [statusHeight, setStatusHeight] = useState(0);
  const [isLeadingContentHidden, setIsLeadingContentHidden] = useState(false);
  const [isStatusHidden, setIsStatusHidden] = useState(false);
  const defaultRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? defaultRef;
  useScrollToTop(listRef);

  // useFocusEffect reruns whenever its callback changes identity.
  useFocusEffect(
    useCallback(() => setIsHeaderVisible(isNameVisible), [isNameVisible, setIsHeaderVisible]),
  );

  const revealFirstRow = useEffectEvent(() => {
    const list = listRef.current;
    if (list && (isToolbarFocused || list.getAbsoluteLastScrollOffset() > toolbarOffset)) {
      list.scrollToOffset({ offset: toolbarOffset, animated: false });
    }
  });
  useEffect(() => revealFirstRow(), [filterKey]);
  useEffect(() => {
    if (isToolbarFocused) revealFirstRow();
  }, [isToolbarFocused]);

  const leadingContent = (
    <>
      <OfflineBanner fetchedAt={fetchedAt ?? member.lastFetched} />
      {profileHeader}
      {!status && <ResourceStatus state={memberState} subject="This MP’s details" />}
    </>
  );

  return (
    <ToolbarLayoutContext
      value={{ leadingContent, isLeadingContentHidden, toolbar, toolbarOffset, setToolbarOffset }}
    >
      <ListScreen
        {...listProps}
        ref={listRef}
        renderScrollComponent={ToolbarScrollView}
        header={
          <>
            {status && (
              <HeightLock
                testID="list-status"
                isLocked={isStatusHidden}
                style={styles.status}
                onLayout={({ nativeEvent }) => setStatusHeight(nativeEvent.layout.height)}
              >
                {status}
              </HeightLock>
            )}
            {header}
          </>
        }
        onScroll={(event) => {
          const offset = event.nativeEvent.contentOffset.y;
          setIsNameVisible(offset < NAME_HIDDEN_OFFSET);
          setIsLeadingContentHidden(Math.ceil(offset) >= toolbarOffset);
          setIsStatusHidden(offset > toolbarOffset + statusHeight);
          onScroll?.(event);
        }}
        refreshControl={refreshControl}
      />
    </ToolbarLayoutContext>
  );
}

const styles = StyleSheet.create({ status: { gap: SPACING.md } });
