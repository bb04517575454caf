import { type ActivityType, mapActivityTypes } from '@/model/activity/activity';
import type { DateRange } from '@/model/dates/dateRange';
import type { Member } from '@/model/member/member';
import type { FeedResult, SourceResult } from '@/queries/feed/selectFeed';
import { type FeedControls, useFeed } from '@/queries/feed/useFeed';
import { usePendingTypes } from '@/queries/feed/usePendingTypes';
import { useIsOnline } from '@/services/useIsOnline';
import { getMissingStatus, type MissingStatus } from './missingStatus';

export interface SavedFeed extends FeedResult, FeedControls {
  /** Null for a source without a gap. */
  missingStatuses: Record<ActivityType, MissingStatus | null>;
}

/** Reads a member's saved activity and follows what other screens load. It requests nothing. */
export function useSavedFeed(
  member: Member,
  types: readonly ActivityType[],
  range: DateRange,
): SavedFeed {
  const feed = useFeed(member, { types, range, fetchPolicy: 'none' });
  const pendingTypes = usePendingTypes(member);
  const isOnline = useIsOnline();

  const missingStatuses = mapActivityTypes((type) =>
    getMissingStatus(
      feed.gaps.filter((gap) => gap.type === type),
      { isPending: pendingTypes.includes(type), isOnline },
    ),
  );
  return { ...feed, missingStatuses };
}

export function listMissingSources(feed: SavedFeed, status: MissingStatus): SourceResult[] {
  return feed.sources.filter(({ type }) => feed.missingStatuses[type] === status);
}
