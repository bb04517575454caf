import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TypeBadge } from '@/components/activity/TypeBadge';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Card, Divider } from '@/components/primitives/Card';
import { Row } from '@/components/primitives/Stack';
import { Touchable } from '@/components/primitives/Touchable';
import { describeMemberRow, getStatusBadges, MemberRow } from '@/components/profile/MemberRow';
import { useLatestItem } from '@/home/hooks/useLatestItem';
import { labelItemDate, TYPE_LABELS } from '@/model/activity/activityLabels';
import { formatLongDate, formatShortDate } from '@/model/dates/formatDate';
import type { Lookup } from '@/model/member/lookup';
import type { Member } from '@/model/member/member';
import { joinSentences } from '@/model/text/formatText';
import { useMember } from '@/queries/useMember';
import { useOpenMember } from '@/queries/useOpenMember';
import { useAppNavigation } from '@/services/useAppNavigation';
import type { MyMp } from '@/store/myMpStore';
import { useTheme } from '@/theme/theme';

function LatestItem({ member }: { member: Member }): ReactNode {
  const navigation = useAppNavigation();
  const item = useLatestItem(member);
  if (!item) return null;
  const type = TYPE_LABELS[item.type].singular;
  const spokenDate = labelItemDate(item, formatLongDate(item.date));
  return (
    <>
      <Divider />
      <Touchable
        aria-label={joinSentences([`Latest saved item: ${type}, ${spokenDate}`, item.title])}
        style={styles.latestItem}
        onPress={() => navigation.navigate('ItemDetail', { member, item })}
      >
        <Row isSpaceBetween canWrap>
          <TypeBadge type={item.type} />
          <AppText variant="secondary">{labelItemDate(item, formatShortDate(item.date))}</AppText>
        </Row>
        <AppText variant="control">{item.title}</AppText>
      </Touchable>
    </>
  );
}

/** A postcode finds the right seat even after a boundary change. */
function getSeatLookup({ postcode, member }: MyMp): Lookup | null {
  if (postcode) return { kind: 'postcode', query: postcode };
  return member.constituencyName ? { kind: 'constituency', query: member.constituencyName } : null;
}

interface Props {
  myMp: MyMp;
  onLookup: (lookup: Lookup) => void;
}

export function MyMpCard({ myMp, onLookup }: Props): ReactNode {
  const { colors } = useTheme();
  const openMember = useOpenMember();
  const member = useMember(myMp.member.id).data ?? myMp.member;
  const row = { person: member, badges: getStatusBadges(member) };
  const seatLookup = getSeatLookup(myMp);

  return (
    <Card edgeColor={member.partyColor ?? colors.divider} gap="md">
      <Touchable aria-label={`My MP: ${describeMemberRow(row)}`} onPress={() => openMember(member)}>
        <MemberRow {...row} />
      </Touchable>
      {member.status === 'current' ? (
        <LatestItem member={member} />
      ) : (
        <>
          <Divider />
          <AppText>{member.displayName} is no longer an MP.</AppText>
          {seatLookup && (
            <Button
              variant="tinted"
              label="Find the current MP"
              onPress={() => onLookup(seatLookup)}
            />
          )}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  latestItem: { gap: 6 },
});
