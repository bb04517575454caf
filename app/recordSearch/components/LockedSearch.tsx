import type { ReactNode } from 'react';

import { FullRecordLinks } from '@/components/feed/FullRecordLinks';
import { ScrollScreen } from '@/components/primitives/ScrollScreen';
import { MessageCard } from '@/components/states/MessageCard';
import { UnlockBanner } from '@/components/states/UnlockBanner';
import type { Member } from '@/model/member/member';
import { LOCKED_TYPES } from '@/recordSearch/searchSection';

/** What a free user sees under the Speeches and Questions chips. */
export function LockedSearch({ member }: { member: Member }): ReactNode {
  return (
    <ScrollScreen>
      <MessageCard
        icon="lock-closed-outline"
        title="Searching speeches and questions is part of the complete record."
        detail={`Find any word in ${member.displayName}’s speeches, written questions and ministers’ answers.`}
      />
      <UnlockBanner title="Search speeches and questions too" />
      <FullRecordLinks memberId={member.id} types={LOCKED_TYPES} />
    </ScrollScreen>
  );
}
