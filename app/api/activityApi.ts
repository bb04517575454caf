import type { ActivityPage, ActivityType } from '@/model/activity/activity';
import type { CalendarDate } from '@/model/dates/calendarDate';
import type { DateRange } from '@/model/dates/dateRange';
import type { Member } from '@/model/member/member';
import { getBillPage } from './bills/bills';
import { getLastSittingDate } from './hansard/sittings';
import { getSpeechPage } from './hansard/speeches';
import type { Client, CreateClient } from './http/client';
import { createPage, getPageRange } from './pageRange';
import { getQuestionPage } from './questions/questions';
import { getVotePage } from './votes/votes';

export interface ActivityPageRequest {
  member: Member;
  type: ActivityType;
  /**
   * The page ends with this range and covers at least all of it. Without it, the page is the newest:
   * the whole days that one response holds, up to today or to the end of the member's service.
   */
  range?: DateRange;
  /** Restricts votes by title, speeches by all words and questions by exact phrase. */
  searchText?: string;
}

const PAGE_LOADERS = {
  vote: getVotePage,
  speech: getSpeechPage,
  question: getQuestionPage,
  bill: getBillPage,
};

export async function getActivityPage(
  client: Client,
  request: ActivityPageRequest,
): Promise<ActivityPage> {
  // The sources answer a search without letters or digits with every row.
  if (request.searchText !== undefined && !/[\p{L}\p{N}]/u.test(request.searchText)) {
    return createPage(getPageRange(request), [], null);
  }
  return PAGE_LOADERS[request.type](client, request);
}

/** The lists of a member's activity. */
export interface ActivityApi {
  /** A vote page lists every division, including those outside the member's service. */
  getActivityPage(request: ActivityPageRequest, signal?: AbortSignal): Promise<ActivityPage>;
  getLastSittingDate(signal?: AbortSignal): Promise<CalendarDate>;
}

export function createActivityApi(createClient: CreateClient): ActivityApi {
  return {
    getActivityPage: (request, signal) => getActivityPage(createClient(signal), request),
    getLastSittingDate: (signal) => getLastSittingDate(createClient(signal)),
  };
}
