import type { ReactNode } from 'react';

import { Banner } from '@/components/primitives/Note';
import { ResourceStatus } from '@/components/states/ResourceStatus';
import { getUkDate } from '@/model/dates/calendarDate';
import { formatLongDate } from '@/model/dates/formatDate';
import type { ResourceState } from '@/queries/useResource';
import { useIsOnline } from '@/services/useIsOnline';

interface Props {
  state: ResourceState<unknown>;
  subject: string;
  skeleton: ReactNode;
}

/** The state of a tab's data. An old copy is dated while its refresh is pending or has failed. */
export function TabStatus({ state, subject, skeleton }: Props): ReactNode {
  const { isStale, fetchedAt } = state;
  // The offline banner gives the date otherwise.
  const isOnline = useIsOnline();
  return (
    <>
      {isOnline && isStale && fetchedAt !== null && (
        <Banner
          icon="time-outline"
          text={`Not checked since ${formatLongDate(getUkDate(fetchedAt))}.`}
        />
      )}
      <ResourceStatus state={state} subject={subject} skeleton={skeleton} />
    </>
  );
}
