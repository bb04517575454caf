import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Banner } from '@/components/primitives/Note';
import { ScrollScreen } from '@/components/primitives/ScrollScreen';
import { SectionHeading } from '@/components/primitives/SectionHeading';
import { MessageCard } from '@/components/states/MessageCard';
import { OfflineBanner } from '@/components/states/OfflineBanner';
import { RetryCard } from '@/components/states/RetryCard';
import { Bookmarks } from '@/home/components/Bookmarks';
import { HomeHeader } from '@/home/components/HomeHeader';
import { LookupForm } from '@/home/components/LookupForm';
import { MyMpCard } from '@/home/components/MyMpCard';
import { RecentLookups } from '@/home/components/RecentLookups';
import { useLookup } from '@/home/hooks/useLookup';
import { CONNECT_TO_LOOK_UP } from '@/model/text/messages';
import { useAnnouncement } from '@/services/useAnnouncement';
import type { ScreenProps } from '@/services/useAppNavigation';
import { useIsOnline } from '@/services/useIsOnline';
import { useBookmarks } from '@/store/bookmarkStore';
import { useMyMp } from '@/store/myMpStore';
import { useRecentLookups } from '@/store/recentLookupStore';
import { layoutStyles } from '@/theme/layoutStyles';

const TOO_MANY_MATCHES = 'That matches too many MPs. Type more of the name.';

export function HomeScreen({ navigation, route }: ScreenProps<'Home'>): ReactNode {
  const { myMp } = useMyMp();
  const [newestLookup] = useRecentLookups().lookups;
  const hasBookmarks = useBookmarks().members.length > 0;
  const isOnline = useIsOnline();
  const { state, runLookup, repeatLookup, cancelLookup } = useLookup();

  const isEmpty = !myMp && !newestLookup && !hasBookmarks;
  const needsConnection = !isOnline && (isEmpty || state.status === 'offline');
  useAnnouncement(needsConnection ? CONNECT_TO_LOOK_UP : null);

  return (
    <SafeAreaView edges={['top']} style={layoutStyles.fill}>
      <ScrollScreen>
        <HomeHeader />
        {needsConnection ? (
          <Banner icon="cloud-offline-outline" text={CONNECT_TO_LOOK_UP} />
        ) : (
          <OfflineBanner fetchedAt={myMp?.member.lastFetched ?? null} />
        )}
        <LookupForm
          // Empties the field once its text has been saved as a lookup, or cleared in Settings.
          key={newestLookup?.createdAt}
          kind={route.params?.searchKind ?? 'postcode'}
          onChangeKind={(searchKind) => navigation.setParams({ searchKind })}
          isLoading={state.status === 'loading'}
          errorMessage={state.status === 'tooMany' ? TOO_MANY_MATCHES : null}
          onSubmit={runLookup}
          onEdit={cancelLookup}
        />
        {state.status === 'failed' && (
          <RetryCard
            subject="Search results"
            error={state.error}
            onRetry={() => runLookup(state.lookup)}
          />
        )}
        {myMp && (
          <>
            <SectionHeading title="My MP" />
            <MyMpCard key={myMp.member.id} myMp={myMp} onLookup={runLookup} />
          </>
        )}
        <Bookmarks />
        <RecentLookups onSelect={repeatLookup} />
        {isEmpty && state.status !== 'failed' && (
          <MessageCard
            icon="location-outline"
            title="Enter your postcode to find your MP."
            detail="See how they vote, what they say and what they declare, straight from Parliament’s own record."
          />
        )}
      </ScrollScreen>
    </SafeAreaView>
  );
}
