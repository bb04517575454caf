import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusLabel } from '@/components/activity/StatusLabel';
import { TallyBar } from '@/components/activity/TallyBar';
import { TypeBadge } from '@/components/activity/TypeBadge';
import { AppText } from '@/components/primitives/AppText';
import { Badge } from '@/components/primitives/Badge';
import { Button } from '@/components/primitives/Button';
import { Card, TouchableCard } from '@/components/primitives/Card';
import { Icon } from '@/components/primitives/Icon';
import { Row, Stack } from '@/components/primitives/Stack';
import { getItemSentences, getVoteNote, MEMBER_VOTE_LABELS } from '@/model/activity/activityLabels';
import type { VoteItem } from '@/model/activity/vote';
import type { Debate, DivisionItem } from '@/model/debate/debate';
import type { Member } from '@/model/member/member';
import { joinSentences } from '@/model/text/formatText';
import { getPlainText } from '@/model/text/markup';
import { useNonVotingNotes } from '@/queries/useNonVotingNotes';
import { useAppNavigation } from '@/services/useAppNavigation';
import { layoutStyles } from '@/theme/layoutStyles';
import { useTheme } from '@/theme/theme';
import { type DivisionVote, useDivisionVote } from './useDivisionVote';

interface Props {
  division: DivisionItem;
  debate: Debate;
  member: Member;
  /** Names the vote, where the debate around it is filtered out. */
  hasTitle: boolean;
}

/** A division as Hansard records it. It opens the member's vote once that is known. */
export function DivisionCard({ division, debate, member, hasTitle }: Props): ReactNode {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const getNonVotingNote = useNonVotingNotes(member);
  const state = useDivisionVote(member, debate, division);
  const vote = state.status === 'found' ? state.vote : null;

  const { number, ayeCount, noCount } = division;
  const name = number === null ? 'Division' : `Division ${number}`;
  const result = getPlainText(division.resultMarkup);
  const counts = ayeCount !== null && noCount !== null ? { ayeCount, noCount } : null;
  const nonVotingNote = vote && getNonVotingNote(vote);

  const content = (
    <>
      <Row isSpaceBetween canWrap>
        <Row canWrap>
          <TypeBadge type="vote" />
          {vote && <StatusLabel status={vote.outcome} />}
        </Row>
        <Row gap="xs">
          <AppText variant="secondary">{name}</AppText>
          {vote && <Icon name="chevron-forward" color="textSecondary" size={18} />}
        </Row>
      </Row>
      {vote && hasTitle && <VoteTitle vote={vote} />}
      {counts && <TallyBar {...counts} />}
      <Row style={layoutStyles.alignTop}>
        <AppText variant="secondary" style={layoutStyles.fill}>
          {result}
        </AppText>
        {counts && <AppText variant="secondary">{`${ayeCount} to ${noCount}`}</AppText>}
      </Row>
      {state.status !== 'none' && (
        <Row canWrap>
          <AppText variant="secondaryStrong" style={layoutStyles.shrink}>
            {member.displayName}
          </AppText>
          <MemberVoteStatus state={state} />
        </Row>
      )}
      {nonVotingNote && <AppText variant="secondary">{nonVotingNote}</AppText>}
    </>
  );

  return (
    <View style={layoutStyles.listItem}>
      {vote ? (
        <TouchableCard
          edgeColor={colors.brand}
          label={joinSentences([
            name,
            vote.title,
            member.displayName,
            ...getItemSentences(vote),
            nonVotingNote,
          ])}
          onPress={() => navigation.push('ItemDetail', { member, item: vote })}
        >
          {content}
        </TouchableCard>
      ) : (
        <Card edgeColor={colors.brand}>{content}</Card>
      )}
    </View>
  );
}

function VoteTitle({ vote }: { vote: VoteItem }): ReactNode {
  const note = getVoteNote(vote);
  return (
    <Stack>
      <AppText variant="strong">{vote.title}</AppText>
      {note && <AppText variant="secondary">{note.summary}</AppText>}
    </Stack>
  );
}

function MemberVoteStatus({
  state,
}: {
  state: Exclude<DivisionVote, { status: 'none' }>;
}): ReactNode {
  switch (state.status) {
    case 'found':
      return <Badge label={MEMBER_VOTE_LABELS[state.vote.memberVote]} />;
    case 'loading':
      return <Badge label="Loading their vote" color="textSecondary" background="surfaceMuted" />;
    case 'unavailable':
      return (
        <Stack style={styles.failure}>
          <AppText variant="secondary">Their vote could not be loaded.</AppText>
          <Button
            variant="plain"
            icon="refresh"
            label="Try again"
            spokenLabel="Try again: Their vote"
            onPress={state.retry}
          />
        </Stack>
      );
  }
}

const styles = StyleSheet.create({
  failure: { flexShrink: 1, alignItems: 'flex-start' },
});
