import type { ReactNode } from 'react';

import { AppText } from '@/components/primitives/AppText';
import { Badge } from '@/components/primitives/Badge';
import { TouchableCard } from '@/components/primitives/Card';
import { Icon } from '@/components/primitives/Icon';
import { Row, Stack } from '@/components/primitives/Stack';
import { describePartyAndSeat, type Member } from '@/model/member/member';
import { joinDetails, joinSentences } from '@/model/text/formatText';
import { useTheme } from '@/theme/theme';
import { Portrait } from './Portrait';

type Person = Pick<
  Member,
  'displayName' | 'party' | 'partyColor' | 'constituencyName' | 'thumbnailUrl'
>;

interface Props {
  person: Person;
  badges: string[];
  /** Replaces the person's name. */
  title?: string;
  /** Replaces the party and seat. */
  details?: (string | null)[];
}

export function describeMemberRow({
  person,
  badges,
  title = person.displayName,
  details = [person.party, person.constituencyName],
}: Props): string {
  return joinSentences([title, ...details, ...badges]);
}

export function getStatusBadges({ status }: Member): string[] {
  return status === 'former' ? ['Former MP'] : [];
}

export function MemberRow({
  person,
  badges,
  title = person.displayName,
  details,
}: Props): ReactNode {
  return (
    <Row gap="md">
      <Portrait person={person} size={56} />
      <Stack isFlexible gap="xs">
        <Stack>
          <AppText variant="cardTitle">{title}</AppText>
          <AppText variant="secondary">
            {details ? joinDetails(details) : describePartyAndSeat(person)}
          </AppText>
        </Stack>
        {badges.length > 0 && (
          <Row canWrap>
            {badges.map((label) => (
              <Badge key={label} label={label} />
            ))}
          </Row>
        )}
      </Stack>
      <Icon name="chevron-forward" color="textSecondary" size={18} />
    </Row>
  );
}

export function MemberCard({ onPress, ...props }: Props & { onPress: () => void }): ReactNode {
  const { colors } = useTheme();
  return (
    <TouchableCard
      label={describeMemberRow(props)}
      edgeColor={props.person.partyColor ?? colors.divider}
      onPress={onPress}
    >
      <MemberRow {...props} />
    </TouchableCard>
  );
}
