import type { ActivityPage, ActivityType } from '@/model/activity/activity';
import { createSearchPatterns, matchesSearch } from '@/model/activity/itemSearch';
import type { CalendarDate } from '@/model/dates/calendarDate';
import type { DateRange } from '@/model/dates/dateRange';
import type { Member } from '@/model/member/member';
import type { BillMentions } from '@/model/search/billMentions';
import { getRequiredWords } from '@/model/text/searchPatterns';
import { getBillPage } from './bills/bills';
import { findBillMentions } from './hansard/billMentions';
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
  /**
   * Restricts the page to the items that `matchesSearch` accepts. A list cuts a question's text, so
   * questions are the source's candidates, which the caller checks against their details.
   */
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
  const { type, searchText } = request;
  // The sources answer a search without a required word with every row.
  if (searchText !== undefined && getRequiredWords(searchText).length === 0) {
    return createPage(getPageRange(request), [], null);
  }
  const page = await PAGE_LOADERS[type](client, request);
  if (searchText === undefined || type === 'question') return page;

  // The votes source is sent one word, and Hansard also matches inside its markup.
  const patterns = createSearchPatterns(searchText, type);
  return { ...page, items: page.items.filter((item) => matchesSearch(item, patterns)) };
}

/** The lists of a member's activity. */
export interface ActivityApi {
  /** A vote page lists every division, including those outside the member's service. */
  getActivityPage(request: ActivityPageRequest, signal?: AbortSignal): Promise<ActivityPage>;
  findBillMentions(phrase: string, range: DateRange, signal?: AbortSignal): Promise<BillMentions>;
  getLastSittingDate(signal?: AbortSignal): Promise<CalendarDate>;
}

export function createActivityApi(createClient: CreateClient): ActivityApi {
  return {
    getActivityPage: (request, signal) => getActivityPage(createClient(signal), request),
    findBillMentions: (phrase, range, signal) =>
      findBillMentions(createClient(signal), phrase, range),
    getLastSittingDate: (signal) => getLastSittingDate(createClient(signal)),
  };
}
