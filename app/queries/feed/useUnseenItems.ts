import { useEffect } from 'react';

import { ACTIVITY_TYPES, type ActivityItem } from '@/model/activity/activity';
import {
  addSeenEvents,
  createSeenItems,
  findUnseenEvents,
  getSeenItems,
  listItemEvents,
} from '@/model/activity/visit';
import type { Member } from '@/model/member/member';
import { useToday } from '@/services/useToday';
import { useVisits } from '@/store/visitStore';
import type { FeedResult } from './selectFeed';

export interface UnseenItems {
  /** The items that the user has not had on screen, newest first. */
  unseenItems: ActivityItem[];
  markAsSeen: (items: ActivityItem[]) => void;
}

/** `feed` is a view of the free window. A type's first load records all of its items as seen. */
export function useUnseenItems(
  member: Member,
  { items, gaps, sources }: FeedResult,
  { canRecordFirstVisit = true }: { canRecordFirstVisit?: boolean } = {},
): UnseenItems {
  const { visits, getVisit, recordVisit } = useVisits();
  const today = useToday();
  const visit = visits.find(({ memberId }) => memberId === member.id)?.visit;
  const events = listItemEvents(items);
  const unseenEvents = findUnseenEvents(events, visit, today);

  useEffect(() => {
    if (!canRecordFirstVisit) return;
    for (const { type, checkedAt } of sources) {
      const unloadedDate = gaps.find((gap) => gap.type === type)?.endDate;
      if (
        checkedAt === null ||
        unloadedDate === today ||
        getSeenItems(getVisit(member.id), type, today)
      )
        continue;
      const typeEvents = events.filter(({ item }) => item.type === type);
      recordVisit(member.id, { [type]: createSeenItems(typeEvents, unloadedDate, today) });
    }
  }, [canRecordFirstVisit, events, gaps, getVisit, member.id, recordVisit, sources, today]);

  function markAsSeen(seenItems: ActivityItem[]): void {
    const ids = new Set(seenItems.map(({ id }) => id));
    for (const type of ACTIVITY_TYPES) {
      const seen = getVisit(member.id)?.[type];
      const typeEvents = unseenEvents.filter(({ item }) => item.type === type && ids.has(item.id));
      if (seen && typeEvents.length > 0)
        recordVisit(member.id, { [type]: addSeenEvents(seen, typeEvents, today) });
    }
  }

  return { unseenItems: unseenEvents.map(({ item }) => item), markAsSeen };
}
