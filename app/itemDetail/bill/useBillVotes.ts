import type { BillStage } from '@/model/activity/bill';
import { getSourceLimitNotes } from '@/model/activity/sourceLimits';
import type { VoteItem } from '@/model/activity/vote';
import type { CalendarDate } from '@/model/dates/calendarDate';
import { includesDate } from '@/model/dates/dateRange';
import type { Member, ServicePeriod } from '@/model/member/member';
import { getKnownPeriods } from '@/model/member/service';
import { useVotesOnDates, type VotesOnDates } from '@/queries/feed/useVotesOnDates';
import { useServicePeriods } from '@/queries/useServicePeriods';
import { useToday } from '@/services/useToday';
import { useAccess } from '@/store/useAccess';
import { getCommonsSittingDates, selectBillVotes, TEN_MINUTE_RULE_LABEL } from './billVotes';

export interface BillVotes extends Omit<VotesOnDates, 'votes'> {
  /** Oldest first. */
  votes: VoteItem[];
  /** Whether the member can have voted on a day that the user's access leaves out. */
  hasLockedDates: boolean;
  /** Says that the voting data starts after the bill did. */
  sourceLimitNote: string | null;
}

function getSourceLimitNote(date: CalendarDate | undefined): string | null {
  return (date && getSourceLimitNotes(['vote'], [{ startDate: date, endDate: date }])[0]) || null;
}

interface BillIdentity {
  /** Its present and earlier names. */
  names: string[];
  typeName: string | undefined;
  stages: BillStage[];
}

export function useBillVotes(
  member: Member,
  { names, typeName = '', stages }: BillIdentity,
): BillVotes {
  const today = useToday();
  const { cutoffDate } = useAccess();
  const sittingDates = getCommonsSittingDates(stages, today, TEN_MINUTE_RULE_LABEL.test(typeName));
  const accessibleDates = sittingDates.filter((date) => date > cutoffDate);
  const { votes, ...state } = useVotesOnDates(member, accessibleDates);

  const lockedDates = sittingDates.filter(
    (date) => date <= cutoffDate && !getSourceLimitNote(date),
  );
  const isServedIn = (periods: ServicePeriod[]): boolean =>
    periods.some(({ startDate, endDate }) =>
      lockedDates.some((date) => includesDate({ startDate, endDate: endDate ?? today }, date)),
    );
  const history = useServicePeriods(member.id, {
    isFetchEnabled: lockedDates.length > 0 && !isServedIn(getKnownPeriods(member)),
  }).data;

  return {
    ...state,
    votes: selectBillVotes(votes, names, accessibleDates),
    hasLockedDates: history ? isServedIn(getKnownPeriods(member, history)) : lockedDates.length > 0,
    sourceLimitNote: getSourceLimitNote(sittingDates[0]),
  };
}
