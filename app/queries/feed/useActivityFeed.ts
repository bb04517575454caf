import { useState } from 'react';

import { FREE_WINDOW_DAYS } from '@/model/access';
import type { ActivityItem, ActivityType } from '@/model/activity/activity';
import { getGapFreeCutoff, mergeSources } from '@/model/activity/feed';
import {
  addCalendarDays,
  type CalendarDate,
  getEarlierDate,
  getLaterDate,
} from '@/model/dates/calendarDate';
import type { Member } from '@/model/member/member';
import { useToday } from '@/services/useToday';
import { useAccess } from '@/store/useAccess';
import { type ActivitySource, useActivitySources } from './useActivitySources';

export interface FeedOptions {
  member: Member;
  /** No types give an empty feed that makes no request. */
  types: ActivityType[];
  searchText?: string;
  canFetchOlderPages: boolean;
}

export interface Feed {
  items: ActivityItem[];
  sources: ActivitySource[];
  /** Whether the record goes back further than `items`. */
  hasOlderItems: boolean;
  /** Null while loading, and when the record or the user's access has no more. */
  loadOlderItems: (() => void) | null;
}

interface FeedPosition {
  feedId: string;
  /** Sources load every date after this. */
  requestedCutoff: CalendarDate;
  /** The list shows every date after this. It only moves back, so no row is retracted. */
  shownCutoff: CalendarDate;
}

/** Merges the sources of `types` into one list, newest first and without a hidden gap. */
export function useActivityFeed(options: FeedOptions): Feed {
  const { member, types, searchText, canFetchOlderPages } = options;
  const access = useAccess();
  const today = useToday();

  const feedId = [...types, searchText].join('/');
  const [savedPosition, setPosition] = useState<FeedPosition | null>(null);
  const lastActiveDate = member.latestService?.endDate ?? today;
  const position: FeedPosition =
    savedPosition?.feedId === feedId
      ? savedPosition
      : {
          feedId,
          requestedCutoff: addCalendarDays(lastActiveDate, -FREE_WINDOW_DAYS),
          shownCutoff: today,
        };

  // A source that arrives late is paged back to the oldest date on screen.
  const loadCutoff = getLaterDate(
    getEarlierDate(position.requestedCutoff, position.shownCutoff),
    access.cutoffDate,
  );
  const fetchPolicy = canFetchOlderPages ? 'allPages' : 'newestPage';
  const sources = useActivitySources(
    member,
    (type) =>
      types.includes(type)
        ? { cutoffDate: loadCutoff, fetchPolicy }
        : { cutoffDate: today, fetchPolicy: 'none' },
    searchText,
  ).filter(({ type }) => types.includes(type));

  const shownCutoff = getEarlierDate(
    position.shownCutoff,
    getShowableCutoff(sources, position, today),
  );
  const visibleCutoff = getLaterDate(shownCutoff, access.cutoffDate);
  const items = mergeSources(sources, visibleCutoff);
  const hasOlderItems = sources.some(
    (source) =>
      source.coverage?.nextDate || source.items.some((item) => item.date <= visibleCutoff),
  );

  const requestedCutoff = addCalendarDays(getGapFreeCutoff(sources), -1);
  const canLoadOlder =
    access.isUnlocked &&
    hasOlderItems &&
    requestedCutoff < position.requestedCutoff &&
    sources.every(({ status }) => status !== 'loading');
  const olderPosition = { feedId, requestedCutoff, shownCutoff };

  // An empty list never reaches its end, so it continues into older history by itself.
  if (canLoadOlder && items.length === 0) setPosition(olderPosition);
  else if (shownCutoff !== position.shownCutoff) setPosition({ ...position, shownCutoff });

  return {
    items,
    sources,
    hasOlderItems,
    loadOlderItems: canLoadOlder ? () => setPosition(olderPosition) : null,
  };
}

function getShowableCutoff(
  sources: ActivitySource[],
  { requestedCutoff }: FeedPosition,
  today: CalendarDate,
): CalendarDate {
  if (sources.every(({ coverage }) => !coverage)) return today;
  const gapFreeCutoff = getGapFreeCutoff(sources);
  // Otherwise one old bill would oblige a late source to page back through years of history.
  const isSourceMissing = sources.some(({ coverage }) => !coverage);
  return isSourceMissing ? getLaterDate(gapFreeCutoff, requestedCutoff) : gapFreeCutoff;
}
