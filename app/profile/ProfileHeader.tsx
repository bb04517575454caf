import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Badge, DotLabel } from '@/components/primitives/Badge';
import { Card, Divider } from '@/components/primitives/Card';
import { Row, Stack } from '@/components/primitives/Stack';
import { Portrait } from '@/components/profile/Portrait';
import { formatLongDate } from '@/model/dates/formatDate';
import { describePartyAndSeat, type Member } from '@/model/member/member';
import { joinDetails } from '@/model/text/formatText';
import { HOUR_MS, PROFILE_TTL_HOURS } from '@/queries/lifetimes';
import { useRoles } from '@/queries/useRoles';
import { useToday } from '@/services/useToday';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/metrics';
import { findCurrentPost } from './currentPost';
import { MyMpSwitch } from './MyMpSwitch';

export const PROFILE_PORTRAIT_SIZE = 64;

// From this text scale, only the name lies beside the portrait, and the details take the full width.
const LARGE_FONT_SCALE = 1.3;
const SMALL_PORTRAIT_SIZE = 44;

/** Reads the roles that the profile loads, and makes no request. */
function useCurrentPost(member: Member): string | null {
  const today = useToday();
  const { data: roles, fetchedAt } = useRoles(member.id, { isFetchEnabled: false });
  if (!roles || fetchedAt === null) return null;
  // An old copy of the roles would name a lost post beside an up-to-date party and status.
  const isOutdated = member.lastFetched - fetchedAt > PROFILE_TTL_HOURS * HOUR_MS;
  return isOutdated ? null : findCurrentPost(roles, member, today);
}

function MemberStatus({
  member,
  maxLineCount,
}: {
  member: Member;
  maxLineCount: number;
}): ReactNode {
  const post = useCurrentPost(member);
  if (member.status === 'current') {
    return (
      <AppText variant="secondary" numberOfLines={maxLineCount}>
        {joinDetails(['Current MP', post])}
      </AppText>
    );
  }
  const endDate = member.latestService?.endDate;
  return (
    <Row canWrap>
      <Badge label="Former MP" color="warning" background="warningTint" />
      <AppText variant="secondary" style={layoutStyles.shrink}>
        {endDate ? `Until ${formatLongDate(endDate)}` : 'No end date recorded'}
      </AppText>
    </Row>
  );
}

export function ProfileHeader({ member }: { member: Member }): ReactNode {
  const isLargeText = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  const details = (
    <Stack style={styles.lines}>
      <DotLabel label={describePartyAndSeat(member)} dotColor={member.partyColor} />
      <MemberStatus member={member} maxLineCount={isLargeText ? 2 : 3} />
    </Stack>
  );

  return (
    <Card gap="sm" style={styles.card}>
      <Row gap="md" style={!isLargeText && layoutStyles.alignTop}>
        <Portrait
          person={member}
          size={isLargeText ? SMALL_PORTRAIT_SIZE : PROFILE_PORTRAIT_SIZE}
        />
        <Stack isFlexible style={styles.lines}>
          <AppText role="heading" variant="title" style={styles.name}>
            {member.displayName}
          </AppText>
          {!isLargeText && details}
        </Stack>
      </Row>
      {isLargeText && details}
      <Stack>
        <Divider />
        <MyMpSwitch member={member} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.md, paddingBottom: 2 },
  lines: { gap: 2 },
  name: { fontSize: 20, lineHeight: 24 },
});
