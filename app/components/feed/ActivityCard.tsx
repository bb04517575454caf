import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';

import { StatusLabel } from '@/components/activity/StatusLabel';
import { TallyBar } from '@/components/activity/TallyBar';
import { AppText } from '@/components/primitives/AppText';
import { Badge } from '@/components/primitives/Badge';
import { Row } from '@/components/primitives/Stack';
import type { ActivityItem } from '@/model/activity/activity';
import { getItemSentences, MEMBER_VOTE_LABELS } from '@/model/activity/activityLabels';
import { describeBillStage } from '@/model/activity/billStage';
import { splitDivisionTitle } from '@/model/activity/billTitle';
import type { VoteItem } from '@/model/activity/vote';
import type { Member } from '@/model/member/member';
import type { SubjectHeadline } from '@/model/subject/subjectHeadline';
import { useVoteHeadline } from '@/queries/useVoteSubject';
import type { CardGroup } from './feedRows';
import { ItemCard } from './ItemCard';
import { VoteMeaning } from './VoteMeaning';

const EXCERPT_LINE_COUNT = 4;

interface SummaryProps<Item> {
  item: Item;
  headline: SubjectHeadline | null;
  isGrouped: boolean;
}

function VoteSummary({ item, headline, isGrouped }: SummaryProps<VoteItem>): ReactNode {
  const stage = isGrouped && splitDivisionTitle(item.title)?.remainder;
  return (
    <>
      {!!stage && <AppText variant="strong">{stage}</AppText>}
      <VoteMeaning item={item} headline={headline} />
      {item.description && <AppText variant="secondary">{item.description}</AppText>}
      {!isGrouped && <TallyBar ayeCount={item.ayeCount} noCount={item.noCount} />}
      <Row canWrap>
        <Badge label={MEMBER_VOTE_LABELS[item.memberVote]} />
        <StatusLabel status={item.outcome} />
        <AppText
          variant="secondary"
          style={styles.counts}
        >{`${item.ayeCount} to ${item.noCount}`}</AppText>
      </Row>
    </>
  );
}

function ItemSummary({ item, ...props }: SummaryProps<ActivityItem>): ReactNode {
  switch (item.type) {
    case 'vote':
      return <VoteSummary {...props} item={item} />;
    case 'bill':
      return (
        <>
          <AppText variant="secondary">{describeBillStage(item)}</AppText>
          <StatusLabel status={item.status} />
        </>
      );
    case 'speech':
    case 'question':
      return (
        <>
          <AppText variant="quote" numberOfLines={EXCERPT_LINE_COUNT}>
            {item.excerpt}
          </AppText>
          {item.type === 'question' && <StatusLabel status={item.state} />}
        </>
      );
  }
}

interface Props {
  item: ActivityItem;
  member: Member;
  nonVotingNote: string | null;
  group?: CardGroup | null;
  title?: ReactNode;
  isNew?: boolean;
  searchText?: string;
  /** Lets a vote request its subject. */
  isOnScreen?: boolean;
}

// Memoised because the list calls its renderer again for every mounted row when a page arrives.
export const ActivityCard = memo(function ActivityCard({
  nonVotingNote,
  isOnScreen = false,
  ...cardProps
}: Props): ReactNode {
  const { item, group } = cardProps;
  const headline = useVoteHeadline(item, { isFetchEnabled: isOnScreen });
  return (
    <ItemCard {...cardProps} sentences={[...getItemSentences(item, headline), nonVotingNote]}>
      <ItemSummary item={item} headline={headline} isGrouped={!!group} />
      {nonVotingNote && <AppText variant="secondary">{nonVotingNote}</AppText>}
    </ItemCard>
  );
}, arePropsEqual);

function arePropsEqual(
  { group, ...props }: Props,
  { group: nextGroup, ...nextProps }: Props,
): boolean {
  return shallow(props, nextProps) && shallow(group, nextGroup);
}

const styles = StyleSheet.create({ counts: { marginLeft: 'auto' } });
