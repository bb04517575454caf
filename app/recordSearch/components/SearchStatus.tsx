import type { ReactNode } from 'react';

import { formatTypeNames } from '@/components/feed/formatTypeNames';
import { MessageCard } from '@/components/states/MessageCard';
import { OfflineBanner } from '@/components/states/OfflineBanner';
import { RetryCard } from '@/components/states/RetryCard';
import { capitalize, joinWords } from '@/model/text/formatText';
import type { RecordSearch } from '@/recordSearch/hooks/useRecordSearch';
import { isUnmatched } from '@/recordSearch/searchSection';

interface Props {
  search: RecordSearch;
  searchText: string;
}

/** What holds for the whole search: it is offline, a part of it failed, or it found nothing. */
export function SearchStatus({ search, searchText }: Props): ReactNode {
  const { sections, suggestionState, fetchedAt, retry } = search;
  const failures = [
    ...sections.map((section) => ({ ...section, name: formatTypeNames([section]) })),
    ...(suggestionState ? [{ ...suggestionState, name: 'suggested bills' }] : []),
  ].filter(({ status }) => status === 'failed');
  const isEmpty =
    sections.every(isUnmatched) &&
    (!suggestionState || suggestionState.data?.suggestions.length === 0);

  return (
    <>
      <OfflineBanner fetchedAt={fetchedAt} />
      {failures[0] && (
        <RetryCard
          subject={capitalize(joinWords(failures.map(({ name }) => name)))}
          error={failures[0].error}
          onRetry={retry}
        />
      )}
      {isEmpty && (
        <MessageCard
          icon="search-outline"
          title={`This search found nothing for “${searchText}”.`}
          detail="Try fewer words, or other words for the same thing."
        />
      )}
    </>
  );
}
