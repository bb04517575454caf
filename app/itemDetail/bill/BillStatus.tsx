import type { ReactNode } from 'react';

import { ResourceStatus } from '@/components/states/ResourceStatus';
import { Skeleton } from '@/components/states/Skeleton';
import type { BillStage } from '@/model/activity/bill';
import type { ResourceState } from '@/queries/useResource';

interface Props {
  stagesState: ResourceState<BillStage[]>;
  detailStates: ResourceState<unknown>[];
}

/** The requests go to one host and usually fail together, so they share one card. */
export function BillStatus({ stagesState, detailStates }: Props): ReactNode {
  const pendingStates = [stagesState, ...detailStates].filter(({ status }) => status !== 'ready');
  const state = pendingStates.find(({ status }) => status !== 'loading') ?? pendingStates[0];
  if (!state) return null;
  return (
    <ResourceStatus
      state={{
        ...state,
        refetch: () => Promise.all(pendingStates.map(({ refetch }) => refetch())),
      }}
      subject={state === stagesState ? 'The stages and votes' : 'The bill’s details'}
      skeleton={<Skeleton label="Loading the bill" cardCount={1} />}
    />
  );
}
