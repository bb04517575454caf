import type { ReactNode } from 'react';

import { Note } from '@/components/primitives/Note';
import { RetryCard } from '@/components/states/RetryCard';
import { TYPE_LABELS } from '@/model/activity/activityLabels';
import { getOldestFetchTime, type SourceData } from '@/model/activity/feed';
import { formatTimestamp } from '@/model/dates/formatDate';
import { joinWords } from '@/model/text/formatText';
import type { ActivitySource } from '@/queries/feed/useActivitySources';

/** "votes and speeches" */
export function formatSourceNames(sources: SourceData[], conjunction?: 'or'): string {
  return joinWords(
    sources.map(({ type }) => TYPE_LABELS[type].plural.toLowerCase()),
    conjunction,
  );
}

interface Props {
  sources: ActivitySource[];
}

/** A retry card for each source whose `page` failed. */
export function SourceFailures({ sources, page }: Props & { page: 'newest' | 'older' }): ReactNode {
  return sources.map(
    (source) =>
      source.failure?.page === page && (
        <RetryCard
          key={source.type}
          subject={
            page === 'older'
              ? `Older ${formatSourceNames([source])}`
              : TYPE_LABELS[source.type].plural
          }
          error={source.failure.error}
          hasSavedData={page === 'newest' && source.coverage !== null}
          onRetry={source.retry}
        />
      ),
  );
}

/** One line that names the sources that are still missing, or else says when the data was fetched. */
export function SourceProgress({ sources }: Props): ReactNode {
  const missingSources = sources.filter(({ coverage }) => !coverage);
  const loadingSources = missingSources.filter(({ status }) => status === 'loading');
  if (loadingSources.length > 0) {
    return <Note icon="hourglass-outline" text={`Loading ${formatSourceNames(loadingSources)}…`} />;
  }
  const fetchedAt = getOldestFetchTime(sources);
  if (fetchedAt === null) return null;

  const unsavedSources = missingSources.filter(({ status }) => status === 'offline');
  if (unsavedSources.length > 0) {
    const text = `Not saved on this device: ${formatSourceNames(unsavedSources)}.`;
    return <Note icon="cloud-offline-outline" text={text} />;
  }
  return <Note icon="time-outline" text={`Updated ${formatTimestamp(fetchedAt)}`} />;
}
