import type { ActivityItem } from '@/model/activity/activity';
import { type CalendarDate, getEarlierDate } from '@/model/dates/calendarDate';
import type { Member, ServicePeriod } from './member';

/** Combines the member record with their history, which is fetched later and can be older. */
export function getKnownPeriods(member: Member, history: ServicePeriod[] = []): ServicePeriod[] {
  const { latestService } = member;
  if (!latestService) return history;
  const earlierPeriods = history.filter(
    ({ endDate }) => endDate !== null && endDate <= latestService.startDate,
  );
  return [latestService, ...earlierPeriods];
}

/** Returns `today` for a sitting MP, and otherwise the day on which they left. */
export function getLastServiceDate({ latestService }: Member, today: CalendarDate): CalendarDate {
  return getEarlierDate(latestService?.endDate ?? today, today);
}

export function isUnrecordedVote(item: ActivityItem): boolean {
  return item.type === 'vote' && item.memberVote === 'notRecorded';
}
