import { mapActivityTypes } from '@/model/activity/activity';
import type { MemberVote, VoteItem } from '@/model/activity/vote';
import type { CalendarDate } from '@/model/dates/calendarDate';
import type { DateRange } from '@/model/dates/dateRange';
import type { Member } from '@/model/member/member';
import type { FeedState, SavedPage } from '@/queries/feed/feedState';
import { HOUR_MS } from '@/queries/lifetimes';
import { MEMBER } from '../../api/stubApi';

export const TODAY = '2027-01-10';
export const NOW = Date.parse(`${TODAY}T12:00:00Z`);
export const SITTING_MEMBER: Member = {
  ...MEMBER,
  latestService: { startDate: '2024-07-04', endDate: null },
  lastFetched: NOW,
};

/** A page that was fetched `ageHours` ago, with an Aye on each of `dates`. */
export function buildPage(
  startDate: CalendarDate,
  endDate: CalendarDate,
  ageHours = 0,
  dates: CalendarDate[] = [],
): SavedPage {
  return {
    startDate,
    endDate,
    fetchedAt: NOW - ageHours * HOUR_MS,
    items: dates.map((date) => buildVote(date)),
  };
}

export function buildVote(date: CalendarDate, memberVote: MemberVote = 'aye'): VoteItem {
  return {
    type: 'vote',
    id: `vote-${date}`,
    memberId: MEMBER.id,
    date,
    title: 'Motion',
    sourceUrl: '',
    divisionId: 1,
    divisionNumber: 1,
    ayeCount: 300,
    noCount: 200,
    outcome: 'passed',
    memberVote,
    description: null,
    restrictedTo: null,
  };
}

/** A sitting member's feed whose votes are `votePages`, and whose other sources have no page. */
export function buildState(votePages: SavedPage[], fields: Partial<FeedState> = {}): FeedState {
  return {
    member: SITTING_MEMBER,
    history: { periods: [], fetchedAt: NOW },
    pages: mapActivityTypes((type) => (type === 'vote' ? votePages : [])),
    pendingRequests: [],
    failures: [],
    now: NOW,
    today: TODAY,
    ...fields,
  };
}

export function formatRanges(ranges: DateRange[]): string[] {
  return ranges.map(({ startDate, endDate }) => `${startDate}..${endDate}`);
}
