import type { ActivityPageRequest } from '@/api/activityApi';
import { BEFORE_ALL_DATES } from '@/model/dates/calendarDate';
import { getLastDays, intersectRanges } from '@/model/dates/dateRange';
import type { QueryRuntime } from '@/queries/queryRuntime';
import { refetchResource } from '@/queries/resource';
import { defineMember } from '@/queries/useMember';
import { defineServicePeriods } from '@/queries/useServicePeriods';
import { type FeedRequest, type FeedState, isPageRequest } from './feedState';
import { insertPage } from './pages';

/** One page request covers at most this many days, so that a long range shows as it loads. */
const MAX_PAGE_DAY_COUNT = 31;

/** Makes `request`, and returns the function that applies its response to the state. */
export async function fetchFeedRequest(
  runtime: QueryRuntime,
  request: FeedRequest,
  { member, searchText }: Pick<ActivityPageRequest, 'member' | 'searchText'>,
): Promise<(state: FeedState) => Partial<FeedState>> {
  // The time of the request, because the response can arrive on the next day.
  const fetchedAt = Date.now();

  if (isPageRequest(request)) {
    const { kind, type } = request;
    const maxRange = getLastDays(MAX_PAGE_DAY_COUNT, request.range.endDate);
    const range =
      kind === 'page' ? (intersectRanges(request.range, maxRange) ?? maxRange) : undefined;
    const response = await runtime.callApi((api) =>
      api.getActivityPage({ member, type, range, searchText }),
    );
    const page = { ...response, startDate: response.startDate ?? BEFORE_ALL_DATES, fetchedAt };
    return ({ pages }) => ({ pages: { ...pages, [type]: insertPage(pages[type], page) } });
  }
  if (request.kind === 'member') {
    const fetchedMember = await refetchResource(runtime, defineMember(member.id));
    return () => ({ member: fetchedMember });
  }
  const periods = await refetchResource(runtime, defineServicePeriods(member.id));
  return () => ({ history: { periods, fetchedAt } });
}
