import type { CalendarDate } from '@/model/dates/calendarDate';
import { getCyclicItem, getHash } from '../hash';
import { getSeatOnDate } from '../membership';
import type { MemberRecord } from '../records/member';
import { SAMPLE_MEMBER_IDS } from '../sampleMemberIds';
import type { SampleCalendar } from './calendar';
import { FIRST_FILLER_MEMBER_ID } from './createHouse';

export interface ScheduledItem<Item> {
  item: Item;
  date: CalendarDate;
}

/** Returns at most `count` sitting days of the member's service, newest first, at widening intervals. */
function listActivityDates(
  member: MemberRecord,
  calendar: SampleCalendar,
  count: number,
): CalendarDate[] {
  const { recentDates, earlierDates, historyDates } = calendar;
  const hash = getHash(member.id, count);
  if (member.id >= FIRST_FILLER_MEMBER_ID) {
    return [getCyclicItem(recentDates, hash), getCyclicItem(earlierDates, hash)].filter((date) =>
      getSeatOnDate(member, date),
    );
  }

  // The recent activity of the main member is written separately.
  const candidateDates =
    member.id === SAMPLE_MEMBER_IDS.main
      ? historyDates
      : [...recentDates, ...earlierDates, ...historyDates];
  const dates = candidateDates.filter((date) => getSeatOnDate(member, date));
  return Array.from({ length: count }, (_, index) => index).flatMap(
    (index) => dates[(hash % 3) + Math.round(1.5 * index ** 1.7)] ?? [],
  );
}

/** Gives `member` each of `templates` at most once, starting from one that depends on their id. */
export function scheduleSharedItems<Item>(
  member: MemberRecord,
  calendar: SampleCalendar,
  templates: ((seatName: string) => Item)[],
): ScheduledItem<Item>[] {
  const seatName = member.memberships[0]?.seat?.name ?? '';
  return listActivityDates(member, calendar, templates.length).map((date, index) => ({
    item: getCyclicItem(templates, member.id * 7 + index)(seatName),
    date,
  }));
}
