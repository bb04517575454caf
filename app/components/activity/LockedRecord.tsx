import type { ReactNode } from 'react';

import { ScrollScreen } from '@/components/primitives/ScrollScreen';
import { MessageCard } from '@/components/states/MessageCard';
import { UnlockBanner } from '@/components/states/UnlockBanner';
import { FREE_WINDOW_DAYS } from '@/model/access';

/** Seen when a membership ends while a record older than the free window is open. */
export function LockedRecord({ recordName }: { recordName: 'item' | 'debate' }): ReactNode {
  return (
    <ScrollScreen>
      <MessageCard
        icon="lock-closed-outline"
        title={`This ${recordName} is more than ${FREE_WINDOW_DAYS} days old.`}
      />
      <UnlockBanner title="See older activity here" />
    </ScrollScreen>
  );
}
