import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { MessageCard } from '../../components/MessageCard';
import { Banner } from '../../components/Note';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RetryCard } from '../../components/RetryCard';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionHeading } from '../../components/SectionHeading';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { CONNECT_TO_LOOK_UP } from '../../model/messages';
import { useRuntime } from '../../services/runtime';
import { layoutStyles } from '../../theme/layoutStyles';
import { Bookmarks } from '../components/Bookmarks';
import { HomeHeader } from '../components/HomeHeader';
import { LookupForm } from '../components/LookupForm';
import { MyMpCard } from '../components/MyMpCard';
import { RecentLookups } from '../components/RecentLookups';
import { useLookup } from '../hooks/useLookup';

const TOO_MANY_MATCHES = 'That matches too many MPs. Type more of the name.';

export function HomeScreen({ navigation, route }: ScreenProps<'Home'>): ReactNode {
  const { stores } = useRuntime();
  const myMp = useStore(stores.myMp, (state) => state.myMp);
  const newestLookup = useStore(stores.recentLookups, (state) => state.lookups[0]);
  const hasBookmarks = useStore(stores.bookmarks, (state) => state.members.length > 0);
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
          refusalMessage={state.status === 'tooMany' ? TOO_MANY_MATCHES : null}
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
