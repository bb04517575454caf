import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Card } from '@/components/primitives/Card';
import { SectionHeading } from '@/components/primitives/SectionHeading';
import { Stack } from '@/components/primitives/Stack';
import { Skeleton } from '@/components/states/Skeleton';
import type { VoteItem } from '@/model/activity/vote';
import { getSubjectHeadline } from '@/model/subject/subjectHeadline';
import type { VoteSubject } from '@/model/subject/voteSubject';
import { useVoteSubject } from '@/queries/useVoteSubject';
import { SERIF_FONTS } from '@/theme/typography';
import { AmendmentBody } from './AmendmentBody';
import { QuestionBody } from './QuestionBody';
import { Quotation } from './Quotation';

/** Shows nothing for a vote that has no exact match in the record, or whose lookup failed. */
export function SubjectSection({ item }: { item: VoteItem }): ReactNode {
  const { data: subject, status } = useVoteSubject(item);
  if (!subject && status !== 'loading') return null;
  return (
    <>
      <SectionHeading title="What was voted on" />
      {subject ? (
        <Card>
          <Headline subject={subject} />
          <SubjectBody subject={subject} />
        </Card>
      ) : (
        <Skeleton label="Loading what was voted on" cardCount={1} />
      )}
    </>
  );
}

function Headline({ subject }: { subject: VoteSubject }): ReactNode {
  const headline = getSubjectHeadline(subject);
  if (!headline) return <AppText variant="secondaryStrong">{describeDirection(subject)}</AppText>;
  return (
    <Stack accessible aria-label={headline.sentence} gap="xs">
      <AppText variant="reading" style={styles.heading}>
        {subject.heading?.text}
      </AppText>
      <AppText variant="secondaryStrong">{headline.direction}</AppText>
    </Stack>
  );
}

/** A subject never stands without the direction of the vote, even when it has no heading. */
function describeDirection(subject: VoteSubject): string {
  switch (subject.kind) {
    case 'amendment':
      return `Aye is for this ${subject.proposalType}`;
    case 'question':
      return 'Aye is for these words';
    case 'longTitle':
      return 'Aye is for this bill';
  }
}

function SubjectBody({ subject }: { subject: VoteSubject }): ReactNode {
  switch (subject.kind) {
    case 'amendment':
      return <AmendmentBody subject={subject} />;
    case 'question':
      return <QuestionBody subject={subject} />;
    case 'longTitle':
      return (
        <Quotation
          text={subject.longTitle}
          attribution="The bill’s long title, as Parliament now records it"
        />
      );
  }
}

const styles = StyleSheet.create({ heading: { fontFamily: SERIF_FONTS.bold, fontSize: 20 } });
