import { useLayoutEffect, useSyncExternalStore } from 'react';

import type { ActivityItem } from '@/model/activity/activity';
import { isFutureTime } from '@/model/dates/timestamp';
import type { Member } from '@/model/member/member';
import { useQueryRuntime } from '@/queries/queryRuntime';

/** Returns the latest copy of an item that was opened from a list, and when that copy was fetched. */
export function useCurrentItem(
  member: Member,
  openedItem: ActivityItem,
): { item: ActivityItem; fetchedAt: number | null } {
  const registry = useQueryRuntime().feeds;
  const page = useSyncExternalStore(registry.getFeed(member).store.subscribe, () =>
    registry.findLatestPage(openedItem),
  );
  return {
    item: page?.items.find(({ id }) => id === openedItem.id) ?? openedItem,
    fetchedAt: page?.fetchedAt ?? null,
  };
}

/** Gives every list `correctedItem`, which a detail request showed at `fetchedAt`, unless the list is newer. */
export function useItemCorrection(
  correctedItem: ActivityItem | null,
  fetchedAt: number | null,
): void {
  const registry = useQueryRuntime().feeds;
  // A layout effect, so that no frame shows both values.
  useLayoutEffect(() => {
    if (correctedItem && fetchedAt !== null && !isFutureTime(fetchedAt, Date.now()))
      registry.correctItem(correctedItem, fetchedAt);
  }, [correctedItem, fetchedAt, registry]);
}
