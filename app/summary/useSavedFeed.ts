import { type ActivityType, mapActivityTypes } from '@/model/activity/activity';
import type { DateRange } from '@/model/dates/dateRange';
import type { Member } from '@/model/member/member';
import type { FeedResult, GapStatus, SourceResult } from '@/queries/feed/selectFeed';
import { type FeedControls, useFeed } from '@/queries/feed/useFeed';
import { usePendingTypes } from '@/queries/feed/usePendingTypes';
import { useIsOnline } from '@/services/useIsOnline';

/** Why a source has a gap. `idle` means that no screen is requesting it. */
export type MissingStatus = GapStatus | 'idle';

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

  function getMissingStatus(type: ActivityType): MissingStatus | null {
    const source = feed.sources.find((candidate) => candidate.type === type);
    if (!source || !feed.gaps.some((gap) => gap.type === type)) return null;
    if (source.status === 'failed' || source.status === 'offline') return source.status;
    if (pendingTypes.includes(type)) return 'loading';
    return isOnline ? 'idle' : 'offline';
  }

  return { ...feed, missingStatuses: mapActivityTypes(getMissingStatus) };
}

export function listMissingSources(feed: SavedFeed, status: MissingStatus): SourceResult[] {
  return feed.sources.filter(({ type }) => feed.missingStatuses[type] === status);
}
