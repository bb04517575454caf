import { useAccess } from '../../hooks/useAccess';
import { useActivitySources } from '../../hooks/useActivitySources';
import { useToday } from '../../hooks/useToday';
import type { ActivityItem } from '../../model/activity';
import { mergeSources } from '../../model/feed';
import type { Member } from '../../model/member';
import { isUnrecordedVote } from '../../model/service';

/** The newest saved item in which the member took part. Makes no request. */
export function useLatestItem(member: Member): ActivityItem | undefined {
  const { cutoffDate } = useAccess();
  const today = useToday();
  const sources = useActivitySources(member, () => ({ cutoffDate: today, fetchPolicy: 'none' }));
  return mergeSources(sources, cutoffDate).find((item) => !isUnrecordedVote(item));
}
