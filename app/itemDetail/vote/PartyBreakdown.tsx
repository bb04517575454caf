import type { ReactNode } from 'react';

import { TallyBar } from '@/components/activity/TallyBar';
import { AppText } from '@/components/primitives/AppText';
import { DotLabel } from '@/components/primitives/Badge';
import { Card } from '@/components/primitives/Card';
import { Note } from '@/components/primitives/Note';
import { SectionHeading } from '@/components/primitives/SectionHeading';
import { Row, Stack } from '@/components/primitives/Stack';
import type { Voter } from '@/model/activity/voter';
import { countVotes, describeTallyMismatch, tallyByParty, type VoteCounts } from './voters';

interface Props {
  voters: Voter[];
  officialCounts: VoteCounts;
}

export function PartyBreakdown({ voters, officialCounts }: Props): ReactNode {
  const tallies = tallyByParty(voters);
  const [largestTally] = tallies;
  if (!largestTally) return null;
  const mismatchNote = describeTallyMismatch(tallies, officialCounts);
  return (
    <>
      <SectionHeading title="By party" />
      <Card gap="md">
        {tallies.map(({ party, partyColor, ayeCount, noCount }) => (
          <Stack
            key={party}
            accessible
            aria-label={`${party}: ${ayeCount} Aye, ${noCount} No.`}
            gap="xs"
          >
            <Row isSpaceBetween canWrap>
              <DotLabel label={party} dotColor={partyColor} />
              <AppText variant="secondary">{`${ayeCount} Aye · ${noCount} No`}</AppText>
            </Row>
            <TallyBar ayeCount={ayeCount} noCount={noCount} scaleCount={countVotes(largestTally)} />
          </Stack>
        ))}
        {mismatchNote && <Note text={mismatchNote} />}
      </Card>
    </>
  );
}
