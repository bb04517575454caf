import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { SectionHeading } from '@/components/primitives/SectionHeading';
import { getStatusBadges, MemberCard } from '@/components/profile/MemberRow';
import { useOpenMember } from '@/queries/useMember';
import { useRuntime } from '@/services/runtime';

export function Bookmarks(): ReactNode {
  const members = useStore(useRuntime().stores.bookmarks, (state) => state.members);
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
