import type { ReactNode } from 'react';

import type { ResourceState } from '@/queries/useResource';
import { OfflineCard } from './MessageCard';
import { RetryCard } from './RetryCard';

interface Props {
  state: ResourceState<unknown>;
  /** The resource as the subject of a sentence: "Interests". */
  subject: string;
  skeleton?: ReactNode;
  /** Defaults to a sentence that names `subject`. */
  offlineTitle?: string;
}

/** Shows every state of a resource but its content. */
export function ResourceStatus({
  state,
  subject,
  skeleton,
  offlineTitle = `Connect to the internet to load ${subject.charAt(0).toLowerCase()}${subject.slice(1)}.`,
}: Props): ReactNode {
  switch (state.status) {
    case 'loading':
      return skeleton;
    case 'offline':
      return <OfflineCard title={offlineTitle} onRetry={state.refetch} />;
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
