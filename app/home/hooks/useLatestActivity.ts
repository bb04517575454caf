import { useEffect } from 'react';

import { isLeadingGap } from '@/components/feed/feedRows';
import {
  countNewItems,
  formatNewCount,
  type LatestEntry,
  listLatestEntries,
} from '@/home/latestEntries';
import { FREE_WINDOW_DAYS } from '@/model/access';
import { ACTIVITY_TYPES, type ActivityItem } from '@/model/activity/activity';
import { type DateRange, getLastDays } from '@/model/dates/dateRange';
import type { Member } from '@/model/member/member';
import type { FeedResult } from '@/queries/feed/selectFeed';
import { type FeedControls, useFeed } from '@/queries/feed/useFeed';
import { useUnseenItems } from '@/queries/feed/useUnseenItems';
import { useQueryRuntime } from '@/queries/queryRuntime';
import { useMember } from '@/queries/useMember';
import type { ResourceState } from '@/queries/useResource';
import { useToday } from '@/services/useToday';

interface Options {
  entryCount: number;
  isFetchEnabled: boolean;
}

export interface LatestActivity {
  /** The latest record of the member. */
  member: Member;
  memberState: ResourceState<Member | null>;
  entries: LatestEntry[];
  /** The dates from the oldest entry to today, and the feed's state for them. */
  range: DateRange;
  feed: FeedResult & FeedControls;
  newCountLabel: string | null;
  unseenItems: ActivityItem[];
  markAsSeen: (items: ActivityItem[]) => void;
}

/** A saved member's latest entries within the free window. A former MP's are not requested. */
export function useLatestActivity(
  savedMember: Member,
  { entryCount, isFetchEnabled }: Options,
): LatestActivity {
  const memberState = useMember(savedMember.id, { isFetchEnabled });
  const member = memberState.data ?? savedMember;
  const canFetchPages = isFetchEnabled && member.status === 'current';

  // Home stays mounted, so each return to it has to repeat the failed requests.
  const { feeds } = useQueryRuntime();
  useEffect(() => {
    if (canFetchPages) feeds.getFeed(member).open(member);
  }, [canFetchPages, feeds, member]);

  const freeWindow = getLastDays(FREE_WINDOW_DAYS, useToday());
  const recentFeed = useFeed(member, {
    types: ACTIVITY_TYPES,
    range: freeWindow,
    fetchPolicy: canFetchPages ? 'newestPage' : 'none',
  });
  const { unseenItems, markAsSeen } = useUnseenItems(member, recentFeed, {
    canRecordFirstVisit: isFetchEnabled,
  });
  const entries = listLatestEntries(recentFeed.items, entryCount);

  // The newest pages usually cover the entries. Where they do not, the dates between are loaded too.
  const range = {
    startDate: entries[entryCount - 1]?.item.date ?? freeWindow.startDate,
    endDate: freeWindow.endDate,
  };
  const isNewestPageLoading = recentFeed.gaps.some(
    (gap) => gap.status === 'loading' && isLeadingGap(gap, freeWindow),
  );
  const feed = useFeed(member, {
    types: ACTIVITY_TYPES,
    range,
    fetchPolicy: canFetchPages && !isNewestPageLoading ? 'stalePages' : 'none',
  });

  const newCountLabel = formatNewCount(countNewItems(recentFeed, unseenItems));
  return { member, memberState, entries, range, feed, newCountLabel, unseenItems, markAsSeen };
}
