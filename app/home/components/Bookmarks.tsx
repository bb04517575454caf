import type { ReactNode } from 'react';

import { SectionHeading } from '@/components/primitives/SectionHeading';
import { getStatusBadges, MemberCard } from '@/components/profile/MemberRow';
import { useOpenMember } from '@/queries/useOpenMember';
import { useBookmarks } from '@/store/bookmarkStore';

export function Bookmarks(): ReactNode {
  const { members } = useBookmarks();
  const openMember = useOpenMember();
  if (members.length === 0) return null;
  return (
    <>
      <SectionHeading title="Bookmarks" />
      {members.map((member) => (
        <MemberCard
          key={member.id}
          person={member}
          badges={getStatusBadges(member)}
          onPress={() => openMember(member)}
        />
      ))}
    </>
  );
}
