import type { ActivityType } from '@/model/activity/activity';
import type { VoteItem } from '@/model/activity/vote';
import { addCalendarDays } from '@/model/dates/calendarDate';
import type { Debate, DivisionItem } from '@/model/debate/debate';
import type { Member } from '@/model/member/member';
import { isSameDivision } from '@/model/subject/hansardDivision';
import { getSoleElement } from '@/model/subject/soleElement';
import { useFeed } from '@/queries/feed/useFeed';

/** `none` means that Commons Votes has no such division, as for one in a committee. */
export type DivisionVote =
  | { status: 'found'; vote: VoteItem }
  | { status: 'loading' }
  | { status: 'none' }
  | { status: 'unavailable'; retry: () => void };

const VOTE_TYPES: ActivityType[] = ['vote'];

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

  const vote = getSoleElement(
    items.filter((item) => item.type === 'vote').filter((item) => isSameDivision(division, item)),
  );
  if (vote) return { status: 'found', vote };
  if (gaps.some(({ status }) => status !== 'loading')) return { status: 'unavailable', retry };
  return { status: gaps.length > 0 ? 'loading' : 'none' };
}
