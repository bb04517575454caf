import type { ReactNode } from 'react';

import { Banner } from '@/components/primitives/Note';
import { RetryCard } from '@/components/states/RetryCard';
import type { LookupControls, LookupState } from '@/home/hooks/useLookup';
import { CONNECT_TO_LOOK_UP } from '@/model/text/messages';
import { useAnnouncement } from '@/services/useAnnouncement';
import { useIsOnline } from '@/services/useIsOnline';

interface Props {
  state: LookupState;
  onRetry: LookupControls['runLookup'];
}

const TOO_MANY_MATCHES = 'That matches too many MPs. Type more of the name.';

/** Says why a lookup gave no answer. */
export function LookupFailure({ state, onRetry }: Props): ReactNode {
  const isOnline = useIsOnline();
  const offlineMessage = state.status === 'offline' && !isOnline ? CONNECT_TO_LOOK_UP : null;
  const tooManyMessage = state.status === 'tooMany' ? TOO_MANY_MATCHES : null;
  useAnnouncement(offlineMessage ?? tooManyMessage);

  if (offlineMessage) return <Banner icon="cloud-offline-outline" text={offlineMessage} />;
  if (tooManyMessage) return <Banner text={tooManyMessage} />;
  if (state.status !== 'failed') return null;
  return (
    <RetryCard
      subject="Search results"
      error={state.error}
      onRetry={() => onRetry(state.lookup, state.origin)}
    />
  );
}
