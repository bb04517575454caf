import type { ActivityPage, ActivityType } from '@/model/activity/activity';
import type {
  BillDetail,
  BillStage,
  BillType,
  QuestionDetail,
  Voter,
} from '@/model/activity/activityDetail';
import type { CalendarDate, CalendarMonth } from '@/model/dates/calendarDate';
import type { Member, Seat, ServicePeriod } from '@/model/member/member';
import type { ContactDetails, InterestCategory, Role } from '@/model/member/profile';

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

export const MAX_MATCH_COUNT = 200;

/** `tooMany` stands for more than `MAX_MATCH_COUNT` matches, which are not fetched. */
export type SearchResult<Match> = Match[] | 'tooMany';

/** Each method rejects with a `RequestError`, or with the abort reason of `signal`. */
export interface ParliamentApi {
  /** `searchText` is a postcode or part of a seat name. */
  searchSeats(searchText: string, signal?: AbortSignal): Promise<SearchResult<Seat>>;
  getAllSeats(signal?: AbortSignal): Promise<Seat[]>;
  getLastMemberOfSeat(seatId: number, signal?: AbortSignal): Promise<Member | null>;
  /** Returns sitting and former MPs, and no peers. */
  searchMembers(name: string, signal?: AbortSignal): Promise<SearchResult<Member>>;
  /** Returns null for an unknown id and for a peer who never sat in the Commons. */
  getMember(memberId: number, signal?: AbortSignal): Promise<Member | null>;
  /** Returns the member's periods in the Commons, newest first. */
  getServicePeriods(memberId: number, signal?: AbortSignal): Promise<ServicePeriod[]>;
  /** Returns the roles by start date, newest first. */
  getRoles(memberId: number, signal?: AbortSignal): Promise<Role[]>;
  getInterests(memberId: number, signal?: AbortSignal): Promise<InterestCategory[]>;
  getContactDetails(memberId: number, signal?: AbortSignal): Promise<ContactDetails>;
  /** A vote page lists every division, including those outside the member's service. */
  getActivityPage(request: ActivityPageRequest, signal?: AbortSignal): Promise<ActivityPage>;
  /** Returns each MP once, in surname order. */
  getVoters(divisionId: number, signal?: AbortSignal): Promise<Voter[]>;
  /** Returns Hansard's wording of a division's result as plain text. */
  getDivisionResultText(
    division: { date: CalendarDate; number: number; ayeCount: number; noCount: number },
    signal?: AbortSignal,
  ): Promise<string | null>;
  getQuestionDetail(questionId: number, signal?: AbortSignal): Promise<QuestionDetail>;
  getBillDetail(billId: number, signal?: AbortSignal): Promise<BillDetail>;
  /** Returns the stages in procedural order. */
  getBillStages(billId: number, signal?: AbortSignal): Promise<BillStage[]>;
  getBillTypes(signal?: AbortSignal): Promise<BillType[]>;
  getLastSittingDate(signal?: AbortSignal): Promise<CalendarDate>;
}
