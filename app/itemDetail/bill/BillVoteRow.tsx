import type { ReactNode } from 'react';

import { ActivityCard } from '@/components/feed/ActivityCard';
import { splitDivisionTitle } from '@/model/activity/billTitle';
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

/** A shared card shows only what follows the bill's name, so a title without that stands alone. */
function canShareCard({ title }: VoteItem): boolean {
  return !!splitDivisionTitle(title)?.remainder;
}

/** One row of the card that a day's votes share. */
export function BillVoteRow({ vote, votes, ...cardProps }: Props): ReactNode {
  if (!canShareCard(vote)) return <ActivityCard {...cardProps} item={vote} />;

  const dayVotes = votes.filter((other) => other.date === vote.date && canShareCard(other));
  const group = {
    title: formatLongDate(vote.date),
    isTitleOnly: true,
    index: dayVotes.indexOf(vote),
    itemCount: dayVotes.length,
  };
  return <ActivityCard {...cardProps} item={vote} group={group} />;
}
