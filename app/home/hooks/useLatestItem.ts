import type { ActivityItem } from '@/model/activity/activity';
import { mergeSources } from '@/model/activity/feed';
import type { Member } from '@/model/member/member';
import { isUnrecordedVote } from '@/model/member/service';
import { useActivitySources } from '@/queries/feed/useActivitySources';
import { useToday } from '@/services/useToday';
import { useAccess } from '@/store/useAccess';

/** The newest saved item in which the member took part. Makes no request. */
export function useLatestItem(member: Member): ActivityItem | undefined {
  const { cutoffDate } = useAccess();
  const today = useToday();
  const sources = useActivitySources(member, () => ({ cutoffDate: today, fetchPolicy: 'none' }));
  return mergeSources(sources, cutoffDate).find((item) => !isUnrecordedVote(item));
}
