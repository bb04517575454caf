import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Card } from '@/components/primitives/Card';
import { SectionHeading } from '@/components/primitives/SectionHeading';
import { Row, Stack } from '@/components/primitives/Stack';
import { ResourceStatus } from '@/components/states/ResourceStatus';
import { Skeleton } from '@/components/states/Skeleton';
import { EmptyGroupCard } from '@/member/EmptyGroupCard';
import { formatLongDate } from '@/model/dates/formatDate';
import type { Candidate, ElectionResult } from '@/model/member/profile';
import { joinDetails, joinSentences } from '@/model/text/formatText';
import type { ResourceState } from '@/queries/useResource';
import { layoutStyles } from '@/theme/layoutStyles';
import { RADIUS } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';

function formatNumber(count: number): string {
  return count.toLocaleString('en-GB');
}

function CandidateRow({ candidate }: { candidate: Candidate }): ReactNode {
  const styles = useStyles();
  const { name, partyColor, voteCount, voteShare } = candidate;
  const party = candidate.party ?? 'Party not recorded';
  const share = voteShare === null ? null : `${(voteShare * 100).toFixed(1)}%`;
  const votes = formatNumber(voteCount);
  return (
    <Stack accessible aria-label={joinSentences([name, party, `${votes} votes`, share])} gap="xs">
      <Row style={layoutStyles.alignTop}>
        <Stack isFlexible>
          <AppText variant="strong">{name}</AppText>
          <AppText variant="secondary">{party}</AppText>
        </Stack>
        <Stack style={styles.figures}>
          <AppText variant="strong">{votes}</AppText>
          {share && <AppText variant="secondary">{share}</AppText>}
        </Stack>
      </Row>
      {voteShare !== null && (
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              { width: `${voteShare * 100}%` },
              partyColor !== null && { backgroundColor: partyColor },
            ]}
          />
        </View>
      )}
    </Stack>
  );
}

function ElectionCard({ result }: { result: ElectionResult }): ReactNode {
  const { title, date, seatName, majority, turnout, electorate, candidates } = result;
  const totals = joinDetails([
    majority !== null && `Majority ${formatNumber(majority)}`,
    !!turnout && `Turnout ${formatNumber(turnout)}`,
    !!electorate && `Electorate ${formatNumber(electorate)}`,
  ]);
  return (
    <Card gap="md">
      <Stack>
        {title && <AppText variant="cardTitle">{title}</AppText>}
        <AppText variant="secondary">{joinDetails([seatName, formatLongDate(date)])}</AppText>
      </Stack>
      {candidates.map((candidate, index) => (
        <CandidateRow key={index} candidate={candidate} />
      ))}
      {totals !== '' && <AppText variant="secondary">{totals}</AppText>}
    </Card>
  );
}

export function ElectionSection({
  state,
}: {
  state: ResourceState<ElectionResult | null>;
}): ReactNode {
  return (
    <>
      <SectionHeading title="Last election in this seat" />
      <ResourceStatus
        state={state}
        subject="The election result"
        skeleton={<Skeleton label="Loading the election result" cardCount={1} />}
      />
      {state.data === null && <EmptyGroupCard />}
      {state.data && <ElectionCard result={state.data} />}
    </>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    figures: { alignItems: 'flex-end' },
    track: {
      height: 4,
      overflow: 'hidden',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surfaceMuted,
    },
    bar: { height: '100%', backgroundColor: colors.textSecondary },
  }),
);
