import type { ActivityType } from '@/model/activity/activity';
import type { CalendarDate } from '@/model/dates/calendarDate';
import { isSameHansardId } from '@/model/debate/debate';
import type { Member } from '@/model/member/member';
import { useFeed } from '@/queries/feed/useFeed';

const SPEECH_TYPES: ActivityType[] = ['speech'];

/**
 * Counts the member's saved speeches in a debate, and makes no request.
 * Returns null when the saved pages can lack some of that day's speeches.
 */
export function useSpeechCount(
  member: Member,
  date: CalendarDate,
  debateId: string | null,
): number | null {
  const { items, gaps } = useFeed(member, {
    types: SPEECH_TYPES,
    range: { startDate: date, endDate: date },
    fetchPolicy: 'none',
  });
  if (gaps.length > 0) return null;
  return items.filter((item) => item.type === 'speech' && isSameHansardId(item.debateId, debateId))
    .length;
}
