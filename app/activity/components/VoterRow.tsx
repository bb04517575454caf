import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { TouchableCard } from '../../components/Card';
import { Portrait } from '../../components/Portrait';
import { Row, Stack } from '../../components/Stack';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Voter } from '../../model/activityDetail';
import { MEMBER_VOTE_LABELS } from '../../model/activityLabels';
import { joinDetails, joinSentences } from '../../model/formatText';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

interface Props {
  voter: Voter;
  isMyMp?: boolean;
  note?: string | null;
}

export function VoterRow({ voter, isMyMp = false, note }: Props): ReactNode {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { memberId, displayName, party, constituencyName } = voter;
  const vote = MEMBER_VOTE_LABELS[voter.vote];

  return (
    <TouchableCard
      label={joinSentences([isMyMp && 'My MP', displayName, party, constituencyName, vote, note])}
      edgeColor={voter.partyColor ?? colors.divider}
      style={styles.card}
      onPress={() => navigation.push('Profile', { memberId: String(memberId) })}
    >
      <Row gap="md">
        <Portrait person={voter} size={44} />
        <Stack isFlexible gap="xs">
          <Row isSpread canWrap>
            <AppText variant="strong" style={layoutStyles.shrink}>
              {displayName}
            </AppText>
            <Badge label={vote} />
          </Row>
          <AppText variant="secondary">
            {joinDetails([isMyMp && 'My MP', party, constituencyName])}
          </AppText>
        </Stack>
      </Row>
      {!!note && <AppText variant="secondary">{note}</AppText>}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.md } });
