import { VOTES_START_DATE } from '@/model/activity/sourceLimits';
import type { CalendarDate } from '@/model/dates/calendarDate';
import type { Member } from '@/model/member/member';
import { getLastServiceDate } from '@/model/member/service';
import type { BillMentions } from '@/model/search/billMentions';
import { type BillSuggestion, findBillSuggestions } from '@/model/search/billSuggestions';
import type { BillSources } from '@/model/subject/sittingBill';
import { ACTIVITY_TTL_HOURS } from '@/queries/lifetimes';
import type { DerivedResource, Resource } from '@/queries/resource';
import { type ResourceOptions, type ResourceState, useResource } from '@/queries/useResource';
import { createBillSources } from '@/queries/useSittingBill';
import { useToday } from '@/services/useToday';

export interface BillSuggestions {
  suggestions: BillSuggestion[];
  /** True when each `mentionCount` is a lower bound. */
  isSample: boolean;
}

// The keys hold typed text, so neither resource is saved.
function defineBillMentions(phrase: string, endDate: CalendarDate): Resource<BillMentions> {
  return {
    key: `billMentions/${endDate}/${phrase}`,
    ttlHours: ACTIVITY_TTL_HOURS,
    isPersisted: false,
    // No vote on a bill from before `VOTES_START_DATE` could be shown.
    fetchData: (api, signal) =>
      api.findBillMentions(phrase, { startDate: VOTES_START_DATE, endDate }, signal),
  };
}

function defineBillSuggestions(
  phrase: string,
  endDate: CalendarDate,
): DerivedResource<BillSuggestions> {
  return {
    key: `billSuggestions/${endDate}/${phrase}`,
    ttlHours: ACTIVITY_TTL_HOURS,
    isPersisted: false,
    deriveData: async (fetchSource) => {
      if (endDate < VOTES_START_DATE) return { suggestions: [], isSample: false };
      const { mentions, isSample } = await fetchSource(defineBillMentions(phrase, endDate));
      const getSources = (date: CalendarDate): BillSources => createBillSources(fetchSource, date);
      return { suggestions: await findBillSuggestions(getSources, mentions), isSample };
    },
  };
}

/** Finds the bills in whose Commons debates `phrase` was used, up to the end of `member`'s service. */
export function useBillSuggestions(
  member: Member,
  phrase: string,
  options?: ResourceOptions,
): ResourceState<BillSuggestions> {
  const endDate = getLastServiceDate(member, useToday());
  return useResource(defineBillSuggestions(phrase, endDate), options);
}
