import { type ReactNode, useState } from 'react';

import { LockedRecord } from '@/components/activity/LockedRecord';
import { useShareButton } from '@/components/primitives/useShareButton';
import type { ActivityItem } from '@/model/activity/activity';
import { getHighlightPatterns, type Snippet } from '@/model/activity/itemSearch';
import { createShareText } from '@/model/activity/shareText';
import { useCurrentItem } from '@/queries/feed/useCurrentItem';
import { useNonVotingNotes } from '@/queries/useNonVotingNotes';
import { useVoteHeadline } from '@/queries/useVoteSubject';
import type { ScreenProps } from '@/services/useAppNavigation';
import { useAccess } from '@/store/useAccess';
import { BillDetailView } from './bill/BillDetailView';
import { ItemActionBar } from './ItemActionBar';
import { ItemCorrection } from './ItemCorrection';
import type { ItemDetailProps } from './itemDetailProps';
import { QuestionDetailView } from './question/QuestionDetailView';
import { SpeechDetailView } from './speech/SpeechDetailView';
import { VoteDetailView } from './vote/VoteDetailView';

function ItemDetailView({ item, ...props }: ItemDetailProps<ActivityItem>): ReactNode {
  switch (item.type) {
    case 'vote':
      return <VoteDetailView {...props} item={item} />;
    case 'speech':
      return <SpeechDetailView {...props} item={item} />;
    case 'question':
      return <QuestionDetailView {...props} item={item} />;
    case 'bill':
      return <BillDetailView {...props} item={item} />;
  }
}

export function ItemDetailScreen({ route }: ScreenProps<'ItemDetail'>): ReactNode {
  const { member, searchText = '' } = route.params;
  const { item, fetchedAt } = useCurrentItem(member, route.params.item);
  const { isUnlocked, cutoffDate } = useAccess();
  const isVisible = item.date > cutoffDate;
  const headline = useVoteHeadline(item, { isFetchEnabled: isVisible });
  const [passage, setPassage] = useState<Snippet | null>(null);
  const sharedText = createShareText(item, member, useNonVotingNotes(member)(item), {
    headline,
    passage,
  });
  useShareButton(isVisible ? sharedText : null);

  return (
    <>
      {isVisible ? (
        <ItemDetailView
          item={item}
          member={member}
          isUnlocked={isUnlocked}
          fetchedAt={fetchedAt ?? member.lastFetched}
          patterns={getHighlightPatterns(item, searchText)}
          onPassageChange={setPassage}
        />
      ) : (
        <LockedRecord recordName="item" />
      )}
      <ItemCorrection item={item} />
      <ItemActionBar item={item} member={member} />
    </>
  );
}
