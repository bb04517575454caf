import { useState } from 'react';

import { type CalendarMonth, getEarlierDate } from '@/model/dates/calendarDate';
import { type DateRange, getLastDays } from '@/model/dates/dateRange';
import type { Member } from '@/model/member/member';
import { useToday } from '@/services/useToday';
import { useAccess } from '@/store/useAccess';
import { getInitialRange, getNewerEndDate, getOlderStartDate } from './listRange';
import type { FeedResult } from './selectFeed';
import { type FeedControls, type FeedOptions, useFeed, useFeedRequests } from './useFeed';

export interface FeedListOptions extends Omit<FeedOptions, 'range'> {
  /** Starts the list at this month instead of today. */
  month?: CalendarMonth | null;
}

export interface FeedList extends FeedResult, FeedControls {
  /** Differs for each choice of types, search text and month. */
  listId: string;
  member: Member;
  options: FeedListOptions;
  /** The dates that the list shows, which the user's access limits. */
  range: DateRange;
  /** To call when the end of the list is near. */
  loadOlder: () => void;
  canLoadOlder: boolean;
  /** Null when the list reaches today, or while its newest date is loading. */
  loadNewer: (() => void) | null;
}

interface Extension extends Partial<DateRange> {
  listId: string;
  isEndReached?: boolean;
}

/**
 * A view that grows by a month at either end and never shrinks, so no row is retracted. It requests
 * only the newest pages: `useFeedRows` loads what is near the screen.
 */
export function useFeedList(member: Member, options: FeedListOptions): FeedList {
  const { types, searchText, fetchPolicy, month = null } = options;
  const { isUnlocked } = useAccess();
  const today = useToday();
  const listId = [...types, searchText, month].join('/');
  const [savedExtension, setExtension] = useState<Extension>({ listId });
  const extension = savedExtension.listId === listId ? savedExtension : { listId };

  const initialRange = getInitialRange(isUnlocked ? month : null, today);
  const { startDate = initialRange.startDate, endDate = initialRange.endDate } = extension;
  const range = isUnlocked ? { startDate, endDate: getEarlierDate(endDate, today) } : initialRange;
  const feed = useFeed(member, {
    types,
    searchText,
    range,
    fetchPolicy: fetchPolicy === 'none' ? 'none' : 'newestPage',
  });

  // Older history is offered only where it exists, so a free list looks for one older item.
  const probeDate =
    !isUnlocked && extension.isEndReached && !feed.older.itemDate ? feed.older.gapDate : null;
  useFeedRequests(member, {
    types,
    searchText,
    range: getLastDays(1, probeDate ?? today),
    fetchPolicy: probeDate && feed.gaps.length === 0 ? fetchPolicy : 'none',
  });

  const olderStartDate = isUnlocked ? getOlderStartDate(feed, range) : null;
  const newerEndDate = getNewerEndDate(feed, range);
  return {
    ...feed,
    listId,
    member,
    options,
    range,
    canLoadOlder: olderStartDate !== null,
    loadOlder: () => {
      if (olderStartDate) setExtension({ ...extension, startDate: olderStartDate });
      else if (!extension.isEndReached) setExtension({ ...extension, isEndReached: true });
    },
    loadNewer: newerEndDate ? () => setExtension({ ...extension, endDate: newerEndDate }) : null,
  };
}
