import type { ReactNode } from 'react';

import { FeedFailureCard } from '@/components/feed/FeedStatus';
import { useProfile } from '@/components/profile/useProfile';
import { isUnrecordedVote } from '@/model/member/service';
import type { FeedList } from '@/queries/feed/useFeedList';
import { useRoles } from '@/queries/useRoles';

/** The tab's one retry card. Roles are named only beside "No vote recorded", which they can explain. */
export function ActivityFailureCard({ list }: { list: FeedList }): ReactNode {
  const { member, memberState } = useProfile();
  const roles = useRoles(member.id, { isFetchEnabled: false });
  const memberResources = [
    { name: 'details', state: memberState },
    ...(list.items.some(isUnrecordedVote) ? [{ name: 'roles', state: roles }] : []),
  ];
  return <FeedFailureCard feed={list} memberResources={memberResources} />;
}
