import type { ReactNode } from 'react';

import { Note } from '@/components/primitives/Note';
import { FREE_WINDOW_DAYS } from '@/model/access';
import { formatCount } from '@/model/text/formatText';
import type { Feed } from '@/queries/feed/useActivityFeed';
import { useAnnouncement } from '@/services/useAnnouncement';
import { useAccess } from '@/store/useAccess';
import { SourceProgress } from './SourceStatus';

/** Never states a total that a missing source or unloaded history could raise. */
export function SearchResultCount({
  feed: { items, sources, hasOlderItems },
}: {
  feed: Feed;
}): ReactNode {
  const { isUnlocked } = useAccess();
  const isSettled = sources.every(({ status }) => status === 'ready');
  const matches = formatCount(items.length, 'match', 'matches');
  const scope = isUnlocked ? ' so far, newest first' : ` in the last ${FREE_WINDOW_DAYS} days`;
  const text = hasOlderItems || !isUnlocked ? matches + scope : matches;
  useAnnouncement(isSettled ? text : null);
  return isSettled ? (
    <Note icon="search-outline" text={text} />
  ) : (
    <SourceProgress sources={sources} />
  );
}
