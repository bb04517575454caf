import type { ActivityPage, ActivityType } from '@/model/activity/activity';
import type { CalendarDate, CalendarMonth } from '@/model/dates/calendarDate';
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
   * Null requests the newest page, which covers whole days up to today. A month requests the page
   * that ends with that month and covers it and possibly earlier whole months.
   */
  month: CalendarMonth | null;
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
