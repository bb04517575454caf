import { sortDescending } from '@/api/collections';
import type { ActivityItem, ActivityType } from '@/model/activity/activity';
import {
  addCalendarDays,
  BEFORE_ALL_DATES,
  type CalendarDate,
  compareNewestFirst,
  getEarlierDate,
  getLaterDate,
} from '@/model/dates/calendarDate';
import { type DateRange, hasOverlap } from '@/model/dates/dateRange';
import { getEarliestTime } from '@/model/dates/timestamp';
import { isUnrecordedVote } from '@/model/member/service';
import type { LoadStatus } from '@/queries/useResource';
import {
  type FeedFailure,
  type FeedRequest,
  type FeedState,
  type FeedView,
  isOverlappingRequest,
  type SavedPage,
} from './feedState';
import { findGaps, type Gap, getNewestPage } from './gaps';
import { getMembership } from './membership';
import { getItemsInRange } from './pages';

/** `offline` is a failure while the device is offline. */
export type GapStatus = 'loading' | 'failed' | 'offline';

export interface FeedGap extends DateRange {
  type: ActivityType;
  status: GapStatus;
}

export interface SourceResult {
  type: ActivityType;
  /** `ready` means that the range has no gap and no request for it has failed. */
  status: LoadStatus;
  error: Error | null;
  /** When the source's newest page was fetched. Null when it has no page. */
  checkedAt: number | null;
}

/** The nearest dates beyond one end of the range that have a saved item, and that are not loaded. */
export interface AdjacentDates {
  itemDate: CalendarDate | null;
  gapDate: CalendarDate | null;
}

export interface FeedResult {
  /** Every saved item in the range, newest first. Ties keep the order of the view's types. */
  items: ActivityItem[];
  /** Every range of dates from which items can be missing, newest first. */
  gaps: FeedGap[];
  sources: SourceResult[];
  /** When the oldest of the pages behind the range was fetched. Null without a page. */
  fetchedAt: number | null;
  older: AdjacentDates;
  newer: AdjacentDates;
}

export function selectFeed(
  state: FeedState,
  { types, range }: Omit<FeedView, 'fetchPolicy'>,
  isOnline: boolean,
): FeedResult {
  const membership = getMembership(state);
  const failureStatus = isOnline ? 'failed' : 'offline';
  const isShown = (item: ActivityItem): boolean =>
    !isUnrecordedVote(item) || membership.checkWholeDay(item.date) === true;
  const findFailure = (request: FeedRequest): FeedFailure | undefined =>
    state.failures.find((failure) => isOverlappingRequest(failure.request, request));

  const allDates = { startDate: BEFORE_ALL_DATES, endDate: state.today };
  const allGaps = types.flatMap((type) => findGaps(state, membership, type, allDates));
  const gaps = types.flatMap((type) => findGaps(state, membership, type, range));
  const pages = types.flatMap((type) => state.pages[type]);

  function selectSource(type: ActivityType): SourceResult {
    const sourceGaps = gaps.filter((gap) => gap.type === type);
    const requests: FeedRequest[] = [
      { kind: 'page', type, range },
      ...sourceGaps.map(({ request }) => request),
    ];
    const failure = requests.map(findFailure).find(Boolean);
    const pendingStatus = sourceGaps.length > 0 ? 'loading' : 'ready';
    return {
      type,
      status: failure ? failureStatus : pendingStatus,
      error: failure?.error ?? null,
      checkedAt: getNewestPage(state, type)?.fetchedAt ?? null,
    };
  }

  return {
    items: getItemsInRange(pages, range).filter(isShown).sort(compareNewestFirst),
    gaps: sortDescending(gaps, ({ endDate }) => [endDate]).map(({ request, ...gap }) => ({
      ...gap,
      status: findFailure(request) ? failureStatus : 'loading',
    })),
    sources: types.map(selectSource),
    fetchedAt: selectFetchTime(state, { types, range }),
    ...findAdjacentDates(pages, allGaps, range, isShown),
  };
}

export function selectFetchTime(
  { pages }: FeedState,
  { types, range }: Omit<FeedView, 'fetchPolicy'>,
): number | null {
  const fetchTimes = types
    .flatMap((type) => pages[type].filter((page) => hasOverlap(page, range)))
    .map(({ fetchedAt }) => fetchedAt);
  return getEarliestTime(fetchTimes);
}

function findAdjacentDates(
  pages: SavedPage[],
  gaps: Gap[],
  { startDate, endDate }: DateRange,
  isShown: (item: ActivityItem) => boolean,
): Pick<FeedResult, 'older' | 'newer'> {
  const olderItemDates = pages
    .filter((page) => page.startDate < startDate)
    .flatMap(
      ({ items }) => items.find((item) => item.date < startDate && isShown(item))?.date ?? [],
    );
  const newerItemDates = pages
    .filter((page) => page.endDate > endDate)
    .flatMap(
      ({ items }) => items.findLast((item) => item.date > endDate && isShown(item))?.date ?? [],
    );
  const olderGapDates = gaps
    .filter((gap) => gap.startDate < startDate)
    .map((gap) => getEarlierDate(gap.endDate, addCalendarDays(startDate, -1)));
  const newerGapDates = gaps
    .filter((gap) => gap.endDate > endDate)
    .map((gap) => getLaterDate(gap.startDate, addCalendarDays(endDate, 1)));
  return {
    older: {
      itemDate: olderItemDates.sort().at(-1) ?? null,
      gapDate: olderGapDates.sort().at(-1) ?? null,
    },
    newer: { itemDate: newerItemDates.sort()[0] ?? null, gapDate: newerGapDates.sort()[0] ?? null },
  };
}
