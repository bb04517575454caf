import type { ActivityItem } from '@/model/activity/activity';
import { labelItemDate, MEMBER_VOTE_LABELS } from '@/model/activity/activityLabels';
import { type CalendarDate, getUkDate } from '@/model/dates/calendarDate';
import { formatShortDate } from '@/model/dates/formatDate';
import { getEarliestTime } from '@/model/dates/timestamp';
import { joinDetails } from '@/model/text/formatText';
import type { LatestActivity } from './hooks/useLatestActivity';
import { ACTIVITY_NOT_SAVED, formatEntryDate, NO_RECENT_ACTIVITY } from './latestEntries';

/** "Spoke: River Wend · Tue 5 Jan" */
export function describeLatestItem(item: ActivityItem): string {
  const date = labelItemDate(item, formatEntryDate(item.date));
  const action =
    item.type === 'vote'
      ? MEMBER_VOTE_LABELS[item.memberVote]
      : { speech: 'Spoke', question: 'Asked', bill: 'Bill' }[item.type];
  return joinDetails([`${action}: ${item.title}`, date]);
}

/** Says why a bookmark has no latest item, or why its facts can be out of date. Null if neither. */
export function describeBookmarkStatus(
  { member, memberState, entries, feed }: LatestActivity,
  today: CalendarDate,
): string | null {
  const sources = member.status === 'current' ? feed.sources : [];
  const statuses = [memberState, ...sources].map(({ status }) => status);
  if (statuses.includes('failed')) return 'Could not be updated.';
  if (member.status === 'former') return null;
  if (feed.gaps.length === 0) return entries.length === 0 ? NO_RECENT_ACTIVITY : null;

  const isOffline = statuses.includes('offline');
  const checkTime = getEarliestTime(sources.map(({ checkedAt }) => checkedAt));
  if (checkTime === null) return isOffline ? ACTIVITY_NOT_SAVED : 'Loading…';
  const checkDate = getUkDate(checkTime);
  if (checkDate < today) return `Not checked since ${formatShortDate(checkDate)}.`;
  return isOffline ? 'Some activity is not saved on this device.' : 'Loading…';
}
