import type { ReactNode } from 'react';

import { RetryCard } from '@/components/states/RetryCard';
import type { ActivityItem } from '@/model/activity/activity';
import type { Member } from '@/model/member/member';
import { isUnrecordedVote } from '@/model/member/service';
import { useRoles } from '@/queries/useRoles';

/** Roles explain "No vote recorded" for a Deputy Speaker, so their failure is named beside such a row. */
export function RolesFailureCard({
  member,
  items,
}: {
  member: Member;
  items: ActivityItem[];
}): ReactNode {
  const { data, status, error, refetch } = useRoles(member.id, { isFetchEnabled: false });
  if (status !== 'failed' || !items.some(isUnrecordedVote)) return null;
  return (
    <RetryCard
      subject="This MP’s roles"
      error={error}
      hasSavedData={data !== undefined}
      onRetry={refetch}
    />
  );
}
