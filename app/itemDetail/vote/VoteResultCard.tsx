import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { StatusLabel } from '@/components/activity/StatusLabel';
import { TallyBar } from '@/components/activity/TallyBar';
import { ExplainedText } from '@/components/glossary/ExplainedText';
import { AppText } from '@/components/primitives/AppText';
import { Card } from '@/components/primitives/Card';
import { Note } from '@/components/primitives/Note';
import { Row, Stack } from '@/components/primitives/Stack';
import { Portrait } from '@/components/profile/Portrait';
import { getVoteNote, MEMBER_VOTE_LABELS, OUTCOME_LABELS } from '@/model/activity/activityLabels';
import type { VoteItem } from '@/model/activity/vote';
import type { Member } from '@/model/member/member';
import { useNonVotingNotes } from '@/queries/useNonVotingNotes';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/metrics';

const PORTRAIT_SIZE = 48;

/** The member's own vote, in a neutral colour, then the result and what an Aye decided. */
export function VoteResultCard({ item, member }: { item: VoteItem; member: Member }): ReactNode {
  const nonVotingNote = useNonVotingNotes(member)(item);
  const voteNote = getVoteNote(item);
  const { ayeCount, noCount } = item;

  return (
    <Card gap="md">
      <Row isSpaceBetween canWrap gap="md" style={styles.summary}>
        <Row gap="md" style={[layoutStyles.shrink, layoutStyles.alignTop]}>
          <Portrait person={member} size={PORTRAIT_SIZE} />
          <Stack style={layoutStyles.shrink}>
            <AppText variant="secondary">{member.displayName}</AppText>
            <ExplainedText
              role="heading"
              variant="title"
              text={MEMBER_VOTE_LABELS[item.memberVote]}
            />
          </Stack>
        </Row>
        <Stack gap="xs" style={layoutStyles.shrink}>
          {item.outcome === 'none' ? (
            <ExplainedText variant="secondaryStrong" text={OUTCOME_LABELS.none} />
          ) : (
            <StatusLabel status={item.outcome} />
          )}
          <AppText variant="secondary" aria-label={`Ayes: ${ayeCount}. Noes: ${noCount}.`}>
            {`${ayeCount} to ${noCount}`}
          </AppText>
        </Stack>
      </Row>
      <TallyBar ayeCount={ayeCount} noCount={noCount} />
      {nonVotingNote && <Note text={nonVotingNote} />}
      {voteNote && <ExplainedText variant="secondary" text={voteNote.explanation} />}
      {item.description && (
        <AppText selectable variant="quote">
          {item.description}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { rowGap: SPACING.md },
});
