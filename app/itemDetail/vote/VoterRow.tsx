import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Badge } from '@/components/primitives/Badge';
import { TouchableCard } from '@/components/primitives/Card';
import { Row, Stack } from '@/components/primitives/Stack';
import { Portrait } from '@/components/profile/Portrait';
import { MEMBER_VOTE_LABELS } from '@/model/activity/activityLabels';
import type { Voter } from '@/model/activity/voter';
import { joinDetails, joinSentences } from '@/model/text/formatText';
import { useAppNavigation } from '@/services/useAppNavigation';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';
import type { PinnedVoter } from './voters';

interface Props {
  voter: Voter;
  pinLabel?: PinnedVoter['label'];
  note?: string | null;
}

export function VoterRow({ voter, pinLabel, note }: Props): ReactNode {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { memberId, displayName, party, constituencyName } = voter;
  const vote = MEMBER_VOTE_LABELS[voter.vote];

  return (
    <TouchableCard
      label={joinSentences([pinLabel, displayName, party, constituencyName, vote, note])}
      edgeColor={voter.partyColor ?? colors.divider}
      style={styles.card}
      onPress={() => navigation.push('Profile', { memberId: String(memberId) })}
    >
      <Row gap="md">
        <Portrait person={voter} size={44} />
        <Stack isFlexible gap="xs">
          <Row isSpaceBetween canWrap>
            <AppText variant="strong" style={layoutStyles.shrink}>
              {displayName}
            </AppText>
            <Badge label={vote} />
          </Row>
          <AppText variant="secondary">{joinDetails([pinLabel, party, constituencyName])}</AppText>
        </Stack>
      </Row>
      {!!note && <AppText variant="secondary">{note}</AppText>}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.md } });
