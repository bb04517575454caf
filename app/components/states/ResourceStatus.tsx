import type { ReactNode } from 'react';

import type { ResourceState } from '@/queries/useResource';
import { OfflineCard } from './MessageCard';
import { RetryCard } from './RetryCard';

interface Props {
  state: ResourceState<unknown>;
  /** The resource as the subject of a sentence: "Interests". */
  subject: string;
  skeleton?: ReactNode;
}

/** Shows every state of a resource but its content. */
export function ResourceStatus({ state, subject, skeleton }: Props): ReactNode {
  switch (state.status) {
    case 'loading':
      return skeleton;
    case 'offline':
      return <OfflineCard />;
    case 'failed':
      return (
        <RetryCard
          subject={subject}
          error={state.error}
          hasSavedData={state.data !== undefined}
          onRetry={state.refetch}
        />
      );
    case 'ready':
      return null;
  }
}
