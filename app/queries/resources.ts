import type { ActivityPageRequest, ParliamentApi } from '@/api/parliamentApi';
import { FREE_WINDOW_DAYS } from '@/model/access';
import type { ActivityPage, QuestionItem, VoteItem } from '@/model/activity/activity';
import type {
  BillDetail,
  BillStage,
  BillType,
  QuestionDetail,
  Voter,
} from '@/model/activity/activityDetail';
import { addCalendarDays, type CalendarDate, getMonth, getToday } from '@/model/dates/calendarDate';
import type { Member, Seat, ServicePeriod } from '@/model/member/member';
import type { ContactDetails, InterestCategory, Role } from '@/model/member/profile';
import { ACTIVITY_TTL_HOURS, PROFILE_TTL_HOURS, type Resource } from './cache/cachedQuery';

const NEWEST_PAGE = 'newest';

/** The catalogue of everything that is cached. Lookups are absent: they can hold a postcode. */
export interface Resources {
  allSeats: () => Resource<Seat[]>;
  member: (memberId: number) => Resource<Member | null>;
  servicePeriods: (memberId: number) => Resource<ServicePeriod[]>;
  roles: (memberId: number) => Resource<Role[]>;
  interests: (memberId: number) => Resource<InterestCategory[]>;
  contactDetails: (memberId: number) => Resource<ContactDetails>;
  activityPage: (request: ActivityPageRequest) => Resource<ActivityPage>;
  voters: (divisionId: number) => Resource<Voter[]>;
  divisionResultText: (item: VoteItem) => Resource<string | null>;
  questionDetail: (item: QuestionItem) => Resource<QuestionDetail>;
  billDetail: (billId: number) => Resource<BillDetail>;
  billStages: (billId: number) => Resource<BillStage[]>;
  billTypes: () => Resource<BillType[]>;
  lastSittingDate: () => Resource<CalendarDate>;
}

function defineProfileResource<Data>(
  key: string,
  fetchData: Resource<Data>['fetchData'],
): Resource<Data> {
  return { key, ttlHours: PROFILE_TTL_HOURS, fetchData };
}

function defineActivityResource<Data>(
  key: string,
  fetchData: Resource<Data>['fetchData'],
): Resource<Data> {
  return { key, ttlHours: ACTIVITY_TTL_HOURS, fetchData };
}

function getActivityPageKey({ member, type, month, searchText }: ActivityPageRequest): string {
  const scope = searchText === undefined ? 'activity' : `search/${encodeURIComponent(searchText)}`;
  return `${scope}/${member.id}/${type}/${month ?? NEWEST_PAGE}`;
}

/** Whether `key` is a page of the member's activity within the free window. */
export function isRecentActivityKey(key: string, memberId: number): boolean {
  const [scope, id, , page = ''] = key.split('/');
  if (scope !== 'activity' || id !== String(memberId)) return false;
  return page === NEWEST_PAGE || page >= getMonth(addCalendarDays(getToday(), -FREE_WINDOW_DAYS));
}

export function createResources(api: ParliamentApi): Resources {
  return {
    allSeats: () => defineProfileResource('seats', (signal) => api.getAllSeats(signal)),
    member: (id) => defineProfileResource(`member/${id}`, (signal) => api.getMember(id, signal)),
    servicePeriods: (id) =>
      defineProfileResource(`service/${id}`, (signal) => api.getServicePeriods(id, signal)),
    roles: (id) => defineProfileResource(`roles/${id}`, (signal) => api.getRoles(id, signal)),
    interests: (id) =>
      defineProfileResource(`interests/${id}`, (signal) => api.getInterests(id, signal)),
    contactDetails: (id) =>
      defineProfileResource(`contact/${id}`, (signal) => api.getContactDetails(id, signal)),
    activityPage: (request) => ({
      ...defineActivityResource(getActivityPageKey(request), (signal) =>
        api.getActivityPage(request, signal),
      ),
      isPersisted: request.searchText === undefined,
    }),
    voters: (id) => defineActivityResource(`voters/${id}`, (signal) => api.getVoters(id, signal)),
    divisionResultText: ({ divisionId, divisionNumber: number, date, ayeCount, noCount }) =>
      defineActivityResource(`divisionResult/${divisionId}`, async (signal) =>
        number === null
          ? null
          : api.getDivisionResultText({ date, number, ayeCount, noCount }, signal),
      ),
    // The key holds the state, so that a saved detail never hides an answer that the feed shows.
    questionDetail: ({ questionId: id, state }) =>
      defineActivityResource(`question/${id}/${state}`, (signal) =>
        api.getQuestionDetail(id, signal),
      ),
    billDetail: (id) =>
      defineActivityResource(`bill/${id}`, (signal) => api.getBillDetail(id, signal)),
    billStages: (id) =>
      defineActivityResource(`billStages/${id}`, (signal) => api.getBillStages(id, signal)),
    billTypes: () => defineProfileResource('billTypes', (signal) => api.getBillTypes(signal)),
    lastSittingDate: () =>
      defineActivityResource('lastSittingDate', (signal) => api.getLastSittingDate(signal)),
  };
}
