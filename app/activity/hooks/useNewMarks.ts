import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { ActivityItem } from '@/model/activity/activity';
import type { Member } from '@/model/member/member';
import type { FeedResult } from '@/queries/feed/selectFeed';
import { useUnseenItems } from '@/queries/feed/useUnseenItems';

const NO_IDS: ReadonlySet<string> = new Set();

/**
 * Returns the ids of the items to mark as new, and the function that reports what is on screen. A
 * viewed item keeps its mark until the app leaves the foreground, so that it stays while it is read.
 */
export function useNewMarks(
  member: Member,
  recentFeed: FeedResult,
): { newIds: Set<string>; recordView: (items: ActivityItem[]) => void } {
  const { unseenItems, markAsSeen } = useUnseenItems(member, recentFeed);
  const [viewedIds, setViewedIds] = useState(NO_IDS);
  const unseenIds = new Set(unseenItems.map(({ id }) => id));

  useEffect(
    () =>
      focusManager.subscribe((isFocused) => {
        if (!isFocused) setViewedIds(NO_IDS);
      }),
    [],
  );

  return {
    newIds: new Set([...viewedIds, ...unseenIds]),
    recordView: (items) => {
      const newItems = items.filter(({ id }) => unseenIds.has(id));
      if (newItems.length === 0) return;
      setViewedIds(new Set([...viewedIds, ...newItems.map(({ id }) => id)]));
      markAsSeen(newItems);
    },
  };
}
