import type { ActivityItem, ActivityType } from '@/model/activity/activity';
import type { VoteItem } from '@/model/activity/vote';
import { addCalendarDays } from '@/model/dates/calendarDate';
import type { Debate, DivisionItem } from '@/model/debate/debate';
import type { Member } from '@/model/member/member';
import { useFeed } from '@/queries/feed/useFeed';

/** `none` means that Commons Votes has no such division, as for one in a committee. */
export type DivisionVote =
  | { status: 'found'; vote: VoteItem }
  | { status: 'loading' }
  | { status: 'none' }
  | { status: 'unavailable'; retry: () => void };

const VOTE_TYPES: ActivityType[] = ['vote'];

/** Hansard and Commons Votes share no id, so the number and both counts must match one vote. */
function findVote(items: ActivityItem[], division: DivisionItem): VoteItem | undefined {
  const matches = items
    .filter((item) => item.type === 'vote')
    .filter(
      ({ divisionNumber, ayeCount, noCount }) =>
        divisionNumber === division.number &&
        ayeCount === division.ayeCount &&
        noCount === division.noCount,
    );
  return matches.length === 1 ? matches[0] : undefined;
}

/** Finds how `member` voted in a division of `debate`. */
export function useDivisionVote(
  member: Member,
  debate: Debate,
  division: DivisionItem,
): DivisionVote {
  const isInHouse = division.number !== null && !debate.venue?.includes('Committee');
  const { items, gaps, retry } = useFeed(member, {
    types: VOTE_TYPES,
    // Hansard can print a division's list on the following day.
    range: { startDate: addCalendarDays(debate.date, -1), endDate: debate.date },
    fetchPolicy: isInHouse ? 'stalePages' : 'none',
  });
  if (!isInHouse) return { status: 'none' };

  const vote = findVote(items, division);
  if (vote) return { status: 'found', vote };
  if (gaps.some(({ status }) => status !== 'loading')) return { status: 'unavailable', retry };
  return { status: gaps.length > 0 ? 'loading' : 'none' };
}
