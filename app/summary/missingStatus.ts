import type { FeedGap, GapStatus } from '@/queries/feed/selectFeed';

/** Why a source has a gap. `idle` means that no screen is requesting it. */
export type MissingStatus = GapStatus | 'idle';

/** Returns null without `sourceGaps`. The feed calls a gap `loading` even when nothing requests it. */
export function getMissingStatus(
  sourceGaps: FeedGap[],
  { isPending, isOnline }: { isPending: boolean; isOnline: boolean },
): MissingStatus | null {
  if (sourceGaps.length === 0) return null;
  const failedGap = sourceGaps.find(({ status }) => status !== 'loading');
  if (failedGap) return failedGap.status;
  if (isPending) return 'loading';
  return isOnline ? 'idle' : 'offline';
}
