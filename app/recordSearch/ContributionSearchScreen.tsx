import { type ReactNode, useState } from 'react';

import { FeedFooter } from '@/components/feed/FeedFooter';
import { FeedFailureCard } from '@/components/feed/FeedStatus';
import { FullRecordLinks } from '@/components/feed/FullRecordLinks';
import { useFeedRows } from '@/components/feed/useFeedRows';
import { ListScreen } from '@/components/primitives/ListScreen';
import { ScrollScreen } from '@/components/primitives/ScrollScreen';
import { SubmittedSearchField } from '@/components/primitives/SubmittedSearchField';
import { MessageCard } from '@/components/states/MessageCard';
import { OfflineBanner } from '@/components/states/OfflineBanner';
import { UnlockBanner } from '@/components/states/UnlockBanner';
import type { ActivityType } from '@/model/activity/activity';
import type { RootStackParams } from '@/model/routes';
import { useFeedList } from '@/queries/feed/useFeedList';
import type { ScreenProps } from '@/services/useAppNavigation';
import { useAccess } from '@/store/useAccess';
import { SearchResultCard } from './SearchResultCard';

const SEARCHED_TYPES: ActivityType[] = ['speech', 'question'];

function ContributionSearch({
  member,
  searchText: initialText,
}: RootStackParams['ContributionSearch']): ReactNode {
  const [searchText, setSearchText] = useState(initialText);
  const list = useFeedList(member, {
    types: searchText ? SEARCHED_TYPES : [],
    searchText,
    fetchPolicy: 'stalePages',
  });
  const { listProps, fetchedAt } = useFeedRows(list, {
    renderItemRow: ({ item }) =>
      (item.type === 'speech' || item.type === 'question') && (
        <SearchResultCard item={item} member={member} searchText={searchText ?? ''} />
      ),
  });

  return (
    <ListScreen
      {...listProps}
      header={
        <>
          <OfflineBanner fetchedAt={fetchedAt} />
          <SubmittedSearchField
            label="Search speeches and answers"
            placeholder="For example, social care"
            initialText={initialText}
            autoFocus={initialText === undefined}
            onSearch={(text) => setSearchText(text ?? undefined)}
          />
          <FeedFailureCard feed={list} />
        </>
      }
      footer={searchText !== undefined && <FeedFooter list={list} />}
    />
  );
}

export function ContributionSearchScreen({ route }: ScreenProps<'ContributionSearch'>): ReactNode {
  const { member } = route.params;
  const { isUnlocked } = useAccess();
  if (isUnlocked) return <ContributionSearch {...route.params} />;
  return (
    <ScrollScreen>
      <MessageCard
        icon="lock-closed-outline"
        title="Search is part of the complete record."
        detail={`Find any word in ${member.displayName}’s speeches and in ministers’ written answers to them.`}
      />
      <UnlockBanner title="Search here" />
      <FullRecordLinks memberId={member.id} types={SEARCHED_TYPES} />
    </ScrollScreen>
  );
}
