import type { ReactNode } from 'react';

import { ScrollScreen } from '@/components/primitives/ScrollScreen';
import { MessageCard } from '@/components/states/MessageCard';
import { UnlockBanner } from '@/components/states/UnlockBanner';
import type { Member } from '@/model/member/member';
import { SUMMARY_DAY_COUNT } from '@/summary/summary';

export function LockedSummary({ member }: { member: Member }): ReactNode {
  return (
    <ScrollScreen>
      <MessageCard
        icon="lock-closed-outline"
        title="The Summary is part of the complete record."
        detail={`It counts ${member.displayName}’s last ${SUMMARY_DAY_COUNT} days on your phone, and names the bills voted on, the debates spoken in and the subjects that recur. Every item that it counts is free in the Activity tab.`}
      />
      <UnlockBanner title="Get the Summary" />
    </ScrollScreen>
  );
}
