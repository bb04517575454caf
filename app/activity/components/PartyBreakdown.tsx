import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { DotLabel } from '../../components/Badge';
import { Card } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import { Row, Stack } from '../../components/Stack';
import type { Voter } from '../../model/activityDetail';
import { countVotes, tallyByParty } from '../../model/voters';
import { TallyBar } from './TallyBar';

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
            <Row isSpread canWrap>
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
