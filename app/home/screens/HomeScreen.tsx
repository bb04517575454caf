import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ListScreen } from '@/components/primitives/ListScreen';
import { Banner } from '@/components/primitives/Note';
import { SectionHeading } from '@/components/primitives/SectionHeading';
import { useRefreshControl } from '@/components/primitives/useRefreshControl';
import { useVisibleRows } from '@/components/primitives/useVisibleRows';
import { MessageCard } from '@/components/states/MessageCard';
import { OfflineBanner } from '@/components/states/OfflineBanner';
import { BookmarkRow } from '@/home/components/BookmarkRow';
import { HomeHeader } from '@/home/components/HomeHeader';
import { LookupForm } from '@/home/components/LookupForm';
import { MyMpCard } from '@/home/components/MyMpCard';
import { RecentLookups } from '@/home/components/RecentLookups';
import { useIsMyMpRefreshed } from '@/home/hooks/useIsMyMpRefreshed';
import { useLookup } from '@/home/hooks/useLookup';
import { useLookupForm } from '@/home/hooks/useLookupForm';
import type { Lookup } from '@/model/member/lookup';
import type { Member } from '@/model/member/member';
import { CONNECT_TO_LOOK_UP } from '@/model/text/messages';
import { useRefreshMembers } from '@/queries/useRefreshMembers';
import type { ScreenProps } from '@/services/useAppNavigation';
import { useIsAppActive } from '@/services/useIsAppActive';
import { useIsOnline } from '@/services/useIsOnline';
import { useBookmarks } from '@/store/bookmarkStore';
import { useMyMp } from '@/store/myMpStore';
import { useRecentLookups } from '@/store/recentLookupStore';
import { layoutStyles } from '@/theme/layoutStyles';

export function HomeScreen({ route: { params } }: ScreenProps<'Home'>): ReactNode {
  const { myMp } = useMyMp();
  const bookmarks = useBookmarks().members;
  const hasLookups = useRecentLookups().lookups.length > 0;
  const isOnline = useIsOnline();
  const form = useLookupForm(params);
  const controls = useLookup(() => form.updateValues({ text: '' }));
  const list = useRef<FlashListRef<Member>>(null);

  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const isMyMpRefreshed = useIsMyMpRefreshed(myMp?.member, isVisible);
  const { isRowVisible, onViewableItemsChanged } = useVisibleRows();
  const refreshMembers = useRefreshMembers();
  const refreshControl = useRefreshControl(() =>
    refreshMembers([
      ...(myMp ? [myMp.member] : []),
      ...bookmarks.filter(({ id }, index) => id !== myMp?.member.id && isRowVisible(index)),
    ]),
  );

  const applyParams = useEffectEvent((lookup: Lookup | undefined) => {
    list.current?.scrollToTop();
    if (lookup) controls.runLookup(lookup, 'form');
  });
  useEffect(() => {
    if (params) applyParams(params.lookup);
  }, [params]);

  const isEmpty = !myMp && !hasLookups && bookmarks.length === 0;
  const hasFailure = controls.state !== null && controls.state.status !== 'loading';

  return (
    <SafeAreaView edges={['top']} style={layoutStyles.fill}>
      <ListScreen
        ref={list}
        data={bookmarks}
        keyExtractor={({ id }) => String(id)}
        refreshControl={refreshControl}
        onViewableItemsChanged={onViewableItemsChanged}
        renderItem={({ item, index }) => (
          <BookmarkRow
            savedMember={item}
            isFirst={index === 0}
            isLast={index === bookmarks.length - 1}
            isFetchEnabled={isMyMpRefreshed && isRowVisible(index)}
          />
        )}
        header={
          <>
            <HomeHeader />
            <OfflineBanner fetchedAt={(myMp?.member ?? bookmarks[0])?.lastFetched ?? null} />
            <LookupForm form={form} controls={controls} isCompact={myMp !== null} />
            {myMp && (
              <>
                <SectionHeading title="My MP" />
                <MyMpCard
                  key={myMp.member.id}
                  myMp={myMp}
                  controls={controls}
                  isFetchEnabled={isVisible}
                />
              </>
            )}
            {bookmarks.length > 0 && <SectionHeading title="Bookmarks" />}
          </>
        }
        footer={
          <>
            <RecentLookups controls={controls} />
            {isEmpty && !hasFailure && (
              <>
                {!isOnline && <Banner icon="cloud-offline-outline" text={CONNECT_TO_LOOK_UP} />}
                <MessageCard
                  icon="location-outline"
                  title="Enter your postcode to find your MP."
                  detail="See how they vote, what they say and what they declare, straight from Parliament’s own record."
                />
              </>
            )}
          </>
        }
      />
    </SafeAreaView>
  );
}
