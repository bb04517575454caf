import { sortDescending } from '@/api/collections';
import type { ActivityType } from '@/model/activity/activity';
import { addCalendarDays, getUkDate } from '@/model/dates/calendarDate';
import { type DateRange, intersectRanges, subtractRanges } from '@/model/dates/dateRange';
import { getLastServiceDate, isUnrecordedVote } from '@/model/member/service';
import { HOUR_MS, isActivityStale } from '@/queries/lifetimes';
import type { FeedRequest, FeedState, SavedPage } from './feedState';
import type { Membership } from './membership';
import { getItemsInRange } from './pages';

/** Dates for which a source can have rows that are not shown. */
export interface Gap extends DateRange {
  type: ActivityType;
  /** The request that would close it. */
  request: FeedRequest;
}

/** Skips the pages that were saved for later dates before the member was known to have left. */
export function getNewestPage(
  { pages, member, today }: FeedState,
  type: ActivityType,
): SavedPage | undefined {
  return pages[type].find(({ startDate }) => startDate <= getLastServiceDate(member, today));
}

/** Whether the newest page is fresh, and reached the last date that could then hold activity. */
export function hasCurrentNewestPage(state: FeedState, type: ActivityType): boolean {
  const { member, now } = state;
  const page = getNewestPage(state, type);
  if (!page || isActivityStale(page.fetchedAt, now)) return false;
  return page.endDate >= getLastServiceDate(member, getUkDate(page.fetchedAt));
}

/** Returns the gaps of one source within `range`, newest first. */
export function findGaps(
  state: FeedState,
  membership: Membership,
  type: ActivityType,
  range: DateRange,
): Gap[] {
  const unloadedRanges = subtractRanges(range, getCompleteRanges(state, type));
  const findUnloadedParts = (target: DateRange): DateRange[] =>
    unloadedRanges.flatMap((unloaded) => intersectRanges(unloaded, target) ?? []);

  const gaps: Gap[] = [
    ...membership.serviceRanges
      .flatMap(findUnloadedParts)
      .map((part): Gap => ({ ...part, type, request: { kind: 'page', type, range: part } })),
    ...membership.unknownRanges.flatMap(({ kind, ...unknownRange }) =>
      findUnloadedParts(unknownRange).map((part) => ({ ...part, type, request: { kind } })),
    ),
    ...(type === 'vote' ? findUnconfirmedVoteGaps(state.pages.vote, membership, range) : []),
  ];
  return sortDescending(gaps, ({ endDate }) => [endDate]);
}

/** The day on which a page was fetched was not over, so it counts only while the page is fresh. */
function getCompleteRanges(state: FeedState, type: ActivityType): DateRange[] {
  return state.pages[type].map((page) => {
    // Formatting a UK date is slow, and a page fetched well after its last day does not need it.
    if (page.fetchedAt > Date.parse(page.endDate) + 24 * HOUR_MS) return page;
    if (page.endDate < getUkDate(page.fetchedAt)) return page;
    const endDate = isActivityStale(page.fetchedAt, state.now)
      ? addCalendarDays(page.endDate, -1)
      : state.today;
    return { startDate: page.startDate, endDate };
  });
}

/** "No vote recorded" is withheld until the member is known to have been an MP on that day. */
function findUnconfirmedVoteGaps(
  pages: SavedPage[],
  membership: Membership,
  range: DateRange,
): Gap[] {
  const dates = getItemsInRange(pages, range)
    .filter(isUnrecordedVote)
    .map(({ date }) => date);
  return (['member', 'history'] as const).flatMap((kind) => {
    const unconfirmedDates = dates.filter((date) => membership.checkWholeDay(date) === kind);
    const [endDate] = unconfirmedDates;
    const startDate = unconfirmedDates.at(-1);
    return startDate && endDate ? [{ type: 'vote', startDate, endDate, request: { kind } }] : [];
  });
}
