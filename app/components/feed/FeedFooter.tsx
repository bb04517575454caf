import type { ReactNode } from 'react';

import { Button } from '@/components/primitives/Button';
import { Note } from '@/components/primitives/Note';
import { MessageCard, OfflineCard } from '@/components/states/MessageCard';
import { Skeleton } from '@/components/states/Skeleton';
import { UnlockBanner } from '@/components/states/UnlockBanner';
import { FREE_WINDOW_DAYS } from '@/model/access';
import { getSourceLimitNotes } from '@/model/activity/sourceLimits';
import type { Member } from '@/model/member/member';
import { getKnownPeriods } from '@/model/member/service';
import { CONNECT_TO_LOOK_UP, NOTHING_RECORDED } from '@/model/text/messages';
import type { Feed } from '@/queries/feed/useActivityFeed';
import { useServicePeriods } from '@/queries/useServicePeriods';
import { useAccess } from '@/store/useAccess';
import { FullRecordLinks } from './FullRecordLinks';
import { formatSourceNames, SourceFailures } from './SourceStatus';

const FREE_WINDOW = `the last ${FREE_WINDOW_DAYS} days`;

interface Props {
  feed: Feed;
  member: Member;
  searchText: string | undefined;
}

function EmptyMessage({ feed: { sources, hasOlderItems }, searchText }: Props): ReactNode {
  const names = formatSourceNames(sources, 'or');
  const period = hasOlderItems ? ` in ${FREE_WINDOW}` : '';
  if (searchText !== undefined) {
    return (
      <MessageCard
        icon="search-outline"
        title={`No ${names} match “${searchText}”${period}.`}
        detail="Check the spelling, or try fewer words."
      />
    );
  }
  return hasOlderItems ? (
    <MessageCard icon="calendar-outline" title={`No ${names}${period}.`} />
  ) : (
    <MessageCard icon="file-tray-outline" title={NOTHING_RECORDED} />
  );
}

/** Says why a fully loaded list stops: at the end of the free window, or of the record. */
function FeedEnd(props: Props): ReactNode {
  const { feed, member, searchText } = props;
  const history = useServicePeriods(member.id, { isFetchEnabled: false }).data;
  const types = feed.sources.map(({ type }) => type);
  const isEmpty = feed.items.length === 0;
  const isComplete = feed.sources.every(({ status }) => status === 'ready');
  const limitNotes = getSourceLimitNotes(types, getKnownPeriods(member, history));
  const subject = searchText === undefined ? 'The free version shows' : 'This search covers';

  return (
    <>
      {isEmpty && isComplete && <EmptyMessage {...props} />}
      {!isEmpty && feed.hasOlderItems && (
        <Note icon="calendar-outline" text={`${subject} ${FREE_WINDOW}.`} />
      )}
      {!isEmpty && isComplete && !feed.hasOlderItems && (
        <Note icon="checkmark-circle-outline" text="That is everything in Parliament’s data." />
      )}
      {!feed.hasOlderItems && limitNotes.map((note) => <Note key={note} text={note} />)}
      {(isEmpty || feed.hasOlderItems) && <FullRecordLinks memberId={member.id} types={types} />}
      {feed.hasOlderItems && <UnlockBanner title="See older activity here" />}
    </>
  );
}

function FeedContinuation(props: Props): ReactNode {
  const { items, sources, hasOlderItems, loadOlderItems } = props.feed;
  const { isUnlocked } = useAccess();

  const loadingSources = sources.filter(({ status }) => status === 'loading');
  if (loadingSources.length > 0) {
    const label = `Loading ${formatSourceNames(loadingSources)}`;
    return <Skeleton label={label} cardCount={items.length === 0 ? 3 : 1} />;
  }
  if (sources.some(({ status }) => status === 'offline')) {
    if (items.length === 0)
      return (
        <OfflineCard
          title={CONNECT_TO_LOOK_UP}
          onRetry={() => sources.forEach((source) => source.retry())}
        />
      );
    return (
      <Note icon="cloud-offline-outline" text="The rest will load when you are back online." />
    );
  }
  if (sources.some(({ failure }) => failure?.page === 'older')) return null;
  if (loadOlderItems)
    return <Button variant="tinted" label="Load older" onPress={loadOlderItems} />;
  return isUnlocked && hasOlderItems ? null : <FeedEnd {...props} />;
}

export function FeedFooter(props: Props): ReactNode {
  return (
    <>
      <SourceFailures sources={props.feed.sources} page="older" />
      <FeedContinuation {...props} />
    </>
  );
}
