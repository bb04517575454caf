import type { ReactNode } from 'react';

import { AppText } from '@/components/primitives/AppText';
import { Card } from '@/components/primitives/Card';
import { Note } from '@/components/primitives/Note';
import { OfflineCard } from '@/components/states/MessageCard';
import { RetryCard } from '@/components/states/RetryCard';
import { Skeleton } from '@/components/states/Skeleton';
import { FREE_WINDOW_DAYS } from '@/model/access';
import type { Member } from '@/model/member/member';
import type { BillVotes } from './useBillVotes';

interface Props {
  member: Member;
  billVotes: BillVotes;
}

function LoadState({ member, billVotes }: Props): ReactNode {
  const { votes, status, error, retry, hasLockedDates } = billVotes;
  const hasVotes = votes.length > 0;
  switch (status) {
    case 'loading':
      return hasVotes ? (
        <Note icon="hourglass-outline" text="Loading the other votes…" />
      ) : (
        <Skeleton label="Loading the votes" cardCount={1} />
      );
    case 'failed':
      return (
        <RetryCard subject={hasVotes ? 'Some votes' : 'The votes'} error={error} onRetry={retry} />
      );
    case 'offline':
      return hasVotes ? (
        <Note
          icon="cloud-offline-outline"
          text="Only saved votes are shown. Others will load when you are back online."
        />
      ) : (
        <OfflineCard title="Connect to the internet to load the votes." onRetry={retry} />
      );
    case 'ready':
      return (
        !hasVotes && (
          <Card gap="xs">
            <AppText variant="strong">
              {`No votes on this bill found${hasLockedDates ? ` in the last ${FREE_WINDOW_DAYS} days` : ''}.`}
            </AppText>
            <AppText variant="secondary">
              {`Many stages pass without a counted vote. Only days when ${member.displayName} was an MP are listed.`}
            </AppText>
          </Card>
        )
      );
  }
}

/** Stands above a bill's votes, and says what is missing from them. */
export function BillVotesStatus({ member, billVotes }: Props): ReactNode {
  return (
    <>
      <LoadState member={member} billVotes={billVotes} />
      {billVotes.sourceLimitNote && <Note text={billVotes.sourceLimitNote} />}
      {billVotes.hasLockedDates && (
        <Note
          icon="lock-closed-outline"
          text={`The bill was also before the Commons more than ${FREE_WINDOW_DAYS} days ago. Any votes from then are not shown.`}
        />
      )}
    </>
  );
}
