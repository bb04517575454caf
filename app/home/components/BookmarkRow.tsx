import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Divider } from '@/components/primitives/Card';
import { CardSegment } from '@/components/primitives/CardSegment';
import { Touchable } from '@/components/primitives/Touchable';
import { describeMemberRow, getStatusBadges, MemberRow } from '@/components/profile/MemberRow';
import { describeBookmarkStatus, describeLatestItem } from '@/home/bookmarkText';
import { useLatestActivity } from '@/home/hooks/useLatestActivity';
import { describeVoteMeaning } from '@/home/latestEntries';
import type { Member } from '@/model/member/member';
import { useOpenMember } from '@/queries/useOpenMember';
import { useToday } from '@/services/useToday';
import { SPACING } from '@/theme/metrics';

interface Props {
  savedMember: Member;
  isFirst: boolean;
  isLast: boolean;
  isFetchEnabled: boolean;
}

export function BookmarkRow({ savedMember, isFirst, isLast, isFetchEnabled }: Props): ReactNode {
  const openMember = useOpenMember();
  const activity = useLatestActivity(savedMember, { entryCount: 1, isFetchEnabled });
  const { member, entries, newCountLabel } = activity;
  const status = describeBookmarkStatus(activity, useToday());
  const item = member.status === 'current' ? entries[0]?.item : undefined;
  const meaning = item && describeVoteMeaning(item, null);
  const row = {
    person: member,
    badges: getStatusBadges(member),
    newCountLabel,
    latestItemText: item && describeLatestItem(item),
    notes: [meaning, status].flatMap((note) => note ?? []),
  };

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {!isFirst && <Divider />}
      <Touchable
        aria-label={describeMemberRow(row)}
        style={styles.row}
        onPress={() => openMember(member)}
      >
        <MemberRow {...row} portraitSize={44} />
      </Touchable>
    </CardSegment>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
