import type { ActivityPage } from '@/model/activity/activity';
import { getBillDetail, getBillPage, getBillStages, getBillTypes } from './bills/bills';
import { getDivisionResultText, getLastSittingDate } from './hansard/sittings';
import { getSpeechPage } from './hansard/speeches';
import { type Client, HOSTS } from './http/client';
import { createFetchJson, type Fetch } from './http/fetchJson';
import { getInterests } from './interests/interests';
import { getRoles } from './members/biography';
import { getContactDetails } from './members/contact';
import { getMember, getServicePeriods, searchMembers } from './members/members';
import { getAllSeats, getLastMemberOfSeat, searchSeats } from './members/seats';
import { createPage, getPageRange } from './pageRange';
import type { ActivityPageRequest, ParliamentApi } from './parliamentApi';
import { getQuestionDetail } from './questions/questionDetail';
import { getQuestionPage } from './questions/questions';
import { getVoters } from './votes/voters';
import { getVotePage } from './votes/votes';

interface ParliamentApiOptions {
  fetch: Fetch;
  /** Defaults to Parliament's official thumbnail. */
  getPortraitUrl?: (memberId: number) => string;
}

const PAGE_LOADERS = {
  vote: getVotePage,
  speech: getSpeechPage,
  question: getQuestionPage,
  bill: getBillPage,
};

export function createParliamentApi({
  fetch,
  getPortraitUrl = getThumbnailUrl,
}: ParliamentApiOptions): ParliamentApi {
  const fetchJson = createFetchJson(fetch);
  const createClient = (signal?: AbortSignal): Client => ({
    fetchJson: (request) => fetchJson(request, signal),
    getPortraitUrl,
  });

  return {
    searchSeats: (searchText, signal) => searchSeats(createClient(signal), searchText),
    getAllSeats: (signal) => getAllSeats(createClient(signal)),
    getLastMemberOfSeat: (seatId, signal) => getLastMemberOfSeat(createClient(signal), seatId),
    searchMembers: (name, signal) => searchMembers(createClient(signal), name),
    getMember: (memberId, signal) => getMember(createClient(signal), memberId),
    getServicePeriods: (memberId, signal) => getServicePeriods(createClient(signal), memberId),
    getRoles: (memberId, signal) => getRoles(createClient(signal), memberId),
    getInterests: (memberId, signal) => getInterests(createClient(signal), memberId),
    getContactDetails: (memberId, signal) => getContactDetails(createClient(signal), memberId),
    getActivityPage: (request, signal) => getActivityPage(createClient(signal), request),
    getVoters: (divisionId, signal) => getVoters(createClient(signal), divisionId),
    getDivisionResultText: (division, signal) =>
      getDivisionResultText(createClient(signal), division),
    getQuestionDetail: (questionId, signal) => getQuestionDetail(createClient(signal), questionId),
    getBillDetail: (billId, signal) => getBillDetail(createClient(signal), billId),
    getBillStages: (billId, signal) => getBillStages(createClient(signal), billId),
    getBillTypes: (signal) => getBillTypes(createClient(signal)),
    getLastSittingDate: (signal) => getLastSittingDate(createClient(signal)),
  };
}

function getThumbnailUrl(memberId: number): string {
  return `https://${HOSTS.members}/api/Members/${memberId}/Thumbnail`;
}

async function getActivityPage(
  client: Client,
  request: ActivityPageRequest,
): Promise<ActivityPage> {
  // The sources answer a search without letters or digits with every row.
  if (request.searchText !== undefined && !/[\p{L}\p{N}]/u.test(request.searchText)) {
    return createPage(getPageRange(request), [], null);
  }
  return PAGE_LOADERS[request.type](client, request);
}
