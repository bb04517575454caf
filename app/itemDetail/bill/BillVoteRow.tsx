import type { ReactNode } from 'react';

import { ActivityCard } from '@/components/feed/ActivityCard';
import type { VoteItem } from '@/model/activity/vote';
import { formatLongDate } from '@/model/dates/formatDate';
import type { Member } from '@/model/member/member';

interface Props {
  vote: VoteItem;
  /** Every listed vote, oldest first. */
  votes: VoteItem[];
  member: Member;
  nonVotingNote: string | null;
  isOnScreen: boolean;
}

/** One row of the card that a day's votes share. */
export function BillVoteRow({ vote, votes, ...cardProps }: Props): ReactNode {
  const dayVotes = votes.filter(({ date }) => date === vote.date);
  const group = {
    title: formatLongDate(vote.date),
    index: dayVotes.indexOf(vote),
    itemCount: dayVotes.length,
  };
  return <ActivityCard {...cardProps} item={vote} group={group} />;
}
