import type { ReactNode } from 'react';

import { TallyBar } from '@/components/activity/TallyBar';
import { AppText } from '@/components/primitives/AppText';
import { DotLabel } from '@/components/primitives/Badge';
import { Card } from '@/components/primitives/Card';
import { SectionHeading } from '@/components/primitives/SectionHeading';
import { Row, Stack } from '@/components/primitives/Stack';
import type { Voter } from '@/model/activity/voter';
import { countVotes, tallyByParty } from './voters';

export function PartyBreakdown({ voters }: { voters: Voter[] }): ReactNode {
  const tallies = tallyByParty(voters);
  const [largestTally] = tallies;
  if (!largestTally) return null;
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
      </Card>
    </>
  );
}
