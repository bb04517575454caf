import type { ReactNode } from 'react';

import { AppText } from '@/components/primitives/AppText';
import { Card } from '@/components/primitives/Card';
import { getStatusBadges, MemberCard } from '@/components/profile/MemberRow';
import type { LookupMatch, Post } from '@/model/member/lookup';
import { joinSentences } from '@/model/text/formatText';
import { NOT_RECORDED } from '@/model/text/messages';
import { useOpenMember } from '@/queries/useOpenMember';

function TextCard({ title, detail }: { title: string; detail: string }): ReactNode {
  return (
    <Card gap="xs">
      <AppText variant="cardTitle">{title}</AppText>
      <AppText variant="secondary">{detail}</AppText>
    </Card>
  );
}

interface Props {
  match: LookupMatch;
  /** True leads with the seat, which is what the user chooses between. */
  isSeat: boolean;
}

export function MatchCard({ match: { member, vacantSeatName }, isSeat }: Props): ReactNode {
  const openMember = useOpenMember();
  if (!member) {
    const detail = 'This seat is vacant. No earlier member is recorded.';
    return <TextCard title={vacantSeatName ?? NOT_RECORDED} detail={detail} />;
  }
  const seatText = {
    title: vacantSeatName ?? member.constituencyName ?? NOT_RECORDED,
    details: [member.displayName, member.party],
  };
  return (
    <MemberCard
      person={member}
      {...(isSeat && seatText)}
      badges={vacantSeatName ? ['Seat vacant', 'Last member'] : getStatusBadges(member)}
      onPress={() => openMember(member, vacantSeatName)}
    />
  );
}

export function PostCard({ post: { name, holder } }: { post: Post }): ReactNode {
  const openMember = useOpenMember();
  if (holder.house === 'lords') {
    const detail = 'A member of the House of Lords, not an MP.';
    return <TextCard title={holder.displayName} detail={joinSentences([name, detail])} />;
  }
  const { member } = holder;
  return (
    <MemberCard
      person={member}
      badges={[name, ...getStatusBadges(member)]}
      onPress={() => openMember(member)}
    />
  );
}
