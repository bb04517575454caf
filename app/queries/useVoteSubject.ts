import type { ActivityItem } from '@/model/activity/activity';
import type { VoteItem } from '@/model/activity/vote';
import type { CalendarDate } from '@/model/dates/calendarDate';
import type { AmendmentLocator } from '@/model/subject/amendment';
import {
  canHaveHeading,
  findVoteSubject,
  type SubjectSources,
} from '@/model/subject/findVoteSubject';
import { getSubjectHeadline, type SubjectHeadline } from '@/model/subject/subjectHeadline';
import type { VoteSubject } from '@/model/subject/voteSubject';
import { ACTIVITY_TTL_HOURS } from './lifetimes';
import type { DerivedResource, FetchSource, Resource } from './resource';
import { defineAmendment } from './useAmendment';
import { defineBillDetail } from './useBillDetail';
import { defineDebate } from './useDebate';
import { defineHansardDivisions } from './useHansardDivision';
import { type ResourceOptions, type ResourceState, useResource } from './useResource';
import { createBillSources, getJoinTtlHours } from './useSittingBill';

/** Each source is a resource, so the votes on one bill or in one debate share its request. */
function createSources(fetchSource: FetchSource, voteDate: CalendarDate): SubjectSources {
  return {
    ...createBillSources(fetchSource, voteDate),
    getBillDetail: (billId) => fetchSource(defineBillDetail(billId)),
    findAmendments: (billId, stageId, number) =>
      fetchSource(defineAmendmentSearch(billId, stageId, number)),
    getAmendment: (locator) => fetchSource(defineAmendment(locator)),
    getHansardDivisions: (date) => fetchSource(defineHansardDivisions(date)),
    getDebate: (debateId) => fetchSource(defineDebate(debateId)),
  };
}

function defineAmendmentSearch(
  billId: number,
  stageId: number,
  marshalledNumber: string,
): Resource<AmendmentLocator[]> {
  return {
    key: `amendmentSearch/${stageId}/${marshalledNumber}`,
    ttlHours: ACTIVITY_TTL_HOURS,
    isPersisted: false,
    fetchData: (api, signal) => api.findAmendments(billId, stageId, marshalledNumber, signal),
  };
}

/** The key holds no member, so every MP shares the subject. */
function defineVoteSubject(vote: VoteItem | null): DerivedResource<VoteSubject | null> {
  return {
    key: `voteSubject/${vote?.divisionId ?? 'none'}`,
    ttlHours: (subject) => getJoinTtlHours(subject !== null),
    deriveData: async (fetchSource) =>
      vote && findVoteSubject(createSources(fetchSource, vote.date), vote),
  };
}

export function useVoteSubject(
  item: VoteItem,
  options?: ResourceOptions,
): ResourceState<VoteSubject | null> {
  return useResource(defineVoteSubject(item), options);
}

/** Returns a vote's heading and direction for a row. Null for other items, and after a failure. */
export function useVoteHeadline(
  item: ActivityItem,
  { isFetchEnabled = true }: ResourceOptions = {},
): SubjectHeadline | null {
  const vote = item.type === 'vote' && canHaveHeading(item.title) ? item : null;
  const { data } = useResource(defineVoteSubject(vote), {
    isFetchEnabled: isFetchEnabled && vote !== null,
  });
  return getSubjectHeadline(data);
}
