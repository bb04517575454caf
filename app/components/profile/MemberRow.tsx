import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Badge } from '@/components/primitives/Badge';
import { TouchableCard } from '@/components/primitives/Card';
import { Icon } from '@/components/primitives/Icon';
import { Row, Stack } from '@/components/primitives/Stack';
import { describePartyAndSeat, type Member } from '@/model/member/member';
import { joinDetails, joinSentences } from '@/model/text/formatText';
import { useTheme } from '@/theme/theme';
import { Portrait } from './Portrait';

const MAX_FONT_SCALE_FOR_SIDE_BADGE = 1.3;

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
  /** It and `notes` lie below the row, at its full width. */
  latestItemText?: string;
  notes?: string[];
  /** "3 new". It replaces the chevron. */
  newCountLabel?: string | null;
  portraitSize?: number;
}

export function describeMemberRow({
  person,
  badges,
  title = person.displayName,
  details = [person.party, person.constituencyName],
  latestItemText,
  notes = [],
  newCountLabel,
}: Props): string {
  return joinSentences([title, ...details, ...badges, newCountLabel, latestItemText, ...notes]);
}

export function getStatusBadges({ status }: Member): string[] {
  return status === 'former' ? ['Former MP'] : [];
}

export function MemberRow(props: Props): ReactNode {
  const { person, badges, details, newCountLabel, latestItemText } = props;
  const { title = person.displayName, notes = [], portraitSize = 56 } = props;
  const isTextLarge = useWindowDimensions().fontScale > MAX_FONT_SCALE_FOR_SIDE_BADGE;
  const newBadge = newCountLabel && (
    <Badge label={newCountLabel} color="onBrand" background="brand" />
  );
  return (
    <Stack gap="sm">
      <Row gap="md">
        <Portrait person={person} size={portraitSize} />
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
          {isTextLarge && newBadge && <Row>{newBadge}</Row>}
        </Stack>
        {(!isTextLarge && newBadge) || (
          <Icon name="chevron-forward" color="textSecondary" size={18} />
        )}
      </Row>
      {(latestItemText || notes.length > 0) && (
        <Stack>
          {latestItemText && (
            <AppText variant="secondary" color="textPrimary">
              {latestItemText}
            </AppText>
          )}
          {notes.map((note) => (
            <AppText key={note} variant="secondary">
              {note}
            </AppText>
          ))}
        </Stack>
      )}
    </Stack>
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
