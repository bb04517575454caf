import type { ReactNode } from 'react';

import type { ActivityItem } from '@/model/activity/activity';
import type { QuestionItem } from '@/model/activity/question';
import type { VoteItem } from '@/model/activity/vote';
import { useItemCorrection } from '@/queries/feed/useCurrentItem';
import { useQuestionDetail } from '@/queries/useQuestionDetail';
import { useVoters } from '@/queries/useVoters';

/** The source can change an item after its list was fetched. This passes the detail's value to the lists. */
export function ItemCorrection({ item }: { item: ActivityItem }): ReactNode {
  if (item.type === 'vote') return <VoteCorrection item={item} />;
  return item.type === 'question' && <QuestionCorrection item={item} />;
}

function VoteCorrection({ item }: { item: VoteItem }): null {
  const { data: voters, fetchedAt } = useVoters(item.divisionId, { isFetchEnabled: false });
  const memberVote = voters?.find(({ memberId }) => memberId === item.memberId)?.vote;
  useItemCorrection(
    memberVote && memberVote !== item.memberVote ? { ...item, memberVote } : null,
    fetchedAt,
  );
  return null;
}

function QuestionCorrection({ item }: { item: QuestionItem }): null {
  const { data: detail, fetchedAt } = useQuestionDetail(item, { isFetchEnabled: false });
  const correctedItem =
    detail && detail.state !== item.state
      ? {
          ...item,
          state: detail.state,
          answerDate: detail.answer?.date ?? null,
          answerExcerpt: null,
        }
      : null;
  useItemCorrection(correctedItem, fetchedAt);
  return null;
}
