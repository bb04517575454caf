import type { ReactNode } from 'react';

import { Button } from '@/components/primitives/Button';
import { MessageCard, OfflineCard } from '@/components/states/MessageCard';
import { useAppNavigation } from '@/services/useAppNavigation';
import type { SavedFeed } from '@/summary/useSavedFeed';
import { SummarySkeleton } from './SummarySkeleton';

/** Stands in for the Summary while no source covers any of its days. A failure has its own card. */
export function MissingSummary({ feed }: { feed: SavedFeed }): ReactNode {
  const navigation = useAppNavigation();
  const statuses = Object.values(feed.missingStatuses);

  if (statuses.includes('loading')) return <SummarySkeleton />;
  if (statuses.includes('offline'))
    return (
      <OfflineCard
        title="Connect to the internet to load this MP’s recent activity."
        onRetry={feed.retry}
      />
    );
  if (statuses.includes('failed')) return null;
  return (
    <MessageCard
      icon="stats-chart-outline"
      title="There is nothing to summarise yet."
      detail="The Summary reads what the Activity tab has loaded."
    >
      <Button variant="tinted" label="Back to the profile" onPress={() => navigation.goBack()} />
    </MessageCard>
  );
}
