import type { ReactNode } from 'react';
import { StyleSheet, Switch, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Badge, DotLabel } from '@/components/primitives/Badge';
import { Card, Divider } from '@/components/primitives/Card';
import { Row, Stack } from '@/components/primitives/Stack';
import { Portrait } from '@/components/profile/Portrait';
import { describeMemberStatus, type Member } from '@/model/member/member';
import { NOT_RECORDED } from '@/model/text/messages';
import { useMyMp } from '@/store/myMpStore';
import { useRecentLookups } from '@/store/recentLookupStore';
import { layoutStyles } from '@/theme/layoutStyles';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

export const PROFILE_PORTRAIT_SIZE = 86;

const TITLE_CHARACTER_WIDTH = 12.5;
const MIN_LINE_LENGTH = 12;

function MyMpSwitch({ member }: { member: Member }): ReactNode {
  const { lookups } = useRecentLookups();
  const { colors } = useTheme();
  const { myMp, setMyMp, unsetMyMp } = useMyMp();

  function changeMyMp(isMyMp: boolean): void {
    if (!isMyMp) return unsetMyMp();
    const postcodeLookup = lookups.find(
      ({ kind, memberId }) => kind === 'postcode' && memberId === member.id,
    );
    setMyMp(member, postcodeLookup?.query ?? null);
  }

  return (
    <Row style={styles.switchRow}>
      <AppText aria-hidden variant="strong" style={layoutStyles.fill}>
        Set as my MP
      </AppText>
      <Switch
        accessible
        accessibilityLabel="Set as my MP"
        value={myMp?.member.id === member.id}
        onValueChange={changeMyMp}
        thumbColor={colors.switchThumb}
        trackColor={{ true: colors.brand, false: colors.switchTrack }}
      />
    </Row>
  );
}

/** Estimates whether the longest word of `name` fits beside the portrait without breaking. */
function useFitsBesidePortrait(name: string): boolean {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = width - 2 * SPACING.gutter - 3 * SPACING.card - PROFILE_PORTRAIT_SIZE;
  const wordLength = Math.max(MIN_LINE_LENGTH, ...name.split(/[ -]/).map((word) => word.length));
  return wordLength * TITLE_CHARACTER_WIDTH * fontScale <= availableWidth;
}

export function ProfileHeader({ member }: { member: Member }): ReactNode {
  const isSideBySide = useFitsBesidePortrait(member.displayName);
  return (
    <Card style={styles.card}>
      <Row gap="card" style={[styles.identity, !isSideBySide && styles.stacked]}>
        <Portrait person={member} size={PROFILE_PORTRAIT_SIZE} />
        <Stack isFlexible={isSideBySide} style={styles.details}>
          <AppText role="heading" variant="title">
            {member.displayName}
          </AppText>
          <DotLabel label={member.party ?? `Party: ${NOT_RECORDED}`} dotColor={member.partyColor} />
          <AppText variant="secondary">
            {member.constituencyName ?? `Constituency: ${NOT_RECORDED}`}
          </AppText>
          <Row canWrap>
            {member.status === 'former' && (
              <Badge label="Former MP" color="warning" background="warningTint" />
            )}
            <AppText variant="secondary" style={layoutStyles.shrink}>
              {describeMemberStatus(member)}
            </AppText>
          </Row>
        </Stack>
      </Row>
      <Divider />
      <MyMpSwitch member={member} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.xs },
  identity: { alignItems: 'flex-start', paddingBottom: SPACING.sm },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  details: { gap: 2 },
  switchRow: { minHeight: MIN_TOUCH_SIZE },
});
