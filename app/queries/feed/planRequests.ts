import { sortDescending } from '@/api/collections';
import type { ActivityType } from '@/model/activity/activity';
import {
  BEFORE_ALL_DATES,
  getEarlierDate,
  getMonth,
  getMonthEnd,
} from '@/model/dates/calendarDate';
import { hasOverlap, intersectRanges } from '@/model/dates/dateRange';
import {
  type FeedRequest,
  type FeedState,
  type FeedView,
  isOverlappingRequest,
  isPageRequest,
} from './feedState';
import { findGaps, getNewestPage, hasCurrentNewestPage } from './gaps';
import { getMembership, type Membership } from './membership';
import { isPageStale } from './pages';

/** Returns the requests to start now: at most one a source, and none that is pending or has failed. */
export function planRequests(state: FeedState, views: FeedView[]): FeedRequest[] {
  const membership = getMembership(state);
  const neededRequests = views.flatMap((view) =>
    view.types.flatMap((type) => listNeededRequests(state, membership, view, type)),
  );
  // The newest page goes first, because it often covers the other ranges.
  const orderedRequests = sortDescending(neededRequests, ({ kind }) => [
    Number(kind === 'newestPage'),
  ]);

  const requests: FeedRequest[] = [];
  for (const request of orderedRequests) {
    const isBusy = [...state.pendingRequests, ...requests].some(
      (other) => getSourceName(other) === getSourceName(request),
    );
    const hasFailed = state.failures.some((failure) =>
      isOverlappingRequest(failure.request, request),
    );
    if (!isBusy && !hasFailed) requests.push(request);
  }
  return requests;
}

function getSourceName(request: FeedRequest): string {
  return isPageRequest(request) ? request.type : request.kind;
}

function listNeededRequests(
  state: FeedState,
  membership: Membership,
  { range, fetchPolicy }: FeedView,
  type: ActivityType,
): FeedRequest[] {
  if (fetchPolicy === 'none') return [];
  const pages = state.pages[type];
  const newestPage = getNewestPage(state, type);
  const requests: FeedRequest[] = [];

  const isNewestPageNeeded = !hasCurrentNewestPage(state, type) || newestPage?.isInvalidated;
  // After a night in the background, a view ends with the saved page until its screen renders again.
  const newestDate = getEarlierDate(newestPage?.endDate ?? state.today, state.today);
  if (isNewestPageNeeded && range.endDate >= newestDate) {
    const startDate = newestPage?.startDate ?? BEFORE_ALL_DATES;
    requests.push({ kind: 'newestPage', type, range: { startDate, endDate: state.today } });
  }

  // Rows of the newest page can wait on the member record, so every policy requests that.
  const gaps = findGaps(state, membership, type, range);
  requests.push(
    ...gaps
      .map(({ request }) => request)
      .filter(({ kind }) => kind === 'member' || fetchPolicy !== 'newestPage'),
  );

  if (fetchPolicy === 'stalePages') {
    // Ending with the month spares a request for each day that scrolling up reveals.
    const extendedRange = { ...range, endDate: getMonthEnd(getMonth(range.endDate)) };
    for (const page of pages) {
      const staleRange =
        hasOverlap(page, range) &&
        isPageStale(page, state.now) &&
        intersectRanges(page, extendedRange);
      if (staleRange) requests.push({ kind: 'page', type, range: staleRange });
    }
  }
  return requests;
}
