import type { ReactNode } from 'react';

import { formatTypeNames } from '@/components/feed/formatTypeNames';
import { Note } from '@/components/primitives/Note';
import { formatTimestamp } from '@/model/dates/formatDate';
import { joinSentences } from '@/model/text/formatText';
import { listMissingSources, type SavedFeed } from '@/summary/useSavedFeed';

/** Says when the saved items were fetched, and why any are missing. */
export function SavedFeedStatus({ feed }: { feed: SavedFeed }): ReactNode {
  const loadingNames = formatTypeNames(listMissingSources(feed, 'loading'));
  const idleNames = formatTypeNames(listMissingSources(feed, 'idle'));
  const text = joinSentences([
    feed.fetchedAt !== null && `Updated ${formatTimestamp(feed.fetchedAt)}`,
    loadingNames && `Loading ${loadingNames}…`,
    idleNames && `Refresh the Activity tab to load the missing ${idleNames}`,
  ]);
  return !!text && <Note icon={loadingNames ? 'hourglass-outline' : 'time-outline'} text={text} />;
}
