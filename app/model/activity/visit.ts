import { FREE_WINDOW_DAYS } from '@/model/access';
import {
  addCalendarDays,
  BEFORE_ALL_DATES,
  type CalendarDate,
  getLaterDate,
} from '@/model/dates/calendarDate';
import type { ActivityItem, ActivityType } from './activity';

// Parliament publishes some items days after their date, so a first visit lists the recent items one by one.
const PUBLICATION_DELAY_DAYS = 14;

/** The items of one type that the user has viewed. */
export interface SeenItems {
  /** Every event up to this date counts as viewed. */
  cutoffDate: CalendarDate;
  /** The viewed events after `cutoffDate`. Each key starts with the event's date. */
  keys: string[];
}

/** A type is absent until it has first loaded, and none of its items is new. */
export type Visit = Partial<Record<ActivityType, SeenItems>>;

export interface ItemEvent {
  item: ActivityItem;
  key: string;
}

/** Returns the latest event of each item. `items` are newest first, and hold whole days. */
export function listItemEvents(items: ActivityItem[]): ItemEvent[] {
  const countsByDebate = new Map<string, number>();

  function getKey(item: ActivityItem): string {
    if (item.type === 'question') return `${item.answerDate ?? item.date} ${item.id} ${item.state}`;
    if (item.type !== 'speech') return `${item.date} ${item.id}`;
    // Hansard replaces a day's ids overnight, so a speech is known by its index in its debate.
    const debate = `${item.date} ${item.title}`;
    const count = (countsByDebate.get(debate) ?? 0) + 1;
    countsByDebate.set(debate, count);
    return `${debate} ${count}`;
  }

  return [...items]
    .reverse()
    .map((item) => ({ item, key: getKey(item) }))
    .reverse();
}

/** A record whose cutoff is in the future was made while the clock was ahead, and is ignored. */
export function getSeenItems(
  visit: Visit | undefined,
  type: ActivityType,
  today: CalendarDate,
): SeenItems | null {
  const seen = visit?.[type];
  return seen && seen.cutoffDate <= today ? seen : null;
}

export function findUnseenEvents(
  events: ItemEvent[],
  visit: Visit | undefined,
  today: CalendarDate,
): ItemEvent[] {
  const seenKeys = new Set(Object.values(visit ?? {}).flatMap(({ keys }) => keys));
  return events.filter(({ item, key }) => {
    const seen = getSeenItems(visit, item.type, today);
    return seen !== null && getEventDate(key) > seen.cutoffDate && !seenKeys.has(key);
  });
}

/** On a first visit everything counts as viewed, and so does everything up to `unloadedDate`. */
export function createSeenItems(
  events: ItemEvent[],
  unloadedDate: CalendarDate | undefined,
  today: CalendarDate,
): SeenItems {
  const cutoffDate = getLaterDate(
    addCalendarDays(today, -PUBLICATION_DELAY_DAYS),
    unloadedDate ?? BEFORE_ALL_DATES,
  );
  return addSeenEvents({ cutoffDate, keys: [] }, events, today);
}

/** Also drops the keys that have left the free window, in which alone items are marked. */
export function addSeenEvents(
  seen: SeenItems,
  events: ItemEvent[],
  today: CalendarDate,
): SeenItems {
  const cutoffDate = getLaterDate(seen.cutoffDate, addCalendarDays(today, -FREE_WINDOW_DAYS));
  const keys = new Set([...seen.keys, ...events.map(({ key }) => key)]);
  return { cutoffDate, keys: [...keys].filter((key) => getEventDate(key) > cutoffDate) };
}

function getEventDate(key: string): CalendarDate {
  return key.slice(0, 'YYYY-MM-DD'.length);
}
