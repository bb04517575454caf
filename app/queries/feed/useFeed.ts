import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { Member } from '@/model/member/member';
import { useQueryRuntime } from '@/queries/queryRuntime';
import { useIsOnline } from '@/services/useIsOnline';
import type { Feed } from './Feed';
import type { FeedView } from './feedState';
import { type FeedResult, selectFeed, selectFetchTime } from './selectFeed';

export interface FeedOptions extends FeedView {
  /** Reads the source's matches for this text, which are never saved, in place of all activity. */
  searchText?: string;
}

export interface FeedControls {
  /** Repeats the failed requests. */
  retry: () => void;
  /** Requests the newest pages again, and every other page once a view needs it. */
  refresh: () => Promise<void>;
}

/** Selects a view of a member's activity, and keeps it loaded as far as `fetchPolicy` allows. */
export function useFeed(member: Member, options: FeedOptions): FeedResult & FeedControls {
  const {
    types,
    range: { startDate, endDate },
  } = options;
  const feed = useFeedRequests(member, options);
  // The React Compiler does not memoise a call whose arguments call hooks.
  const state = useStore(feed.store);
  const isOnline = useIsOnline();
  const result = selectFeed(state, { types, range: { startDate, endDate } }, isOnline);
  return { ...result, retry: feed.retry, refresh: feed.refresh };
}

/** Keeps a view loaded, and returns when the oldest of its pages was fetched. It selects no rows. */
export function useFeedFetchTime(member: Member, options: FeedOptions): number | null {
  return useStore(useFeedRequests(member, options).store, (state) =>
    selectFetchTime(state, options),
  );
}

/** Keeps a view loaded without reading it. */
export function useFeedRequests(
  member: Member,
  { types, range, fetchPolicy, searchText }: FeedOptions,
): Feed {
  const feed = useQueryRuntime().feeds.getFeed(member, searchText);
  const { startDate, endDate } = range;
  const isFetchEnabled = fetchPolicy !== 'none';

  // `fetchPolicy` can depend on the feed's failures, so only a mount repeats them.
  const openFeed = useEffectEvent((mountedFeed: Feed) => {
    if (isFetchEnabled) mountedFeed.open(member);
  });
  useEffect(() => openFeed(feed), [feed]);
  useEffect(() => {
    if (isFetchEnabled) feed.updateMember(member);
  }, [feed, isFetchEnabled, member]);
  useEffect(
    () => feed.addView({ types, range: { startDate, endDate }, fetchPolicy }),
    [endDate, feed, fetchPolicy, startDate, types],
  );
  return feed;
}
