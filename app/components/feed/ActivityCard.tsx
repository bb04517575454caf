import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { StatusLabel } from '@/components/activity/StatusLabel';
import { TallyBar } from '@/components/activity/TallyBar';
import { AppText } from '@/components/primitives/AppText';
import { Badge } from '@/components/primitives/Badge';
import { Row } from '@/components/primitives/Stack';
import type { ActivityItem } from '@/model/activity/activity';
import {
  describeBillStage,
  getItemSentences,
  getVoteNote,
  MEMBER_VOTE_LABELS,
} from '@/model/activity/activityLabels';
import type { VoteItem } from '@/model/activity/vote';
import type { Member } from '@/model/member/member';
import { ItemCard } from './ItemCard';

const EXCERPT_LINE_COUNT = 4;

function VoteSummary({ item }: { item: VoteItem }): ReactNode {
  const note = getVoteNote(item);
  return (
    <>
      {note && <AppText variant="secondary">{note.summary}</AppText>}
      {item.description && <AppText variant="secondary">{item.description}</AppText>}
      <TallyBar ayeCount={item.ayeCount} noCount={item.noCount} />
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

function ItemSummary({ item }: { item: ActivityItem }): ReactNode {
  if (item.type === 'vote') return <VoteSummary item={item} />;
  if (item.type === 'bill') {
    return (
      <>
        <AppText variant="secondary">{describeBillStage(item)}</AppText>
        <StatusLabel status={item.status} />
      </>
    );
  }
  return (
    <>
      <AppText variant="quote" numberOfLines={EXCERPT_LINE_COUNT}>
        {item.excerpt}
      </AppText>
      {item.type === 'question' && <StatusLabel status={item.state} />}
    </>
  );
}

interface Props {
  item: ActivityItem;
  member: Member;
  isNew: boolean;
  nonVotingNote: string | null;
}

// Memoised because the list calls its renderer again for every mounted row when a page arrives.
export const ActivityCard = memo(function ActivityCard(props: Props): ReactNode {
  const { item, member, isNew, nonVotingNote } = props;
  const sentences = [...getItemSentences(item), nonVotingNote];
  return (
    <ItemCard item={item} member={member} isNew={isNew} sentences={sentences}>
      <ItemSummary item={item} />
      {nonVotingNote && <AppText variant="secondary">{nonVotingNote}</AppText>}
    </ItemCard>
  );
});

const styles = StyleSheet.create({ counts: { marginLeft: 'auto' } });
